import { isEqual, omit } from "es-toolkit";
import { type Result, success } from "@/core/result";
import { TOLERANCE } from "@/domain/numbers/fields";
import { FLUID_UNITS, GRAM, gramsOf, millilitre, type Unit } from "@/domain/units/quantity";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantityDraft";
import type { Food, MealComponent } from "./food";
import { defaultFluidShare, type FoodLookup, loggableFood } from "./loggable";
import { isCooked, recipeGrams } from "./mealServing";

export interface ComponentDraft {
  food: Food;
  quantity: QuantityDraft;
  fluidShare: number;
  withoutSalt?: boolean;
  /** The component as the form found it. Whatever the form does not edit is saved from here. */
  opened?: MealComponent;
}

export type WeighedDraft = ComponentDraft & { grams: number };

const usualUnit = (component?: MealComponent): Unit =>
  component?.isPlainFluid ? millilitre(1) : GRAM;

export const componentUnits = ({ food, opened }: ComponentDraft): Unit[] =>
  opened?.isPlainFluid ? FLUID_UNITS : loggableFood(food).units;

export function componentDraftOf(opened: MealComponent, food: Food): ComponentDraft {
  const { grams, fluidShare, withoutSalt = false, unit = usualUnit(opened) } = opened;
  const quantity = draftOf({ amount: grams / unit.grams, unit });
  return { food, quantity, fluidShare, withoutSalt, opened };
}

/** In a soup or drink everything's water counts; otherwise only a drink's. */
export const fluidShareIn = (isDrinkMeal: boolean, food: Food): number =>
  isDrinkMeal ? 1 : defaultFluidShare(food);

export const newComponent = (
  food: Food,
  isDrinkMeal: boolean,
  lookup: FoodLookup,
): ComponentDraft => ({
  food,
  quantity: draftOf(loggableFood(food).serving),
  fluidShare: fluidShareIn(isDrinkMeal, food),
  withoutSalt: lookup.isMadeWithoutSalt?.(food.id) ?? false,
});

export function componentGrams({ quantity, opened }: ComponentDraft): Result<number> {
  const { exact, unit } = quantity;
  // A copied recipe can hold a pinch below the least that may be typed.
  const typed = exact === undefined ? parseQuantity(quantity) : success({ amount: exact, unit });
  if (!typed.ok) return typed;
  const grams = gramsOf(typed.value);
  return success(opened && Math.abs(grams - opened.grams) < TOLERANCE ? opened.grams : grams);
}

const isFromSoup = (component?: MealComponent): boolean =>
  component !== undefined && component.fluidShare > 0 && isCooked(component);

/** How many times over a soup's recipe is now made: as far as most of its ingredients were raised. */
function batchesOf(drafts: WeighedDraft[]): number {
  const rises = drafts.flatMap(({ grams, opened }) =>
    opened && isFromSoup(opened) ? Math.max(1, grams / opened.grams) : [],
  );
  return [1, ...rises].sort((one, other) => one - other)[Math.floor(rises.length / 2)] ?? 1;
}

/** What the form's components are saved as. */
export function savedComponents(drafts: WeighedDraft[]): MealComponent[] {
  const holdsSoup = drafts.some(({ opened }) => isFromSoup(opened));
  const batches = batchesOf(drafts);

  function addedTo({ grams, opened }: WeighedDraft): number {
    if (!opened) return holdsSoup ? grams : 0;
    if (grams === opened.grams) return opened.addedGrams ?? 0;
    return isFromSoup(opened) || opened.addedGrams ? grams - batches * recipeGrams(opened) : 0;
  }

  return drafts.map((draft) => {
    const { food, grams, fluidShare, withoutSalt, opened, quantity } = draft;
    const addedGrams = addedTo(draft);
    return {
      ...(opened && omit(opened, ["unit", "withoutSalt", "addedGrams"])),
      foodId: food.id,
      grams,
      fluidShare,
      ...(withoutSalt && { withoutSalt }),
      ...(addedGrams > TOLERANCE && { addedGrams }),
      ...(!isEqual(quantity.unit, usualUnit(opened)) && { unit: quantity.unit }),
    };
  });
}
