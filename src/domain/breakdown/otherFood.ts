import { lowerFirst, sumBy, uniqBy } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import type { LogEntry } from "@/domain/diary/entry";
import type { FoodLookup, Loggable } from "@/domain/foods/loggable";
import { isToReach } from "@/domain/goals/goals";
import { spokenName } from "@/domain/names/spokenName";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import {
  compareSwap,
  type Eaten,
  type OtherFood,
  type Swap,
  type SwapSetting,
  swapsFor,
} from "@/domain/swaps/swaps";
import { gramsOf, type Quantity } from "@/domain/units/quantity";
import type { Breakdown } from "./breakdown";
import { type Change, changeOn, type FoodChange, wholeQuantity } from "./changes";
import {
  entriesOf,
  type Helping,
  helpingGrams,
  ingredientSources,
  isAssumedSalt,
  isNearlyTheDish,
  partsOf,
  type Source,
  withHelpings,
} from "./sources";

/** The question that swaps answer: this nutrient, on this day. */
export interface Inquiry {
  breakdown: Breakdown;
  key: NutrientKey;
  lookup: FoodLookup;
}

/** A swap, and the change that trying it makes. */
export interface Offer {
  swap: Swap;
  change: Change;
}

/** With pasta in place of its rice, salted rice is no longer that dish, so the whole entry is replaced. */
const widened = (helping: Helping): Helping =>
  isNearlyTheDish(helping) ? { entry: helping.entry, part: null } : helping;

/** What another food would take the place of. */
const replacedBy = oncePerObject(
  (source: Source): Source => withHelpings(source, source.helpings.map(widened))[0] ?? source,
);

const allPartsOf = oncePerObject(({ helpings }: Source) => helpings.flatMap(partsOf));

/** The whole line, judged as the food that one of its helpings is. */
const eatenAs = (source: Source, { entry, part }: Helping): Eaten => ({
  grams: sumBy(source.helpings, helpingGrams),
  parts: allPartsOf(source),
  ...(part ? { foodId: part.foodId ?? null, dishId: entry.refId } : { foodId: entry.refId }),
});

const settingOf = ({ breakdown, key, lookup }: Inquiry): SwapSetting => ({
  key,
  lookup,
  day: breakdown.dayTotals,
  goals: breakdown.goals,
});

/** Leaves the recipe's salt out of all these entries, as one change; none where they hold none. */
export const withoutSaltIn = (entries: readonly LogEntry[]): Change[] =>
  ingredientSources(entries)
    .filter(isAssumedSalt)
    .map((source) => ({ kind: "amount", source, share: 0 }));

const PROPER_NAME = /^(Swiss|French|Italian|English|Greek|Brussels)\b/;

/** Where sodium is the question, having no salt is part of the answer. */
function inSentence({ name, isWithoutSalt }: OtherFood, key: NutrientKey): string {
  const words = PROPER_NAME.test(name) ? name : lowerFirst(name);
  return isWithoutSalt && key === "sodiumMg" && !words.includes("salt")
    ? `unsalted ${words}`
    : words;
}

function changeTo({ item, quantity, basis }: OtherFood, source: Source, words: string): FoodChange {
  const ratio = gramsOf(quantity) / sumBy(source.helpings, helpingGrams);
  return { kind: "food", source, item, words, unit: quantity.unit, ratio, isTyped: !basis };
}

/** An ingredient of several dishes is offered only what would do in each of them. */
export function offersFor(line: Source, inquiry: Inquiry): Offer[] {
  if (isToReach(inquiry.breakdown.goals, inquiry.key) || isAssumedSalt(line)) return [];
  const source = replacedBy(line);
  const [swaps = [], ...others] = uniqBy(source.helpings, ({ entry }) => entry.refId).map(
    (helping) => swapsFor(eatenAs(source, helping), settingOf(inquiry)),
  );
  return swaps
    .filter(({ kind }) => kind !== "withoutSalt" || line.kind === "food")
    .filter(({ name }) => others.every((some) => some.some((swap) => swap.name === name)))
    .flatMap((swap): Offer[] =>
      swap.kind === "withoutSalt"
        ? withoutSaltIn(entriesOf(source)).map((change) => ({ swap, change }))
        : [{ swap, change: changeTo(swap, source, inSentence(swap, inquiry.key)) }],
    );
}

/** Any food that the user picks, under no rule. */
export function standIn(
  item: Loggable,
  line: Source,
  inquiry: Inquiry,
  typed?: Quantity,
): Offer & { swap: OtherFood } {
  const source = replacedBy(line);
  const swap = compareSwap(eatenAs(source, source.helpings[0]), item, settingOf(inquiry), typed);
  return { swap, change: changeTo(swap, source, spokenName(item)) };
}

export function isTried(changes: readonly Change[], change: Change): boolean {
  const { helpings } = change.source;
  if (change.kind === "amount")
    return changeOn(changes, helpings, "amount")?.share === change.share;
  const tried = changeOn(changes, helpings, "food");
  // Rice picked through search has its salt, and is not the unsalted rice on offer.
  return (
    tried?.item.id === change.item.id &&
    tried.isTyped === change.isTyped &&
    tried.item.leftOut.length === change.item.leftOut.length
  );
}

/** The offers, followed by the food being tried where it is not one of them. */
export function withPickedFood(
  offers: Offer[],
  changes: readonly Change[],
  line: Source,
  inquiry: Inquiry,
): Offer[] {
  const source = replacedBy(line);
  const picked = changeOn(changes, source.helpings, "food");
  const isOffered = offers.some(({ change }) => change.kind === "food" && isTried(changes, change));
  if (!picked || isOffered) return offers;
  const typed = picked.isTyped ? wholeQuantity(changes, source) : undefined;
  return [...offers, standIn(picked.item, line, inquiry, typed)];
}
