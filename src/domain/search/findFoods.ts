import { compact, memoize } from "es-toolkit";
import { type Result, success } from "@/core/result";
import { findLoggable, type FoodLookup, type Loggable } from "@/domain/foods/loggable";
import { madeWithoutSalt, saltIn } from "@/domain/foods/recipeSalt";
import { impliedQuantity, quantityFor } from "@/domain/foods/saidQuantity";
import type { Quantity } from "@/domain/units/quantity";
import { readAmount, type SaidAmount } from "@/domain/units/readAmount";
import { FoodIndex } from "./foodIndex";
import type { SearchOptions } from "./hits";
import { withoutNarration } from "./narration";
import { withoutNote } from "./notes";
import { searchName } from "./search";

interface OpenedFood {
  item: Loggable;
  /** The text asked for no salt, so `item` is without the salt of its recipe. */
  withoutSalt: boolean;
  /** The typed amount of this food, or why it cannot take it; null when none was typed. */
  said: Result<Quantity> | null;
}

interface FoundFood extends Pick<Loggable, "id" | "name" | "isOwn"> {
  /** Takes longer than finding the food did, so it waits until the food is shown. */
  open(): OpenedFood | undefined;
}

interface Typed {
  /** The text without its amount. */
  name: string;
  amount: SaidAmount | null;
}

interface FoodsFound extends Typed {
  results: FoundFood[];
  /** How the results differ from what was typed. */
  note: string | null;
}

interface FindOptions extends Omit<SearchOptions, "prefers" | "isCanned"> {
  index: FoodIndex;
  lookup: FoodLookup;
}

function opened(listed: Loggable, asUnsalted: boolean, { name, amount }: Typed): OpenedFood {
  const withoutSalt = asUnsalted && !listed.isOwn && saltIn(listed, listed.id) !== null;
  const item = withoutSalt ? madeWithoutSalt(listed) : listed;
  if (amount) return { item, withoutSalt, said: quantityFor(item, amount) };
  const implied = impliedQuantity(item, name);
  return { item, withoutSalt, said: implied ? success(implied) : null };
}

/** Reads the amount and searches for the rest. Among equal matches, one that can take the amount wins. */
export function findFoods(text: string, { index, lookup, ...options }: FindOptions): FoodsFound {
  // An own food may be called "2 egg omelet".
  const isName = index.named(text).length > 0;
  const { told, asides } = isName ? { told: text, asides: [] } : withoutNarration(text);
  const { food, amount } = isName ? { food: text, amount: null } : readAmount(told);
  const typed = { name: food.trim(), amount };
  const listed = memoize((id: string) => findLoggable(lookup, id));
  const prefers = amount?.count.ok
    ? (id: string, bestId: string): boolean => {
        const item = listed(id);
        // A can of lemonade is not a can of its concentrate.
        return (
          item !== undefined &&
          item.isDrink === listed(bestId)?.isDrink &&
          quantityFor(item, amount).ok
        );
      }
    : undefined;
  const isCanned = amount?.portion === "can" || amount?.portion === "tin";
  const { foods, note } = searchName(index, typed.name, { ...options, prefers, isCanned });

  const results = foods
    // An own meal cannot be logged until all its foods have reached this phone.
    .filter(({ id, isOwn }) => !isOwn || listed(id))
    .map(({ id, name, isOwn, asUnsalted }): FoundFood => ({
      id,
      name,
      isOwn,
      open() {
        const item = listed(id);
        return item && opened(item, asUnsalted, typed);
      },
    }));
  const notes = compact([note, results.length > 0 && asides.length > 0 && withoutNote(asides)]);
  return { ...typed, results, note: notes.join(" ") || null };
}

/** Reads the word tables, so that the first search does not wait for that. */
export function warmUpSearch(): void {
  const lookup = { food: () => undefined, meal: () => undefined };
  findFoods("2 slices of toast", { index: new FoodIndex(), lookup, limit: 1 });
}
