import type { ReactNode } from "react";
import type { Scope } from "@/domain/breakdown/breakdown";
import { type Day, longDate } from "@/domain/diary/days";
import { countOf } from "@/domain/numbers/numberText";
import { IconButton } from "@/presentation/components/ui/Button";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useToday } from "@/presentation/state/calendar";
import { scopeName } from "./ScopeTabs";

interface Props {
  date: Day;
  scope: Scope;
  foodCount: number;
  onAddFood(): void;
}

const NO_BREAK_SPACE = "\u00a0";

export function BreakdownHeader({ date, scope, foodCount, onAddFood }: Props): ReactNode {
  const foods = countOf(foodCount, "food").replace(" ", NO_BREAK_SPACE);
  return (
    <BackBar
      title={scopeName(scope)}
      eyebrow={`${longDate(date, useToday())} · ${foods}`}
      trailing={<IconButton label="Add food" icon="plus" onPress={onAddFood} />}
    />
  );
}
