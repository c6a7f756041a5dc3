import { pick, sortBy, sumBy } from "es-toolkit";
import type { Portion } from "@shared/foodShapes";
import type { Food, Meal } from "./food";
import { type Measures, measuresOf } from "./measures";
import type { Part } from "./part";

/** Every food and meal on this phone: the catalog's and the user's own. */
export interface FoodLookup {
  food(id: string): Food | undefined;
  meal(id: string): Meal | undefined;
}

/** A food or a meal, in the one shape that logging needs. */
export interface Loggable extends Measures {
  refType: "food" | "meal";
  id: string;
  name: string;
  isOwn: boolean;
  fdcId: number | null;
  density: number | null;
  parts: Part[];
  /** The weight as eaten that `parts` make; cooking can make it differ from their sum. */
  partsWeightG: number;
}

export const defaultFluidShare = (food: Food): number => (food.isDrink ? 1 : 0);

export const componentName = (food: Food): string =>
  food.source === "custom" && food.deletedAt ? `${food.name} (deleted)` : food.name;

export function partOf(food: Food, grams: number, fluidShare: number): Part {
  const { per100, density, source, fdcId } = food;
  return { name: componentName(food), grams, per100, fluidShare, density, source, fdcId };
}

const served = (
  item: Food | Meal,
  serving: Portion,
): Omit<Loggable, "refType" | "isOwn" | "parts" | "partsWeightG"> => ({
  ...pick(item, ["id", "name", "fdcId", "density"]),
  ...measuresOf(item, serving),
});

export const loggableFood = (food: Food): Loggable => ({
  ...served(food, { label: food.servingLabel, grams: food.servingG }),
  refType: "food",
  isOwn: food.source === "custom",
  parts: [partOf(food, 1, defaultFluidShare(food))],
  partsWeightG: 1,
});

export const rawServingG = ({
  components,
  servings,
}: Pick<Meal, "components" | "servings">): number =>
  sumBy(components, ({ grams }) => grams) / servings;

/** Undefined until every component has reached this phone: a meal short of one would give wrong totals. */
function loggableMeal(meal: Meal, lookup: FoodLookup): Loggable | undefined {
  const parts = meal.components.flatMap(({ foodId, grams, fluidShare }) => {
    const food = lookup.food(foodId);
    return food ? [partOf(food, grams, fluidShare)] : [];
  });
  if (parts.length < meal.components.length) return undefined;
  const servingG = meal.servingG ?? rawServingG(meal);
  return {
    ...served(meal, { label: meal.servingLabel ?? "1 serving", grams: servingG }),
    refType: "meal",
    isOwn: !meal.isPreset,
    parts,
    partsWeightG: servingG * meal.servings,
  };
}

/** A dish shares its id with its ready-made meal: it is the meal while that lasts, then the plain food again. */
export function findLoggable(lookup: FoodLookup, id: string): Loggable | undefined {
  const [meal, food] = [lookup.meal(id), lookup.food(id)];
  const asMeal = meal && !meal.deletedAt ? loggableMeal(meal, lookup) : undefined;
  return (
    asMeal ?? (food && (food.source === "usda" || !food.deletedAt) ? loggableFood(food) : undefined)
  );
}

export const findLoggables = (lookup: FoodLookup, ids: string[]): Loggable[] =>
  ids.flatMap((id) => findLoggable(lookup, id) ?? []);

export const inNameOrder = (items: Loggable[]): Loggable[] =>
  sortBy(items, [({ name }) => name.toLowerCase()]);

export function kindText({ refType, isOwn }: Loggable): string {
  if (refType === "meal") return isOwn ? "Your own meal" : "Ready-made meal";
  return isOwn ? "Your own food" : "USDA food";
}
