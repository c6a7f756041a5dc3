import type { Goals } from "@/domain/goals/goals";
import { trySaving } from "./errors";
import { currentAccount } from "./session";

/** Takes only the goals that the user changed. */
export const saveGoals = async (changes: Partial<Goals>): Promise<boolean> =>
  (await trySaving(() => currentAccount().goals.change(changes))).ok;
