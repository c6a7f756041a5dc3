import type { ReactNode } from "react";
import type { Doubt, Reading } from "@/domain/goals/goalsForm";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { goalText } from "@/domain/nutrients/nutrientText";
import { Button } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";

interface Props {
  doubt: Doubt;
  onAnswer(reading: Reading): unknown;
  onCancel(): void;
}

export function UnitQuestion({
  doubt: { key, typed, likely },
  onAnswer,
  onCancel,
}: Props): ReactNode {
  const nutrient = NUTRIENTS[key];
  const meant = likely.map(({ text }) => text).join(" or ") || typed.text;
  return (
    <Dialog
      title={`Did you mean ${meant}?`}
      text={`Your ${nutrient.noun} goal would be ${goalText(nutrient, typed.goal)} a day. That is less than a tenth of the starting number, ${goalText(nutrient, nutrient.defaultGoal)}.`}
      confirm={{ kind: "outlined", label: `Keep ${typed.text}`, onPress: () => onAnswer(typed) }}
      onCancel={onCancel}
    >
      {likely.map((reading) => (
        <Button
          key={reading.text}
          label={`Use ${reading.text}${reading.draft.unit === nutrient.unit ? "" : ` (${goalText(nutrient, reading.goal)})`}`}
          onPress={() => onAnswer(reading)}
        />
      ))}
    </Dialog>
  );
}
