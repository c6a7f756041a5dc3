import { failure, type Result, success } from "@/core/result";
import { type LogEntry, totalsOf, withPartGrams, withQuantity } from "@/domain/diary/entry";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { isComplete, type Totals } from "@/domain/nutrients/tally";
import {
  GRAM,
  gramsOf,
  gramsText,
  MOST_AMOUNT,
  type Quantity,
  withinLimits,
} from "@/domain/units/quantity";
import type { Breakdown, Source } from "./breakdown";

/** What the diary would hold with another amount of one source. */
export interface Preview {
  quantity: Quantity;
  /** What applying saves; null removes the entry. */
  entry: LogEntry | null;
  mealTotals: Totals;
  dayTotals: Totals;
}

export type Allowance =
  | { kind: "upTo"; quantity: Quantity }
  | { kind: "onlyWithout" }
  | { kind: "notAlone" }
  | { kind: "unknown" };

export function previewAmount(
  { dayEntries }: Breakdown,
  source: Source,
  quantity: Quantity,
): Result<Preview> {
  const grams = gramsOf(quantity);
  let entry: LogEntry | null = null;
  if (source.partIndex !== null) {
    if (grams > MOST_AMOUNT)
      return failure(`The amount must be ${gramsText(MOST_AMOUNT)} or less.`);
    entry = withPartGrams(source.entry, source.partIndex, grams);
  } else if (grams > 0) {
    const allowed = withinLimits(quantity);
    if (!allowed.ok) return allowed;
    entry = withQuantity(source.entry, quantity);
  }
  const day = dayEntries.flatMap((each) => (each.id === source.entry.id ? (entry ?? []) : each));
  const meal = day.filter(({ mealSlot }) => mealSlot === source.entry.mealSlot);
  return success({ quantity, entry, mealTotals: totalsOf(meal), dayTotals: totalsOf(day) });
}

/** In grams, or in mL for what was logged in mL. */
export const measuredQuantity = (quantity: Quantity): Quantity =>
  quantity.unit.kind === "mL" ? quantity : { amount: gramsOf(quantity), unit: GRAM };

/** The most of a source that keeps the day within its goal; null when the day is not over. */
export function allowanceFor(
  { dayTotals, goals }: Breakdown,
  source: Source,
  key: NutrientKey,
): Allowance | null {
  const [day, goal, own] = [dayTotals[key], goals[key], source.totals[key].known];
  const isOver = (total: number): boolean => goalStatus(total, goal) === "over";
  if (!isOver(day.known)) return null;
  const rest = day.known - own;
  if (isOver(rest)) return { kind: "notAlone" };
  if (!isComplete(day)) return { kind: "unknown" };

  const logged = measuredQuantity(source.quantity);
  const exact = (logged.amount * (goal - rest)) / own;
  const steps = exact >= 10 ? 1 : exact >= 1 ? 10 : 100;
  // Down to a step, unless float error alone keeps it from the next one.
  const roundedUp = Math.ceil(exact * steps) / steps;
  const amount = isOver(rest + (own * roundedUp) / logged.amount)
    ? Math.floor(exact * steps) / steps
    : roundedUp;
  const quantity = { amount, unit: logged.unit };
  const canBeLogged = source.partIndex === null ? withinLimits(quantity).ok : amount > 0;
  return canBeLogged ? { kind: "upTo", quantity } : { kind: "onlyWithout" };
}
