import { differenceInHours } from "date-fns";
import { useEffect, useLayoutEffect, useState } from "react";
import { AppState } from "react-native";
import { now } from "@/core/clock";
import { followClock, returnToNow, useShownDay, useToday } from "@/presentation/state/calendar";
import { catalog } from "@/presentation/state/catalog";
import { useConnection } from "@/presentation/state/connection";
import { explainError } from "@/presentation/state/errors";
import { dismissMessage } from "@/presentation/state/message";
import { currentAccount, syncNow, syncSoon } from "@/presentation/state/session";

const CLOCK_CHECK_MS = 1000;
const SYNC_EVERY_MS = 60_000;
const RETRY_EVERY_MS = 15_000;
/** Lets Today come up before the catalog is read. */
const CATALOG_DELAY_MS = 200;
const HOURS_AWAY_THAT_END_A_CHOICE = 1;

function retryIfBehind(): void {
  const { outcome } = currentAccount().account.syncStatus();
  if (outcome !== "synced" || catalog.status.activity === "interrupted") void syncNow();
}

function useIsInFront(): boolean {
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => {
    let leftAt: Date | null = null;
    const watching = AppState.addEventListener("change", (state) => {
      setIsInFront(state === "active");
      leftAt ??= now();
      if (state !== "active") return;
      if (differenceInHours(now(), leftAt) >= HOURS_AWAY_THAT_END_A_CHOICE) returnToNow();
      else followClock();
      leftAt = null;
      void syncNow();
    });
    return () => watching.remove();
  }, []);
  return isInFront;
}

function useEvery(periodMs: number, work: () => unknown, isOn: boolean): void {
  useEffect(() => {
    const timer = isOn ? setInterval(work, periodMs) : undefined;
    return () => clearInterval(timer);
  }, [periodMs, work, isOn]);
}

/** What runs behind the screens while someone is signed in. */
export function useAccountUpkeep(): void {
  const { isOnline } = useConnection();
  const [today, shownDay, isInFront] = [useToday(), useShownDay(), useIsInFront()];

  useEvery(CLOCK_CHECK_MS, followClock, isInFront);
  useEvery(SYNC_EVERY_MS, syncNow, isInFront && isOnline);
  useEvery(RETRY_EVERY_MS, retryIfBehind, isInFront && isOnline);

  // Sign-in may have stood open overnight, and the next user must not inherit a day or an Undo.
  useLayoutEffect(() => {
    returnToNow();
    return dismissMessage;
  }, []);
  useEffect(() => currentAccount().account.putFirst(shownDay), [shownDay]);
  useEffect(() => {
    currentAccount()
      .alerts.review(today)
      .then(syncSoon, (error) => explainError("reviewing alerts", error));
  }, [today]);
  useEffect(() => {
    if (isOnline) void currentAccount().account.syncAfterReconnecting();
  }, [isOnline]);
  useEffect(() => {
    const timer = setTimeout(catalog.open, CATALOG_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
