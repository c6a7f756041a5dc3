import { isEqual } from "es-toolkit";
import type { OwnItem, SaveOutcome } from "@/data/foods/ownFoodsRepository";
import type { Loggable } from "@/domain/foods/loggable";
import { changePreferences } from "./accountActions";
import { trySaving } from "./errors";
import { showMessage } from "./message";
import { currentAccount } from "./session";

export const setStarred = async (
  item: Pick<Loggable, "id" | "refType">,
  isStarred: boolean,
): Promise<boolean> =>
  (await trySaving(() => currentAccount().favorites.setStarred(item, isStarred))).ok;

const WHY_NOT_SAVED: Partial<Record<SaveOutcome, string>> = {
  deleted: "was deleted on another phone",
  unreadable: "was changed in a way that this version of the app cannot read",
};

/** `opened` is the saved item that the form showed, if there was one. */
export async function saveOwnItem(
  item: OwnItem,
  opened?: OwnItem,
): Promise<SaveOutcome | "failed"> {
  const saved = await trySaving(() => currentAccount().ownFoods.save(item, opened));
  if (!saved.ok) return "failed";
  const reason = WHY_NOT_SAVED[saved.value];
  if (reason) showMessage({ text: `Not saved: “${item.name}” ${reason}.`, isError: true });
  return saved.value;
}

export const deleteOwnItem = async (item: OwnItem): Promise<boolean> =>
  (await trySaving(() => currentAccount().ownFoods.remove(item))).ok;

/** Remembers, by food id, which foods the user makes without salt. */
export async function rememberSaltChoices(choices: Record<string, boolean>): Promise<void> {
  const remembered = currentAccount().account.preferences.madeWithoutSalt;
  const madeWithoutSalt = Object.fromEntries(
    Object.entries({ ...remembered, ...choices }).filter(([, isWithout]) => isWithout),
  );
  if (!isEqual(madeWithoutSalt, remembered)) await changePreferences({ madeWithoutSalt });
}
