import type { ReactNode } from "react";
import { View } from "react-native";
import { type CustomFoodDraft, isBlank } from "@/domain/foods/customFoodDraft";
import { foodPreview } from "@/domain/foods/customFoodForm";
import type { Food } from "@/domain/foods/food";
import { metricUnit } from "@/domain/foods/ownServing";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";

export function LabelResult({ draft, saved }: { draft: CustomFoodDraft; saved?: Food }): ReactNode {
  const surfaces = useSurfaces();
  const preview = foodPreview(draft, saved);
  if (!preview)
    return (
      <Caption>
        With a serving size and values that fit it, what will count per 100 g and per serving shows
        here.
      </Caption>
    );
  return (
    <Card title="What will count">
      <View testID="per-serving" style={surfaces.inset}>
        <AppText type="label">Per serving ({preview.servingText})</AppText>
        <NutrientGrid totals={preview.perServing} />
      </View>
      <View testID="per-100" style={surfaces.inset}>
        <AppText type="label">Per 100 {metricUnit(draft.serving.unit).label}</AppText>
        <NutrientGrid totals={preview.per100} />
      </View>
      {!draft.isDrink && !isBlank(draft.waterMl) && (
        <Caption>No fluid counts while “This is a drink” is off.</Caption>
      )}
    </Card>
  );
}
