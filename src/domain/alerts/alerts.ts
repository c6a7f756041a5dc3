import { z } from "zod";
import { type Day, daySchema } from "@/domain/diary/days";
import { type Goals, statusAgainst } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, type NutrientKey, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";

export const alertSentSchema = z.object({
  id: z.string(),
  date: daySchema,
  nutrient: z.enum(NUTRIENT_KEYS),
});

type AlertSent = z.infer<typeof alertSentSchema>;

export const alertFor = (date: Day, nutrient: NutrientKey): AlertSent => ({
  id: `${date}_${nutrient}`,
  date,
  nutrient,
});

export const nutrientsOver = (totals: Totals, goals: Goals): NutrientKey[] =>
  NUTRIENT_KEYS.filter((key) => statusAgainst(goals, key, totals[key].known) === "over");

export function alertTitle(nouns: string[]): string {
  const list =
    nouns.length > 1
      ? `${nouns.slice(0, -1).join(", ")} and ${nouns.at(-1)} are over your goals`
      : `${nouns[0]} ${nouns[0] === NUTRIENTS.kcal.noun ? "are" : "is"} over your goal`;
  return list.charAt(0).toUpperCase() + list.slice(1);
}

export const WITH_PLANNED_FOOD = "(with food that you planned)";
