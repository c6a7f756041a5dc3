import { memoize } from "es-toolkit";
import type { Food } from "@/domain/foods/food";
import { isSaltOptional } from "@/domain/swaps/homeCooked";
import { isFullyListed, SALT_ID } from "@shared/foodShapes";
import {
  aliasTerms,
  type ClauseTerm,
  detailTerms,
  headTerms,
  type OtherName,
  Role,
} from "./clauses";
import { EATEN_COOKED, FILING_HEADS, IMPLIED } from "./tables/nameWords";
import { phraseKey, plainWordsOf, stem } from "./words";

export type Searchable = Pick<Food, "id" | "name"> &
  Partial<
    Pick<
      Food,
      "aliases" | "category" | "isDrink" | "foodGroup" | "per100" | "recipe" | "recipeUses"
    >
  >;

/**
 * A name starts in debt for each word that narrows it, and a query earns that back for the words it
 * asks for. So the plainest food that holds the typed words comes first. Points are whole numbers
 * (and never -0), which an engine without a JIT adds without allocating.
 */
interface Ranking {
  /** How ordinary the food is, whatever was typed. */
  prior: number;
  debt: number;
  terms: Map<string, ClauseTerm>;
  otherNames: OtherName[];
}

const PRIOR = {
  asEaten: 250,
  typical: 100,
  perDoublingOfUses: 20,
  brand: -300,
  unsaidPowder: -400,
  incomplete: -300,
  plain: 0,
  dish: -100,
  niche: -700,
};
const COST = {
  rawProduce: -60,
  rawMeat: 300,
  cookedWithoutSalt: 50,
  implied: 100,
  unsaidSalt: 250,
};
/** Raw foods above either figure are meat, fish, grain and dry beans, which people eat cooked. */
const MOST_IN_PRODUCE = { proteinG: 9, kcal: 300 };
/** Per 100 g. The second allows for eggs and meat; above it, some ingredient comes salted. */
const MOST_SODIUM_MG = { withNoSalt: 35, withSaltLeftOut: 160 };
const SODIUM_MG_PER_G_OF_SALT = 388;

const BRAND = /\b(?!NFS|USDA)[A-Z]{3,}|\((?!Includes)[A-Z]/;
const MAKER = /^(?:Mc)?[A-Z'&. -]+,/;
const TYPICAL = /\bNFS\b|\bNS as to (?!fat|form)/;
const HOME_COOKED = /\b(?:cooked|baked|boiled)\b/;
const ASIDE = /\([^)]*\)/g;
/** Lists that span clauses, and tell how USDA filed a food. */
const FILING_LIST =
  /(?:in|ex)cluding +carror?ts, broccoli,? and(?:\/or)? dark.green leafy|ns as to (?:fresh, smoked or cured|light, heavy, or half and half)|\(includes foods for[^)]*\)| products(?=, canned)/;

/** Some of USDA's beverages are powders, though their names do not say so. */
const isUnsaidPowder = ({ name, category, isDrink }: Searchable): boolean =>
  category === "Beverages" && !isDrink && !/powder|dry|mix|concentrate/i.test(name);

function priorOf(item: Searchable): number {
  const { id, name, foodGroup = "plain", per100, recipeUses = 0 } = item;
  return (
    PRIOR[foodGroup] +
    Math.round(PRIOR.perDoublingOfUses * Math.log2(1 + recipeUses)) +
    (id.startsWith("fndds") ? PRIOR.asEaten : 0) +
    (TYPICAL.test(name) ? PRIOR.typical : 0) +
    (isUnsaidPowder(item) ? PRIOR.unsaidPowder : 0) +
    (BRAND.test(name) ? PRIOR.brand : 0) +
    (per100 && !isFullyListed(per100) ? PRIOR.incomplete : 0)
  );
}

const unsaid = (word: string, cost: number): ClauseTerm => ({
  word,
  term: stem(word),
  cost: 0,
  gain: 0 - cost,
  role: Role.Alias,
});

const impliedBy = memoize((term: string): ClauseTerm[] =>
  (IMPLIED.get(term) ?? []).map((other) => unsaid(other, COST.implied)),
);
const UNSALTED = unsaid("no_salt", COST.unsaidSalt);
const SALTED = unsaid("with_salt", COST.unsaidSalt);

/** A food is unsalted if it has next to no sodium, or would have little without salt that the eater can leave out. */
function saltTerms({ name, category = "", recipe, per100 }: Searchable): ClauseTerm[] {
  const sodiumMg = per100?.sodiumMg ?? Infinity;
  const salt = recipe?.find(({ foodId }) => foodId === SALT_ID);
  if (!salt) return sodiumMg <= MOST_SODIUM_MG.withNoSalt ? [UNSALTED] : [];
  const leftMg = sodiumMg - salt.grams * SODIUM_MG_PER_G_OF_SALT;
  return leftMg <= MOST_SODIUM_MG.withSaltLeftOut && isSaltOptional({ name, category })
    ? [UNSALTED, SALTED]
    : [SALTED];
}

/** Two words cost more or less according to the food that they describe. */
function inContext(use: ClauseTerm, { name, per100 }: Searchable): ClauseTerm {
  const at = (cost: number): ClauseTerm => ({ ...use, cost, gain: cost });
  if (use.term === "no_salt" && HOME_COOKED.test(name)) return at(COST.cookedWithoutSalt);
  if (use.term !== "raw") return use;
  const isEatenCooked =
    (per100?.proteinG ?? 0) > MOST_IN_PRODUCE.proteinG ||
    (per100?.kcal ?? 0) > MOST_IN_PRODUCE.kcal ||
    EATEN_COOKED.test(name);
  return at(isEatenCooked ? COST.rawMeat : COST.rawProduce);
}

/** "Fish" files "Fish, salmon" and a maker files its products, but "Fish, tofu, and vegetables" is a dish. */
function isFiledUnder(head: string, { name, foodGroup }: Searchable): boolean {
  if (MAKER.test(name) || head === "fast foods") return true;
  return foodGroup !== "dish" && FILING_HEADS.has(head);
}

export function rankingOf(item: Searchable, isOwn: boolean): Ranking {
  const terms = new Map<string, ClauseTerm>();
  let debt = 0;
  function count(clause: ClauseTerm[]): void {
    for (const each of clause) {
      if (terms.has(each.term)) continue;
      const counted = inContext(each, item);
      terms.set(each.term, counted);
      debt += counted.cost;
    }
  }

  const name = item.name.toLowerCase().replace(FILING_LIST, "");
  const [head = "", ...details] = name.replace(ASIDE, "").split(/ ?[,;] ?/);
  const filed = isFiledUnder(head, item) ? details.shift() : undefined;
  const naming = filed === undefined ? headTerms.alone(head) : headTerms.filed(filed);
  if (filed !== undefined) count(headTerms.filing(head));
  count(naming);
  const clauses = details.map((detail) => detailTerms.clause(detail));
  clauses.forEach(count);
  for (const aside of name.match(ASIDE) ?? []) count(detailTerms.aside(aside));

  for (const term of terms.keys())
    if (IMPLIED.has(term) && terms.get(term)?.cost) count(impliedBy(term));
  if (!terms.has("salted")) count(saltTerms(item));
  // "No salt bread" must be found by "salt" too, as its owner may remember any word of it.
  if (isOwn) count(plainWordsOf(name).map((word) => unsaid(word, 0)));

  const aliases = item.aliases ? item.aliases.split(";").map((alias) => aliasTerms(alias)) : [];
  for (const alias of aliases) count(alias.terms);
  const otherNames = aliases.flatMap(({ names }) => names);
  // A name's end or its first detail can be a name too: "Fried onion rings", "Potato, hash brown".
  for (const part of [naming.at(-1)?.role === Role.Noun ? naming.slice(-2) : [], clauses[0] ?? []])
    if (part.length > 1) otherNames.push({ key: phraseKey(part), kind: "part" });
  return { prior: priorOf(item), debt, terms, otherNames };
}
