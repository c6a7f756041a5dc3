import type { ReactNode } from "react";
import { View } from "react-native";
import { type Part, partsTotals } from "@/domain/foods/part";
import { MAIN_NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { gramsText } from "@/domain/units/quantity";
import { NutrientLine } from "@/presentation/components/nutrients/NutrientLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { layout } from "@/presentation/theme/layout";

export function IngredientsCard({ parts }: { parts: Part[] }): ReactNode {
  return (
    <Card title="Ingredients" testID="ingredients">
      {parts.map((part, index) => (
        <View key={index} accessible>
          <View style={layout.spread}>
            <AppText type="label">{part.name}</AppText>
            <Caption color="green">{gramsText(part.grams)}</Caption>
          </View>
          <NutrientLine totals={partsTotals([part])} keys={MAIN_NUTRIENT_KEYS} />
        </View>
      ))}
    </Card>
  );
}
