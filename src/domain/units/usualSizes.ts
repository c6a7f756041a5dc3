import type { Measure } from "@shared/unitTable";
import { quantityIn } from "./foodUnits";
import { gramsOf, type Unit } from "./quantity";
import { SIZES } from "./spokenWords";

// Our conventions for amounts that USDA has not weighed.

type Size = [amount: number, measure: Measure];

const USUAL_SIZES = new Map(
  Object.entries<Size>({
    glass: [8, "fl oz"],
    mug: [12, "fl oz"],
    shot: [1.5, "fl oz"],
    sip: [30, "mL"],
    mouthful: [30, "mL"],
    plate: [2, "cup"],
    bowl: [1.5, "cup"],
    scoop: [1 / 2, "cup"],
    ladle: [1 / 2, "cup"],
    splash: [2, "tbsp"],
    dollop: [2, "tbsp"],
    glug: [1, "tbsp"],
    smear: [1, "tbsp"],
    spoon: [1, "tbsp"],
    spoonful: [1, "tbsp"],
    dessertspoon: [2, "tsp"],
    drizzle: [2, "tsp"],
    squeeze: [2, "tsp"],
    squirt: [2, "tsp"],
    scrape: [1, "tsp"],
    dab: [1, "tsp"],
    dash: [1 / 8, "tsp"],
    pinch: [1 / 16, "tsp"],
  }),
);

/** The 15 oz or 400 g can of fruit, vegetables or beans. */
const STANDARD_CAN: Size = [1.75, "cup"];

const [SMALLER, LARGER] = [3 / 4, 3 / 2];
const SHARES = new Map(
  Object.entries({
    mini: 1 / 2,
    "extra small": 1 / 2,
    thin: 1 / 2,
    small: SMALLER,
    large: LARGER,
    thick: LARGER,
    "extra large": 2,
  }),
);

/** Leaves and puffed snacks weigh less than this. */
const LIGHT_CUP_G = 40;
/** Per 100 g. Nuts, dried fruit and sweets have more. */
const RICH_KCAL = 230;

/** How much of the ordinary one a size is. */
export const shareFor = (size = ""): number => SHARES.get(SIZES.get(size)?.[0] ?? "") ?? 1;

export function usualSize(word: string, size?: string): Size | undefined {
  const usual = USUAL_SIZES.get(word);
  if (!usual) return undefined;
  const amount = usual[0] * shareFor(size);
  // A small bowl is a cup, not 1⅛.
  return [amount > 1 ? Math.floor(amount * 4) / 4 : amount, usual[1]];
}

export function standardCanOf(units: Unit[]): Unit | undefined {
  const held = quantityIn(units, ...STANDARD_CAN);
  return held && { kind: "serving", label: "1 can (15 oz)", grams: gramsOf(held) };
}

/** A cup of leaves or popcorn, an ounce of nuts, half a cup of grapes. */
export function handfulOf(units: Unit[], kcalPer100: number, size?: string): Unit | undefined {
  const cup = quantityIn(units, 1, "cup");
  const isLight = cup !== undefined && gramsOf(cup) < LIGHT_CUP_G;
  const usual: Size = kcalPer100 > RICH_KCAL ? [1, "oz"] : [1 / 2, "cup"];
  const held = isLight ? cup : quantityIn(units, ...usual);
  const share = shareFor(size);
  const label = `1 ${share === 1 ? "" : share < 1 ? "small " : "large "}handful`;
  return held && { kind: "serving", label, grams: gramsOf(held) * share };
}
