import type { MealSlot } from "@/domain/diary/mealSlots";
import type { FoodAmount } from "@/domain/diary/recents";
import { useRoutes } from "@/presentation/navigation/routes";
import { logFood } from "@/presentation/state/diaryActions";

/** Logs, then shows that day on Today. */
export function useLogAndReturn(): (food: FoodAmount, slot?: MealSlot) => Promise<void> {
  const navigation = useRoutes();
  return async (food, slot) => {
    const added = await logFood(food, slot);
    if (added.length > 0) navigation.popTo("Tabs", { screen: "Today" });
  };
}
