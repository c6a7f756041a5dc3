import { isEqual, omit } from "es-toolkit";
import { z } from "zod";
import { failure, type Result } from "@/core/result";
import { shownName } from "@/domain/names/shownName";
import { nameField, parsedField, valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose, parseNumber, toFieldText } from "@/domain/numbers/numberText";
import type { Totals } from "@/domain/nutrients/tally";
import { GRAM, gramsOf } from "@/domain/units/quantity";
import { draftOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantityDraft";
import { SALT_ID } from "@shared/foodShapes";
import type { Food, Meal, MealComponent } from "./food";
import {
  componentParts,
  componentSalt,
  defaultFluidShare,
  loggableFood,
  type FoodLookup,
  rawServingG,
} from "./loggable";
import { partsTotals, scaleParts } from "./part";

const MOST_COMPONENTS = 100;
const SERVINGS = { least: 0.1, most: 100 };

export interface ComponentDraft extends Omit<MealComponent, "foodId" | "grams" | "unit"> {
  food: Food;
  quantity: QuantityDraft;
}

export interface MealDraft {
  name: string;
  servings: string;
  isDrink: boolean;
  components: ComponentDraft[];
}

export const BLANK_MEAL: MealDraft = { name: "", servings: "1", isDrink: false, components: [] };

/** Null until every component has reached this phone, since saving would drop the missing ones. */
export function mealDraftOf(meal: Meal, lookup: FoodLookup): MealDraft | null {
  // A copy's ingredients count as they do in USDA's dish, so that it starts with USDA's figures.
  const inDish = meal.isPreset && { dishId: meal.id };
  const isUnsalted = meal.isPreset && lookup.isMadeWithoutSalt?.(meal.id);
  const components = meal.components.flatMap(({ foodId, grams, unit = GRAM, ...use }) => {
    const food = lookup.food(foodId);
    const quantity = draftOf({ amount: grams / unit.grams, unit });
    const withoutSalt = Boolean(use.withoutSalt ?? (isUnsalted && foodId === SALT_ID));
    return food ? [{ ...use, ...inDish, food, quantity, withoutSalt }] : [];
  });
  if (components.length < meal.components.length) return null;
  return {
    name: shownName({ name: meal.name, isOwn: !meal.isPreset }),
    servings: toFieldText(meal.servings),
    isDrink: meal.isDrink,
    components,
  };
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

export function componentGrams({ quantity }: ComponentDraft): Result<number> {
  // A copied recipe can hold a pinch below the least that may be typed.
  if (quantity.exact !== undefined)
    return { ok: true, value: quantity.exact * quantity.unit.grams };
  const typed = parseQuantity(quantity);
  return typed.ok ? { ok: true, value: gramsOf(typed.value) } : typed;
}

function parseServings(text: string): Result<number> {
  const servings = parseNumber(text);
  if (!servings.ok || (servings.value >= SERVINGS.least && servings.value <= SERVINGS.most))
    return servings;
  return failure(`Servings must be between ${formatLoose(SERVINGS.least)} and ${SERVINGS.most}.`);
}

/** Null while any amount is unreadable, since a total without it would be wrong. */
export function runningTotals(
  { components, servings }: MealDraft,
  lookup: FoodLookup,
): { whole: Totals; perServing: Totals } | null {
  const made = parseServings(servings);
  const readable = components.flatMap((component) => {
    const grams = componentGrams(component);
    return grams.ok
      ? [componentParts(component.food, { ...component, grams: grams.value }, lookup)]
      : [];
  });
  if (!made.ok || readable.length < components.length) return null;
  const parts = readable.flatMap((makeup) => makeup.parts);
  return { whole: partsTotals(parts), perServing: partsTotals(scaleParts(parts, 1 / made.value)) };
}

/** By food id, whether it is made without salt, where the form now says something that it did not when `opened`. */
export function saltChoicesIn(
  meal: Meal,
  opened: MealDraft,
  lookup: FoodLookup,
): Record<string, boolean> {
  const choices = meal.components.flatMap((component): [string, boolean][] => {
    const { foodId, dishId, withoutSalt = false } = component;
    const food = lookup.food(foodId);
    const isNew = !opened.components.some(
      (was) => was.food.id === foodId && was.withoutSalt === withoutSalt,
    );
    // In a copied dish the salt is a component of its own, and the choice is the dish's.
    return food && isNew && componentSalt(food, component, lookup)
      ? [[dishId ?? foodId, withoutSalt]]
      : [];
  });
  return Object.fromEntries(choices);
}

const isLeftOut = ({ foodId, withoutSalt }: MealComponent): boolean =>
  foodId === SALT_ID && withoutSalt === true;

const componentField = z
  .custom<ComponentDraft>()
  .transform((component, context): MealComponent => ({
    ...omit(component, ["food", "quantity", "withoutSalt"]),
    foodId: component.food.id,
    grams: valueOrIssue(componentGrams(component), context, ["quantity"]),
    ...(component.withoutSalt && { withoutSalt: true }),
    ...(!isEqual(component.quantity.unit, GRAM) && { unit: component.quantity.unit }),
  }));

/** A copy of a cooked dish keeps the share of weight that `origin` loses in cooking. */
export const mealFormSchema = (id: string, origin?: Meal): z.ZodType<Meal, MealDraft> =>
  z
    .object({
      name: nameField,
      servings: parsedField(parseServings),
      isDrink: z.boolean(),
      components: z
        .array(componentField)
        .max(MOST_COMPONENTS, `A meal can have at most ${MOST_COMPONENTS} foods.`)
        .refine((all) => !all.every(isLeftOut), "A meal needs at least 1 food."),
    })
    .transform((meal): Meal => ({
      ...meal,
      id,
      isPreset: false,
      fdcId: null,
      servingG: origin?.servingG
        ? (rawServingG(meal) * origin.servingG) / rawServingG(origin)
        : null,
      servingLabel: null,
      portions: [],
      density: meal.isDrink ? (origin?.density ?? 1) : null,
      deletedAt: null,
    }));
