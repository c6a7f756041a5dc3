import { Catalog } from "@/data/catalog/catalog";
import { findLoggable } from "@/domain/foods/loggable";
import { findFoods } from "@/domain/search/findFoods";
import { storageOver } from "@testing/memoryDisk";

/** The catalog as a phone holds it after a launch and a sync. */
export async function catalogOn(phone, beforeWrite, onError) {
  const catalog = new Catalog(storageOver(phone.disk, beforeWrite), () => undefined, onError);
  await phone.sync();
  await catalog.update(phone.session.client, phone.catalogHead);
  return catalog;
}

export const itemIn = ({ foods, meals }, id, ownMeal) =>
  findLoggable(
    { food: (foodId) => foods.get(foodId), meal: (mealId) => ownMeal ?? meals.get(mealId) },
    id,
  );

export const namesFor = ({ index, foods, meals }, query) =>
  findFoods(query, {
    index,
    lookup: { food: (id) => foods.get(id), meal: (id) => meals.get(id) },
    limit: 50,
  }).results.map(({ name }) => name);
