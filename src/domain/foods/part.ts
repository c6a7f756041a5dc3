import { sumBy } from "es-toolkit";
import { z } from "zod";
import { type NutrientKey, perNutrient } from "@/domain/nutrients/nutrientTable";
import { sumTallies, tallyOf, type Totals } from "@/domain/nutrients/tally";
import { nutrientsSchema } from "@shared/foodShapes";
import { componentName, type Food } from "./food";

/** The database's limit for one entry. */
export const MOST_PARTS = 100;
const NOTICEABLE_ADJUSTMENT = 0.0001;
const NOTICEABLE_WEIGHT_CHANGE = 0.02;
/** Keeps float error from putting a drink's water a hair over its volume. */
const JUST_UNDER = 1 - 1e-12;

/** One food inside an entry, with its values as they were when logged. */
export const partSchema = z.object({
  name: z.string(),
  grams: z.number().positive(),
  per100: nutrientsSchema,
  fluidShare: z.number().min(0).max(1),
  density: z.number().positive().nullable(),
  source: z.enum(["usda", "custom", "fluid"]),
  fdcId: z.number().nullable(),
  /** Absent from plain fluid and from early entries, as is all that follows. */
  foodId: z.string().optional(),
  /** The USDA dish that it is part of. Where that is the food itself, it is the dish apart from its salt. */
  dishId: z.string().optional(),
  /** The food's own values, where `per100` may differ from them. */
  listed: nutrientsSchema.optional(),
  /** For a dish whose salt is counted beside it, and so comes and goes with it: the salt per gram. */
  saltShare: z.number().positive().optional(),
  /** In an own meal that makes its dish without the salt in USDA's recipe. */
  withoutSalt: z.boolean().optional(),
});

export type Part = z.infer<typeof partSchema>;

/** What counts in a food, and what was taken out of it and can be put back. */
export interface Makeup {
  parts: Part[];
  leftOut: Part[];
}

export function partOf(food: Food, grams: number, fluidShare: number): Part {
  const { id: foodId, per100, density, source, fdcId } = food;
  const part = {
    name: componentName(food),
    grams,
    per100,
    fluidShare,
    density,
    source,
    fdcId,
    foodId,
  };
  // USDA measures water and weighs cups apart, which for some drinks gives more water than the cup holds.
  const mostWater = food.isDrink && density ? (100 / density) * JUST_UNDER : Infinity;
  return (per100.waterMl ?? 0) * JUST_UNDER > mostWater
    ? { ...part, per100: { ...per100, waterMl: mostWater }, listed: per100 }
    : part;
}

export const plainFluid = (millilitres: number): Part => ({
  name: "Fluid",
  grams: millilitres,
  per100: perNutrient((key) => (key === "waterMl" ? 100 : 0)),
  fluidShare: 1,
  density: 1,
  source: "fluid",
  fdcId: null,
});

function amountIn({ per100, grams, fluidShare }: Part, key: NutrientKey): number | null {
  const share = key === "waterMl" ? fluidShare : 1;
  // Water that does not count is a known zero even where it is not listed.
  if (share === 0) return 0;
  const listed = per100[key];
  return listed === null ? null : ((listed * grams) / 100) * share;
}

export const partsTotals = (parts: Part[]): Totals =>
  perNutrient((key) => {
    const amounts = parts.map((part) => amountIn(part, key));
    const isUnlisted = amounts.length > 0 && amounts.every((amount) => amount === null);
    return isUnlisted ? tallyOf(null) : sumTallies(amounts.map(tallyOf));
  });

export const scaleParts = (parts: Part[], factor: number): Part[] =>
  parts.map((part) => ({ ...part, grams: part.grams * factor }));

export const scaleMakeup = ({ parts, leftOut }: Makeup, factor: number): Makeup => ({
  parts: scaleParts(parts, factor),
  leftOut: scaleParts(leftOut, factor),
});

export const hasIngredients = ({
  refType,
  parts,
  leftOut,
}: Makeup & { refType: string }): boolean =>
  refType === "meal" || parts.length + leftOut.length > 1;

/** The same for one food in every dish. The fdcId comes first, as early entries have it too. */
export const ingredientKey = ({ fdcId, foodId, name }: Part): string =>
  String(fdcId ?? foodId ?? name);

export const areWeightsBeforeCooking = (parts: Part[], eatenGrams: number): boolean =>
  Math.abs(sumBy(parts, ({ grams }) => grams) / eatenGrams - 1) > NOTICEABLE_WEIGHT_CHANGE;

interface Adjustment {
  /** Scaled to USDA's total for its dish; a dish apart from its salt; or water held to a drink's volume. */
  reason: "scaled" | "lessSalt" | "volume";
  listed: number;
  factor: number;
}

/** The step from the food's own value to the one that counts, if there is one. */
export function adjustmentOf(part: Part, key: NutrientKey): Adjustment | null {
  const [listed, counted] = [part.listed?.[key], part.per100[key]];
  if (!listed || counted === null || Math.abs(counted / listed - 1) < NOTICEABLE_ADJUSTMENT)
    return null;
  const inDish = part.dishId === part.foodId ? "lessSalt" : "scaled";
  const isCapped = !part.dishId || (inDish === "lessSalt" && key === "waterMl");
  return { reason: isCapped ? "volume" : inDish, listed, factor: counted / listed };
}
