import { memoize } from "es-toolkit";
import { type PortionLabel, readLabel } from "./portionLabel";
import type { Unit } from "./quantity";
import { ALIKE, CONTAINER_WORDS, OTHERWISE, PARTS, SIZES, WHOLE_ITEM } from "./spokenWords";

/** The words that can pick a portion, each in the singular. */
export interface Asked {
  /** Those typed for the food. */
  typed: string[];
  /** Those of the food's own name. */
  named: string[];
  size?: string;
  /** Less than half was eaten, which is said of a whole pie or melon, never of a piece. */
  isShare: boolean;
}

const SIZE_WORDS = [...SIZES.values()].flat();
const ORDINARY_SIZES = SIZES.get("medium") ?? [];
const EVERYDAY_SIZE = /(?<!extra[ -])\b(small|medium|regular|standard|large)\b/;
/** Sizes and kinds that nobody means without saying so. */
const ODD =
  /\b(mini|miniature|bite|baby|tiny|cocktail|breakfast|slider|spoon|fun|snack|cracker(?=-size)|dollar|personal|child|kid|hole|king|sharing|jumbo|extra|(?<!\/)thin|thick|calorie)\b/g;
const BRANDED = /[A-Z]/;
/** One of these is one of the food, whatever it is called. */
const WHOLE_BY_SHAPE = new Set([
  "link",
  "ear",
  "patty",
  "pat",
  "fillet",
  "spear",
  "floweret",
  "melon",
]);

/** A heavier pie or roast is for several people. */
const HEAVIEST_FOR_ONE_G = 400;
const NO_MATCH = Infinity;
const MISFIT = {
  oddButTyped: -1,
  ownNoun: 0.1,
  kindOfIt: 0.2,
  sharing: 0.3,
  brand: 0.4,
  offSize: 0.5,
  piece: 2,
  otherNoun: 3,
  part: 4,
  odd: 10,
};

/** SR Legacy gives the size after the noun: "slice, large". */
const sizesOf = memoize(({ words, note }: PortionLabel): string[] =>
  SIZE_WORDS.filter((size) => words.includes(size) || note.startsWith(`, ${size}`)),
);

const oddWordsOf = memoize(({ ofOne }: PortionLabel): string[] => {
  const text = ofOne.toLowerCase().replace(/\((?!100 calorie).*/, "");
  return EVERYDAY_SIZE.test(text) ? [] : (text.match(ODD) ?? []);
});

function isUnasked(label: PortionLabel, { typed, named, size }: Asked): boolean {
  const odd = oddWordsOf(label);
  const asked = SIZES.get(size ?? (typed.includes("slider") ? "mini" : "")) ?? [];
  return (
    odd.length > 0 &&
    !odd.some((word) => typed.includes(word) || named.includes(word)) &&
    !sizesOf(label).some((word) => asked.includes(word))
  );
}

/** 0 for the size that was asked for, or the ordinary one if none was. */
function sizeMisfit(label: PortionLabel, size: string | undefined): number {
  const sizes = sizesOf(label);
  // The bag that goes with a lunch is USDA's small one.
  const usual = label.ofOne.includes("single serving bag") ? "small" : "medium";
  const wanted = SIZES.get(size ?? usual) ?? [];
  if (sizes.some((word) => wanted.includes(word))) return 0;
  if (!size) return sizes.length === 0 ? 0 : MISFIT.offSize;
  // USDA's plain "1 egg" is a large one.
  const unsizedIs = label.words.includes("egg") ? ["large"] : ORDINARY_SIZES;
  const isUnsizedRight = sizes.length === 0 && wanted.some((word) => unsizedIs.includes(word));
  return isUnsizedRight ? MISFIT.offSize : NO_MATCH;
}

/** Among equals the earlier unit wins, and the food's usual portion is first. */
function best(
  units: Unit[],
  { typed, named, size, isShare }: Asked,
  misfit: (label: PortionLabel) => number,
): Unit | undefined {
  let [winner, least]: [Unit | undefined, number] = [undefined, NO_MATCH];
  for (const unit of units) {
    const label = readLabel(unit.label);
    const byName = label.measure ? NO_MATCH : misfit(label);
    if (byName === NO_MATCH) continue;
    const isForSharing = unit.grams > HEAVIEST_FOR_ONE_G;
    const isPicked = oddWordsOf(label).some(
      (word) => typed.includes(word) && !named.includes(word),
    );
    const score =
      byName +
      sizeMisfit(label, size) +
      (isPicked ? MISFIT.oddButTyped : 0) +
      (isForSharing === isShare || size ? 0 : MISFIT.sharing);
    if (score < least) [winner, least] = [unit, score];
  }
  return winner;
}

/** The portion that "slice" or "small can" means. */
export function portionCalled(units: Unit[], word: string, asked: Asked): Unit | undefined {
  const alike = ALIKE.find((group) => group.includes(word)) ?? OTHERWISE.get(word) ?? [];
  const nouns = [word, ...alike];
  return best(units, asked, (label) => {
    const place = nouns.findIndex((noun) => label.nouns.includes(noun));
    return place < 0 ? NO_MATCH : place + (isUnasked(label, asked) ? MISFIT.odd : 0);
  });
}

function countMisfit(
  { nouns, words }: PortionLabel,
  { typed, named, size, isShare }: Asked,
): number {
  const isAmong = (list: string[]): boolean => nouns.some((noun) => list.includes(noun));
  // "Cherry" in "cherry tomatoes" is there to pick the portion; "tomatoes" is not.
  const picking = words.filter(
    (word) => !named.includes(word) && word !== "or" && !SIZE_WORDS.includes(word),
  );
  if (picking.length > 0 && picking.every((word) => typed.includes(word))) return -picking.length;
  if (nouns.every((noun) => WHOLE_ITEM.has(noun))) return 0;
  if (isAmong(typed)) return picking.length === 0 ? 0 : MISFIT.ownNoun;
  if (nouns.some((noun) => CONTAINER_WORDS.has(noun) || noun === "inch"))
    return size && nouns.includes("order") ? MISFIT.otherNoun : NO_MATCH;
  // "A large tomato" is not a large slice.
  const needsWhole = size !== undefined || isShare;
  if (nouns.includes("piece")) return needsWhole ? NO_MATCH : MISFIT.piece;
  if (isAmong(named) && !nouns.includes("slice"))
    return picking.length === 0 ? MISFIT.ownNoun : MISFIT.kindOfIt;
  if (nouns.some((noun) => WHOLE_BY_SHAPE.has(noun))) return MISFIT.ownNoun;
  if (!nouns.some((noun) => PARTS.has(noun))) return MISFIT.otherNoun;
  return needsWhole ? NO_MATCH : MISFIT.part;
}

/**
 * What is counted in "2 tomatoes": a portion that the words name, else the whole item, else a piece.
 * Never a container, since "10 almonds" are not ten bags, nor an odd size that was not asked for.
 */
export const portionCounted = (units: Unit[], asked: Asked): Unit | undefined =>
  best(units, asked, (label) =>
    isUnasked(label, asked)
      ? NO_MATCH
      : countMisfit(label, asked) + (BRANDED.test(label.one) ? MISFIT.brand : 0),
  );
