import { z } from "zod";

/** Null means "not listed", which is never the same as zero. */
const listedAmount = z.number().nonnegative().nullable();

export const nutrientsSchema = z.object({
  kcal: listedAmount,
  proteinG: listedAmount,
  sodiumMg: listedAmount,
  potassiumMg: listedAmount,
  phosphorusMg: listedAmount,
  waterMl: listedAmount,
});

const portionSchema = z.object({ label: z.string(), grams: z.number().positive() });

const ingredientSchema = z.object({ foodId: z.string(), grams: z.number().positive() });

export const componentSchema = ingredientSchema.extend({
  /** The share of this food's water that counts as fluid. */
  fluidShare: z.number().min(0).max(1),
});

const servedSchema = z.object({
  id: z.string(),
  fdcId: z.number().nullable(),
  name: z.string(),
  servingG: z.number().positive(),
  servingLabel: z.string(),
  /** Household portions, the default serving first. */
  portions: z.array(portionSchema),
  isDrink: z.boolean(),
  /** Grams per mL; null where the food cannot be measured in mL. */
  density: z.number().positive().nullable(),
});

export const foodFactsSchema = servedSchema.extend({
  aliases: z.string(),
  /** For ranking in search: "niche" is baby food, recipe-only ingredients and the like. */
  foodGroup: z.enum(["plain", "dish", "niche"]),
  per100: nutrientsSchema,
  /** USDA's own words; empty for the user's foods. */
  category: z.string().default(""),
  /**
   * What goes into 100 g of the food as eaten, weighed before cooking. It is the salt alone where the
   * ingredients do not add up to USDA's figures.
   */
  recipe: z.array(ingredientSchema).nullable().default(null),
  /** How many of USDA's recipes name this food. */
  recipeUses: z.number().default(0),
});

export const readyMealSchema = servedSchema.extend({ components: z.array(componentSchema) });

export type Nutrients = z.infer<typeof nutrientsSchema>;
export type Portion = z.infer<typeof portionSchema>;
export type FoodFacts = z.infer<typeof foodFactsSchema>;
export type ReadyMeal = z.infer<typeof readyMealSchema>;
export type Recipe = z.infer<typeof ingredientSchema>[];

export const SALT_ID = "sr-2047";

export const isFullyListed = (nutrients: Nutrients): boolean =>
  !Object.values(nutrients).includes(null);
