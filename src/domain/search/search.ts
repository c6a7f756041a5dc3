import { partition, uniqBy } from "es-toolkit";
import type { Candidate, FoodIndex } from "./foodIndex";
import { type Hit, hitsOf, lackedWords, type SearchOptions } from "./hits";
import { closestNote, CUT_NOTE, noteFor, unlistedNote } from "./notes";
import { inOrder } from "./order";
import { reworded } from "./phrasebook";
import { asCanned, asCooked, type Reading, readingsOf } from "./readings";
import { BINDING, METHODS } from "./tables/typedWords";
import { queryWord, type QueryWord, WORTH } from "./wantedWords";
import { wordsOf } from "./words";

interface Matches {
  /** Best first. `asUnsalted`: it answers the words only if made without its recipe's salt. */
  foods: (Pick<Candidate, "id" | "name" | "isOwn"> & { asUnsalted: boolean })[];
  /** How the foods differ from what was typed. */
  note: string | null;
}

const LONGEST_QUERY = 300;
/** Each word takes one bit of a number. */
const MOST_WORDS = 28;
/** What "balsam" costs the fit of "balsam-pear" to "pear". */
const ANOTHER_FOOD = 400;

/** Words that matter are let go only if no food that holds them all fits well. */
function hitsFor(index: FoodIndex, words: QueryWord[], options: SearchOptions): Hit[] {
  const asTyped = readingsOf(words, index.lexicon);
  const readings = options.isCanned ? [...asTyped.map(asCanned), ...asTyped] : asTyped;
  const whole = readings.map((reading) => hitsOf(index, reading, options, WORTH.incidental));
  // Tea on its own is nearer to "tea with lemon" than a lemon tea powder is.
  const hasAdditions = readings[0]?.words.some(({ isAddition }) => isAddition);
  const isEnough =
    !hasAdditions && whole.some(([first]) => first?.isNamed && first.fit > -WORTH.describing);
  const lists = readings.map((reading, at) =>
    isEnough || reading.words.every(({ worth }) => worth <= WORTH.incidental)
      ? (whole[at] ?? [])
      : hitsOf(index, reading, options, Infinity),
  );
  const hits = inOrder(lists, options);
  return (hits[0] && cookedOtherwise(index, hits[0], options)) ?? hits;
}

/** The same food cooked any way, where the best one lacks the method that was typed. */
function cookedOtherwise(index: FoodIndex, best: Hit, options: SearchOptions): Hit[] | undefined {
  const method = lackedWords(best).find(({ term }) => METHODS.has(term));
  if (!method) return undefined;
  const lists = asCooked(best.reading).map((reading) => hitsOf(index, reading, options, Infinity));
  const hits = inOrder(lists, options);
  return hits[0] && hits[0].fit > best.fit + method.worth - ANOTHER_FOOD ? hits : undefined;
}

function noteOn(hits: Hit[], typed: string, words: QueryWord[], index: FoodIndex): string | null {
  const [first] = hits;
  const [binding, others] = partition(words, ({ term }) => BINDING.has(term));
  if (!first)
    return binding.length > 0 || reworded(words)?.kind === "unlisted" ? unlistedNote(typed) : null;
  const note = noteFor(
    typed,
    hits.filter(({ food }) => food === first.food),
  );
  if (note || binding.length === 0 || first.food.foodGroup !== "dish") return note;
  // There is no unsalted ham, only dishes of ham whose cook adds no more salt.
  const [plain] = hitsFor(index, others, { limit: 1 });
  return plain && plain.food.foodGroup !== "dish" ? closestNote(typed) : null;
}

/** The foods for a name, which has no amount in it. */
export function searchName(index: FoodIndex, name: string, options: SearchOptions): Matches {
  const typed = name.slice(0, LONGEST_QUERY);
  const everyWord = wordsOf(typed);
  const words = everyWord.slice(0, MOST_WORDS).map(queryWord);
  const hits = hitsFor(index, words, options);

  // An own food's whole name, or a pasted USDA description, means that food and no other.
  const exact = index
    .named(typed)
    .filter(({ id, isOwn }) => (isOwn || words.length > 1) && (options.accepts?.(id) ?? true));
  const found: { food: Candidate; reading?: Reading }[] = [
    ...partition(exact, ({ isOwn }) => isOwn)
      .flat()
      .map((food) => ({ food })),
    ...hits,
  ];
  const foods = uniqBy(found, ({ food }) => food)
    .slice(0, options.limit)
    .map(({ food: { id, name, isOwn }, reading }) => ({
      id,
      name,
      isOwn,
      asUnsalted: reading?.isUnsalted ?? false,
    }));

  if (exact.length > 0) return { foods, note: null };
  const isCut = name.length > LONGEST_QUERY || everyWord.length > MOST_WORDS;
  return { foods, note: isCut ? CUT_NOTE : noteOn(hits, typed, words, index) };
}
