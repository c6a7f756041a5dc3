import { zip } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import type { Food, Meal } from "@/domain/foods/food";
import { findLoggable, type FoodLookup, type Loggable } from "@/domain/foods/loggable";
import { hasIngredients, partsTotals } from "@/domain/foods/part";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { holdsStarFruit } from "@/domain/names/starFruit";
import { type PerNutrient, perNutrient } from "@/domain/nutrients/nutrientTable";
import { STAND_INS } from "./everydayFoods";
import { kindOf } from "./foodKind";
import { isPackaged, isSaltOptional } from "./homeCooked";
import {
  BOUND_TO_THEIR_DISH,
  GROUPS,
  type Kind,
  NEAR_KINDS,
  NEAR_KINDS_AS_SERVED,
  NEAR_KINDS_IN_COOKING,
} from "./kinds";

/** An everyday food as it would be eaten: without its recipe's salt, if it is cooked at home. */
interface Candidate {
  item: Loggable;
  name: string;
  isReducedSodium: boolean;
  perGram: PerNutrient<number>;
}

const REDUCED_SODIUM = /(reduced|low|lower|less)[ -]sodium|no[ -]salt[ -]added/i;
/** Dishes whose ingredients are put together as they are. */
const ASSEMBLED = /sandwich|burger|taco|burrito|fillet biscuit|salad|smoothie|parfait/i;
const COOKED_TOGETHER =
  /soup|stew\b|chil+i|curry|casserole|sauce|stir.?fry|omelet|\b(bake|pie|pot)\b/i;

function isServedAsItIs(kind: Kind, dish: Food | Meal): boolean {
  if (dish.isDrink && kind in GROUPS.vegetable) return false;
  if (ASSEMBLED.test(dish.name)) return !BOUND_TO_THEIR_DISH.includes(kind);
  // An own meal is as often a plate of separate foods as a pot.
  return "components" in dish && !dish.isDrink && !COOKED_TOGETHER.test(dish.name);
}

function nearKindsIn(dish: Food | Meal, kind: Kind): Kind[] | undefined {
  if ("category" in dish && isPackaged(dish)) return undefined;
  return (isServedAsItIs(kind, dish) ? NEAR_KINDS_AS_SERVED : NEAR_KINDS_IN_COOKING)[kind];
}

/** The first of each kind, then the second of each, so that three swaps are three different ideas. */
const standInsOf = oncePerObject((kinds: Kind[]): [id: string, name: string][] =>
  zip(...kinds.map((kind) => Object.entries(STAND_INS[kind] ?? {})))
    .flat()
    .filter(Boolean),
);

const prepared = new WeakMap<Food, Candidate>();

function prepare(food: Food, name: string, lookup: FoodLookup): Candidate | undefined {
  const listed = findLoggable(lookup, food.id);
  if (
    !listed ||
    food.deletedAt ||
    holdsStarFruit(listed) ||
    Object.values(food.per100).includes(null)
  )
    return undefined;
  const item = madeWithoutSalt(listed, isSaltOptional(food));
  const totals = partsTotals(item.parts);
  const candidate = {
    item,
    name,
    isReducedSodium: REDUCED_SODIUM.test(food.name),
    perGram: perNutrient((key) => totals[key].known / item.partsWeightG),
  };
  // A recipe whose ingredients are still downloading has yet to show its salt.
  if (!food.recipe || hasIngredients(listed)) prepared.set(food, candidate);
  return candidate;
}

/** The everyday foods that can take a food's place, alone or in a dish, the most natural first. */
export function candidatesFor(
  food: Food,
  dish: Food | Meal | undefined,
  lookup: FoodLookup,
): Candidate[] {
  const kind = kindOf(food);
  if (!kind) return [];
  const kinds = dish && dish.id !== food.id ? nearKindsIn(dish, kind) : NEAR_KINDS[kind];
  return (kinds ? standInsOf(kinds) : []).flatMap(([id, name]) => {
    const standIn = lookup.food(id);
    return (standIn && (prepared.get(standIn) ?? prepare(standIn, name, lookup))) ?? [];
  });
}
