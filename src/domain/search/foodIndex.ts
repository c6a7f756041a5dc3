import { difference, minBy, sumBy } from "es-toolkit";
import { type ClauseTerm, type OtherName, Role } from "./clauses";
import { Lexicon, type Postings } from "./lexicon";
import { rankingOf, type Searchable } from "./ranking";
import { type WantedWord, WORTH } from "./wantedWords";
import { phraseKey } from "./words";

export interface Candidate {
  readonly id: string;
  readonly name: string;
  readonly isOwn: boolean;
  readonly foodGroup: Searchable["foodGroup"];
  readonly prior: number;
  // The rest is scratch space for the latest match, so that a query allocates nothing per food.
  /** How well the name fits the words: at best 0, less its unasked words and the words it lacks. */
  fit: number;
  /** One bit for each wanted word that it holds. */
  held: number;
  /** One bit for each wanted word that says what this food is. */
  naming: number;
  /** USDA takes this food when a person says these words and no more. */
  isDefault: boolean;
}

interface Indexed extends Candidate {
  readonly debt: number;
  isCurrent: boolean;
  pass: number;
  /** What the latest word earned, and what the words that are only in aliases lost. */
  gain: number;
  aliasLoss: number;
}

interface Match {
  postings: Postings<Indexed>;
  penalty: number;
}

const PENALTY = { prefix: 100, prefixOfWholeWord: 900 };
const OTHER_NAME: Record<OtherName["kind"], number> = { alias: -100, part: 150, default: 0 };
/** With this many foods for "ham", a "hamburger" would not reach the results. */
const COMMON_WORD = 150;
/** "Chick" is a word, but far more likely the start of "chicken". */
const FAR_COMMONER = 25;
const LONGEST_NAME = 4;
/** Only the word still being typed may be shorter. */
const SHORTEST_PREFIX = 3;

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

/** Finds the foods that hold some words. search.ts chooses the words and orders the foods. */
export class FoodIndex {
  readonly lexicon = new Lexicon<Indexed>();
  private readonly items = new Map<string, Indexed>();
  private readonly byName = new Map<string, Indexed[]>();
  private readonly byOtherName = new Map<string, [Indexed, OtherName["kind"]][]>();
  private ownItems: readonly Searchable[] = [];
  private pass = 0;

  put(item: Searchable, isOwn = false): void {
    this.remove(item.id);
    const { prior, debt, terms, otherNames } = rankingOf(item, isOwn);
    const indexed: Indexed = {
      id: item.id,
      name: item.name,
      isOwn,
      foodGroup: item.foodGroup,
      prior,
      debt,
      isCurrent: true,
      pass: 0,
      fit: 0,
      held: 0,
      naming: 0,
      isDefault: false,
      gain: 0,
      aliasLoss: 0,
    };
    this.items.set(item.id, indexed);
    terms.forEach((use) => this.lexicon.add(indexed, use));
    append(this.byName, item.name.trim().toLowerCase(), indexed);
    for (const { key, kind } of otherNames) append(this.byOtherName, key, [indexed, kind]);
  }

  /** Replaces the user's own foods and meals, which are searched together with the catalog. */
  setOwnItems(items: readonly Searchable[]): void {
    for (const item of difference(this.ownItems, items)) this.remove(item.id);
    for (const item of difference(items, this.ownItems)) this.put(item, true);
    this.ownItems = items;
  }

  remove(id: string): void {
    const indexed = this.items.get(id);
    if (indexed) indexed.isCurrent = false;
  }

  /** The foods whose whole name is this text. */
  named(text: string): Candidate[] {
    return this.byName.get(text.trim().toLowerCase())?.filter(({ isCurrent }) => isCurrent) ?? [];
  }

  /** The foods that lack no word worth more than `mayLack`. Their figures last until the next call. */
  match(words: WantedWord[], mayLack: number): Candidate[] {
    const wanted = words.map((word, index) => ({
      word,
      bit: 1 << index,
      matches: this.matchesOf(word, words),
    }));
    const required = wanted.filter(({ word }) => word.isRequired || word.worth > mayLack);
    const rarest = minBy(required, ({ matches }) =>
      sumBy(matches, ({ postings }) => postings.items.length),
    );
    const found = this.begin(
      rarest?.matches ?? [],
      sumBy(words, ({ worth }) => worth),
    );
    if (found.length === 0) return found;
    for (const { word, bit, matches } of wanted)
      for (const match of matches) this.credit(match, bit, word.worth);

    this.creditOtherNames(words);

    const needed = sumBy(required, ({ bit }) => bit);
    return required.length === 1 ? found : found.filter(({ held }) => (held & needed) === needed);
  }

  /** A run of words around the head word may be a food's other name. */
  private creditOtherNames(words: WantedWord[]): void {
    const head = words.findIndex(({ isHead }) => isHead);
    const count = words.filter(({ isAddition }) => !isAddition).length;
    for (let start = Math.max(0, head - LONGEST_NAME + 1); start <= head; start++) {
      for (let end = Math.min(count, start + LONGEST_NAME); end > head; end--) {
        const key = phraseKey(words.slice(start, end));
        // An alias that is some food's name, as "cheese" is, only tells what is in this one.
        const isTaken = this.lexicon.get(key)?.role === Role.Noun;
        const isAlone = words.every(
          ({ worth }, at) => (at >= start && at < end) || worth === WORTH.incidental,
        );
        for (const [item, kind] of this.byOtherName.get(key) ?? []) {
          if (item.pass !== this.pass || (kind === "default" && !isAlone)) continue;
          if (kind === "alias" && (isTaken || item.aliasLoss === 0)) continue;
          item.fit += OTHER_NAME[kind] + (kind === "part" ? 0 : item.aliasLoss);
          if (kind !== "part") item.aliasLoss = 0;
          item.naming |= 1 << head;
          item.isDefault ||= kind === "default";
        }
      }
    }
  }

  private matchesOf({ word, term, isWhole }: WantedWord, words: WantedWord[]): Match[] {
    const exact = this.lexicon.get(term);
    const matches: Match[] = exact ? [{ postings: exact, penalty: 0 }] : [];
    if (isWhole || (words.at(-1)?.term !== term && word.length < SHORTEST_PREFIX)) return matches;
    const isWord = exact && exact.role !== Role.Alias && word.length >= SHORTEST_PREFIX;
    if (isWord && exact.items.length >= COMMON_WORD) return matches;
    // A letter or two alone would match half the catalog.
    const weakest = words.length === 1 && word.length < SHORTEST_PREFIX ? Role.Noun : Role.Alias;
    for (const postings of this.lexicon.startingWith(word)) {
      if (postings === exact || postings.role < weakest) continue;
      const isUnlikely = isWord && postings.items.length < exact.items.length * FAR_COMMONER;
      matches.push({ postings, penalty: isUnlikely ? PENALTY.prefixOfWholeWord : PENALTY.prefix });
    }
    return matches;
  }

  private begin(matches: Match[], worth: number): Indexed[] {
    const pass = ++this.pass;
    const found: Indexed[] = [];
    for (const { postings } of matches) {
      const { items } = postings;
      for (let index = 0; index < items.length; index++) {
        const item = items[index] as Indexed;
        if (item.pass === pass || !item.isCurrent) continue;
        item.pass = pass;
        item.fit = 0 - item.debt - worth;
        item.held = item.naming = item.aliasLoss = 0;
        item.isDefault = false;
        found.push(item);
      }
    }
    return found;
  }

  private credit({ postings, penalty }: Match, bit: number, worth: number): void {
    const { items, uses } = postings;
    const { pass } = this;
    // A word that heads no name, such as "latte" or "naan", names the foods that it details.
    const namingRole = postings.role === Role.Noun ? Role.Noun : Role.Detail;
    const canName = penalty < PENALTY.prefixOfWholeWord;
    for (let index = 0; index < items.length; index++) {
      const item = items[index] as Indexed;
      if (item.pass !== pass) continue;
      const use = uses[index] as ClauseTerm;
      const gain = use.gain - penalty + worth;
      if (item.held & bit) {
        if (gain <= item.gain) continue;
        item.fit -= item.gain;
      } else if (use.role === Role.Alias && penalty === 0) item.aliasLoss -= use.gain;
      item.fit += gain;
      item.gain = gain;
      item.held |= bit;
      if (canName && use.role >= namingRole && (use.role === Role.Noun || worth === 0))
        item.naming |= bit;
    }
  }
}
