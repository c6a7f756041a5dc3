import { Catalog } from "@/data/catalog/catalog";
import { contentOf } from "@/data/store/tables";
import { foodDraftOf } from "@/domain/foods/customFoodDraft";
import { customFoodSchema } from "@/domain/foods/customFoodForm";
import { mealDraftOf, mealFormSchema } from "@/domain/foods/mealForm";
import { newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, mealOf } from "@testing/builders";
import { storageOver } from "@testing/memoryDisk";
import { Phone } from "@testing/phone";
import firstRelease from "./fixtures/device-store-v1.json";

it("carries a food's drink switch into the meals that hold it, and not into the diary", async () => {
  const user = await newUser();
  const [broth, rice] = [foodWith({ waterMl: 100 }), foodWith({ waterMl: 70 })];
  const plate = mealOf([
    [broth, 240],
    [rice, 100],
  ]);
  const soup = mealOf([], {
    isDrink: true,
    components: [{ foodId: broth.id, grams: 240, fluidShare: 1 }],
  });
  await seed(user, "foods", [broth, rice]);
  await seed(user, "meals", [plate, soup]);
  await seed(user, "log_entries", [entryOf(broth, 240)]);
  const [a, b] = await Promise.all([Phone.of(user), Phone.of(user)]);
  const entries = await rowsOf("log_entries", user.id);

  for (const isDrink of [true, false]) {
    await a.account.ownFoods.save({ ...broth, isDrink }, { ...broth, isDrink: !isDrink });
    await a.sync();
    await b.sync();
    const shares = [plate, soup].map(({ id }) =>
      b.account.ownFoods
        .mealsById()
        .get(id)
        .components.map(({ fluidShare }) => fluidShare),
    );
    expect(shares).toEqual([[Number(isDrink), 0], [1]]);
    expect(await rowsOf("log_entries", user.id)).toEqual(entries);
  }
  expect([...a.errors, ...b.errors]).toEqual([]);
});

it("weighs a serving anew when one phone changes the pot and another how many it serves", async () => {
  const user = await newUser();
  const food = foodWith({});
  const meal = mealOf([[food, 400]], { servingG: 300 });
  await seed(user, "foods", [food]);
  await seed(user, "meals", [meal]);
  const [a, b] = await Promise.all([Phone.of(user), Phone.of(user)]);

  const { components } = mealOf([[food, 800]]);
  await b.account.ownFoods.save({ ...meal, components, servingG: 600 }, meal);
  await b.sync();
  await a.account.ownFoods.save({ ...meal, servings: 3, servingG: 100 }, meal);
  await a.sync();
  expect(a.account.ownFoods.mealsById().get(meal.id)).toMatchObject({
    components,
    servings: 3,
    servingG: 200,
    syncState: "synced",
  });
});

it("opens and saves the first release's foods and meals without changing them", async () => {
  const phone = new Phone(new Map(Object.entries(firstRelease)));
  const catalog = new Catalog(storageOver(phone.disk), () => undefined);
  await phone.relaunch();
  await catalog.open();
  const [foods, meals] = [phone.store.rows("foods"), phone.store.rows("meals")];
  const lookup = { food: (id) => phone.store.rowsById("foods").get(id) ?? catalog.foods.get(id) };

  expect([foods.length, meals.length]).toEqual([4, 1]);
  for (const food of foods)
    expect(customFoodSchema(food.id, foods).parse(foodDraftOf(food))).toEqual(
      contentOf("foods", food),
    );
  for (const meal of meals)
    expect(mealFormSchema(meal.id, meal, meals).parse(mealDraftOf(meal, lookup))).toEqual(
      contentOf("meals", meal),
    );
});
