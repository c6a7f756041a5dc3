import { useMemo } from "react";
import type { FoodLookup } from "@/domain/foods/loggable";
import { catalog, useCatalogStatus } from "@/presentation/state/catalog";
import { useAccount } from "@/presentation/state/session";

/** A new lookup whenever the catalog or the user's own items change. */
export function useFoodLookup(): FoodLookup {
  const catalogStatus = useCatalogStatus();
  const own = useAccount(({ store }) => ({
    foods: store.rowsById("foods"),
    meals: store.rowsById("meals"),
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

export function useStarredIds(): ReadonlySet<string> {
  const ids = useAccount(({ store }) => store.rows("favorites").map(({ refId }) => refId));
  return useMemo(() => new Set(ids), [ids]);
}
