import { sumBy } from "es-toolkit";
import type { Candidate, FoodIndex } from "./foodIndex";
import type { Reading } from "./readings";
import { BINDING } from "./tables/typedWords";
import { type WantedWord, WORTH } from "./wantedWords";

export interface SearchOptions {
  limit: number;
  accepts?: (id: string) => boolean;
  /** Starred and recent foods, which come first among equal matches. */
  familiar?: ReadonlySet<string>;
  /** Picks the first food from among equal matches, before being familiar does. */
  prefers?: (id: string, bestId: string) => boolean;
  /** The amount was in cans. */
  isCanned?: boolean;
}

/** A food as one reading found it. */
export interface Hit {
  food: Candidate;
  reading: Reading;
  score: number;
  /** The part of the score that is for the words, and not for how ordinary the food is. */
  fit: number;
  /** As in `Candidate`. */
  held: number;
  /** The words say what this food is, and not just something that it holds. */
  isNamed: boolean;
  /** It fits the words about as well as its reading's best food. */
  fitsAsWell: boolean;
}

/** "Milk chocolate" names chocolate by its head word, and chocolate milk by another. */
const NAMED_BY = { head: 500, otherWord: 300 };

const USDA_DEFAULT = 500;
/** Less than any word that makes another food, or an altered one, costs a name. */
const EQUAL_FIT = 240;
const PLACES = 2 ** 20;

const bitsOf = (words: WantedWord[], has: (word: WantedWord) => boolean): number =>
  words.reduce((bits, word, index) => (has(word) ? bits | (1 << index) : bits), 0);

const isBinding = ({ term, isHead }: WantedWord): boolean => !isHead && BINDING.has(term);

const nounBits = (words: WantedWord[]): number =>
  bitsOf(words, (word) => !word.isAddition && !isBinding(word));

export const lackedWords = ({ reading, held }: Hit): WantedWord[] =>
  reading.words.filter((_, index) => !(held & (1 << index)));

/** How many words that matter the food lacks. */
export const lackOf = (hit: Hit): number =>
  sumBy(lackedWords(hit), ({ worth }) => Number(worth > WORTH.incidental));

export const byScore = (one: Hit, other: Hit): number => other.score - one.score;

/** Each food's score with its place in the list, as one number, which sorts far faster than objects do. */
function rankedPlaces(foods: Candidate[], { words, bonus, kind }: Reading): Float64Array {
  const head = bitsOf(words, ({ isHead }) => isHead);
  const nouns = nounBits(words);
  const strong = bitsOf(words, ({ worth }) => worth >= WORTH.other + Math.max(0, bonus));
  const mustBeNamed = kind === "unlisted" || nouns !== bitsOf(words, () => true);
  const ranks = new Float64Array(foods.length);
  let count = 0;
  for (let place = 0; place < foods.length; place++) {
    const food = foods[place] as Candidate;
    let score = food.prior + food.fit + (food.isDefault ? USDA_DEFAULT : 0);
    if (food.naming & nouns) score += food.naming & head ? NAMED_BY.head : NAMED_BY.otherWord;
    // A food that merely mentions the head word will do only if it holds the other words too.
    else if ((food.held & strong) !== strong || (mustBeNamed && !food.isOwn)) continue;
    ranks[count++] = place - score * PLACES;
  }
  return ranks.subarray(0, count).sort();
}

/** A reading's best foods, best first. The user's own and familiar foods are kept beyond the limit. */
export function hitsOf(
  index: FoodIndex,
  reading: Reading,
  options: SearchOptions,
  mayLack: number,
): Hit[] {
  const { limit, accepts, familiar } = options;
  const foods = index.match(reading.words, mayLack);
  if (foods.length === 0) return [];
  const ranks = rankedPlaces(foods, reading);
  const nouns = nounBits(reading.words);
  const hits: Hit[] = [];
  let needed = 0;
  let leastEqualFit = 0;
  for (let at = 0; at < ranks.length; at++) {
    const rank = ranks[at] as number;
    const place = rank & (PLACES - 1);
    const food = foods[place] as Candidate;
    if (
      hits.length >= limit &&
      !food.isOwn &&
      !(food.fit >= leastEqualFit && familiar?.has(food.id))
    )
      continue;
    const { held, fit } = food;
    if ((held & needed) !== needed || (accepts && !accepts(food.id))) continue;
    if (hits.length === 0) {
      // No food may lack a word that the best one holds, so one note is true of them all.
      needed = held & bitsOf(reading.words, ({ worth }) => worth > WORTH.incidental);
      leastEqualFit = fit - EQUAL_FIT;
    }
    const score = reading.bonus - (rank - place) / PLACES;
    const isNamed = (food.naming & nouns) !== 0;
    hits.push({ food, reading, score, fit, held, isNamed, fitsAsWell: fit >= leastEqualFit });
  }
  return hits;
}
