import { maxBy, memoize } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";
import { type ClauseTerm, Role } from "./clauses";
import { isSlip, soundOf, swapsOf } from "./spelling";
import { stem } from "./words";

/** The foods that hold one term, as parallel lists. */
export interface Postings<Item> {
  /** The term's shortest spelling. */
  word: string;
  /** The strongest role that it has in any name. */
  role: Role;
  items: Item[];
  uses: ClauseTerm[];
}

const SHORTEST_TO_RESPELL = 4;
const SHORTEST_BY_SOUND = 6;
const LONGEST_TO_RESPELL = 20;

/** Every word of every name. MiniSearch's radix tree finds them by prefix or despite a slip. */
export class Lexicon<Item> {
  /** One for each first letter, which people rarely get wrong. */
  private readonly treeFor = memoize((_letter: string) => new SearchableMap<Postings<Item>>());
  /** The same postings again: a tree walk for each word of each name would triple the build time. */
  private readonly byTerm = new Map<string, Postings<Item>>();
  private readonly bySound = new Map<string, Postings<Item>[]>();

  add(item: Item, use: ClauseTerm): void {
    const { term, word, role } = use;
    let postings = this.byTerm.get(term);
    if (!postings) {
      postings = { word, role, items: [], uses: [] };
      this.byTerm.set(term, postings);
      this.treeFor(term.charAt(0)).set(term, postings);
      const sound = soundOf(term);
      this.bySound.set(sound, [...(this.bySound.get(sound) ?? []), postings]);
    }
    if (role > postings.role) postings.role = role;
    if (word.length < postings.word.length) postings.word = word;
    postings.items.push(item);
    postings.uses.push(use);
  }

  get(term: string): Postings<Item> | undefined {
    return this.byTerm.get(term);
  }

  startingWith(word: string): Postings<Item>[] {
    return [...this.treeFor(word.charAt(0)).atPrefix(word).values()];
  }

  /** The commonest word that this one may be a slip for; none if it is a word, or the start of one. */
  respell(word: string): string | undefined {
    const term = stem(word);
    if (word.length < SHORTEST_TO_RESPELL || word.length > LONGEST_TO_RESPELL) return undefined;
    if (this.byTerm.has(term) || this.startingWith(word).length > 0) return undefined;
    const isLong = word.length >= SHORTEST_BY_SOUND;
    const slips = [...this.treeFor(term.charAt(0)).fuzzyGet(term, 1).keys()].filter((near) =>
      isSlip(term, near),
    );
    const near = [...slips, ...swapsOf(word).map(stem)].flatMap((each) => this.get(each) ?? []);
    const candidates = [...near, ...((isLong && this.bySound.get(soundOf(term))) || [])];
    return maxBy(
      candidates.filter((each) => each.word[0] === word[0] && (isLong || each.role !== Role.Alias)),
      ({ items }) => items.length,
    )?.word;
  }
}
