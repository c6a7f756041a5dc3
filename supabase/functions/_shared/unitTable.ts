/** The only place with conversion figures and the spellings of units. */

/** Sizes are in g, mL and kcal, which is how amounts are stored. */
type Dimension = "weight" | "volume" | "energy";

const FL_OZ_ML = 29.5735;
const CUP_ML = 8 * FL_OZ_ML;

interface Row {
  dimension: Dimension;
  size: number;
  /** Besides its name. A plural s, full stops and case are allowed for. */
  spellings: string[];
}

const row = (dimension: Dimension, size: number, ...spellings: string[]): Row => ({
  dimension,
  size,
  spellings,
});

export const MEASURES = {
  mg: row("weight", 0.001, "milligram"),
  g: row("weight", 1, "gram", "gramme", "gm", "gr"),
  kg: row("weight", 1000, "kilogram", "kilo"),
  oz: row("weight", 28.3495, "ounce"),
  lb: row("weight", 453.592, "pound"),
  mL: row("volume", 1, "milliliter", "millilitre", "cc"),
  cL: row("volume", 10, "centiliter", "centilitre"),
  dL: row("volume", 100, "deciliter", "decilitre"),
  L: row("volume", 1000, "liter", "litre", "ltr"),
  tsp: row("volume", CUP_ML / 48, "teaspoon", "tea spoon", "teaspoonful", "tspn"),
  tbsp: row(
    "volume",
    CUP_ML / 16,
    "tablespoon",
    "table spoon",
    "tablespoonful",
    "tb",
    "tbl",
    "tblsp",
  ),
  "fl oz": row("volume", FL_OZ_ML, "fluid ounce", "fluid oz", "fl ounce", "floz"),
  cup: row("volume", CUP_ML, "cupful", "c"),
  pint: row("volume", 2 * CUP_ML, "pt"),
  quart: row("volume", 4 * CUP_ML, "qt"),
  gallon: row("volume", 16 * CUP_ML, "gal"),
  kcal: row("energy", 1, "calorie", "kilocalorie", "cal"),
  kJ: row("energy", 1 / 4.184, "kilojoule"),
};

export type Measure = keyof typeof MEASURES;

interface MineralRow {
  /** The mg in one of it, for each mineral that it can measure. */
  sizes: Partial<Record<string, number>>;
  spellings: string[];
}

const mineralRow = (sizes: MineralRow["sizes"], ...spellings: string[]): MineralRow => ({
  sizes,
  spellings,
});

/** Phosphate's charge varies, so only these have a fixed weight per mEq. */
const SINGLY_CHARGED = { sodiumMg: 22.99, potassiumMg: 39.1 };

export const MINERAL_MEASURES = {
  mmol: mineralRow({ ...SINGLY_CHARGED, phosphorusMg: 30.97 }, "millimole", "millimol", "mmole"),
  mEq: mineralRow(SINGLY_CHARGED, "milliequivalent"),
  "g salt": mineralRow({ sodiumMg: 400 }),
  "% DV": mineralRow(
    { sodiumMg: 2300 / 100, potassiumMg: 4700 / 100, phosphorusMg: 1250 / 100 },
    "%",
    "% daily value",
    "percent",
  ),
};

export type MineralMeasure = keyof typeof MINERAL_MEASURES;

const bySpelling = <Name extends string>(
  table: Record<Name, { spellings: string[] }>,
): Map<string, Name> =>
  new Map(
    (Object.keys(table) as Name[]).flatMap((name) =>
      [name.toLowerCase(), ...table[name].spellings].flatMap((spelling): [string, Name][] => [
        [spelling, name],
        [`${spelling}s`, name],
      ]),
    ),
  );

const BY_SPELLING = bySpelling(MEASURES);
const MINERAL_BY_SPELLING = bySpelling(MINERAL_MEASURES);

/** Every spelling, longest first, as alternatives for a regular expression. */
export const MEASURE_PATTERN = [...BY_SPELLING.keys()]
  .sort((one, other) => other.length - one.length)
  .map((spelling) => spelling.replace(" ", "[. ]+"))
  .join("|");

const plainSpelling = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[.\s]+/g, " ")
    .trim();

export const measureSpelled = (text: string): Measure | undefined =>
  BY_SPELLING.get(plainSpelling(text));

export const mineralMeasureSpelled = (text: string): MineralMeasure | undefined =>
  MINERAL_BY_SPELLING.get(plainSpelling(text.replace("%", "% ")));

export const isVolume = (measure: Measure | undefined): boolean =>
  measure !== undefined && MEASURES[measure].dimension === "volume";

/** "Ounces" of a fluid are fluid ounces. */
export const asFluid = (measure: Measure): Measure => (measure === "oz" ? "fl oz" : measure);

/** Undefined between dimensions, which only a fact about the substance can bridge. */
export function convert(amount: number, from: Measure, to: Measure): number | undefined {
  const [source, target] = [MEASURES[from], MEASURES[to]];
  return source.dimension === target.dimension ? amount * (source.size / target.size) : undefined;
}
