import { sortBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { oncePerObject } from "@/core/oncePerObject";
import type { LocalRow } from "@/data/store/tables";
import type { Day } from "@/domain/diary/days";
import { totalsOf } from "@/domain/diary/entry";
import { type Goals, goalsOn } from "@/domain/goals/goals";
import type { Totals } from "@/domain/nutrients/tally";
import { useFailScreen } from "@/presentation/hooks/app/useFailScreen";
import { currentAccount, useAccount } from "@/presentation/state/session";

export type DiaryEntry = LocalRow<"log_entries">;

interface Readiness {
  /** Read from this phone's storage. */
  isLoaded: boolean;
  /** False while the server may hold entries that this phone has never fetched. */
  hasArrived: boolean;
}

interface DaySum {
  entries: DiaryEntry[];
  totals: Totals;
}

interface DiaryDay extends Readiness, DaySum {
  goals: Goals;
}

/** Reads the days from this phone's storage. */
function useReadiness(days: Day[]): Readiness {
  const failScreen = useFailScreen();
  useEffect(
    () => void currentAccount().store.confirmed.load("log_entries", days).catch(failScreen),
    [days, failScreen],
  );
  return useAccount(({ store }) => ({
    isLoaded: days.every((day) => store.isLoaded(day)),
    hasArrived: days.every((day) => store.hasArrived(day)),
  }));
}

export function useDays(days: Day[]): Readiness & { entriesByDay: (readonly DiaryEntry[])[] } {
  return {
    ...useReadiness(days),
    entriesByDay: useAccount(({ store }) => days.map((day) => store.rows("log_entries", day))),
  };
}

export function useGoals(day: Day): Goals {
  const history = useAccount(({ store }) => store.rows("goals"));
  return useMemo(() => goalsOn(history, day), [history, day]);
}

/** Once for everything that shows the same day. */
const summed = oncePerObject((rows: readonly DiaryEntry[]): DaySum => {
  const entries = sortBy(rows, [({ createdAt }) => Date.parse(createdAt), "id"]);
  return { entries, totals: totalsOf(entries) };
});

export function useDay(day: Day): DiaryDay {
  return {
    ...useReadiness(useMemo(() => [day], [day])),
    ...useAccount(({ store }) => summed(store.rows("log_entries", day))),
    goals: useGoals(day),
  };
}
