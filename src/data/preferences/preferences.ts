import { z } from "zod";
import { deviceStorage } from "@/core/storage/deviceStorage";
import { JsonFolder } from "@/core/storage/jsonFolder";

const PREFERENCES = "preferences";

const preferencesSchema = z.object({ mineralUnit: z.enum(["mg", "g"]), notifies: z.boolean() });

/** These belong to the phone, not the account: a caregiver may want other units than the patient. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { mineralUnit: "mg", notifies: true };

export const deviceFolder = new JsonFolder(deviceStorage, "device");

export const readPreferences = async (): Promise<Preferences> =>
  (await deviceFolder.read(PREFERENCES, preferencesSchema)) ?? DEFAULT_PREFERENCES;

export const writePreferences = (preferences: Preferences): Promise<void> =>
  deviceFolder.write({ [PREFERENCES]: preferences });
