import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import type { LogEntry } from "@/domain/diary/entry";
import { type FoodRow, foodRows, listed } from "@/domain/diary/foodChoices";
import {
  findLoggables,
  type FoodLookup,
  inNameOrder,
  type Loggable,
} from "@/domain/foods/loggable";
import { type Filter, passesFilter } from "@/domain/search/filters";
import { findFoods } from "@/domain/search/findFoods";
import type { SaidAmount } from "@/domain/units/readAmount";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnItems } from "@/presentation/hooks/foods/useOwnFoods";
import { useStarredIds } from "@/presentation/hooks/foods/useStarredIds";
import { usePlacement } from "@/presentation/state/calendar";
import { catalog } from "@/presentation/state/catalog";
import { useRecents } from "./useRecents";
import { type SearchText, useSearchText } from "./useSearchText";

export const MOST_RESULTS = 50;

interface Listing {
  /** With nothing typed, the tab's own foods or the recent ones. */
  rows: FoodRow[];
  holds: "results" | "recents" | "tab" | "nothingYet";
  /** How the results differ from what was typed. */
  note: string | null;
  /** The query without its amount. */
  name: string;
  amount: SaidAmount | null;
  /** The last occurrence of the meal being logged to, when recent foods are listed. */
  toRepeat: LogEntry[];
}

export interface FoodSearch extends SearchText, Listing {
  lookup: FoodLookup;
}

const EMPTY: Listing = {
  rows: [],
  holds: "nothingYet",
  note: null,
  name: "",
  amount: null,
  toRepeat: [],
};

function firstReadyMeals(lookup: FoodLookup, accepts: (id: string) => boolean): Loggable[] {
  const meals = catalog.meals
    .ids()
    .filter(accepts)
    .flatMap((id) => lookup.meal(id) ?? []);
  const ids = sortBy(meals, ["name"]).map(({ id }) => id);
  return findLoggables(lookup, ids.slice(0, MOST_RESULTS));
}

/** A search field's text and the foods for it, each at the amount to log. */
export function useFoodSearch(filter: Filter = "All"): FoodSearch {
  const text = useSearchText();
  const [lookup, starred, own] = [useFoodLookup(), useStarredIds(), useOwnItems()];
  const [{ query }, habits, { date, mealSlot }] = [text, useRecents(), usePlacement()];

  const listing = useMemo((): Listing => {
    if (!habits) return EMPTY;
    const { recents, lastQuantity } = habits;
    const accepts = (id: string): boolean => passesFilter(filter, id, lookup, starred);
    const listOf = (holds: Listing["holds"], items: Loggable[]): Listing => ({
      ...EMPTY,
      holds,
      rows: foodRows(items.map(listed), lastQuantity),
    });

    if (query) {
      const familiar = new Set([...starred, ...recents.foodIds()]);
      const options = { index: catalog.index, lookup, limit: MOST_RESULTS, accepts, familiar };
      const { results, note, name, amount } = findFoods(query, options);
      return {
        ...EMPTY,
        holds: "results",
        // A list that is still loading cannot say that it lacks a food.
        note: results.length > 0 || catalog.status.activity === "ready" ? note : null,
        name,
        amount,
        rows: foodRows(results, lastQuantity),
      };
    }
    if (filter === "Ready meals") return listOf("tab", firstReadyMeals(lookup, accepts));
    if (filter === "Favorites" || filter === "My foods") {
      const ids = filter === "Favorites" ? [...starred] : own.map(({ id }) => id);
      return listOf("tab", inNameOrder(findLoggables(lookup, ids)));
    }
    const ids = recents.idsFor({ date, mealSlot }).filter(accepts).slice(0, MOST_RESULTS);
    const items = ids.flatMap((id) => recents.food(id, lookup) ?? []);
    const toRepeat = filter === "All" ? recents.toRepeat({ date, mealSlot }) : [];
    return { ...listOf("recents", items), toRepeat };
  }, [query, filter, lookup, starred, own, habits, date, mealSlot]);

  return { ...text, ...listing, lookup };
}
