import { failure, type Result } from "@/core/result";
import type { Preferences } from "@/data/account/preferences";
import { explainError, trySaving } from "./errors";
import { currentAccount, session } from "./session";

export const changePreferences = (change: Partial<Preferences>): Promise<Result> =>
  trySaving(() => currentAccount().account.changePreferences(change));

export const dismissAlerts = (): Promise<Result> =>
  trySaving(() => currentAccount().alerts.dismiss());

export const acknowledgeUnreadable = (): Promise<Result> =>
  trySaving(() => currentAccount().account.acknowledgeUnreadable());

/** Gives unsent changes a moment to go out, and counts those that did not. */
export const sendUnsent = (): Promise<number> => currentAccount().account.sendUnsent();

export const signOut = (): Promise<Result> => trySaving(() => session().signOut());

export const deleteAccount = (): Promise<Result<unknown>> =>
  session()
    .deleteAccount()
    .catch((error) => failure(explainError("deleting the account", error)));

export const acknowledgeOverruled = (): Promise<Result> =>
  trySaving(() => currentAccount().account.acknowledgeOverruled());
