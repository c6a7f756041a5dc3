import { isEqual } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import type { Result } from "@/core/result";
import type { Revision } from "@/data/diary/diaryRepository";
import { applyChanges, type Change, changedEntries } from "@/domain/breakdown/changes";
import { appliedText } from "@/domain/breakdown/changeText";
import { restored } from "@/domain/breakdown/lines";
import { mealsForNextTime } from "@/domain/breakdown/nextTime";
import type { Inquiry } from "@/domain/breakdown/otherFood";
import { entriesOf, type Source } from "@/domain/breakdown/sources";
import { listText, sourceWords } from "@/domain/breakdown/sourceText";
import type { LogEntry } from "@/domain/diary/entry";
import { freeName } from "@/domain/foods/freeName";
import { reviseEntries } from "./diaryActions";
import { saveOwnItem, setStarred } from "./foodActions";
import { showMessage } from "./message";
import { currentAccount } from "./session";

/** Nothing is written unless every entry can take its change. */
async function reviseEach(
  entries: readonly LogEntry[],
  change: (entry: LogEntry) => Result<LogEntry | null>,
  text: string,
): Promise<boolean> {
  const refusal = entries.map(change).find((result) => !result.ok);
  if (refusal) {
    showMessage({ text: refusal.message, isError: true });
    return false;
  }
  const changeNewest = (newest: LogEntry): LogEntry | null => {
    const changed = change(newest);
    return changed.ok ? changed.value : newest;
  };
  return reviseEntries(
    entries.map(({ id, date }): Revision => ({ id, date, change: changeNewest })),
    text,
  );
}

export const rewriteDiary = (
  entries: readonly LogEntry[],
  changes: readonly Change[],
): Promise<boolean> =>
  reviseEach(
    changedEntries(changes, entries),
    (entry) => applyChanges(entry, changes),
    appliedText(changes),
  );

export const restoreIngredient = (source: Source): Promise<boolean> =>
  reviseEach(
    entriesOf(source),
    (entry) => restored(entry, source),
    `Restored ${sourceWords(source).join("")}.`,
  );

/** Leaves the diary alone. A meal that was saved before is starred, not saved twice. */
export async function saveForNextTime(
  { breakdown, lookup }: Inquiry,
  changes: readonly Change[],
): Promise<{ isOverLimit: boolean }> {
  const meals = mealsForNextTime(breakdown, changes, lookup);
  if (!meals.ok) {
    showMessage({ text: meals.message, isError: true });
    return { isOverLimit: false };
  }
  const names: string[] = [];
  for (const draft of meals.value) {
    const own = currentAccount().ownFoods.all();
    const twin = own.find(
      (item) => "components" in item && isEqual(item.components, draft.components),
    );
    const meal = twin ?? { ...draft, id: randomUUID(), name: freeName(draft.name, own) };
    const outcome = twin ? "saved" : await saveOwnItem(meal);
    if (outcome !== "saved" || !(await setStarred({ id: meal.id, refType: "meal" }, true)))
      return { isOverLimit: outcome === "overLimit" };
    names.push(`“${meal.name}”`);
    showMessage({ text: `Saved ${listText(names)} to Favorites. Your diary is unchanged.` });
  }
  return { isOverLimit: false };
}
