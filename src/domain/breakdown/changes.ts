import { isEqual, sumBy, uniq } from "es-toolkit";
import { type Result, success } from "@/core/result";
import { type LogEntry, newEntry, quantityOf, totalsOf, withQuantity } from "@/domain/diary/entry";
import { entryWithoutSalt } from "@/domain/diary/entrySalt";
import { changeParts } from "@/domain/diary/ingredients";
import type { Loggable } from "@/domain/foods/loggable";
import { isRecipeSalt } from "@/domain/foods/recipeSalt";
import { asLowerBound, type Totals } from "@/domain/nutrients/tally";
import { gramsOf, type Quantity, type Unit, withinLimits } from "@/domain/units/quantity";
import type { Breakdown } from "./breakdown";
import {
  entriesOf,
  type Helping,
  helpingGrams,
  type Source,
  sourceQuantity,
  withHelpings,
} from "./sources";

export interface AmountChange {
  kind: "amount";
  source: Source;
  /** Of what was logged; 0 leaves it out. */
  share: number;
}

export interface FoodChange {
  kind: "food";
  source: Source;
  item: Loggable;
  /** The new food inside a sentence. */
  words: string;
  unit: Unit;
  /** Grams of the new food for each gram of the old; not 1 for equal volumes. */
  ratio: number;
  /** The user said how much of the new food. */
  isTyped?: boolean;
}

/** Something tried on one line. A helping can have one change of each kind: half as much, of another food. */
export type Change = AmountChange | FoodChange;

/** The day as it would be. */
export interface Preview {
  dayEntries: LogEntry[];
  dayTotals: Totals;
}

/** Enough to drop the float error of a typed amount turned into a share and back. */
const AMOUNT_DIGITS = 12;

const placeOf = ({ entry, part }: Helping): number => (part ? entry.parts.indexOf(part) : -1);

const isSameHelping = (one: Helping, other: Helping): boolean =>
  one.entry.id === other.entry.id && placeOf(one) === placeOf(other);

/** The same helping, or a dish and one of its ingredients. */
export const covers = (outer: Helping, inner: Helping): boolean =>
  outer.part ? isSameHelping(outer, inner) : outer.entry.id === inner.entry.id;

const holds = ({ helpings }: Source, helping: Helping): boolean =>
  helpings.some((each) => isSameHelping(each, helping));

/** The change of that kind that covers all of these helpings. */
export const changeOn = <Kind extends Change["kind"]>(
  changes: readonly Change[],
  helpings: Helping[],
  kind: Kind,
): Extract<Change, { kind: Kind }> | undefined =>
  changes.find(
    (change): change is Extract<Change, { kind: Kind }> =>
      change.kind === kind && helpings.every((helping) => holds(change.source, helping)),
  );

/** What a share of a line is a share of: the food tried in its place, else what was logged. */
export function wholeQuantity(changes: readonly Change[], source: Source): Quantity {
  const swap = changeOn(changes, source.helpings, "food");
  if (!swap) return sourceQuantity(source);
  const grams = sumBy(source.helpings, helpingGrams) * swap.ratio;
  return { amount: grams / swap.unit.grams, unit: swap.unit };
}

const narrowed = (
  changes: readonly Change[],
  keeps: (helping: Helping, change: Change) => boolean,
): Change[] =>
  changes.flatMap((change) => {
    const kept = change.source.helpings.filter((helping) => keeps(helping, change));
    return kept.length === change.source.helpings.length
      ? change
      : withHelpings(change.source, kept).map((source) => ({ ...change, source }));
  });

export const withoutChange = (
  changes: readonly Change[],
  { kind, source }: Pick<Change, "kind" | "source">,
): Change[] =>
  narrowed(changes, (helping, change) => change.kind !== kind || !holds(source, helping));

const isRemoval = (change: Change): boolean => change.kind === "amount" && change.share === 0;

/** Nothing of the old food is left for another change to work on. */
const isGone = (change: Change): boolean => change.kind === "food" || isRemoval(change);

/** The newest change wins wherever two cannot both hold. */
export function withChange(changes: readonly Change[], added: Change): Change[] {
  const clashes = (old: Helping, earlier: Change): boolean =>
    added.source.helpings.some((helping) => {
      if (helping.entry.id !== old.entry.id) return false;
      if (isSameHelping(helping, old))
        return earlier.kind === added.kind || isRemoval(earlier) || isRemoval(added);
      return (!helping.part && isGone(added)) || (!old.part && isGone(earlier));
    });
  return [...narrowed(changes, (old, earlier) => !clashes(old, earlier)), added];
}

const isAsSeen = (seen: LogEntry, entry: LogEntry): boolean =>
  seen.id === entry.id && (seen.parts === entry.parts || isEqual(seen.parts, entry.parts));

/** Drops what was tried on entries that have since been edited or deleted. */
export const stillValid = (changes: readonly Change[], entries: readonly LogEntry[]): Change[] =>
  narrowed(changes, (helping) => entries.some((entry) => isAsSeen(helping.entry, entry)));

export const changedEntries = (
  changes: readonly Change[],
  entries: readonly LogEntry[],
): LogEntry[] => {
  const ids = uniq(changes.flatMap(({ source }) => entriesOf(source).map(({ id }) => id)));
  return entries.filter(({ id }) => ids.includes(id));
};

function withIngredientChanges(
  entry: LogEntry,
  changes: readonly Change[],
): Result<LogEntry | null> {
  let isUnsalted = false;
  const partChanges = entry.parts.flatMap((part, index) => {
    const share = changeOn(changes, [{ entry, part }], "amount")?.share ?? 1;
    const swap = changeOn(changes, [{ entry, part }], "food");
    const dropsSalt = share === 0 && isRecipeSalt(part, entry.refId);
    isUnsalted ||= dropsSalt;
    if (dropsSalt || (share === 1 && !swap)) return [];
    return { index, grams: part.grams * share * (swap?.ratio ?? 1), replacement: swap?.item };
  });
  const changed = partChanges.length > 0 ? changeParts(entry, partChanges) : success(entry);
  if (!changed.ok || !changed.value || !isUnsalted) return changed;
  const isOnlySalt = changed.value.parts.every((part) => isRecipeSalt(part, entry.refId));
  return success(isOnlySalt ? null : entryWithoutSalt(changed.value));
}

const times = ({ amount, unit }: Quantity, share: number): Result<Quantity> =>
  withinLimits({ amount: Number((amount * share).toPrecision(AMOUNT_DIGITS)), unit });

/** The one step behind both the preview and the saving. Null means that nothing is left of the entry. */
export function applyChanges(entry: LogEntry, tried: readonly Change[]): Result<LogEntry | null> {
  const changes = tried.filter(({ source }) =>
    source.helpings.some((helping) => isAsSeen(helping.entry, entry)),
  );
  if (changes.length === 0) return success(entry);
  const share = changeOn(changes, [{ entry, part: null }], "amount")?.share ?? 1;
  if (share === 0) return success(null);

  const swap = changeOn(changes, [{ entry, part: null }], "food");
  if (swap) {
    const { id, date, mealSlot, createdAt } = entry;
    const amount = (gramsOf(quantityOf(entry)) * swap.ratio) / swap.unit.grams;
    const quantity = times({ amount, unit: swap.unit }, share);
    if (!quantity.ok) return quantity;
    return success(newEntry({ id, date, mealSlot, createdAt }, swap.item, quantity.value));
  }

  const changed = withIngredientChanges(entry, changes);
  if (!changed.ok || !changed.value || share === 1) return changed;
  const quantity = times(quantityOf(changed.value), share);
  return quantity.ok ? success(withQuantity(changed.value, quantity.value)) : quantity;
}

export function previewOf(
  entries: readonly LogEntry[],
  changes: readonly Change[],
): Result<Preview> {
  const dayEntries: LogEntry[] = [];
  for (const entry of entries) {
    const changed = applyChanges(entry, changes);
    if (!changed.ok) return changed;
    if (changed.value) dayEntries.push(changed.value);
  }
  return success({ dayEntries, dayTotals: totalsOf(dayEntries) });
}

export function dayPreview(
  { dayEntries, isWhole }: Breakdown,
  changes: readonly Change[],
): Result<Preview> {
  const preview = previewOf(dayEntries, changes);
  if (!preview.ok || isWhole) return preview;
  return success({ ...preview.value, dayTotals: asLowerBound(preview.value.dayTotals) });
}
