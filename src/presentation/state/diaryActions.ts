import { mapValues } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { now } from "@/core/clock";
import type { DiaryChange, Revision } from "@/data/diary/diaryRepository";
import { type LogEntry, newEntry, type Placement } from "@/domain/diary/entry";
import { type EntryEdits, withEdits } from "@/domain/diary/entryEdits";
import { type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import type { FoodAmount } from "@/domain/diary/recents";
import { quantityText, withinLimits } from "@/domain/units/quantity";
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

/** Logs to the day in force at the tap, and to its meal unless one is given. */
export async function logFood({ item, quantity }: FoodAmount, slot?: MealSlot): Promise<boolean> {
  const allowed = withinLimits(quantity);
  if (!allowed.ok) {
    showMessage({ text: allowed.message, isError: true });
    return false;
  }
  const placement = { ...placementNow(), ...(slot && { mealSlot: slot }) };
  const added = await trySaving(() =>
    currentAccount().diary.add([newEntry(fresh(placement), item, quantity)]),
  );
  if (added.ok) {
    showMessage({
      text: `Added ${quantityText(quantity)} to ${SLOT_NAMES[placement.mealSlot]}.`,
      actions: [undoAction(added.value)],
    });
  }
  return added.ok;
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
export async function editEntry(
  { id, date, refId }: LogEntry,
  edits: EntryEdits,
): Promise<boolean> {
  const { madeWithoutSalt: earlier } = currentAccount().account.preferences;
  const { isWithoutSalt } = edits;
  const choice = refId === null || isWithoutSalt === undefined ? {} : { [refId]: isWithoutSalt };
  const isDone = await reviseEntries(
    [{ id, date, change: (newest) => withEdits(newest, edits) }],
    "Entry changed.",
    () => rememberSaltChoices(mapValues(choice, (_, foodId) => earlier[foodId] === true)),
  );
  if (isDone) await rememberSaltChoices(choice);
  return isDone;
}

export const deleteEntry = ({ id, date }: LogEntry): Promise<boolean> =>
  reviseEntries([{ id, date, change: () => null }], "Entry deleted.");
