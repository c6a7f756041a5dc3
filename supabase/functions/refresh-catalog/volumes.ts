import { round } from "es-toolkit";
import type { Portion } from "../_shared/foodShapes.ts";
import { convert, type Measure, MEASURE_PATTERN, measureSpelled } from "../_shared/unitTable.ts";
import type { Consistency } from "./liquids.ts";

const LEADING_MEASURE = new RegExp(
  `^([\\d.]+) (${MEASURE_PATTERN})\\b(?! (container|package))`,
  "i",
);
const STATED_OUNCES = /([\d.]+) (fl oz)/;
const NO_MEASURE_OF_VOLUME = /(with|cup) ice|guideline|yield|whipped|dry|amount to make/i;
const PLAUSIBLE_DENSITY = { pourable: [0.7, 1.3], frozen: [0.4, 1.3] } as const;

/** "tbsp" for "2 tablespoons, chopped"; nothing for "1 slice". */
export const measureOf = ({ label }: Portion): Measure | undefined =>
  measureSpelled(LEADING_MEASURE.exec(label)?.[2] ?? "");

export function densityOf(portions: Portion[], consistency: Consistency): number | null {
  if (consistency === "solid") return null;
  const [least, most] = PLAUSIBLE_DENSITY[consistency];
  const measured = portions.flatMap(({ label, grams }) => {
    const [, amount, unit = ""] = STATED_OUNCES.exec(label) ?? LEADING_MEASURE.exec(label) ?? [];
    const measure = measureSpelled(unit);
    const density = grams / ((measure && convert(Number(amount), measure, "mL")) ?? NaN);
    return density >= least && density <= most && !NO_MEASURE_OF_VOLUME.test(label)
      ? [round(density, 4)]
      : [];
  });
  return measured[0] ?? (consistency === "pourable" ? 1 : null);
}
