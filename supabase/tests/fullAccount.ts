import { randomUUID } from "node:crypto";
import { alertFor } from "@/domain/alerts/alerts";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { ALL_TABLES, newUser, rowsOf, seed, sql } from "@testing/backend";
import { entryOf, foodWith, mealOf, SOME_DAY } from "@testing/builders";

/** A user with one row in every table. */
export async function userWithEverything() {
  const [user, food] = [await newUser(), foodWith({})];
  await seed(user, "goals", [datedGoals(SOME_DAY, DEFAULT_GOALS)]);
  await seed(user, "foods", [food]);
  await seed(user, "meals", [mealOf([[food, 100]])]);
  await seed(user, "log_entries", [entryOf(food, 100)]);
  await seed(user, "favorites", [{ id: food.id, refType: "food", refId: food.id }]);
  await seed(user, "alerts_sent", [alertFor("2026-12-31", "kcal")]);
  await sql(
    "insert into public.purchases values ($1, 'premium_monthly', 'local', $2, 'expired')",
    user.id,
    randomUUID(),
  );
  return user;
}

export const everyRowOf = async ({ id }) =>
  (await Promise.all(ALL_TABLES.map((table) => rowsOf(table, id)))).flat();
