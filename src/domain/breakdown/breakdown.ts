import { maxBy, sumBy } from "es-toolkit";
import { entryTotals, type LogEntry, quantityOf, totalsOf } from "@/domain/diary/entry";
import { type MealSlot, perSlot } from "@/domain/diary/mealSlots";
import { type Part, partsTotals } from "@/domain/foods/part";
import type { Goals } from "@/domain/goals/goals";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { isComplete, type Tally, type Totals } from "@/domain/nutrients/tally";
import { GRAM, gramsOf, type Quantity } from "@/domain/units/quantity";

export type Scope =
  { kind: "meal"; slot: MealSlot } | { kind: "dish"; entryId: string } | { kind: "day" };

/** A logged food, or one ingredient of a logged dish. */
export interface Source {
  id: string;
  name: string;
  entry: LogEntry;
  /** Set for an ingredient. */
  partIndex: number | null;
  /** The one food that this line is; null for a dish. */
  part: Part | null;
  quantity: Quantity;
  totals: Totals;
}

export interface Drink {
  entry: LogEntry;
  /** Null where USDA gives no volume, as for some ices. */
  volumeMl: number | null;
  counted: Tally;
}

export interface Breakdown {
  scope: Scope;
  goals: Goals;
  dayEntries: readonly LogEntry[];
  sources: Source[];
  totals: Totals;
  dayTotals: Totals;
  mealTotals: Record<MealSlot, Totals>;
  /** The nutrient to explain first. */
  leading: NutrientKey;
  drinks: Drink[];
  phosphorusPerProtein: number | null;
}

const LIMITED: [NutrientKey, ...NutrientKey[]] = [
  "sodiumMg",
  "potassiumMg",
  "phosphorusMg",
  "waterMl",
];
const LEAST_PROTEIN_FOR_RATIO_G = 1;

const isInScope = (scope: Scope, entry: LogEntry): boolean =>
  scope.kind === "day" ||
  (scope.kind === "meal" ? entry.mealSlot === scope.slot : entry.id === scope.entryId);

const sourceOf = (entry: LogEntry): Source => ({
  id: entry.id,
  name: entry.name,
  entry,
  partIndex: null,
  part: entry.refType === "meal" ? null : (entry.parts[0] ?? null),
  quantity: quantityOf(entry),
  totals: entryTotals(entry),
});

export const ingredientsOf = ({ entry, part: food }: Source): Source[] =>
  food
    ? []
    : entry.parts.map((part, partIndex) => ({
        id: `${entry.id}/${partIndex}/${part.name}`,
        name: part.name,
        entry,
        partIndex,
        part,
        quantity: { amount: part.grams, unit: GRAM },
        totals: partsTotals([part]),
      }));

/** Largest first. A food that does not list the nutrient has no rank. */
export function rankSources(
  sources: Source[],
  key: NutrientKey,
): { ranked: Source[]; unlisted: Source[] } {
  const isListed = ({ totals }: Source): boolean => totals[key].coverage !== "none";
  return {
    ranked: sources
      .filter(isListed)
      .sort((one, other) => other.totals[key].known - one.totals[key].known),
    unlisted: sources.filter((source) => !isListed(source)),
  };
}

function drinksIn({ entry, totals }: Source): Drink[] {
  const liquids = entry.parts.filter(({ fluidShare }) => fluidShare > 0);
  if (liquids.length === 0) return [];
  const volumeMl =
    entry.density && !entry.adjusted
      ? gramsOf(quantityOf(entry)) / entry.density
      : sumBy(liquids, ({ grams, density }) => grams / (density ?? NaN));
  return [{ entry, volumeMl: Number.isNaN(volumeMl) ? null : volumeMl, counted: totals.waterMl }];
}

function phosphorusPerProtein({ phosphorusMg, proteinG }: Totals): number | null {
  const isMeaningful =
    isComplete(phosphorusMg) && isComplete(proteinG) && proteinG.known >= LEAST_PROTEIN_FOR_RATIO_G;
  return isMeaningful ? phosphorusMg.known / proteinG.known : null;
}

/** Reads only the entries' own snapshots, so no later change to a food or recipe can reach it. */
export function buildBreakdown(
  dayEntries: readonly LogEntry[],
  goals: Goals,
  scope: Scope,
): Breakdown {
  const entries = dayEntries.filter((entry) => isInScope(scope, entry));
  const sources = entries.map(sourceOf);
  const totals = totalsOf(entries);
  return {
    scope,
    goals,
    dayEntries,
    sources,
    totals,
    dayTotals: totalsOf(dayEntries),
    mealTotals: perSlot((slot) => totalsOf(dayEntries.filter(({ mealSlot }) => mealSlot === slot))),
    leading: maxBy(LIMITED, (key) => totals[key].known / goals[key]),
    drinks: sources.flatMap(drinksIn),
    phosphorusPerProtein: phosphorusPerProtein(totals),
  };
}
