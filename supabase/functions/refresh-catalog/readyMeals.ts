import { omit, sumBy, uniq } from "es-toolkit";
import type { FoodFacts, Nutrients, ReadyMeal } from "../_shared/foodShapes.ts";
import { isMixedDish, lastingId, type StagedFood } from "./stagedFood.ts";

const TOLERANCE = 0.05;
const CHECKED = ["kcal", "proteinG", "sodiumMg", "potassiumMg", "phosphorusMg"] as const;
/** Pancakes, waffles and French toast; oatmeal; grits and other cooked cereals. */
const WWEIA_COOKED_BREAKFASTS = [4404, 4802, 4804];
const WWEIA_EGGS = 2502;
const EGG_DISH = /omelet|scrambled|benedict|casserole|deviled|huevos|salad/i;
/** Fruit salads; lettuce salads; other vegetables; coleslaw; potato salads. */
const WWEIA_WITH_SALADS = [6018, 6410, 6420, 6432, 6806];
const SALAD = /salad\b|slaw\b/i;

const trimmed = (value: number): number => Number(value.toPrecision(6));
const isComplete = (food: FoodFacts): boolean => !Object.values(food.per100).includes(null);

export function isRecipe({ food, wweia, recipe }: StagedFood): boolean {
  if (wweia === null || food.portions.length === 0) return false;
  const isDish =
    isMixedDish(wweia) ||
    WWEIA_COOKED_BREAKFASTS.includes(wweia) ||
    (wweia === WWEIA_EGGS && EGG_DISH.test(food.name)) ||
    (WWEIA_WITH_SALADS.includes(wweia) && SALAD.test(food.name));
  return isDish && uniq(recipe.inputs.map(({ code }) => code)).length >= 2;
}

/** A recipe's code is an NDB number or a food code. Best source first. */
export const ingredientIds = (code: number): string[] => [
  lastingId("Foundation", code),
  lastingId("SR Legacy", code),
  lastingId("Survey (FNDDS)", code),
];

/** One serving of a dish as its ingredients, or null where they do not add up to USDA's own figures. */
export function readyMealOf(
  { food: dish, recipe }: StagedFood,
  foods: Map<string, FoodFacts>,
): ReadyMeal | null {
  const cookedGrams =
    sumBy(recipe.inputs, ({ grams }) => grams) * (1 + recipe.moistureChange / 100);
  const ingredients: { food: FoodFacts; grams: number }[] = [];
  for (const code of uniq(recipe.inputs.map((input) => input.code))) {
    const food = ingredientIds(code)
      .flatMap((id) => foods.get(id) ?? [])
      .find(isComplete);
    if (!food) return null;
    const inPot = sumBy(recipe.inputs, (input) => (input.code === code ? input.grams : 0));
    ingredients.push({ food, grams: trimmed((inPot * dish.servingG) / cookedGrams) });
  }

  const summedPer100 = (key: keyof Nutrients): number =>
    sumBy(ingredients, ({ food, grams }) => (food.per100[key] ?? NaN) * grams) / dish.servingG;
  const agrees = (key: keyof Nutrients): boolean => {
    const official = dish.per100[key] ?? NaN;
    return Math.abs(summedPer100(key) - official) <= TOLERANCE * official;
  };
  if (dish.per100.waterMl === null || !CHECKED.every(agrees)) return null;

  // Some of a soup's water boils off; the water in a solid dish never counts.
  const fluidShare = dish.isDrink
    ? Math.min(1, trimmed(dish.per100.waterMl / summedPer100("waterMl")))
    : 0;
  return {
    ...omit(dish, ["aliases", "foodGroup", "per100"]),
    components: ingredients.map(({ food, grams }) => ({ foodId: food.id, grams, fluidShare })),
  };
}
