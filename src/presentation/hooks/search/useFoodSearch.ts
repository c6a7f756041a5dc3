import { sortBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import type { FoodAmount } from "@/domain/diary/recents";
import {
  findLoggables,
  type FoodLookup,
  inNameOrder,
  type Loggable,
} from "@/domain/foods/loggable";
import { type Filter, passesFilter } from "@/domain/search/filters";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnItems } from "@/presentation/hooks/foods/useOwnFoods";
import { useStarredIds } from "@/presentation/hooks/foods/useStarredIds";
import { catalog } from "@/presentation/state/catalog";
import { useRecents } from "./useRecents";

const PAUSE_MS = 300;
export const MOST_RESULTS = 50;

interface FoodSearch {
  /** The text that the results are for, which trails what is typed. */
  query: string;
  results: Loggable[];
  recents: FoodAmount[];
  lookup: FoodLookup;
}

export function useFoodSearch(typed: string, filter: Filter): FoodSearch {
  const [query, setQuery] = useState("");
  useEffect(() => {
    const pause = setTimeout(() => setQuery(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [typed]);

  const lookup = useFoodLookup();
  const starred = useStarredIds();
  const recents = useRecents(lookup);
  const own = useOwnItems();

  const results = useMemo(() => {
    const itemsOf = (ids: string[]): Loggable[] => findLoggables(lookup, ids);
    const accepts = (id: string): boolean => passesFilter(filter, id, lookup, starred);
    const ownIds = own.map(({ id }) => id);
    if (query) {
      const familiar = new Set([...ownIds, ...starred, ...recents.map(({ item }) => item.id)]);
      return itemsOf(catalog.index.search(query, { limit: MOST_RESULTS, accepts, familiar }));
    }
    if (filter === "Ready meals") {
      const meals = catalog.meals
        .ids()
        .filter(accepts)
        .flatMap((id) => lookup.meal(id) ?? []);
      return itemsOf(
        sortBy(meals, ["name"])
          .slice(0, MOST_RESULTS)
          .map(({ id }) => id),
      );
    }
    return inNameOrder(
      itemsOf(filter === "Favorites" ? [...starred] : filter === "My foods" ? ownIds : []),
    );
  }, [query, filter, lookup, starred, recents, own]);

  const showsRecents = !query && (filter === "All" || filter === "Ingredients");
  return {
    query,
    results,
    lookup,
    recents: showsRecents
      ? recents.filter(({ item }) => passesFilter(filter, item.id, lookup, starred))
      : [],
  };
}
