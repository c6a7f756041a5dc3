import type { Nutrients } from "@shared/foodShapes";

export type NutrientKey = keyof Nutrients;
export type MineralUnit = "mg" | "g";

const TABLE = {
  kcal: { label: "Calories", unit: "kcal", decimals: 0, goalField: "kcal", defaultGoal: 2000 },
  proteinG: { label: "Protein", unit: "g", decimals: 1, goalField: "proteinG", defaultGoal: 60 },
  sodiumMg: { label: "Sodium", unit: "mg", decimals: 0, goalField: "sodiumMg", defaultGoal: 2000 },
  potassiumMg: {
    label: "Potassium",
    unit: "mg",
    decimals: 0,
    goalField: "potassiumMg",
    defaultGoal: 2000,
  },
  phosphorusMg: {
    label: "Phosphorus",
    unit: "mg",
    decimals: 0,
    goalField: "phosphorusMg",
    defaultGoal: 800,
  },
  waterMl: { label: "Fluid", unit: "mL", decimals: 0, goalField: "fluidMl", defaultGoal: 1500 },
} as const satisfies Record<NutrientKey, unknown>;

export type GoalField = (typeof TABLE)[NutrientKey]["goalField"];

export interface Nutrient {
  key: NutrientKey;
  label: string;
  /** The label as it reads inside a sentence. */
  noun: string;
  unit: string;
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
  divisor: 1,
}));

export const isMineral = (key: NutrientKey): boolean => TABLE[key].unit === "mg";

export const NUTRIENTS_SHOWN_IN: Record<MineralUnit, PerNutrient<Nutrient>> = {
  mg: NUTRIENTS,
  g: perNutrient((key) =>
    isMineral(key) ? { ...NUTRIENTS[key], unit: "g", decimals: 3, divisor: 1000 } : NUTRIENTS[key],
  ),
};
