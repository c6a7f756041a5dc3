import { sumBy } from "es-toolkit";
import { entryTotals } from "@/domain/diary/entry";
import { MEAL_SLOTS, type MealSlot } from "@/domain/diary/mealSlots";
import { TOLERANCE } from "@/domain/numbers/fields";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Breakdown } from "./breakdown";

interface Segment {
  slot: MealSlot;
  isInScope: boolean;
  start: number;
  length: number;
}

/** Positions run from 0 to 1 along a bar as long as the goal or the day's total, whichever is larger. */
interface DayStack {
  segments: Segment[];
  goalAt: number;
}

export function dayStack(
  { entries, mealTotals, dayTotals, goals }: Breakdown,
  key: NutrientKey,
): DayStack {
  const span = Math.max(goals[key], dayTotals[key].known);
  const segments: Segment[] = [];
  let start = 0;
  for (const slot of MEAL_SLOTS) {
    const inScope = sumBy(entries, (entry) =>
      entry.mealSlot === slot ? entryTotals(entry)[key].known : 0,
    );
    for (const isInScope of [true, false]) {
      const length = (isInScope ? inScope : mealTotals[slot][key].known - inScope) / span;
      if (length > TOLERANCE) segments.push({ slot, isInScope, start, length });
      start += length;
    }
  }
  return { segments, goalAt: goals[key] / span };
}
