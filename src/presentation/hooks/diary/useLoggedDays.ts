import { useEffect } from "react";
import { useErrorBoundary } from "react-error-boundary";
import type { Day } from "@/domain/diary/days";
import { currentAccount, useAccount } from "@/presentation/state/session";

/** Reads a day at a time, so that taps get through, and stops once the days are no longer shown. */
export function useLoadedInTurn(days: Day[]): void {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    let isShown = true;
    async function load(): Promise<void> {
      for (const day of days) if (isShown) await currentAccount().diary.load([day]);
    }
    load().catch(showBoundary);
    return () => void (isShown = false);
  }, [days, showBoundary]);
}

/** Of a loaded day. */
export const useIsLogged = (day: Day): boolean =>
  useAccount(({ diary }) => diary.entriesOn(day).length > 0);
