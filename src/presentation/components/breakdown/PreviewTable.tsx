import type { ReactNode } from "react";
import { View } from "react-native";
import type { Preview } from "@/domain/breakdown/otherAmount";
import { type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import type { Goals } from "@/domain/goals/goals";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { balanceText, tallyText } from "@/domain/nutrients/nutrientText";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout } from "@/presentation/theme/layout";

export function PreviewTable({
  preview: { mealTotals, dayTotals },
  goals,
  slot,
}: {
  preview: Preview;
  goals: Goals;
  slot: MealSlot;
}): ReactNode {
  const nutrients = useNutrients();
  return (
    <View testID="preview-table" style={layout.stack}>
      <Caption>With that amount, all six would be:</Caption>
      {NUTRIENT_KEYS.map((key) => (
        <View key={key} accessible>
          <View style={layout.spread}>
            <AppText type="label">{nutrients[key].label}</AppText>
            <StatusLine
              status={goalStatus(dayTotals[key].known, goals[key])}
              text={balanceText(nutrients[key], dayTotals[key], goals[key])}
            />
          </View>
          <View style={layout.spread}>
            <Caption>{`${SLOT_NAMES[slot]} ${tallyText(nutrients[key], mealTotals[key])}`}</Caption>
            <Caption>{`Day ${tallyText(nutrients[key], dayTotals[key])}`}</Caption>
          </View>
        </View>
      ))}
    </View>
  );
}
