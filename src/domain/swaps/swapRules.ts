import { type Goals, isToReach } from "@/domain/goals/goals";
import { TOLERANCE } from "@/domain/numbers/fields";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { isMineral, NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { isComplete, type Totals } from "@/domain/nutrients/tally";

/** The nutrient to lower, on a day whose totals include the food to be replaced. */
export interface Aim {
  key: NutrientKey;
  day: Totals;
  goals: Goals;
}

const LEAST_SHARE_SAVED = 1 / 4;
export const LEAST_SHARE_KEPT = 4 / 5;
/** What one smaller portion may cost of a goal to reach. */
export const SPARE_SHARE_OF_GOAL = 0.05;
/** A smaller saving is not worth a change of food. */
const SHARE_OF_GOAL_THAT_MATTERS = 0.03;
/** A day that is already over may go this much further. */
const UNNOTICED_SHARE_OF_GOAL = 0.01;
/** What US labels may call "low sodium" in a main dish. */
const LOW_SODIUM_MG_PER_G = 1.4;
const GUARDED_KEYS = NUTRIENT_KEYS.filter((key) => isMineral(key) || key === "waterMl");

const isOver = (amount: number, goal: number): boolean => goalStatus(amount, goal) === "over";

const staysInBounds = (before: number, after: number, goal: number): boolean =>
  after <= before ||
  !isOver(after, goal) ||
  (isOver(before, goal) && after - before <= goal * UNNOTICED_SHARE_OF_GOAL);

/** Whether a changed day takes no other mineral, nor fluid, over its goal or noticeably further over. */
export const fitsDay = (before: Totals, after: Totals, key: NutrientKey, goals: Goals): boolean =>
  GUARDED_KEYS.every(
    (other) =>
      other === key || staysInBounds(before[other].known, after[other].known, goals[other]),
  );

export const matters = (saving: number, { key, goals }: Aim): boolean =>
  saving >= goals[key] * SHARE_OF_GOAL_THAT_MATTERS;

/** Fresh meat and greens hold a little sodium, but nobody would give them up for it. */
export const isLowInSodium = (sodiumMg: number, grams: number): boolean =>
  sodiumMg <= grams * LOW_SODIUM_MG_PER_G;

export const savesEnough = (before: number, after: number, aim: Aim): boolean =>
  before - after >= before * LEAST_SHARE_SAVED && matters(before - after, aim);

export const endsExcess = (saving: number, { key, day, goals }: Aim): boolean =>
  !isOver(day[key].known - saving, goals[key]);

const losesProtein = ({ proteinG: eaten }: Totals, { proteinG: instead }: Totals): boolean =>
  !isComplete(eaten) || instead.known < eaten.known * LEAST_SHARE_KEPT;

/** An apple has far fewer calories than a banana, but neither has enough to matter. */
const losesCalories = ({ kcal: eaten }: Totals, { kcal: instead }: Totals, goal: number): boolean =>
  !isComplete(eaten) ||
  instead.known <
    Math.min(eaten.known * LEAST_SHARE_KEPT, eaten.known - goal * SPARE_SHARE_OF_GOAL);

/** A value that the eaten food does not list is taken as none, so all of the stand-in's is new. */
export function harmsSomethingElse(
  eaten: Totals,
  instead: Totals,
  { key, day, goals }: Aim,
): boolean {
  if (isToReach(goals, "proteinG") && losesProtein(eaten, instead)) return true;
  if (isToReach(goals, "kcal") && losesCalories(eaten, instead, goals.kcal)) return true;
  const shareSaved = (eaten[key].known - instead[key].known) / goals[key];
  return GUARDED_KEYS.some((other) => {
    const added = instead[other].known - eaten[other].known;
    // Even with room to spare, using up more of one goal than it frees of another is no gain.
    const isBadTrade = added / goals[other] > shareSaved;
    return isBadTrade || !staysInBounds(day[other].known, day[other].known + added, goals[other]);
  });
}

/** Reduced-sodium products can have potassium chloride in place of salt. */
export const addsPotassium = (eaten: Totals, instead: Totals): boolean =>
  instead.potassiumMg.known > eaten.potassiumMg.known + TOLERANCE;
