import { randomUUID } from "expo-crypto";
import type { Day } from "@/domain/diary/days";
import {
  type LogEntry,
  newEntry,
  newFluidEntry,
  type Placement,
  quantityOf,
} from "@/domain/diary/entry";
import { SLOT_NAMES, slotAt } from "@/domain/diary/mealSlots";
import type { FoodAmount } from "@/domain/diary/recents";
import { quantityText, withinLimits } from "@/domain/units/quantity";
import { commit } from "./commit";
import { type Message, showMessage } from "./message";

const fresh = (placement: Placement): Placement & Pick<LogEntry, "id" | "createdAt"> => ({
  date: placement.date,
  mealSlot: placement.mealSlot,
  id: randomUUID(),
  createdAt: new Date().toISOString(),
});

const keep = (entry: LogEntry): Promise<boolean> =>
  commit((store) => store.save("log_entries", entry), entry.date);

const drop = (entry: LogEntry): Promise<boolean> =>
  commit((store) => store.remove("log_entries", entry), entry.date);

async function add(entry: LogEntry, otherActions: Message["actions"] = []): Promise<boolean> {
  const isLogged = await keep(entry);
  if (isLogged) {
    showMessage({
      text: `Added ${quantityText(quantityOf(entry))} to ${SLOT_NAMES[entry.mealSlot]}.`,
      actions: [{ label: "Undo", onPress: () => void drop(entry) }, ...otherActions],
    });
  }
  return isLogged;
}

export async function logFood(
  { item, quantity }: FoodAmount,
  placement: Placement,
): Promise<boolean> {
  const allowed = withinLimits(quantity);
  if (allowed.ok) return add(newEntry(fresh(placement), item, quantity));
  showMessage({ text: allowed.message, isError: true });
  return false;
}

export function logQuickFluid(
  date: Day,
  onChangeAmount: (entry: LogEntry) => void,
): Promise<boolean> {
  const entry = newFluidEntry(fresh({ date, mealSlot: slotAt(new Date()) }));
  return add(entry, [{ label: "Change amount", onPress: () => onChangeAmount(entry) }]);
}

/** Null deletes the entry. */
export async function replaceEntry(before: LogEntry, after: LogEntry | null): Promise<boolean> {
  const isReplaced = await (after ? keep(after) : drop(before));
  if (isReplaced) {
    showMessage({
      text: after ? "Entry changed." : "Entry deleted.",
      actions: [{ label: "Undo", onPress: () => void keep(before) }],
    });
  }
  return isReplaced;
}
