import type { ReactNode } from "react";
import { View } from "react-native";
import { type CustomFoodDraft, labelSchema } from "@/domain/foods/customFoodForm";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { tallyOf, type Totals } from "@/domain/nutrients/tally";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";

export function LabelResult({ draft }: { draft: CustomFoodDraft }): ReactNode {
  const surfaces = useSurfaces();
  const label = labelSchema().safeParse(draft).data;
  if (!label)
    return (
      <Caption>
        With a serving size and readable numbers, the values per 100 g and per serving show here.
      </Caption>
    );

  const totalsIn = (grams: number): Totals =>
    perNutrient((key) =>
      tallyOf(label.per100[key] === null ? null : (label.per100[key] * grams) / 100),
    );
  return (
    <Card title="What will be saved">
      <View testID="per-100" style={surfaces.inset}>
        <AppText type="label">Per 100 g</AppText>
        <NutrientGrid totals={totalsIn(100)} />
      </View>
      <View testID="per-serving" style={surfaces.inset}>
        <AppText type="label">Per serving ({label.servingLabel})</AppText>
        <NutrientGrid totals={totalsIn(label.servingG)} />
      </View>
    </Card>
  );
}
