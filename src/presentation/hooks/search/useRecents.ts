import { union } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { daysEnding } from "@/domain/diary/days";
import { RECENT_WINDOW_DAYS, Recents } from "@/domain/diary/recents";
import type { Quantity } from "@/domain/units/quantity";
import { useDays } from "@/presentation/hooks/diary/useDiary";
import { useShownDay, useToday } from "@/presentation/state/calendar";
import { currentAccount, useAccount } from "@/presentation/state/session";

interface Habits {
  recents: Recents;
  lastQuantity(id: string): Quantity | undefined;
}

/** From the weeks up to today and up to the day shown. Null until they are read, since any amount shown before would be wrong. */
export function useRecents(): Habits | null {
  const [today, shownDay, { showBoundary }] = [useToday(), useShownDay(), useErrorBoundary()];
  const days = useMemo(() => {
    const upToToday = daysEnding(today, RECENT_WINDOW_DAYS);
    return shownDay === today
      ? upToToday
      : union(upToToday, daysEnding(shownDay, RECENT_WINDOW_DAYS));
  }, [today, shownDay]);
  const { entriesByDay, isLoaded } = useDays(days);

  useEffect(() => void currentAccount().lastAmounts.load().catch(showBoundary), [showBoundary]);
  const noted = useAccount(({ lastAmounts }) => lastAmounts.list);

  return useMemo(() => {
    if (!isLoaded || !noted) return null;
    const recents = new Recents(entriesByDay.flat());
    // The days in memory speak for themselves: they hold changes that sync has not seen yet.
    const older = new Map(
      noted.filter(({ date }) => !days.includes(date)).map((last) => [last.foodId, last.quantity]),
    );
    return { recents, lastQuantity: (id) => recents.lastQuantity(id) ?? older.get(id) };
  }, [days, entriesByDay, isLoaded, noted]);
}
