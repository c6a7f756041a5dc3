import { once } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { portionQuantity, unitsFor } from "@/domain/units/foodUnits";
import { GRAM, type Quantity, type Unit } from "@/domain/units/quantity";
import type { Portion } from "@shared/foodShapes";
import type { Food, Meal } from "./food";

/** How a food or meal is measured out. */
export interface Measures {
  serving: Quantity;
  units: Unit[];
}

function measure({ fdcId, density, portions }: Food | Meal, serving: Portion): Measures {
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

/** Search asks again for every result of every query. An item's serving follows from the item. */
const measurerOf = oncePerObject((item: Food | Meal) =>
  once((serving: Portion) => measure(item, serving)),
);

export const measuresOf = (item: Food | Meal, serving: Portion): Measures =>
  measurerOf(item)(serving);
