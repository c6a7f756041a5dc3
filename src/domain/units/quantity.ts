import { round } from "es-toolkit";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import type { Named } from "@/domain/names/named";
import { TOLERANCE } from "@/domain/numbers/fields";
import { formatFraction, formatLoose } from "@/domain/numbers/numberText";
import { isVolume, type Measure, MEASURES } from "@shared/unitTable";
import { countedName } from "./countedName";
import { readLabel } from "./portionLabel";

/** A portion or a household measure is a `serving` with its label, such as "1 slice" or "1 oz". */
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

const LEAST_GRAMS = 0.1;
export const MOST_AMOUNT = 5000;
const LEAST_ML = 1;

/** A volume needs the food's density, in grams per mL. */
export function unitOf(measure: Measure, density = 1): Unit {
  const grams = MEASURES[measure].size * density;
  return measure === "g" || measure === "mL"
    ? { kind: measure, label: measure, grams }
    : { kind: "serving", label: `1 ${measure}`, grams };
}

export const GRAM = unitOf("g");

export const millilitre = (density: number): Unit => unitOf("mL", density);

export const fluidOunce = (density: number): Unit => unitOf("fl oz", density);

/** For plain fluid, which is no food. */
export const FLUID_UNITS = [millilitre(1), fluidOunce(1), unitOf("cup")];

export const gramsOf = ({ amount, unit }: Quantity): number => amount * unit.grams;

export const gramsText = (grams: number): string => `${formatLoose(grams)} g`;

/** Millilitres, and any measure of plain fluid, count by volume; the rest by weight. */
export function withinLimits(quantity: Quantity): Result<Quantity> {
  const { amount, unit } = quantity;
  const { measure } = readLabel(unit.label);
  const isPlainFluid = measure && isVolume(measure) && unit.grams === MEASURES[measure].size;
  const [least, slack, base] =
    unit.kind === "mL" || isPlainFluid ? [LEAST_ML, 0, "mL"] : [LEAST_GRAMS, TOLERANCE, "g"];
  const size = unit.kind === "mL" ? amount : gramsOf(quantity);
  if (size >= least - slack && size <= MOST_AMOUNT + slack) return success(quantity);
  const inBase = unit.kind === "serving" ? `That is ${formatLoose(size)} ${base}. ` : "";
  return failure(
    `${inBase}The amount must be between ${formatLoose(least)} and ${formatLoose(MOST_AMOUNT)} ${base}.`,
  );
}

/** "2 slices, toasted" as "2", "slices" and ", toasted". */
export function quantityWords({ amount, unit }: Quantity): {
  number: string;
  isPlural: boolean;
  name: string;
  note: string;
} {
  const { count, one, many, note } = readLabel(unit.label);
  const total = amount * count;
  const isPlural = round(total, 2) > 1;
  const number = unit.kind === "serving" ? formatFraction(total) : formatLoose(total);
  return { number, isPlural, name: isPlural ? many : one, note };
}

/** "2 eggs", "½ cup", "3 oz". With the food, "1 large" is "1 large banana". */
export function quantityText(quantity: Quantity, food?: Named): string {
  const { number, isPlural, name, note } = quantityWords(quantity);
  const counted = food && countedName(readLabel(quantity.unit.label), food, isPlural);
  return `${number} ${counted ?? name}${note}`;
}

/** The portion as typed, and its weight where that says something more. */
export function portionText(quantity: Quantity, food?: Named): string {
  const [typed, weight] = [quantityText(quantity, food), gramsText(gramsOf(quantity))];
  return typed === weight ? typed : `${typed} · ${weight}`;
}
