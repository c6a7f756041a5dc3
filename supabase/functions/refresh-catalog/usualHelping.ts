/** Chooses a food's default: what an adult usually has, in a measure they would use. */

import { minBy, round } from "es-toolkit";
import type { Portion } from "../_shared/foodShapes.ts";
import { type Measure, MEASURES } from "../_shared/unitTable.ts";
import type { Consistency } from "./liquids.ts";
import { measureOf } from "./volumes.ts";

/** Measures that nobody eats as one helping. */
const NO_HELPING =
  /guideline|(surface|cubic|linear) inch|yields|\b(dry|raw|unpopped)\b.*yield|\b(lb|quart|gallon)\b|(with|cup) ice/i;
/** Children's sizes, outsizes, varieties and brands. */
const UNUSUAL =
  /juice box|school|fun[ /]|child|kid|baby|mini|bite|cocktail|cracker-size|snack-size|extra|king|sharing|personal|crust not|crushed|crumbs|(grape|plum) tomato|\b(?!NFS|NS\b|English)[A-Z]/;
const OFF_SIZE = /\b(small|large|thin|thick)\b(?! single)/;
const PACKAGING = /\b(container|package|packet|bag|box|pouch|can|bottle|tub|jar|serving|order)\b/;
const EATEN_BY_THE_FEW = /\b(cracker|cookie|nugget|wafer)$/;

const COUNTS: Partial<Record<Measure, number[]>> = {
  cup: [1, 0.5, 0.25, 0.75],
  tbsp: [1, 2],
  tsp: [1, 2],
  oz: [1, 2, 3, 4],
};
/** What counts against a helping, on the scale of the logarithm of its weight: 0.35 is 40% too heavy. */
const AGAINST = { several: 0.35, offSize: 0.3, packaging: 0.15, unusual: 0.6, unlisted: 0.45 };
/** Leaves and puffed snacks are lighter than this, and are eaten by the whole cup. */
const LIGHTEST_SPLIT_CUP_G = 50;
const LIGHTEST_SPOONED_CUP_G = 100;
const HEAVIEST_GARNISH_G = 5;
const HEAVIEST_COUNTED_PIECE_G = 125;
const GLASS_FL_OZ = 8;

export const isUnusual = (label: string): boolean => UNUSUAL.test(label.replace(/\(.*/, ""));

const times = (count: number, { label, grams }: Portion): Portion => ({
  label: label.replace(/^1 /, `${count} `),
  grams: count === 1 ? grams : round(count * grams, 4),
});

const spoonOf = (cup: Portion, spoon: Measure): Portion => ({
  label: `1 ${spoon}`,
  grams: round((cup.grams * MEASURES[spoon].size) / MEASURES.cup.size, 4),
});

const isOneCup = (portion: Portion): boolean =>
  measureOf(portion) === "cup" && portion.label.startsWith("1 ");

function countsOf(portion: Portion): number[] {
  const { label, grams } = portion;
  const measure = measureOf(portion);
  if (!/^1 \D/.test(label) || (measure === "cup" && grams < LIGHTEST_SPLIT_CUP_G)) return [1];
  if (measure) return COUNTS[measure] ?? [1];
  if (EATEN_BY_THE_FEW.test(label)) return [1, 2, 3, 4, 5, 6];
  return PACKAGING.test(label) || grams > HEAVIEST_COUNTED_PIECE_G ? [1] : [1, 2, 3];
}

const oddness = ({ label }: Portion): number =>
  Number(OFF_SIZE.test(label) && !label.includes("regular")) * AGAINST.offSize +
  Number(PACKAGING.test(label)) * AGAINST.packaging +
  Number(isUnusual(label)) * AGAINST.unusual;

function nearestHelping(portions: Portion[], typicalG: number): Portion | undefined {
  const cup = portions.find(isOneCup);
  // USDA's typical weight of salad leaves counts the leaf in a sandwich too.
  const isSalad =
    cup &&
    cup.grams < LIGHTEST_SPLIT_CUP_G &&
    typicalG > cup.grams / 3 &&
    typicalG < cup.grams * 0.6;
  if (isSalad) return cup;
  const isSpooned = cup && (cup.grams >= LIGHTEST_SPOONED_CUP_G || typicalG <= HEAVIEST_GARNISH_G);
  const unlisted = [
    ...(isSpooned ? [spoonOf(cup, "tbsp"), spoonOf(cup, "tsp")] : []),
    { label: "1 oz", grams: MEASURES.oz.size },
  ].filter((extra) => !portions.some((portion) => measureOf(portion) === measureOf(extra)));
  const helpings = [...portions, ...unlisted].flatMap((portion) =>
    countsOf(portion).map((count) => ({
      helping: times(count, portion),
      misfit:
        Math.abs(Math.log((count * portion.grams) / typicalG)) +
        oddness(portion) +
        Number(count !== 1) * AGAINST.several +
        Number(unlisted.includes(portion)) * AGAINST.unlisted,
    })),
  );
  return minBy(helpings, ({ misfit }) => misfit)?.helping;
}

/** A drink comes in an adult's cup, can or glass near its typical weight, or else in fluid ounces. */
function usualDrink(portions: Portion[], typicalG: number, ounce: Portion): Portion {
  const vessels = portions.filter(
    ({ label, grams }) =>
      label !== ounce.label &&
      !isUnusual(label) &&
      grams >= typicalG / 1.5 &&
      grams <= typicalG * 1.25,
  );
  const vessel = minBy(vessels, ({ grams }) => Math.abs(grams - typicalG));
  if (vessel) return vessel;
  const ounces = Math.max(1, Math.round(typicalG / ounce.grams));
  const poured = times(ounces, { ...ounce, label: "1 fl oz" });
  return ounces === GLASS_FL_OZ ? { ...poured, label: `1 glass (${poured.label})` } : poured;
}

/** FNDDS gives the weight that people typically have. */
export function surveyHelping(named: Portion[], typicalG: number | undefined): Portion | undefined {
  const portions = named.filter(({ label }) => !NO_HELPING.test(label));
  if (!typicalG) return portions[0] ?? named[0];
  const ounce = portions.find(({ label }) => label.startsWith("1 fl oz"));
  return ounce && typicalG >= ounce.grams
    ? usualDrink(portions, typicalG, ounce)
    : nearestHelping(portions, typicalG);
}

const HEAVIEST_HELPING_G = 400;
const LIGHTEST_PIECE_G = 15;
const MEDIUM = /\bmedium\b/i;
/** Earlier kinds are more everyday. */
const EVERYDAY_KINDS = [/serving|\bRACC\b/i, /^3 oz/, MEDIUM];
const LAST_RESORT_KINDS = [/\bcups?\b/, /\b(tbsp|tablespoons?)\b/i, /\b(oz|tsp|teaspoons?)\b/];
const BULK = /^[\d.]+ (package|can|jar|box|bag|bunch|head|block|recipe|loaf|roast|dash)\b/i;
const TEASPOON = /\b(tsp|teaspoon)/;
/** Categories eaten by the spoon or the ounce, where a cup would be many helpings. */
const SMALL_HELPINGS: Record<string, RegExp> = {
  "Spices and Herbs": TEASPOON,
  "Fats and Oils": /\b(tbsp|tablespoon)/i,
  "Nut and Seed Products": /^1 oz|\btbsp/,
};
const SEASONING = /^(garlic|ginger root|chives|parsley|shallots),/i;
const SPOONED =
  /^(cheese(?!, (cottage|ricotta))|butter,|cream,|sour cream|honey\b|syrups?|sugars?|jams|jellies|molasses|catsup|peanut butter|sauce|gravy|pickle relish|mustard,)/i;

/** A cup of these goes into a recipe, not onto a plate. */
const BY_THE_SPOONFUL = /^(cocoa, dry|cornstarch)/i;
const DRIED_FRUIT = /^raisins|\b(dried|dehydrated)\b(?!.*stewed)/i;
const SIDE_DISH = /^(?!potato|sweet potato|artichoke|.*\bcob\b).*\b(cooked|canned)\b/i;

/** Half a cup, and not the whole stalk of broccoli that USDA weighed. */
function sideHelping(named: Portion[]): Portion | undefined {
  const cups = named.filter((portion) => measureOf(portion) === "cup");
  const cup = cups.find(({ label }) => !/mashed/.test(label)) ?? cups[0];
  return cup && isOneCup(cup) ? times(0.5, cup) : cup;
}

function everydayRank(portion: Portion, preferred: RegExp[]): number {
  const { label, grams } = portion;
  const isPiece = !measureOf(portion) && !BULK.test(label) && grams >= LIGHTEST_PIECE_G;
  const ranks = [
    ...preferred.map((kind) => kind.test(label)),
    MEDIUM.test(label) && grams >= LIGHTEST_PIECE_G,
    ...EVERYDAY_KINDS.map((kind) => kind.test(label)),
    isPiece && !/\b(small|extra|jumbo|thin|mini)/.test(label),
    ...LAST_RESORT_KINDS.map((kind) => kind.test(label)),
    true,
  ];
  return ranks.indexOf(true);
}

/** SR Legacy and Foundation give no typical weight, so the kind of portion decides. */
export function referenceHelping(
  named: Portion[],
  { name, category, consistency }: { name: string; category: string; consistency: Consistency },
): Portion | undefined {
  const isSide = consistency === "solid" && /^Vegetables/.test(category) && SIDE_DISH.test(name);
  const side = isSide ? sideHelping(named) : undefined;
  if (side) return side;
  const small = [
    BY_THE_SPOONFUL.test(name) ? /\btbsp/ : undefined,
    /^Fruits/.test(category) && DRIED_FRUIT.test(name) ? /\bcup/ : undefined,
    SEASONING.test(name) ? TEASPOON : undefined,
    SPOONED.test(name) ? /^[\d.]+ (oz|tbsp|tablespoon|tsp|slice)/i : undefined,
    consistency === "solid" ? SMALL_HELPINGS[category] : undefined,
  ].filter((kind) => kind !== undefined);
  const poured = consistency === "solid" ? [] : [/^[\d.]+ (cup|can or bottle|can$|jigger|serving)/];
  const helping = minBy(
    named.filter(
      ({ label, grams }) =>
        !NO_HELPING.test(label) && !/yield/i.test(label) && grams <= HEAVIEST_HELPING_G,
    ),
    (portion) => everydayRank(portion, [...small, ...poured]),
  );
  if (helping && small.length > 0 && isOneCup(helping))
    return category === "Fats and Oils" || BY_THE_SPOONFUL.test(name)
      ? spoonOf(helping, "tbsp")
      : times(0.25, helping);
  const isOneSip =
    helping?.label === "1 fl oz" &&
    /^(Beverages|Fruits|Dairy)/.test(category) &&
    consistency === "pourable";
  return isOneSip &&
    small.length === 0 &&
    !/^(alcoholic|lemon juice|lime juice)|espresso/i.test(name)
    ? times(GLASS_FL_OZ, helping)
    : helping;
}
