import type { FoodIndex } from "./foodIndex";
import { reworded, type Rewording, withUsualKind } from "./phrasebook";
import { FORMS, METHODS } from "./tables/typedWords";
import {
  headOf,
  mayName,
  queryWord,
  type QueryWord,
  wantedWords,
  type WantedWord,
} from "./wantedWords";
import { stem } from "./words";

/** One way to understand what was typed. */
export interface Reading {
  words: WantedWord[];
  /** Added to the score of each food that it finds. */
  bonus: number;
  kind: "typed" | "respelled" | Rewording["kind"];
  /** What it looks for, less the words of the food's usual kind. */
  name: QueryWord[];
  isUnsalted: boolean;
}

type Lexicon = FoodIndex["lexicon"];

const BONUS = {
  knownName: 400,
  usualKind: 400,
  spacing: -50,
  respelled: -100,
  closestWord: -200,
  unsalted: -800,
  form: -100,
};
const SHORTEST_HALF = 3;
/** A longer query is a pasted name, which needs no second guess. */
const MOST_WORDS_TO_REREAD = 8;
const LONGEST_TO_SPLIT = 20;

const insistedOn = (word: string): QueryWord => ({
  ...queryWord(word),
  isWhole: true,
  isRequired: true,
});

/** "Corn bread" joined, and "meatloaf" split. */
function respacings(words: QueryWord[], lexicon: Lexicon): QueryWord[][] {
  const isKnown = (word: string): boolean => lexicon.get(stem(word)) !== undefined;
  return words.flatMap(({ word }, index) => {
    const replacing = (count: number, ...others: string[]): QueryWord[] => [
      ...words.slice(0, index),
      ...others.map(insistedOn),
      ...words.slice(index + count),
    ];
    const next = words[index + 1]?.word;
    const found = next && isKnown(word + next) ? [replacing(2, word + next)] : [];
    const lastCut = word.length > LONGEST_TO_SPLIT ? 0 : word.length - SHORTEST_HALF;
    for (let cut = SHORTEST_HALF; cut <= lastCut; cut++) {
      const [first, second] = [word.slice(0, cut), word.slice(cut)];
      if (isKnown(first) && isKnown(second)) found.push(replacing(1, first, second));
    }
    return found;
  });
}

function respelled(words: QueryWord[], lexicon: Lexicon): QueryWord[] | null {
  const mended = words.map((typed) => {
    const meant = !typed.isWhole && mayName(typed) && lexicon.respell(typed.word);
    return meant ? { ...queryWord(meant), isWhole: true } : typed;
  });
  return mended.some((word, index) => word !== words[index]) ? mended : null;
}

/** "Pumpkin puree" as pumpkin, which is nearer than another puree. */
function asForm(words: QueryWord[]): QueryWord[] | null {
  const head = headOf(words);
  if (!head || !FORMS.has(head.term) || words.find(mayName) === head) return null;
  return words.map((word) => (word === head ? { ...word, isForm: true } : word));
}

/** Where USDA has no low-sodium kind of a food, the nearest is one made without salt. */
const asUnsalted = (words: QueryWord[]): QueryWord[] | null =>
  words.some(({ term }) => term === "low_sodium")
    ? words.map((word) => (word.term === "low_sodium" ? queryWord("no_salt") : word))
    : null;

/** Where no dish is "bacon and eggs", bacon is nearer than a sandwich that holds both. */
const asTwoFoods = (words: QueryWord[]): QueryWord[] | null =>
  words.at(-2)?.word === "and"
    ? words.map((word) => (word.word === "and" ? queryWord("with") : word))
    : null;

/** The words as they stand, and as the food's usual kind. */
function readAs(kind: Reading["kind"], words: QueryWord[], bonus: number): Reading[] {
  const reading = (each: QueryWord[], earned: number): Reading => ({
    words: wantedWords(each, earned),
    bonus: earned,
    kind,
    name: words,
    isUnsalted: words.some(({ term }) => term === "no_salt"),
  });
  const usual = kind === "unlisted" ? null : withUsualKind(words);
  return [...(usual ? [reading(usual, bonus + BONUS.usualKind)] : []), reading(words, bonus)];
}

/** "A can of corn" is canned corn. */
export const asCanned = (reading: Reading): Reading => ({
  ...reading,
  words: wantedWords([insistedOn("canned"), ...reading.name], reading.bonus + BONUS.usualKind),
  bonus: reading.bonus + BONUS.usualKind,
});

/** "Roasted cauliflower" as cooked cauliflower, which is nearer than the raw. */
export const asCooked = ({ name }: Reading): Reading[] =>
  readAs(
    "closest",
    name.map((word) => (METHODS.has(word.term) ? insistedOn("cooked") : word)),
    0,
  );

function bonusOf({ kind, isComplete }: Rewording): number {
  if (isComplete) return BONUS.knownName;
  return kind === "closest" ? BONUS.closestWord : BONUS.spacing;
}

export function readingsOf(typed: QueryWord[], lexicon: Lexicon): Reading[] {
  if (typed.length > MOST_WORDS_TO_REREAD) return readAs("typed", typed, 0);
  const known = reworded(typed);
  // A real food that USDA lacks is never taken for another.
  if (known?.kind === "unlisted") return readAs("unlisted", known.words, 0);

  const mended = respelled(known?.words ?? typed, lexicon);
  const mendedKnown = mended && !known ? reworded(mended) : null;
  if (mendedKnown?.kind === "unlisted") return readAs("unlisted", mendedKnown.words, 0);
  const unsalted = asUnsalted(known?.words ?? typed);
  const twoFoods = known?.isComplete ? null : asTwoFoods(known?.words ?? typed);
  const form = asForm(known?.words ?? typed);
  const mendedKind = (known ?? mendedKnown)?.kind === "closest" ? "closest" : "respelled";
  return [
    ...readAs("typed", known?.typed ?? typed, 0),
    ...(known ? readAs(known.kind, known.words, bonusOf(known)) : []),
    ...respacings(typed, lexicon).flatMap((words) => readAs("typed", words, BONUS.spacing)),
    ...(unsalted ? readAs("closest", unsalted, BONUS.unsalted) : []),
    ...(twoFoods ? readAs(known?.kind ?? "typed", twoFoods, 0) : []),
    ...(form ? readAs(known?.kind ?? "typed", form, BONUS.form) : []),
    ...(mended ? readAs(known ? mendedKind : "respelled", mended, BONUS.respelled) : []),
    ...(mendedKnown
      ? readAs(mendedKind, mendedKnown.words, BONUS.respelled + bonusOf(mendedKnown))
      : []),
  ];
}
