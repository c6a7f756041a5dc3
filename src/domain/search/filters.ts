import type { Pantry } from "@/domain/foods/loggable";

export const FILTERS = ["All", "Ingredients", "Ready meals", "My foods", "Favorites"] as const;

export type Filter = (typeof FILTERS)[number];

function homeOf(pantry: Pantry, id: string): Filter {
  const meal = pantry.meal(id);
  if (meal && !meal.deletedAt) return meal.isPreset ? "Ready meals" : "My foods";
  return pantry.food(id)?.source === "custom" ? "My foods" : "Ingredients";
}

export function passesFilter(
  filter: Filter,
  id: string,
  pantry: Pantry,
  starred: ReadonlySet<string>,
): boolean {
  if (filter === "All") return true;
  return filter === "Favorites" ? starred.has(id) : homeOf(pantry, id) === filter;
}
