import { type ReactNode, useState } from "react";
import { type Day, dayTitle, shiftDay } from "@/domain/diary/days";
import { MEAL_SLOTS, type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { MonthCalendar } from "@/presentation/components/diary/MonthCalendar";
import { SLOT_ICONS } from "@/presentation/components/diary/SlotChoices";
import { Button, IconButton } from "@/presentation/components/ui/Button";
import { Sheet } from "@/presentation/components/ui/Sheet";
import { Stepper } from "@/presentation/components/ui/Stepper";
import { chooseDay, usePlacement, useToday } from "@/presentation/state/calendar";

interface Props {
  onLog(slot: MealSlot): unknown;
  onClose(): void;
}

export function LogSheet({ onLog, onClose }: Props): ReactNode {
  const [today, { date, mealSlot: suggestedSlot }] = [useToday(), usePlacement()];
  const [showsCalendar, setShowsCalendar] = useState(false);

  function pick(day: Day): void {
    setShowsCalendar(false);
    chooseDay(day);
  }

  return (
    <Sheet title="Day and meal" onClose={onClose}>
      <Stepper
        unit="day"
        text={dayTitle(date, today)}
        onStep={(step) => pick(shiftDay(date, step))}
      >
        <IconButton
          label="Open calendar"
          icon="calendar-blank-outline"
          aria-expanded={showsCalendar}
          onPress={() => setShowsCalendar(!showsCalendar)}
        />
      </Stepper>
      {showsCalendar ? (
        <MonthCalendar value={date} onPick={pick} />
      ) : (
        MEAL_SLOTS.map((slot) => (
          <Button
            key={slot}
            kind={slot === suggestedSlot ? "main" : "outlined"}
            icon={SLOT_ICONS[slot]}
            label={`Log to ${SLOT_NAMES[slot]}`}
            onPress={() => onLog(slot)}
          />
        ))
      )}
    </Sheet>
  );
}
