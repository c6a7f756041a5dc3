/** Decides whether USDA's answer is too poor to publish. */

import type { FoodFacts, Nutrients } from "../_shared/foodShapes.ts";
import { lastingId } from "./stagedFood.ts";
import { DATA_TYPES, type DataType } from "./usdaShapes.ts";

const NUTRIENT_NAMES: Record<keyof Nutrients, string> = {
  kcal: "calories",
  proteinG: "protein",
  sodiumMg: "sodium",
  potassiumMg: "potassium",
  phosphorusMg: "phosphorus",
  waterMl: "water",
};
const SUBJECT_NAMES = {
  ...NUTRIENT_NAMES,
  portions: "portions",
  recipes: "recipe",
  meals: "ready-made meal",
  drinks: "counted fluid",
};

type Subject = keyof typeof SUBJECT_NAMES | "foods";

/** What `compare_catalog_draft` gives. */
export interface Comparison {
  /** No refresh has finished on this database. */
  isFirst: boolean;
  counts: { prefix: string; subject: Subject; held: number; lost: number; drafted: number }[];
}

/** Under the share of FNDDS that one page holds. */
const TOLERATED_SHARE = 0.03;
/** In a small group, an ordinary correction would pass that share. */
const TOLERATED_FOODS = 2;
/** Fewer could all lack a nutrient by chance. */
const LEAST_TELLING_PAGE = 20;

/**
 * How many foods have each subject in full in FNDDS 2021-2023, SR Legacy and Foundation of April 2025.
 * A first run has no whole catalog to be compared with, so it is compared with these.
 */
const KNOWN_RELEASES: Record<DataType, Partial<Record<Subject, number>>> = {
  "Survey (FNDDS)": {
    foods: 5432,
    kcal: 5403,
    proteinG: 5247,
    sodiumMg: 5365,
    potassiumMg: 5389,
    phosphorusMg: 5312,
    waterMl: 5413,
    portions: 5395,
    recipes: 3571,
    meals: 1510,
    drinks: 788,
  },
  "SR Legacy": {
    foods: 7793,
    kcal: 7756,
    proteinG: 7460,
    sodiumMg: 7515,
    potassiumMg: 7376,
    phosphorusMg: 7245,
    waterMl: 7701,
    portions: 7525,
    drinks: 780,
  },
  Foundation: {
    foods: 340,
    kcal: 299,
    proteinG: 325,
    sodiumMg: 250,
    potassiumMg: 327,
    phosphorusMg: 324,
    waterMl: 315,
    portions: 85,
    drinks: 23,
  },
};

const isTooMany = (lost: number, held: number): boolean =>
  lost > Math.max(TOLERATED_FOODS, held * TOLERATED_SHARE);

const figure = (count: number): string => count.toLocaleString("en-US");

function lossOf({ isFirst, counts }: Comparison, dataType: DataType, subject: Subject): string[] {
  const { held, lost, drafted } = counts.find(
    (count) => count.subject === subject && lastingId(dataType, "").startsWith(count.prefix),
  ) ?? { held: 0, lost: 0, drafted: 0 };
  const expected = isFirst ? (KNOWN_RELEASES[dataType][subject] ?? 0) : 0;
  const [having, losing] =
    subject === "foods"
      ? ["came", "would go"]
      : [`came with their ${SUBJECT_NAMES[subject]}`, `would lose their ${SUBJECT_NAMES[subject]}`];
  if (isTooMany(expected - drafted, expected))
    return [`${dataType}: ${figure(drafted)} foods ${having}, of about ${figure(expected)}.`];
  return isTooMany(lost, held)
    ? [`${dataType}: ${figure(lost)} of ${figure(held)} foods ${losing}.`]
    : [];
}

/** A sentence for each loss that is too great. Foods that go take their values along, which needs no saying. */
export const lossesIn = (comparison: Comparison): string[] =>
  DATA_TYPES.flatMap((dataType) => {
    const ofFoods = lossOf(comparison, dataType, "foods");
    if (ofFoods.length > 0) return ofFoods;
    const subjects = Object.keys(SUBJECT_NAMES) as Subject[];
    return subjects.flatMap((subject) => lossOf(comparison, dataType, subject));
  });

/** A short last page is too small a share to count as a loss, so each page is looked at alone too. */
export const nutrientsMissingFrom = (page: FoodFacts[]): string[] =>
  page.length < LEAST_TELLING_PAGE
    ? []
    : (Object.keys(NUTRIENT_NAMES) as (keyof Nutrients)[])
        .filter((key) => page.every(({ per100 }) => !per100[key]))
        .map((key) => NUTRIENT_NAMES[key]);
