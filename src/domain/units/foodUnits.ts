import { compact, minBy, uniqBy } from "es-toolkit";
import type { Portion } from "@shared/foodShapes";
import { asFluid, convert, isVolume, type Measure, MEASURES } from "@shared/unitTable";
import { readLabel } from "./portionLabel";
import { GRAM, type Quantity, quantityText, type Unit, unitOf } from "./quantity";

/** USDA rounds: its ounce is anything from 28 to 28.4 g. */
const ROUNDING = 0.02;
/** Measured before the food was ready to eat, or with something else in the cup. */
const NOT_AS_EATEN = /\b(ice|dry|raw|unpopped|unprepared|shells?|hulls|with pits|with bone)\b/;
const PACKED_DOWN = /\b(mashed|pureed|melted|whipped|crushed|ground|(?<!not )packed)\b/;
/** Amounts in these are logged in a unit that the food offers. */
const LOGGED_AS: Partial<Record<Measure, Measure>> = {
  mg: "g",
  kg: "g",
  cL: "mL",
  dL: "mL",
  L: "mL",
  pint: "cup",
  quart: "cup",
  gallon: "cup",
};

/** What people count rather than measure. A cup is both, and counts as a portion. */
export function isPortion({ label }: Unit): boolean {
  const { isBare, count, measure } = readLabel(label);
  return !isBare || count !== 1 || measure === "cup";
}

/** What the unit is called among the choices: "oz", "1 large". */
export function unitName(unit: Unit): string {
  const { count, ofOne, one } = readLabel(unit.label);
  if (!isPortion(unit)) return one;
  return count === 1 ? ofOne : quantityText({ amount: 1, unit });
}

/** `unit` takes the place of its namesake, whose weight may since have changed, or else leads. */
export function including(units: Unit[], unit: Unit): Unit[] {
  const place = units.findIndex((each) => unitName(each) === unitName(unit));
  return place < 0 ? [unit, ...units] : units.map((each, index) => (index === place ? unit : each));
}

function oddness({ label }: Unit): number {
  const { note } = readLabel(label);
  if (!note) return 0;
  return NOT_AS_EATEN.test(note) ? 3 : PACKED_DOWN.test(note) ? 2 : 1;
}

/** USDA's own weight for a volume where it lists one, else one worked out from its plainest volume. */
function volumeAmong(units: Unit[], measure: Measure): Unit | undefined {
  const source = minBy(
    units.filter(({ label }) => isVolume(readLabel(label).measure)),
    (unit) => oddness(unit) + (readLabel(unit.label).measure === measure ? 0 : 1.5),
  );
  if (!source) return undefined;
  const { measure: listed = measure, count, note } = readLabel(source.label);
  if (listed === measure && count === 1) return source;
  const unit = unitOf(measure, source.grams / count / MEASURES[listed].size);
  if (!NOT_AS_EATEN.test(note)) return unit;
  return { ...unit, kind: "serving", label: `1 ${measure}${note}` };
}

/** An amount in any measure, for a food with these units. Undefined where its weight is unknown. */
export function quantityIn(units: Unit[], amount: number, said: Measure): Quantity | undefined {
  const offers = (kind: Unit["kind"]): boolean => units.some((unit) => unit.kind === kind);
  const measure = offers("mL") ? asFluid(said) : said;
  const logged = LOGGED_AS[measure] ?? measure;
  const unit = isVolume(logged)
    ? volumeAmong(units, logged)
    : MEASURES[logged].dimension === "weight" && offers("g") && unitOf(logged);
  return unit ? { amount: convert(amount, measure, logged) ?? amount, unit } : undefined;
}

/** USDA's "0.5 cup" is half of "1 cup", and its "3 oz, cooked" three ounces. */
export function portionQuantity({ label, grams }: Portion, density: number | null): Quantity {
  const { count: amount, ofOne, measure, isBare } = readLabel(label);
  const listed: Unit = {
    kind: "serving",
    label: isBare ? `1 ${measure}` : ofOne,
    grams: grams / amount,
  };
  if (!measure) return { amount, unit: listed };
  const isPoured = density !== null && (measure === "fl oz" || measure === "mL");
  if (isVolume(measure) && !isPoured) return { amount, unit: listed };
  const exact = isPoured ? unitOf(measure, density) : unitOf(measure);
  if (Math.abs(listed.grams / exact.grams - 1) < ROUNDING) return { amount, unit: exact };
  return isBare ? { amount: grams / exact.grams, unit: exact } : { amount, unit: listed };
}

/** Every unit that a food offers, those that suit it first. Its usual portion leads `portions`. */
export function unitsFor({
  density,
  portions,
}: {
  density: number | null;
  portions: Portion[];
}): Unit[] {
  const listed = portions.map((portion) => portionQuantity(portion, density).unit);
  const poured = density ? [unitOf("fl oz", density), unitOf("mL", density)] : [];
  const known = [...listed, ...poured];
  const spoons = [volumeAmong(known, "tbsp"), volumeAmong(known, "tsp")];
  const [[usual], cup] = [listed, volumeAmong(known, "cup")];
  const isSpooned = spoons.some((spoon) => spoon && listed.includes(spoon));
  return uniqBy(
    compact([
      usual,
      ...poured,
      ...(isSpooned ? spoons : []),
      ...listed.filter(isPortion),
      ...(density ? [cup] : []),
      GRAM,
      unitOf("oz"),
      cup,
      ...spoons,
    ]),
    unitName,
  );
}
