import AsyncStorage from "@react-native-async-storage/async-storage";
import { debounce } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { now } from "@/core/clock";
import { supabaseSettings } from "@/core/settings";
import { deviceStorage } from "@/core/storage/deviceStorage";
import type { Account, Repositories } from "@/data/account/account";
import { Session } from "@/data/account/session";
import { localBilling } from "@/data/billing/localBilling";
import { announceCrossing } from "./announceCrossing";
import { catalog, indexOwnItems } from "./catalog";
import { logError } from "./errors";

type SignedInAccount = Repositories & Pick<Account, "identity">;

interface SessionState {
  isSignedIn: boolean;
  endedBy: Session["endedBy"];
  discardedCount: number;
  isChoosingPassword: boolean;
  /** Kept after sign-out, for the screens that are still on their way out. */
  latestAccount: SignedInAccount | null;
}

/** Sends a burst of taps together. */
const SYNC_DELAY_MS = 250;

export const useSession = create<SessionState>(() => ({
  isSignedIn: false,
  endedBy: null,
  discardedCount: 0,
  isChoosingPassword: false,
  latestAccount: null,
}));

export const syncNow = async (): Promise<void> => session().account?.account.syncNow();

export const syncSoon = debounce(() => void syncNow(), SYNC_DELAY_MS);

function onChange(): void {
  const { account, endedBy, discardedCount, isChoosingPassword } = session();
  indexOwnItems(account?.ownFoods);
  useSession.setState({
    isSignedIn: account !== null,
    endedBy,
    discardedCount,
    isChoosingPassword,
    ...(account && { latestAccount: account }),
  });
}

let instance: Session | undefined;

export function session(): Session {
  return (instance ??= new Session(
    {
      ...supabaseSettings(),
      sessionStorage: AsyncStorage,
      fetch: (input, init) => fetch(input, init),
    },
    {
      storage: deviceStorage,
      now,
      newId: randomUUID,
      billingFor: (userId) => localBilling(deviceStorage, userId),
      onChange,
      onEdited: syncSoon,
      onError: logError,
      onCrossed: (crossing) =>
        void announceCrossing(crossing, currentAccount().account.preferences).catch((error) =>
          logError("announcing an alert", error),
        ),
      onCatalogHead: (head) => catalog.update(session().client, head),
    },
  ));
}

export function currentAccount(): SignedInAccount {
  const { latestAccount } = useSession.getState();
  if (!latestAccount) throw new Error("Nobody is signed in.");
  return latestAccount;
}

/** Redraws when the selected value changes; arrays and objects are compared one level deep. */
export const useAccount = <Value>(select: (account: SignedInAccount) => Value): Value =>
  useSession(useShallow(() => select(currentAccount())));
