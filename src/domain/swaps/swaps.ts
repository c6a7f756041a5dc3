import { partition } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { partsFor } from "@/domain/diary/entry";
import { standingIn } from "@/domain/diary/ingredients";
import type { Food, Meal } from "@/domain/foods/food";
import {
  findLoggable,
  type FoodLookup,
  ingredientParts,
  type Loggable,
} from "@/domain/foods/loggable";
import { type Part, partsTotals } from "@/domain/foods/part";
import { isRecipeSalt, madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { isToReach } from "@/domain/goals/goals";
import { shownName } from "@/domain/names/shownName";
import { isComplete, type Tally, type Totals } from "@/domain/nutrients/tally";
import { GRAM, gramsOf, millilitre, type Quantity } from "@/domain/units/quantity";
import { candidatesFor } from "./candidates";
import { canLeaveOutSalt, isSaltOptional } from "./homeCooked";
import {
  addsPotassium,
  type Aim,
  endsExcess,
  harmsSomethingElse,
  isLowInSodium,
  matters,
  savesEnough,
} from "./swapRules";

export { fitsDay } from "./swapRules";

/** A logged food or an ingredient, with its repeats. */
export interface Eaten {
  foodId: string | null;
  grams: number;
  parts: Part[];
  /** Set only for an ingredient: the food or meal that it is in. */
  dishId?: string | null;
}

export interface SwapSetting extends Aim {
  lookup: FoodLookup;
}

/** What replaces the parts that were eaten. A difference is null where either side is not listed. */
interface Comparison {
  name: string;
  isWithoutSalt: boolean;
  parts: Part[];
  totals: Totals;
  saves: number | null;
  proteinChange: number | null;
}

export interface OtherFood extends Comparison {
  kind: "otherFood";
  item: Loggable;
  quantity: Quantity;
  /** What is the same as in the food that was eaten; null for an amount of the user's own. */
  basis: "weight" | "volume" | null;
}

export type Swap = OtherFood | (Comparison & { kind: "withoutSalt" });

const MOST_OTHER_FOODS = 3;

const totalsOfParts = oncePerObject(partsTotals);

const findSource = (lookup: FoodLookup, id?: string | null): Food | Meal | undefined =>
  id ? (lookup.food(id) ?? lookup.meal(id)) : undefined;

const difference = (from: Tally, less: Tally): number | null =>
  isComplete(from) && isComplete(less) ? from.known - less.known : null;

/** Null for anything but a drink. */
function volumeOf({ foodId, grams, parts: [first] }: Eaten, lookup: FoodLookup): number | null {
  const source = findSource(lookup, foodId);
  const drink = first?.source === "fluid" ? first : source?.isDrink ? source : undefined;
  return drink?.density ? grams / drink.density : null;
}

function equalQuantity(eaten: Eaten, { isDrink, density }: Loggable, lookup: FoodLookup): Quantity {
  const volume = isDrink ? volumeOf(eaten, lookup) : null;
  return volume && density
    ? { amount: volume, unit: millilitre(density) }
    : { amount: eaten.grams, unit: GRAM };
}

function replacementParts(
  { dishId, parts: [replaced] }: Eaten,
  item: Loggable,
  quantity: Quantity,
  lookup: FoodLookup,
): Part[] {
  if (dishId === undefined || !replaced) return partsFor(item, quantity);
  const dish = { refId: dishId, density: findSource(lookup, dishId)?.density ?? null };
  return standingIn(dish, replaced, ingredientParts(item, gramsOf(quantity)));
}

function otherFood(
  eaten: Eaten,
  item: Loggable,
  name: string,
  { key, lookup }: SwapSetting,
  typed?: Quantity,
): OtherFood {
  const quantity = typed ?? equalQuantity(eaten, item, lookup);
  const parts = replacementParts(eaten, item, quantity, lookup);
  const [before, totals] = [totalsOfParts(eaten.parts), partsTotals(parts)];
  return {
    kind: "otherFood",
    item,
    quantity,
    basis: typed ? null : quantity.unit === GRAM ? "weight" : "volume",
    name,
    isWithoutSalt: item.leftOut.some((part) => isRecipeSalt(part, item.id)),
    parts,
    totals,
    saves: difference(before[key], totals[key]),
    proteinChange: difference(totals.proteinG, before.proteinG),
  };
}

/** Any food under no rule: as much as was typed, else the same weight, or the same volume of a drink. */
export const compareSwap = (
  eaten: Eaten,
  item: Loggable,
  setting: SwapSetting,
  typed?: Quantity,
): OtherFood => otherFood(eaten, item, shownName(item), setting, typed);

const droppingSalt = (salts: Part[], rest: Part[]): Swap => ({
  kind: "withoutSalt",
  name: "Made without salt",
  isWithoutSalt: true,
  parts: rest,
  totals: partsTotals(rest),
  saves: partsTotals(salts).sodiumMg.known,
  proteinChange: 0,
});

function sameWithoutSalt(eaten: Eaten, setting: SwapSetting): Swap | undefined {
  const { foodId, parts } = eaten;
  const { lookup } = setting;
  const [salts, rest] = partition(parts, (part) => isRecipeSalt(part, foodId));
  if (salts.length > 0)
    return canLeaveOutSalt(parts, foodId, lookup) ? droppingSalt(salts, rest) : undefined;
  // An early entry holds its food unopened, so the catalog's own stands in for it.
  const isEarly = parts.every((part) => part.foodId === undefined && part.name === parts[0]?.name);
  const item = isEarly && foodId ? findLoggable(lookup, foodId) : undefined;
  const swap = item && isSaltOptional(item) && compareSwap(eaten, madeWithoutSalt(item), setting);
  return swap && swap.isWithoutSalt ? swap : undefined;
}

/** An own meal that was copied from a USDA dish is still cooked like that dish. */
function dishAround({ dishId, parts }: Eaten, lookup: FoodLookup): Food | Meal | undefined {
  if (!dishId) return undefined;
  return lookup.food(dishId) ?? findSource(lookup, parts[0]?.dishId ?? dishId);
}

/** `toBeat` is the amount of the selected nutrient that each must be well under. */
function otherFoods(eaten: Eaten, toBeat: number, setting: SwapSetting): Swap[] {
  const { key, lookup } = setting;
  const food = eaten.foodId ? lookup.food(eaten.foodId) : undefined;
  const before = totalsOfParts(eaten.parts);
  if (!food || !isComplete(before[key]) || !matters(toBeat, setting)) return [];
  if (key === "sodiumMg" && isLowInSodium(toBeat, eaten.grams)) return [];
  const candidates = candidatesFor(food, dishAround(eaten, lookup), lookup);
  const isEnough = ({ saves }: Swap): boolean => endsExcess(saves ?? 0, setting);
  const swaps: Swap[] = [];
  for (const { item, name, perGram, isReducedSodium } of candidates) {
    const grams = gramsOf(equalQuantity(eaten, item, lookup));
    // Most are ruled out here, before their parts are built.
    if (!savesEnough(toBeat, perGram[key] * grams, setting)) continue;
    const swap = otherFood(eaten, item, name, setting);
    // In a soup a solid's water counts too, which its own figures do not show.
    if (!savesEnough(toBeat, swap.totals[key].known, setting)) continue;
    if (harmsSomethingElse(before, swap.totals, setting)) continue;
    if (isReducedSodium && addsPotassium(before, swap.totals)) continue;
    // The last place is held for a food that brings the day within its goal.
    if (swaps.length < MOST_OTHER_FOODS) swaps.push(swap);
    else if (isEnough(swap)) swaps[MOST_OTHER_FOODS - 1] = swap;
    if (swaps.length === MOST_OTHER_FOODS && swaps.some(isEnough)) break;
  }
  return swaps;
}

/** For sodium the same food without salt, then up to three everyday foods, the most natural first. */
export function swapsFor(eaten: Eaten, setting: SwapSetting): Swap[] {
  const { key, goals } = setting;
  if (isToReach(goals, key)) return [];
  const unsalted =
    key === "sodiumMg" && eaten.dishId === undefined && sameWithoutSalt(eaten, setting);
  if (!unsalted) return otherFoods(eaten, totalsOfParts(eaten.parts)[key].known, setting);
  // Unsalted pasta beats salted rice only by the salt, and offering it would blame the rice.
  return [unsalted, ...otherFoods(eaten, unsalted.totals[key].known, setting)];
}
