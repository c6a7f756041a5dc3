import { type ReactNode, useMemo } from "react";
import type { Day } from "@/domain/diary/days";
import { MEAL_SLOTS } from "@/domain/diary/mealSlots";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useAfterPaint } from "@/presentation/hooks/ui/useAfterPaint";
import { SlotCard } from "./SlotCard";

export function SlotCards({ date }: { date: Day }): ReactNode {
  const { entries, totals, isLoaded, hasArrived } = useDay(date);
  // The bars are painted first; the meals, which grow with the day, follow.
  const meals = useAfterPaint(
    useMemo(() => ({ dayEntries: entries, dayTotals: totals }), [entries, totals]),
    null,
  );
  return (
    <>
      {isLoaded && hasArrived && entries.length === 0 && (
        <EmptyCard
          icon="notebook-outline"
          title="Nothing logged yet"
          hint="Tap Add to find a food, or + Fluid for 250 mL of water."
        />
      )}
      {meals && MEAL_SLOTS.map((slot) => <SlotCard key={slot} slot={slot} {...meals} />)}
    </>
  );
}
