import { totalsOf } from "@/domain/diary/entry";
import type { Goals } from "@/domain/goals/goals";
import { type PerNutrient, perNutrient } from "@/domain/nutrients/nutrientTable";
import { canLeaveOutSalt } from "@/domain/swaps/homeCooked";
import { sourcesBy } from "./breakdown";
import { type Change, previewOf, withChange } from "./changes";
import { maySuggestShare } from "./otherAmount";
import { type Inquiry, offersFor, withoutSaltIn } from "./otherFood";
import { entriesOf, rankSources, type Source } from "./sources";

/** A change that may be suggested, and how much it asks of the eater. */
export interface Remedy {
  change: Change;
  effort: number;
}

/** Three swaps ask less than one smaller portion, and three smaller portions less than going without. */
const EFFORT = { swap: 2, ingredientSwap: 3, nextOffer: 0.1, leavingOut: 50 };
const SMALLER_PORTIONS = [
  { share: 0.75, effort: 12 },
  { share: 0.5, effort: 15 },
];
/** Only the largest lines are tried, so a long day costs no more than a short one. */
const LINES_TRIED = { food: 8, ingredient: 4 };
/** A food with less than this share of the calorie and protein goals is an extra, like a pickle or a cola. */
const EXTRA = { kcal: 0.08, proteinG: 0.04 };

const isExtra = ({ totals }: Source, goals: Goals): boolean =>
  totals.kcal.known <= goals.kcal * EXTRA.kcal &&
  totals.proteinG.known <= goals.proteinG * EXTRA.proteinG;

function smallerPortions(source: Source, { breakdown: { goals, foods }, key }: Inquiry): Remedy[] {
  const mayGoWithout = key !== "waterMl" && foods.length > 1 && isExtra(source, goals);
  return [...SMALLER_PORTIONS, ...(mayGoWithout ? [{ share: 0, effort: EFFORT.leavingOut }] : [])]
    .filter(({ share }) => maySuggestShare(source, share, goals))
    .map(({ share, effort }) => ({ change: { kind: "amount", source, share }, effort }));
}

const swaps = (source: Source, inquiry: Inquiry, effort: number): Remedy[] =>
  offersFor(source, inquiry)
    .filter(({ change }) => change.kind === "food")
    .map(({ change }, place) => ({ change, effort: effort + place * EFFORT.nextOffer }));

/** Swaps and smaller portions for the largest lines. Half the flour of a cake is no remedy, so ingredients are only swapped. */
export function remediesFor(inquiry: Inquiry): Remedy[] {
  const { breakdown, key } = inquiry;
  const largest = (sources: Source[], count: number): Source[] =>
    rankSources(sources, key)
      .slice(0, count)
      .filter(({ totals }) => totals[key].known > 0);
  const inDishes = sourcesBy(breakdown, "ingredient").filter(({ helpings }) =>
    helpings.some(({ part }) => part),
  );
  return [
    ...largest(breakdown.foods, LINES_TRIED.food).flatMap((source) => [
      ...swaps(source, inquiry, EFFORT.swap),
      ...smallerPortions(source, inquiry),
    ]),
    ...largest(inDishes, LINES_TRIED.ingredient).flatMap((source) =>
      swaps(source, inquiry, EFFORT.ingredientSwap),
    ),
  ];
}

/** Cooking without salt, as one change across every food whose salt was the cook's choice. */
export const saltRemedy = ({ breakdown, key, lookup }: Inquiry): Change[] =>
  key === "sodiumMg"
    ? withoutSaltIn(
        breakdown.entries.filter(({ parts, refId }) => canLeaveOutSalt(parts, refId, lookup)),
      )
    : [];

/** What a change adds to each nutrient on top of `earlier`; null where it cannot be made. */
export function effectOf(change: Change, earlier: Change[]): PerNutrient<number> | null {
  const entries = entriesOf(change.source);
  const before = earlier.length > 0 ? previewOf(entries, earlier) : null;
  const after = previewOf(entries, withChange(earlier, change));
  if (!after.ok) return null;
  const totals = before?.ok ? before.value.dayTotals : totalsOf(entries);
  return perNutrient((key) => after.value.dayTotals[key].known - totals[key].known);
}
