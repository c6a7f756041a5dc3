import {
  asFluid,
  convert,
  isVolume,
  type Measure,
  measureSpelled,
  MINERAL_MEASURES,
  type MineralMeasure,
  mineralMeasureSpelled,
} from "@shared/unitTable";
import { type NutrientKey, type PerNutrient } from "./nutrientTable";

export type NutrientUnit = Measure | MineralMeasure;

/** Only a label gives amounts as a percent of the Daily Value. */
export type WrittenOn = "prescription" | "label";

/** The stored unit leads. Protein has no ounces: "6 oz of protein" means the weight of the meat. */
const UNITS: PerNutrient<[Measure, ...NutrientUnit[]]> = {
  kcal: ["kcal", "kJ"],
  proteinG: ["g"],
  sodiumMg: ["mg", "g", "g salt", "% DV", "mmol", "mEq"],
  potassiumMg: ["mg", "g", "% DV", "mmol", "mEq"],
  phosphorusMg: ["mg", "g", "% DV", "mmol"],
  waterMl: ["mL", "L", "fl oz", "cup"],
};

export const unitsOf = (key: NutrientKey, writtenOn: WrittenOn): NutrientUnit[] =>
  UNITS[key].filter((unit) => writtenOn === "label" || unit !== "% DV");

const isMineralMeasure = (unit: NutrientUnit): unit is MineralMeasure => unit in MINERAL_MEASURES;

/** The stored units in one of these. */
export function sizeOf(key: NutrientKey, unit: NutrientUnit): number {
  const size = isMineralMeasure(unit)
    ? MINERAL_MEASURES[unit].sizes[key]
    : convert(1, unit, UNITS[key][0]);
  if (size === undefined) throw new Error(`${key} is not measured in ${unit}.`);
  return size;
}

export const unitText = (unit: NutrientUnit, count?: number): string =>
  unit === "cup" && count !== 1 ? "cups" : unit;

/** The nutrient's unit that these words spell. Fluid takes any volume. */
export function unitSpelled(
  words: string,
  key: NutrientKey,
  writtenOn: WrittenOn,
): NutrientUnit | undefined {
  const measure = measureSpelled(words);
  if (measure && key === "waterMl")
    return isVolume(asFluid(measure)) ? asFluid(measure) : undefined;
  const unit = measure ?? mineralMeasureSpelled(words);
  return unitsOf(key, writtenOn).find((each) => each === unit);
}
