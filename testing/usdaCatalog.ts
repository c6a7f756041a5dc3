import { once } from "es-toolkit";
import type { Food } from "@/domain/foods/food";
import { referenceServing } from "../supabase/functions/refresh-catalog/servings";
import { stageFood } from "../supabase/functions/refresh-catalog/stagedFood";
import {
  usdaDetailsSchema,
  usdaFoodSchema,
} from "../supabase/functions/refresh-catalog/usdaShapes";
import { readUsdaFile, readUsdaRecords } from "./usdaData";

/** The whole catalog by the importer's own rules, without a server. */
export const usdaFoods = once((): Food[] => {
  const details = usdaDetailsSchema.array().parse(readUsdaFile("portions"));
  const portionsOf = new Map<number | null, (typeof details)[number]["foodPortions"]>(
    details.map(({ fdcId, foodPortions }) => [fdcId, foodPortions]),
  );
  return readUsdaRecords().map((record) => {
    const { food, category, consistency } = stageFood(usdaFoodSchema.parse(record));
    const portions = portionsOf.get(food.fdcId);
    return {
      ...food,
      ...(portions && referenceServing(portions, { name: food.name, category, consistency })),
      source: "usda",
      servingUnit: "g",
      deletedAt: null,
    };
  });
});
