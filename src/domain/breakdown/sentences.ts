import { partition, sumBy, uniq } from "es-toolkit";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { SLOT_NAMES } from "@/domain/diary/mealSlots";
import { TOLERANCE } from "@/domain/numbers/fields";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { type Nutrient, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import {
  amountText,
  atLeast,
  gapText,
  goalPercentText,
  shareText,
  tallyText,
} from "@/domain/nutrients/nutrientText";
import { isComplete } from "@/domain/nutrients/tally";
import { quantityText } from "@/domain/units/quantity";
import {
  type Breakdown,
  type Drink,
  ingredientsOf,
  rankSources,
  type Scope,
  type Source,
} from "./breakdown";
import { everydayDishName, everydayName } from "./everydayName";
import type { Allowance, Preview } from "./otherAmount";

/** Text with the figures that deserve emphasis marked. */
export type Sentence = (string | { strong: string })[];

const subjectOf = (scope: Scope): string =>
  scope.kind === "meal" ? SLOT_NAMES[scope.slot] : `This ${scope.kind}`;

const sourcePhrase = ({ name, entry, quantity }: Source): string =>
  entry.refType === "fluid" ? `${quantityText(quantity)} of plain fluid` : name;

const spokenName = ({ name, part }: Source): string =>
  part?.source === "usda" ? everydayName(name) : name;

function ingredientPhrase(ingredient: Source, others: Source[]): string {
  const name = spokenName(ingredient);
  // "The ham" would claim the share of every ham in the dish.
  if (others.some((other) => spokenName(other) === name)) return `In that dish, ${ingredient.name}`;
  const dish = everydayDishName(ingredient.entry.name);
  return `The ${name} in ${dish && !name.includes(dish) ? `the ${dish}` : "that dish"}`;
}

export function summarySentence(
  { scope, sources, totals, goals }: Breakdown,
  { key, noun }: Nutrient,
): Sentence {
  const total = totals[key];
  const [largest] = rankSources(sources, key).ranked;

  if (!largest) return [`No food here lists its ${noun}, so the amount is not known.`];

  const used = [
    `${subjectOf(scope)} used ${atLeast(total)}`,
    { strong: goalPercentText(total.known, goals[key]) },
    ` of your ${noun} goal.`,
  ];
  if (total.known === 0) return used;

  const shareOf = (source: Source): { strong: string } => ({
    strong: shareText(source.totals[key].known, total.known),
  });
  const known = isComplete(total) ? "" : "known ";
  const [ingredient, ...others] = rankSources(ingredientsOf(largest), key).ranked;
  return [
    ...used,
    ` The largest ${known}source, at `,
    shareOf(largest),
    `, was ${sourcePhrase(largest)}.`,
    ...(ingredient && others.length > 0
      ? [
          ` ${ingredientPhrase(ingredient, others)} made up `,
          shareOf(ingredient),
          ` of the ${scope.kind}'s ${known}${noun}.`,
        ]
      : []),
  ];
}

/** Names every food and ingredient that lacks the nutrient. */
export function unknownsSentence(sources: Source[], { key, label }: Nutrient): string | null {
  const lacksIt = (source: Source): boolean => !isComplete(source.totals[key]);
  const names = sources.filter(lacksIt).flatMap((source) =>
    source.part
      ? source.name
      : ingredientsOf(source)
          .filter(lacksIt)
          .map(({ name }) => `${name} (in ${source.name})`),
  );
  return names.length > 0
    ? `${label} is not listed for ${uniq(names).join("; ")}. The real total may be higher.`
    : null;
}

/** What was drunk beside the water that counted. Plain fluid is one line, however many glasses. */
export function drinkTexts(drinks: Drink[]): string[] {
  const { waterMl } = NUTRIENTS;
  const [plain, others] = partition(drinks, ({ entry }) => entry.refType === "fluid");
  const lines = others.map(({ entry, volumeMl, counted }) => {
    const drunk =
      volumeMl === null ? entryPortionText(entry) : `${amountText(waterMl, volumeMl)} drunk`;
    return `${entry.name}: ${drunk}, ${atLeast(counted)}${amountText(waterMl, counted.known)} of water counted.`;
  });
  const plainMl = sumBy(plain, ({ counted }) => counted.known);
  return plain.length > 0
    ? [`Plain fluid: ${amountText(waterMl, plainMl)} drunk, all counted.`, ...lines]
    : lines;
}

export function previewSentence(
  { dayTotals, goals }: Breakdown,
  source: Source,
  preview: Preview,
  nutrient: Nutrient,
): Sentence {
  const { key, noun } = nutrient;
  const [day, goal] = [preview.dayTotals[key], goals[key]];
  const change = day.known - dayTotals[key].known;
  const known = isComplete(source.totals[key]) ? "" : " known";
  const difference =
    Math.abs(change) <= TOLERANCE
      ? `No${known} change in ${noun}`
      : `${gapText(nutrient, change)} ${change < 0 ? "less" : "more"}`;
  const gap = gapText(nutrient, goal - day.known);
  const under = isComplete(day)
    ? `, ${gap} under your goal.`
    : ". Some values are not listed, so it could be over your goal.";
  const verdict =
    goalStatus(day.known, goal) === "over" ? `, ${atLeast(day)}${gap} over your goal.` : under;
  return [
    `${difference}. The day would be ${isComplete(day) ? "at " : ""}`,
    { strong: tallyText(nutrient, day) },
    verdict,
  ];
}

export function allowanceSentence(allowance: Allowance, { noun }: Nutrient): Sentence {
  switch (allowance.kind) {
    case "upTo":
      return [
        "Up to ",
        { strong: quantityText(allowance.quantity) },
        ` would have kept the day within your ${noun} goal.`,
      ];
    case "onlyWithout":
      return [`Only leaving this out would have kept the day within your ${noun} goal.`];
    case "notAlone":
      return [
        `This food alone cannot bring the day back to your ${noun} goal: it is over even without it.`,
      ];
    case "unknown":
      return [
        `Some ${noun} values are not listed, so the amount that would meet your goal is not known.`,
      ];
  }
}
