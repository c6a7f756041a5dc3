import { sortBy } from "es-toolkit";
import type { FoodFacts, Nutrients } from "../_shared/foodShapes.ts";
import { type Consistency, consistencyOf } from "./liquids.ts";
import { surveyServing } from "./servings.ts";
import type { DataType, UsdaFood } from "./usdaShapes.ts";

/** A food in our shape, with what later steps of the refresh need to know about it. */
export interface StagedFood {
  food: FoodFacts;
  /** Its food code or NDB number, by which recipes name it; 0 if it has neither. */
  code: number;
  wweia: number | null;
  consistency: Consistency;
  recipe: { moistureChange: number; inputs: { code: number; grams: number }[] };
}

const ID_PREFIX: Record<DataType, string> = {
  "Survey (FNDDS)": "fndds",
  "SR Legacy": "sr",
  Foundation: "foundation",
};
const ATTRIBUTE = { category: 999, adjustment: 1002 };
const NICHE_CATEGORY = /^(Baby Foods|American Indian)/;
const DISH_CATEGORY = /^(Fast Foods|Restaurant Foods|Meals, Entrees|Soups, Sauces)/;
const FIRST_NICHE_WWEIA = 9000;

export const isMixedDish = (wweia: number | null): boolean =>
  wweia !== null && wweia >= 3000 && wweia <= 3999;

/** USDA changes fdcId between releases; food codes and NDB numbers last. */
export const lastingId = (dataType: DataType, code: number | string): string =>
  `${ID_PREFIX[dataType]}-${code}`;

function per100Of({ foodNutrients }: UsdaFood): Nutrients {
  const listed = (number: string): number | null =>
    foodNutrients.find((row) => row.nutrientNumber === number && (row.value ?? -1) >= 0)?.value ??
    null;
  return {
    // By number, because 268 is also named "Energy" but is in kJ.
    kcal: listed("208") ?? listed("958") ?? listed("957"),
    proteinG: listed("203"),
    sodiumMg: listed("307"),
    potassiumMg: listed("306"),
    phosphorusMg: listed("305"),
    waterMl: listed("255"),
  };
}

function attributeNumber(usda: UsdaFood, typeId: number, pattern: RegExp): number | null {
  const attributes = usda.foodAttributeTypes.find(({ id }) => id === typeId)?.foodAttributes ?? [];
  const found = attributes.map(({ value }) => pattern.exec(value)?.[1]).find(Boolean);
  return found ? Number(found) : null;
}

function groupOf(category: string, wweia: number | null): FoodFacts["foodGroup"] {
  if ((wweia ?? 0) >= FIRST_NICHE_WWEIA || NICHE_CATEGORY.test(category)) return "niche";
  return isMixedDish(wweia) || DISH_CATEGORY.test(category) ? "dish" : "plain";
}

export function stageFood(usda: UsdaFood): StagedFood {
  const { description: name, foodCategory: category } = usda;
  const per100 = per100Of(usda);
  const wweia = attributeNumber(usda, ATTRIBUTE.category, /^(\d{4})$/);
  const consistency = consistencyOf({ name, category, wweia, waterMl: per100.waterMl });
  const code = Number(usda.foodCode || usda.ndbNumber) || 0;
  return {
    food: {
      id: lastingId(usda.dataType, code || `fdc${usda.fdcId}`),
      fdcId: usda.fdcId,
      name,
      aliases: [usda.commonNames, usda.additionalDescriptions].filter(Boolean).join(";"),
      foodGroup: groupOf(category, wweia),
      per100,
      category,
      recipe: null,
      recipeUses: 0,
      isDrink: consistency !== "solid",
      ...surveyServing(usda, consistency),
    },
    code,
    wweia,
    consistency,
    recipe: {
      moistureChange:
        attributeNumber(usda, ATTRIBUTE.adjustment, /^Moisture change: ([-+]?[\d.]+)%/) ?? 0,
      inputs: sortBy(usda.finalFoodInputFoods, [({ rank }) => rank ?? 0])
        .map((input) => ({ code: Number(input.srCode), grams: input.gramWeight ?? 0 }))
        .filter(({ grams }) => grams > 0),
    },
  };
}
