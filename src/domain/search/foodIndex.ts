import { difference, memoize } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";
import { rankingOf, type Searchable } from "./ranking";
import { readingsOf } from "./readings";
import { stem } from "./words";

interface Indexed {
  id: string;
  name: string;
  base: number;
  isCurrent: boolean;
  // Scratch space for the query under way, so that a query allocates nothing per food.
  pass: number;
  score: number;
  gain: number;
}

interface Postings {
  items: Indexed[];
  gains: number[];
}

interface Match {
  postings: Postings;
  penalty: number;
}

export interface SearchOptions {
  limit: number;
  accepts?: (id: string) => boolean;
  /** The user's own, starred and recent foods, which come first. */
  familiar?: ReadonlySet<string>;
}

const PENALTY = {
  prefix: 1,
  prefixOfWholeWord: 9,
  typo: 3,
  otherFirstLetter: 5,
  otherReading: 1,
};
const BONUS = { familiar: 100, wholeName: 30 };
const SHORTEST_WITH_ONE_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 5;
const LONGEST_WITH_TYPOS = 20;

/** MiniSearch's radix tree finds the words, exactly, by prefix or despite typos; ranking.ts orders the foods. */
export class FoodIndex {
  private readonly terms = new SearchableMap<Postings>();
  /** The same postings again: a tree walk for each word of each name would triple the build time. */
  private readonly exactTerms = new Map<string, Postings>();
  private readonly items = new Map<string, Indexed>();
  private readonly termOf = memoize(stem);
  private ownItems: readonly Searchable[] = [];
  private pass = 0;

  put(item: Searchable): void {
    this.remove(item.id);
    const { base, gains } = rankingOf(item, this.termOf);
    const indexed: Indexed = {
      id: item.id,
      name: item.name,
      base,
      isCurrent: true,
      pass: 0,
      score: 0,
      gain: 0,
    };
    this.items.set(item.id, indexed);
    gains.forEach((gain, term) => {
      let postings = this.exactTerms.get(term);
      if (!postings) {
        postings = { items: [], gains: [] };
        this.exactTerms.set(term, postings);
        this.terms.set(term, postings);
      }
      postings.items.push(indexed);
      postings.gains.push(gain);
    });
  }

  /** Replaces the user's own foods and meals, which are searched together with the catalog. */
  setOwnItems(items: readonly Searchable[]): void {
    for (const item of difference(this.ownItems, items)) this.remove(item.id);
    for (const item of difference(items, this.ownItems)) this.put(item);
    this.ownItems = items;
  }

  remove(id: string): void {
    const indexed = this.items.get(id);
    if (indexed) indexed.isCurrent = false;
  }

  /** Ids, best first. */
  search(query: string, { limit, accepts, familiar }: SearchOptions): string[] {
    const readings = readingsOf(query, (word) => this.exactTerms.has(stem(word)));
    const best: { id: string; score: number }[] = [];
    const typed = query.trim().toLowerCase();
    let toBeat = -Infinity;
    let isAnyFound = false;

    const collect = (words: string[], handicap: number, suspectsTypos: boolean): void => {
      for (const { id, name, score: earned, gain } of this.holdingAll(words, suspectsTypos)) {
        isAnyFound = true;
        let score = earned + gain - handicap;
        if (familiar?.has(id)) score += BONUS.familiar;
        if (name.length === typed.length && name.toLowerCase() === typed) score += BONUS.wholeName;
        if (score <= toBeat || (accepts && !accepts(id))) continue;
        const earlier = handicap > 0 ? best.find((hit) => hit.id === id) : undefined;
        if (earlier) earlier.score = Math.max(earlier.score, score);
        else best.push({ id, score });
        if (best.length >= limit * 2) toBeat = keepBest(best, limit);
      }
    };

    readings.forEach((words, index) =>
      collect(words, index === 0 ? 0 : PENALTY.otherReading, false),
    );
    // A typo can be a real word, or the start of one: "chicken beast".
    if (!isAnyFound && readings[0]) collect(readings[0], 0, true);
    keepBest(best, limit);
    return best.map(({ id }) => id);
  }

  private matchesOf(word: string, suspectsTypos: boolean): Match[] {
    const term = stem(word);
    const exact = this.exactTerms.get(term);
    const matches: Match[] = exact ? [{ postings: exact, penalty: 0 }] : [];
    const penalty = exact && word.length > 2 ? PENALTY.prefixOfWholeWord : PENALTY.prefix;
    for (const postings of this.terms.atPrefix(word).values()) {
      if (postings !== exact) matches.push({ postings, penalty });
    }
    const mayHaveTypos = word.length >= SHORTEST_WITH_ONE_TYPO && word.length <= LONGEST_WITH_TYPOS;
    return mayHaveTypos && (suspectsTypos || matches.length === 0)
      ? [...matches, ...this.typoMatchesOf(word)]
      : matches;
  }

  private typoMatchesOf(word: string): Match[] {
    const near = this.terms.fuzzyGet(stem(word), 1);
    // Two swapped letters are one slip of the finger, though two edits.
    for (let index = 1; index < word.length; index++) {
      const swapped = stem(
        word.slice(0, index - 1) +
          word.charAt(index) +
          word.charAt(index - 1) +
          word.slice(index + 1),
      );
      const postings = this.exactTerms.get(swapped);
      if (postings) near.set(swapped, [postings, 1]);
    }
    // People rarely get the first letter wrong, so such a match alone does not end the search.
    const isSettled =
      word.length < SHORTEST_WITH_TWO_TYPOS || [...near.keys()].some((term) => term[0] === word[0]);
    const found = isSettled ? near : this.terms.fuzzyGet(stem(word), 2);
    return Array.from(found, ([term, [postings, edits]]) => ({
      postings,
      penalty: edits * PENALTY.typo + (term[0] === word[0] ? 0 : PENALTY.otherFirstLetter),
    }));
  }

  /** Each food returned has `score` for all words but the last, and `gain` for the last. */
  private holdingAll(words: string[], suspectsTypos: boolean): Indexed[] {
    let found: Indexed[] = [];
    for (const [position, word] of words.entries()) {
      const pass = ++this.pass;
      found = [];
      for (const { postings, penalty } of this.matchesOf(word, suspectsTypos)) {
        const { items, gains } = postings;
        for (let index = 0; index < items.length; index++) {
          const item = items[index] as Indexed;
          const gain = (gains[index] as number) - penalty;
          if (item.pass === pass) {
            if (gain > item.gain) item.gain = gain;
          } else if (position === 0 ? item.isCurrent : item.pass === pass - 1) {
            item.score = position === 0 ? item.base : item.score + item.gain;
            item.gain = gain;
            item.pass = pass;
            found.push(item);
          }
        }
      }
      if (found.length === 0) break;
    }
    return found;
  }
}

/** Cuts the hits to the best ones, in order, and returns the lowest score kept. */
function keepBest(hits: { score: number }[], limit: number): number {
  hits.sort((one, other) => other.score - one.score).splice(limit);
  return hits.at(-1)?.score ?? -Infinity;
}
