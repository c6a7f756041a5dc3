import { deburr } from "es-toolkit";

const WORD = /\d+(?:\.\d+)?%|[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;
const BEYOND_ASCII = /[^ -~]/;

/** Most text has none of these, and skips the rules below. */
const MAY_QUALIFY =
  /\b(?:no|low|without|free|reduced|excl|other|only|skin|peel|percent)|salt|less\b/;

/** The many ways to say that something is lacking become one word, so "no broth" is never broth. */
const QUALITIES: [RegExp, string][] = [
  [/(\d) percent/g, "$1%"],
  [/\bfree range\b/g, "free_range"],
  [/\b(?:unsalted|saltless|(?:salt|sodium) free|not salted)\b/g, "no_salt"],
  [/\b(?:no|without) (?:added |any )?(?:salt|sodium)(?: added)?\b/g, "no_salt"],
  [/\b(?:low|lower|less|reduced) (?:in )?(?:salt|sod[ium]*)\b/g, "low_sodium"],
  [/\b(?:with (?:added )?salt(?: added)?|salt added)\b/g, "with_salt"],
  [/\b(?:no|without) (?:added fat|fat added)\b/g, "no_added_fat"],
  [/\b(?:skinless|skinned|peeled|(?:skin|peel) not eaten|meat only)\b/g, "no_skin"],
  [/\b(?:no|without) peel\b/g, "no_skin"],
  [/\bnon ?fat\b/g, "no_fat"],
  [/\bnon ?dairy milk\b/g, "no_dairy_milk"],
  [/\bsugarless\b/g, "no_sugar"],
  [/\b(?:non ?alcoholic|alcohol free)\b/g, "nonalcoholic"],
  [/\b(low|reduced) ?(fat|potassium|phosphorus|protein)\b/g, "$1_$2"],
  [/\b([a-z]+) free\b/g, "no_$1"],
  [/\b(?:no|without) ([a-z]+) or ([a-z]+)\b/g, "no_$1 no_$2"],
  [/\b(?:no|non|not|without|excluding|other than) (?:added |the )?([a-z]+)\b(?: added)?/g, "no_$1"],
];

export function plainWordsOf(text: string): string[] {
  const plain = BEYOND_ASCII.test(text) ? deburr(text.normalize("NFKC")) : text;
  return plain.toLowerCase().replace(/['’]/g, "").match(WORD) ?? [];
}

export function wordsOf(text: string): string[] {
  const words = plainWordsOf(text);
  const spaced = words.join(" ");
  if (!MAY_QUALIFY.test(spaced)) return words;
  return QUALITIES.reduce((result, [said, word]) => result.replace(said, word), spaced).split(" ");
}

/** Words as `wordsOf` gave them, for the screen. */
export const textOf = (words: string[]): string =>
  words
    .join(" ")
    .replace("no_salt", "unsalted")
    .replace(/no_(\w+[^e]ed)\b/g, "not $1")
    .replace(/no_(fat|sugar|gluten|caffeine|lactose|dairy)\b/g, "$1-free")
    .replaceAll("_", " ");

/** Gives a singular and its plural one spelling: berry and berries, leaf and leaves, tomato and tomatoes. */
export function stem(word: string): string {
  if (word.length < 3 || !"sey".includes(word.charAt(word.length - 1))) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, "$1f")
    .replace(/([^su])s$/, "$1")
    .replace(/(.{2}(?:o|ch|sh|ss|x))e$/, "$1")
    .replace(/(.[^aeiou])(?:y|ie)$/, "$1i");
}

export const stemsOf = (list: string): Set<string> => new Set(list.trim().split(/\s+/).map(stem));

export const phraseKey = (words: { term: string }[]): string =>
  words.map(({ term }) => term).join(" ");

/** USDA's abbreviations in a name, spelled out. */
export function abbreviationNote(name: string): string | null {
  const notes = [
    /\bNFS\b/.test(name) && "NFS: not further specified",
    /\bNS\b/.test(name) && "NS: not specified",
  ];
  return notes.filter(Boolean).join(" · ") || null;
}
