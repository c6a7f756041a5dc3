import { uniq } from "es-toolkit";
import { splitNumber } from "@/domain/numbers/numberText";
import {
  fluidOunce,
  GRAM,
  gramsOf,
  millilitre,
  type Quantity,
  quantityText,
  type Unit,
  unitOf,
} from "@/domain/units/quantity";
import type { QuantityDraft } from "@/domain/units/quantityDraft";
import { asFluid, type Measure, measureSpelled } from "@shared/unitTable";
import type { Food } from "./food";

// A label gives no density, so its mL counts as a gram.
const [OUNCE, MILLILITRE, FLUID_OUNCE] = [unitOf("oz"), millilitre(1), fluidOunce(1)];

export const SERVING_UNITS = [GRAM, OUNCE, MILLILITRE, FLUID_OUNCE];

/** Cups and spoons choose nothing, since a cup of cereal is not 237 g. */
const CHOSEN_BY: Partial<Record<Measure, Unit>> = {
  g: GRAM,
  kg: GRAM,
  oz: OUNCE,
  lb: OUNCE,
  mL: MILLILITRE,
  cL: MILLILITRE,
  dL: MILLILITRE,
  L: MILLILITRE,
  "fl oz": FLUID_OUNCE,
};

export type OwnServing = Pick<Food, "servingG" | "servingLabel" | "servingUnit">;

export const isPoured = ({ label }: Unit): boolean =>
  label === MILLILITRE.label || label === FLUID_OUNCE.label;

export const metricUnit = (unit: Unit): Unit => (isPoured(unit) ? MILLILITRE : GRAM);

/** A unit typed after the number is chosen. */
export function typedServing(
  text: string,
  { unit }: QuantityDraft,
  isDrink: boolean,
): QuantityDraft {
  const typed = measureSpelled(splitNumber(text).words);
  const measure = typed && (isDrink || isPoured(unit) ? asFluid(typed) : typed);
  return { text, unit: (measure && CHOSEN_BY[measure]) ?? unit };
}

/** "30 g", or "8 fl oz, 236.6 mL". */
export function servingText(serving: Quantity): string {
  const metric = { amount: gramsOf(serving), unit: metricUnit(serving.unit) };
  return uniq([serving, metric].map((quantity) => quantityText(quantity))).join(", ");
}

/** Ounces are stored as g or mL, and live on in the label. */
export const storedServing = (serving: Quantity): OwnServing => ({
  servingG: gramsOf(serving),
  servingUnit: isPoured(serving.unit) ? "mL" : "g",
  servingLabel:
    serving.unit.kind === "serving" ? `1 serving (${servingText(serving)})` : servingText(serving),
});

export function servingAsTyped({ servingG, servingUnit, servingLabel }: OwnServing): Quantity {
  const [metric, ounce] = servingUnit === "mL" ? [MILLILITRE, FLUID_OUNCE] : [GRAM, OUNCE];
  const unit = servingLabel.includes("oz") ? ounce : metric;
  return { amount: servingG / unit.grams, unit };
}
