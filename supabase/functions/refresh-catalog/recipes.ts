import { isSubset, sumBy, uniq } from "es-toolkit";
import {
  type FoodFacts,
  isFullyListed,
  type Nutrients,
  type Recipe,
  SALT_ID,
} from "../_shared/foodShapes.ts";
import { lastingId, type StagedFood } from "./stagedFood.ts";

/** Staged foods by id, among them every ingredient of the dishes at hand, at any depth. */
export type Pantry = ReadonlyMap<string, StagedFood>;

export interface Ingredient {
  food: FoodFacts;
  /** Before cooking, in 100 g of the dish as eaten. */
  grams: number;
}

const SALT_CODE = 2047;
const CHECKED = ["kcal", "proteinG", "sodiumMg", "potassiumMg", "phosphorusMg"] as const;
const TOLERANCE = 0.15;
/** USDA rounds a dish's figures, which is all the difference where they are near zero. */
const ROUNDING = { kcal: 1, proteinG: 0.1, sodiumMg: 1, potassiumMg: 1, phosphorusMg: 1 };
const FILING_WORDS = /^(beverages, |alcoholic beverage, |ice cream (?=cone))/i;

export const trimmed = (value: number): number => Number(value.toPrecision(6));

/** A recipe's code is an NDB number or a food code. Best source first. */
export const ingredientIds = (code: number): string[] =>
  code === SALT_CODE
    ? [SALT_ID]
    : [
        lastingId("Foundation", code),
        lastingId("SR Legacy", code),
        lastingId("Survey (FNDDS)", code),
      ];

const isFortificant = (code: number): boolean => code >= 999001 && code <= 999999;

export const inputCodes = ({ recipe }: StagedFood): number[] =>
  uniq(recipe.inputs.map(({ code }) => code)).filter((code) => !isFortificant(code));

/** Grams by code in 100 g of a dish. A sub-recipe is followed when it stands alone or holds salt. */
function gramsByCode(dish: StagedFood, pantry: Pantry, within: StagedFood[]): Map<number, number> {
  const { inputs, moistureChange } = dish.recipe;
  const cookedG = sumBy(inputs, ({ grams }) => grams) * (1 + moistureChange / 100);
  const codes = inputCodes(dish);
  const path = [...within, dish];
  const found = new Map<number, number>();
  for (const input of inputs.filter(({ code }) => codes.includes(code))) {
    const inner = pantry.get(lastingId("Survey (FNDDS)", input.code));
    const opened = inner && !path.includes(inner) ? gramsByCode(inner, pantry, path) : undefined;
    const isFollowed = opened?.size && (codes.length === 1 || opened.has(SALT_CODE));
    for (const [code, per100] of isFollowed ? opened : new Map([[input.code, 100]]))
      found.set(code, (found.get(code) ?? 0) + (per100 * input.grams) / cookedG);
  }
  return found;
}

export const summedPer100 = (ingredients: Ingredient[], key: keyof Nutrients): number =>
  sumBy(ingredients, ({ food, grams }) => (food.per100[key] ?? NaN) * grams) / 100;

/** Whether the ingredients add up to USDA's figures for the dish, each to within `allowed`. */
export const addsUp = (
  dish: FoodFacts,
  ingredients: Ingredient[],
  allowed: (official: number, key: (typeof CHECKED)[number]) => number,
): boolean =>
  CHECKED.every((key) => {
    const official = dish.per100[key] ?? NaN;
    return Math.abs(summedPer100(ingredients, key) - official) <= allowed(official, key);
  });

/** In the singular, and with one spelling. */
const wordsOf = (text: string): string[] =>
  (text.toLowerCase().replace("catsup", "ketchup").match(/\w+/g) ?? []).map((word) =>
    word.replace(/e?s$|e$/, ""),
  );

const headWords = ({ name }: FoodFacts): string[] =>
  wordsOf(name.replace(FILING_WORDS, "").split(",")[0] ?? "");

const areAlike = (values: unknown[]): boolean => uniq(values).length === 1;

/** "Apple, raw" is five kinds of apple, "Ketchup" two ketchups and "Fruit, NFS" seven fruits. */
function onlyAverages(dish: FoodFacts, ingredients: Ingredient[]): boolean {
  const [foods, kind] = [ingredients.map(({ food }) => food), headWords(dish)];
  const allSay = (words: string[]): boolean =>
    foods.every(({ name }) => isSubset(wordsOf(name), words));
  if (areAlike(foods.map((food) => headWords(food)[0])) || allSay(kind)) return true;
  const isOfNoStatedKind = dish.name.endsWith(", NFS");
  return (
    isOfNoStatedKind &&
    (allSay(kind.slice(-1)) ||
      allSay(["raw"]) ||
      areAlike(foods.map(({ category }) => category)) ||
      foods.every(({ name }) => name.endsWith(", NFS")))
  );
}

/** All of a dish's ingredients where they explain USDA's figures; otherwise only its salt, if it has any. */
export function ingredientsOf(dish: StagedFood, pantry: Pantry): Ingredient[] {
  const weights = gramsByCode(dish, pantry, []);
  if (weights.size < 2) return [];
  const ingredients = [...weights].flatMap(([code, grams]) => {
    const food = ingredientIds(code)
      .flatMap((id) => pantry.get(id)?.food ?? [])
      .find(({ per100 }) => isFullyListed(per100));
    return food ? [{ food, grams }] : [];
  });
  const opens =
    ingredients.length === weights.size &&
    !onlyAverages(dish.food, ingredients) &&
    addsUp(dish.food, ingredients, (official, key) => TOLERANCE * official + ROUNDING[key]);
  return opens ? ingredients : ingredients.filter(({ food }) => food.id === SALT_ID);
}

export const recipeOf = (ingredients: Ingredient[]): Recipe | null =>
  ingredients.length > 0
    ? ingredients.map(({ food, grams }) => ({ foodId: food.id, grams: trimmed(grams) }))
    : null;
