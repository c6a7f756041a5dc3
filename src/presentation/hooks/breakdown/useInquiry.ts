import { useMemo, useState } from "react";
import { buildBreakdown, leadingNutrient, type Scope } from "@/domain/breakdown/breakdown";
import type { Inquiry } from "@/domain/breakdown/otherFood";
import type { Day } from "@/domain/diary/days";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";

interface OpenInquiry {
  inquiry: Inquiry;
  isLoaded: boolean;
  selectNutrient(key: NutrientKey): void;
}

/** The nutrient is the user's pick, else the leading one when the scope came up: a change must not switch the topic. */
export function useInquiry(date: Day, scope: Scope, asked?: NutrientKey): OpenInquiry {
  const { entries, goals, isLoaded, isWhole } = useDay(date);
  const lookup = useFoodLookup();
  const breakdown = useMemo(
    () => buildBreakdown(entries, goals, scope, isWhole),
    [entries, goals, scope, isWhole],
  );

  const current = {
    scope,
    isEmpty: breakdown.entries.length === 0,
    key: leadingNutrient(breakdown),
  };
  const [opening, setOpening] = useState(current);
  if (opening.scope !== scope || opening.isEmpty !== current.isEmpty) setOpening(current);
  const [picked, selectNutrient] = useState(asked);
  const key = picked ?? opening.key;

  const inquiry = useMemo(() => ({ breakdown, key, lookup }), [breakdown, key, lookup]);
  return { inquiry, isLoaded, selectNutrient };
}
