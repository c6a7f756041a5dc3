import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { MEAL_SLOTS, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import {
  atLeast,
  balanceText,
  goalPercentText,
  shareOfText,
  tallyText,
} from "@/domain/nutrients/nutrientText";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { Legend } from "@/presentation/components/ui/Legend";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { layout, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import type { Explained } from "./explained";
import { StackedBar } from "./StackedBar";

interface Props extends Explained {
  onSelect(key: NutrientKey): void;
}

const useStyles = themedStyles((colors) => ({
  rows: { marginHorizontal: -10 },
  row: {
    padding: 8,
    gap: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));

const mealTexts = ({ breakdown, nutrient }: Explained): string[] =>
  MEAL_SLOTS.map(
    (slot) =>
      `${SLOT_NAMES[slot]} ${tallyText(nutrient, breakdown.mealTotals[slot][nutrient.key])}`,
  );

const NutrientRow = memo(function NutrientRow({
  breakdown,
  nutrient,
  isSelected,
  onSelect,
}: Props & { isSelected: boolean }): ReactNode {
  const [styles, surfaces] = [useStyles(), useSurfaces()];
  const { key } = nutrient;
  const [total, day, goal] = [
    breakdown.totals[key],
    breakdown.dayTotals[key],
    breakdown.goals[key],
  ];
  const ofGoal = `${atLeast(total)}${goalPercentText(total.known, goal)} of goal`;
  const shares =
    breakdown.scope.kind === "day" ? ofGoal : `${ofGoal} · ${shareOfText(total, day, "day")}`;
  const balance = `Day: ${balanceText(nutrient, day, goal)}`;
  return (
    <Tap
      role="radio"
      aria-checked={isSelected}
      aria-label={`${nutrient.label} ${tallyText(nutrient, total)}, ${shares}. ${balance}. ${mealTexts({ breakdown, nutrient }).join(", ")}`}
      style={[styles.row, isSelected && surfaces.chosen]}
      onPress={() => onSelect(key)}
    >
      <View style={layout.spread}>
        <AppText type="label">{nutrient.label}</AppText>
        <Amount nutrient={nutrient} tally={total} type="heading" />
      </View>
      <StackedBar breakdown={breakdown} nutrient={nutrient} />
      <View style={layout.spread}>
        <Caption>{shares}</Caption>
        <StatusLine status={goalStatus(day.known, goal)} text={balance} />
      </View>
    </Tap>
  );
});

export function SixNutrientsCard({ breakdown, nutrient, onSelect }: Props): ReactNode {
  const nutrients = useNutrients();
  const texts = mealTexts({ breakdown, nutrient });
  return (
    <Card title="Six nutrients">
      <Caption>Each bar is the day; the tick is your goal.</Caption>
      <View role="radiogroup" aria-label="Nutrient" style={useStyles().rows}>
        {NUTRIENT_KEYS.map((key) => (
          <NutrientRow
            key={key}
            breakdown={breakdown}
            nutrient={nutrients[key]}
            isSelected={key === nutrient.key}
            onSelect={onSelect}
          />
        ))}
      </View>
      <Caption>{nutrient.label} by meal, from left to right:</Caption>
      <Legend
        items={MEAL_SLOTS.map((slot, index) => ({
          icon: "circle",
          color: slot,
          text: texts[index] ?? "",
        }))}
      />
    </Card>
  );
}
