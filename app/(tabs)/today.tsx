import { type ReactNode, useRef, useState } from "react";
import { RefreshControl, type ScrollView } from "react-native";
import { LeadingAlertBanner } from "@/presentation/components/alerts/AlertBanner";
import { RefusedNotices, UnreadableNotice } from "@/presentation/components/sync/StorageNotices";
import { SyncLine } from "@/presentation/components/sync/SyncLine";
import { DayBar } from "@/presentation/components/today/DayBar";
import { GoalBars } from "@/presentation/components/today/GoalBars";
import { QuickAdd } from "@/presentation/components/today/QuickAdd";
import { SlotCards } from "@/presentation/components/today/SlotCards";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { useSyncOnFocus } from "@/presentation/hooks/app/useSyncOnFocus";
import { useCalendar } from "@/presentation/state/calendar";
import { syncNow } from "@/presentation/state/session";

/** Each part reads the diary for itself, so that a change redraws only what shows it. */
export function TodayScreen(): ReactNode {
  const { today, shownDay: date } = useCalendar();
  const scrollRef = useRef<ScrollView>(null);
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
      <LeadingAlertBanner scrollRef={scrollRef} />
      <UnreadableNotice />
      <GoalBars date={date} />
      <QuickAdd date={date} />
      <SyncLine />
      <RefusedNotices />
      {date > today && <Notice isHeadline icon="calendar-clock-outline" text="Planning" />}
      <SlotCards date={date} />
    </Screen>
  );
}
