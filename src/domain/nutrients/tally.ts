import { sumBy } from "es-toolkit";
import { type PerNutrient, perNutrient } from "./nutrientTable";

/** An amount that remembers whether anything in it was not listed. */
export interface Tally {
  known: number;
  coverage: "full" | "partial" | "none";
}

export type Totals = PerNutrient<Tally>;

export const tallyOf = (amount: number | null): Tally =>
  amount === null ? { known: 0, coverage: "none" } : { known: amount, coverage: "full" };

export const isComplete = (tally: Tally): boolean => tally.coverage === "full";

export const sumTallies = (tallies: Tally[]): Tally => ({
  known: sumBy(tallies, ({ known }) => known),
  coverage: tallies.every(isComplete) ? "full" : "partial",
});

export const sumTotals = (totals: Totals[]): Totals =>
  perNutrient((key) => sumTallies(totals.map((each) => each[key])));

/** For a sum that whole entries may be missing from. */
export const asLowerBound = (totals: Totals): Totals =>
  perNutrient((key) => ({ ...totals[key], coverage: "partial" }));
