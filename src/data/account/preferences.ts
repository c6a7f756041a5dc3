import { z } from "zod";
import { DEFAULT_GLASS } from "@/domain/diary/entry";
import { glassSchema } from "@/domain/diary/glass";
import { MINERAL_UNITS, SHOWN_FLUID_UNITS } from "@/domain/nutrients/nutrientTable";

/** They belong to an account on one phone: a caregiver may want other units than the patient. */
export const preferencesSchema = z.object({
  mineralUnit: z.enum(MINERAL_UNITS).default("mg"),
  fluidUnit: z.enum(SHOWN_FLUID_UNITS).default("mL"),
  /** What one tap on "+ Fluid" adds. */
  glass: glassSchema.default(DEFAULT_GLASS),
  notifies: z.boolean().default(true),
  /** By food id; a food that is absent counts the salt in USDA's recipe. */
  madeWithoutSalt: z.record(z.string(), z.boolean()).default({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
