import type { FoodLookup } from "@/domain/foods/loggable";

export const FILTERS = ["All", "Ingredients", "Ready meals", "My foods", "Favorites"] as const;

export type Filter = (typeof FILTERS)[number];

function homeOf(lookup: FoodLookup, id: string): Filter {
  const meal = lookup.meal(id);
  if (meal && !meal.deletedAt) return meal.isPreset ? "Ready meals" : "My foods";
  return lookup.food(id)?.source === "custom" ? "My foods" : "Ingredients";
}

export function passesFilter(
  filter: Filter,
  id: string,
  lookup: FoodLookup,
  starred: ReadonlySet<string>,
): boolean {
  if (filter === "All") return true;
  return filter === "Favorites" ? starred.has(id) : homeOf(lookup, id) === filter;
}
