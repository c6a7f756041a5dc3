import { countBy, once, sortBy } from "es-toolkit";
import type { Food, Meal } from "@/domain/foods/food";
import { findLoggable, type FoodLookup, type Loggable } from "@/domain/foods/loggable";
import { finishDish } from "../supabase/functions/refresh-catalog/readyMeals";
import { inputCodes } from "../supabase/functions/refresh-catalog/recipes";
import { referenceServing } from "../supabase/functions/refresh-catalog/servings";
import { stageFood } from "../supabase/functions/refresh-catalog/stagedFood";
import {
  usdaDetailsSchema,
  usdaFoodSchema,
} from "../supabase/functions/refresh-catalog/usdaShapes";
import { lookupOf } from "./builders";
import { readUsdaFile, readUsdaRecords } from "./usdaData";

/** The whole catalog by the importer's own rules, without a server. */
const usdaCatalog = once((): { foods: Food[]; meals: Meal[] } => {
  const details = usdaDetailsSchema.array().parse(readUsdaFile("portions"));
  const portionsOf = new Map<number | null, (typeof details)[number]["foodPortions"]>(
    details.map(({ fdcId, foodPortions }) => [fdcId, foodPortions]),
  );
  const staged = readUsdaRecords().map((record) => stageFood(usdaFoodSchema.parse(record)));
  // Where USDA lists two versions of one food, the later one counts.
  const pantry = new Map(
    sortBy(staged, [({ food }) => food.fdcId]).map((record) => [record.food.id, record]),
  );
  const latest = staged.filter((record) => pantry.get(record.food.id) === record);
  const uses = countBy(latest.flatMap(inputCodes), (code) => code);
  const meals: Meal[] = [];
  const foods = latest.map((record): Food => {
    const { food, meal } = finishDish(record, pantry);
    if (meal) meals.push({ ...meal, isPreset: true, servings: 1, deletedAt: null });
    const portions = portionsOf.get(food.fdcId);
    return {
      ...food,
      ...(portions && referenceServing(portions, { ...food, consistency: record.consistency })),
      recipeUses: uses[record.code] ?? 0,
      source: "usda",
      servingUnit: "g",
      deletedAt: null,
    };
  });
  return { foods, meals };
});

export const usdaFoods = (): Food[] => usdaCatalog().foods;

export const usdaLookup = once((): FoodLookup => lookupOf(usdaFoods(), usdaCatalog().meals));

export function usdaItem(fdcId: number): Loggable {
  const id = usdaFoods().find((food) => food.fdcId === fdcId)?.id;
  const item = id && findLoggable(usdaLookup(), id);
  if (!item) throw new Error(`USDA has no food ${fdcId}.`);
  return item;
}
