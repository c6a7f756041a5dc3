import { z } from "zod";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { amountText } from "@/domain/nutrients/nutrientText";
import {
  fluidOunce,
  gramsOf,
  millilitre,
  type Quantity,
  quantityText,
  unitSchema,
} from "@/domain/units/quantity";

/** Kept as typed, so that an 8 fl oz glass does not become 236.59 mL. */
export const glassSchema = z.object({ amount: z.number().positive(), unit: unitSchema });

/** Each in the round figure that its unit's users know it by. */
const SIZES = [
  { name: "Sip", mL: 30, flOz: 1 },
  { name: "Half cup", mL: 120, flOz: 4 },
  { name: "Teacup", mL: 180, flOz: 6 },
  { name: "Mug", mL: 350, flOz: 12 },
  { name: "Bottle", mL: 500, flOz: 16.9 },
];

export const fluidSizes = (fluid: Nutrient): { name: string; quantity: Quantity }[] =>
  SIZES.map(({ name, mL, flOz }) => ({
    name,
    quantity:
      fluid.unit === "fl oz"
        ? { amount: flOz, unit: fluidOunce(1) }
        : { amount: mL, unit: millilitre(1) },
  }));

/** Plain fluid in the unit that the user chose to see, after any household measure that it was typed in. */
export function fluidText(quantity: Quantity, fluid: Nutrient): string {
  const [typed, shown] = [quantityText(quantity), amountText(fluid, gramsOf(quantity))];
  return quantity.unit.kind === "mL" || typed.endsWith(fluid.unit) ? shown : `${typed} · ${shown}`;
}
