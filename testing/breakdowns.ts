import { equal, ok } from "node:assert/strict";
import { sumBy } from "es-toolkit";
import { type Breakdown, buildBreakdown } from "@/domain/breakdown/breakdown";
import { causeSentence, plainText } from "@/domain/breakdown/sentences";
import { type Source, sourcesInside } from "@/domain/breakdown/sources";
import type { LogEntry } from "@/domain/diary/entry";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, type NutrientKey, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { isComplete, type Totals } from "@/domain/nutrients/tally";

export const wholeDay = (entries: LogEntry[], goals = DEFAULT_GOALS): Breakdown =>
  buildBreakdown(entries, goals, { kind: "day" });

export const dinnerOf = (entries: LogEntry[], goals = DEFAULT_GOALS): Breakdown =>
  buildBreakdown(entries, goals, { kind: "meal", slot: "dinner" });

export const causeText = (breakdown: Breakdown, key: NutrientKey): string =>
  plainText(causeSentence(breakdown, NUTRIENTS[key]));

/** The lines, and every line that they open to. */
export const withAllInside = (sources: Source[]): Source[] =>
  sources.flatMap((source) => [source, ...withAllInside(sourcesInside(source))]);

export function expectSum(pieces: { totals: Totals }[], whole: Totals): void {
  for (const key of NUTRIENT_KEYS) {
    const sum = sumBy(pieces, ({ totals }) => totals[key].known);
    ok(Math.abs(sum - whole[key].known) < 1e-6, `${key}: ${sum} is not ${whole[key].known}`);
    equal(
      pieces.every(({ totals }) => isComplete(totals[key])),
      isComplete(whole[key]),
    );
  }
}
