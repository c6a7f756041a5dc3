import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { columnsFor, newUser } from "@testing/backend";
import { backUp } from "@testing/backups";
import { Phone } from "@testing/phone";
import { LAST_GOALS_DAY } from "./changes";

const idle = [];

async function newAccount() {
  const user = await newUser();
  const goals = { ...datedGoals(LAST_GOALS_DAY, DEFAULT_GOALS), updatedAt: new Date(0) };
  await user.client
    .from("goals")
    .insert(columnsFor(user.id, "goals", goals))
    .throwOnError();
  const { disk } = await Phone.of(user);
  async function newPhone() {
    const phone = new Phone(new Map(disk));
    await phone.session.resume();
    return phone;
  }
  return { user, newPhone, restoreToStart: await backUp(user.id) };
}

/** Lends out an account that has only goals. Hashing passwords for a new one would take longer than a schedule. */
export async function withAccount(borrow) {
  const account = idle.pop() ?? (await newAccount());
  await borrow(account);
  await account.restoreToStart();
  idle.push(account);
}
