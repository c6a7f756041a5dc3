import { useMemo } from "react";
import type { FoodLookup } from "@/domain/foods/loggable";
import { catalog, useCatalogStatus } from "@/presentation/state/catalog";
import { useAccount } from "@/presentation/state/session";

/** A new lookup whenever the catalog or the user's own items change. */
export function useFoodLookup(): FoodLookup {
  const catalogStatus = useCatalogStatus();
  const own = useAccount(({ ownFoods }) => ({
    foods: ownFoods.foodsById(),
    meals: ownFoods.mealsById(),
  }));
  return useMemo(
    () => ({
      catalogStatus,
      food: (id) => own.foods.get(id) ?? catalog.foods.get(id),
      meal: (id) => own.meals.get(id) ?? catalog.meals.get(id),
    }),
    [own, catalogStatus],
  );
}
