/** The words that people use for amounts, other than the units of the table. */

const list = (words: string): string[] => words.trim().split(/\s+/);

const UP_TO_TWENTY = list(`one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`);
const TENS = list("thirty forty fifty sixty seventy eighty ninety");

export const NUMBER_WORDS = new Map([
  ...UP_TO_TWENTY.map((word, index): [string, number] => [word, index + 1]),
  ...TENS.map((word, index): [string, number] => [word, 30 + index * 10]),
]);

/** These multiply what stands before them: "three quarters", "half a dozen". */
export const MULTIPLIERS = new Map(
  Object.entries({
    half: 1 / 2,
    third: 1 / 3,
    quarter: 1 / 4,
    fourth: 1 / 4,
    eighth: 1 / 8,
    couple: 2,
    pair: 2,
    few: 3,
    dozen: 12,
    hundred: 100,
  }),
);

/** Each size, and USDA's words for it. */
export const SIZES = new Map(
  Object.entries({
    "extra large": ["extra large", "jumbo"],
    "extra small": ["extra small", "miniature", "mini", "tiny"],
    xl: ["extra large", "jumbo"],
    jumbo: ["jumbo", "extra large"],
    large: ["large"],
    lg: ["large"],
    big: ["large"],
    venti: ["large"],
    tall: ["large"],
    generous: ["large"],
    heaped: ["large"],
    heaping: ["large"],
    rounded: ["large"],
    grande: ["medium"],
    medium: ["medium", "regular", "standard"],
    med: ["medium", "regular", "standard"],
    small: ["small"],
    sm: ["small"],
    little: ["small"],
    mini: ["mini", "miniature"],
    thin: ["thin"],
    thick: ["thick"],
    regular: ["regular", "medium", "standard"],
  }),
);

/** Elsewhere they say which food it is: "thin crust", "regular coffee". */
export const SIZES_OF_PORTIONS_ONLY = new Set(
  list("thin thick regular tall generous heaped heaping rounded"),
);

/** USDA's words for one whole item of whatever the food is. */
export const WHOLE_ITEM = new Set(list("fruit item unit nut berry kernel"));

/** Any word of a group can stand for another, the earlier ones first. */
const CUTS = [
  list("slice piece strip rasher wedge"),
  list("cube lump"),
  list("stalk rib stick spear"),
  list("fillet filet"),
  list("floweret floret"),
  list("pat knob"),
];
const CONTAINERS = [
  list("can tin"),
  list("packet package pack sachet pouch envelope bag"),
  list("container carton tub pot box"),
  list("shot jigger"),
  list("serving portion helping order side"),
  ["bottle"],
  ["jar"],
];
export const ALIKE = [...CUTS, ...CONTAINERS];
export const CONTAINER_WORDS = new Set(CONTAINERS.flat());

/** What stands for a word where the food has no portion of that name. */
export const OTHERWISE = new Map(
  Object.entries({
    square: ["piece"],
    chunk: ["cube", "piece"],
    ring: ["slice"],
    round: ["slice"],
    segment: ["section"],
    bar: ["pack"],
  }),
);

/** Cut or pulled from a food, so never the whole of it. */
export const PARTS = new Set(
  list("slice wedge ring chunk cube segment section spear stick ball floret leaf sprig"),
);

/** Words of a food's name that say what one of it is: a fish finger is a stick. */
export const COMES_AS = new Map(
  Object.entries({
    stick: "finger string",
    ear: "cob",
    bar: "snicker twix kat kitkat mar milky butterfinger musketeer",
  }).flatMap(([portion, words]) => list(words).map((word) => [word, portion])),
);

export const PORTION_WORDS = new Set([
  ...ALIKE.flat(),
  ...OTHERWISE.keys(),
  ...list(`leaf clove sprig head ear link patty sheet loaf block bunch sleeve drop bit bite mouthful
    glass mug sip plate bowl scoop ladle spoon spoonful dessertspoon handful
    splash dollop drizzle squeeze squirt glug smear scrape dab dash pinch sprinkle`),
]);

/** These mean an amount even with no number before them and no "of" after. */
export const STANDS_FOR_ONE = new Set(
  list("slice piece glass mug bowl can bottle scoop handful pinch dash spoonful serving"),
);

/** Foods whose names start with what looks like an amount. */
export const NAME_AT_START = new RegExp(
  `^(${[
    "(7|seven)[ -]?ups?",
    "half[ -]?(and|&|n|'n'?)?[ -]?half",
    "half[ -](caf+|caffeine|salt|fat|smoke|moon|sour)",
    "quarter[ -]?pounders?",
    "pound ?cakes?",
    "(\\d+|two|three|four|five|six|seven|nine|ten|twelve|fifteen)[ -](bean(?! burrito)|grain|layer|spice|seed|alarm|minute|hour)",
    "(3|4|5|three|four|five)[ -]cheese(?! (stick|slice|cube|cracker|curd|puff|sandwich))",
    "(3|three) musketeers?",
    "(1,?000|(one )?thousand) island",
    "100 grand",
    "\\d+[ -](cal(orie)?|proof|percent|per cent|pct|lean|inch|in 1)",
    "(one|two) (percent|per cent)",
    "[6-9]\\d ?[/ -] ?[0-3]?\\d",
    "a[ .-]?1",
    "00 flour",
    "cup[ -]?cakes?",
    "glass noodles?",
    "bottle gourd",
    "gram (flour|dal)",
    "(cube|strip|round|fill?et) (steaks?|roast)",
    "(fill?et|rib|round) of (beef|pork|lamb)",
    "fill?et[ -](mignons?|o'?[ -]fish)",
    "head ?cheese",
    "spoon ?bread",
    "pot (roast|pies?|stickers?|noodles?)",
    "rib[ -](eyes?|roast|steaks?|tips?)",
    "patty (melts?|pan)",
    "sheet cake",
    "wedge salad",
    "bite[ -]sized?",
    "side (salads?|pork)",
    "big (macs?|red(?= soda|$)|breakfast)",
    "mini[ -]wheats?",
    "jumbo oats?",
    "little (gems?|debbies?|caesars?|smokies|necks?)",
    "hundreds and thousands",
    "(small|medium|large)[ -](curd|grain|rare|well|roast|firm|cheddar|salsa|mouth)",
  ].join("|")})(?![a-z\\d])`,
  "i",
);

/** After a number this is a cup of them. */
export const NAME_WHEN_ALONE = /^cup[ -](o'?[ -]|a[ -])?(noodles?|soup)\b/i;

/** Foods whose names end with what looks like an amount. */
export const NAME_AT_END =
  /\b(milk,? [0-3](\.\d+)?|(omega|stage|step|no\.?|number|v|a|b|product|formula)[ -]\d+|[6-9]\d ?[/ -] ?[0-3]?\d|half( and | & | n |[ -])half|(steak|salsa|cheddar|roast|flour|over),? medium|\d (small |medium |large )?patt(y|ies)|00|(bell|nachos?) grande)$/i;
