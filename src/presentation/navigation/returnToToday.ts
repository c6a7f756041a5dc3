import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Routes } from "./routes";

/** From a screen above the tabs. */
export function returnToToday(navigation: NativeStackNavigationProp<Routes>): void {
  const [tabs = {}] = navigation.getState().routes;
  // Naming the tab redraws all of it, so it is named only when another is in front.
  if ((getFocusedRouteNameFromRoute(tabs) ?? "Today") === "Today") navigation.popToTop();
  else navigation.popTo("Tabs", { screen: "Today" });
}
