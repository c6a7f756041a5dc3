import { z } from "zod";
import { type NutrientKey, perNutrient } from "@/domain/nutrients/nutrientTable";
import { sumTallies, tallyOf, type Totals } from "@/domain/nutrients/tally";
import { nutrientsSchema } from "@shared/foodShapes";

/** One food inside an entry, with its values as they were when logged. */
export const partSchema = z.object({
  name: z.string(),
  grams: z.number().positive(),
  per100: nutrientsSchema,
  fluidShare: z.number().min(0).max(1),
  density: z.number().positive().nullable(),
  source: z.enum(["usda", "custom", "fluid"]),
  fdcId: z.number().nullable(),
});

export type Part = z.infer<typeof partSchema>;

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
