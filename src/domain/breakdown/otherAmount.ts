import { type Result, success } from "@/core/result";
import { type Goals, isToReach } from "@/domain/goals/goals";
import { holdsStarFruit } from "@/domain/names/starFruit";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { isComplete } from "@/domain/nutrients/tally";
import { SPARE_SHARE_OF_GOAL } from "@/domain/swaps/swapRules";
import { including, unitsFor } from "@/domain/units/foodUnits";
import { gramsOf, type Quantity } from "@/domain/units/quantity";
import { draftOf, parseQuantity, withText } from "@/domain/units/quantityDraft";
import { type Breakdown, isOverLimit } from "./breakdown";
import { type AmountChange, type Change, changeOn, previewOf, wholeQuantity } from "./changes";
import { entriesOf, namesakeOf, type Source, sourceQuantity } from "./sources";

/** Less than this of a food is a bite, not a helping. */
const LEAST_SHARE_WORTH_NAMING = 0.25;

/** Refused where the result could not be logged. */
export function amountChange(source: Source, share: number): Result<AmountChange> {
  const change: AmountChange = { kind: "amount", source, share };
  const preview = previewOf(entriesOf(source), [change]);
  return preview.ok ? success(change) : preview;
}

/** The text is an amount in the line's own unit, unless it names another: "8 oz". */
export function typedAmountChange(
  source: Source,
  text: string,
  changes: readonly Change[] = [],
): Result<AmountChange> {
  const whole = wholeQuantity(changes, source);
  const { density } = changeOn(changes, source.helpings, "food")?.item ?? namesakeOf(source);
  const units = including(unitsFor({ density, portions: [] }), whole.unit);
  const typed = parseQuantity(withText(draftOf(whole), text, units));
  return typed.ok ? amountChange(source, gramsOf(typed.value) / gramsOf(whole)) : typed;
}

/** Somebody who has to reach a protein goal is never offered a smaller patty, and nobody a little star fruit. */
export const maySuggestShare = (
  { totals, helpings }: Source,
  share: number,
  goals: Goals,
): boolean =>
  (share === 0 || !helpings.some(({ entry, part }) => holdsStarFruit(part ?? entry))) &&
  NUTRIENT_KEYS.every(
    (key) =>
      !isToReach(goals, key) || totals[key].known * (1 - share) <= goals[key] * SPARE_SHARE_OF_GOAL,
  );

/** The most of a line that keeps the day within its goal; null where no real helping of it would. */
export function allowanceFor(
  { dayTotals, goals }: Breakdown,
  source: Source,
  key: NutrientKey,
): Quantity | null {
  const [day, goal, own] = [dayTotals[key], goals[key], source.totals[key].known];
  if (!isOverLimit(dayTotals, goals, key) || !isComplete(day) || own === 0) return null;

  const rest = day.known - own;
  const logged = sourceQuantity(source);
  const exact = (logged.amount * (goal - rest)) / own;
  const steps = exact >= 10 ? 1 : 10;
  // Down to a step, unless float error alone keeps it from the next one.
  const roundedUp = Math.ceil(exact * steps) / steps;
  const isTooMuch = goalStatus(rest + (own * roundedUp) / logged.amount, goal) === "over";
  const amount = isTooMuch ? Math.floor(exact * steps) / steps : roundedUp;
  const share = amount / logged.amount;
  const isRealHelping =
    share >= LEAST_SHARE_WORTH_NAMING &&
    maySuggestShare(source, share, goals) &&
    amountChange(source, share).ok;
  return isRealHelping ? { amount, unit: logged.unit } : null;
}
