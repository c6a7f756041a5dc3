import { sortBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import type { Helping } from "@/domain/diary/recents";
import { findLoggables, inNameOrder, type Loggable, type Pantry } from "@/domain/foods/loggable";
import { type Filter, passesFilter } from "@/domain/search/filters";
import { usePantry, useStarredIds } from "@/presentation/hooks/foods/usePantry";
import { catalog } from "@/presentation/state/catalog";
import { useAccount } from "@/presentation/state/session";
import { useRecents } from "./useRecents";

const PAUSE_MS = 300;
export const MOST_RESULTS = 50;

interface FoodSearch {
  /** The text that the results are for, which trails what is typed. */
  query: string;
  results: Loggable[];
  recents: Helping[];
  pantry: Pantry;
}

export function useFoodSearch(typed: string, filter: Filter): FoodSearch {
  const [query, setQuery] = useState("");
  useEffect(() => {
    const pause = setTimeout(() => setQuery(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [typed]);

  const pantry = usePantry();
  const starred = useStarredIds();
  const recents = useRecents(pantry);
  const own = useAccount(({ store }) => [...store.rows("foods"), ...store.rows("meals")]);

  const results = useMemo(() => {
    const itemsOf = (ids: string[]): Loggable[] => findLoggables(pantry, ids);
    const accepts = (id: string): boolean => passesFilter(filter, id, pantry, starred);
    const ownIds = own.map(({ id }) => id);
    if (query) {
      catalog.index.setOwnItems(own);
      const familiar = new Set([...ownIds, ...starred, ...recents.map(({ item }) => item.id)]);
      return itemsOf(catalog.index.search(query, { limit: MOST_RESULTS, accepts, familiar }));
    }
    if (filter === "Ready meals") {
      const meals = catalog.meals
        .ids()
        .filter(accepts)
        .flatMap((id) => pantry.meal(id) ?? []);
      return itemsOf(
        sortBy(meals, ["name"])
          .slice(0, MOST_RESULTS)
          .map(({ id }) => id),
      );
    }
    return inNameOrder(
      itemsOf(filter === "Favorites" ? [...starred] : filter === "My foods" ? ownIds : []),
    );
  }, [query, filter, pantry, starred, recents, own]);

  const showsRecents = !query && (filter === "All" || filter === "Ingredients");
  return {
    query,
    results,
    pantry,
    recents: showsRecents
      ? recents.filter(({ item }) => passesFilter(filter, item.id, pantry, starred))
      : [],
  };
}
