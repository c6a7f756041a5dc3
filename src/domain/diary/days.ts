import { addDays } from "date-fns/addDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/** A local calendar date, YYYY-MM-DD. Such strings sort in date order. */
export type Day = string;

export const daySchema = z.iso.date();

export const dayOf = (moment: Date): Day => format(moment, "yyyy-MM-dd");

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(parseISO(day), days));

export const daysEnding = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(last, index + 1 - count));

export function daysOfMonth(day: Day): Day[] {
  const last = endOfMonth(parseISO(day));
  return daysEnding(dayOf(last), last.getDate());
}

export const shortDate = (day: Day): string => format(parseISO(day), "MMM d");

export const monthName = (day: Day): string => format(parseISO(day), "MMMM yyyy");

export const longDate = (day: Day, today: Day): string =>
  format(
    parseISO(day),
    day.slice(0, 4) === today.slice(0, 4) ? "EEEE, MMMM d" : "EEEE, MMMM d, yyyy",
  );

export function dayTitle(day: Day, today: Day): string {
  if (day === today) return "Today";
  if (day === shiftDay(today, -1)) return "Yesterday";
  return day === shiftDay(today, 1) ? "Tomorrow" : shortDate(day);
}

export const momentText = (moment: Date, today: Day): string =>
  format(moment, dayOf(moment) === today ? "p" : "MMM d, p");
