import { maxBy } from "es-toolkit";
import { type LogEntry, totalsOf } from "@/domain/diary/entry";
import { type MealSlot, perSlot } from "@/domain/diary/mealSlots";
import { type Goals, statusAgainst } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import { asLowerBound, isComplete, type Totals } from "@/domain/nutrients/tally";
import { foodSources, ingredientSources, type Source, totalsOfFoods } from "./sources";

export type Scope =
  { kind: "meal"; slot: MealSlot } | { kind: "dish"; entryId: string } | { kind: "day" };

export interface Breakdown {
  scope: Scope;
  goals: Goals;
  dayEntries: readonly LogEntry[];
  /** False while entries of the day may be missing from this phone. */
  isWhole: boolean;
  /** Those in scope. */
  entries: readonly LogEntry[];
  foods: Source[];
  totals: Totals;
  dayTotals: Totals;
  mealTotals: Record<MealSlot, Totals>;
}

const LIMITED: [NutrientKey, ...NutrientKey[]] = [
  "sodiumMg",
  "potassiumMg",
  "phosphorusMg",
  "waterMl",
];
const LEAST_PROTEIN_FOR_RATIO_G = 1;

export const isInScope = (scope: Scope, entry: LogEntry): boolean =>
  scope.kind === "day" ||
  (scope.kind === "meal" ? entry.mealSlot === scope.slot : entry.id === scope.entryId);

/** Reads only the entries' own snapshots, so no later change to a food or recipe can reach it. */
export function buildBreakdown(
  dayEntries: readonly LogEntry[],
  goals: Goals,
  scope: Scope,
  isWhole = true,
): Breakdown {
  const hedged = (totals: Totals): Totals => (isWhole ? totals : asLowerBound(totals));
  const entries = dayEntries.filter((entry) => isInScope(scope, entry));
  return {
    scope,
    goals,
    dayEntries,
    isWhole,
    entries,
    foods: foodSources(entries),
    totals: scope.kind === "dish" ? totalsOfFoods(entries) : hedged(totalsOfFoods(entries)),
    dayTotals: hedged(totalsOf(dayEntries)),
    mealTotals: perSlot((slot) =>
      totalsOfFoods(dayEntries.filter(({ mealSlot }) => mealSlot === slot)),
    ),
  };
}

/** A dish's only food is itself, so its sources are always its ingredients. */
export const sourcesBy = ({ scope, entries, foods }: Breakdown, kind: Source["kind"]): Source[] =>
  kind === "food" && scope.kind !== "dish" ? foods : ingredientSources(entries);

/** More than a goal to reach is not over anything. */
export const isOverLimit = (totals: Totals, goals: Goals, key: NutrientKey): boolean =>
  statusAgainst(goals, key, totals[key].known) === "over";

/** What the day is furthest over, among the nutrients that this scope brought; else its largest share of a goal. */
export function leadingNutrient({ totals, dayTotals, goals }: Breakdown): NutrientKey {
  const over = NUTRIENT_KEYS.filter(
    (key) => isOverLimit(dayTotals, goals, key) && totals[key].known > 0,
  );
  return (
    maxBy(over, (key) => dayTotals[key].known / goals[key]) ??
    maxBy(LIMITED, (key) => totals[key].known / goals[key])
  );
}

export function phosphorusPerProtein({ phosphorusMg, proteinG }: Totals): number | null {
  const isMeaningful =
    isComplete(phosphorusMg) && isComplete(proteinG) && proteinG.known >= LEAST_PROTEIN_FOR_RATIO_G;
  return isMeaningful ? phosphorusMg.known / proteinG.known : null;
}
