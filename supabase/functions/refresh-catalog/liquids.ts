/** Decides what a kidney diet counts as fluid: whatever is liquid at room temperature. */

export type Consistency = "solid" | "pourable" | "frozen";

interface Described {
  name: string;
  category: string;
  /** FNDDS's category number; SR Legacy and Foundation have none. */
  wweia: number | null;
  waterMl: number | null;
}

const LEAST_WATER_IN_A_DRINK = 65;
const LEAST_WATER_IN_A_LIQUEUR_OR_CREAM = 25;

const WWEIA_POURABLE: [number, number][] = [
  [1002, 1402], // milk and dairy drinks
  [1902, 1902], // plant milk
  [3804, 3808], // soups
  [7000, 7999], // beverages
  [9202, 9602], // baby juice, water and formula
];
const WWEIA_FROZEN = [5802, 5806];
const WWEIA_ALCOHOL: [number, number] = [7500, 7599];

const UNDILUTED = /\b(powder(ed)?|dry|dried|dehydrated|condensed|concentrated?|cubes?|granules)\b/;
const DILUTED =
  /\b(prepared|(?<!not )reconstituted|diluted|made with|from (frozen )?concentrate|ready.to.(drink|serve|feed))\b/;
const RICH_LIQUID =
  /^alcoholic bev|^cream, (fluid|heavy|light|half|ns )|creamer|^cream substitute.*liquid/;
const FROZEN_DESSERT =
  /^(light |fat free )?ice creams?\b(?! cones| cake| pie)|^(sherbet|frozen (yogurt|novelt)|gelatin dessert|yogurt, frozen|milk dessert)|^(fast foods|mcdonald's).*(sundae|ice cream|soft.serve|mcflurry)/;
const SOLID_DESPITE_CATEGORY = /^yokan|\bsyrup$/;

const LIQUID_ANYWHERE =
  /^(soup|broth|(\w+ |white sauce or )?gravy)\b|^[^,]*\bgumbo\b|^(lemon|lime) juice|^yogurt, liquid|^(butter)?milk,|^cream, (fluid|heavy|light|half|ns )|^coffee creamer/;
const JUICE = /^[^,]*\b(juice|nectar)\b/;
const LIQUID_BY_CATEGORY: Record<string, RegExp> = {
  Beverages: /./,
  "Soups, Sauces, and Gravies": /^(?!sauce|gravy|dip).*\b(soup|broth|chowder)\b/,
  "Dairy and Egg Products":
    /^(milk (shakes|substitutes)|kefir|eggnog|whey.*fluid|cream substitute.*liquid)/,
  "Fruits and Fruit Juices": JUICE,
  "Vegetables and Vegetable Products": JUICE,
  "Legumes and Legume Products": /^(?!.*yogurt).*(soy ?milk|^silk)/,
  "Nut and Seed Products": /coconut (milk|water)/,
  "Finfish and Shellfish Products": /canned, liquid$/,
  "Baby Foods":
    /formula|^toddler drink|^fluid replacement|^babyfood, (water|beverage|[^,]*\bjuice\b(?! treats))|soup/,
  "Fast Foods": /\b(shake|smoothie)\b/,
  "Restaurant Foods": /\bsoup\b/,
  "American Indian/Alaska Native Foods": /\b(soup|beverage)\b|^tea,/,
};

const isWithin = (value: number | null, [from, to]: [number, number]): boolean =>
  value !== null && value >= from && value <= to;

export function consistencyOf({ category, wweia, waterMl, ...food }: Described): Consistency {
  const name = food.name.toLowerCase();
  if (SOLID_DESPITE_CATEGORY.test(name) && (waterMl ?? 0) < 70) return "solid";
  if (UNDILUTED.test(name) && !DILUTED.test(name) && !/\bwine\b/.test(name)) return "solid";
  if (wweia === null ? FROZEN_DESSERT.test(name) : WWEIA_FROZEN.includes(wweia)) return "frozen";

  const isFiledAsLiquid =
    WWEIA_POURABLE.some((range) => isWithin(wweia, range)) ||
    LIQUID_ANYWHERE.test(name) ||
    LIQUID_BY_CATEGORY[category]?.test(name);
  if (!isFiledAsLiquid) return "solid";

  // Some powders do not say so; their water gives them away.
  const isRich = RICH_LIQUID.test(name) || isWithin(wweia, WWEIA_ALCOHOL);
  const leastWater = isRich ? LEAST_WATER_IN_A_LIQUEUR_OR_CREAM : LEAST_WATER_IN_A_DRINK;
  return waterMl === null || waterMl >= leastWater ? "pourable" : "solid";
}
