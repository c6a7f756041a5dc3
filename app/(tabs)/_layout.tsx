import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { diaryScreenLayout } from "@/presentation/navigation/diaryScreenLayout";
import type { TabRoutes } from "@/presentation/navigation/routes";
import { TabBar } from "@/presentation/navigation/TabBar";
import { chooseSlot, returnToNow } from "@/presentation/state/calendar";
import { FavoritesScreen } from "./favorites";
import { SettingsTab } from "./settings";
import { TodayScreen } from "./today";
import { TrendsScreen } from "./trends";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabsLayout(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={diaryScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} listeners={{ tabPress: returnToNow }} />
      <Tabs.Screen
        name="Favorites"
        component={FavoritesScreen}
        listeners={{ tabPress: () => chooseSlot(null) }}
      />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
