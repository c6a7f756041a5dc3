import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { Placement } from "@/domain/diary/entry";
import type { FoodAmount } from "@/domain/diary/recents";
import { absorbSecondTap } from "@/presentation/components/ui/TapShield";
import { useSingleTap } from "@/presentation/hooks/ui/useSingleTap";
import { useRoutes } from "@/presentation/navigation/routes";
import { uncoverRoot } from "@/presentation/navigation/stackScene";
import { showDay } from "@/presentation/state/calendar";
import { logFood } from "@/presentation/state/diaryActions";
import { publishSession } from "@/presentation/state/session";

/** Logs once, then shows that day on Today. */
export function useLogAndReturn(
  onSettled?: () => void,
): (foodAmount: FoodAmount, placement: Placement) => void {
  const navigation = useRoutes();
  return useSingleTap(async (foodAmount, placement) => {
    if (!(await logFood(foodAmount, placement))) {
      onSettled?.();
      return;
    }
    absorbSecondTap();
    showDay(placement.date);
    const [tabs = {}] = navigation.getState().routes;
    // Naming the tab redraws all of it, so it is named only when another is in front.
    if ((getFocusedRouteNameFromRoute(tabs) ?? "Today") === "Today") {
      uncoverRoot(() => {
        onSettled?.();
        navigation.popToTop();
      });
    } else {
      onSettled?.();
      navigation.popTo("Tabs", { screen: "Today" });
    }
    // Today comes back with the new totals already on it.
    publishSession();
  });
}
