import { sortBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import type { Held } from "@/data/store/tables";
import type { Day } from "@/domain/diary/days";
import { totalsOf } from "@/domain/diary/entry";
import { type Goals, goalsOn } from "@/domain/goals/goals";
import type { Totals } from "@/domain/nutrients/tally";
import { useFailScreen } from "@/presentation/hooks/app/useFailScreen";
import { currentAccount, useAccount } from "@/presentation/state/session";

export type DiaryEntry = Held<"log_entries">;

interface Readiness {
  /** Read from this phone's storage. */
  isLoaded: boolean;
  /** False while the server may hold entries that this phone has never fetched. */
  hasArrived: boolean;
}

interface DiaryDay extends Readiness {
  entries: DiaryEntry[];
  totals: Totals;
  goals: Goals;
}

export function useDays(days: Day[]): Readiness & { entriesByDay: (readonly DiaryEntry[])[] } {
  const failScreen = useFailScreen();
  useEffect(
    () => void currentAccount().store.shelves.load("log_entries", days).catch(failScreen),
    [days, failScreen],
  );
  return {
    entriesByDay: useAccount(({ store }) => days.map((day) => store.rows("log_entries", day))),
    isLoaded: useAccount(({ store }) => days.every((day) => store.isLoaded(day))),
    hasArrived: useAccount(({ store }) => days.every((day) => store.hasArrived(day))),
  };
}

export function useGoals(day: Day): Goals {
  const history = useAccount(({ store }) => store.rows("goals"));
  return useMemo(() => goalsOn(history, day), [history, day]);
}

export function useDay(day: Day): DiaryDay {
  const { entriesByDay, ...readiness } = useDays(useMemo(() => [day], [day]));
  const entries = useMemo(
    () => sortBy(entriesByDay.flat(), [({ createdAt }) => Date.parse(createdAt), "id"]),
    [entriesByDay],
  );
  return {
    ...readiness,
    entries,
    totals: useMemo(() => totalsOf(entries), [entries]),
    goals: useGoals(day),
  };
}
