import { oncePerObject } from "@/core/oncePerObject";
import { failure, type Result } from "@/core/result";
import { isPortion, quantityIn } from "@/domain/units/foodUnits";
import { portionCalled, portionCounted } from "@/domain/units/pickPortion";
import { readLabel, singular } from "@/domain/units/portionLabel";
import { type Quantity, type Unit, withinLimits } from "@/domain/units/quantity";
import type { SaidAmount } from "@/domain/units/readAmount";
import { USUAL_SIZES } from "@/domain/units/spokenWords";
import type { Loggable } from "./loggable";

/** "2 yogurts" are two of the usual container, but "20 peanuts" are not. */
const MOST_CONTAINERS_COUNTED = 3;
const ICE = /^((crushed|shaved|chipped|cubed) )?ice( ?(chip|cube)s?)?$/i;
const HELPING = /^(serving|portion|helping|order)$/;
const ONLY_FOR_FLUIDS = /^(glass|mug|shot|sip)$/;

const foodWordsOf = oncePerObject(({ food }: SaidAmount) =>
  (food.toLowerCase().match(/[a-z]+/g) ?? []).map((word) => singular(word)),
);

/** USDA lists ice as portions of water. A cup of it weighs less than half a cup of water. */
const iceUnits = ({ name, units }: Loggable, food: string): Unit[] | undefined =>
  ICE.test(food.trim()) && /\bwater\b/i.test(name)
    ? units.filter(({ label }) => /^g$|^1 (cup )?ice\b/.test(label))
    : undefined;

/** The amount that a name alone stands for: "ice chips" are a cup of ice. */
export const impliedQuantity = (item: Loggable, food: string): Quantity | undefined =>
  quantityIn(iceUnits(item, food) ?? [], 1, "cup");

const helpings = ({ serving }: Loggable, count: number): Quantity => ({
  amount: count * serving.amount,
  unit: serving.unit,
});

function counted(item: Loggable, said: SaidAmount, amount: number): Quantity | undefined {
  const words = foodWordsOf(said);
  const unit = portionCounted(item.units, words, said.size);
  if (said.size) return unit && { amount, unit };
  // "2 orange juices" are two glasses, not the juice of two oranges.
  const isNamed = unit && readLabel(unit.label).nouns.includes(words.at(-1) ?? "");
  if (unit && (isNamed || !item.isDrink)) return { amount, unit };
  const usual = item.serving.unit;
  const isContainer = isPortion(usual) && !readLabel(usual.label).measure;
  const isHelping = (isContainer || item.refType === "meal") && amount <= MOST_CONTAINERS_COUNTED;
  return item.isOwn || item.isDrink || isHelping ? helpings(item, amount) : undefined;
}

function inPortions(
  item: Loggable,
  said: SaidAmount,
  word: string,
  amount: number,
): Quantity | undefined {
  const unit = portionCalled(item.units, word, said.size);
  if (unit) return { amount, unit };
  if (word === "piece" && !item.isDrink && !item.isOwn) return counted(item, said, amount);
  if (said.size) return undefined;
  if (HELPING.test(word)) return helpings(item, amount);
  const usual = USUAL_SIZES.get(word);
  const suits = word === "handful" ? !item.isDrink : item.isDrink || !ONLY_FOR_FLUIDS.test(word);
  return usual && suits ? quantityIn(item.units, amount * usual[0], usual[1]) : undefined;
}

function resolved(item: Loggable, said: SaidAmount, amount: number): Quantity | undefined {
  const { measure, portion, size } = said;
  // "A large cup of coffee" is the large size, not a measuring cup.
  if (measure) return size ? counted(item, said, amount) : quantityIn(item.units, amount, measure);
  return portion ? inPortions(item, said, portion, amount) : counted(item, said, amount);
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
