import type { ReactNode } from "react";
import { View } from "react-native";
import { type MealDraft, runningTotals } from "@/domain/foods/mealForm";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";

export function RunningTotals({ draft }: { draft: MealDraft }): ReactNode {
  const surfaces = useSurfaces();
  const totals = runningTotals(draft, useFoodLookup());
  if (!totals)
    return (
      <Caption>The totals show again once the servings and every quantity can be read.</Caption>
    );
  return (
    <Card title="Whole meal" testID="running-totals">
      <NutrientGrid totals={totals.whole} />
      <View style={surfaces.inset}>
        <AppText type="label">Per serving</AppText>
        <NutrientGrid totals={totals.perServing} />
      </View>
    </Card>
  );
}
