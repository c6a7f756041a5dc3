import { once } from "es-toolkit";
import { BRAND_NAMES } from "./tables/brands";
import { BRITISH_NAMES } from "./tables/british";
import { CLOSEST_FOODS } from "./tables/closest";
import { KITCHEN_NAMES } from "./tables/kitchen";
import { FILLER } from "./tables/nameWords";
import { UNLISTED_FOODS } from "./tables/unlisted";
import { USUAL_KINDS } from "./tables/usualKinds";
import { VARIETIES } from "./tables/varieties";
import { headOf, matters, mayName, queryWord, type QueryWord } from "./wantedWords";
import { phraseKey, stem, wordsOf } from "./words";

// Each line of a table reads "what to look for = a name, another name".

interface Entry {
  wording: string;
  kind: "same" | "closest" | "unlisted";
}

export interface Rewording {
  words: QueryWord[];
  kind: Entry["kind"];
  /** A table knew the food itself, and not just a word of a longer name. */
  isComplete: boolean;
  /** The words as typed, with those of a known name required: a stock cube is not stock. */
  typed: QueryWord[];
}

const LONGEST_NAME = 4;

export function rowsOf(table: string): [name: string, wording: string][] {
  return table
    .split("\n")
    .filter(Boolean)
    .flatMap((line) => {
      const [wording = "", names = wording] = line.split(" = ");
      return names.split(", ").map((name): [string, string] => [name, wording]);
    });
}

const keyOf = (name: string): string => name.split(" ").map(stem).join(" ");

const entries = once((): Map<string, Entry> => {
  const tables: [string, Entry["kind"]][] = [
    [BRITISH_NAMES + KITCHEN_NAMES + VARIETIES + BRAND_NAMES, "same"],
    [CLOSEST_FOODS, "closest"],
    [UNLISTED_FOODS, "unlisted"],
  ];
  return new Map(
    tables.flatMap(([table, kind]) =>
      rowsOf(table).map(([name, wording]) => [keyOf(name), { wording, kind }] as const),
    ),
  );
});

/** By stem, and then by spelling: "peppers" are not more "pepper". */
const usualKinds = once((): Map<string, string> => {
  const rows = rowsOf(USUAL_KINDS);
  return new Map([...rows.map(([name, kind]) => [keyOf(name), kind] as const), ...rows]);
});

const tableWords = (wording: string, isRequired: boolean): QueryWord[] =>
  wordsOf(wording).map((word) => ({ ...queryWord(word), isWhole: true, isRequired }));

function longestNameAt(words: QueryWord[], start: number): [QueryWord[], Entry | undefined] {
  for (let end = Math.min(words.length, start + LONGEST_NAME); end > start; end--) {
    const name = words.slice(start, end);
    const key = phraseKey(name);
    // "Fillet of pork" is a pork fillet.
    const isTurned = name.length === 3 && name[1]?.word === "of";
    const entry =
      entries().get(key) ?? (isTurned && entries().get(`${name[2]?.term} ${name[0]?.term}`));
    if (entry) return [name, entry];
  }
  return [words.slice(start, start + 1), undefined];
}

/** The words with each everyday name in USDA's wording; null if they hold none. */
export function reworded(typed: QueryWord[]): Rewording | null {
  const head = headOf(typed);
  const [words, insisted]: [QueryWord[], QueryWord[]] = [[], []];
  const kinds = new Set<Entry["kind"]>();
  let isComplete = true;
  for (let start = 0; start < typed.length;) {
    const [name, entry] = longestNameAt(typed, start);
    start += name.length;
    if (entry) kinds.add(entry.kind);
    else if (name.some(matters)) isComplete = false;
    insisted.push(
      ...(name.length > 1 ? name.map((word) => ({ ...word, isRequired: true })) : name),
    );
    if (entry?.kind === "unlisted") {
      const whole = typed.map((word) =>
        name.includes(word) ? { ...word, isWhole: true, isRequired: true } : word,
      );
      return { words: whole, kind: "unlisted", isComplete, typed: whole };
    }
    words.push(
      ...(entry
        ? tableWords(
            entry.wording,
            name.some((word) => word === head),
          )
        : name),
    );
  }
  return phraseKey(words) !== phraseKey(typed)
    ? { words, kind: kinds.has("closest") ? "closest" : "same", isComplete, typed: insisted }
    : null;
}

/** The words with those of the food's usual kind added; null if it has none. */
export function withUsualKind(words: QueryWord[]): QueryWord[] | null {
  const kindOf = (name: QueryWord[]): string | undefined =>
    usualKinds().get(name.map(({ word }) => word).join(" ")) ?? usualKinds().get(phraseKey(name));
  const kind =
    kindOf(words.filter(({ term }) => !FILLER.has(term))) ?? kindOf(words.filter(mayName));
  return kind === undefined ? null : [...tableWords(kind, true), ...words];
}
