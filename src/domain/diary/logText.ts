import { isEqual } from "es-toolkit";
import { definiteName } from "@/domain/names/spokenName";
import { countOf } from "@/domain/numbers/numberText";
import { amountPhrase } from "@/domain/units/amountPhrase";
import { quantityText } from "@/domain/units/quantity";
import { type Day, dayTitle, longDate, shiftDay } from "./days";
import { type LogEntry, type Placement, quantityOf } from "./entry";
import { entrySalt } from "./entrySalt";
import { SLOT_NAMES } from "./mealSlots";

/** A message names this many foods, and counts more. */
const MOST_NAMED = 2;

const isWithoutSalt = (entry: LogEntry): boolean => entrySalt(entry)?.isLeftOut ?? false;

/** "today's Dinner", "yesterday's Dinner", "Dinner on Thursday, January 7". */
export function datedMealText({ date, mealSlot }: Placement, today: Day): string {
  const isNear = date >= shiftDay(today, -1) && date <= shiftDay(today, 1);
  return isNear
    ? `${dayTitle(date, today).toLowerCase()}'s ${SLOT_NAMES[mealSlot]}`
    : `${SLOT_NAMES[mealSlot]} on ${longDate(date, today)}`;
}

/** The meal, and its day unless that is today. */
export const placeText = (placement: Placement, today: Day): string =>
  placement.date === today ? SLOT_NAMES[placement.mealSlot] : datedMealText(placement, today);

/** "½ cup of green beans", "2 eggs". */
export function entryPhrase(entry: LogEntry): string {
  const quantity = quantityOf(entry);
  if (entry.refType === "fluid") return `${quantityText(quantity)} of fluid`;
  return amountPhrase(quantity, entry) + (isWithoutSalt(entry) ? " without salt" : "");
}

export function addedText(entries: LogEntry[], placement: Placement, today: Day): string {
  const foods =
    entries.length > MOST_NAMED
      ? countOf(entries.length, "food")
      : entries.map(entryPhrase).join(" and ");
  return `Added ${foods} to ${placeText(placement, today)}.`;
}

export const deletedText = (entry: LogEntry, today: Day): string =>
  `Deleted ${entryPhrase(entry)} from ${placeText(entry, today)}.`;

export function changedText(before: LogEntry, after: LogEntry, today: Day): string {
  if (before.date !== after.date)
    return `Moved ${entryPhrase(after)} to ${datedMealText(after, today)}.`;
  const place = placeText(after, today);
  if (before.mealSlot !== after.mealSlot) return `Moved ${entryPhrase(after)} to ${place}.`;

  const food = after.refType === "fluid" ? "the fluid" : definiteName(after);
  if (isEqual(quantityOf(before), quantityOf(after)))
    return `${isWithoutSalt(after) ? "Left the salt out of" : "Put the salt back in"} ${food} at ${place}.`;
  const salt = isWithoutSalt(after) ? " without salt" : isWithoutSalt(before) ? " with salt" : "";
  return `Changed ${food} at ${place} to ${quantityText(quantityOf(after), after)}${salt}.`;
}
