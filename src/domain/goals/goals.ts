import { sortBy } from "es-toolkit";
import { z } from "zod";
import { type Day, daySchema } from "@/domain/diary/days";
import { type GoalStatus, goalStatus, reachStatus } from "@/domain/nutrients/goalStatus";
import {
  type GoalField,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
  type PerNutrient,
  perNutrient,
} from "@/domain/nutrients/nutrientTable";

/** Whether a goal is a limit or a minimum. */
export const AIMS = ["stayUnder", "reach"] as const;

export type Aim = (typeof AIMS)[number];
export type AimField = "kcalAim" | "proteinAim";

export const AIM_NAMES: Record<Aim, string> = { stayUnder: "Stay under", reach: "Reach" };

/** The other four are always limits. */
export const AIM_FIELDS: Partial<PerNutrient<AimField>> = {
  kcal: "kcalAim",
  proteinG: "proteinAim",
};

/** An aim is absent until the user first changes it, and the goal is then one to stay under. */
export type Goals = PerNutrient<number> & Partial<Record<AimField, Aim>>;

export function isToReach(goals: Goals, key: NutrientKey): boolean {
  const field = AIM_FIELDS[key];
  return field !== undefined && goals[field] === "reach";
}

export const statusAgainst = (goals: Goals, key: NutrientKey, amount: number): GoalStatus =>
  (isToReach(goals, key) ? reachStatus : goalStatus)(amount, goals[key]);

const perGoalField = <Value>(valueOf: (key: NutrientKey) => Value): Record<GoalField, Value> =>
  Object.fromEntries(
    NUTRIENT_KEYS.map((key) => [NUTRIENTS[key].goalField, valueOf(key)]),
  ) as Record<GoalField, Value>;

const aimSchema = z.enum(AIMS).nullish();

export const datedGoalsSchema = z.object({
  id: z.string(),
  effectiveFrom: daySchema,
  ...perGoalField(() => z.number().positive()),
  kcalAim: aimSchema,
  proteinAim: aimSchema,
});

export type DatedGoals = z.infer<typeof datedGoalsSchema>;

export const DEFAULT_GOALS: Goals = perNutrient((key) => NUTRIENTS[key].defaultGoal);

/** The day is the id, so two phones that change goals on one day edit the same row. */
export const datedGoals = (effectiveFrom: Day, goals: Goals): DatedGoals => ({
  id: effectiveFrom,
  effectiveFrom,
  ...perGoalField((key) => goals[key]),
  kcalAim: goals.kcalAim ?? null,
  proteinAim: goals.proteinAim ?? null,
});

/** The goals in force on a day. The earliest also cover the days before them. */
export function goalsOn(history: readonly DatedGoals[], day: Day): Goals {
  const begun = sortBy(history, ["effectiveFrom"]).filter(
    ({ effectiveFrom }, index) => index === 0 || effectiveFrom <= day,
  );
  const newest = begun.at(-1);
  if (!newest) throw new Error("No goals are set.");
  const goals: Goals = perNutrient((key) => newest[NUTRIENTS[key].goalField]);
  // A row that names no aim came from a phone that knew of none, so the one before it still stands.
  for (const field of Object.values(AIM_FIELDS)) {
    const aim = begun.findLast((row) => row[field])?.[field];
    if (aim) goals[field] = aim;
  }
  return goals;
}
