import { sortBy } from "es-toolkit";
import { z } from "zod";
import { failure, type Result } from "@/core/result";
import { type Day, daySchema } from "@/domain/diary/days";
import { parsedField } from "@/domain/numbers/fields";
import { formatLoose, parseNumber } from "@/domain/numbers/numberText";
import {
  type GoalField,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
  type PerNutrient,
  perNutrient,
} from "@/domain/nutrients/nutrientTable";

export interface Goals extends PerNutrient<number> {
  /** The goals that are a least amount, not a limit. */
  toReach?: readonly NutrientKey[];
}

export const isToReach = ({ toReach = [] }: Goals, key: NutrientKey): boolean =>
  toReach.includes(key);

const HIGHEST_GOAL = 10_000;

const perGoalField = <Value>(valueOf: (key: NutrientKey) => Value): Record<GoalField, Value> =>
  Object.fromEntries(
    NUTRIENT_KEYS.map((key) => [NUTRIENTS[key].goalField, valueOf(key)]),
  ) as Record<GoalField, Value>;

export const datedGoalsSchema = z.object({
  id: z.string(),
  effectiveFrom: daySchema,
  ...perGoalField(() => z.number().positive()),
});

export type DatedGoals = z.infer<typeof datedGoalsSchema>;

export const DEFAULT_GOALS: Goals = perNutrient((key) => NUTRIENTS[key].defaultGoal);

/** The day is the id, so two phones that change goals on one day edit the same row. */
export const datedGoals = (effectiveFrom: Day, goals: Goals): DatedGoals => ({
  id: effectiveFrom,
  effectiveFrom,
  ...perGoalField((key) => goals[key]),
});

/** The goals in force on a day. The earliest also cover the days before them. */
export function goalsOn(history: readonly DatedGoals[], day: Day): Goals {
  const inOrder = sortBy(history, ["effectiveFrom"]);
  const row = inOrder.findLast(({ effectiveFrom }) => effectiveFrom <= day) ?? inOrder[0];
  if (!row) throw new Error("No goals are set.");
  return perNutrient((key) => row[NUTRIENTS[key].goalField]);
}

function parseGoal(text: string, unit: string): Result<number> {
  const goal = parseNumber(text, unit);
  if (!goal.ok || (goal.value > 0 && goal.value <= HIGHEST_GOAL)) return goal;
  return failure(
    `A goal must be greater than 0 and no more than ${formatLoose(HIGHEST_GOAL)} ${unit}.`,
  );
}

export const goalsFormSchema = z.object(
  perNutrient((key) => parsedField((text) => parseGoal(text, NUTRIENTS[key].unit))),
);
