import { type Result, success } from "@/core/result";
import { findLoggable, type FoodLookup, type Loggable } from "@/domain/foods/loggable";
import { madeWithoutSalt, saltIn } from "@/domain/foods/recipeSalt";
import { impliedQuantity, quantityFor } from "@/domain/foods/saidQuantity";
import type { Quantity } from "@/domain/units/quantity";
import { readAmount, type SaidAmount } from "@/domain/units/readAmount";
import type { FoodIndex } from "./foodIndex";
import type { SearchOptions } from "./hits";
import { type Matches, searchName } from "./search";

interface FoundFood {
  item: Loggable;
  /** The text asked for no salt, so `item` is without the salt of its recipe. */
  withoutSalt: boolean;
  /** The typed amount of this food, or why it cannot take it; null when none was typed. */
  said: Result<Quantity> | null;
}

interface FoodsFound {
  results: FoundFood[];
  /** How the results differ from what was typed. */
  note: string | null;
  /** The text without its amount. */
  name: string;
}

interface FindOptions extends Omit<SearchOptions, "prefers"> {
  index: FoodIndex;
  lookup: FoodLookup;
}

/** Reads the amount and searches for the rest. Among equal matches, one that can take the amount wins. */
export function searchText(
  text: string,
  { index, lookup, ...options }: FindOptions,
): Matches & { name: string; amount: SaidAmount | null } {
  // An own food may be called "2 egg omelet".
  const isName = index.named(text).length > 0;
  const { food, amount } = isName ? { food: text, amount: null } : readAmount(text);
  const prefers = amount?.count.ok
    ? (id: string): boolean => {
        const item = findLoggable(lookup, id);
        return item !== undefined && quantityFor(item, amount).ok;
      }
    : undefined;
  const name = food.trim();
  return { ...searchName(index, name, { ...options, prefers }), name, amount };
}

export function findFoods(text: string, options: FindOptions): FoodsFound {
  const { foods, note, name, amount } = searchText(text, options);
  const results = foods.flatMap(({ id, asUnsalted }): FoundFood[] => {
    const listed = findLoggable(options.lookup, id);
    if (!listed) return [];
    const withoutSalt = asUnsalted && !listed.isOwn && saltIn(listed, id) !== null;
    const item = withoutSalt ? madeWithoutSalt(listed) : listed;
    if (amount) return [{ item, withoutSalt, said: quantityFor(item, amount) }];
    const implied = impliedQuantity(item, name);
    return [{ item, withoutSalt, said: implied ? success(implied) : null }];
  });
  return { results, note, name };
}
