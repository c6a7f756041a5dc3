import type { Totals } from "@/domain/nutrients/tally";
import type { LogEntry } from "./entry";
import { MEAL_SLOTS, type MealSlot } from "./mealSlots";
import { mealTotals, type Subtotal } from "./subtotal";

/** A day's page as one flat list, so that a long day can be drawn in part. */
export type DayRow<Entry> = { key: string; hasColumns: boolean } & (
  | { kind: "heading"; slot: MealSlot; isEmpty: boolean }
  | { kind: "entry"; entry: Entry }
  | { kind: "subtotal"; subtotal: Subtotal }
);

/** A meal's totals are its widest figures, so they decide whether all of it is in columns. */
export const dayRows = <Entry extends LogEntry>(
  day: { entries: Entry[]; totals: Totals },
  fitsColumns: (totals: Totals) => boolean,
): DayRow<Entry>[] =>
  MEAL_SLOTS.flatMap((slot): DayRow<Entry>[] => {
    const entries = day.entries.filter(({ mealSlot }) => mealSlot === slot);
    const [totals, isEmpty] = [mealTotals(entries), entries.length === 0];
    const hasColumns = !isEmpty && fitsColumns(totals);
    const heading = { key: slot, kind: "heading", slot, isEmpty, hasColumns } as const;
    if (isEmpty) return [heading];
    const subtotal = { slot, totals, dayTotals: day.totals };
    return [
      heading,
      ...entries.map((entry) => ({ key: entry.id, kind: "entry" as const, entry, hasColumns })),
      { key: `${slot} subtotal`, kind: "subtotal", subtotal, hasColumns },
    ];
  });
