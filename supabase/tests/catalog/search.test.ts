import { once } from "es-toolkit";
import { findFoods } from "@/domain/search/findFoods";
import { FoodIndex } from "@/domain/search/foodIndex";
import { rowsOf } from "@/domain/search/phrasebook";
import { searchName } from "@/domain/search/search";
import { BRAND_NAMES } from "@/domain/search/tables/brands";
import { BRITISH_NAMES } from "@/domain/search/tables/british";
import { CLOSEST_FOODS } from "@/domain/search/tables/closest";
import { KITCHEN_NAMES } from "@/domain/search/tables/kitchen";
import { UNLISTED_FOODS } from "@/domain/search/tables/unlisted";
import { VARIETIES } from "@/domain/search/tables/varieties";
import { gramsOf, portionText } from "@/domain/units/quantity";
import { readAmount } from "@/domain/units/readAmount";
import { entryOf, foodWith, lookupOf } from "@testing/builders";
import { missedPhrases } from "@testing/relevance";
import { PHRASES } from "@testing/searchCases";
import { usdaFoods, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData } from "@testing/usdaData";

const usdaIndex = once(() => {
  const index = new FoodIndex();
  for (const food of usdaFoods()) index.put(food);
  return index;
});

function first(text, options) {
  const { results, note } = findFoods(text, {
    index: usdaIndex(),
    lookup: usdaLookup(),
    limit: 10,
    ...options,
  });
  const found = results[0]?.open();
  const perUnit = found?.item.isDrink ? found.item.density : 1;
  const gOrMl = found?.said?.ok ? Math.round(gramsOf(found.said.value) / perUnit) : null;
  return { ...found, name: found?.item.name, gOrMl, note };
}

const idsOf = (...names) =>
  new Set(names.map((name) => usdaFoods().find((food) => food.name === name).id));

(hasUsdaData ? describe : describe.skip)("searching all USDA's foods", () => {
  it("gives the right food first for 95% of the names that other people wrote", () => {
    const missed = missedPhrases(PHRASES, first);
    expect(missed.slice(Math.floor(PHRASES.length * 0.05))).toEqual([]);
  });

  it.each([
    ["4 oz cranberry juice", "Cranberry juice, 100%, not a blend"],
    ["2 eggs", "Egg, whole, cooked, NS as to cooking method"],
    ["2 slices white toast", "Bread, white, toasted"],
    ["2 tsp butter", "Butter, NFS"],
    ["6 oz coffee", "Coffee, NS as to type"],
    ["3 oz canned tuna", "Fish, tuna, canned"],
    ["1 hard roll", "Roll, hard, NS as to major flour"],
    ["1 leaf lettuce", "Lettuce, raw"],
    ["1 tbsp mayonnaise", "Mayonnaise, regular"],
    ["1/2 cup coleslaw", "Coleslaw"],
    ["1 oz salt-free pretzels", "Pretzels, hard, plain, unsalted"],
    ["1/2 cup canned peaches", "Peach, canned, NFS"],
    ["8 oz ginger ale", "Soft drink, ginger ale"],
    ["4 oz hamburger patty", "Beef, ground, patty"],
    ["1 hamburger bun", "Roll, white, hamburger bun"],
    ["2 tsp ketchup", "Ketchup"],
    ["1 cup salad greens", "Mixed salad greens, raw"],
    ["1 tbsp oil and vinegar dressing", "Salad dressing, home recipe, vinegar and oil"],
    ["8 oz lemonade", "Lemonade, fruit flavored drink"],
    ["4 oz milk", "Milk, NFS"],
    ["1 slice apple pie", "Pie, apple"],
  ])("reads a dialysis menu's %j", (text, name) => {
    expect(first(text)).toMatchObject({ name, said: { ok: true } });
  });

  it.each([
    ["2 eggs", /^Egg, whole/, 100],
    ["3 oz chicken breast", /^Chicken breast/, 85],
    ["8 ounces of water", /^Water/, 237],
    ["1,5 l water", /^Water/, 1500],
    ["1 tablespoon butter", /^Butter/, 14],
    ["teaspoon sugar", /^Sugar/, 4],
    ["large banana", /^Bananas, raw/, 136],
    ["2% milk", /^Milk, reduced fat \(2%\)/, null],
    ["7 up", /^Soft drink, fruit flavored, caffeine free/, null],
  ])("takes the amount in %j", (text, name, gOrMl) => {
    expect(first(text)).toMatchObject({ name: expect.stringMatching(name), gOrMl });
  });

  it.each([
    ["6 saltines", /^Crackers, saltine/, "6 crackers · 18 g"],
    ["4 oreos", /^Cookie, chocolate sandwich/, "4 Oreo sandwich cookies · 44 g"],
    ["5 gummy bears", /^Candy, gummy/, "5 pieces · 10 g"],
    ["half a bagel", /^Bagel$/, "½ bagel · 52.5 g"],
    ["1 blueberry muffin", /^Muffins, blueberry/, "1 medium muffin · 113 g"],
    ["1 corn on the cob", /^Corn, fresh, cooked/, "1 ear · 105 g"],
    ["1 string cheese", /Mozzarella/, "1 stick · 28.4 g"],
    ["5 cocktail sausages", /^Sausage/, "5 cocktail links · 50 g"],
    ["2 pineapple rings", /^Pineapple/, "2 slices · 112 g"],
    ["2 pear halves", /^Pear/, "1 pear · 180 g"],
    ["1/4 cantaloupe", /^Cantaloupe/, "¼ medium melon · 137.5 g"],
    ["1/8 of an apple pie", /^Pie, apple/, "⅛ pie · 150 g"],
    ["footlong meatball sub", /^Meatball sandwich/, "2 submarines · 540 g"],
    ["small glass of oj", /^Orange juice/, "¾ glass · 186 g"],
    ["large milk", /^Milk/, "12 fl oz · 366 g"],
    ["small bowl of oatmeal", /^Oatmeal/, "1 cup, cooked · 240 g"],
    ["heaped teaspoon of sugar", /^Sugar/, "1½ tsp · 6.3 g"],
    ["handful of grapes", /^Grapes/, "1 handful · 75 g"],
    ["handful of popcorn", /^Popcorn/, "1 handful · 14 g"],
    ["half a can of corn", /^Corn, canned/, "½ can · 144.4 g"],
    ["dad drank 6 ounces of coffee this morning", /^Coffee/, "6 fl oz · 180 g"],
  ])("counts %j as it was said", (text, name, portion) => {
    const { item, said } = first(text);
    expect([item.name, portionText(said.value, item)]).toEqual([
      expect.stringMatching(name),
      portion,
    ]);
  });

  it("gives no concentrate for the sake of its can", () => {
    expect(first("can of lemonade").item.isDrink).toBe(true);
  });

  it.each([
    [
      "steamed broccoli no salt",
      /^Broccoli, .*cooked/,
      "The closest is “cooked broccoli unsalted”",
    ],
    ["roasted cauliflower", /^Cauliflower, .*cooked/, "The closest is “cooked cauliflower”"],
    ["poached salmon", /^Fish, salmon, steamed/, "The closest is steamed, not poached"],
    ["I had 2 eggs for lunch", /^Egg, whole/, "Searched without “I had”, “for lunch”"],
    ["ham and eggs", /^Ham$/, "Searched without “eggs”"],
    ["broccoli and cheese", /broccoli/, "No exact match"],
  ])("says what it changed in %j", (text, name, note) => {
    expect(first(text)).toMatchObject({
      name: expect.stringMatching(name),
      note: expect.stringContaining(note),
    });
  });

  it.each(["ice chips", "crushed ice"])("takes %j as a cup of ice", (text) => {
    expect([first(text).name, gramsOf(first(text).said.value)]).toEqual(["Water, tap", 110]);
  });

  it.each([
    ["baking powder", /^Leavening agents, baking powder, double-acting/],
    ["zucchini", /^Squash, summer, zucchini, includes skin, raw/],
    ["walnuts", /^Walnuts, excluding honey roasted/],
    ["chocolate", /^Chocolate candy/],
    ["tomato sauce", /^Tomato products, canned, sauce$/],
    ["hard roll", /^Roll, hard/],
    ["big mac", /^Big Mac/],
    ["green beans", /^Green beans, .*cooked/],
    ["raw green beans", /^Green beans, raw/],
    ["fried chicken", /^Chicken, .*fried/],
    ["hamburger bun", /^Roll, white, hamburger bun/],
    ["skinless chicken breast", /^Chicken breast, .*skin not eaten/],
    ["unsalted butter", /^Butter, without salt/],
    ["salted cod", /^Fish, cod, .*dried and salted/],
    ["low sodium bread", /^Bread, white, .*low sodium/],
    ["chicken broth", /^Soup, chicken broth, ready-to-serve/],
  ])("gives %j with no note", (text, name) => {
    expect(first(text)).toMatchObject({ name: expect.stringMatching(name), note: null });
  });

  it.each([
    ["sea salt", /^Salt, table/],
    ["ice water", /^Water/],
    ["coffee black", /^Coffee, brewed$/],
    ["campbells chicken noodle", /^Soup, chicken noodle, canned$/],
    ["gammon", /^Ham$/],
    ["fillet of beef", /^Beef, steak, tenderloin/],
    ["fillet of pork", /^Pork, tenderloin/],
    ["beef stock cube", /bouillon.*dry/],
    ["lager", /^Beer$/],
    ["wholemeal bread", /^Bread, whole wheat$/],
    ["skimmed milk", /^Milk, fat free/],
    ["minced beef", /^Beef, ground$/],
    ["jacket potato", /^Potato, baked/],
    ["courgette", /zucchini, includes skin, raw/],
    ["oatmeal with 2% milk", /^Oatmeal, .*made with milk/],
    ["toast with butter", /^Bread, .*toasted/],
    ["coffee with cream and sugar", /^Coffee/],
    ["bagel with cream cheese", /^Bagel$/],
    ["low sodium rice", /^Rice, cooked/],
  ])("gives %j with a note", (text, name) => {
    expect(first(text)).toMatchObject({
      name: expect.stringMatching(name),
      note: expect.stringContaining(text),
    });
  });

  it.each(["unsalted rice", "rice no salt", "rice without salt"])(
    "makes %j without salt",
    (text) => {
      const [unsalted, usual] = [first(text), first("rice")];
      expect([unsalted.name, unsalted.withoutSalt, usual.withoutSalt]).toEqual([
        usual.name,
        true,
        false,
      ]);
      expect(entryOf(unsalted.item, 100).snapshot.sodiumMg).toBeLessThan(5);
      expect(entryOf(usual.item, 100).snapshot.sodiumMg).toBeGreaterThan(200);
    },
  );

  it.each(["unsalted chicken breast", "chicken thigh no salt"])(
    "cooks %j at home, since nobody can unsalt a restaurant's",
    (text) => {
      expect(first(text)).toMatchObject({
        name: expect.stringMatching(/from raw$/),
        withoutSalt: true,
      });
    },
  );

  it("gives a drink before a powder whose name does not say that it is one", () => {
    expect(first("tea with lemon").item.isDrink).toBe(true);
  });

  it("lets being recent decide only among equal matches", () => {
    const familiar = idsOf(
      "Oatmeal, regular or quick, made with milk, no added fat",
      "Soup, chicken noodle",
      "Tea, hot, leaf, green",
      "Bread, rye",
    );
    expect(["milk", "rice", "tea", "bread"].map((text) => first(text, { familiar }).name)).toEqual([
      "Milk, NFS",
      "Rice, cooked, NFS",
      "Tea, hot, leaf, green",
      "Bread, rye",
    ]);
  });

  it("finds a food for every name in the tables, and none for those that USDA lacks", () => {
    const finds = (name) => searchName(usdaIndex(), name, { limit: 1 }).foods.length > 0;
    const namesIn = (...tables) => tables.flatMap(rowsOf).map(([name]) => name);
    const listed = namesIn(BRAND_NAMES, BRITISH_NAMES, CLOSEST_FOODS, KITCHEN_NAMES, VARIETIES);
    expect(listed.filter((name) => !finds(name))).toEqual([]);
    expect(listed.filter((name) => readAmount(name).amount)).toEqual([]);
    expect(namesIn(UNLISTED_FOODS).filter(finds)).toEqual([]);
  });
});

it("takes a number in an own food's name as part of that name", () => {
  const [index, food] = [new FoodIndex(), foodWith({}, { name: "2 egg omelet" })];
  index.setOwnItems([food]);
  expect(
    findFoods("2 Egg omelet", { index, lookup: lookupOf([food]), limit: 1 }).results[0].open(),
  ).toMatchObject({ item: { id: food.id }, said: null });
});
