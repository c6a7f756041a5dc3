import type { Food } from "@/domain/foods/food";
import { FILING_HEAD, FILLER, ORDINARY, UNUSUAL } from "./vocabulary";
import { wordsOf } from "./words";

/**
 * A name starts in debt for each word that narrows it, and a query earns that back for the words it
 * asks for. So the plainest food that holds all the typed words comes first.
 */
interface Ranking {
  base: number;
  gains: Map<string, number>;
}

export type Searchable = Pick<Food, "id" | "name"> &
  Partial<Pick<Food, "aliases" | "foodGroup" | "per100">>;

const COST = {
  head: 4,
  filingHead: 0.5,
  detail: 1,
  furtherDetail: 0.5,
  aside: 0.2,
  ordinary: 0.1,
  unusual: 3,
  rawMeat: 3,
};
const GAIN = { head: 3, headNoun: 1, detail: 1.5, alias: -1.5, wholeAlias: 1.5, defaultAlias: 3 };
const PRIOR = {
  asEaten: 2.5,
  typical: 0.6,
  rawProduce: 0.6,
  brand: -3,
  incomplete: -3,
  plain: 0,
  dish: -1,
  niche: -7,
};
/** Raw foods above either figure are meat, fish, grain and dry beans, which people eat cooked. */
const MOST_IN_PRODUCE = { proteinG: 9, kcal: 300 };

const BRAND = /\b(?!NFS|USDA)[A-Z]{3,}/;
const TYPICAL = /\bNFS\b|\bNS as to/;
/** As in "tea, NS as to type": USDA takes this food when a person says no more than that. */
const DEFAULT_ALIAS = /^(\w+)(?: \w+)?, (?:NFS|NS as to type)$/;
const ASIDE = /\([^)]*\)/g;
/** Clauses that say nothing was added or specified. */
const EMPTY_CLAUSE =
  /^(ns as to|no added fat|without (added )?salt|all commercial|year round|dry heat)/;
const ADDITION = / (?:with|on|in|from|made) .*/;

function priorOf({ id, name, foodGroup = "plain", per100 }: Searchable): number {
  return (
    PRIOR[foodGroup] +
    (id.startsWith("fndds") ? PRIOR.asEaten : 0) +
    (TYPICAL.test(name) ? PRIOR.typical : 0) +
    (BRAND.test(name) ? PRIOR.brand : 0) +
    (per100 && Object.values(per100).includes(null) ? PRIOR.incomplete : 0)
  );
}

export function rankingOf(item: Searchable, termOf: (word: string) => string): Ranking {
  const gains = new Map<string, number>();
  let base = priorOf(item);
  const isEatenCooked =
    (item.per100?.proteinG ?? 0) > MOST_IN_PRODUCE.proteinG ||
    (item.per100?.kcal ?? 0) > MOST_IN_PRODUCE.kcal;

  function costOf(term: string, usualCost: number): number {
    if (usualCost === 0 || FILLER.has(term)) return 0;
    if (term === "raw") return isEatenCooked ? COST.rawMeat : -PRIOR.rawProduce;
    if (UNUSUAL.has(term)) return COST.unusual;
    return ORDINARY.has(term) && usualCost < COST.head ? COST.ordinary : usualCost;
  }

  function count(text: string, usualCost: number, gain: number, noun?: string): void {
    let nextCost = usualCost;
    for (const word of wordsOf(text)) {
      const term = termOf(word);
      if (gains.has(term)) continue;
      const cost = costOf(term, nextCost);
      // A detail of several words still narrows the food only once.
      if (cost === COST.detail) nextCost = COST.furtherDetail;
      base -= cost;
      gains.set(term, cost + gain + (word === noun ? GAIN.headNoun : 0));
    }
  }

  const name = item.name.toLowerCase();
  const clauses = name.replace(ASIDE, "").split(/ ?, ?/);
  const isFiled =
    clauses.length > 1 && item.foodGroup !== "dish" && FILING_HEAD.test(clauses[0] ?? "");
  const headIndex = isFiled ? 1 : 0;
  clauses.forEach((clause, index) => {
    if (clause === "nfs" || EMPTY_CLAUSE.test(clause)) count(clause, 0, GAIN.alias);
    else if (index < headIndex) count(clause, COST.filingHead, GAIN.head + GAIN.headNoun);
    else if (index > headIndex) count(clause, COST.detail, GAIN.detail);
    // The last word says what a thing is: chocolate milk is milk, a milk shake is not.
    else
      count(
        clause,
        headIndex === 0 ? COST.head : COST.detail,
        GAIN.head,
        wordsOf(clause.replace(ADDITION, "")).pop(),
      );
  });
  for (const aside of name.match(ASIDE) ?? [])
    count(aside, aside.startsWith("(includes") ? 0 : COST.aside, GAIN.detail);
  for (const alias of item.aliases ? item.aliases.split(";") : []) {
    const isName = !alias.includes(" ") && !alias.endsWith("ed");
    count(alias, 0, isName ? GAIN.wholeAlias : GAIN.alias);
    const said = DEFAULT_ALIAS.exec(alias)?.[1];
    const term = said && termOf(said.toLowerCase());
    if (term) gains.set(term, (gains.get(term) ?? 0) + GAIN.defaultAlias);
  }
  return { base, gains };
}
