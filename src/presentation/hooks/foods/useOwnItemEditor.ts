import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Food, Meal } from "@/domain/foods/food";
import { loggableFood } from "@/domain/foods/loggable";
import { quantityFor } from "@/domain/foods/saidQuantity";
import type { SaidAmount } from "@/domain/units/readAmount";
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
export function useOwnItemEditor(
  saved: Food | Meal | undefined,
  thenLog = false,
  amount?: SaidAmount | null,
): OwnItemEditor {
  const navigation = useRoutes();
  const guard = useDraftGuard();
  const [id] = useState(() => saved?.id ?? randomUUID());
  const [isOverLimit, setIsOverLimit] = useState(false);

  function openToLog(item: Food | Meal): void {
    const said = amount && "per100" in item ? quantityFor(loggableFood(item), amount) : undefined;
    navigation.replace(
      "FoodDetail",
      said?.ok ? { id, quantity: said.value } : { id, amountNote: said?.message },
    );
  }

  return {
    id,
    guard,
    isOverLimit,
    dismissLimit: () => setIsOverLimit(false),
    async save(item) {
      const outcome = await saveOwnItem(item, saved);
      setIsOverLimit(outcome === "overLimit");
      if (outcome === "saved") guard.leave(() => (thenLog ? openToLog(item) : navigation.goBack()));
      return outcome === "saved";
    },
    async remove(item) {
      // Food Detail has nothing left to show.
      const screens = navigation.getState().routes.at(-2)?.name === "FoodDetail" ? 2 : 1;
      if (await deleteOwnItem(item)) guard.leave(() => navigation.pop(screens));
    },
  };
}
