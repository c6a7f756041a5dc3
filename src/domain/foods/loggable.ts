import { pick, sortBy } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { shownName } from "@/domain/names/shownName";
import { type Portion, type Recipe } from "@shared/foodShapes";
import type { Food, Meal, MealComponent } from "./food";
import { servingOf } from "./mealServing";
import { type Measures, measuresOf } from "./measures";
import {
  type Makeup,
  MOST_PARTS,
  type Part,
  partOf,
  plainFluid,
  scaleMakeup,
  scaleParts,
} from "./part";
import { RECIPE_G, recipeParts } from "./recipe";
import {
  closedDish,
  isRecipeSalt,
  madeWithoutSalt,
  type RecipeSalt,
  saltIn,
  withOneSalt,
} from "./recipeSalt";

/** Every food and meal on this phone: the catalog's and the user's own. */
export interface FoodLookup {
  food(id: string): Food | undefined;
  meal(id: string): Meal | undefined;
  /** The user's remembered choice; USDA's figure is the default. */
  isMadeWithoutSalt?(id: string): boolean;
}

/** A food or a meal, in the one shape that logging needs. */
export interface Loggable extends Measures, Makeup {
  refType: "food" | "meal";
  id: string;
  name: string;
  isOwn: boolean;
  fdcId: number | null;
  density: number | null;
  isDrink: boolean;
  /** USDA's; empty for the user's own. */
  category: string;
  /** The food unopened, at `partsWeightG`; null for an own meal. */
  whole: Part | null;
  /** The weight as eaten that `parts` make; cooking can make it differ from their sum. */
  partsWeightG: number;
}

export const defaultFluidShare = (food: Food): number => (food.isDrink ? 1 : 0);

const served = (
  item: Food | Meal,
  serving: Portion,
): Measures & Pick<Loggable, "id" | "name" | "fdcId" | "density" | "isDrink" | "leftOut"> => ({
  ...pick(item, ["id", "name", "fdcId", "density", "isDrink"]),
  ...measuresOf(item, serving),
  leftOut: [],
});

/** The food as one part. `findLoggable` also opens its recipe. */
export const loggableFood = oncePerObject((food: Food): Loggable & { whole: Part } => {
  const whole = partOf(food, RECIPE_G, defaultFluidShare(food));
  return {
    ...served(food, { label: food.servingLabel, grams: food.servingG }),
    refType: "food",
    isOwn: food.source === "custom",
    category: food.category,
    whole,
    parts: [whole],
    partsWeightG: RECIPE_G,
  };
});

/** Until the catalog has recipes, a ready-made meal's components serve as one. */
const recipeIn = ({ components }: Meal, { servingG }: Food): Recipe =>
  components.map(({ foodId, grams }) => ({ foodId, grams: (grams * RECIPE_G) / servingG }));

/** Search opens the same dishes at every pause in typing. They last until an ingredient changes. */
const openedDishes = new WeakMap<Recipe, { foods: (Food | undefined)[]; parts: Part[] }>();

function partsOfDish(dish: Food, recipe: Recipe, lookup: FoodLookup): Part[] {
  const foods = [dish, ...recipe.map(({ foodId }) => lookup.food(foodId))];
  const known = openedDishes.get(recipe);
  if (known?.foods.every((food, index) => food === foods[index])) return known.parts;
  const parts = recipeParts(loggableFood(dish).whole, recipe, (id) => lookup.food(id));
  openedDishes.set(recipe, { foods, parts });
  return parts;
}

/** A dish shares its id with its ready-made meal: it is the meal while that lasts, then a food again. */
function openedFood(food: Food, lookup: FoodLookup): Loggable {
  const [item, meal] = [loggableFood(food), lookup.meal(food.id)];
  const isMeal = meal !== undefined && !meal.deletedAt;
  const recipe = food.recipe ?? (isMeal ? recipeIn(meal, food) : null);
  if (!recipe) return item;
  return { ...item, refType: isMeal ? "meal" : "food", parts: partsOfDish(food, recipe, lookup) };
}

type ComponentUse = Omit<MealComponent, "foodId">;

const isSalt = (part: Part): boolean => isRecipeSalt(part, null);

/** What was added to a soup brings all its water. Weighed out, it has no volume to be held to. */
function withAddedWater(part: Part, food: Food, { addedGrams, unit }: ComponentUse): Part {
  if (!addedGrams || part.fluidShare === 0) return part;
  const cooked = part.per100.waterMl;
  const added = (unit ? partOf(food, addedGrams, 1) : food).per100.waterMl;
  if (cooked === null || added === null) return part;
  const share = Math.min(1, addedGrams / part.grams);
  // The boiling off is either in the part's water or in its share, never in both.
  const mixed = (inRecipe: number, beyond: number): number =>
    inRecipe + (beyond - inRecipe) * share;
  const per100 = { ...part.per100, waterMl: mixed(cooked, added) };
  return { ...part, per100, fluidShare: Math.min(1, mixed(part.fluidShare, 1)) };
}

/** What one component brings to an own meal. */
export function componentParts(food: Food, use: ComponentUse, lookup: FoodLookup): Makeup {
  const { grams, fluidShare, withoutSalt = false, dishId, isPlainFluid } = use;
  if (isPlainFluid) return { parts: [plainFluid(grams)], leftOut: [] };
  const dish = dishId === undefined ? undefined : lookup.food(dishId);
  const inDish = dish && openedFood(dish, lookup).parts.find(({ foodId }) => foodId === food.id);
  if (inDish) {
    // A soup's recipe has already allowed for the water that boils off.
    const share = dish.isDrink ? Math.ceil(fluidShare) : fluidShare;
    const parts = [withAddedWater({ ...inDish, grams, fluidShare: share }, food, use)];
    return withoutSalt && isSalt(inDish) ? { parts: [], leftOut: parts } : { parts, leftOut: [] };
  }
  const salt = scaleParts(openedFood(food, lookup).parts, grams / RECIPE_G).find(isSalt);
  return closedDish(withAddedWater(partOf(food, grams, fluidShare), food, use), salt, withoutSalt);
}

export const componentSalt = (
  food: Food,
  component: ComponentUse,
  lookup: FoodLookup,
): RecipeSalt | null => saltIn(componentParts(food, component, lookup), food.id);

/** `grams` of an item as it goes into another dish. */
export function ingredientParts(item: Loggable, grams: number): Part[] {
  const { parts, leftOut } = scaleMakeup(item, grams / item.partsWeightG);
  if (!item.whole) return parts;
  const salt = [...parts, ...leftOut].find(isSalt);
  return closedDish({ ...item.whole, grams }, salt, leftOut.some(isSalt)).parts;
}

/** Undefined until every component has reached this phone: a meal short of one would give wrong totals. */
function ownMeal(meal: Meal, lookup: FoodLookup): Loggable | undefined {
  const found = meal.components.flatMap((component) => {
    const food = lookup.food(component.foodId);
    return food ? [{ ...component, food, ...componentParts(food, component, lookup) }] : [];
  });
  if (found.length < meal.components.length) return undefined;
  const unsalted = new Set(found.flatMap(({ leftOut }) => leftOut.map(({ dishId }) => dishId)));
  const opened = withOneSalt(
    found
      .flatMap((each) => each.parts)
      .map((part) => (unsalted.has(part.dishId) ? { ...part, withoutSalt: true } : part)),
    meal.id,
  );
  // A meal with no room for one more part keeps the salt inside its dishes.
  const parts =
    opened.length <= MOST_PARTS
      ? opened
      : found.flatMap((each) =>
          each.parts.length > 1 ? partOf(each.food, each.grams, each.fluidShare) : each.parts,
        );
  if (parts.length === 0) return undefined;
  const serving = servingOf(meal);
  return {
    ...served(meal, serving),
    refType: "meal",
    isOwn: true,
    category: "",
    whole: null,
    parts,
    partsWeightG: serving.grams * meal.servings,
  };
}

function asListed(lookup: FoodLookup, id: string): Loggable | undefined {
  const food = lookup.food(id);
  if (food) return food.source === "usda" || !food.deletedAt ? openedFood(food, lookup) : undefined;
  const meal = lookup.meal(id);
  return meal && !meal.isPreset && !meal.deletedAt ? ownMeal(meal, lookup) : undefined;
}

export function findLoggable(lookup: FoodLookup, id: string): Loggable | undefined {
  const item = asListed(lookup, id);
  return item && lookup.isMadeWithoutSalt?.(id) ? madeWithoutSalt(item) : item;
}

export const findLoggables = (lookup: FoodLookup, ids: string[]): Loggable[] =>
  ids.flatMap((id) => findLoggable(lookup, id) ?? []);

export const inNameOrder = (items: Loggable[]): Loggable[] =>
  sortBy(items, [(item) => shownName(item).toLowerCase()]);

export function kindText({ refType, isOwn }: Loggable): string {
  if (refType === "meal") return isOwn ? "Your own meal" : "Ready-made meal";
  return isOwn ? "Your own food" : "USDA food";
}
