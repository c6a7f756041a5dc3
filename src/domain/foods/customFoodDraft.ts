import { omit } from "es-toolkit";
import { type Result, success } from "@/core/result";
import { TOLERANCE } from "@/domain/numbers/fields";
import { nutrientDraft, type NutrientDraft } from "@/domain/nutrients/nutrientDraft";
import { NUTRIENTS, type PerNutrient, perNutrient } from "@/domain/nutrients/nutrientTable";
import { GRAM, gramsOf } from "@/domain/units/quantity";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantityDraft";
import type { Food } from "./food";
import { isPoured, metricUnit, servingAsTyped } from "./ownServing";

export interface CustomFoodDraft extends PerNutrient<NutrientDraft> {
  name: string;
  isDrink: boolean;
  /** Until the user has said, a serving that is poured makes it a drink. */
  isDrinkSaid: boolean;
  serving: QuantityDraft;
  /** The g or mL that the label's values are for; blank means one serving. */
  labelAmount: Omit<QuantityDraft, "unit">;
}

export type FoodChange = Partial<Pick<CustomFoodDraft, "isDrink" | "serving" | "labelAmount">>;

export const isBlank = ({ text }: { text: string }): boolean => text.trim() === "";

export const blankFoodDraft = (name = ""): CustomFoodDraft => ({
  ...perNutrient((key) => nutrientDraft(NUTRIENTS[key], null)),
  name,
  isDrink: false,
  isDrinkSaid: false,
  serving: { text: "", unit: GRAM },
  labelAmount: { text: "" },
});

/** The values name the amount that they are for, so that they keep their meaning when the serving changes. */
export const foodDraftOf = (food: Food, labelG = food.servingG): CustomFoodDraft => ({
  ...perNutrient((key) => {
    const listed = food.per100[key];
    return nutrientDraft(NUTRIENTS[key], listed === null ? null : (listed * labelG) / 100);
  }),
  name: food.name,
  isDrink: food.isDrink,
  isDrinkSaid: true,
  serving: draftOf(servingAsTyped(food)),
  labelAmount: omit(draftOf({ amount: labelG, unit: GRAM }), ["unit"]),
});

export function labelGrams({ serving, labelAmount }: CustomFoodDraft): Result<number> {
  const amount = parseQuantity(
    isBlank(labelAmount) ? serving : { ...labelAmount, unit: metricUnit(serving.unit) },
  );
  return amount.ok ? success(gramsOf(amount.value)) : amount;
}

function drinkVolume(draft: CustomFoodDraft): number | null {
  const amount = labelGrams(draft);
  return draft.isDrink && amount.ok ? amount.value : null;
}

/** A drink's fluid follows its volume until the user types another figure. */
function hasOwnFluid(draft: CustomFoodDraft): boolean {
  const fluid = isBlank(draft.waterMl) ? 0 : draft.waterMl.exact;
  return fluid === undefined || Math.abs(fluid - (drinkVolume(draft) ?? 0)) > TOLERANCE;
}

/** The draft with a change and all that follows from it. */
export function withChange(
  before: CustomFoodDraft,
  change: FoodChange,
  saved?: Food,
): CustomFoodDraft {
  const after = { ...before, ...change, isDrinkSaid: before.isDrinkSaid || "isDrink" in change };
  if (!after.isDrinkSaid) after.isDrink = isPoured(after.serving.unit);
  const volume = drinkVolume(after);
  // What was saved as a drink keeps its water, which still counts in a soup.
  const keepsFluid =
    volume === drinkVolume(before) || hasOwnFluid(before) || (saved?.isDrink && !after.isDrink);
  return keepsFluid ? after : { ...after, waterMl: nutrientDraft(NUTRIENTS.waterMl, volume) };
}
