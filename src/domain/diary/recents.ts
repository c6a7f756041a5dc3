import { orderBy, uniqBy } from "es-toolkit";
import { findLoggable, type Loggable, type Pantry } from "@/domain/foods/loggable";
import { type LogEntry, quantityOf } from "./entry";
import type { Quantity } from "./quantity";

export const RECENT_WINDOW_DAYS = 30;

export interface Helping {
  item: Loggable;
  quantity: Quantity;
}

/** Each food or meal that can still be logged, at its last amount, latest first. */
export function recentHelpings(entries: LogEntry[], pantry: Pantry): Helping[] {
  return uniqBy(orderBy(entries, ["createdAt"], ["desc"]), ({ refId }) => refId).flatMap(
    (entry) => {
      const item = entry.refId === null ? undefined : findLoggable(pantry, entry.refId);
      return item ? [{ item, quantity: quantityOf(entry) }] : [];
    },
  );
}
