import { isEqual, pick } from "es-toolkit";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { parsedField, TOLERANCE, valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose } from "@/domain/numbers/numberText";
import { parseNutrient } from "@/domain/nutrients/nutrientDraft";
import {
  isMineral,
  type NutrientKey,
  NUTRIENTS,
  perNutrient,
} from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { gramsOf, type Quantity } from "@/domain/units/quantity";
import { parseQuantity } from "@/domain/units/quantityDraft";
import { type CustomFoodDraft, isBlank, labelGrams } from "./customFoodDraft";
import type { Food } from "./food";
import { whyImpossible } from "./labelChecks";
import { defaultFluidShare } from "./loggable";
import { parseOwnName } from "./ownName";
import {
  metricUnit,
  type OwnServing,
  servingAsTyped,
  servingText,
  storedServing,
} from "./ownServing";
import { partOf, partsTotals } from "./part";

const MOST_MINERAL_PER_SERVING_MG = 50_000;

/** An untouched serving keeps its stored weight and wording. */
function servingToSave(typed: Quantity, saved?: Food): OwnServing {
  if (!saved || Math.abs(gramsOf(typed) - saved.servingG) > TOLERANCE) return storedServing(typed);
  return isEqual(typed.unit, servingAsTyped(saved).unit)
    ? pick(saved, ["servingG", "servingLabel", "servingUnit"])
    : { ...storedServing(typed), servingG: saved.servingG };
}

/** The label calculator: a value for any amount becomes the value per 100 g. */
function valuePer100(
  key: NutrientKey,
  draft: CustomFoodDraft,
  saved?: Food,
): Result<number | null> {
  if (isBlank(draft[key])) return success(null);
  const typed = parseNutrient(key, draft[key], "label");
  const [labelG, serving] = [labelGrams(draft), parseQuantity(draft.serving)];
  // An amount that cannot be read has an error of its own, which stops the save.
  if (!typed.ok || !labelG.ok || !serving.ok) return typed;

  const per100 = (typed.value * 100) / labelG.value;
  const perServing = (per100 * gramsOf(serving.value)) / 100;
  if (isMineral(key) && perServing > MOST_MINERAL_PER_SERVING_MG + TOLERANCE) {
    const most = formatLoose(MOST_MINERAL_PER_SERVING_MG);
    return failure(`${NUTRIENTS[key].label} must be ${most} mg or less per serving.`);
  }
  const stored = saved?.per100[key] ?? null;
  // What is stored already stays to its last digit, and is not judged again.
  if (stored !== null && Math.abs(per100 - stored) <= stored * TOLERANCE) return success(stored);
  const amount = { amount: labelG.value, unit: metricUnit(draft.serving.unit) };
  const reason = whyImpossible(key, typed.value, amount);
  return reason ? failure(reason) : success(per100);
}

const unnamedFoodSchema = (saved?: Food): z.ZodType<Omit<Food, "id" | "name">, CustomFoodDraft> =>
  z.custom<CustomFoodDraft>().transform((draft, context) => {
    const typed = parseQuantity(draft.serving);
    valueOrIssue(typed, context, ["serving"]);
    if (!isBlank(draft.labelAmount)) valueOrIssue(labelGrams(draft), context, ["labelAmount"]);
    const per100 = perNutrient((key) =>
      valueOrIssue(valuePer100(key, draft, saved), context, [key]),
    );
    if (!typed.ok) return z.NEVER;
    const serving = servingToSave(typed.value, saved);
    return {
      ...serving,
      per100,
      isDrink: draft.isDrink,
      density: draft.isDrink || serving.servingUnit === "mL" ? 1 : null,
      source: "custom",
      fdcId: null,
      aliases: "",
      category: "",
      recipe: null,
      recipeUses: 0,
      foodGroup: "plain",
      portions: [],
      deletedAt: null,
    };
  });

export const customFoodSchema = (
  id: string,
  ownFoods: readonly Food[],
): z.ZodType<Food, CustomFoodDraft> =>
  z
    .intersection(
      z.object({ name: parsedField((name) => parseOwnName(name, id, ownFoods, "food")) }),
      unnamedFoodSchema(ownFoods.find((food) => food.id === id)),
    )
    .transform((food): Food => ({ ...food, id }));

/** What logging the food will count, by the sums that logging uses. Null while it cannot be saved. */
export function foodPreview(
  draft: CustomFoodDraft,
  saved?: Food,
): { per100: Totals; perServing: Totals; servingText: string } | null {
  const food = unnamedFoodSchema(saved).safeParse(draft).data;
  if (!food) return null;
  const named = { ...food, id: "", name: draft.name };
  const totalsIn = (grams: number): Totals =>
    partsTotals([partOf(named, grams, defaultFluidShare(named))]);
  return {
    per100: totalsIn(100),
    perServing: totalsIn(food.servingG),
    servingText: servingText(servingAsTyped(food)),
  };
}
