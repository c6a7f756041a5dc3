import type { ReactNode } from "react";
import { MEAL_SLOTS, type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { DayChooser } from "@/presentation/components/diary/DayChooser";
import { SLOT_ICONS } from "@/presentation/components/diary/SlotChoices";
import { Button } from "@/presentation/components/ui/Button";
import { Sheet } from "@/presentation/components/ui/Sheet";
import { chooseDay, usePlacement } from "@/presentation/state/calendar";

interface Props {
  onLog(slot: MealSlot): unknown;
  onClose(): void;
}

export function LogSheet({ onLog, onClose }: Props): ReactNode {
  const { date, mealSlot: suggestedSlot } = usePlacement();
  return (
    <Sheet title="Day and meal" onClose={onClose}>
      <DayChooser value={date} onChange={chooseDay}>
        {MEAL_SLOTS.map((slot) => (
          <Button
            key={slot}
            kind={slot === suggestedSlot ? "main" : "outlined"}
            icon={SLOT_ICONS[slot]}
            label={`Log to ${SLOT_NAMES[slot]}`}
            onPress={() => onLog(slot)}
          />
        ))}
      </DayChooser>
    </Sheet>
  );
}
