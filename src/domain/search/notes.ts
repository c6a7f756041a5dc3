import { difference, dropRightWhile, dropWhile, uniqBy } from "es-toolkit";
import { type Hit, lackedWords } from "./hits";
import { FILLER } from "./tables/nameWords";
import { METHODS } from "./tables/typedWords";
import { plainWordsOf, textOf } from "./words";

const LONGEST_QUOTE = 60;
/** "Beef, steak, sirloin" fits "sirloin" this well; a name with another food at its head does not. */
const NEAR_FIT = -300;

const quoted = (text: string): string =>
  `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

export const CUT_NOTE = "That text is long, so only its start was searched.";

export const unlistedNote = (typed: string): string =>
  `${quoted(typed)} is not in the food list. You can add it from its label.`;

export const closestNote = (typed: string): string =>
  `No exact match for ${quoted(typed)}. These are the closest foods.`;

export const withoutNote = (texts: string[]): string =>
  `Searched without ${texts.map(quoted).join(", ")}.`;

/** A grilled food is found as a broiled one, which is near but not the same. */
function methodNote(typed: string, { food, reading }: Hit): string | null {
  const asked = reading.words.find(({ term, isHead }) => !isHead && METHODS.has(term))?.word;
  if (!asked || food.name.toLowerCase().includes(asked.replace(/e?d$/, ""))) return null;
  const listed = plainWordsOf(food.name).find((word) => METHODS.has(word));
  return listed
    ? `No exact match for ${quoted(typed)}. The closest is ${listed}, not ${asked}.`
    : closestNote(typed);
}

const isFiller = (word: string): boolean => FILLER.has(word);
const trimmed = (words: string[]): string[] => dropRightWhile(dropWhile(words, isFiller), isFiller);

/** Cheese crackers hold both words of "cheese and crackers". */
const isOneFoodForTwo = ({ reading, food }: Hit): boolean =>
  reading.name.at(-2)?.word === "and" && !food.isOwn && !/\b(and|with)\b/i.test(food.name);

const isAsTyped = (hit: Hit): boolean =>
  (hit.reading.kind === "typed" || hit.reading.kind === "unlisted") &&
  lackedWords(hit).length === 0 &&
  !isOneFoodForTwo(hit) &&
  (hit.isNamed || hit.food.isOwn || hit.fit > NEAR_FIT);

/** How the first food differs from what was typed; null if it does not. `hits` are all that food's. */
export function noteFor(typed: string, hits: Hit[]): string | null {
  const [first] = hits;
  if (!first) return null;
  const asTyped = first.reading.kind === "closest" ? undefined : hits.find(isAsTyped);
  if (asTyped) return methodNote(typed, asTyped);
  const { kind, name } = first.reading;
  const lacked = lackedWords(first).map(({ word }) => word);
  const held = difference(
    uniqBy(name, ({ term }) => term).map(({ word }) => word),
    lacked,
  );
  const found = quoted(textOf(trimmed(held)));
  const ending = lacked.length > 0 ? ` ${withoutNote(lacked.map((word) => textOf([word])))}` : "";
  if (kind === "same" || kind === "respelled")
    return `Showing ${found} for ${quoted(typed)}.${ending}`;
  if (kind === "closest")
    return `${quoted(typed)} is not in the food list. The closest is ${found}.${ending}`;
  return ending ? `No exact match for ${quoted(typed)}.${ending}` : closestNote(typed);
}
