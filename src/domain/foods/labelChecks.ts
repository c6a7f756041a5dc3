import { formatLoose, parseNumber } from "@/domain/numbers/numberText";
import type { NutrientDraft } from "@/domain/nutrients/nutrientDraft";
import {
  isMineral,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
} from "@/domain/nutrients/nutrientTable";
import { amountText } from "@/domain/nutrients/nutrientText";
import { type NutrientUnit, sizeOf } from "@/domain/nutrients/nutrientUnits";
import { gramsOf, type Quantity, quantityText } from "@/domain/units/quantity";
import { type CustomFoodDraft, labelGrams } from "./customFoodDraft";

/** Fat has 9, and a label may round a small serving's calories up by 5. */
const MOST_KCAL = { perGram: 9.5, rounding: 5 };
/** A label calls 8 fl oz 240 mL, and spirits are lighter than water. */
const MOST_ML_PER_GRAM = 1.1;
/** Labels give sodium in whole milligrams, and round less than 5 to 0. */
const LEAST_LISTED_SODIUM_MG = 5;
const MOST_SALT_G = 100;

/** Why that much of a food cannot hold `value`, if it cannot. */
export function whyImpossible(key: NutrientKey, value: number, food: Quantity): string | undefined {
  const { noun, unit } = NUTRIENTS[key];
  const [grams, amount] = [gramsOf(food), quantityText(food)];
  const typed = `${formatLoose(value)} ${unit}`;
  if (key === "kcal") {
    return value > grams * MOST_KCAL.perGram + MOST_KCAL.rounding
      ? `${typed} is more than ${amount} of pure fat has. Check the amount that it is for, and whether the label says kJ.`
      : undefined;
  }
  const most = grams * (key === "waterMl" ? MOST_ML_PER_GRAM : sizeOf(key, "g"));
  const excess = key === "waterMl" ? `${amount} can hold` : `the food weighs (${amount})`;
  return value > most
    ? `${typed} of ${noun} is more than ${excess}. Check the figure, and the amount that it is for.`
    : undefined;
}

interface Reading {
  label: string;
  draft: NutrientDraft;
}

/** A bare figure that stands under milligrams, but looks like grams. */
export interface Doubt {
  key: NutrientKey;
  question: string;
  reason: string;
  /** The likeliest first. */
  inGrams: Reading[];
  asTyped: Reading;
}

const looksLikeGrams = (key: NutrientKey, value: number): boolean =>
  key === "sodiumMg"
    ? value < LEAST_LISTED_SODIUM_MG || (value < MOST_SALT_G && !Number.isInteger(value))
    : value < 1;

function doubtAbout(key: NutrientKey, field: NutrientDraft, labelG: number): Doubt[] {
  const bare = parseNumber(field.text);
  if (!bare.ok || field.unit !== "mg" || field.exact !== undefined) return [];
  const { value } = bare;
  if (value === 0 || value > labelG || !looksLikeGrams(key, value)) return [];

  const { noun } = NUTRIENTS[key];
  const figure = field.text.trim();
  const reading = (unit: NutrientUnit, of: string): Reading => ({
    label: `${figure} g of ${of}`,
    draft: { text: field.text, unit },
  });
  const [unit, of] = key === "sodiumMg" ? (["g salt", "salt"] as const) : (["g", noun] as const);
  const likeliest = reading(unit, of);
  const counted = amountText(NUTRIENTS[key], value * sizeOf(key, unit));
  return [
    {
      key,
      question: `Did you mean ${likeliest.label}?`,
      reason: `You entered ${figure} mg of ${noun}, but ${likeliest.label} counts as ${counted}. Which does the label say?`,
      inGrams: unit === "g" ? [likeliest] : [likeliest, reading("g", noun)],
      asTyped: { label: `Keep ${figure} mg`, draft: { ...field, text: `${figure} mg` } },
    },
  ];
}

/** The first thing to ask about before saving, if there is one. */
export function doubtIn(draft: CustomFoodDraft): Doubt | undefined {
  const labelG = labelGrams(draft);
  if (!labelG.ok) return undefined;
  return NUTRIENT_KEYS.filter(isMineral).flatMap((key) =>
    doubtAbout(key, draft[key], labelG.value),
  )[0];
}
