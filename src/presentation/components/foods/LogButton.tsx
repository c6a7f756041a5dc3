import { type ReactNode, useCallback, useState } from "react";
import { Keyboard } from "react-native";
import type { FoodAmount } from "@/domain/diary/recents";
import { Button } from "@/presentation/components/ui/Button";
import { useLogAndReturn } from "@/presentation/hooks/diary/useLogAndReturn";
import { LogSheet } from "./LogSheet";

interface Props {
  /** Null while the amount cannot be read. */
  foodAmount: FoodAmount | null;

  onUnreadable(): void;
}

/** Asks for the day and the meal, then logs. */
export function LogButton({
  foodAmount,

  onUnreadable,
}: Props): ReactNode {
  const [isPlacing, setIsPlacing] = useState(false);
  const close = useCallback(() => setIsPlacing(false), []);
  const log = useLogAndReturn();

  function place(): void {
    Keyboard.dismiss();
    if (foodAmount) setIsPlacing(true);
    else onUnreadable();
  }

  return (
    <>
      <Button label="Log" onPress={place} />
      {foodAmount && isPlacing && (
        <LogSheet onLog={(slot) => log(foodAmount, slot).then(close)} onClose={close} />
      )}
    </>
  );
}
