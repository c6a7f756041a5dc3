import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { diaryScreenLayout } from "@/presentation/navigation/diaryScreenLayout";
import type { Routes } from "@/presentation/navigation/routes";
import { useStackOptions } from "@/presentation/navigation/screenOptions";
import { TabsLayout } from "./(tabs)/_layout";
import { BreakdownScreen } from "./breakdown";
import { ChangePasswordScreen } from "./change-password";
import { CustomFoodScreen } from "./custom-food";
import { EditEntryScreen } from "./edit-entry";
import { FoodDetailScreen } from "./food-detail";
import { FoodSearchScreen } from "./food-search";
import { GlassScreen } from "./glass";
import { EditGoalsScreen } from "./goals";
import { MealBuilderScreen } from "./meal-builder";
import { UpgradeScreen } from "./upgrade";

const Stack = createNativeStackNavigator<Routes>();

export function DiaryStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={diaryScreenLayout}>
      <Stack.Screen name="Tabs" component={TabsLayout} />
      <Stack.Screen name="Breakdown" component={BreakdownScreen} />
      <Stack.Screen name="FoodSearch" component={FoodSearchScreen} />
      <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} />
      <Stack.Screen name="CustomFood" component={CustomFoodScreen} />
      <Stack.Screen name="MealBuilder" component={MealBuilderScreen} />
      <Stack.Screen name="Goals" component={EditGoalsScreen} />
      <Stack.Screen name="Glass" component={GlassScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
    </Stack.Navigator>
  );
}
