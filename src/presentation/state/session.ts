import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createContext, use, useSyncExternalStore } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { now } from "@/core/clock";
import { supabaseSettings } from "@/core/settings";
import { deviceStorage } from "@/core/storage/deviceStorage";
import type { Account } from "@/data/account/account";
import { Session } from "@/data/account/session";
import { announceCrossing } from "./announceCrossing";
import { catalog } from "./catalog";
import { logError } from "./errors";

interface SessionState {
  isSignedIn: boolean;
  endedBy: Session["endedBy"];
  /** Kept after sign-out, for the screens that are still on their way out. */
  latestAccount: Account | null;
}

export const useSession = create<SessionState>(() => ({
  isSignedIn: false,
  endedBy: null,
  latestAccount: null,
}));

export function publishSession(): void {
  const { account, endedBy } = session();
  useSession.setState({
    isSignedIn: account !== null,
    endedBy,
    ...(account && { latestAccount: account }),
  });
}

let frame = 0;

/** One redraw for a burst of changes, and none for the screens that a save closes. */
function publishNextFrame(): void {
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(publishSession);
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
      onEdited: () => void syncNow(),
      onError: logError,
      onChange: publishNextFrame,
      onCrossed: (crossing) => void announceCrossing(crossing),
      onCatalogHead: (head) => void catalog.update(session().client, head),
    },
  ));
}

export function currentAccount(): Account {
  const { latestAccount } = useSession.getState();
  if (!latestAccount) throw new Error("Nobody is signed in.");
  return latestAccount;
}

/** How a screen hears that the account changed. */
export const AccountUpdates = createContext<(redraw: () => void) => () => void>(
  useSession.subscribe,
);

/** Redraws when the selected value changes; arrays and objects are compared one level deep. */
export const useAccount = <Value>(select: (account: Account) => Value): Value =>
  useSyncExternalStore(
    use(AccountUpdates),
    useShallow<void, Value>(() => select(currentAccount())),
  );

export const syncNow = async (): Promise<void> => session().account?.sync.run();
