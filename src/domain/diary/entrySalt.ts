import { type RecipeSalt, saltIn, withSaltMoved } from "@/domain/foods/recipeSalt";
import { type LogEntry, makeupOf, measured, quantityOf } from "./entry";

export const entrySalt = (entry: LogEntry): RecipeSalt | null =>
  saltIn(makeupOf(entry), entry.refId);

/** False puts the salt back. Nobody weighs the salt in, so the amount eaten stays. */
export function entryWithoutSalt(entry: LogEntry, isWithout = true): LogEntry {
  const makeup = makeupOf(entry);
  const moved = withSaltMoved(makeup, entry.refId, isWithout);
  return moved === makeup ? entry : measured(entry, quantityOf(entry), moved);
}
