// Which differences between two words are a slip. Any other difference makes another word:
// "gammon" is not "salmon", and "lager" is not "layer".

/** Letters that stand side by side here are neighbours on the keyboard, or sound alike. */
const CONFUSABLE = "qwertyuiop asdfghjkl zxcvbnm aeiaoeuauoiye kcszsx gj";
const OFTEN_SILENT = "aeiouhr";
/** In a shorter word, one other letter is as likely to be another food. */
const SHORTEST_WITH_WRONG_LETTER = 5;

const SOUNDS: [RegExp, string][] = [
  [/ph/g, "f"],
  [/c(?=[eiy])|[zx]/g, "s"],
  [/ch|[cq]/g, "k"],
  [/(.)h|e$/g, "$1"],
  [/(ow|[aeiouy])+/g, "a"],
  [/(.)\1+/g, "$1"],
];

/** The same for words that are said alike, such as "cantelope" and "cantaloupe". */
export const soundOf = (term: string): string =>
  SOUNDS.reduce((sound, [letters, said]) => sound.replace(letters, said), term);

const areConfusable = (one: string, other: string): boolean =>
  other !== "" && (CONFUSABLE.includes(one + other) || CONFUSABLE.includes(other + one));

/** For two terms one edit apart. */
export function isSlip(typed: string, meant: string): boolean {
  if (typed.length < meant.length) return true;
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  const [before, letter, after] = [typed.charAt(at - 1), typed.charAt(at), typed.charAt(at + 1)];
  const isExtra = typed.length > meant.length;
  if (isExtra && letter === before) return true;
  if (typed.length < SHORTEST_WITH_WRONG_LETTER) return false;
  if (!isExtra) return areConfusable(letter, meant.charAt(at));
  return (
    OFTEN_SILENT.includes(letter) || [before, after].some((next) => areConfusable(letter, next))
  );
}

/** The word with each pair of neighbouring letters swapped. */
export const swapsOf = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
