import { orderBy, uniqBy } from "es-toolkit";
import { findLoggable, type Loggable, type FoodLookup } from "@/domain/foods/loggable";
import type { Quantity } from "@/domain/units/quantity";
import { type LogEntry, quantityOf } from "./entry";

export const RECENT_WINDOW_DAYS = 30;

export interface FoodAmount {
  item: Loggable;
  quantity: Quantity;
}

/** "1 serving" of a recipe that has changed since is today's serving, not the old weight. */
const asItIsNow = ({ amount, unit }: Quantity, { units }: Loggable): Quantity => ({
  amount,
  unit: units.find(({ label }) => label === unit.label) ?? unit,
});

/** Each food or meal that can still be logged, at its last amount, latest first. */
export function recentFoods(entries: LogEntry[], lookup: FoodLookup): FoodAmount[] {
  return uniqBy(orderBy(entries, ["createdAt"], ["desc"]), ({ refId }) => refId).flatMap(
    (entry) => {
      const item = entry.refId === null ? undefined : findLoggable(lookup, entry.refId);
      return item ? [{ item, quantity: asItIsNow(quantityOf(entry), item) }] : [];
    },
  );
}
