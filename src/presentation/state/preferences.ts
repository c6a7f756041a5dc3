import { create } from "zustand";
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  writePreferences,
} from "@/data/preferences/preferences";
import {
  type Nutrient,
  NUTRIENTS_SHOWN_IN,
  type PerNutrient,
} from "@/domain/nutrients/nutrientTable";
import { trySaving } from "./message";

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

/** The nutrient table in the units that the user chose to see. */
export const useNutrients = (): PerNutrient<Nutrient> =>
  usePreferences(({ mineralUnit }) => NUTRIENTS_SHOWN_IN[mineralUnit]);

export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  const before = usePreferences.getState();
  usePreferences.setState(change);
  if (!(await trySaving(writePreferences(usePreferences.getState()))))
    usePreferences.setState(before);
}
