import type { ReactNode } from "react";
import { View } from "react-native";
import type { FoodAmount } from "@/domain/diary/recents";
import { areWeightsBeforeCooking, type Part, partsTotals, scaleMakeup } from "@/domain/foods/part";
import { shownName } from "@/domain/names/shownName";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { gramsOf, gramsText } from "@/domain/units/quantity";
import { NutrientLine } from "@/presentation/components/nutrients/NutrientLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { layout } from "@/presentation/theme/layout";

function IngredientRow({ part, isLeftOut }: { part: Part; isLeftOut: boolean }): ReactNode {
  const isRestOfDish = part.dishId !== undefined && part.dishId === part.foodId;
  return (
    <View accessible testID="ingredient-row">
      <View style={layout.spread}>
        <AppText type="label">
          {shownName(part) + (isRestOfDish ? ", apart from its salt" : "")}
        </AppText>
        <Caption color="green">{isLeftOut ? "Left out" : gramsText(part.grams)}</Caption>
      </View>
      {!isLeftOut && <NutrientLine totals={partsTotals([part])} keys={MAIN_NUTRIENT_KEYS} />}
    </View>
  );
}

export function IngredientsCard({ item, quantity }: FoodAmount): ReactNode {
  const grams = gramsOf(quantity);
  const { parts, leftOut } = scaleMakeup(item, grams / item.partsWeightG);
  const all = [...parts, ...leftOut];
  // A dish that opens only into its salt and the rest is already weighed as eaten.
  const isWeighedAsEaten = parts.some(({ foodId }) => foodId === item.id);
  return (
    <Card title={item.isOwn ? "Ingredients" : "Ingredients in USDA's recipe"} testID="ingredients">
      {!isWeighedAsEaten && areWeightsBeforeCooking(all, grams) && (
        <Caption>{`These are weights before cooking. They make ${gramsText(grams)} as eaten.`}</Caption>
      )}
      {all.map((part, index) => (
        <IngredientRow key={index} part={part} isLeftOut={index >= parts.length} />
      ))}
    </Card>
  );
}
