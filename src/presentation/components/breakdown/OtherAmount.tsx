import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import type { Result } from "@/core/result";
import { type AmountChange, changeOn, wholeQuantity } from "@/domain/breakdown/changes";
import { allowanceSentence } from "@/domain/breakdown/changeText";
import { allowanceFor, amountChange, typedAmountChange } from "@/domain/breakdown/otherAmount";
import type { Source } from "@/domain/breakdown/sources";
import { isToReach } from "@/domain/goals/goals";
import { readLabel } from "@/domain/units/portionLabel";
import type { Quantity, Unit } from "@/domain/units/quantity";
import { draftOf } from "@/domain/units/quantityDraft";
import { AppText } from "@/presentation/components/ui/AppText";
import { Choices } from "@/presentation/components/ui/Choices";
import { Field, InlineError } from "@/presentation/components/ui/Field";
import { type Explained, useWorkbench } from "./explained";
import { SentenceText } from "./SentenceText";

const SMALLER = { None: 0, "¼": 0.25, "½": 0.5, "¾": 0.75, Other: null };
/** For a goal to reach, which is never offered a cut. */
const LARGER = { "1¼": 1.25, "1½": 1.5, Double: 2, Other: null };
const SHARES = { ...SMALLER, ...LARGER };
type Choice = keyof typeof SHARES;

/** What was typed or tapped, and the share that it put on trial, if it was taken. */
interface Attempt {
  text?: string;
  share?: number;
  whole?: Quantity;
  refusal?: string;
}

/** "3 pieces" and "1 medium" name no one thing to count. */
function unitInPlural({ label }: Unit): string {
  const { count, many, nouns, measure } = readLabel(label);
  return count === 1 && (measure || nouns.length > 0) ? many : `portions of ${label}`;
}

export function OtherAmount({
  breakdown,
  nutrient,
  source,
}: Explained & { source: Source }): ReactNode {
  const { trial } = useWorkbench();
  const choices = Object.keys(
    isToReach(breakdown.goals, nutrient.key) ? LARGER : SMALLER,
  ) as Choice[];
  const share = changeOn(trial.changes, source.helpings, "amount")?.share;
  const whole = wholeQuantity(trial.changes, source);
  const [lastAttempt, setAttempt] = useState<Attempt>({});
  // Once the trial has moved on, by being cleared, applied or given another food, the attempt is history.
  const { text, refusal }: Attempt =
    lastAttempt.share === share && isEqual(lastAttempt.whole, whole) ? lastAttempt : {};
  const named = text === undefined ? choices.find((choice) => SHARES[choice] === share) : undefined;
  const chosen = named ?? (share === undefined && text === undefined ? null : "Other");

  function attempt(change: Result<AmountChange> | null, typed?: string): void {
    if (change?.ok) trial.add(change.value);
    else trial.drop({ kind: "amount", source });
    setAttempt({
      text: typed,
      whole,
      ...(change?.ok ? { share: change.value.share } : { refusal: change?.message }),
    });
  }

  function choose(choice: Choice): void {
    if (choice === chosen) attempt(null);
    else if (choice === "Other") attempt(null, "");
    else attempt(amountChange(source, SHARES[choice]));
  }

  const { amount, unit } = whole;
  const allowance = allowanceFor(breakdown, source, nutrient.key);
  return (
    <>
      <AppText type="label">Try another amount</AppText>
      {allowance && <SentenceText sentence={allowanceSentence(allowance, nutrient)} />}
      <Choices label="Try another amount" options={choices} value={chosen} onChange={choose} />
      {chosen === "Other" && (
        <Field
          isNumber
          autoFocus={text === ""}
          label={`Amount in ${unitInPlural(unit)}`}
          value={text ?? draftOf({ amount: amount * (share ?? 1), unit }).text}
          error={refusal}
          onChangeText={(typed) =>
            attempt(typed.trim() ? typedAmountChange(source, typed, trial.changes) : null, typed)
          }
        />
      )}
      {refusal && chosen !== "Other" ? <InlineError message={refusal} /> : null}
    </>
  );
}
