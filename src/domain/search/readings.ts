import { FILLER, INCIDENTAL, USDA_WORDING } from "./vocabulary";
import { stem, wordsOf } from "./words";

const LONGEST_QUERY = 300;
const MOST_WORDS = 32;
const SHORTEST_HALF = 3;
const AMOUNT = /^\d+(g|oz|ml)?$/;
/** A longer query is a pasted name, which needs no second guess. */
const MOST_WORDS_TO_REREAD = 6;

function withoutFiller(words: string[]): string[] {
  const meaningful = words.filter((word) => !FILLER.has(stem(word)));
  return [...new Set(meaningful.length > 0 ? meaningful : words)];
}

/** The query as typed, then its other readings: without "a cup of", in USDA's words, "corn bread" joined, "meatloaf" split. */
export function readingsOf(query: string, isKnown: (word: string) => boolean): string[][] {
  const typed = query
    .trim()
    .slice(0, LONGEST_QUERY)
    .replace(/ ?(%|percent)/i, "%");
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const readings = [words];
  if (words.length > MOST_WORDS_TO_REREAD) return readings.map(withoutFiller);

  const essential = words.filter((word) => !INCIDENTAL.has(stem(word)) && !AMOUNT.test(word));
  const isShorter =
    essential.length < words.length && essential.some((word) => !FILLER.has(stem(word)));
  if (isShorter) readings.push(essential);

  const text = (isShorter ? essential : words).join(" ");
  const reworded = USDA_WORDING.reduce(
    (result, [everyday, usda]) => result.replace(everyday, usda),
    text,
  );
  if (reworded !== text) readings.push(reworded.split(" "));

  words.forEach((word, index) => {
    const replacing = (count: number, ...others: string[]): string[] => [
      ...words.slice(0, index),
      ...others,
      ...words.slice(index + count),
    ];
    const next = words[index + 1];
    if (next && isKnown(word + next)) readings.push(replacing(2, word + next));
    for (let cut = SHORTEST_HALF; cut <= word.length - SHORTEST_HALF; cut++) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(isKnown)) readings.push(replacing(1, ...halves));
    }
  });
  return readings.map(withoutFiller);
}
