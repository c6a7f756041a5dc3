import { groupBy } from "es-toolkit";
import { type Result, success } from "@/core/result";
import { leftOutParts, type LogEntry } from "@/domain/diary/entry";
import { restorePart } from "@/domain/diary/ingredients";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { type Breakdown, sourcesBy } from "./breakdown";
import {
  entriesOf,
  ingredientId,
  rankSources,
  type Source,
  sourcesInside,
  withHelpings,
} from "./sources";

/** A row of a list of sources. One that was left out counts for nothing, and can be put back. */
export interface Line {
  source: Source;
  isLeftOut?: boolean;
}

/** Where the user opened a line, to find it again after it has changed. */
export interface Bookmark {
  id: string;
  entryId: string;
  place: number;
}

function linesOf(sources: Source[], dishes: readonly LogEntry[], key: NutrientKey): Line[] {
  const leftOut = dishes.flatMap((entry) => leftOutParts(entry).map((part) => ({ entry, part })));
  return [
    ...rankSources(sources, key).map((source) => ({ source })),
    ...Object.entries(groupBy(leftOut, ingredientId))
      .flatMap(([id, helpings]) => withHelpings({ id, kind: "ingredient" }, helpings))
      .map((source) => ({ source, isLeftOut: true })),
  ];
}

export function topLines(breakdown: Breakdown, view: Source["kind"], key: NutrientKey): Line[] {
  const sources = sourcesBy(breakdown, view);
  return linesOf(sources, sources === breakdown.foods ? [] : breakdown.entries, key);
}

export function linesInside(source: Source, key: NutrientKey): Line[] {
  const isOneFood = source.kind === "food" && source.helpings.length === 1;
  return linesOf(sourcesInside(source), isOneFood ? entriesOf(source) : [], key);
}

export const bookmarkOf = ({ id, helpings: [{ entry }] }: Source, place: number): Bookmark => ({
  id,
  entryId: entry.id,
  place,
});

/** Keeps the marked line where it was opened, whatever a change did to its rank or to its food. */
export function heldInPlace(
  lines: Line[],
  mark: Bookmark | undefined,
): { lines: Line[]; held?: Line } {
  if (!mark) return { lines };
  const ofEntry = lines.filter(({ source }) =>
    source.helpings.some(({ entry }) => entry.id === mark.entryId),
  );
  const held =
    ofEntry.find(({ source }) => source.id === mark.id) ??
    ofEntry.find(({ source }) => source.kind === "food" || ofEntry.length === 1) ??
    lines.find(({ source }) => source.id === mark.id);
  if (!held) return { lines };
  const others = lines.filter((line) => line !== held);
  return { lines: [...others.slice(0, mark.place), held, ...others.slice(mark.place)], held };
}

/** Puts a left-out line back into one of its entries. */
export function restored(entry: LogEntry, { id }: Source): Result<LogEntry> {
  const index = entry.leftOut.findIndex((part) => ingredientId({ entry, part }) === id);
  return index < 0 ? success(entry) : restorePart(entry, index);
}
