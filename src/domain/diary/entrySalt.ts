import { type RecipeSalt, saltIn, withSaltMoved } from "@/domain/foods/recipeSalt";
import { SALT_ID } from "@shared/foodShapes";
import { type LogEntry, makeupOf, measured, quantityOf } from "./entry";

export const entrySalt = (entry: LogEntry): RecipeSalt | null =>
  saltIn(makeupOf(entry), entry.refId);

/** Its salt was taken out, or it is an own meal whose dishes never had theirs and that adds none. */
export const isWithoutSalt = (entry: LogEntry): boolean =>
  entrySalt(entry)?.isLeftOut ??
  (entry.parts.some(({ withoutSalt }) => withoutSalt) &&
    !entry.parts.some(({ foodId }) => foodId === SALT_ID));

/** False puts the salt back. Nobody weighs the salt in, so the amount eaten stays. */
export function entryWithoutSalt(entry: LogEntry, isWithout = true): LogEntry {
  const makeup = makeupOf(entry);
  const moved = withSaltMoved(makeup, entry.refId, isWithout);
  return moved === makeup ? entry : measured(entry, quantityOf(entry), moved);
}
