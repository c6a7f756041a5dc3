import { type FoodFacts, type ReadyMeal, readyMealSchema } from "../_shared/foodShapes.ts";
import {
  addsUp,
  type Ingredient,
  ingredientsOf,
  inputCodes,
  type Pantry,
  recipeOf,
  summedPer100,
  trimmed,
} from "./recipes.ts";
import { isMixedDish, type StagedFood } from "./stagedFood.ts";

/** Tighter than a recipe's, since a meal's components must hold up unscaled as well. */
const TOLERANCE = 0.05;
/** Pancakes, waffles and French toast; oatmeal; grits and other cooked cereals. */
const WWEIA_COOKED_BREAKFASTS = [4404, 4802, 4804];
const WWEIA_EGGS = 2502;
const EGG_DISH = /omelet|scrambled|benedict|casserole|deviled|huevos|salad/i;
/** Fruit salads; lettuce salads; other vegetables; coleslaw; potato salads. */
const WWEIA_WITH_SALADS = [6018, 6410, 6420, 6432, 6806];
const SALAD = /salad\b|slaw\b/i;

function isMeal({ food, wweia }: StagedFood): boolean {
  if (wweia === null || food.portions.length === 0) return false;
  return (
    isMixedDish(wweia) ||
    WWEIA_COOKED_BREAKFASTS.includes(wweia) ||
    (wweia === WWEIA_EGGS && EGG_DISH.test(food.name)) ||
    (WWEIA_WITH_SALADS.includes(wweia) && SALAD.test(food.name))
  );
}

/** One serving of a dish as its ingredients, or null where they do not add up to USDA's own figures. */
function readyMealOf(dish: FoodFacts, ingredients: Ingredient[]): ReadyMeal | null {
  const { waterMl } = dish.per100;
  if (waterMl === null || !addsUp(dish, ingredients, (official) => TOLERANCE * official))
    return null;
  // Some of a soup's water boils off; the water in a solid dish never counts.
  const fluidShare = dish.isDrink
    ? Math.min(1, trimmed(waterMl / summedPer100(ingredients, "waterMl")))
    : 0;
  const components = ingredients.map(({ food, grams }) => ({
    foodId: food.id,
    grams: trimmed((grams * dish.servingG) / 100),
    fluidShare,
  }));
  return readyMealSchema.parse({ ...dish, components });
}

/** A staged food with its recipe, and its ready-made meal if it is one. */
export function finishDish(
  dish: StagedFood,
  pantry: Pantry,
): { food: FoodFacts; meal: ReadyMeal | null } {
  const ingredients = ingredientsOf(dish, pantry);
  const isMixed = ingredients.length > 1 && inputCodes(dish).length > 1;
  return {
    food: { ...dish.food, recipe: recipeOf(ingredients) },
    meal: isMixed && isMeal(dish) ? readyMealOf(dish.food, ingredients) : null,
  };
}
