import { round } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { decimalsFor, parseNumber, splitNumber, toFieldText } from "@/domain/numbers/numberText";
import { measureSpelled } from "@shared/unitTable";
import { isPortion, quantityIn } from "./foodUnits";
import { readLabel, singular } from "./portionLabel";
import { type Quantity, type Unit, withinLimits } from "./quantity";

/** A quantity field's contents. Until the user types, `exact` holds the amount that `text` rounds. */
export interface QuantityDraft {
  text: string;
  unit: Unit;
  exact?: number;
}

const MOST_TYPED_DECIMALS = 3;
const LONGEST_UNIT = 30;

/** An amount that somebody could have typed is shown whole; one from a recipe or a conversion is rounded. */
export const draftOf = ({ amount, unit }: Quantity): QuantityDraft => ({
  text: toFieldText(
    amount === round(amount, MOST_TYPED_DECIMALS) ? amount : round(amount, decimalsFor(amount)),
  ),
  unit,
  exact: amount,
});

const isPortionCalled = (words: string, { label }: Unit): boolean =>
  words.length <= LONGEST_UNIT &&
  !measureSpelled(words) &&
  words
    .toLowerCase()
    .split(" ")
    .every((word) => readLabel(label).words.includes(singular(word)));

/** A unit typed after the number, as in "8 oz" or "2 slices", is chosen. */
export function withText({ unit }: QuantityDraft, text: string, units: Unit[]): QuantityDraft {
  const { words } = splitNumber(text);
  const measure = measureSpelled(words);
  if (!words || (measure === "cup" && readLabel(unit.label).measure === measure))
    return { text, unit };
  const named = measure
    ? quantityIn(units, 1, measure)?.unit
    : [unit, ...units].find((each) => isPortionCalled(words, each));
  return { text, unit: named ?? unit };
}

/** A number that the user typed stays. Otherwise a portion means one of it, and a measure converts. */
export function withUnit({ text, exact, unit: before }: QuantityDraft, unit: Unit): QuantityDraft {
  const isTyped = exact === undefined && text.trim() !== "";
  if (isPortion(unit) && !isTyped) return draftOf({ amount: 1, unit });
  if (exact !== undefined) return draftOf({ amount: exact * (before.grams / unit.grams), unit });
  const { digits, words } = splitNumber(text);
  return { text: words ? digits : text, unit };
}

function typedAmount({ text, unit }: QuantityDraft): Result<number> {
  const { digits, words } = splitNumber(text);
  const number = parseNumber(words ? digits : text);
  if (!number.ok || !words) return number;
  const { measure, count } = readLabel(unit.label);
  const amount = isPortionCalled(words, unit) ? number : parseNumber(text, measure);
  return amount.ok
    ? success(amount.value / count)
    : failure(
        `This cannot be measured in “${words.slice(0, LONGEST_UNIT)}”. Choose one of the units.`,
      );
}

export function parseQuantity(draft: QuantityDraft): Result<Quantity> {
  const amount = draft.exact === undefined ? typedAmount(draft) : success(draft.exact);
  return amount.ok ? withinLimits({ amount: amount.value, unit: draft.unit }) : amount;
}
