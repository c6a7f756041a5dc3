import { sumBy } from "es-toolkit";
import { entrySalt } from "@/domain/diary/entrySalt";
import {
  adjustmentOf,
  areWeightsBeforeCooking,
  hasIngredients,
  type Part,
} from "@/domain/foods/part";
import { isRecipeSalt, isUsdaDishId } from "@/domain/foods/recipeSalt";
import { spokenName } from "@/domain/names/spokenName";
import { countOf, formatPrecise } from "@/domain/numbers/numberText";
import type { Nutrient, NutrientKey } from "@/domain/nutrients/nutrientTable";
import { amountText, atLeast } from "@/domain/nutrients/nutrientText";
import { gramsText } from "@/domain/units/quantity";
import { type Helping, helpingGrams, partsOf, type Source } from "./sources";

/** The one food that a helping is; none for a dish. */
const foodOf = ({ entry, part }: Helping): Part | undefined =>
  part ?? (hasIngredients(entry) ? undefined : entry.parts[0]);

function originText(helping: Helping): string {
  const [food, { refId, name, parts, adjusted }] = [foodOf(helping), helping.entry];
  if (food?.source === "usda") return `USDA ${food.fdcId}: ${food.name}`;
  if (food) return food.source === "custom" ? "Your own food" : "Plain fluid";
  // A dish's id holds USDA's food code, which outlasts its fdcId.
  const origin = isUsdaDishId(refId)
    ? `USDA food code ${refId.replace(/\D/g, "")}: ${name}`
    : "Your own meal";
  return `Sum of ${countOf(parts.length, "ingredient")}${adjusted ? ", adjusted" : ""} · ${origin}`;
}

const productText = ({ divisor, unit }: Nutrient, per100: number, grams: number): string =>
  `${formatPrecise(per100 / divisor)} ${unit} per ${gramsText(100)} × ${formatPrecise(grams)} g`;

const ADJUSTMENTS = {
  scaled: "to match USDA's total for the dish",
  lessSalt: "for the dish apart from its salt",
  volume: "so as not to exceed the volume drunk",
};

function foodSumText(food: Part, nutrient: Nutrient): string {
  const step = adjustmentOf(food, nutrient.key);
  const isBoiledDown = nutrient.key === "waterMl" && food.fluidShare < 1;
  return [
    productText(nutrient, step?.listed ?? food.per100[nutrient.key] ?? 0, food.grams),
    ...(step ? [`${formatPrecise(step.factor * 100)}% ${ADJUSTMENTS[step.reason]}`] : []),
    ...(isBoiledDown ? [`${formatPrecise(food.fluidShare * 100)}% left after cooking`] : []),
  ].join(" × ");
}

function sumText({ helpings, totals }: Source, nutrient: Nutrient): string {
  const tally = totals[nutrient.key];
  if (
    nutrient.key === "waterMl" &&
    helpings.flatMap(partsOf).every(({ fluidShare }) => fluidShare === 0)
  )
    return "Water in solid food is not counted";
  if (tally.coverage === "none") return `${nutrient.label} is not listed`;
  const food = helpings.length === 1 && foodOf(helpings[0]);
  if (food) return foodSumText(food, nutrient);
  // Several foods have no value of their own: it is their sum over the weight that was logged.
  const grams = sumBy(helpings, helpingGrams);
  return atLeast(tally) + productText(nutrient, (tally.known * 100) / grams, grams);
}

/** The sum that gives a line's figure, to check by hand, and where its values are from. */
export const workingText = (source: Source, nutrient: Nutrient): string =>
  `${sumText(source, nutrient)} · ${originText(source.helpings[0])}`;

/** Heads the lines inside a source. */
export function insideText({ kind, helpings }: Source): string {
  if (helpings.length > 1) return kind === "food" ? "Each time it was logged:" : "Where it was:";
  const [{ entry }] = helpings;
  const whose = isUsdaDishId(entry.refId) && !entry.adjusted ? "USDA's recipe" : "Ingredients";
  const eaten = helpingGrams(helpings[0]);
  if (!areWeightsBeforeCooking(entry.parts, eaten)) return `${whose}:`;
  const raw = sumBy(entry.parts, ({ grams }) => grams);
  return `${whose}, in weights before cooking: ${gramsText(raw)} makes the ${gramsText(eaten)} eaten.`;
}

/** A food that is only itself and salt needs no list of ingredients, unless sodium is the question. */
export function saltedFoodText(
  { kind, helpings }: Source,
  key: NutrientKey,
  sodium: Nutrient,
): string | null {
  const [{ entry }] = helpings;
  const isPair =
    kind === "food" && helpings.length === 1 && entry.parts.length === 2 && !entry.adjusted;
  const salt = isPair && key !== sodium.key && entrySalt(entry);
  const food = entry.parts.find((part) => !isRecipeSalt(part, entry.refId));
  if (!salt || salt.isLeftOut || !food) return null;
  const raw = areWeightsBeforeCooking(entry.parts, helpingGrams(helpings[0]))
    ? ", in weights before cooking"
    : "";
  return `USDA's recipe${raw}: ${spokenName(food)} ${gramsText(food.grams)}, salt ${gramsText(salt.grams)} (${amountText(sodium, salt.sodiumMg)} of sodium).`;
}
