import { isEqual } from "es-toolkit";
import { dayOf } from "@/domain/diary/days";
import type { Food, Meal } from "@/domain/foods/food";
import type { Loggable } from "@/domain/foods/loggable";
import { type Goals, goalsOn, rowsForNewGoals } from "@/domain/goals/goals";
import { maySaveCustomItem } from "@/domain/premium/plan";
import { commit } from "./commit";
import { currentAccount } from "./session";

const tableOf = (item: Food | Meal): "foods" | "meals" =>
  "components" in item ? "meals" : "foods";

export async function saveGoals(goals: Goals): Promise<boolean> {
  const [today, history] = [dayOf(new Date()), currentAccount().store.rows("goals")];
  // Saving an untouched form must not overrule another phone's change that has yet to arrive.
  if (history.length > 0 && isEqual(goals, goalsOn(history, today))) return true;
  return commit(
    (store) =>
      Promise.all(rowsForNewGoals(history, today, goals).map((row) => store.save("goals", row))),
    today,
  );
}

export function setStarred(
  { id, refType }: Pick<Loggable, "id" | "refType">,
  isStarred: boolean,
): Promise<boolean> {
  const favorite = { id, refType, refId: id };
  return commit((store) =>
    isStarred ? store.save("favorites", favorite) : store.remove("favorites", favorite),
  );
}

export async function saveOwnItem(item: Food | Meal): Promise<"saved" | "overLimit" | "failed"> {
  const { store } = currentAccount();
  if (
    !maySaveCustomItem(
      item.id,
      [...store.rows("foods"), ...store.rows("meals")],
      store.progress.plan,
      new Date(),
    )
  )
    return "overLimit";
  return (await commit(() => store.save(tableOf(item), item))) ? "saved" : "failed";
}

export const deleteOwnItem = (item: Food | Meal): Promise<boolean> =>
  commit(async (store) => {
    await store.remove(tableOf(item), item);
    const favorite = store.rows("favorites").find(({ id }) => id === item.id);
    if (favorite) await store.remove("favorites", favorite);
  });
