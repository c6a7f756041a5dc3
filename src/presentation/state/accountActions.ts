import { failure, type Result } from "@/core/result";
import type { Preferences } from "@/data/account/preferences";
import { useConnection } from "./connection";
import { explainError, trySaving } from "./errors";
import { showMessage } from "./message";
import { currentAccount, session } from "./session";

export const changePreferences = (change: Partial<Preferences>): Promise<Result> =>
  trySaving(() => currentAccount().account.changePreferences(change));

export const dismissAlerts = (): Promise<Result> =>
  trySaving(() => currentAccount().alerts.dismiss());

export const acknowledgeUnreadable = (): Promise<Result> =>
  trySaving(() => currentAccount().account.acknowledgeUnreadable());

export interface SignOutRisks {
  unsentCount: number;
  isOffline: boolean;
}

/** Gives unsent changes a moment to go out. Null when signing out would cost nothing. */
export async function prepareSignOut(): Promise<SignOutRisks | null> {
  const { account } = currentAccount();
  const unsentCount = await account.sendUnsent();
  const isOffline =
    !useConnection.getState().isOnline || account.syncStatus().outcome === "unreachable";
  return unsentCount > 0 || isOffline ? { unsentCount, isOffline } : null;
}

export const signOut = (): Promise<Result> => trySaving(() => session().signOut());

export async function changePassword(password: string): Promise<Result> {
  const result = await session()
    .changePassword(password)
    .catch((error) => failure(explainError("changing the password", error)));
  if (result.ok) showMessage({ text: "Your new password is saved." });
  return result;
}

export const stopChoosingPassword = (): void => session().stopChoosingPassword();

export const deleteAccount = (): Promise<Result> =>
  session()
    .deleteAccount()
    .catch((error) => failure(explainError("deleting the account", error)));

export const acknowledgeOverruled = (): Promise<Result> =>
  trySaving(() => currentAccount().account.acknowledgeOverruled());
