import { sortBy, uniqBy } from "es-toolkit";
import type { FoodFacts, Portion } from "../_shared/foodShapes.ts";
import { isVolume } from "../_shared/unitTable.ts";
import type { Consistency } from "./liquids.ts";
import type { UsdaDetails, UsdaFood } from "./usdaShapes.ts";
import { isUnusual, referenceHelping, surveyHelping } from "./usualHelping.ts";
import { densityOf, measureOf } from "./volumes.ts";

type Serving = Pick<FoodFacts, "servingG" | "servingLabel" | "portions" | "density">;

const MOST_PORTIONS = 8;
const BY_WEIGHT: Portion = { label: "100 g", grams: 100 };
const TYPICAL_WEIGHT = "Quantity not specified";

/** Aids for the people who code USDA's surveys. */
const FOR_CODERS = /guideline|(surface|cubic|linear) inch|\(with ice\)/i;
/** The app offers these for every food or fluid anyway. */
const IN_THE_UNIT_TABLE = /^1 (oz(, cooked)?|lb|fl oz( \((no ice|NFS)\))?)$/;

function servingOf(all: Portion[], usual: Portion | undefined, consistency: Consistency): Serving {
  const serving = usual ?? BY_WEIGHT;
  const density = densityOf(all, consistency);
  const offered = all.filter(({ label }) => !FOR_CODERS.test(label));
  // A solid's cup and spoons are all worked out from this one.
  const volume = density ? undefined : offered.find((portion) => isVolume(measureOf(portion)));
  const listed = uniqBy(
    [
      ...(usual ? [usual] : []),
      ...offered.filter((portion) => portion === volume || !IN_THE_UNIT_TABLE.test(portion.label)),
    ],
    ({ label }) => label,
  );
  const kept = sortBy(listed, [
    ({ label }) => Number(label !== usual?.label && label !== volume?.label),
    ({ label }) => Number(isUnusual(label)),
  ]).slice(0, MOST_PORTIONS);
  return {
    servingG: serving.grams,
    servingLabel: serving.label,
    portions: listed.filter((portion) => kept.includes(portion)),
    density,
  };
}

/** On its own, "2 cherries" or "3 sandwiches" would be another food. */
function unmistakable(label: string, description: string): string {
  const food = /^(tomato|cookie|cracker)e?s?,/.exec(description.toLowerCase())?.[1];
  return food ? label.replace(/(cherry|sandwich)$/, `$& ${food}`) : label;
}

/** FNDDS. */
export function surveyServing(
  { description, foodMeasures }: UsdaFood,
  consistency: Consistency,
): Serving {
  const weighed = sortBy(foodMeasures, [({ rank }) => rank ?? 0])
    .map(({ disseminationText: label, gramWeight }) => ({
      label: unmistakable(label, description),
      grams: gramWeight ?? 0,
    }))
    .filter(({ label, grams }) => label && grams > 0);
  const typical = weighed.find(({ label }) => label.startsWith(TYPICAL_WEIGHT));
  const named = weighed.filter(({ label }) => !label.startsWith(TYPICAL_WEIGHT));
  // USDA also weighs mash by the potato, which nobody can count.
  const helpings = /^Potato, mashed/.test(description) ? named.filter(measureOf) : named;
  return servingOf(named, surveyHelping(helpings, typical?.grams), consistency);
}

function labelOf({
  amount,
  measureUnit,
  modifier,
  portionDescription,
}: UsdaDetails["foodPortions"][number]): string {
  const unit = measureUnit?.name.replace("undetermined", "").replace("RACC", "serving");
  return `${amount} ${[unit, portionDescription, modifier].filter(Boolean).join(", ") || "portion"}`;
}

/** SR Legacy and Foundation, whose first portion is often odd: for a banana, a mashed cup. */
export function referenceServing(
  foodPortions: UsdaDetails["foodPortions"],
  food: { name: string; category: string; consistency: Consistency },
): Serving {
  const named = sortBy(foodPortions, [({ sequenceNumber }) => sequenceNumber ?? 0])
    .filter(({ amount, gramWeight }) => amount && gramWeight)
    .map((portion) => ({ label: labelOf(portion), grams: portion.gramWeight ?? 0 }));
  return servingOf(named, referenceHelping(named, food), food.consistency);
}
