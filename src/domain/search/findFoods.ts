import type { Result } from "@/core/result";
import { findLoggables, type FoodLookup, type Loggable } from "@/domain/foods/loggable";
import type { Quantity } from "@/domain/units/quantity";
import type { FoodIndex, SearchOptions } from "./foodIndex";

export interface FoundFood {
  item: Loggable;
  /** The text asked for no salt, so `item` is without the salt of its recipe. */
  withoutSalt: boolean;
  /** The typed amount of this food, or why it cannot take it; null when none was typed. */
  said: Result<Quantity> | null;
}

export interface FoodsFound {
  results: FoundFood[];
  /** How the results differ from what was typed. */
  note: string | null;
  /** The text without its amount. */
  name: string;
}

interface FindOptions extends SearchOptions {
  index: FoodIndex;
  lookup: FoodLookup;
}

export function findFoods(text: string, { index, lookup, ...options }: FindOptions): FoodsFound {
  const results = findLoggables(lookup, index.search(text, options)).map((item) => ({
    item,
    withoutSalt: false,
    said: null,
  }));
  return { results, note: null, name: text.trim() };
}
