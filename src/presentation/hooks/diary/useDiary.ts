import { sortBy, sumBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { oncePerObject } from "@/core/oncePerObject";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import type { Day } from "@/domain/diary/days";
import { totalsOf } from "@/domain/diary/entry";
import type { Goals } from "@/domain/goals/goals";
import { asLowerBound, type Totals } from "@/domain/nutrients/tally";
import { useGoals } from "@/presentation/hooks/goals/useGoals";
import { currentAccount, useAccount } from "@/presentation/state/session";

interface Readiness {
  /** Read from this phone's storage. */
  isLoaded: boolean;
  /** False while the server may hold entries that this phone has not fetched, or cannot read. */
  isWhole: boolean;
}

interface DaySum {
  entries: DiaryEntry[];
  totals: Totals;
}

interface DiaryDay extends Readiness, DaySum {
  goals: Goals;
}

export const useMissingEntries = (days: Day[]): { hasArrived: boolean; unreadableCount: number } =>
  useAccount(({ diary }) => ({
    hasArrived: days.every((day) => diary.hasArrived(day)),
    unreadableCount: sumBy(days, (day) => diary.unreadableCount(day)),
  }));

/** Reads the days from this phone's storage. */
export function useLoadedDays(days: Day[]): Readiness {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void currentAccount().diary.load(days).catch(showBoundary), [days, showBoundary]);
  return {
    isLoaded: useAccount(({ diary }) => days.every((day) => diary.isLoaded(day))),
    isWhole: useAccount(({ diary }) => days.every((day) => diary.isWhole(day))),
  };
}

export const useWholeDays = (days: Day[]): Day[] =>
  useAccount(({ diary }) => days.filter((day) => diary.isWhole(day)));

export function useDays(days: Day[]): Readiness & { entriesByDay: (readonly DiaryEntry[])[] } {
  return {
    ...useLoadedDays(days),
    entriesByDay: useAccount(({ diary }) => days.map((day) => diary.entriesOn(day))),
  };
}

/** Once for everything that shows the same day. */
const summed = oncePerObject((rows: readonly DiaryEntry[]): DaySum => {
  const entries = sortBy(rows, [({ createdAt }) => Date.parse(createdAt), "id"]);
  return { entries, totals: totalsOf(entries) };
});

export function useDay(day: Day): DiaryDay {
  const readiness = useLoadedDays(useMemo(() => [day], [day]));
  const { entries, totals } = useAccount(({ diary }) => summed(diary.entriesOn(day)));
  return {
    ...readiness,
    entries,
    totals: readiness.isWhole ? totals : asLowerBound(totals),
    goals: useGoals(day),
  };
}
