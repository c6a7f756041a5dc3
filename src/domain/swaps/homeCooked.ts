import type { Food } from "@/domain/foods/food";
import type { FoodLookup } from "@/domain/foods/loggable";
import type { Part } from "@/domain/foods/part";
import { isRecipeSalt } from "@/domain/foods/recipeSalt";

const MADE_AT_HOME =
  /home recipe(?! or purchased)|homemade|air-popped|popped in oil|pico de gallo/i;
const BOUGHT_NAME =
  /fast food|restaurant|school|canned|frozen(?!, (cooked|no added fat|fat added))|pre-?cooked|ready-to|packaged|from (dry |boxed )?mix|instant|rotisserie|pickled|smoked|rinds|chicken roll|ramen|hot pocket/i;
const BOUGHT_CATEGORY =
  /^(Cheese$|Cottage|Cream|Yogurt|Plant-based|Cold cuts|Sausages|Nuts|Soy and|Pizza|Yeast|Rolls|Tortilla|Ready-to-eat|Potato chips|Popcorn|Pretzels|Crackers|Saltine|Cereal bars|Cakes|Cookies|Doughnuts|Ice cream|Smoothies|Coffee|Butter|Mustard|Olives|Jams|Peanut butter|Frankfurter|Deli|Baby)/;

/** Whether the eater can leave out the salt in USDA's recipe. Nobody can take it out of what they buy. */
export const isSaltOptional = ({ name, category }: Pick<Food, "name" | "category">): boolean =>
  MADE_AT_HOME.test(name) || !(BOUGHT_NAME.test(name) || BOUGHT_CATEGORY.test(category));

/** An own meal's one salt part can come from several dishes, and goes only if all are home-cooked. */
export const canLeaveOutSalt = (parts: Part[], refId: string | null, lookup: FoodLookup): boolean =>
  parts.every((part) => {
    const dishId = part.bringsSalt || isRecipeSalt(part, refId) ? (part.dishId ?? refId) : null;
    const dish = dishId ? lookup.food(dishId) : undefined;
    return !dish || isSaltOptional(dish);
  });
