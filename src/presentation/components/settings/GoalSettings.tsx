import type { ReactNode } from "react";
import { View } from "react-native";
import { AIM_NAMES, isToReach } from "@/domain/goals/goals";
import { goalText } from "@/domain/nutrients/nutrientText";
import { AppText } from "@/presentation/components/ui/AppText";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useGoals } from "@/presentation/hooks/goals/useGoals";
import { useRoutes } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";
import { LinkRow, SettingGroup } from "./SettingRows";

export function GoalSettings(): ReactNode {
  const navigation = useRoutes();
  const nutrients = useNutrients();
  const goals = useGoals(useToday());

  return (
    <SettingGroup title="Daily goals">
      <View style={useSurfaces().smallCard}>
        {Object.values(nutrients).map((nutrient) => (
          <View key={nutrient.key} accessible style={layout.spread}>
            <AppText>{nutrient.label}</AppText>
            <AppText type="label">
              {isToReach(goals, nutrient.key) && `${AIM_NAMES.reach} `}
              {goalText(nutrient, goals[nutrient.key])}
            </AppText>
          </View>
        ))}
      </View>
      <LinkRow
        icon="pencil-outline"
        label="Edit goals"
        onPress={() => navigation.navigate("Goals")}
      />
    </SettingGroup>
  );
}
