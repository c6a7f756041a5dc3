import {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  record,
  tuple,
  type Arbitrary,
} from "fast-check";
import { type LogEntry, newFluidEntry, withQuantity } from "@/domain/diary/entry";
import { changeParts } from "@/domain/diary/ingredients";
import { MEAL_SLOTS } from "@/domain/diary/mealSlots";
import type { Food } from "@/domain/foods/food";
import { type Loggable, loggableFood } from "@/domain/foods/loggable";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { GRAM, type Quantity } from "@/domain/units/quantity";
import { dishOf, entryOf, foodWith } from "./builders";

/** Every run tries the same cases, so a failure can be repeated. */
export const SEEDED = { seed: 20270106, numRuns: 200 };

export const hundredths = (least: number, most: number): Arbitrary<number> =>
  integer({ min: least * 100, max: most * 100 }).map((value) => value / 100);

const anyFood: Arbitrary<Food> = tuple(
  record(perNutrient((key) => option(hundredths(0, key === "waterMl" ? 100 : 900), { freq: 25 }))),
  hundredths(1, 400),
  option(hundredths(0.5, 1.25), { freq: 2 }),
).map(([values, servingG, density]) =>
  foodWith(values, { servingG, density, isDrink: density !== null }),
);

const anyItem: Arbitrary<Loggable> = oneof(
  anyFood.map(loggableFood),
  tuple(
    array(tuple(anyFood, hundredths(1, 150)), { minLength: 1, maxLength: 6 }),
    integer({ min: 1, max: 4 }),
  ).map(([components, servings]) => dishOf(components, { servings })),
);

const anyQuantityOf = ({ units }: Loggable): Arbitrary<Quantity> =>
  constantFrom(...units).chain((unit) =>
    record({
      unit: constant(unit),
      amount: unit.kind === "serving" ? hundredths(0.5, 4) : hundredths(1, 600),
    }),
  );

const anyEntry: Arbitrary<LogEntry> = record({
  foodAmount: anyItem.chain((item) => tuple(constant(item), anyQuantityOf(item))),
  mealSlot: constantFrom(...MEAL_SLOTS),
  kind: constantFrom("asLogged", "asLogged", "resized", "fluid"),
  isAdjusted: boolean(),
  grams: hundredths(1, 500),
}).map(({ foodAmount: [item, quantity], mealSlot, kind, isAdjusted, grams }) => {
  const logged = entryOf(item, quantity, { mealSlot });
  if (kind === "fluid") return newFluidEntry(logged);
  const entry = kind === "resized" ? withQuantity(logged, { amount: grams, unit: GRAM }) : logged;
  if (!isAdjusted || entry.refType !== "meal") return entry;
  const changed = changeParts(entry, [{ index: 0, grams }]);
  return (changed.ok && changed.value) || entry;
});

/** Foods, drinks, dishes and plain fluid in every unit, some edited and some with values not listed. */
export const anyDay: Arbitrary<LogEntry[]> = array(anyEntry, { minLength: 1, maxLength: 8 });
