import { isEqual } from "es-toolkit";
import type { Quantity } from "@/domain/units/quantity";
import type { Day } from "./days";
import { type LogEntry, quantityOf, withQuantity } from "./entry";
import { entrySalt, entryWithoutSalt } from "./entrySalt";
import type { MealSlot } from "./mealSlots";

/** What Edit Entry changes. A field that is absent stays as it is stored. */
export interface EntryEdits {
  quantity?: Quantity;
  date?: Day;
  mealSlot?: MealSlot;
  isWithoutSalt?: boolean;
}

const ifChanged = <Value>(value: Value, stored: Value): Value | undefined =>
  isEqual(value, stored) ? undefined : value;

/** Drops the fields that were touched but put back as they were. */
export const realEdits = (entry: LogEntry, touched: EntryEdits): EntryEdits => ({
  quantity: ifChanged(touched.quantity, quantityOf(entry)),
  date: ifChanged(touched.date, entry.date),
  mealSlot: ifChanged(touched.mealSlot, entry.mealSlot),
  isWithoutSalt: ifChanged(touched.isWithoutSalt, entrySalt(entry)?.isLeftOut),
});

export const hasEdits = (edits: EntryEdits): boolean =>
  Object.values(edits).some((value) => value !== undefined);

export function withEdits(
  entry: LogEntry,
  { quantity, date, mealSlot, isWithoutSalt }: EntryEdits,
): LogEntry {
  const resized = quantity ? withQuantity(entry, quantity) : entry;
  const seasoned = isWithoutSalt === undefined ? resized : entryWithoutSalt(resized, isWithoutSalt);
  return { ...seasoned, date: date ?? entry.date, mealSlot: mealSlot ?? entry.mealSlot };
}
