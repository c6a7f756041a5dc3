import { memoize } from "es-toolkit";
import { ALTERED, CLASS_WORDS, FILLER, ORDINARY, PRESERVED, UNUSUAL } from "./tables/nameWords";
import { BINDING } from "./tables/typedWords";
import { phraseKey, stem, wordsOf } from "./words";

// Reads the comma-separated clauses of a name. Most recur across foods, so each is read once.

export enum Role {
  /** Not in the name, though the food answers to it. */
  Alias,
  Detail,
  /** Says what the food is. */
  Noun,
}

export interface ClauseTerm {
  word: string;
  term: string;
  /** What the word adds to its name's debt. */
  cost: number;
  /** What typing it earns. */
  gain: number;
  role: Role;
}

const COST = {
  head: 400,
  unusual: 400,
  altered: 300,
  addition: 200,
  classWord: 250,
  filedName: 200,
  preserved: 180,
  detail: 100,
  furtherDetail: 50,
  filingHead: 50,
  aside: 20,
  ordinary: 10,
  alias: 550,
  /** A "hamburger bun" is less likely a hamburger on a bun than a bun. */
  servedWith: 150,
};

const UNSPECIFIED = /^ns as to /;
/** Clauses that narrow nothing. */
const EMPTY =
  /^(nfs|all (commercial|varieties|classes|grades|types|areas)|year round|(dry|moist) heat|mixed species|broilers? or fryers|variety meats|\(includes)/;
/** As in "tea, NS as to type": USDA takes this food when a person says no more than that. */
const DEFAULT_ALIAS = /^([\w ]+), (?:nfs|ns as to type)$/;
const ADDING = new Set(["with", "on", "in", "from", "made", "as", "for"]);

const termOf = memoize(stem);

function costOf(word: string, usual: number): number {
  const term = termOf(word);
  if (UNUSUAL.has(term)) return COST.unusual;
  if (usual === COST.head) return term === "classic" ? COST.ordinary : usual;
  // One leaf describes tea or lettuce; leaves are another part of the plant.
  if (ALTERED.has(term) && word !== "leaf") return COST.altered;
  if (PRESERVED.has(term)) return COST.preserved;
  return ORDINARY.has(term) ? COST.ordinary : usual;
}

function termsOf(
  words: string[],
  costAt: (word: string, index: number) => number,
  roleAt: (index: number) => Role = () => Role.Detail,
): ClauseTerm[] {
  const terms: ClauseTerm[] = [];
  let doubt = 0;
  words.forEach((word, index) => {
    const term = termOf(word);
    if (word === "with" || word === "on") doubt = COST.servedWith;
    if (FILLER.has(term)) return;
    // Either side of "cake or cupcake" pays their one debt.
    const other = words[index - 1] === "or" ? terms.at(-1) : undefined;
    const cost = other ? 0 : costAt(word, index);
    terms.push({ word, term, cost, gain: other?.gain ?? cost - doubt, role: roleAt(index) });
  });
  return terms;
}

/** The last word says what a thing is: chocolate milk is milk, a milk shake is not. */
function namingTerms(clause: string, usual: number): ClauseTerm[] {
  if (UNSPECIFIED.test(clause) || EMPTY.test(clause)) return detailTerms.clause(clause);
  const words = wordsOf(clause.replace(/ ?\/ ?/, " or "));
  const added = words.findIndex((word, index) => index > 0 && ADDING.has(word));
  const last = (added < 0 ? words.length : added) - 1;
  const endsInClass = last > 0 && CLASS_WORDS.has(termOf(words[last] ?? ""));
  // Both sides of "tenders or strips" are nouns, but "chicken or turkey salad" is only a salad.
  const or = words.indexOf("or");
  const nouns = [last, endsInClass ? last - 1 : last, or < last && last - or <= or ? or - 1 : last];
  const addedCost = words[added] === "with" ? COST.addition : COST.detail;
  return termsOf(
    words,
    (word, index) => {
      if (index > last + 2) return costOf(word, COST.furtherDetail);
      if (index > last) return costOf(word, Math.min(usual, addedCost));
      return costOf(word, index === last && endsInClass ? Math.min(usual, COST.classWord) : usual);
    },
    (index) => (nouns.includes(index) ? Role.Noun : Role.Detail),
  );
}

export const headTerms = {
  alone: memoize((clause: string) => namingTerms(clause, COST.head)),
  /** "Fish" in "Fish, salmon". */
  filing: memoize((clause: string) => namingTerms(clause, COST.filingHead)),
  /** "Salmon" there. */
  filed: memoize((clause: string) => namingTerms(clause, COST.filedName)),
};

export const detailTerms = {
  clause: memoize((clause: string): ClauseTerm[] => {
    if (UNSPECIFIED.test(clause)) return [];
    if (EMPTY.test(clause)) return termsOf(wordsOf(clause), () => 0);
    let usual = COST.detail;
    return termsOf(wordsOf(clause), (word) => {
      // "Light meat" and "dry roasted" are as ordinary as any other.
      const cost = /^(light .*meat|dry roasted)/.test(clause) ? usual : costOf(word, usual);
      // A detail of several words still narrows the food only once.
      if (cost >= COST.detail) usual = COST.furtherDetail;
      return cost;
    });
  }),
  aside: memoize((aside: string): ClauseTerm[] =>
    termsOf(wordsOf(aside), (word) => {
      if (EMPTY.test(aside)) return 0;
      return ALTERED.has(termOf(word)) ? COST.altered : COST.aside;
    }),
  ),
};

export interface OtherName {
  key: string;
  /** A whole alias; words that stand together in the name; what USDA takes this food for by default. */
  kind: "alias" | "part" | "default";
}

interface Alias {
  terms: ClauseTerm[];
  names: OtherName[];
}

/** A stray word of an alias is weak evidence; the whole of one is nearly a name. */
export const aliasTerms = memoize((alias: string): Alias => {
  const text = alias.toLowerCase().replace(/urmis ?# ?\d+/, "");
  const defaultName = DEFAULT_ALIAS.exec(text)?.[1];
  const phrases = (defaultName ?? text.replace(/\bns .*/, ""))
    .split(",")
    .map((phrase) => termsOf(wordsOf(phrase), () => 0));
  const isName = phrases.length === 1 && !/^(with|on|in|from|made|any|all) |ed$/.test(text);
  const kind = defaultName ? "default" : "alias";
  return {
    // USDA lets salted butter stand for "unsalted" too, which will not do here.
    terms: phrases
      .flat()
      .filter(({ term }) => !BINDING.has(term) && !term.startsWith("no_"))
      .map((term) => ({ ...term, gain: -COST.alias, role: Role.Alias })),
    names: isName ? phrases.map((terms) => ({ key: phraseKey(terms), kind })) : [],
  };
});
