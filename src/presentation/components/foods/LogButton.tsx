import { type ReactNode, useCallback, useState } from "react";
import { Keyboard } from "react-native";
import type { Day } from "@/domain/diary/days";
import type { Placement } from "@/domain/diary/entry";
import type { FoodAmount } from "@/domain/diary/recents";
import { Button } from "@/presentation/components/ui/Button";
import { useLogAndReturn } from "@/presentation/hooks/diary/useLogAndReturn";
import { LogSheet } from "./LogSheet";

interface Props extends Placement {
  /** Null while the amount cannot be read. */
  foodAmount: FoodAmount | null;
  onChangeDate(date: Day): void;
  onUnreadable(): void;
}

/** Asks for the day and the meal, then logs. */
export function LogButton({
  foodAmount,
  date,
  mealSlot,
  onChangeDate,
  onUnreadable,
}: Props): ReactNode {
  const [isPlacing, setIsPlacing] = useState(false);
  const close = useCallback(() => setIsPlacing(false), []);
  const log = useLogAndReturn(close);

  function place(): void {
    Keyboard.dismiss();
    if (foodAmount) setIsPlacing(true);
    else onUnreadable();
  }

  return (
    <>
      <Button label="Log" onPress={place} />
      {foodAmount && isPlacing && (
        <LogSheet
          date={date}
          suggestedSlot={mealSlot}
          onChangeDate={onChangeDate}
          onLog={(slot) => log(foodAmount, { date, mealSlot: slot })}
          onClose={close}
        />
      )}
    </>
  );
}
