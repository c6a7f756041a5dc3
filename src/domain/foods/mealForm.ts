import { isEqual } from "es-toolkit";
import { z } from "zod";
import { failure, type Result } from "@/core/result";
import { nameField, parsedField, valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose, parseNumber, toFieldText } from "@/domain/numbers/numberText";
import type { Totals } from "@/domain/nutrients/tally";
import { draftOf, GRAM, gramsOf, parseQuantity, type QuantityDraft } from "@/domain/units/quantity";
import type { Food, Meal, MealComponent } from "./food";
import { defaultFluidShare, loggableFood, type FoodLookup, partOf, rawServingG } from "./loggable";
import { type Part, partsTotals, scaleParts } from "./part";

const MOST_COMPONENTS = 100;
const SERVINGS = { least: 0.1, most: 100 };

export interface ComponentDraft {
  food: Food;
  quantity: QuantityDraft;
  fluidShare: number;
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
  const components = meal.components.flatMap(({ foodId, grams, fluidShare, unit = GRAM }) => {
    const food = lookup.food(foodId);
    return food
      ? [{ food, fluidShare, quantity: draftOf({ amount: grams / unit.grams, unit }) }]
      : [];
  });
  if (components.length < meal.components.length) return null;
  return {
    name: meal.name,
    servings: toFieldText(meal.servings),
    isDrink: meal.isDrink,
    components,
  };
}

/** In a soup or drink everything's water counts; otherwise only a drink's. */
export const fluidShareIn = (isDrinkMeal: boolean, food: Food): number =>
  isDrinkMeal ? 1 : defaultFluidShare(food);

export const newComponent = (food: Food, isDrinkMeal: boolean): ComponentDraft => ({
  food,
  quantity: draftOf(loggableFood(food).serving),
  fluidShare: fluidShareIn(isDrinkMeal, food),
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
export function runningTotals({
  components,
  servings,
}: MealDraft): { whole: Totals; perServing: Totals } | null {
  const made = parseServings(servings);
  const parts = components.flatMap((component): Part[] => {
    const grams = componentGrams(component);
    return grams.ok ? [partOf(component.food, grams.value, component.fluidShare)] : [];
  });
  if (!made.ok || parts.length < components.length) return null;
  return { whole: partsTotals(parts), perServing: partsTotals(scaleParts(parts, 1 / made.value)) };
}

const componentField = z
  .custom<ComponentDraft>()
  .transform((component, context): MealComponent => ({
    foodId: component.food.id,
    grams: valueOrIssue(componentGrams(component), context, ["quantity"]),
    fluidShare: component.fluidShare,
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
        .min(1, "A meal needs at least 1 food.")
        .max(MOST_COMPONENTS, `A meal can have at most ${MOST_COMPONENTS} foods.`),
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
