import type { ReactNode } from "react";
import type { Doubt } from "@/domain/foods/labelChecks";
import type { NutrientDraft } from "@/domain/nutrients/nutrientDraft";
import { Button } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";

interface Props {
  doubt: Doubt;
  /** Null goes back to the form. */
  onAnswer(meant: NutrientDraft | null): unknown;
}

export function DoubtDialog({
  doubt: { question, reason, inGrams, asTyped },
  onAnswer,
}: Props): ReactNode {
  return (
    <Dialog
      title={question}
      text={reason}
      confirm={{ kind: "outlined", label: asTyped.label, onPress: () => onAnswer(asTyped.draft) }}
      onCancel={() => onAnswer(null)}
    >
      {inGrams.map(({ label, draft }, index) => (
        <Button
          key={label}
          kind={index === 0 ? "main" : "outlined"}
          label={label}
          onPress={() => onAnswer(draft)}
        />
      ))}
    </Dialog>
  );
}
