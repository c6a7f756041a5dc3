import { difference, dropRightWhile, uniq } from "es-toolkit";
import { type Hit, lackedWords } from "./hits";
import { FILLER } from "./tables/nameWords";
import { textOf } from "./words";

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

const isAsTyped = (hit: Hit): boolean =>
  (hit.reading.kind === "typed" || hit.reading.kind === "unlisted") &&
  lackedWords(hit).length === 0 &&
  (hit.isNamed || hit.food.isOwn || hit.fit > NEAR_FIT);

/** How the first food differs from what was typed; null if it does not. `hits` are all that food's. */
export function noteFor(typed: string, hits: Hit[]): string | null {
  const [first] = hits;
  if (!first || (first.reading.kind !== "closest" && hits.some(isAsTyped))) return null;
  const { kind, name } = first.reading;
  const lacked = lackedWords(first).map(({ word }) => word);
  const held = difference(uniq(name.map(({ word }) => word)), lacked);
  const found = quoted(textOf(dropRightWhile(held, (word) => FILLER.has(word))));
  const without = lacked.map((word) => quoted(textOf([word]))).join(", ");
  const ending = without && ` Searched without ${without}.`;
  if (kind === "same" || kind === "respelled")
    return `Showing ${found} for ${quoted(typed)}.${ending}`;
  if (kind === "closest")
    return `${quoted(typed)} is not in the food list. The closest is ${found}.${ending}`;
  return ending ? `No exact match for ${quoted(typed)}.${ending}` : closestNote(typed);
}
