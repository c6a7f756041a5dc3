import { memo, type ReactNode, useState } from "react";
import { type Day, dayTitle, longDate, shiftDay } from "@/domain/diary/days";
import { MonthCalendar } from "@/presentation/components/diary/MonthCalendar";
import { IconButton } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { showDay, useCalendar } from "@/presentation/state/calendar";

export const DayBar = memo(function DayBar(): ReactNode {
  const { today, shownDay } = useCalendar();
  const [isPicking, setIsPicking] = useState(false);

  function pick(day: Day): void {
    setIsPicking(false);
    showDay(day);
  }

  return (
    <>
      <TitleBar
        isCentered
        eyebrow={longDate(shownDay, today)}
        title={dayTitle(shownDay, today)}
        leading={
          <IconButton
            label="Previous day"
            icon="chevron-left"
            onPress={() => showDay(shiftDay(shownDay, -1))}
          />
        }
        trailing={
          <>
            <IconButton
              label="Next day"
              icon="chevron-right"
              onPress={() => showDay(shiftDay(shownDay, 1))}
            />
            <IconButton
              label="Open calendar"
              icon="calendar-blank-outline"
              onPress={() => setIsPicking(true)}
            />
          </>
        }
      />
      {isPicking && (
        <Dialog
          title="Pick a day"
          confirm={{ label: "Go to today", onPress: () => pick(today) }}
          onCancel={() => setIsPicking(false)}
        >
          <MonthCalendar value={shownDay} onPick={pick} />
        </Dialog>
      )}
    </>
  );
});
