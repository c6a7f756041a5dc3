import { uniqBy } from "es-toolkit";
import { FILLER } from "./tables/nameWords";
import { BINDING, DESCRIBING, INCIDENTAL, JOINING, SHAPES } from "./tables/typedWords";
import { stem } from "./words";

export interface QueryWord {
  word: string;
  term: string;
  /** It comes from a table, so it is not the start of a longer word. */
  isWhole?: boolean;
  isRequired?: boolean;
  /** It is read as describing the word before it. */
  isForm?: boolean;
}

export interface WantedWord extends QueryWord {
  /** It says what the food is. */
  isHead: boolean;
  /** It says what comes with the food. */
  isAddition: boolean;
  /** What a food loses by lacking it; 0 for a required word. */
  worth: number;
}

export const WORTH = { incidental: 150, describing: 750, other: 1400 };

/** "2%", "low_fat" */
const FIGURE_OR_QUALITY = /^[\d.]+%?$|_/;

export const queryWord = (word: string): QueryWord => ({ word, term: stem(word) });

function worthOf(term: string): number {
  if (INCIDENTAL.has(term)) return WORTH.incidental;
  return DESCRIBING.has(term) || FIGURE_OR_QUALITY.test(term) ? WORTH.describing : WORTH.other;
}

/** Whether the word may say what a food is, and not just what it is like. */
export const mayName = ({ term, isForm }: QueryWord): boolean =>
  !isForm && !FILLER.has(term) && worthOf(term) === WORTH.other;

export const matters = ({ term }: QueryWord): boolean =>
  !FILLER.has(term) && worthOf(term) > WORTH.incidental;

/** "Oatmeal" of "oatmeal with milk". */
function mainPartOf(words: QueryWord[]): QueryWord[] {
  const first = words.findIndex(mayName);
  const end = words.findIndex(({ term }, index) => index > first && JOINING.has(term));
  return first < 0 || end < 0 ? words : words.slice(0, end);
}

/** The last word that can name a food, or else just the last: "ground cloves". */
export const headOf = (words: QueryWord[]): QueryWord | undefined =>
  mainPartOf(words).findLast(mayName) ??
  words.findLast(({ term }) => !FILLER.has(term)) ??
  words.at(-1);

/** `bonus` is the reading's, which a food forfeits if it lacks a word that matters. */
export function wantedWords(words: QueryWord[], bonus: number): WantedWord[] {
  const head = headOf(words);
  const additions = words.slice(mainPartOf(words).length);
  const substance = SHAPES.has(head?.term ?? "") ? words.filter(mayName).at(-2) : undefined;
  const meaningful = words.filter((word) => word === head || !FILLER.has(word.term));
  return uniqBy(meaningful, ({ term }) => term).map((each) => {
    const { word, term } = each;
    const isHead = term === head?.term;
    const isRequired = isHead || each.isRequired || each === substance || BINDING.has(term);
    const isAddition = additions.includes(each);
    const most = each.isForm || isAddition ? WORTH.describing : WORTH.other;
    const usual = isRequired ? 0 : Math.min(most, worthOf(term));
    return {
      word,
      term,
      isHead,
      isRequired,
      isAddition,
      isWhole: each.isWhole || (!isRequired && !mayName(each)),
      worth: usual > WORTH.incidental ? usual + Math.max(0, bonus) : usual,
    };
  });
}
