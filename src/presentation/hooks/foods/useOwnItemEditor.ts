import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Food, Meal } from "@/domain/foods/food";
import { type DraftGuard, useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useRoutes } from "@/presentation/navigation/routes";
import { deleteOwnItem, saveOwnItem } from "@/presentation/state/foodActions";

export interface OwnItemEditor {
  id: string;
  guard: DraftGuard;
  isOverLimit: boolean;
  dismissLimit(): void;
  /** Whether it was saved. */
  save(item: Food | Meal): Promise<boolean>;
  remove(item: Food | Meal): Promise<void>;
}

/** What the Custom Food Editor and the Meal Builder share: the id, the free limit, and where to go next. */
export function useOwnItemEditor(saved: Food | Meal | undefined, thenLog = false): OwnItemEditor {
  const navigation = useRoutes();
  const guard = useDraftGuard();
  const [id] = useState(() => saved?.id ?? randomUUID());
  const [isOverLimit, setIsOverLimit] = useState(false);

  return {
    id,
    guard,
    isOverLimit,
    dismissLimit: () => setIsOverLimit(false),
    async save(item) {
      const outcome = await saveOwnItem(item, saved);
      setIsOverLimit(outcome === "overLimit");
      if (outcome === "saved")
        guard.leave(() =>
          thenLog ? navigation.replace("FoodDetail", { id }) : navigation.goBack(),
        );
      return outcome === "saved";
    },
    async remove(item) {
      // Food Detail has nothing left to show.
      const screens = navigation.getState().routes.at(-2)?.name === "FoodDetail" ? 2 : 1;
      if (await deleteOwnItem(item)) guard.leave(() => navigation.pop(screens));
    },
  };
}
