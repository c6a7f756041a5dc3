import { minBy } from "es-toolkit";
import { type PortionLabel, readLabel } from "./portionLabel";
import type { Unit } from "./quantity";
import { ALIKE, CONTAINER_WORDS, SIZES, WHOLE_ITEM } from "./spokenWords";

const SIZE_WORDS = new Set([...SIZES.values()].flat());
const ORDINARY_SIZES = SIZES.get("medium") ?? [];
const NO_MATCH = Infinity;

const isSized = ({ words }: PortionLabel): boolean => words.some((word) => SIZE_WORDS.has(word));

/** SR Legacy gives the size after the noun: "slice, large". */
const hasSize = ({ words, note }: PortionLabel, sizes: string[]): boolean =>
  sizes.some((size) => words.includes(size) || note.startsWith(`, ${size}`));

/** 0 for the size that was asked for, or the ordinary one if none was. */
function sizeMisfit(label: PortionLabel, size: string | undefined): number {
  const wanted = SIZES.get(size ?? "medium") ?? [];
  const isUnsized = !isSized(label) && !hasSize(label, [...SIZE_WORDS]);
  if (!size) return isUnsized || hasSize(label, wanted) ? 0 : 0.5;
  if (hasSize(label, wanted)) return 0;
  // USDA's plain "1 egg" is a large one.
  const unsizedIs = label.words.includes("egg") ? ["large"] : ORDINARY_SIZES;
  return isUnsized && wanted.some((word) => unsizedIs.includes(word)) ? 0.5 : NO_MATCH;
}

/** Among equals the earlier unit wins, and the food's usual portion is first. */
function best(
  units: Unit[],
  size: string | undefined,
  misfit: (label: PortionLabel) => number,
): Unit | undefined {
  const scored = units.map((unit) => {
    const label = readLabel(unit.label);
    const score = label.measure ? NO_MATCH : misfit(label);
    return { unit, score: score === NO_MATCH ? score : score + sizeMisfit(label, size) };
  });
  const winner = minBy(scored, ({ score }) => score);
  return winner?.score === NO_MATCH ? undefined : winner?.unit;
}

/** The portion that "slice" or "small can" means. */
export function portionCalled(units: Unit[], word: string, size?: string): Unit | undefined {
  const alike = ALIKE.find((group) => group.includes(word)) ?? [];
  return best(units, size, ({ nouns }) => {
    if (nouns.includes(word)) return 0;
    const place = alike.findIndex((other) => nouns.includes(other));
    return place < 0 ? NO_MATCH : place + 1;
  });
}

/**
 * What is counted in "2 tomatoes": a portion that the words name, else the whole item, else a piece.
 * Never a container, since "10 almonds" are not ten bags.
 */
export const portionCounted = (
  units: Unit[],
  foodWords: string[],
  size?: string,
): Unit | undefined =>
  best(units, size, ({ nouns, words }) => {
    const named = words.filter((word) => !SIZE_WORDS.has(word) && word !== "or");
    if (named.length > 0 && named.every((word) => foodWords.includes(word))) return -named.length;
    if (nouns.every((noun) => WHOLE_ITEM.has(noun))) return 0;
    if (nouns.some((noun) => foodWords.includes(noun))) return 1;
    if (nouns.some((noun) => CONTAINER_WORDS.has(noun) || noun === "inch")) return NO_MATCH;
    // "A large tomato" is not a large slice.
    const isCut = nouns.includes("slice") || nouns.includes("piece");
    return isCut ? (size ? NO_MATCH : 3) : 2;
  });
