import { type ReactNode, useState } from "react";
import { type Day, dayTitle, shiftDay } from "@/domain/diary/days";
import { IconButton } from "@/presentation/components/ui/Button";
import { Stepper } from "@/presentation/components/ui/Stepper";
import { useToday } from "@/presentation/state/calendar";
import { MonthCalendar } from "./MonthCalendar";

interface Props {
  value: Day;
  onChange(day: Day): void;
  /** The calendar takes their place while it is open. */
  children: ReactNode;
}

export function DayChooser({ value, onChange, children }: Props): ReactNode {
  const today = useToday();
  const [showsCalendar, setShowsCalendar] = useState(false);

  function pick(day: Day): void {
    setShowsCalendar(false);
    onChange(day);
  }

  return (
    <>
      <Stepper
        unit="day"
        text={dayTitle(value, today)}
        onStep={(step) => pick(shiftDay(value, step))}
      >
        <IconButton
          label="Open calendar"
          icon="calendar-blank-outline"
          aria-expanded={showsCalendar}
          onPress={() => setShowsCalendar(!showsCalendar)}
        />
      </Stepper>
      {showsCalendar ? <MonthCalendar value={value} onPick={pick} /> : children}
    </>
  );
}
