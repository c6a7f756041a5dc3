import { type ReactNode, useState } from "react";
import { type Day, dayTitle, longDate, shiftDay } from "@/domain/diary/days";
import { MonthCalendar } from "@/presentation/components/diary/MonthCalendar";
import { IconButton } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { chooseDay, useShownDay, useToday } from "@/presentation/state/calendar";

export function DayBar(): ReactNode {
  const [today, shownDay] = [useToday(), useShownDay()];
  const [isPicking, setIsPicking] = useState(false);

  function pick(day: Day): void {
    setIsPicking(false);
    chooseDay(day);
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
            isRepeatable
            onPress={() => chooseDay(shiftDay(shownDay, -1))}
          />
        }
        trailing={
          <>
            <IconButton
              label="Next day"
              icon="chevron-right"
              isRepeatable
              onPress={() => chooseDay(shiftDay(shownDay, 1))}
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
}
