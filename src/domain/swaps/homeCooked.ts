import type { Food } from "@/domain/foods/food";
import type { FoodLookup } from "@/domain/foods/loggable";
import type { Part } from "@/domain/foods/part";
import { isRecipeSalt } from "@/domain/foods/recipeSalt";

const MADE_AT_HOME =
  /home recipe(?! or purchased)|homemade|air-popped|popped in oil|pico de gallo/i;
const PACKAGED_NAME =
  /canned|frozen(?!, (cooked|no added fat|fat added))|pre-?cooked|ready-to|packaged|from (dry |boxed )?mix|instant|pickled|smoked|rinds|chicken roll|ramen|hot pocket/i;
const PACKAGED_CATEGORY =
  /^(Cheese$|Cottage|Cream|Yogurt|Plant-based|Cold cuts|Sausages|Nuts|Soy and|Yeast|Rolls|Tortilla|Ready-to-eat|Potato chips|Popcorn|Pretzels|Crackers|Saltine|Cereal bars|Ice cream|Butter|Mustard|Olives|Jams|Baby)/;
const EATEN_OUT = /fast food|restaurant|school|rotisserie/i;
/** These are mostly bought, or get their salt from something that was. */
const SALTED_ELSEWHERE =
  /^(Pizza|Cakes|Cookies|Doughnuts|Smoothies|Coffee|Peanut butter|Frankfurter|Deli)/;

type Described = Pick<Food, "name" | "category">;

/** USDA's recipe for such a food imitates a factory's, so the eater can change nothing in it. */
export const isPackaged = ({ name, category }: Described): boolean =>
  !MADE_AT_HOME.test(name) && (PACKAGED_NAME.test(name) || PACKAGED_CATEGORY.test(category));

/** Whether the eater can leave out the salt in USDA's recipe. Nobody can take it out of what they buy. */
export const isSaltOptional = (food: Described): boolean =>
  MADE_AT_HOME.test(food.name) ||
  !(isPackaged(food) || EATEN_OUT.test(food.name) || SALTED_ELSEWHERE.test(food.category));

/** An own meal's one salt part can come from several dishes, and goes only if all are home-cooked. */
export const canLeaveOutSalt = (parts: Part[], refId: string | null, lookup: FoodLookup): boolean =>
  parts.every((part) => {
    const dishId = part.saltShare || isRecipeSalt(part, refId) ? (part.dishId ?? refId) : null;
    const dish = dishId ? lookup.food(dishId) : undefined;
    return !dish || isSaltOptional(dish);
  });
