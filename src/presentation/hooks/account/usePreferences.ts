import type { Preferences } from "@/data/account/preferences";
import {
  type Nutrient,
  nutrientsShownIn,
  type PerNutrient,
} from "@/domain/nutrients/nutrientTable";
import { useAccount } from "@/presentation/state/session";

export const usePreferences = (): Preferences => useAccount(({ account }) => account.preferences);

/** The nutrient table in the units that the user chose to see. */
export const useNutrients = (): PerNutrient<Nutrient> =>
  useAccount(({ account }) => nutrientsShownIn(account.preferences));
