import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { RefreshControl } from "react-native";
import { MEAL_SLOTS } from "@/domain/diary/mealSlots";
import { AlertBanner } from "@/presentation/components/alerts/AlertBanner";
import {
  NotArrivedNotice,
  RefusedNotices,
  UnreadableNotice,
} from "@/presentation/components/sync/StorageNotices";
import { SyncLine } from "@/presentation/components/sync/SyncLine";
import { DayBar } from "@/presentation/components/today/DayBar";
import { GoalBars } from "@/presentation/components/today/GoalBars";
import { QuickAdd } from "@/presentation/components/today/QuickAdd";
import { SlotCard } from "@/presentation/components/today/SlotCard";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { useAlertsInView } from "@/presentation/hooks/alerts/useAlerts";
import { useSyncOnFocus } from "@/presentation/hooks/app/useSyncOnFocus";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useCalendar } from "@/presentation/state/calendar";
import { syncNow } from "@/presentation/state/session";

export function TodayScreen(): ReactNode {
  const { today, shownDay: date } = useCalendar();
  const { entries, totals, goals, isLoaded, hasArrived } = useDay(date);
  // The bars are painted first; the meal sections, which grow with the day, follow.
  const meals = useDeferredValue(
    useMemo(() => ({ date, dayEntries: entries, dayTotals: totals }), [date, entries, totals]),
    null,
  );
  const { alerts, scrollRef } = useAlertsInView();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useSyncOnFocus();

  function refresh(): void {
    setIsRefreshing(true);
    void syncNow().then(() => setIsRefreshing(false));
  }

  return (
    <Screen
      header={<DayBar />}
      scrollRef={scrollRef}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      <AlertBanner alerts={alerts} />
      <UnreadableNotice />
      {!hasArrived && <NotArrivedNotice />}
      {isLoaded && <GoalBars date={date} totals={totals} goals={goals} hasArrived={hasArrived} />}
      <QuickAdd date={date} />
      <SyncLine />
      <RefusedNotices />
      {date > today && <Notice isHeadline icon="calendar-clock-outline" text="Planning" />}
      {isLoaded && hasArrived && entries.length === 0 && (
        <EmptyCard
          icon="notebook-outline"
          title="Nothing logged yet"
          hint="Tap Add to find a food, or + Fluid for 250 mL of water."
        />
      )}
      {meals && MEAL_SLOTS.map((slot) => <SlotCard key={slot} slot={slot} {...meals} />)}
    </Screen>
  );
}
