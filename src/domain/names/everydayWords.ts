import { compact, memoize, startCase } from "es-toolkit";
import {
  ADDITION,
  BOILED_BY_CHOICE,
  CURED_MEAT,
  CUT,
  KIND,
  KIND_OF_MILK,
  LIKENESS,
  PREPARATION,
  PROPER_WORD,
  SAID_LAST,
  SHELF,
  STANDS_ALONE,
  TREATMENT,
} from "./wordClasses";

const MOST_WORDS = 5;
const ASIDE = / ?\(.*?\)| (made|prepared|from|for|without|other than|--) [^,;]*/g;
const BRAND = /[A-Z]{3}/;
/** The brand runs on into the product's own name: "V8 SPLASH Smoothies, Peach". */
const BRANDED_PRODUCT = /^[^,]*[A-Z]{3}[^,]*( [A-Z]?[a-z]+|, [^,]*[A-Z]{3})/;
const PLAIN_WORDS = /^[a-z][a-z' -]*$/;

/** USDA's terms, and what is said for each. */
const SYNONYMS: [RegExp, string][] = [
  [/^beans, snap(, (green|yellow))?/, "$2 beans"],
  [/^ beans/, "green beans"],
  [/^egg omelet or scrambled egg/, "scrambled egg"],
  [/^egg, (white|yolk)( only)?/, "egg $1"],
  [/^(cake|macaroni) or (cupcake|noodles)/, "$1"],
  [/^potato(es|es, frozen)?, (french frie|hash brown)[sd]?/, "$2s"],
  [/^squash, (summer|winter), (?!raw|cooked|boiled|baked)/, "squash, "],
  [/^pickles, cucumber/, "pickles"],
  [/^milk, buttermilk/, "buttermilk"],
  [/^cereals ready-to-eat/, "cereal"],
  [/^babyfood.*|^baby toddler.*/, "baby food"],
  [/^fish, stick\b/, "fish sticks"],
  [/^cereal, [a-z]'s/, "cereal"],
  [/^(\w+ and vegetables) +(in|ex)cluding .*/, "$1"],
  [/^soybean curd/, "tofu"],
  [/^restaurant, [^,]+, /, ""],
  [/^alcoholic beverage, distilled, all\b.*/, "liquor"],
  [/^hot chocolate \/ cocoa/, "hot chocolate"],
  [/^rolls?, [^,]+, ([^,]+ bun)/, "$1"],
  [/^(wine|coffee|tortillas), (table|brewed|ready-to-bake or -fry), /, "$1, "],
  [/^(peppers), (?:sweet|bell), (green|red|yellow)|^(tomatoes), red/, "$1$3, $2"],
  [/^pepper, red or cayenne/, "cayenne pepper"],
  [/^rice, fried/, "fried rice"],
  [/^margarine-like.*/, "margarine spread"],
  [/^(carambola|starfruit)/, "star fruit"],
  [/^catsup/, "ketchup"],
  [/\d+" | topping(?=,)/g, ""],
];

function clausesOf(shown: string): string[] {
  const unbranded = shown
    .replace(/, (made|prepared|from|for|without) [^,;]*/g, "")
    .replace(ASIDE, "")
    .split(/[,;] ?/)
    .filter((clause) => !BRAND.test(clause))
    .join(", ")
    .toLowerCase();
  const clauses = SYNONYMS.reduce(
    (text, [term, said]) => text.replace(term, said),
    unbranded,
  ).split(", ");
  const start = clauses.findIndex((clause, index) => {
    const next = clauses[index + 1];
    const isNextAFood =
      next && !isOnlyDescriptive(next) && !KIND.test(next) && !/[^e]ed$/.test(next);
    return !SHELF.test(clause) || !isNextAFood;
  });
  return clauses.slice(start);
}

const firstMatch = (pattern: RegExp, clauses: string[]): string | undefined =>
  clauses.map((clause) => pattern.exec(clause)?.[0]).find(Boolean);

const firstChoice = (clause: string): string => clause.replace(/( or |\/).*/, "");

const isOnlyDescriptive = (clause: string): boolean =>
  (TREATMENT.test(clause) && !STANDS_ALONE.test(clause)) ||
  PREPARATION.test(clause) ||
  LIKENESS.test(clause);

/** "Beef, rice, and vegetables" is not "the beef". */
const listsFoods = ([head = "", second = "", ...rest]: string[]): boolean =>
  !head.includes(" with ") &&
  !SAID_LAST.test(head) &&
  !isOnlyDescriptive(second) &&
  !second.includes(" with ") &&
  (/^and /.test(rest[0] ?? "") ||
    (/^and /.test(rest[1] ?? "") && !/\bwith\b/.test(rest[0] ?? "")) ||
    /^(?!flesh|meat|lean|light|beef|pork|white|brown)\w+ and \w+s$/.test(second));

const singular = (head: string): string =>
  head
    .replace(/^candies$/, "candy")
    .replace(/^(sugar|syrup|pudding|ice cream|frosting|cereal)s$/, "$1");

/** "Soup, tomato" is tomato soup. */
function withKindFirst(head: string, clause = ""): string {
  const kind = firstChoice(clause.replace(/ (with|in) .*/, ""));
  if (!PLAIN_WORDS.test(kind) || isOnlyDescriptive(kind)) return head;
  return STANDS_ALONE.test(kind) || kind.includes(head) ? kind : `${kind} ${head}`;
}

function nounOf([head = "", ...rest]: string[]): string {
  const cured = rest[0] === "cured" && CURED_MEAT.exec(rest[1] ?? "");
  if (cured) return cured[0];
  const cut = rest.map((clause) => CUT.exec(clause)?.slice(1).find(Boolean)).find(Boolean);
  const isSaidLast = SAID_LAST.test(head) && !/^(crumbs|stuffing|skin|leaves)$/.test(cut ?? "");
  if (isSaidLast) return withKindFirst(singular(head), rest[0]);
  if (cut && !head.includes(" ") && head !== cut) return `${head} ${cut}`;
  const kind = rest.find((clause) => (head === "milk" ? KIND_OF_MILK : KIND).test(clause));
  return kind && !head.includes(" ") ? `${kind} ${head}` : head;
}

function adjectiveOf(noun: string, clauses: string[]): string | undefined {
  const likeness = clauses.find((clause) => LIKENESS.test(clause));
  if (likeness || noun.split(" ").length > 2) return likeness;
  const preparation = firstMatch(PREPARATION, clauses);
  if (preparation === "boiled" && !BOILED_BY_CHOICE.test(noun)) return undefined;
  return preparation && !noun.includes(preparation.replace(/ed$/, "")) ? preparation : undefined;
}

/** A spoon of coffee powder is not a spoon of coffee. */
function unmadeForm(shown: string, noun: string, clauses: string[]): string | undefined {
  const form = firstMatch(/\b(powder|mix|concentrate)$/, clauses);
  const isMade = /(?<!not )\b(made|prepared|reconstituted)\b/.test(shown);
  return form && !isMade && !/powder|mix|concentrate/.test(noun) ? form : undefined;
}

/** A name on screen as it would be said, or null where a short name would mislead. */
export const everydayWords: (shown: string) => string | null = memoize((shown: string) => {
  const clauses = clausesOf(shown);
  const [head = "", ...rest] = clauses;
  const isAdjective = /^(with .*|no .*|\S*[^e ]ed)$/.test(head);
  const isNamedByBrand =
    BRANDED_PRODUCT.test(shown) ||
    (BRAND.test(shown) && (isOnlyDescriptive(head) || KIND.test(head)));
  if (isAdjective || isNamedByBrand || listsFoods(clauses)) return null;

  const noun = nounOf(clauses);
  const form = unmadeForm(shown, noun, rest);
  const words = compact([
    adjectiveOf(noun, rest),
    form ? `${noun.replace(/(?<=o)es$|(?<=[^s])s$/, "")} ${form}` : noun,
    !noun.includes(" with ") && rest.find((clause) => ADDITION.test(clause)),
  ]).join(" ");
  const isSayable = PLAIN_WORDS.test(words) && words.split(" ").length <= MOST_WORDS;
  return isSayable ? words.replace(PROPER_WORD, (word) => startCase(word)) : null;
});
