import { z } from "zod";
import { oncePerObject } from "@/core/oncePerObject";
import type { Loggable } from "@/domain/foods/loggable";
import {
  type Makeup,
  MOST_PARTS,
  type Part,
  partSchema,
  partsTotals,
  plainFluid,
  scaleMakeup,
  scaleParts,
} from "@/domain/foods/part";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { isComplete, sumTotals, type Totals } from "@/domain/nutrients/tally";
import { gramsOf, millilitre, type Quantity, unitSchema } from "@/domain/units/quantity";
import { nutrientsSchema } from "@shared/foodShapes";
import { daySchema } from "./days";
import { MEAL_SLOTS } from "./mealSlots";

export const DEFAULT_GLASS: Quantity = { amount: 250, unit: millilitre(1) };

export const entrySchema = z.object({
  id: z.string(),
  date: daySchema,
  mealSlot: z.enum(MEAL_SLOTS),
  refType: z.enum(["food", "meal", "fluid"]),
  refId: z.string().nullable(),
  name: z.string(),
  amount: z.number().positive(),
  unit: unitSchema.shape.kind,
  unitLabel: z.string(),
  unitGrams: z.number().positive(),
  grams: z.number().nullable(),
  fluidMl: z.number().nullable(),
  density: z.number().positive().nullable(),
  parts: z.array(partSchema).min(1),
  /** What was taken out, weighed per gram of the entry so that it follows any change of amount. */
  leftOut: z.array(partSchema).default([]),
  snapshot: nutrientsSchema,
  /** An ingredient was changed after logging. */
  adjusted: z.boolean(),
  createdAt: z.string(),
});

export type LogEntry = z.infer<typeof entrySchema>;
export type Placement = Pick<LogEntry, "date" | "mealSlot">;
type Identity = Placement & Pick<LogEntry, "id" | "createdAt">;

export const quantityOf = ({ amount, unit, unitLabel, unitGrams }: LogEntry): Quantity => ({
  amount,
  unit: { kind: unit, label: unitLabel, grams: unitGrams },
});

const totalsOfParts = oncePerObject(partsTotals);

export const entryTotals = ({ parts }: LogEntry): Totals => totalsOfParts(parts);

export const totalsOf = (entries: readonly LogEntry[]): Totals =>
  sumTotals(entries.map(entryTotals));

/** Removed and replaced ingredients and left-out salt, at the entry's present amount. */
export const leftOutParts = (entry: LogEntry): Part[] =>
  scaleParts(entry.leftOut, gramsOf(quantityOf(entry)));

export const makeupOf = (entry: LogEntry): Makeup => ({
  parts: entry.parts,
  leftOut: leftOutParts(entry),
});

type Unmeasured = Identity & Pick<LogEntry, "refType" | "refId" | "name" | "density" | "adjusted">;

export function measured(
  entry: Unmeasured,
  quantity: Quantity,
  { parts, leftOut }: Makeup,
): LogEntry {
  const totals = partsTotals(parts);
  const isFluid = entry.refType === "fluid";
  return {
    ...entry,
    amount: quantity.amount,
    unit: quantity.unit.kind,
    unitLabel: quantity.unit.label,
    unitGrams: quantity.unit.grams,
    grams: isFluid ? null : gramsOf(quantity),
    fluidMl: isFluid ? gramsOf(quantity) : null,
    parts,
    leftOut: scaleParts(leftOut.slice(-MOST_PARTS), 1 / gramsOf(quantity)),
    snapshot: perNutrient((key) => (isComplete(totals[key]) ? totals[key].known : null)),
  };
}

export const partsFor = (item: Loggable, quantity: Quantity): Part[] =>
  scaleParts(item.parts, gramsOf(quantity) / item.partsWeightG);

export function newEntry(identity: Identity, item: Loggable, quantity: Quantity): LogEntry {
  const { refType, id: refId, name, density } = item;
  return measured(
    { ...identity, refType, refId, name, density, adjusted: false },
    quantity,
    scaleMakeup(item, gramsOf(quantity) / item.partsWeightG),
  );
}

export function newFluidEntry(identity: Identity, quantity = DEFAULT_GLASS): LogEntry {
  const water = plainFluid(gramsOf(quantity));
  return measured(
    { ...identity, name: water.name, density: 1, refType: "fluid", refId: null, adjusted: false },
    quantity,
    { parts: [water], leftOut: [] },
  );
}

/** Rescales the stored parts. The food itself is never read again. */
export const withQuantity = (entry: LogEntry, quantity: Quantity): LogEntry =>
  measured(
    entry,
    quantity,
    scaleMakeup(makeupOf(entry), gramsOf(quantity) / gramsOf(quantityOf(entry))),
  );
