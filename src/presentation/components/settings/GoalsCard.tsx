import type { ReactNode } from "react";
import { View } from "react-native";
import { goalText } from "@/domain/nutrients/nutrientText";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useGoals } from "@/presentation/hooks/goals/useGoals";
import { useRoutes } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

export function GoalsCard(): ReactNode {
  const navigation = useRoutes();
  const nutrients = useNutrients();
  const goals = useGoals(useToday());

  return (
    <Card title="Daily goals">
      <View style={layout.tightStack}>
        {Object.values(nutrients).map((nutrient) => (
          <View key={nutrient.key} accessible style={layout.spread}>
            <AppText>{nutrient.label}</AppText>
            <AppText type="label">{goalText(nutrient, goals[nutrient.key])}</AppText>
          </View>
        ))}
      </View>
      <Button
        kind="outlined"
        icon="pencil-outline"
        label="Edit goals"
        onPress={() => navigation.navigate("Goals")}
      />
    </Card>
  );
}
