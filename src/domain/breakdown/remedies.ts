import { sumBy } from "es-toolkit";
import { totalsOf } from "@/domain/diary/entry";
import type { FoodLookup } from "@/domain/foods/loggable";
import type { Goals } from "@/domain/goals/goals";
import { TOLERANCE } from "@/domain/numbers/fields";
import { type PerNutrient, perNutrient } from "@/domain/nutrients/nutrientTable";
import { kindOf } from "@/domain/swaps/foodKind";
import { canLeaveOutSalt } from "@/domain/swaps/homeCooked";
import { GROUPS } from "@/domain/swaps/kinds";
import { sourcesBy } from "./breakdown";
import { type Change, previewOf, stillValid, withChange } from "./changes";
import { maySuggestShare } from "./otherAmount";
import { type Inquiry, offersFor, withoutSaltIn } from "./otherFood";
import { entriesOf, helpingGrams, rankSources, type Source } from "./sources";

/** A change that may be suggested, and how much it asks of the eater. */
export interface Remedy {
  change: Change;
  effort: number;
}

/** Three swaps ask less than one smaller portion, and three smaller portions less than going without. */
const EFFORT = { swap: { food: 2, ingredient: 3 }, nextOffer: 0.1 };
const SMALLER_PORTIONS = [
  { share: 0.75, effort: 12 },
  { share: 0.5, effort: 15 },
];
const QUARTER = { share: 0.25, effort: 16 };
const NONE = { share: 0, effort: 50 };
/** Only the largest lines are combined, so a long day costs little more than a short one. */
const LINES_COMBINED = { food: 8, ingredient: 4 };
const MOST_LINES = 20;
/** A food with less than this share of the calorie and protein goals is an extra, like a pickle or a cola. */
const EXTRA = { kcal: 0.08, proteinG: 0.04 };

const isExtra = ({ totals }: Source, goals: Goals): boolean =>
  totals.kcal.known <= goals.kcal * EXTRA.kcal &&
  totals.proteinG.known <= goals.proteinG * EXTRA.proteinG;

/** Light as they are, the vegetables on a plate are no extra. */
function isVegetable({ helpings }: Source, lookup: FoodLookup): boolean {
  const food = lookup.food(helpings[0].entry.refId ?? "");
  const kind = food && kindOf(food);
  return Boolean(kind && kind !== "pickle" && kind in GROUPS.vegetable);
}

/** Of a very large amount, even a quarter is a usual serving. */
function isFourServings({ helpings }: Source, lookup: FoodLookup): boolean {
  const serving = lookup.food(helpings[0].entry.refId ?? "")?.servingG ?? Infinity;
  return sumBy(helpings, helpingGrams) * QUARTER.share >= serving;
}

function smallerPortions(source: Source, { breakdown, key, lookup }: Inquiry): Remedy[] {
  const { goals, foods } = breakdown;
  const mayGoWithout =
    key !== "waterMl" && foods.length > 1 && isExtra(source, goals) && !isVegetable(source, lookup);
  return [
    ...SMALLER_PORTIONS,
    ...(isFourServings(source, lookup) ? [QUARTER] : []),
    ...(mayGoWithout ? [NONE] : []),
  ]
    .filter(({ share }) => maySuggestShare(source, share, goals))
    .map(({ share, effort }) => ({ change: { kind: "amount", source, share }, effort }));
}

/** Below the largest lines, only a swap that is enough by itself is kept. */
function swapsAmong(sources: Source[], inquiry: Inquiry): Remedy[] {
  const { breakdown, key } = inquiry;
  const excess = breakdown.dayTotals[key].known - breakdown.goals[key];
  return rankSources(sources, key).flatMap((source, rank) => {
    const leastSaved = rank < LINES_COMBINED[source.kind] ? TOLERANCE : excess;
    if (rank >= MOST_LINES || source.totals[key].known < leastSaved) return [];
    return offersFor(source, inquiry)
      .filter(({ change, swap }) => change.kind === "food" && (swap.saves ?? 0) >= leastSaved)
      .map(({ change }, place) => ({
        change,
        effort: EFFORT.swap[source.kind] + place * EFFORT.nextOffer,
      }));
  });
}

/** Half the flour of a cake is no remedy, so ingredients are only swapped. */
export function remediesFor(inquiry: Inquiry): Remedy[] {
  const { breakdown, key } = inquiry;
  const inDishes = sourcesBy(breakdown, "ingredient").filter(({ helpings }) =>
    helpings.some(({ part }) => part),
  );
  return [
    ...swapsAmong(breakdown.foods, inquiry),
    ...swapsAmong(inDishes, inquiry),
    ...rankSources(breakdown.foods, key)
      .slice(0, LINES_COMBINED.food)
      .flatMap((source) => smallerPortions(source, inquiry)),
  ];
}

/** Cooking without salt, as one change across every food whose salt was the cook's choice. */
export const saltRemedy = ({ breakdown, key, lookup }: Inquiry): Change[] =>
  key === "sodiumMg"
    ? withoutSaltIn(
        breakdown.entries.filter(({ parts, refId }) => canLeaveOutSalt(parts, refId, lookup)),
      )
    : [];

/** What a change adds to each nutrient on top of the others; null where it cannot be made. */
export function effectOf(change: Change, others: Change[]): PerNutrient<number> | null {
  const entries = entriesOf(change.source);
  const earlier = stillValid(others, entries);
  const before = earlier.length > 0 ? previewOf(entries, earlier) : null;
  const after = previewOf(entries, withChange(earlier, change));
  if (!after.ok) return null;
  const totals = before?.ok ? before.value.dayTotals : totalsOf(entries);
  return perNutrient((key) => after.value.dayTotals[key].known - totals[key].known);
}
