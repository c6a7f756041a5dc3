import { sumBy } from "es-toolkit";
import { type NutrientKey, perNutrient } from "@/domain/nutrients/nutrientTable";
import { isFullyListed, type Recipe, SALT_ID } from "@shared/foodShapes";
import type { Food } from "./food";
import { type Part, partOf } from "./part";
import { splitSalt } from "./recipeSalt";

/** The weight as eaten that a recipe makes. */
export const RECIPE_G = 100;

/** Scales each nutrient so that the ingredients sum to the dish's own figure. */
function scaledTo(dish: Part, ingredients: Part[]): Part[] {
  const weight = sumBy(ingredients, ({ grams }) => grams);
  const sums = perNutrient((key) =>
    sumBy(ingredients, ({ per100, grams }) => (per100[key] ?? 0) * grams),
  );
  const scaled = (listed: number | null, key: NutrientKey): number | null => {
    if (key === "waterMl" && dish.fluidShare === 0) return listed;
    const official = dish.per100[key];
    if (official === null || listed === null) return null;
    // A trace that no ingredient lists is spread by weight.
    return official * dish.grams * (sums[key] > 0 ? listed / sums[key] : 1 / weight);
  };
  return ingredients.map((part) => ({
    ...part,
    per100: perNutrient((key) => scaled(part.per100[key], key)),
  }));
}

/**
 * Opens 100 g of a dish. The parts always sum to `dish`: short of a whole recipe they are the salt and the
 * rest, or else the dish itself.
 */
export function recipeParts(
  dish: Part,
  recipe: Recipe,
  foodOf: (id: string) => Food | undefined,
): Part[] {
  const ingredients = recipe.flatMap(({ foodId, grams }): Part[] => {
    const food = foodOf(foodId);
    if (!food || !isFullyListed(food.per100)) return [];
    const { per100 } = food;
    return [
      { ...partOf(food, grams, dish.fluidShare), per100, listed: per100, dishId: dish.foodId },
    ];
  });
  if (ingredients.length > 1 && ingredients.length === recipe.length)
    return scaledTo(dish, ingredients);
  const salt = ingredients.find(({ foodId }) => foodId === SALT_ID);
  return salt ? splitSalt(dish, salt) : [dish];
}
