import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Breakdown, Scope } from "@/domain/breakdown/breakdown";
import { type Day, longDate } from "@/domain/diary/days";
import type { LogEntry } from "@/domain/diary/entry";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { shownName } from "@/domain/names/shownName";
import { everydayName } from "@/domain/names/spokenName";
import { countOf } from "@/domain/numbers/numberText";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button, IconButton } from "@/presentation/components/ui/Button";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";
import { scopeName, ScopeTabs } from "./ScopeTabs";

const NO_BREAK_SPACE = "\u00a0";
/** The header stays put, so a long name goes in the page instead. */
const LONGEST_TITLE = 36;

const dishOf = ({ scope, entries }: Breakdown): LogEntry | undefined =>
  scope.kind === "dish" ? entries[0] : undefined;

function dishTitle(dish: LogEntry): string {
  const names = [shownName(dish), upperFirst(everydayName(dish) ?? shownName(dish))];
  return (
    names.find(({ length }) => length <= LONGEST_TITLE) ??
    `${[...shownName(dish)]
      .slice(0, LONGEST_TITLE)
      .join("")
      .replace(/,? \S*$/, "")}…`
  );
}

export function BreakdownHeader({
  date,
  breakdown,
  onAddFood,
}: {
  date: Day;
  breakdown: Breakdown;
  onAddFood(): void;
}): ReactNode {
  const dish = dishOf(breakdown);
  const foods = countOf(breakdown.foods.length, "food").replace(" ", NO_BREAK_SPACE);
  return (
    <BackBar
      title={dish ? dishTitle(dish) : scopeName(breakdown.scope)}
      eyebrow={`${longDate(date, useToday())} · ${dish ? SLOT_NAMES[dish.mealSlot] : foods}`}
      trailing={<IconButton label="Add food" icon="plus" onPress={onAddFood} />}
    />
  );
}

/** The way to the day's other meals; from a dish, to its own. */
export function ScopeBar({
  breakdown,
  onChange,
}: {
  breakdown: Breakdown;
  onChange(scope: Scope): void;
}): ReactNode {
  const dish = dishOf(breakdown);
  if (!dish) return <ScopeTabs value={breakdown.scope} onChange={onChange} />;
  return (
    <View>
      {dishTitle(dish) !== shownName(dish) && <AppText type="label">{shownName(dish)}</AppText>}
      <View style={layout.spread}>
        <Caption testID="dish-portion">{entryPortionText(dish)}</Caption>
        <Button
          kind="link"
          label={`See all of ${SLOT_NAMES[dish.mealSlot]}`}
          onPress={() => onChange({ kind: "meal", slot: dish.mealSlot })}
        />
      </View>
    </View>
  );
}
