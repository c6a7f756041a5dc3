import { z } from "zod";

/** They belong to an account on one phone: a caregiver may want other units than the patient. */
export const preferencesSchema = z.object({
  mineralUnit: z.enum(["mg", "g"]).default("mg"),
  notifies: z.boolean().default(true),
  /** By food id; a food that is absent counts the salt in USDA's recipe. */
  madeWithoutSalt: z.record(z.string(), z.boolean()).default({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
