import type { Totals } from "@/domain/nutrients/tally";
import { type LogEntry, totalsOf } from "./entry";
import { MEAL_SLOTS, type MealSlot } from "./mealSlots";

/** A day's page as one flat list, so that a long day can be drawn in part. */
export type DayRow<Entry> = { key: string } & (
  | { kind: "heading"; slot: MealSlot; isEmpty: boolean }
  | { kind: "entry"; entry: Entry }
  | { kind: "subtotal"; slot: MealSlot; totals: Totals; dayTotals: Totals }
);

export const dayRows = <Entry extends LogEntry>(
  dayEntries: Entry[],
  dayTotals: Totals,
): DayRow<Entry>[] =>
  MEAL_SLOTS.flatMap((slot): DayRow<Entry>[] => {
    const entries = dayEntries.filter(({ mealSlot }) => mealSlot === slot);
    const heading = { key: slot, kind: "heading", slot, isEmpty: entries.length === 0 } as const;
    if (heading.isEmpty) return [heading];
    return [
      heading,
      ...entries.map((entry) => ({ key: entry.id, kind: "entry" as const, entry })),
      { key: `${slot} subtotal`, kind: "subtotal", slot, totals: totalsOf(entries), dayTotals },
    ];
  });
