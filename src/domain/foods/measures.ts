import { portionQuantity, unitsFor } from "@/domain/units/foodUnits";
import { GRAM, type Quantity, type Unit } from "@/domain/units/quantity";
import type { Portion } from "@shared/foodShapes";
import type { Food, Meal } from "./food";

/** How a food or meal is measured out. */
export interface Measures {
  serving: Quantity;
  units: Unit[];
}

export function measuresOf({ fdcId, density, portions }: Food | Meal, serving: Portion): Measures {
  const others = portions.filter(({ label }) => label !== serving.label);
  // Where USDA has no household portion, people type grams: "30" must not mean thirty times 100 g.
  if (fdcId !== null && others.length === portions.length)
    return {
      serving: { amount: serving.grams, unit: GRAM },
      units: unitsFor({ density, portions }),
    };
  return {
    serving: portionQuantity(serving, density),
    units: unitsFor({ density, portions: [serving, ...others] }),
  };
}
