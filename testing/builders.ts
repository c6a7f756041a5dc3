import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import { type LogEntry, newEntry } from "@/domain/diary/entry";
import type { Food, Meal } from "@/domain/foods/food";
import {
  defaultFluidShare,
  findLoggable,
  type Loggable,
  loggableFood,
  type FoodLookup,
} from "@/domain/foods/loggable";
import { partsTotals, scaleParts } from "@/domain/foods/part";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { GRAM, type Quantity } from "@/domain/units/quantity";
import type { Nutrients } from "@shared/foodShapes";

export const SOME_DAY = "2027-01-06";

/** A made-up own food: every nutrient not given is zero. */
export function foodWith(values: Partial<Nutrients>, fields: Partial<Food> = {}): Food {
  const id = randomUUID();
  return {
    id,
    name: `Food ${id.slice(0, 8)}`,
    source: "custom",
    fdcId: null,
    aliases: "",
    category: "",
    recipe: null,
    recipeUses: 0,
    foodGroup: "plain",
    per100: { ...perNutrient(() => 0), ...values },
    servingG: 50,
    servingLabel: "50 g",
    servingUnit: "g",
    portions: [],
    isDrink: false,
    density: null,
    deletedAt: null,
    ...fields,
  };
}

export const mealOf = (components: [Food, number][], fields: Partial<Meal> = {}): Meal => ({
  id: randomUUID(),
  name: "Test meal",
  isPreset: false,
  fdcId: null,
  components: components.map(([food, grams]) => ({
    foodId: food.id,
    grams,
    fluidShare: defaultFluidShare(food),
  })),
  servings: 1,
  servingG: null,
  servingLabel: null,
  isDrink: false,
  portions: [],
  deletedAt: null,
  density: null,
  ...fields,
});

export function lookupOf(foods: Food[], meals: Meal[] = []): FoodLookup {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const mealsById = new Map(meals.map((meal) => [meal.id, meal]));
  return { food: (id) => foodsById.get(id), meal: (id) => mealsById.get(id) };
}

export function dishOf(components: [Food, number][], fields: Partial<Meal> = {}): Loggable {
  const meal = mealOf(components, fields);
  const foods = components.map(([food]) => food);
  const own = findLoggable(lookupOf(foods, [{ ...meal, isPreset: false }]), meal.id) as Loggable;
  if (!meal.isPreset) return own;
  // A ready-made meal is also a USDA food, here with just the figures that its components give.
  const totals = partsTotals(scaleParts(own.parts, 100 / own.partsWeightG));
  const dish = foodWith(
    perNutrient((key) => totals[key].known),
    {
      ...pick(meal, ["id", "name", "fdcId", "isDrink", "density"]),
      source: "usda",
      servingG: own.partsWeightG,
    },
  );
  return findLoggable(lookupOf([...foods, dish], [meal]), meal.id) as Loggable;
}

let entriesMade = 0;

/** A bare number is grams. Entries sort in the order they were made. */
export function entryOf(
  item: Food | Loggable,
  quantity: number | Quantity,
  fields: Partial<LogEntry> = {},
): LogEntry {
  return newEntry(
    {
      id: randomUUID(),
      date: SOME_DAY,
      mealSlot: "dinner",
      createdAt: new Date(Date.UTC(2020, 0) + entriesMade++).toISOString(),
      ...fields,
    },
    "per100" in item ? loggableFood(item) : item,
    typeof quantity === "number" ? { amount: quantity, unit: GRAM } : quantity,
  );
}
