import { minBy, round, sortBy, uniqBy } from "es-toolkit";
import type { FoodFacts, Portion } from "../_shared/foodShapes.ts";
import type { Consistency } from "./liquids.ts";
import type { UsdaDetails, UsdaFood } from "./usdaShapes.ts";

type Serving = Pick<FoodFacts, "servingG" | "servingLabel" | "portions" | "density">;

const MOST_PORTIONS = 5;
const BY_WEIGHT: Portion = { label: "100 g", grams: 100 };
const TYPICAL_WEIGHT = "Quantity not specified";
const HEAVIEST_HELPING_G = 400;

/** Measures that nobody eats as one helping. */
const ODD = /guideline|(surface|cubic|linear) inch|yield|\b(lb|quart|gallon)\b|with ice/i;
const NO_MEASURE_OF_VOLUME = /with ice|guideline|yield|whipped|dry|amount to make/i;
const VOLUME = /^([\d.]+) (fl oz|cup|tbsp|tablespoon|quart)\b/;
const STATED_OUNCES = /([\d.]+) (fl oz)/;
const ML_PER: Record<string, number> = {
  "fl oz": 29.5735,
  cup: 236.588,
  tbsp: 14.787,
  tablespoon: 14.787,
  quart: 946.353,
};
const PLAUSIBLE_DENSITY = { pourable: [0.7, 1.3], frozen: [0.4, 1.3] } as const;

/** SR Legacy and Foundation give no typical weight, so the kind of portion decides: earlier is more everyday. */
const EVERYDAY_KINDS = [/\bmedium\b/i, /serving|\bRACC\b/i, /^3 oz/];
const LAST_RESORT_KINDS = [/\bcups?\b/, /\b(tbsp|tablespoons?)\b/i, /\b(oz|tsp|teaspoons?)\b/];
const BULK =
  /^[\d.]+ (cups?|tbsp|tablespoons?|tsp|teaspoons?|(fl )?oz|package|can|jar|box|bag|bunch|head|block|recipe|pint|loaf|roast|dash)\b/i;
const LIGHTEST_PIECE_G = 15;
/** Categories eaten by the spoon or the ounce, where a cup would be many helpings. */
const SMALL_HELPINGS: Record<string, RegExp> = {
  "Spices and Herbs": /\b(tsp|teaspoon)/,
  "Fats and Oils": /\b(tbsp|tablespoon)/i,
  "Nut and Seed Products": /^1 oz|\btbsp/,
};
const SPOONED =
  /^(cheese(?!, (cottage|ricotta))|butter,|cream,|sour cream|honey|syrups?|sugars?|jams|jellies|molasses|catsup|peanut butter|sauce|pickle relish|mustard,)/i;

function densityOf(portions: Portion[], consistency: Consistency): number | null {
  if (consistency === "solid") return null;
  const [least, most] = PLAUSIBLE_DENSITY[consistency];
  const measured = portions.flatMap(({ label, grams }) => {
    const [, amount, unit = ""] = STATED_OUNCES.exec(label) ?? VOLUME.exec(label) ?? [];
    const density = grams / (Number(amount) * (ML_PER[unit] ?? NaN));
    return density >= least && density <= most && !NO_MEASURE_OF_VOLUME.test(label)
      ? [round(density, 4)]
      : [];
  });
  return measured[0] ?? (consistency === "pourable" ? 1 : null);
}

function servingOf(
  all: Portion[],
  everyday: Portion | undefined,
  consistency: Consistency,
): Serving {
  const serving = everyday ?? BY_WEIGHT;
  // Of more than fit, keep plain sizes before outsizes and odd measures.
  const others = sortBy(all, [
    ({ label }) => Number(ODD.test(label)),
    ({ label }) => Number(/extra|NLEA/.test(label)),
  ]);
  const portions = uniqBy(everyday ? [everyday, ...others] : others, ({ label }) => label);
  return {
    servingG: serving.grams,
    servingLabel: serving.label,
    portions: portions.slice(0, MOST_PORTIONS),
    density: densityOf(all, consistency),
  };
}

/** One berry or one fluid ounce can be nearest, yet would show a fraction of what people have. */
function nearestHelping(portions: Portion[], typicalG: number): Portion | undefined {
  const distance = ({ grams }: Portion): number => Math.abs(grams - typicalG);
  const comparable = portions.filter(({ grams }) => grams >= typicalG / 4 && grams <= typicalG * 3);
  const nearest = minBy(comparable.length > 0 ? comparable : portions, distance);
  if (!nearest?.label.startsWith("1 fl oz") || nearest.grams > typicalG) return nearest;
  const ounces = Math.round(typicalG / nearest.grams);
  return {
    label: nearest.label.replace("1", String(ounces)),
    grams: round(nearest.grams * ounces, 2),
  };
}

/** FNDDS: the named portion nearest to the typical weight. */
export function surveyServing(
  measures: UsdaFood["foodMeasures"],
  consistency: Consistency,
): Serving {
  const weighed = sortBy(measures, [({ rank }) => rank ?? 0])
    .map((measure) => ({ label: measure.disseminationText, grams: measure.gramWeight ?? 0 }))
    .filter(({ label, grams }) => label && grams > 0);
  const typical = weighed.find(({ label }) => label === TYPICAL_WEIGHT);
  const named = weighed.filter(({ label }) => label !== TYPICAL_WEIGHT);
  const ordinary = named.filter(({ label }) => !ODD.test(label));
  const choices = ordinary.length > 0 ? ordinary : named;
  return servingOf(
    named,
    typical ? nearestHelping(choices, typical.grams) : choices[0],
    consistency,
  );
}

function labelOf({
  amount,
  measureUnit,
  modifier,
  portionDescription,
}: UsdaDetails["foodPortions"][number]): string {
  const unit = measureUnit?.name.replace("undetermined", "").replace("RACC", "serving");
  return `${amount} ${[unit, portionDescription, modifier].filter(Boolean).join(", ") || "portion"}`;
}

function everydayRank({ label, grams }: Portion, preferred: RegExp[]): number {
  const isPiece = !BULK.test(label) && grams >= LIGHTEST_PIECE_G;
  const ranks = [
    ...[...preferred, ...EVERYDAY_KINDS].map((kind) => kind.test(label)),
    isPiece && !/\b(small|extra|jumbo|thin|mini)/.test(label),
    ...LAST_RESORT_KINDS.map((kind) => kind.test(label)),
    true,
  ];
  return ranks.indexOf(true);
}

/** SR Legacy and Foundation, whose first portion is often odd: for a banana, a mashed cup. */
export function referenceServing(
  foodPortions: UsdaDetails["foodPortions"],
  food: { name: string; category: string; consistency: Consistency },
): Serving {
  const named = sortBy(foodPortions, [({ sequenceNumber }) => sequenceNumber ?? 0])
    .filter(({ amount, gramWeight }) => amount && gramWeight)
    .map((portion) => ({ label: labelOf(portion), grams: portion.gramWeight ?? 0 }));
  const preferred = [
    SPOONED.test(food.name) ? /^[\d.]+ (oz|tbsp|tablespoon|tsp|slice)/i : undefined,
    food.consistency === "solid"
      ? SMALL_HELPINGS[food.category]
      : /^[\d.]+ (cup|can or bottle|can$|jigger|serving)/,
  ].filter((kind) => kind !== undefined);
  const helpings = named.filter(
    ({ label, grams }) => !ODD.test(label) && grams <= HEAVIEST_HELPING_G,
  );
  return servingOf(
    named,
    minBy(helpings, (portion) => everydayRank(portion, preferred)),
    food.consistency,
  );
}
