import { round } from "es-toolkit";
import { TOLERANCE } from "@/domain/numbers/fields";
import { formatFixed, formatLoose, formatPrecise } from "@/domain/numbers/numberText";
import { goalPercent, goalStatus } from "./goalStatus";
import type { Nutrient } from "./nutrientTable";
import { isComplete, type Tally } from "./tally";

export const NOT_LISTED = "Not listed";

const LEAST_ROUNDED_GOAL = 100;

/** A converted figure has no trailing zeros: "2.000 g" would read as two thousand. */
export function figureText({ divisor, decimals }: Nutrient, amount: number): string {
  const shown = (amount + TOLERANCE) / divisor;
  return divisor === 1 ? formatFixed(shown, decimals) : formatPrecise(round(shown, decimals));
}

export const amountText = (nutrient: Nutrient, amount: number): string =>
  `${figureText(nutrient, amount)} ${nutrient.unit}`;

/** A goal reads as it was typed: 60 g, not 60.0 g. One typed as 32 fl oz is 946 mL, like any amount. */
export const goalFigure = (nutrient: Nutrient, goal: number): string =>
  nutrient.divisor === 1
    ? formatLoose(goal < LEAST_ROUNDED_GOAL ? goal : round(goal, nutrient.decimals))
    : figureText(nutrient, goal);

export const goalText = (nutrient: Nutrient, goal: number): string =>
  `${goalFigure(nutrient, goal)} ${nutrient.unit}`;

export const atLeast = (tally: Tally): string => (isComplete(tally) ? "" : "at least ");

export const tallyText = (nutrient: Nutrient, tally: Tally): string =>
  tally.coverage === "none" ? NOT_LISTED : atLeast(tally) + amountText(nutrient, tally.known);

/** For a screen reader, with nothing shortened: "Sodium at least 64 milligrams". */
export function spokenText(nutrient: Nutrient, tally: Tally): string {
  if (tally.coverage === "none") return `${nutrient.label} ${NOT_LISTED}`;
  const figure = figureText(nutrient, tally.known);
  const unit = nutrient.unitName + (figure === "1" ? "" : "s");
  return `${nutrient.label} ${atLeast(tally)}${figure} ${unit}`;
}

export const progressText = (nutrient: Nutrient, tally: Tally, goal: number): string =>
  `${atLeast(tally)}${figureText(nutrient, tally.known)} of ${goalText(nutrient, goal)}`;

const goalPercentText = (amount: number, goal: number): string =>
  `${formatFixed(goalPercent(amount, goal), 0)}%`;

/** A real difference never reads as zero: it gets the decimals it needs. */
export function gapText(nutrient: Nutrient, gap: number): string {
  const size = Math.abs(gap);
  if (size <= TOLERANCE) return amountText(nutrient, 0);
  const needed = Math.ceil(-Math.log10((2 * size) / nutrient.divisor));
  return amountText({ ...nutrient, decimals: Math.max(nutrient.decimals, needed) }, size);
}

export function balanceText(nutrient: Nutrient, tally: Tally, goal: number): string {
  const gap = gapText(nutrient, goal - tally.known);
  if (goalStatus(tally.known, goal) === "over") return `${atLeast(tally)}${gap} over`;
  return `${isComplete(tally) ? "" : "at most "}${gap} left`;
}

export function shareText(part: number, whole: number): string {
  const percent = whole > 0 ? (part / whole) * 100 : 0;
  return percent > 0 && percent < 0.5 ? "<1%" : `${formatFixed(percent, 0)}%`;
}

/** A share of an incomplete sum says so. */
export const shareOfText = (part: Tally, whole: Tally, wholeName: string): string =>
  `${shareText(part.known, whole.known)} of ${isComplete(whole) ? wholeName : `${wholeName}'s known total`}`;

/** How much of what the day has left an amount would take. */
export function remainingShareText(amount: Tally, eaten: Tally, goal: number): string {
  if (goalStatus(eaten.known, goal) === "over") return "already over";
  if (amount.coverage === "none") return "share not known";
  const left = goal - eaten.known;
  if (left <= TOLERANCE) return amount.known > 0 ? "already over with any more" : "none left";
  const hedge = amount.known > 0 ? atLeast(amount) || atLeast(eaten) : atLeast(amount);
  return `${hedge}${goalPercentText(amount.known, left)} of what is left`;
}
