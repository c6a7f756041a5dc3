import { groupBy, uniq, upperFirst } from "es-toolkit";
import { shownName } from "@/domain/names/shownName";
import { TOLERANCE } from "@/domain/numbers/fields";
import { countOf } from "@/domain/numbers/numberText";
import {
  type Nutrient,
  NUTRIENT_KEYS,
  type NutrientKey,
  NUTRIENTS,
} from "@/domain/nutrients/nutrientTable";
import { shareText } from "@/domain/nutrients/nutrientText";
import { isComplete } from "@/domain/nutrients/tally";
import { type Breakdown, sourcesBy } from "./breakdown";
import {
  entriesOf,
  ingredientSources,
  isAssumedSalt,
  isNearlyTheDish,
  sourcesInside,
  rankSources,
  type Source,
} from "./sources";
import { foodCountOf, listText, sourceWords } from "./sourceText";

/** Text with the words that deserve emphasis marked. */
export type Sentence = (string | { strong: string })[];

export const FIGURE_WITH_UNIT =
  /([\d.,]*[\d¼½¾⅓⅔] (?:kcal|m?g|mmol|mEq|mL|L|(?:fl )?oz|cups?|tb?sp)\b)/g;

export const plainText = (sentence: Sentence): string =>
  sentence.map((piece) => (typeof piece === "string" ? piece : piece.strong)).join("");

/** Lines further down are too small to be mistaken for the largest. */
const RIVALS = 6;
const LONGEST_ASIDE = 36;

/** The largest food, or the ingredient that adds up to more across dishes. None where nothing is known to bring any. */
export function causeOf(breakdown: Breakdown, key: NutrientKey): Source | undefined {
  const [food] = rankSources(sourcesBy(breakdown, "food"), key);
  const [ingredient] = rankSources(sourcesBy(breakdown, "ingredient"), key);
  if (!food || !ingredient || food.totals[key].known === 0) return undefined;
  return ingredient.totals[key].known > food.totals[key].known + TOLERANCE ? ingredient : food;
}

const assumed = (salt: Source): string =>
  foodCountOf(salt) > 1 ? " that USDA's recipes assume" : " that USDA's recipe assumes";

function subjectOf(cause: Source, rivals: Source[]): Sentence {
  if (isAssumedSalt(cause)) return ["The ", { strong: "salt" }, assumed(cause)];
  const [article, name] = sourceWords(cause, rivals);
  const [foods, times] = [foodCountOf(cause), cause.helpings.length];
  const repeats = times > 1 ? `, ${times === 2 ? "twice" : countOf(times, "time")},` : "";
  return [
    upperFirst(article),
    { strong: name },
    foods > 1 ? ` in ${countOf(foods, "food")}` : repeats,
  ];
}

/** The ingredient behind most of a dish's amount, unless that only repeats the dish's name. */
function mostlyFrom(cause: Source, key: NutrientKey): Sentence {
  if (cause.kind !== "food") return [];
  const ingredients = ingredientSources(entriesOf(cause));
  const [largest] = rankSources(ingredients, key);
  if (!largest || ingredients.length < 2) return [];
  if (largest.totals[key].known <= cause.totals[key].known / 2) return [];
  if (isAssumedSalt(largest)) return [", mostly from ", { strong: "salt" }, assumed(largest)];
  const [article, name] = sourceWords(largest, ingredients);
  const stem =
    name
      .toLowerCase()
      .match(/\p{L}+/gu)
      ?.at(-1)
      ?.replace(/e?s$/, "") ?? "";
  const isNews =
    !cause.helpings[0].entry.name.toLowerCase().includes(stem) &&
    !isNearlyTheDish(largest.helpings[0]);
  return isNews && name.length <= LONGEST_ASIDE
    ? [`, mostly from ${article}`, { strong: name }]
    : [];
}

/** Follows the nutrient's name and amount, which "it" stands for. */
export function causeSentence(breakdown: Breakdown, { key, noun }: Nutrient): Sentence {
  const total = breakdown.totals[key];
  const cause = causeOf(breakdown, key);
  if (total.coverage === "none") return [`No food here lists its ${noun}.`];
  if (!cause)
    return [`Nothing here ${isComplete(total) ? "brought" : "is known to bring"} any ${noun}.`];
  const rivals = rankSources(sourcesBy(breakdown, cause.kind), key).slice(0, RIVALS);
  const own = cause.totals[key].known;
  const share = own >= total.known - TOLERANCE ? "all" : shareText(own, total.known);
  const whole = isComplete(total) ? (key === "kcal" ? "them" : "it") : "what is known";
  return [
    ...subjectOf(cause, rivals),
    ` brought ${share} of ${whole}`,
    ...mostlyFrom(cause, key),
    ".",
  ];
}

/** Names every food and ingredient that lacks any of the six, whichever is being explained. */
export function unknownsSentence(breakdown: Breakdown): string | null {
  const lacking = NUTRIENT_KEYS.filter((key) =>
    breakdown.foods.some(({ totals }) => !isComplete(totals[key])),
  );
  if (lacking.length === 0) return null;
  const namesLacking = (key: NutrientKey): string =>
    uniq(
      sourcesBy(breakdown, "ingredient")
        .filter(({ totals }) => !isComplete(totals[key]))
        .flatMap((source) => (source.helpings.length > 1 ? sourcesInside(source) : source))
        .filter(({ totals }) => !isComplete(totals[key]))
        .map(({ helpings: [{ entry, part }] }) =>
          part ? `${shownName(part)} (in ${shownName(entry)})` : shownName(entry),
        ),
    ).join("; ");
  const gaps = Object.entries(groupBy(lacking, (key) => `for ${namesLacking(key)}.`)).map(
    ([foods, keys]) => {
      const nouns = upperFirst(listText(keys.map((key) => NUTRIENTS[key].noun)));
      return `${nouns} ${keys.length > 1 || keys[0] === "kcal" ? "are" : "is"} not listed ${foods}`;
    },
  );
  return `${gaps.join(" ")} The real ${lacking.length > 1 ? "totals" : "total"} may be higher.`;
}
