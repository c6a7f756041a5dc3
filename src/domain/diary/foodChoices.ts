import { memoize, pick } from "es-toolkit";
import type { Result } from "@/core/result";
import type { Loggable } from "@/domain/foods/loggable";
import { saltIn } from "@/domain/foods/recipeSalt";
import { distinctNamer } from "@/domain/names/distinctNames";
import type { Quantity } from "@/domain/units/quantity";
import { asItIsNow, type FoodAmount } from "./recents";

/** A food as a list offers it. */
export interface FoodChoice extends FoodAmount {
  /** Tells it from its namesakes in the list. */
  name: string;
  /** Where the quantity came from. */
  basis: "typed" | "last" | "serving";
  /** Why the food cannot take the amount that was typed. */
  amountNote?: string;
  withoutSalt: boolean;
}

interface ListedFood {
  item: Loggable;
  said?: Result<Quantity> | null;
}

interface UnopenedFood extends Pick<Loggable, "id" | "name" | "isOwn"> {
  open(): ListedFood | undefined;
}

/** A place in a list. Most are never scrolled to, so its food is worked out when it is drawn. */
export interface FoodRow {
  id: string;
  /** Undefined if the food has gone since it was listed. */
  choice(): FoodChoice | undefined;
}

type LastQuantity = (id: string) => Quantity | undefined;

function amountOf(
  { item, said }: ListedFood,
  lastQuantity: LastQuantity,
): Pick<FoodChoice, "quantity" | "basis" | "amountNote"> {
  if (said?.ok) return { quantity: said.value, basis: "typed" };
  const last = lastQuantity(item.id);
  return last
    ? { quantity: asItIsNow(last, item), basis: "last", amountNote: said?.message }
    : { quantity: item.serving, basis: "serving", amountNote: said?.message };
}

export const listed = (item: Loggable): UnopenedFood => ({
  ...pick(item, ["id", "name", "isOwn"]),
  open: () => ({ item }),
});

/** Each food at the amount typed, or else at the user's last amount of it, or else at its serving. */
export function foodRows(foods: UnopenedFood[], lastQuantity: LastQuantity): FoodRow[] {
  const nameAt = distinctNamer(foods);
  const choiceAt = memoize((index: number): FoodChoice | undefined => {
    const food = foods[index]?.open();
    return (
      food && {
        ...amountOf(food, lastQuantity),
        item: food.item,
        name: nameAt(index),
        withoutSalt: saltIn(food.item, food.item.id)?.isLeftOut ?? false,
      }
    );
  });
  return foods.map(({ id }, index) => ({ id, choice: () => choiceAt(index) }));
}
