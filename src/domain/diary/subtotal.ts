import { mapValues } from "es-toolkit";
import {
  type Nutrient,
  NUTRIENT_KEYS,
  type NutrientKey,
  type PerNutrient,
} from "@/domain/nutrients/nutrientTable";
import { shareOfText, shareText, spokenText } from "@/domain/nutrients/nutrientText";
import { isComplete, tallyOf, type Totals } from "@/domain/nutrients/tally";
import { type LogEntry, totalsOf } from "./entry";
import { type MealSlot, SLOT_NAMES } from "./mealSlots";

/** A meal's totals beside its day's. */
export interface Subtotal {
  slot: MealSlot;
  totals: Totals;
  dayTotals: Totals;
}

/** "At least 0" would pass for none, so it reads as not listed. */
export const mealTotals = (entries: readonly LogEntry[]): Totals =>
  mapValues(totalsOf(entries), (tally) =>
    isComplete(tally) || tally.known > 0 ? tally : tallyOf(null),
  );

/** For a column, under `columnsTitle`. */
export const shortShareText = ({ totals, dayTotals }: Subtotal, key: NutrientKey): string =>
  totals[key].coverage === "none" ? "–" : shareText(totals[key].known, dayTotals[key].known);

export const dayShareText = ({ totals, dayTotals }: Subtotal, key: NutrientKey): string =>
  totals[key].coverage === "none"
    ? "share not known"
    : shareOfText(totals[key], dayTotals[key], "day");

export const subtotalTitle = ({ slot }: Subtotal): string => `${SLOT_NAMES[slot]} total`;

export function columnsTitle(subtotal: Subtotal): string {
  const isKnown = Object.values(subtotal.dayTotals).every(isComplete);
  return `${subtotalTitle(subtotal)}, and share of the ${isKnown ? "day" : "day's known total"}`;
}

export const spokenSubtotal = (subtotal: Subtotal, nutrients: PerNutrient<Nutrient>): string =>
  [
    subtotalTitle(subtotal),
    ...NUTRIENT_KEYS.map(
      (key) =>
        `${spokenText(nutrients[key], subtotal.totals[key])}, ${dayShareText(subtotal, key)}`,
    ),
  ].join(". ");
