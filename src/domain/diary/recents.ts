import { orderBy, partition, sortBy, uniq, uniqBy } from "es-toolkit";
import { findLoggable, type Loggable, type FoodLookup } from "@/domain/foods/loggable";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import type { Quantity } from "@/domain/units/quantity";
import { type LogEntry, makeupOf, measured, newEntry, type Placement, quantityOf } from "./entry";
import { entrySalt } from "./entrySalt";

export const RECENT_WINDOW_DAYS = 30;

export interface FoodAmount {
  item: Loggable;
  quantity: Quantity;
}

export const loggedAt = ({ createdAt }: Pick<LogEntry, "createdAt">): number =>
  Date.parse(createdAt);

const isAt = (entry: LogEntry, { date, mealSlot }: Placement): boolean =>
  entry.date === date && entry.mealSlot === mealSlot;

/** "1 serving" of a recipe that has changed since is today's serving, not the old weight. */
export const asItIsNow = ({ amount, unit }: Quantity, { units }: Loggable): Quantity => ({
  amount,
  unit: units.find(({ label }) => label === unit.label) ?? unit,
});

/** What the last few weeks of the diary say about the next thing to log. */
export class Recents {
  private readonly latestFirst: LogEntry[];
  private readonly lastByFood: Map<string, LogEntry>;

  constructor(entries: readonly LogEntry[]) {
    const timed = entries.map((entry) => ({ entry, time: loggedAt(entry) }));
    this.latestFirst = orderBy(timed, ["time"], ["desc"]).map(({ entry }) => entry);
    this.lastByFood = new Map(
      uniqBy(this.latestFirst, ({ refId }) => refId).flatMap((entry) =>
        entry.refId === null ? [] : [[entry.refId, entry]],
      ),
    );
  }

  foodIds(): string[] {
    return [...this.lastByFood.keys()];
  }

  lastQuantity(id: string): Quantity | undefined {
    const entry = this.lastByFood.get(id);
    return entry && quantityOf(entry);
  }

  /** The same meal on the nearest earlier day, or else on the nearest later one. Water alone is no meal. */
  lastOccurrence({ date, mealSlot }: Placement): LogEntry[] {
    const inSlot = this.latestFirst.filter((entry) => entry.mealSlot === mealSlot);
    const days = uniq(inSlot.filter(({ refId }) => refId).map((entry) => entry.date)).sort();
    const last = days.filter((day) => day < date).at(-1) ?? days.find((day) => day > date);
    return sortBy(
      inSlot.filter((entry) => entry.date === last),
      [loggedAt, "id"],
    );
  }

  /** Empty once the meal holds all of those foods, so that it is not doubled by mistake. */
  toRepeat(placement: Placement): LogEntry[] {
    const held = this.latestFirst.filter((entry) => isAt(entry, placement));
    const entries = this.lastOccurrence(placement);
    const isHeld = ({ refId }: LogEntry): boolean =>
      refId === null || held.some((entry) => entry.refId === refId);
    return entries.every(isHeld) ? [] : entries;
  }

  /**
   * That meal's last foods as they were eaten, its earlier foods, then the rest. What is being
   * logged to it moves nothing, so the list holds still between taps.
   */
  idsFor(placement: Placement): string[] {
    const [held, elsewhere] = partition(this.latestFirst, (entry) => isAt(entry, placement));
    const inSlot = elsewhere.filter(({ mealSlot }) => mealSlot === placement.mealSlot);
    const inOrder = [...this.lastOccurrence(placement), ...inSlot, ...elsewhere, ...held.reverse()];
    return uniq(inOrder.flatMap(({ refId }) => refId ?? []));
  }

  /** A food that can still be logged, without its salt if it was last logged so. */
  food(id: string, lookup: FoodLookup): Loggable | undefined {
    const entry = this.lastByFood.get(id);
    return entry && foodOf(entry, lookup);
  }
}

function foodOf(entry: LogEntry, lookup: FoodLookup): Loggable | undefined {
  const item = entry.refId === null ? undefined : findLoggable(lookup, entry.refId);
  return item && entrySalt(entry)?.isLeftOut ? madeWithoutSalt(item) : item;
}

/** Takes the food's values of today. Water, an adjusted dish and a food that is gone are copied as they were. */
export function repeated(
  entry: LogEntry,
  identity: Placement & Pick<LogEntry, "id" | "createdAt">,
  lookup: FoodLookup,
): LogEntry {
  const { refType, refId, name, density, adjusted } = entry;
  const [item, quantity] = [adjusted ? undefined : foodOf(entry, lookup), quantityOf(entry)];
  return item
    ? newEntry(identity, item, asItIsNow(quantity, item))
    : measured({ ...identity, refType, refId, name, density, adjusted }, quantity, makeupOf(entry));
}
