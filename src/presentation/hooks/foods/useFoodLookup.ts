import { useMemo } from "react";
import type { FoodLookup } from "@/domain/foods/loggable";
import { catalog, useCatalogStatus } from "@/presentation/state/catalog";
import { useAccount } from "@/presentation/state/session";

/** A new lookup whenever the catalog, the user's own items or their salt choices change. */
export function useFoodLookup(): FoodLookup {
  const catalogStatus = useCatalogStatus();
  const own = useAccount(({ ownFoods }) => ({
    foods: ownFoods.foodsById(),
    meals: ownFoods.mealsById(),
  }));
  const madeWithoutSalt = useAccount(({ account }) => account.preferences.madeWithoutSalt);
  return useMemo(
    () => ({
      catalogStatus,
      food: (id) => own.foods.get(id) ?? catalog.foods.get(id),
      meal: (id) => own.meals.get(id) ?? catalog.meals.get(id),
      isMadeWithoutSalt: (id) => madeWithoutSalt[id] === true,
    }),
    [own, catalogStatus, madeWithoutSalt],
  );
}
