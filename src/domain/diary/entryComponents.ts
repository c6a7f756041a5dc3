import type { Food, MealComponent } from "@/domain/foods/food";
import { componentParts, defaultFluidShare, type FoodLookup } from "@/domain/foods/loggable";
import { type Part, partsTotals } from "@/domain/foods/part";
import { isRecipeSalt, isUsdaDishId } from "@/domain/foods/recipeSalt";
import { gramsOf } from "@/domain/units/quantity";
import { type LogEntry, quantityOf } from "./entry";
import { entrySalt } from "./entrySalt";

/** A meal is made of foods, so this stands for plain fluid. */
export const TAP_WATER_ID = "fndds-94000100";
const NOTICEABLE_ML = 0.5;

function foodOfPart(part: Part, { refId }: LogEntry, lookup: FoodLookup): Food | undefined {
  if (part.foodId) return lookup.food(part.foodId);
  if (part.source === "fluid" || refId === null) return lookup.food(TAP_WATER_ID);
  // An early entry's parts have no ids, and are looked for in what it was logged from.
  return [
    { foodId: refId },
    ...(lookup.meal(refId)?.components ?? []),
    ...(lookup.food(refId)?.recipe ?? []),
  ]
    .flatMap(({ foodId }) => lookup.food(foodId) ?? [])
    .find(({ name, fdcId }) => name === part.name || (fdcId !== null && fdcId === part.fdcId));
}

/** A part with more water than its component would have was added to a soup in an own meal. */
function withItsWater(
  component: MealComponent,
  part: Part,
  food: Food,
  lookup: FoodLookup,
): MealComponent {
  const waterWith = (addedGrams?: number): number =>
    partsTotals(componentParts(food, { ...component, addedGrams }, lookup).parts).waterMl.known;
  const [least, most] = [waterWith(), waterWith(part.grams)];
  const beyond = Math.min(most, partsTotals([part]).waterMl.known) - least;
  return beyond > NOTICEABLE_ML
    ? { ...component, addedGrams: (part.grams * beyond) / (most - least) }
    : component;
}

function componentOf(part: Part, entry: LogEntry, lookup: FoodLookup): MealComponent | null {
  const food = foodOfPart(part, entry, lookup);
  if (!food) return null;
  const plain = { foodId: food.id, grams: part.grams, fluidShare: part.fluidShare };
  if (part.source === "fluid") return { ...plain, isPlainFluid: true };
  const dishId = !part.foodId && isUsdaDishId(entry.refId) ? entry.refId : part.dishId;
  if (!dishId) return withItsWater(plain, part, food, lookup);
  if (dishId === food.id) return { ...plain, withoutSalt: true };
  const component = { ...plain, dishId };
  if (!isRecipeSalt(part, entry.refId)) return withItsWater(component, part, food, lookup);
  // The salt may be several recipes', each scaled in its own way, so its sodium is what is kept.
  const sodiumIn = (parts: Part[]): number => partsTotals(parts).sodiumMg.known;
  const factor = sodiumIn([part]) / sodiumIn(componentParts(food, component, lookup).parts);
  return { ...component, grams: part.grams * (factor || 1) };
}

/** An entry as components of an own meal; null if one of its foods is not on this phone. */
export function componentsOf(entry: LogEntry, lookup: FoodLookup): MealComponent[] | null {
  const food = entry.refId === null || entry.adjusted ? undefined : lookup.food(entry.refId);
  if (food) {
    const quantity = quantityOf(entry);
    return [
      {
        foodId: food.id,
        grams: gramsOf(quantity),
        fluidShare: defaultFluidShare(food),
        ...(quantity.unit.kind !== "g" && { unit: quantity.unit }),
        ...(entrySalt(entry)?.isLeftOut && { withoutSalt: true }),
      },
    ];
  }
  const components = entry.parts.flatMap((part) => componentOf(part, entry, lookup) ?? []);
  return components.length === entry.parts.length ? components : null;
}
