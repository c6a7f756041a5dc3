import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { nameField, TOLERANCE, valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose, parseNumber, toFieldText } from "@/domain/numbers/numberText";
import {
  isMineral,
  type NutrientKey,
  NUTRIENTS,
  type PerNutrient,
  perNutrient,
} from "@/domain/nutrients/nutrientTable";
import { GRAM, millilitre, type Quantity, quantityText } from "@/domain/units/quantity";
import { parseQuantity } from "@/domain/units/quantityDraft";
import type { Food } from "./food";

const MOST_MINERAL_PER_SERVING_MG = 50_000;
const LARGEST_LABEL_VALUE = 1_000_000;

export interface CustomFoodDraft extends PerNutrient<string> {
  name: string;
  isDrink: boolean;
  servingUnit: Food["servingUnit"];
  servingSize: string;
  /** The amount that the label's values are for; blank means one serving. */
  labelAmount: string;
}

type LabelFigures = Pick<Food, "per100" | "servingG" | "servingLabel">;

const labelAmountText = (draft: CustomFoodDraft): string =>
  draft.labelAmount.trim() || draft.servingSize;

export const blankFoodDraft = (name = ""): CustomFoodDraft => ({
  ...perNutrient(() => ""),
  name,
  isDrink: false,
  servingUnit: "g",
  servingSize: "",
  labelAmount: "",
});

export const foodDraftOf = ({
  name,
  isDrink,
  servingUnit,
  servingG,
  per100,
}: Food): CustomFoodDraft => ({
  ...perNutrient((key) =>
    per100[key] === null ? "" : toFieldText((per100[key] * servingG) / 100),
  ),
  name,
  isDrink,
  servingUnit,
  servingSize: toFieldText(servingG),
  labelAmount: "",
});

/** A drink's fluid follows its volume until the user types another figure. */
export function prefilledFluid(before: CustomFoodDraft, after: CustomFoodDraft): string {
  const suggestion = (draft: CustomFoodDraft): string =>
    draft.isDrink ? labelAmountText(draft) : "";
  return before.waterMl === suggestion(before) && after.waterMl === before.waterMl
    ? suggestion(after)
    : after.waterMl;
}

function scaleLabelValue(
  key: NutrientKey,
  text: string,
  labelG: number,
  servingG: number,
): Result<number | null> {
  if (text.trim() === "") return success(null);
  const { label, unit } = NUTRIENTS[key];
  const typed = parseNumber(text, unit);
  if (!typed.ok) return typed;
  if (
    isMineral(key) &&
    (typed.value * servingG) / labelG > MOST_MINERAL_PER_SERVING_MG + TOLERANCE
  ) {
    return failure(
      `${label} must be ${formatLoose(MOST_MINERAL_PER_SERVING_MG)} mg or less per serving.`,
    );
  }
  if (typed.value > LARGEST_LABEL_VALUE)
    return failure(`${label} must be ${formatLoose(LARGEST_LABEL_VALUE)} ${unit} or less.`);
  return success((typed.value * 100) / labelG);
}

/** The label calculator: values for any amount become values per 100 g. A label's mL counts as a gram. */
export const labelSchema = (saved?: Food): z.ZodType<LabelFigures, CustomFoodDraft> =>
  z.custom<CustomFoodDraft>().transform((draft, context) => {
    const unit = draft.servingUnit === "mL" ? millilitre(1) : GRAM;
    const amountIn = (field: "servingSize" | "labelAmount"): Quantity =>
      valueOrIssue(parseQuantity({ text: draft[field], unit }), context, [field]);
    const servingG = amountIn("servingSize").amount;
    const labelG = draft.labelAmount.trim() ? amountIn("labelAmount").amount : servingG;
    const shown = saved?.servingG === labelG ? saved && foodDraftOf(saved) : undefined;
    const per100 = perNutrient((key) => {
      const scaled = valueOrIssue(scaleLabelValue(key, draft[key], labelG, servingG), context, [
        key,
      ]);
      // An untouched field keeps the stored value rather than its rounding.
      return saved && shown?.[key] === draft[key] ? saved.per100[key] : scaled;
    });
    return { per100, servingG, servingLabel: quantityText({ amount: servingG, unit }) };
  });

export function customFoodSchema(
  id: string,
  ownFoods: readonly Food[],
): z.ZodType<Food, CustomFoodDraft> {
  const isFree = (name: string): boolean =>
    !ownFoods.some(
      (food) => food.id !== id && !food.deletedAt && food.name.toLowerCase() === name.toLowerCase(),
    );
  const naming = z.object({
    name: nameField.refine(isFree, "You already have a food with this name."),
    isDrink: z.boolean(),
    servingUnit: z.enum(["g", "mL"]),
  });
  return z
    .intersection(naming, labelSchema(ownFoods.find((food) => food.id === id)))
    .transform((food): Food => ({
      ...food,
      id,
      source: "custom",
      fdcId: null,
      aliases: "",
      category: "",
      recipe: null,
      recipeUses: 0,
      foodGroup: "plain",
      portions: [],
      density: food.isDrink || food.servingUnit === "mL" ? 1 : null,
      deletedAt: null,
    }));
}
