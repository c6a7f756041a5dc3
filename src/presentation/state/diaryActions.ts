import { addMilliseconds } from "date-fns/addMilliseconds";
import { mapValues } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { now } from "@/core/clock";
import type { DiaryChange, Revision } from "@/data/diary/diaryRepository";
import { dayOf } from "@/domain/diary/days";
import { type LogEntry, newEntry, type Placement } from "@/domain/diary/entry";
import { type EntryEdits, withEdits } from "@/domain/diary/entryEdits";
import { addedText, changedText, deletedText } from "@/domain/diary/logText";
import type { MealSlot } from "@/domain/diary/mealSlots";
import { type FoodAmount, repeated } from "@/domain/diary/recents";
import type { FoodLookup } from "@/domain/foods/loggable";
import { withinLimits } from "@/domain/units/quantity";
import { placementNow } from "./calendar";
import { trySaving } from "./errors";
import { rememberSaltChoices } from "./foodActions";
import { type MessageAction, showMessage } from "./message";
import { currentAccount } from "./session";

export const fresh = (placement: Placement): Placement & Pick<LogEntry, "id" | "createdAt"> => ({
  ...placement,
  id: randomUUID(),
  createdAt: now().toISOString(),
});

async function undo(change: DiaryChange, onUndone?: () => unknown): Promise<void> {
  const undone = await trySaving(() => currentAccount().diary.undo(change));
  if (!undone.ok) return;
  if (undone.value) await onUndone?.();
  else showMessage({ text: "Not undone: it has been changed again since.", isError: true });
}

export const undoAction = (change: DiaryChange, onUndone?: () => unknown): MessageAction => ({
  label: "Undo",
  onPress: () => undo(change, onUndone),
});

/** One write with one Undo. Gives what was logged, which is nothing if the write failed. */
async function addEntries(entries: LogEntry[], placement: Placement): Promise<LogEntry[]> {
  const added = await trySaving(() => currentAccount().diary.add(entries));
  if (!added.ok) return [];
  showMessage({
    text: addedText(entries, placement, dayOf(now())),
    actions: [undoAction(added.value)],
  });
  return entries;
}

/** Logs to the day in force at the tap, and to its meal unless one is given. */
export async function logFood(
  { item, quantity }: FoodAmount,
  slot?: MealSlot,
): Promise<LogEntry[]> {
  const allowed = withinLimits(quantity);
  if (!allowed.ok) {
    showMessage({ text: allowed.message, isError: true });
    return [];
  }
  const placement = { ...placementNow(), ...(slot && { mealSlot: slot }) };
  return addEntries([newEntry(fresh(placement), item, quantity)], placement);
}

export function repeatMeal(entries: LogEntry[], lookup: FoodLookup): Promise<LogEntry[]> {
  const [placement, start] = [placementNow(), now()];
  // A millisecond apart, so that they keep their order.
  const copies = entries.map((entry, index) => {
    const createdAt = addMilliseconds(start, index).toISOString();
    return repeated(entry, { ...fresh(placement), createdAt }, lookup);
  });
  return addEntries(copies, placement);
}

/** Changes entries in one write with one Undo, and says `text` if that changed anything. */
export async function reviseEntries(
  revisions: Revision[],
  text: string,
  onUndone?: () => unknown,
): Promise<boolean> {
  const revised = await trySaving(() => currentAccount().diary.revise(revisions));
  if (revised.ok && revised.value.length > 0)
    showMessage({ text, actions: [undoAction(revised.value, onUndone)] });
  return revised.ok;
}

/** A salt choice is remembered for the food too, and Undo takes both back. */
export async function editEntry(entry: LogEntry, edits: EntryEdits): Promise<boolean> {
  const { id, date, refId } = entry;
  const { madeWithoutSalt: earlier } = currentAccount().account.preferences;
  const { isWithoutSalt } = edits;
  const choice = refId === null || isWithoutSalt === undefined ? {} : { [refId]: isWithoutSalt };
  const isDone = await reviseEntries(
    [{ id, date, change: (newest) => withEdits(newest, edits) }],
    changedText(entry, withEdits(entry, edits), dayOf(now())),
    () => rememberSaltChoices(mapValues(choice, (_, foodId) => earlier[foodId] === true)),
  );
  if (isDone) await rememberSaltChoices(choice);
  return isDone;
}

export const deleteEntry = (entry: LogEntry): Promise<boolean> =>
  reviseEntries(
    [{ id: entry.id, date: entry.date, change: () => null }],
    deletedText(entry, dayOf(now())),
  );
