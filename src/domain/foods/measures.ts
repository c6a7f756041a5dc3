import { GRAM, measuringUnits, type Quantity, type Unit } from "@/domain/units/quantity";
import type { Portion } from "@shared/foodShapes";
import type { Food, Meal } from "./food";

/** How a food or meal is measured out. */
export interface Measures {
  serving: Quantity;
  units: Unit[];
}

/** USDA's "1 6 oz container" is too easily read as 16 oz. */
const unitOf = ({ label, grams }: Portion): Unit => ({
  kind: "serving",
  label: label.replace(/^1 (?=[\d.]+ )/, "one "),
  grams,
});

export function measuresOf({ fdcId, density, portions }: Food | Meal, serving: Portion): Measures {
  const others = portions.filter(({ label }) => label !== serving.label).map(unitOf);
  const unit = unitOf(serving);
  return {
    // Where USDA has no household portion, people type grams: "30" must not mean thirty times 100 g.
    serving:
      fdcId !== null && others.length === portions.length
        ? { amount: serving.grams, unit: GRAM }
        : { amount: 1, unit },
    units: [unit, ...measuringUnits(density), ...others],
  };
}
