import { type ReactNode, useState } from "react";
import { success } from "@/core/result";
import type { Source } from "@/domain/breakdown/breakdown";
import {
  allowanceFor,
  measuredQuantity,
  type Preview,
  previewAmount,
} from "@/domain/breakdown/otherAmount";
import { allowanceSentence, previewSentence } from "@/domain/breakdown/sentences";
import { parseNumber } from "@/domain/numbers/numberText";
import { quantityText } from "@/domain/units/quantity";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field, InlineError } from "@/presentation/components/ui/Field";
import { reviseEntries } from "@/presentation/state/diaryActions";
import type { Explained } from "./explained";
import { PreviewTable } from "./PreviewTable";
import { SentenceText } from "./SentenceText";

const FRACTIONS = { None: 0, "¼": 0.25, "½": 0.5, "¾": 0.75 };
const CHOICES = ["None", "¼", "½", "¾", "Other"] as const;

function applyLabel({ partIndex }: Source, { quantity }: Preview): string {
  const subject = partIndex === null ? "entry" : "ingredient";
  return quantity.amount === 0
    ? `Remove this ${subject}`
    : `Change ${subject} to ${quantityText(measuredQuantity(quantity))}`;
}

export function OtherAmount({
  breakdown,
  nutrient,
  source,
}: Explained & { source: Source }): ReactNode {
  const [choice, setChoice] = useState<(typeof CHOICES)[number] | null>(null);
  const [typed, setTyped] = useState("");
  const apply = ({ entry }: Preview): Promise<boolean> =>
    reviseEntries(
      [{ id: source.entry.id, date: source.entry.date, change: () => entry }],
      entry ? "Entry changed." : "Entry deleted.",
    );

  // A fraction keeps the unit that was logged; a typed amount is in grams or mL, like the allowance.
  const { unit } = choice === "Other" ? measuredQuantity(source.quantity) : source.quantity;
  const typedAmount = typed.trim() ? parseNumber(typed) : null;
  const amount =
    choice === "Other"
      ? typedAmount
      : choice && success(source.quantity.amount * FRACTIONS[choice]);
  const preview = amount?.ok
    ? previewAmount(breakdown, source, { amount: amount.value, unit })
    : amount;
  const allowance = allowanceFor(breakdown, source, nutrient.key);

  return (
    <>
      {allowance && <SentenceText sentence={allowanceSentence(allowance, nutrient)} />}
      <AppText type="label">Try another amount</AppText>
      <Choices label="Try another amount" options={CHOICES} value={choice} onChange={setChoice} />
      {choice === "Other" && (
        <Field
          isNumber
          autoFocus
          label={`Amount in ${unit.label}`}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {preview?.ok === false && <InlineError message={preview.message} />}
      {preview?.ok && (
        <>
          <SentenceText
            aria-live="polite"
            sentence={previewSentence(breakdown, source, preview.value, nutrient)}
          />
          <Button label={applyLabel(source, preview.value)} onPress={() => apply(preview.value)} />
          <PreviewTable
            preview={preview.value}
            goals={breakdown.goals}
            slot={source.entry.mealSlot}
          />
        </>
      )}
    </>
  );
}
