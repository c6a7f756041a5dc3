import { sumBy } from "es-toolkit";
import type { Food } from "@/domain/foods/food";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { type Nutrients, SALT_ID } from "@shared/foodShapes";
import { foodWith } from "./builders";

export const SALT = foodWith(
  { sodiumMg: 40_000 },
  { id: SALT_ID, name: "Salt, table", source: "usda", fdcId: 173468 },
);

let dishesMade = 0;

/** A made-up USDA dish, from the grams in 100 g of it. Figures that are not given are its ingredients' sums. */
export function usdaDish(
  ingredients: [Food, number][],
  official: Partial<Nutrients> = {},
  fields: Partial<Food> = {},
): Food {
  const sums = perNutrient((key) =>
    sumBy(ingredients, ([food, grams]) => ((food.per100[key] ?? 0) * grams) / 100),
  );
  const recipe = ingredients.map(([{ id }, grams]) => ({ foodId: id, grams }));
  return foodWith(
    { ...sums, ...official },
    { id: `fndds-${++dishesMade}`, source: "usda", recipe, ...fields },
  );
}
