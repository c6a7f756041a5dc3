import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { shownName } from "@/domain/names/shownName";
import { parsedField, TOLERANCE, valueOrIssue } from "@/domain/numbers/fields";
import { formatLoose, parseNumber, toFieldText } from "@/domain/numbers/numberText";
import type { Totals } from "@/domain/nutrients/tally";
import { portionQuantity } from "@/domain/units/foodUnits";
import { GRAM, gramsText, MOST_AMOUNT, portionText, withinLimits } from "@/domain/units/quantity";
import { SALT_ID } from "@shared/foodShapes";
import {
  type ComponentDraft,
  componentDraftOf,
  componentGrams,
  fluidShareIn,
  savedComponents,
  type WeighedDraft,
} from "./componentDraft";
import type { Food, Meal, MealComponent } from "./food";
import { freeName } from "./freeName";
import { componentParts, componentSalt, type FoodLookup } from "./loggable";
import { type Pot, servingAfter, servingOf } from "./mealServing";
import { parseOwnName } from "./ownName";
import { partsTotals, scaleParts } from "./part";

const MOST_COMPONENTS = 100;
const SERVINGS = { least: 0.1, most: 100 };

export interface MealDraft {
  name: string;
  servings: string;
  isDrink: boolean;
  components: ComponentDraft[];
}

export const BLANK_MEAL: MealDraft = { name: "", servings: "1", isDrink: false, components: [] };

/** A copy's ingredients count as they do in USDA's dish, so that it starts with USDA's figures. */
const copiedComponents = ({ id, components }: Meal, lookup: FoodLookup): MealComponent[] =>
  components.map((component) => ({
    ...component,
    dishId: id,
    withoutSalt: component.foodId === SALT_ID && lookup.isMadeWithoutSalt?.(id),
  }));

/** Null until every component has reached this phone, since saving would drop the missing ones. */
export function mealDraftOf(
  meal: Meal,
  lookup: FoodLookup,
  ownMeals: readonly Meal[] = [],
): MealDraft | null {
  const { name, isPreset, isDrink } = meal;
  const components = (isPreset ? copiedComponents(meal, lookup) : meal.components).flatMap(
    (component) => {
      const food = lookup.food(component.foodId);
      return food ? componentDraftOf(component, food) : [];
    },
  );
  if (components.length < meal.components.length) return null;
  return {
    name: isPreset ? freeName(shownName({ name, isOwn: false }), ownMeals) : name,
    servings: toFieldText(meal.servings),
    isDrink,
    components,
  };
}

/** The components once the meal is, or is not, a soup. Switched back, they count as when it was `opened`. */
export const componentsAsDrink = (
  components: ComponentDraft[],
  isDrink: boolean,
  opened: MealDraft,
): ComponentDraft[] =>
  components.map((component) => ({
    ...component,
    fluidShare:
      component.opened && isDrink === opened.isDrink
        ? component.opened.fluidShare
        : fluidShareIn(isDrink, component.food),
  }));

/** The meal once `food` has become a drink, or has stopped being one. */
export const withFluidOf = (food: Food, meal: Meal): Meal => ({
  ...meal,
  components: meal.components.map((component) =>
    component.foodId === food.id
      ? { ...component, fluidShare: fluidShareIn(meal.isDrink, food) }
      : component,
  ),
});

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

function parseServings(text: string, origin?: Meal): Result<number> {
  if (origin && text === toFieldText(origin.servings)) return success(origin.servings);
  const servings = parseNumber(text);
  if (!servings.ok || (servings.value >= SERVINGS.least && servings.value <= SERVINGS.most))
    return servings;
  return failure(`Servings must be between ${formatLoose(SERVINGS.least)} and ${SERVINGS.most}.`);
}

const weighedField = z.custom<ComponentDraft>().transform((component, context): WeighedDraft => ({
  ...component,
  grams: valueOrIssue(componentGrams(component), context, ["quantity"]),
}));

const componentsField = z
  .array(weighedField)
  .max(MOST_COMPONENTS, `A meal can have at most ${MOST_COMPONENTS} foods.`)
  .transform(savedComponents)
  .refine((all) => !all.every(isLeftOut), "A meal needs at least 1 food.");

/** Null while any amount is unreadable, since a total without it would be wrong. */
export function runningTotals(
  draft: Pick<MealDraft, "components" | "servings">,
  lookup: FoodLookup,
  origin?: Meal,
): { whole: Totals; perServing: Totals; servingText: string } | null {
  const servings = parseServings(draft.servings, origin);
  const components = componentsField.safeParse(draft.components).data;
  if (!servings.ok || !components) return null;
  const pot = { components, servings: servings.value };
  const parts = components.flatMap((component) => {
    const food = lookup.food(component.foodId);
    return food ? componentParts(food, component, lookup).parts : [];
  });
  const serving = servingOf({ ...pot, ...servingAfter(pot, origin) });
  return {
    whole: partsTotals(parts),
    perServing: partsTotals(scaleParts(parts, 1 / pot.servings)),
    servingText: portionText(portionQuantity(serving, null)),
  };
}

/** Why one serving could not be logged. A meal that was saved so may stay as it is. */
function servingProblem(pot: Pot, origin?: Meal): string | undefined {
  const { grams } = servingOf({ ...pot, ...servingAfter(pot, origin) });
  const isAsSaved = origin && Math.abs(grams - servingOf(origin).grams) < TOLERANCE;
  if (isAsSaved || withinLimits({ amount: grams, unit: GRAM }).ok) return undefined;
  const why =
    grams > MOST_AMOUNT
      ? `and the most is ${gramsText(MOST_AMOUNT)}`
      : "which is too little to log";
  return `One serving would weigh ${gramsText(grams)}, ${why}. Enter how many servings this makes.`;
}

/** `origin` is the meal being edited or copied. */
export const mealFormSchema = (
  id: string,
  origin?: Meal,
  ownMeals: readonly Meal[] = [],
): z.ZodType<Meal, MealDraft> =>
  z
    .object({
      name: parsedField((name) => parseOwnName(name, id, ownMeals, "meal")),
      servings: parsedField((text) => parseServings(text, origin)),
      isDrink: z.boolean(),
      components: componentsField,
    })
    .transform((meal, context): Meal => {
      const message = servingProblem(meal, origin);
      if (message) context.addIssue({ code: "custom", message, path: ["servings"] });
      const usualDensity = meal.isDrink ? 1 : null;
      return {
        ...meal,
        ...servingAfter(meal, origin),
        id,
        isPreset: false,
        fdcId: null,
        density: origin?.isDrink === meal.isDrink ? origin.density : usualDensity,
        deletedAt: null,
      };
    });
