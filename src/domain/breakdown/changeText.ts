import { uniq } from "es-toolkit";
import { type MealSlot, SLOT_NAMES } from "@/domain/diary/mealSlots";
import { definiteName } from "@/domain/names/spokenName";
import { TOLERANCE } from "@/domain/numbers/fields";
import { countOf } from "@/domain/numbers/numberText";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import type { Nutrient, NutrientKey } from "@/domain/nutrients/nutrientTable";
import { amountText, gapText, NOT_LISTED, progressText } from "@/domain/nutrients/nutrientText";
import type { Swap } from "@/domain/swaps/swaps";
import { amountPhrase } from "@/domain/units/amountPhrase";
import { type Quantity, quantityText } from "@/domain/units/quantity";
import { type Breakdown, isInScope, type Scope } from "./breakdown";
import {
  type AmountChange,
  type Change,
  changeOn,
  type FoodChange,
  covers,
  wholeQuantity,
} from "./changes";
import { causeOf, type Sentence } from "./sentences";
import { entriesOf, type Source } from "./sources";
import { foodCountOf, listText, sourceAmountPhrase, sourceWords } from "./sourceText";
import type { WayBack } from "./wayBack";

const SHARE_WORDS: Record<number, string> = { 0.25: "¼ of", 0.5: "half of", 0.75: "¾ of" };
const MOST_NAMED = 3;
const LEAST_PROTEIN_SHOWN_G = 0.05;
const WHOLE_DAY: Scope = { kind: "day" };

const isWithin = (scope: Scope, { helpings }: Source): boolean =>
  helpings.every(({ entry }) => isInScope(scope, entry));

/** None where the lines span several meals. */
function mealOf(sources: Source[]): MealSlot | undefined {
  const [slot, another] = uniq(sources.flatMap(entriesOf).map(({ mealSlot }) => mealSlot));
  return another ? undefined : slot;
}

/** A change that reaches beyond what is on screen says where to. */
function mealText(source: Source, scope: Scope): string {
  if (isWithin(scope, source)) return "";
  const slot = mealOf([source]);
  return slot ? ` at ${SLOT_NAMES[slot]}` : " all day";
}

function placeText(source: Source, scope: Scope): string {
  const [[{ entry, part }], foods] = [source.helpings, foodCountOf(source)];
  const dish =
    foods > 1 ? ` in ${countOf(foods, "food")}` : part ? ` in ${definiteName(entry)}` : "";
  return dish + mealText(source, scope);
}

/** An entry logged before recipes opened loses its salt by being logged afresh. */
const isSameFoodUnsalted = (change: Change): boolean =>
  change.kind === "food" && change.item.id === change.source.id && change.item.leftOut.length > 0;

function replacedText({ source, words }: FoodChange, scope: Scope): string {
  return sourceWords(source, [], words).join("") + placeText(source, scope);
}

function amountChangeText(
  { source, share }: AmountChange,
  all: readonly Change[],
  scope: Scope,
): string {
  const [article, name] = sourceWords(source);
  if (share === 0) return `no ${name}${placeText(source, scope)}`;
  const [part, swap] = [SHARE_WORDS[share], changeOn(all, source.helpings, "food")];
  if (!part) {
    const { amount, unit } = wholeQuantity(all, source);
    const quantity = { amount: amount * share, unit };
    return swap
      ? amountPhrase(quantity, swap.item)
      : sourceAmountPhrase(quantity, source) + placeText(source, scope);
  }
  const food = swap ? `the ${swap.words}` : article + name + placeText(source, scope);
  return `${part} ${food}`.replace(/^half of the/, "half the");
}

const standInText = (change: FoodChange): string =>
  change.isTyped ? amountPhrase(wholeQuantity([change], change.source), change.item) : change.words;

/** Each reads after "with" or "has". One food in place of two is said once. */
export const changeTexts = (changes: readonly Change[], scope: Scope): string[] =>
  changes.flatMap((change) => {
    if (change.kind === "amount") return amountChangeText(change, changes, scope);
    if (isSameFoodUnsalted(change))
      return `no added salt in ${sourceWords(change.source).join("")}`;
    const alike = changes.filter(
      (other): other is FoodChange =>
        other.kind === "food" && standInText(other) === standInText(change),
    );
    const both = alike.length === 2 ? "both " : "";
    return change === alike[0]
      ? `${standInText(change)} instead of ${both}${listText(alike.map((each) => replacedText(each, scope)))}`
      : [];
  });

/** Marks a line that holds a change, in whichever view it was made. */
export function tryingText(changes: readonly Change[], { helpings }: Source): string | undefined {
  const own = changes.filter(({ source }) =>
    source.helpings.some((changed) => helpings.some((helping) => covers(helping, changed))),
  );
  return own.length > 0 ? `Trying ${changesText(own)}` : undefined;
}

export const allowanceSentence = (allowance: Quantity, { noun }: Nutrient): Sentence => [
  "Up to ",
  { strong: quantityText(allowance) },
  ` would have kept the day within your ${noun} goal.`,
];

function changesText(changes: readonly Change[], scope = WHOLE_DAY): string {
  const texts = changeTexts(changes, scope);
  const named = texts.slice(0, MOST_NAMED - 1);
  return listText(
    texts.length > MOST_NAMED
      ? [...named, countOf(texts.length - named.length, "other change")]
      : texts,
  );
}

/** For the message after the diary is rewritten. */
export function appliedText(changes: readonly Change[]): string {
  const slot = mealOf(changes.map(({ source }) => source));
  return `${slot ? SLOT_NAMES[slot] : "The day"} now has ${changesText(changes)}.`;
}

/** The sentence before has just named the cause, so a change to it need not name it again. */
function openingOf(changes: Change[], cause: Source | undefined, scope: Scope): string {
  const [change, another] = changes;
  const inFull = `With ${changesText(changes, scope)}`;
  if (!change || another) return inFull;
  const { id, helpings } = change.source;
  const isOfCause =
    id === cause?.id && helpings.length === cause.helpings.length && isWithin(scope, change.source);
  if (isOfCause && change.kind === "food" && !isSameFoodUnsalted(change))
    return `With ${change.words} instead`;
  return isOfCause && change.kind === "amount" && change.share === 0 ? "Without it" : inFull;
}

/** Several changes get a line each. */
export function wayBackSentence(
  { changes, dayTotals, isEnough }: WayBack,
  breakdown: Breakdown,
  nutrient: Nutrient,
): Sentence {
  const total = {
    strong: progressText(nutrient, dayTotals[nutrient.key], breakdown.goals[nutrient.key]),
  };
  const texts = changeTexts(changes, breakdown.scope);
  if (texts.length === 1) {
    const opening = openingOf(changes, causeOf(breakdown, nutrient.key), breakdown.scope);
    return [`${opening}, the day would ${isEnough ? "be" : "still be over:"} `, total, "."];
  }
  const lines = texts.map((text) => `\n• ${text}`);
  return isEnough
    ? ["The day would be ", total, " with", ...lines]
    : ["Still over, ", total, ", even with", ...lines];
}

/** For a meal or a dish in which no way back was found. */
export const notAloneText = (
  { scope, totals, dayTotals, goals }: Breakdown,
  key: NutrientKey,
): string =>
  goalStatus(dayTotals[key].known - totals[key].known, goals[key]) === "over"
    ? `Changing this ${scope.kind} alone cannot bring the day within its goal.`
    : `Three swaps or half portions in this ${scope.kind} alone are not enough.`;

export function differenceText(nutrient: Nutrient, difference: number | null): string {
  if (difference === null) return NOT_LISTED;
  if (Math.abs(difference) <= TOLERANCE) return "No change";
  return `${gapText(nutrient, difference)} ${difference < 0 ? "less" : "more"}`;
}

function proteinText(change: number | null, protein: Nutrient): string {
  if (change === null) return "Protein not listed";
  if (Math.abs(change) < LEAST_PROTEIN_SHOWN_G) return "Same protein";
  return `Protein ${change < 0 ? "−" : "+"}${amountText(protein, Math.abs(change))}`;
}

function basisText(swap: Swap): string {
  if (swap.kind === "withoutSalt") return "Same food";
  const amount = swap.basis ? `Same ${swap.basis}` : quantityText(swap.quantity, swap.item);
  return swap.isWithoutSalt ? `${amount}, without salt` : amount;
}

/** How a swap was compared, and what it does to protein. */
export const swapNote = (swap: Swap, protein: Nutrient): string =>
  `${basisText(swap)} · ${proteinText(swap.proteinChange, protein)}`;
