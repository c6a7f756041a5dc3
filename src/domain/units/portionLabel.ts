import { compact, memoize } from "es-toolkit";
import pluralize from "pluralize";
import { type Measure, MEASURE_PATTERN, measureSpelled } from "@shared/unitTable";

/** What a label such as "2 large slices, toasted (4" long)" says. */
export interface PortionLabel {
  /** 2 */
  count: number;
  /** "1 large slice, toasted (4" long)" */
  ofOne: string;
  /** "large slice" */
  one: string;
  /** "large slices" */
  readonly many: string;
  /** ", toasted" */
  note: string;
  /** "slice", and any alternatives to it. None where the label gives only a size. */
  nouns: string[];
  /** Every word up to the noun, in lower case. */
  words: string[];
  /** Set where the noun is a unit of the table. */
  measure?: Measure;
  /** It is that unit and says nothing more. */
  isBare: boolean;
}

pluralize.addSingularRule(/(us|quiche|kolache|brioche|mousse|rutabaga)s?$/i, "$1");

// The library tries its rules one by one, which is slow without a JIT.
const singularOnce = memoize((word: string) => pluralize.singular(word));

export const singular = (word: string): string => (word.endsWith("s") ? singularOnce(word) : word);

export const plural: (word: string) => string = memoize((word: string) =>
  pluralize.plural(singular(word)),
);

/** USDA's shorthand, and labels that earlier entries hold, as a count followed by a name. */
const REWRITES: [RegExp, string][] = [
  [/\s+/g, " "],
  [/^one |^1-(?=\d ring)/, "1 "],
  [/^[^a-z]+ (g|mL)$/, "1 serving ($&)"],
  [/^1 (\S+" dia)\b/, "1 piece ($1)"],
  [/^1 (?!.*bite)[^,]* size$/, "$& pack"],
  [/^Guideline amount|^Topping(?= per)|^Quantity not specified/, "1 helping"],
  [/^(Juice|Skin|Topping) (?:of|from) (1 [^(]*[^( ])/, "$2, $1 only"],
  [/^(\d+ inch|\d+") (\w+)/, "1 $2 ($1)"],
  [/^1 ([\d.]+[ -](?:fl oz|oz|calorie|inch|ring)) ([^,(]*[^,( ])/, "1 $2 ($1)"],
  [/,? \(?(NFS|NLEA|NS as to [^,)]*|any size|no ice)\)?(?=$|,| \()|NLEA (?=serving)/gi, ""],
  [/^(1 \w+), (\w+), or /, "$1 or $2 or "],
  [/ \(with ice\)/, " with ice"],
  [/^(1 oz),? yields$/, "$1, raw"],
  [/,? yields?(?= \(|$)|bite size\/(?=nugget)/, ""],
  [/^(\S+) each,? (?=[a-z])/, "$1 "],
  [/^(\S+) each\b/, "$1 item"],
  [/\b([a-z]+|\d+ fl oz),? \1\b/, "$1"],
  [/^1 serving,? \(?(?:about )?([\d./]+ (?:cups?|tbsp|tsp|fl oz|fluid oz))\)?$/i, "$1"],
];

const COUNTED = /^(\d*\.?\d+)(?:\/(\d+))? (.+)/;
const LEADING_MEASURE = new RegExp(`^(${MEASURE_PATTERN})(?![\\w'-])`, "i");
const ASIDE = / ?\((?:[^()]|\([^()]*\))*\)?/g;
/** Where a name ends and remarks on it begin. */
const REMARK =
  /,| (?:with|without|of|in|on|from|per|if|as|for|and|filled|yields?)\b|(?<! or) [\d.]|$/i;
const SIZE =
  "(?:(?:extra|very)[ -])?(?:small|medium|regular|large|jumbo|thin|thick|tiny|mini|miniature|individual|cocktail|slider|griller)|(?:[a-z]+/)?[a-z]+[ -](?:size|length)";
const SIZE_CHOICE = new RegExp(`^(${SIZE})(?:(?: or | ?/ ?)(?:${SIZE}|6"))*(?= |$)`, "i");
const DESCRIBES =
  /^(small|medium|regular|large|jumbo|thin|thick|mini|miniature|individual|extra|size|whole|raw|dry|frozen|oval|boneless|or|\w{2,}[^e]ed)$/i;
/** SR Legacy puts these first and runs on without a comma: "jar Gerber Second Food". */
const LEADING_NOUN =
  /^(serving|jar|bottle|can|container|package|packet|envelope|scoop|slice|piece|bar|item|roast|leaf|cookie|cracker|drumstick|thigh|wing|back|breast(?! quarter)|leg(?! quarter))s?(?= (?!or |\/))/i;
const ALTERNATIVES = /(?:[^ /]+(?: or | ?\/ ?))*[^ /]+$/;

/** Splits after the noun that takes the plural. */
function nameIn(text: string): string {
  const phrase = text.slice(0, text.search(REMARK));
  const leading = LEADING_MEASURE.exec(phrase) ?? LEADING_NOUN.exec(phrase);
  if (leading) return leading[0];
  const words = phrase.split(" ");
  const nounAt = words.findLastIndex((word) => !DESCRIBES.test(word));
  const isOnlySize =
    nounAt < 0 || SIZE_CHOICE.exec(phrase)?.[0] === phrase || phrase.endsWith(" size");
  return isOnlySize ? phrase : words.slice(0, nounAt + 1).join(" ");
}

/** "small or thin slice" is a small slice, and "medium or regular slice" just a slice. */
const withOneSize = (name: string): string =>
  name
    .replace(SIZE_CHOICE, (choice, first: string) =>
      /regular/.test(choice) && choice !== name ? "" : first,
    )
    .trim();

const nounsIn = (name: string): string[] =>
  (ALTERNATIVES.exec(name)?.[0].split(/ or | ?\/ ?/) ?? []).filter(
    (word) => /^[a-z-]+$/i.test(word) && !DESCRIBES.test(word),
  );

export const readLabel: (label: string) => PortionLabel = memoize((label: string) => {
  const text = REWRITES.reduce((soFar, [from, to]) => soFar.replace(from, to), label).trim();
  const [, above = 1, below = 1, rest = text] = COUNTED.exec(text) ?? [];
  const count = Number(above) / Number(below) || 1;
  const outsideBrackets = rest.replace(ASIDE, "").trim() || "portion";
  const written = nameIn(outsideBrackets);
  const measure = measureSpelled(written);
  const name = measure ?? withOneSize(written);
  const nouns = nounsIn(name);
  const inflected = (inflect: (noun: string) => string): string =>
    nouns.length > 0 ? name.replace(ALTERNATIVES, nouns.map(inflect).join(" or ")) : name;
  const isAbbreviation = measure !== undefined && !/^(cup|pint|quart|gallon)$/.test(measure);

  // Figures describe one portion, so they would mislead beside any other count.
  const remarks = compact(
    outsideBrackets
      .slice(written.length)
      .split(",")
      .map((remark) =>
        /\d/.test(remark) ? "" : remark.trim().replace(/^\w+ only$/, (only) => only.toLowerCase()),
      ),
  )
    .join(", ")
    .replace(/^ice$/, "of ice");
  return {
    count,
    ofOne: `1 ${
      count > 1
        ? rest.replace(
            written,
            written.replace(/\S+$/, (noun) => singular(noun)),
          )
        : rest
    }`,
    one: count > 1 && !measure ? inflected(singular) : inflected(String),
    get many() {
      return isAbbreviation ? name : inflected(plural);
    },
    note: remarks && `${` ${remarks}`.search(REMARK) === 0 ? "" : ","} ${remarks}`,
    nouns: nouns.map((noun) => singular(noun.toLowerCase())),
    words: (written.toLowerCase().match(/(?:extra[ -])?[a-z]+/g) ?? []).map((word) =>
      singular(word.replace("-", " ")),
    ),
    measure,
    isBare: measure !== undefined && written === rest,
  };
});
