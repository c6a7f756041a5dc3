import { groupBy, isEqual, sumBy, uniq } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { entryTotals, type LogEntry, quantityOf } from "@/domain/diary/entry";
import { hasIngredients, ingredientKey, type Part, partsTotals } from "@/domain/foods/part";
import { isRecipeSalt } from "@/domain/foods/recipeSalt";
import { everydayName } from "@/domain/names/spokenName";
import { type NutrientKey, perNutrient } from "@/domain/nutrients/nutrientTable";
import { sumTotals, tallyOf, type Totals } from "@/domain/nutrients/tally";
import { GRAM, gramsOf, type Quantity } from "@/domain/units/quantity";

/** One place where a food was eaten: a whole entry, or one ingredient of it. */
export interface Helping {
  entry: LogEntry;
  /** Null for the whole entry. */
  part: Part | null;
}

/** A line of the breakdown: every helping of one food, or of one ingredient. */
export interface Source {
  /** Unique among the lines of one list. */
  id: string;
  kind: "food" | "ingredient";
  helpings: [Helping, ...Helping[]];
  totals: Totals;
}

const RECIPE_SALT = "recipe salt";
const NEARLY_ALL = 0.85;

export const partsOf = ({ entry, part }: Helping): Part[] => (part ? [part] : entry.parts);

export const helpingGrams = ({ entry, part }: Helping): number =>
  part?.grams ?? gramsOf(quantityOf(entry));

const headNoun = (named: LogEntry | Part): string | undefined =>
  everydayName(named)?.split(" ").at(-1);

/** As the rice is in rice with a pinch of salt, and the drumstick in a grilled drumstick with its sauce. Porridge's water is not. */
export function isNearlyTheDish({ entry, part }: Helping): boolean {
  if (!part || part.per100.kcal === 0) return false;
  const share = part.grams / sumBy(entry.parts, ({ grams }) => grams);
  return share >= NEARLY_ALL || (share > 0.5 && (headNoun(part) ?? null) === headNoun(entry));
}

const partTotals = oncePerObject((part: Part) => partsTotals([part]));

const helpingTotals = ({ entry, part }: Helping): Totals =>
  part ? partTotals(part) : entryTotals(entry);

function totalsOfHelpings(helpings: Helping[]): Totals {
  if (helpings[0] && helpings.length === 1) return helpingTotals(helpings[0]);
  const each = helpings.map(helpingTotals);
  const sum = sumTotals(each);
  // A value that none of them lists is "Not listed", not "at least 0".
  return perNutrient((key) =>
    each.length > 0 && each.every((totals) => totals[key].coverage === "none")
      ? tallyOf(null)
      : sum[key],
  );
}

const whole = (entry: LogEntry): Helping => ({ entry, part: null });

export const totalsOfFoods = (entries: readonly LogEntry[]): Totals =>
  totalsOfHelpings(entries.map(whole));

/** The same line over other helpings; none where there are none. */
export function withHelpings(
  { id, kind }: Pick<Source, "id" | "kind">,
  [first, ...rest]: Helping[],
): Source[] {
  if (!first) return [];
  const helpings: Source["helpings"] = [first, ...rest];
  return [{ id, kind, helpings, totals: totalsOfHelpings(helpings) }];
}

const grouped = (
  kind: Source["kind"],
  helpings: Helping[],
  idOf: (helping: Helping, index: number) => string,
): Source[] =>
  Object.entries(groupBy(helpings, idOf)).flatMap(([id, some]) => withHelpings({ id, kind }, some));

export const foodSources = (entries: readonly LogEntry[]): Source[] =>
  grouped(
    "food",
    entries.map(whole),
    ({ entry }) => entry.refId ?? `${entry.refType} ${entry.name}`,
  );

export function ingredientId(helping: Helping): string {
  const [part] = partsOf(helping) as [Part];
  return isRecipeSalt(part, helping.entry.refId) ? RECIPE_SALT : ingredientKey(part);
}

/** A plain food is its own one ingredient, so milk in a glass and milk in a sauce add up. */
export const ingredientSources = oncePerObject((entries: readonly LogEntry[]): Source[] =>
  grouped(
    "ingredient",
    entries.flatMap((entry): Helping[] =>
      hasIngredients(entry) ? entry.parts.map((part) => ({ entry, part })) : [whole(entry)],
    ),
    ingredientId,
  ),
);

/** What a line opens to: each of its helpings, or the ingredients of its one dish. */
export const sourcesInside = oncePerObject(({ kind, helpings }: Source): Source[] => {
  const [{ entry }] = helpings;
  if (helpings.length > 1)
    return grouped(kind, helpings, (helping, index) => `${helping.entry.id}/${index}`);
  return kind === "food" && hasIngredients(entry) ? ingredientSources([entry]) : [];
});

export const entriesOf = ({ helpings }: Source): LogEntry[] =>
  uniq(helpings.map(({ entry }) => entry));

/** What gives the line its name. */
export const namesakeOf = ({ kind, helpings: [first] }: Source): LogEntry | Part =>
  kind === "food" ? first.entry : (partsOf(first)[0] ?? first.entry);

export const isAssumedSalt = ({ helpings: [{ entry, part }] }: Source): boolean =>
  part !== null && isRecipeSalt(part, entry.refId);

export const isPlainFluid = ({ helpings: [{ entry }] }: Source): boolean =>
  entry.refType === "fluid";

/** In the unit it was logged in; in grams for an ingredient, or where the units differ. */
export function sourceQuantity({ helpings }: Source): Quantity {
  const { unit } = quantityOf(helpings[0].entry);
  return helpings.every(({ entry, part }) => !part && isEqual(quantityOf(entry).unit, unit))
    ? { amount: sumBy(helpings, ({ entry }) => entry.amount), unit }
    : { amount: sumBy(helpings, helpingGrams), unit: GRAM };
}

/** Largest first. Lines that do not list the nutrient have no rank, and come last. */
export function rankSources(sources: readonly Source[], key: NutrientKey): Source[] {
  const rankOf = ({ totals }: Source): number =>
    totals[key].coverage === "none" ? -1 : totals[key].known;
  return [...sources].sort((one, other) => rankOf(other) - rankOf(one));
}
