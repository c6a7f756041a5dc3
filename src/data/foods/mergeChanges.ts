import { changedFields, isSameValue } from "@/data/store/sameValues";
import type { Food, Meal, MealComponent } from "@/domain/foods/food";
import { servingAfter } from "@/domain/foods/mealServing";

/** A food can be in a meal twice, so its second use has a key of its own. */
const byUse = (components: MealComponent[]): Map<string, MealComponent> =>
  new Map(
    components.map((component, index) => {
      const earlier = components
        .slice(0, index)
        .filter(({ foodId }) => foodId === component.foodId);
      return [`${component.foodId}/${earlier.length}`, component];
    }),
  );

function mergeComponents(newest: Meal, before: Meal, after: Meal): MealComponent[] {
  if (isSameValue(newest.components, before.components)) return after.components;
  const merged = byUse(newest.components);
  const [opened, saved] = [byUse(before.components), byUse(after.components)];
  for (const key of opened.keys()) if (!saved.has(key)) merged.delete(key);
  for (const [key, component] of saved)
    if (!isSameValue(component, opened.get(key))) merged.set(key, component);
  return merged.size > 0 ? [...merged.values()] : after.components;
}

/** The newest version of a food or meal, with what a form changed between `before` and `after`. */
export function mergeChanges<Item extends Food | Meal>(
  newest: Item,
  before: Item,
  after: Item,
): Item {
  const item = { ...newest, ...changedFields(before, after) };
  if ("per100" in newest && "per100" in before && "per100" in after)
    return { ...item, per100: { ...newest.per100, ...changedFields(before.per100, after.per100) } };
  if ("components" in newest && "components" in before && "components" in after) {
    const { servings } = after.servings === before.servings ? newest : after;
    const pot = { components: mergeComponents(newest, before, after), servings };
    // Neither phone's serving weight fits a pot that holds the changes of both.
    return { ...item, ...pot, ...servingAfter(pot, newest) };
  }
  return item;
}
