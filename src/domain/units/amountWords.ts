import { memoize } from "es-toolkit";
import { measureSpelled } from "@shared/unitTable";
import { NUMBER_WORDS, PORTION_WORDS } from "./spokenWords";

/** What dictation writes for a number. */
const SOUND_ALIKES = new Map(
  Object.entries({ won: "one", to: "two", too: "two", for: "four", fore: "four", ate: "eight" }),
);

const OTHER_WORDINGS: [RegExp, string][] = [
  [/\bdessert spoon/i, "dessertspoon"],
  [/\b(hand|spoon|mouth) ?full?(s?)\b/i, "$1ful$2"],
  [/\bsliver(s?) of\b/i, "small slice$1 of"],
  [/^(a )?double (?=(shot|vodka|gin|whiske?y|scotch|bourbon|rum|brandy)\b)/i, "2 "],
  [/^(zero )?point five\b/i, "half"],
  [/\bpoint five\b/i, "and a half"],
];

/** Other ways to say an amount, in the words that are read. */
const inUsualWords = (text: string): string =>
  OTHER_WORDINGS.reduce((soFar, [said, usual]) => soFar.replace(said, usual), text);

/** Parts "3oz", "x2", "8-oz" and "(2" into words, but not "2%", "v8" or "7up". */
export const wordsIn = (text: string): string[] =>
  inUsualWords(text)
    .replace(/[()]|[,:;](?= |$)| -(?= )/g, " ")
    .replace(/(\d) ?\/ ?(?=\d)/g, "$1/")
    .replace(/ %/g, "%")
    .replace(
      /(\d) ?([tT])\.?(?= (?!bone)|$)/,
      (_, digit: string, spoon: string) => `${digit} ${spoon === "T" ? "tbsp" : "tsp"}`,
    )
    .replace(/(\d) (?:to|or) (?=\d)/g, "$1-")
    .replace(/[×*]|(?<![a-z])x(?=\d)|(?<=\d)x\b/gi, " x ")
    .replace(/~/g, "~ ")
    .replace(/(\d)-?([a-z]+)/gi, (all, digit: string, word: string) =>
      /^(up|nd|rd|st|th)$/i.test(word) ? all : `${digit} ${word}`,
    )
    .replace(/\b([a-z]+)-(?=[a-z])/gi, (all, word: string) =>
      /^(extra|half|quarter|small|medium|large)$/i.test(word) ||
      NUMBER_WORDS.has(word.toLowerCase())
        ? `${word} `
        : all,
    )
    .split(" ")
    .filter(Boolean);

/** The same for "ounces", "onces" and "ouncse". */
const skeletonOf = (word: string): string =>
  word.charAt(0) + [...new Set(word.slice(1).replace(/[aeious]/g, ""))].sort().join("");

/** Shorter units are too near other words: "pound" and "panda". */
const BY_SKELETON = new Map(
  ["tablespoon", "teaspoon", "ounce", "slice", "piece", "handful", "spoonful", "serving"].map(
    (unit) => [skeletonOf(unit), unit],
  ),
);

const undoubled = (word: string): string =>
  word.replace(/s$/, "").replace(/(.)\1/g, "$1").replace(/s$/, "");

/** "Cupps", "botle". */
const BY_SINGLE_LETTERS = new Map(
  ["cup", "glass", "bottle", "scoop"].map((unit) => [undoubled(unit), unit]),
);

function unitMeant(word: string): string {
  const unit = BY_SKELETON.get(skeletonOf(word));
  const isNear = unit && Math.abs(word.replace(/s$/, "").length - unit.length) <= 1;
  return isNear && word.length >= "ounce".length
    ? unit
    : (BY_SINGLE_LETTERS.get(undoubled(word)) ?? word);
}

const unitMeantOnce = memoize(unitMeant);

/** Mends "for ounces" and "2 tablespons". */
export function asMeant(typed: string[]): string[] {
  const words = typed.map((word) => unitMeantOnce(word));
  const [first = "", next = ""] = words;
  const number = SOUND_ALIKES.get(first);
  if (!number) return words;
  const isUnit = measureSpelled(next) !== undefined || PORTION_WORDS.has(next.replace(/s$/, ""));
  const isPlural = first !== "ate" && first !== "won" && typed.at(-1)?.endsWith("s");
  return isUnit || isPlural ? [number, ...words.slice(1)] : words;
}
