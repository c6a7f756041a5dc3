import { useEffect } from "react";
import { AppState } from "react-native";
import { dayOf } from "@/domain/diary/days";
import { followClock, showDay, useToday } from "@/presentation/state/calendar";
import { catalog } from "@/presentation/state/catalog";
import { reviewAlerts } from "@/presentation/state/commit";
import { useConnection } from "@/presentation/state/connection";
import { dismissMessage } from "@/presentation/state/message";
import { currentAccount, syncNow } from "@/presentation/state/session";

const CLOCK_CHECK_MS = 1000;
const RETRY_MS = 15_000;
/** Lets Today paint before the catalog is read. */
const CATALOG_DELAY_MS = 200;

/** What runs behind the screens while someone is signed in. */
export function useAccountUpkeep(): void {
  const { isOnline } = useConnection();
  const today = useToday();

  useEffect(() => reviewAlerts(today), [today]);

  useEffect(() => {
    if (!isOnline) return undefined;
    void syncNow();
    const retry = setInterval(() => {
      if (currentAccount().sync.outcome !== "synced" || catalog.status.activity === "interrupted")
        void syncNow();
    }, RETRY_MS);
    return () => clearInterval(retry);
  }, [isOnline]);

  useEffect(() => {
    const catalogTimer = setTimeout(catalog.open, CATALOG_DELAY_MS);
    const clock = setInterval(followClock, CLOCK_CHECK_MS);
    const focus = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      followClock();
      void syncNow();
    });
    return () => {
      clearTimeout(catalogTimer);
      clearInterval(clock);
      focus.remove();
      // The next user must not inherit an Undo or a day.
      dismissMessage();
      showDay(dayOf(new Date()));
    };
  }, []);
}
