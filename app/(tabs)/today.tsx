import { type ReactNode, useMemo, useState } from "react";
import { RefreshControl } from "react-native";
import { dayRows } from "@/domain/diary/dayRows";
import { shiftDay } from "@/domain/diary/days";
import { RefusedNotices, UnreadableNotice } from "@/presentation/components/sync/StorageNotices";
import { SyncLine } from "@/presentation/components/sync/SyncLine";
import { useFitsColumns } from "@/presentation/components/today/Columns";
import { DayBar } from "@/presentation/components/today/DayBar";
import { DiaryRow } from "@/presentation/components/today/DiaryRow";
import { GoalBars } from "@/presentation/components/today/GoalBars";
import { QuickAdd } from "@/presentation/components/today/QuickAdd";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Notice } from "@/presentation/components/ui/Notice";
import { ListScreen } from "@/presentation/components/ui/Screen";
import { useDay, useLoadedDays } from "@/presentation/hooks/diary/useDiary";
import { useShownDay, useToday } from "@/presentation/state/calendar";
import { syncNow } from "@/presentation/state/session";

/** An ordinary day is drawn whole; only a very long one is drawn in part. */
const ROWS_OF_AN_ORDINARY_DAY = 32;

export function TodayScreen(): ReactNode {
  const date = useShownDay();
  const { isLoaded, isWhole, ...day } = useDay(date);
  const fitsColumns = useFitsColumns();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // So that a step to either side has its food at once.
  useLoadedDays(useMemo(() => [shiftDay(date, -1), shiftDay(date, 1)], [date]));

  function refresh(): void {
    setIsRefreshing(true);
    void syncNow().then(() => setIsRefreshing(false));
  }

  return (
    <ListScreen
      header={<DayBar />}
      data={isLoaded ? dayRows(day, fitsColumns) : []}
      renderItem={({ item }) => <DiaryRow row={item} />}
      initialNumToRender={ROWS_OF_AN_ORDINARY_DAY}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      <UnreadableNotice />
      <GoalBars date={date} />
      <QuickAdd />
      <SyncLine />
      <RefusedNotices />
      {date > useToday() && <Notice isHeadline icon="calendar-clock-outline" text="Planning" />}
      {isLoaded && isWhole && day.entries.length === 0 && (
        <EmptyCard
          icon="notebook-outline"
          title="Nothing logged yet"
          hint="Tap Add to find a food, or + Fluid for a glass of water."
        />
      )}
    </ListScreen>
  );
}
