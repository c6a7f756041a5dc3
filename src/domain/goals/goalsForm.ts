import { pickBy, sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { failure, type Result } from "@/core/result";
import { valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose } from "@/domain/numbers/numberText";
import {
  inUnit,
  type NutrientDraft,
  nutrientDraft,
  parseNutrient,
  unitOfDraft,
} from "@/domain/nutrients/nutrientDraft";
import {
  type Nutrient,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
  type PerNutrient,
  perNutrient,
} from "@/domain/nutrients/nutrientTable";
import { sizeOf, unitsOf, unitText } from "@/domain/nutrients/nutrientUnits";
import type { Aim, AimField, Goals } from "./goals";

export type GoalsDraft = PerNutrient<NutrientDraft> & Record<AimField, Aim>;

/** A typed number, taken in one unit. */
export interface Reading {
  /** "2 g" */
  text: string;
  /** In the stored unit. */
  goal: number;
  draft: NutrientDraft;
}

/** A goal so small that its number was probably meant in another unit. */
export interface Doubt {
  key: NutrientKey;
  typed: Reading;
  /** The nearest to a usual goal first. */
  likely: Reading[];
}

const HIGHEST_GOAL = 10_000;
const DOUBTFUL_SHARE_OF_DEFAULT = 0.1;
/** A likely goal is at most this many times above or below its default. */
const LIKELY_FACTOR = 3.5;

export const goalsDraftOf = (goals: Goals, shown: PerNutrient<Nutrient>): GoalsDraft => ({
  ...perNutrient((key) => nutrientDraft(shown[key], goals[key])),
  kcalAim: goals.kcalAim ?? "stayUnder",
  proteinAim: goals.proteinAim ?? "stayUnder",
});

/** Another unit for the same amount is no change, and nor is its rounded figure typed again. */
const isRetyped = (key: NutrientKey, stored: GoalsDraft, draft: GoalsDraft): boolean =>
  draft[key].exact === undefined &&
  draft[key].text.trim() !== inUnit(key, stored[key], draft[key].unit).text;

const changedAims = (stored: GoalsDraft, { kcalAim, proteinAim }: GoalsDraft): Partial<Goals> =>
  pickBy({ kcalAim, proteinAim }, (aim, field) => aim !== stored[field]);

export const hasChanges = (stored: GoalsDraft, draft: GoalsDraft): boolean =>
  NUTRIENT_KEYS.some((key) => isRetyped(key, stored, draft)) ||
  Object.keys(changedAims(stored, draft)).length > 0;

function parseGoal(key: NutrientKey, draft: NutrientDraft): Result<number> {
  const goal = parseNutrient(key, draft, "prescription");
  if (!goal.ok || (goal.value > 0 && goal.value <= HIGHEST_GOAL)) return goal;
  return failure(
    `A goal must be greater than 0 and no more than ${formatLoose(HIGHEST_GOAL)} ${NUTRIENTS[key].unit}.`,
  );
}

/** Gives only what the user changed. */
export const goalChangesSchema = (stored: GoalsDraft): z.ZodType<Partial<Goals>, GoalsDraft> =>
  z.custom<GoalsDraft>().transform((draft, context) => {
    const changes = changedAims(stored, draft);
    for (const key of NUTRIENT_KEYS)
      if (isRetyped(key, stored, draft))
        changes[key] = valueOrIssue(parseGoal(key, draft[key]), context, [key]);
    return changes;
  });

function readingOf(key: NutrientKey, draft: NutrientDraft): Reading[] {
  const [goal, unit] = [parseGoal(key, draft), unitOfDraft(key, draft, "prescription")];
  if (!goal.ok || !unit.ok) return [];
  const count = goal.value / sizeOf(key, unit.value);
  return [
    { text: `${formatLoose(count)} ${unitText(unit.value, count)}`, goal: goal.value, draft },
  ];
}

/** Among the changed goals only: one that was kept before is not asked about again. */
export const doubtsAbout = (changes: Partial<Goals>, draft: GoalsDraft): Doubt[] =>
  NUTRIENT_KEYS.filter((key) => key in changes).flatMap((key) => {
    const usual = NUTRIENTS[key].defaultGoal;
    const [typed] = readingOf(key, draft[key]);
    if (!typed || typed.goal >= usual * DOUBTFUL_SHARE_OF_DEFAULT) return [];
    const factor = ({ goal }: Reading): number => Math.max(goal / usual, usual / goal);
    const likely = unitsOf(key, "prescription")
      .flatMap((unit) => readingOf(key, inUnit(key, draft[key], unit)))
      .filter((reading) => factor(reading) <= LIKELY_FACTOR);
    return { key, typed, likely: uniqBy(sortBy(likely, [factor]), ({ goal }) => goal) };
  });
