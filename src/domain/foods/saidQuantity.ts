import { memoize } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { failure, type Result } from "@/core/result";
import { isPortion, quantityIn } from "@/domain/units/foodUnits";
import { type Asked, portionCalled, portionCounted } from "@/domain/units/pickPortion";
import { readLabel, singular } from "@/domain/units/portionLabel";
import { type Quantity, type Unit, withinLimits } from "@/domain/units/quantity";
import type { SaidAmount } from "@/domain/units/readAmount";
import { COMES_AS, CONTAINER_WORDS, PARTS, PORTION_WORDS } from "@/domain/units/spokenWords";
import { handfulOf, shareFor, standardCanOf, usualSize } from "@/domain/units/usualSizes";
import type { Loggable } from "./loggable";

/** "2 yogurts" are two of the usual container, but "20 peanuts" are not. */
const MOST_CONTAINERS_COUNTED = 3;
/** Per 100 g. Meat and fish, which have more, come in far smaller cans. */
const MOST_PROTEIN_IN_STANDARD_CAN_G = 10;
const ICE = /^((crushed|shaved|chipped|cubed) )?ice( ?(chip|cube)s?)?$/i;
const HELPING = /^(serving|portion|helping|order|side)$/;
const ONLY_FOR_FLUIDS = /^(glass|mug|shot|sip|mouthful)$/;
const BY_THE_GLASS = /\b(juice|milk(?! shake)|water|lemonade|wine)\b/i;
const CANNED_BY_THE_CUP =
  /^(?!.*\b(paste|sauce|peppers?|olives?|mushrooms?)\b).*\b(canned|baked beans)/i;
const SUB_LENGTH = /\b(?:(foot[ -]?long|(?:12|twelve)[ -]?(?:inch|"))|(?:6|six)[ -]?(?:inch|"))/i;

const wordsIn = (text: string): string[] =>
  (text.toLowerCase().match(/[a-z]+/g) ?? []).map((word) => singular(word));

const typedWords = oncePerObject(({ food }: SaidAmount) => wordsIn(food));
/** What a name merely includes, such as mini muffins, does not describe the food. */
const nameWords = memoize((name: string) => wordsIn(name.replace(/\(includes.*/i, "")));

/** USDA lists ice as portions of water. A cup of it weighs less than half a cup of water. */
const iceUnits = ({ name, units }: Loggable, food: string): Unit[] | undefined =>
  ICE.test(food.trim()) && /\bwater\b/i.test(name)
    ? units.filter(({ label }) => /^g$|^1 (cup )?ice\b/.test(label))
    : undefined;

const times = (factor: number, quantity: Quantity | undefined): Quantity | undefined =>
  quantity && { amount: factor * quantity.amount, unit: quantity.unit };

const oneOf = (unit: Unit | undefined): Quantity | undefined => unit && { amount: 1, unit };

/** A footlong is two of USDA's 6-inch subs, unless it has a weight of its own. */
function subOfLength({ units }: Loggable, food: string): Quantity | undefined {
  const [length, foot] = SUB_LENGTH.exec(food) ?? [];
  if (!length) return undefined;
  const labelled = (pattern: RegExp): Quantity | undefined =>
    oneOf(units.find(({ label }) => pattern.test(label)));
  const half = labelled(/\b6("| inch) sub/);
  return foot ? (labelled(/foot ?long|12 inch sub/) ?? times(2, half)) : half;
}

/** The amount that a name alone stands for: "ice chips" are a cup of ice. */
export function impliedQuantity(item: Loggable, food: string): Quantity | undefined {
  const ice = iceUnits(item, food);
  return ice ? quantityIn(ice, 1, "cup") : subOfLength(item, food);
}

/** One of "2 eggs", "2 pineapple rings" or "2 peach halves". */
function oneCounted(item: Loggable, asked: Asked, count: number): Quantity | undefined {
  const { typed, named, size } = asked;
  const last = typed.at(-1) ?? "";
  const isBeyondName = !item.isOwn && !named.includes(last);
  const shape =
    typed.map((word) => COMES_AS.get(word)).find(Boolean) ??
    (isBeyondName && (PORTION_WORDS.has(last) || last === "half") ? last : undefined);
  const shaped = shape && portionCalled(item.units, shape, asked);
  if (shaped) return oneOf(shaped);
  // A part is never the whole: two rings are not two pineapples.
  if (isBeyondName && PARTS.has(last)) return oneOf(portionCalled(item.units, "piece", asked));

  const unit = portionCounted(item.units, asked);
  const { nouns = [] } = unit ? readLabel(unit.label) : {};
  // USDA's "nut" of walnuts and pecans is already a half.
  if (shape === "half" && !nouns.includes("nut")) return times(1 / 2, oneOf(unit));
  if (size && !unit && item.isDrink && BY_THE_GLASS.test(item.name))
    return onePortion(item, "glass", asked, count);
  // "2 orange juices" are two glasses, not the juice of two oranges.
  if (size || (unit && (nouns.includes(last) || !item.isDrink))) return oneOf(unit);
  const usual = item.serving.unit;
  const isContainer = isPortion(usual) && !readLabel(usual.label).measure;
  const isHelping = (isContainer || item.refType === "meal") && count <= MOST_CONTAINERS_COUNTED;
  return item.isOwn || item.isDrink || isHelping ? item.serving : undefined;
}

/** What a word is taken to mean where USDA has not weighed it for this food. */
function byConvention(item: Loggable, word: string, size?: string): Quantity | undefined {
  const { units, isDrink, name, whole } = item;
  if (HELPING.test(word)) return times(shareFor(size), item.serving);
  if (word === "handful")
    return isDrink ? undefined : oneOf(handfulOf(units, whole?.per100.kcal ?? 0, size));
  if (word === "can" || word === "tin") {
    const isLean = (whole?.per100.proteinG ?? 0) <= MOST_PROTEIN_IN_STANDARD_CAN_G;
    const isStandard = !size && !isDrink && isLean && CANNED_BY_THE_CUP.test(name);
    return isStandard ? oneOf(standardCanOf(units)) : undefined;
  }
  // Each powder comes with a scoop of its own.
  if (word === "scoop" && /powder|\b(dry|mix)\b/i.test(name) && !/made|prepared/.test(name))
    return undefined;
  const usual = isDrink || !ONLY_FOR_FLUIDS.test(word) ? usualSize(word, size) : undefined;
  return usual && quantityIn(units, ...usual);
}

function onePortion(
  item: Loggable,
  word: string,
  asked: Asked,
  count: number,
): Quantity | undefined {
  const listed = (size?: string): Quantity | undefined =>
    oneOf(portionCalled(item.units, word, { ...asked, size })) ??
    (word === "piece" && !item.isDrink && !item.isOwn
      ? oneCounted(item, { ...asked, size }, count)
      : undefined);
  const { size } = asked;
  const weighed = listed(size);
  if (weighed || !size) return weighed ?? byConvention(item, word);
  // A slice can be cut smaller, but a small can or bottle could be any size.
  const ordinary = CONTAINER_WORDS.has(word) ? undefined : listed();
  return times(shareFor(size), ordinary) ?? byConvention(item, word, size);
}

function resolved(item: Loggable, said: SaidAmount, count: number): Quantity | undefined {
  const { measure, portion, size, food } = said;
  if (measure && !size) return quantityIn(item.units, count, measure);
  const asked = {
    typed: typedWords(said),
    named: nameWords(item.name),
    size,
    isShare: count < 1 / 2,
  };
  if (portion) return times(count, onePortion(item, portion, asked, count));
  if (!measure) return times(count, subOfLength(item, food) ?? oneCounted(item, asked, count));
  // "A large cup of coffee" is the large size, not a measuring cup.
  const vessel = item.isDrink && measure === "cup" ? oneCounted(item, asked, count) : undefined;
  return times(count, vessel) ?? quantityIn(item.units, count * shareFor(size), measure);
}

function whyNot({ measure, portion, size }: SaidAmount): string {
  const what = [size, measure ?? portion ?? (size ? "size" : "piece")].filter(Boolean).join(" ");
  return `No weight is listed for ${size ? "the" : "one"} ${what} of this food.`;
}

/** What a typed amount comes to for this food, or why it cannot be taken. */
export function quantityFor(item: Loggable, said: SaidAmount): Result<Quantity> {
  if (!said.count.ok) return said.count;
  const ice = iceUnits(item, said.food);
  const quantity = resolved(ice ? { ...item, units: ice } : item, said, said.count.value);
  return quantity ? withinLimits(quantity) : failure(whyNot(said));
}
