import { mapValues } from "es-toolkit";
import type { Nutrients } from "@shared/foodShapes";
import { MEASURES } from "@shared/unitTable";

export type NutrientKey = keyof Nutrients;

export const MINERAL_UNITS = ["mg", "g"] as const;
export const SHOWN_FLUID_UNITS = ["mL", "fl oz"] as const;

/** What the user chose to see. */
interface ShownUnits {
  mineralUnit: (typeof MINERAL_UNITS)[number];
  fluidUnit: (typeof SHOWN_FLUID_UNITS)[number];
}

const TABLE = {
  kcal: {
    label: "Calories",
    shortLabel: "Cal.",
    unit: "kcal",
    decimals: 0,
    goalField: "kcal",
    defaultGoal: 2000,
  },
  proteinG: {
    label: "Protein",
    shortLabel: "Protein",
    unit: "g",
    decimals: 1,
    goalField: "proteinG",
    defaultGoal: 60,
  },
  sodiumMg: {
    label: "Sodium",
    shortLabel: "Sodium",
    unit: "mg",
    decimals: 0,
    goalField: "sodiumMg",
    defaultGoal: 2000,
  },
  potassiumMg: {
    label: "Potassium",
    shortLabel: "Potas.",
    unit: "mg",
    decimals: 0,
    goalField: "potassiumMg",
    defaultGoal: 2000,
  },
  phosphorusMg: {
    label: "Phosphorus",
    shortLabel: "Phos.",
    unit: "mg",
    decimals: 0,
    goalField: "phosphorusMg",
    defaultGoal: 800,
  },
  waterMl: {
    label: "Fluid",
    shortLabel: "Fluid",
    unit: "mL",
    decimals: 0,
    goalField: "fluidMl",
    defaultGoal: 1500,
  },
} as const satisfies Record<NutrientKey, unknown>;

const UNIT_NAMES = { kcal: "kilocalorie", g: "gram", mg: "milligram", mL: "milliliter" };

export type GoalField = (typeof TABLE)[NutrientKey]["goalField"];

export interface Nutrient {
  key: NutrientKey;
  label: string;
  /** The label as it reads inside a sentence. */
  noun: string;
  /** The label over a narrow column. */
  shortLabel: string;
  unit: string;
  /** One of the unit, as it is said. */
  unitName: string;
  decimals: number;
  /** Stored units in one shown unit: 1,000 for a mineral shown in grams. */
  divisor: number;
  goalField: GoalField;
  defaultGoal: number;
}

export type PerNutrient<Value> = Record<NutrientKey, Value>;

export const NUTRIENT_KEYS = Object.keys(TABLE) as NutrientKey[];
export const MAIN_NUTRIENT_KEYS: NutrientKey[] = [
  "sodiumMg",
  "potassiumMg",
  "phosphorusMg",
  "proteinG",
];

export function perNutrient<Value>(valueOf: (key: NutrientKey) => Value): PerNutrient<Value> {
  const values = {} as PerNutrient<Value>;
  for (const key of NUTRIENT_KEYS) values[key] = valueOf(key);
  return values;
}

/** In the units that are stored and typed. */
export const NUTRIENTS = perNutrient<Nutrient>((key) => ({
  key,
  ...TABLE[key],
  noun: TABLE[key].label.toLowerCase(),
  unitName: UNIT_NAMES[TABLE[key].unit],
  divisor: 1,
}));

export const isMineral = (key: NutrientKey): boolean => TABLE[key].unit === "mg";

const MINERALS_IN = {
  mg: {},
  g: { unit: "g", unitName: UNIT_NAMES.g, decimals: 3, divisor: 1000 },
} as const;
const FLUID_IN = {
  mL: {},
  "fl oz": { unit: "fl oz", unitName: "fluid ounce", decimals: 1, divisor: MEASURES["fl oz"].size },
} as const;

const SHOWN_TABLES = mapValues(MINERALS_IN, (minerals) =>
  mapValues(FLUID_IN, (fluid) =>
    perNutrient<Nutrient>((key) => ({
      ...NUTRIENTS[key],
      ...(isMineral(key) && minerals),
      ...(key === "waterMl" && fluid),
    })),
  ),
);

/** The same units give the same object, so that nothing redraws for it. */
export const nutrientsShownIn = ({ mineralUnit, fluidUnit }: ShownUnits): PerNutrient<Nutrient> =>
  SHOWN_TABLES[mineralUnit][fluidUnit];
