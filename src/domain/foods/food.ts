import { z } from "zod";
import { unitSchema } from "@/domain/units/quantity";
import { componentSchema, foodFactsSchema, readyMealSchema } from "@shared/foodShapes";

/** Set on what the user deleted or USDA dropped. It stays readable for the meals that use it. */
const deletedAt = z.string().nullable();

export const foodSchema = foodFactsSchema.extend({
  source: z.enum(["usda", "custom"]),
  servingUnit: z.enum(["g", "mL"]),
  deletedAt,
});

const mealComponentSchema = componentSchema.extend({
  unit: unitSchema.optional(),
  /** The salt in this food's USDA recipe is left out. */
  withoutSalt: z.boolean().optional(),
  /** It was taken from this USDA dish, and counts as it does there. */
  dishId: z.string().optional(),
  /** Of `grams`, what went into a soup beyond USDA's recipe. None of its water boils off. */
  addedGrams: z.number().positive().optional(),
  /** It counts as fluid alone, whatever minerals USDA lists for the water that stands for it. */
  isPlainFluid: z.boolean().optional(),
});

export const mealSchema = readyMealSchema.extend({
  isPreset: z.boolean(),
  servings: z.number().positive(),
  components: z.array(mealComponentSchema).min(1),
  // An own meal's serving is its share of the components' weight.
  servingG: z.number().positive().nullable(),
  servingLabel: z.string().nullable(),
  deletedAt,
});

/** Its id is its refId, which a dish keeps whether the catalog has it as a food or as a meal. */
export const favoriteSchema = z.object({
  id: z.string(),
  refType: z.enum(["food", "meal"]),
  refId: z.string(),
});

export type Food = z.infer<typeof foodSchema>;
export type Meal = z.infer<typeof mealSchema>;
export type MealComponent = Meal["components"][number];

export const componentName = (food: Food): string =>
  food.source === "custom" && food.deletedAt ? `${food.name} (deleted)` : food.name;
