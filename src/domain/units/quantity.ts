import { round } from "es-toolkit";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { TOLERANCE } from "@/domain/numbers/fields";
import { decimalsFor, formatLoose, parseNumber, toFieldText } from "@/domain/numbers/numberText";

export const unitSchema = z.object({
  kind: z.enum(["g", "mL", "serving"]),
  label: z.string(),
  /** The weight of one of this unit. */
  grams: z.number().positive(),
});

export type Unit = z.infer<typeof unitSchema>;

export interface Quantity {
  amount: number;
  unit: Unit;
}

/** A quantity field's contents. Until the user types, `exact` holds the amount that `text` rounds. */
export interface QuantityDraft {
  text: string;
  unit: Unit;
  exact?: number;
}

export const GRAM: Unit = { kind: "g", label: "g", grams: 1 };
const LEAST_GRAMS = 0.1;
export const MOST_AMOUNT = 5000;
const LEAST_ML = 1;
const MOST_TYPED_DECIMALS = 3;

export const millilitre = (density: number): Unit => ({ kind: "mL", label: "mL", grams: density });

export const measuringUnits = (density: number | null): Unit[] =>
  density ? [GRAM, millilitre(density)] : [GRAM];

export const gramsOf = ({ amount, unit }: Quantity): number => amount * unit.grams;

export const gramsText = (grams: number): string => `${formatLoose(grams)} g`;

/** Limits apply in the unit typed; servings count by their grams. */
export function withinLimits(quantity: Quantity): Result<Quantity> {
  const { amount, unit } = quantity;
  const most = formatLoose(MOST_AMOUNT);
  if (unit.kind === "mL") {
    return amount >= LEAST_ML && amount <= MOST_AMOUNT
      ? success(quantity)
      : failure(`The amount must be between ${LEAST_ML} and ${most} mL.`);
  }
  const grams = gramsOf(quantity);
  if (grams >= LEAST_GRAMS - TOLERANCE && grams <= MOST_AMOUNT + TOLERANCE)
    return success(quantity);
  const weight = unit.kind === "serving" ? `That is ${gramsText(grams)}. ` : "";
  return failure(`${weight}The amount must be between ${formatLoose(LEAST_GRAMS)} and ${most} g.`);
}

/** An amount that somebody could have typed is shown whole; one from a recipe or a conversion is rounded. */
export const draftOf = ({ amount, unit }: Quantity): QuantityDraft => ({
  text: toFieldText(
    amount === round(amount, MOST_TYPED_DECIMALS) ? amount : round(amount, decimalsFor(amount)),
  ),
  unit,
  exact: amount,
});

/** A number the user typed stays as typed; one we filled in is converted. */
export const withUnit = (draft: QuantityDraft, unit: Unit): QuantityDraft =>
  draft.exact === undefined
    ? { ...draft, unit }
    : draftOf({ amount: (draft.exact * draft.unit.grams) / unit.grams, unit });

export function parseQuantity({ text, unit, exact }: QuantityDraft): Result<Quantity> {
  const amount = exact === undefined ? parseNumber(text) : success(exact);
  return amount.ok ? withinLimits({ amount: amount.value, unit }) : amount;
}

export function quantityText({ amount, unit }: Quantity): string {
  if (unit.kind !== "serving") return `${formatLoose(amount)} ${unit.label}`;
  return amount === 1 ? unit.label : `${formatLoose(amount)} × ${unit.label}`;
}

/** The portion as typed, and its weight where that says something more. */
export function portionText(quantity: Quantity): string {
  const [typed, weight] = [quantityText(quantity), gramsText(gramsOf(quantity))];
  return typed === weight ? typed : `${typed} · ${weight}`;
}
