import type { ReactNode } from "react";
import { View } from "react-native";
import { MEAL_SLOTS, type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { goalProgress } from "@/domain/goals/goalProgress";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { NOT_LISTED, shareOfText, tallyText } from "@/domain/nutrients/nutrientText";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Legend } from "@/presentation/components/ui/Legend";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";
import { scopeName } from "./ScopeTabs";
import { StackedBar } from "./StackedBar";

const mealText = ({ breakdown, nutrient }: Explained, slot: MealSlot): string =>
  `${SLOT_NAMES[slot]} ${tallyText(nutrient, breakdown.mealTotals[slot][nutrient.key])}`;

function NutrientBar(explained: Explained): ReactNode {
  const { breakdown, nutrient } = explained;
  const [own, whole] = [breakdown.totals[nutrient.key], breakdown.dayTotals[nutrient.key]];
  const day = goalProgress(nutrient, whole, breakdown.goals);
  const share = own.coverage === "none" ? NOT_LISTED : shareOfText(own, whole, "day");
  const part =
    breakdown.scope.kind === "day" ? day.percentText : `${scopeName(breakdown.scope)}: ${share}`;
  const meals = MEAL_SLOTS.map((slot) => mealText(explained, slot)).join(", ");
  return (
    <View
      accessible
      role="group"
      aria-label={`${nutrient.label} ${day.amountText}, ${day.balanceText}. ${part}. ${meals}`}
    >
      <View style={layout.spread}>
        <AppText type="label">{nutrient.label}</AppText>
        <Caption color="ink">{day.amountText}</Caption>
      </View>
      <StackedBar {...explained} />
      <View style={layout.spread}>
        <Caption>{part}</Caption>
        <StatusLine status={day.status} text={day.balanceText} />
      </View>
    </View>
  );
}

export function MealByMealCard(explained: Explained): ReactNode {
  const nutrients = useNutrients();
  return (
    <Card testID="meal-by-meal" title="The day, meal by meal">
      <Caption>{`Each bar is the day, and the tick is your goal. ${explained.nutrient.label}, from left to right:`}</Caption>
      <Legend
        items={MEAL_SLOTS.map((slot) => ({
          icon: "circle",
          color: slot,
          text: mealText(explained, slot),
        }))}
      />
      {NUTRIENT_KEYS.map((key) => (
        <NutrientBar key={key} breakdown={explained.breakdown} nutrient={nutrients[key]} />
      ))}
    </Card>
  );
}
