import type { Placement } from "@/domain/diary/entry";
import { useRoutes } from "@/presentation/navigation/routes";
import { chooseDay, chooseSlot } from "@/presentation/state/calendar";

/** Opens Food Search. What is not given stays the day shown and the clock's meal. */
export function useAddFood(): (placement?: Partial<Placement>) => void {
  const navigation = useRoutes();
  return ({ date, mealSlot } = {}) => {
    if (date) chooseDay(date);
    chooseSlot(mealSlot ?? null);
    navigation.navigate("FoodSearch");
  };
}
