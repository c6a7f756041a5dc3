import type { ReactNode } from "react";
import { View } from "react-native";
import type { Meal } from "@/domain/foods/food";
import { type MealDraft, runningTotals } from "@/domain/foods/mealForm";
import { NutrientGrid } from "@/presentation/components/nutrients/NutrientGrid";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { layout } from "@/presentation/theme/layout";

interface Props {
  draft: Pick<MealDraft, "components" | "servings">;
  origin?: Meal;
}

export function RunningTotals({ draft, origin }: Props): ReactNode {
  const surfaces = useSurfaces();
  const totals = runningTotals(draft, useFoodLookup(), origin);
  if (!totals)
    return (
      <Caption>The totals show again once the servings and every quantity can be read.</Caption>
    );
  return (
    <Card title="Whole meal" testID="running-totals">
      <NutrientGrid totals={totals.whole} />
      <View style={surfaces.inset}>
        <View style={layout.spread}>
          <AppText type="label">Per serving</AppText>
          <Caption>{totals.servingText}</Caption>
        </View>
        <NutrientGrid totals={totals.perServing} />
      </View>
    </Card>
  );
}
