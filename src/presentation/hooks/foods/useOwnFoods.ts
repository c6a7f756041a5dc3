import type { OwnItem } from "@/data/foods/ownFoodsRepository";
import type { Food, Meal } from "@/domain/foods/food";
import { useAccount } from "@/presentation/state/session";

export const useOwnItems = (): OwnItem[] => useAccount(({ ownFoods }) => ownFoods.all());

export const useOwnFoods = (): Food[] =>
  useAccount(({ ownFoods }) => ownFoods.all().filter((item) => "per100" in item));

export const useOwnMeals = (): Meal[] =>
  useAccount(({ ownFoods }) => ownFoods.all().filter((item) => "components" in item));

/** Why the server refused a custom food or meal, if it did. */
export const useRefusalOf = (id: string): string | null =>
  useAccount(({ ownFoods }) => ownFoods.refusalOf(id));

export const useHasUnreadableItems = (): boolean =>
  useAccount(({ ownFoods }) => ownFoods.unreadableCount() > 0);
