import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";
import type { TabRoutes } from "@/presentation/navigation/routes";
import { guardedScreen } from "@/presentation/navigation/screenOptions";
import { TabBar } from "@/presentation/navigation/TabBar";
import { FavoritesScreen } from "./favorites";
import { SettingsTab } from "./settings";
import { TodayScreen } from "./today";
import { TrendsScreen } from "./trends";

const Tabs = createBottomTabNavigator<TabRoutes>();

/** A tab that is not shown keeps its state but does no work when the diary changes. */
function WhileShown({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <Activity mode={isShown ? "visible" : "hidden"}>{guardedScreen({ children })}</Activity>;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <WhileShown name={route.name}>{children}</WhileShown>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
