import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Placement } from "@/domain/diary/entry";
import type { Food, Meal } from "@/domain/foods/food";
import { type DraftGuard, useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { useRoutes } from "@/presentation/navigation/routes";
import { deleteOwnItem, saveOwnItem } from "@/presentation/state/libraryActions";

export interface OwnItemEditor {
  id: string;
  guard: DraftGuard;
  isOverLimit: boolean;
  dismissLimit(): void;
  save(item: Food | Meal): Promise<void>;
  remove(item: Food | Meal): Promise<void>;
}

/** What the Custom Food Editor and the Meal Builder share: the id, the free limit, and where to go next. */
export function useOwnItemEditor(
  savedId: string | undefined,
  thenLog: Placement | undefined,
): OwnItemEditor {
  const navigation = useRoutes();
  const guard = useDraftGuard();
  const [id] = useState(() => savedId ?? randomUUID());
  const [isOverLimit, setIsOverLimit] = useState(false);

  return {
    id,
    guard,
    isOverLimit,
    dismissLimit: () => setIsOverLimit(false),
    async save(item) {
      const outcome = await saveOwnItem(item);
      setIsOverLimit(outcome === "overLimit");
      if (outcome === "saved")
        guard.leave(() =>
          thenLog ? navigation.replace("FoodDetail", { ...thenLog, id }) : navigation.goBack(),
        );
    },
    async remove(item) {
      // Food Detail has nothing left to show.
      const screens = navigation.getState().routes.at(-2)?.name === "FoodDetail" ? 2 : 1;
      if (await deleteOwnItem(item)) guard.leave(() => navigation.pop(screens));
    },
  };
}
