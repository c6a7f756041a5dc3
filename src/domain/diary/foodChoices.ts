import type { Result } from "@/core/result";
import type { Loggable } from "@/domain/foods/loggable";
import { saltIn } from "@/domain/foods/recipeSalt";
import { distinctNames } from "@/domain/names/distinctNames";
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

/** Each food at the amount typed, or else at the user's last amount of it, or else at its serving. */
export function foodChoices(foods: ListedFood[], lastQuantity: LastQuantity): FoodChoice[] {
  const names = distinctNames(foods.map(({ item }) => item));
  return foods.map((food, index) => ({
    ...amountOf(food, lastQuantity),
    item: food.item,
    name: names[index] ?? food.item.name,
    withoutSalt: saltIn(food.item, food.item.id)?.isLeftOut ?? false,
  }));
}
