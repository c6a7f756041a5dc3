import { groupBy, sumBy, uniq } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { type LogEntry, quantityOf } from "@/domain/diary/entry";
import { componentsOf } from "@/domain/diary/entryComponents";
import { entrySalt } from "@/domain/diary/entrySalt";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import type { Meal } from "@/domain/foods/food";
import type { FoodLookup } from "@/domain/foods/loggable";
import { MOST_PARTS } from "@/domain/foods/part";
import { shownName } from "@/domain/names/shownName";
import { everydayName } from "@/domain/names/spokenName";
import { gramsOf } from "@/domain/units/quantity";
import { type Breakdown, isInScope } from "./breakdown";
import { type Change, changedEntries, previewOf } from "./changes";
import { foodSources, isPlainFluid, namesakeOf, rankSources } from "./sources";
import { listText } from "./sourceText";

const FOODS_NAMED = 3;

function nameOf(entries: [LogEntry, ...LogEntry[]], isDish: boolean): string {
  const foods = rankSources(foodSources(entries), "kcal")
    .slice(0, FOODS_NAMED)
    .map((food) =>
      isPlainFluid(food)
        ? "water"
        : (everydayName(namesakeOf(food)) ?? shownName(namesakeOf(food))),
    );
  const salts = entries.flatMap((entry) => entrySalt(entry) ?? []);
  const unsalted =
    salts.length > 0 && salts.every(({ isLeftOut }) => isLeftOut) ? " without salt" : "";
  return isDish
    ? `My ${listText(foods)}${unsalted}`
    : `${SLOT_NAMES[entries[0].mealSlot]}${unsalted}: ${listText(uniq(foods))}`;
}

/** Each meal that the changes touch, as it would be, as an own meal; in a dish's view, that dish alone. Names may be taken or too long. */
export function mealsForNextTime(
  { scope, dayEntries }: Breakdown,
  changes: readonly Change[],
  lookup: FoodLookup,
): Result<Omit<Meal, "id">[]> {
  const changed = changedEntries(changes, dayEntries);
  const isDish = scope.kind === "dish" && changed.every((entry) => isInScope(scope, entry));
  const inMeals = dayEntries.filter(({ mealSlot }) =>
    changed.some((entry) => entry.mealSlot === mealSlot),
  );
  const preview = previewOf(isDish ? changed : inMeals, changes);
  if (!preview.ok) return preview;

  const meals: Omit<Meal, "id">[] = [];
  for (const [first, ...rest] of Object.values(
    groupBy(preview.value.dayEntries, ({ mealSlot }) => mealSlot),
  )) {
    if (!first) continue;
    const found = [first, ...rest].map((entry) => componentsOf(entry, lookup));
    const components = found.flatMap((some) => some ?? []);
    if (found.includes(null))
      return failure("Not saved: one of these foods is not in this phone's food list.");
    if (components.length >= MOST_PARTS)
      return failure(`Not saved: a meal must have fewer than ${MOST_PARTS} foods.`);
    meals.push({
      name: nameOf([first, ...rest], isDish),
      components,
      servings: 1,
      servingG: sumBy([first, ...rest], (entry) => gramsOf(quantityOf(entry))),
      servingLabel: null,
      portions: [],
      isDrink: isDish && first.density !== null,
      density: isDish ? first.density : null,
      isPreset: false,
      fdcId: null,
      deletedAt: null,
    });
  }
  return meals.length > 0
    ? success(meals)
    : failure("Not saved: nothing would be left of this meal.");
}
