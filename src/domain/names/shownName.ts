import { memoize, upperFirst } from "es-toolkit";
import { isUsdaNamed, type Named } from "./named";

/** What USDA writes to file a food or to say what it does not know, each with what is left of it. */
const FILING_WORDS: [RegExp, string][] = [
  [/\s{2,}|, (?=\()/g, " "],
  [/ ?\(Includes foods for USDA's Food Distribution Program\)/i, ""],
  [/,? NS as to (fresh, smoked or cured|light, heavy, or half and half|[^,;]+)/g, ""],
  [/(,| or)? NFS\b|, not specified\b/g, ""],
  [/,? as ingredient.*|, for use (on|with) .*/, ""],
  [
    /, (all (grades|classes|types|areas|(commercial )?varieties)|(mixed|unspecified) species)\b/g,
    "",
  ],
  [/, (broilers? or fryers|year round average|composite of (trimmed retail )?cuts)\b/g, ""],
  [/, (generic|composite|from raw)(?=,|$)/g, ""],
  [/^(Milk|Cream)(.*), fluid(?=,|$)/, "$1$2"],
  [/^Eggs, Grade A, Large, egg /, "Egg, "],
  [/^Tomato products, canned, (\w+)/, "Tomato $1, canned"],
  [/\bseparable /g, ""],
  [/\bbaked, broiled, or roasted/, "baked or roasted"],
  [
    /\bcooked, (?=boiled|hard-boiled|roasted|broiled|braised|grilled|(pan-)?fried|baked|stewed)/,
    "",
  ],
  [/^Beverages, carbonated, /i, "Carbonated drink, "],
  [/^Alcoholic beverage, rice \(sake\)/, "Sake (rice wine)"],
  [/^(Nuts|Seeds), (?=[^,]*(nut|seed|almond|pecan|cashew|sesame))/, ""],
  [/^Snacks, corn-based/, "Corn snacks"],
  [/^(Beverages|Crustaceans|Mollusks|Leavening agents|Game meat|Spices|Snacks?), /, ""],
  [/^Alcoholic beverages?, (?!distilled|malt)/i, ""],
  [/, NFSMI Recipe.*| from item \d+|, all$|,$/, ""],
];

/** A USDA description without its filing words. Every word that changes the food stays. */
const withoutFilingWords: (description: string) => string = memoize((description: string) =>
  upperFirst(
    FILING_WORDS.reduce((text, [words, kept]) => text.replace(words, kept), description).trim(),
  ),
);

/** The name on screen. What the user named is never touched. */
export const shownName = (named: Named): string =>
  isUsdaNamed(named) ? withoutFilingWords(named.name) : named.name;
