import { countOf, formatPrecise } from "@/domain/numbers/numberText";
import type { Nutrient, NutrientKey } from "@/domain/nutrients/nutrientTable";
import { amountText, atLeast } from "@/domain/nutrients/nutrientText";
import { gramsOf, gramsText } from "@/domain/units/quantity";
import type { Source } from "./breakdown";

/** A ready-made dish's id holds USDA's food code, which outlasts its fdcId. */
const READY_MADE_ID = /^fndds-(\d+)$/;

function originText({ part, entry }: Source): string {
  if (part)
    return { usda: `USDA ${part.fdcId}`, custom: "Your own food", fluid: "Plain fluid" }[
      part.source
    ];
  const foodCode = entry.refId?.match(READY_MADE_ID)?.[1];
  const sum = `Sum of ${countOf(entry.parts.length, "ingredient")}${entry.adjusted ? ", adjusted" : ""}`;
  return `${sum} · ${foodCode ? `USDA food code ${foodCode}` : "Your own meal"}`;
}

/** A dish has no value of its own: it is its ingredients' sum over the weight that was logged. */
const per100Of = ({ part, totals, quantity }: Source, key: NutrientKey): number =>
  part?.per100[key] ?? (totals[key].known * 100) / gramsOf(quantity);

function sumText(source: Source, nutrient: Nutrient): string {
  const { part, entry, quantity } = source;
  const [tally, isFluid] = [source.totals[nutrient.key], nutrient.key === "waterMl"];
  if (isFluid && (part ? [part] : entry.parts).every(({ fluidShare }) => fluidShare === 0))
    return "Water in solid food is not counted";
  if (tally.coverage === "none") return `${nutrient.label} is not listed`;

  const per100 = per100Of(source, nutrient.key);
  const value =
    nutrient.divisor === 1
      ? `${formatPrecise(per100)} ${nutrient.unit}`
      : amountText(nutrient, per100);
  const kept =
    isFluid && part && part.fluidShare < 1
      ? ` × ${formatPrecise(part.fluidShare * 100)}% left after cooking`
      : "";
  return `${atLeast(tally)}${value} per ${gramsText(100)} × ${formatPrecise(gramsOf(quantity))} g${kept}`;
}

/** The sum that gives a line's figure, to check by hand, and where its values are from. */
export const workingText = (source: Source, nutrient: Nutrient): string =>
  `${sumText(source, nutrient)} · ${originText(source)}`;
