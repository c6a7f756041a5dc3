import { assert, constantFrom, property, record } from "fast-check";
import { totalsOf } from "@/domain/diary/entry";
import { findLoggable } from "@/domain/foods/loggable";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, perNutrient } from "@/domain/nutrients/nutrientTable";
import { EVERYDAY_FOOD_IDS, STAND_INS } from "@/domain/swaps/everydayFoods";
import { kindOf } from "@/domain/swaps/foodKind";
import { GROUPS } from "@/domain/swaps/kinds";
import { swapsFor } from "@/domain/swaps/swaps";
import { isFullyListed } from "@shared/foodShapes";
import { hundredths, SEEDED } from "@testing/arbitraries";
import { entryOf, foodWith } from "@testing/builders";
import { ingredientsOf, rulesBrokenBy, wholeEntry } from "@testing/swapChecks";
import { usdaFoods, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData } from "@testing/usdaData";

const servingOf = (food) => entryOf(findLoggable(usdaLookup(), food.id), food.servingG);

function namesFor(name, key, ingredient) {
  const entry = servingOf(usdaFoods().find((food) => food.name === name));
  const eaten = ingredient
    ? ingredientsOf(entry).find(({ parts }) => ingredient.test(parts[0].name))
    : wholeEntry(entry);
  const setting = { key, day: totalsOf([entry]), goals: DEFAULT_GOALS, lookup: usdaLookup() };
  return swapsFor(eaten, setting).map((swap) => swap.name);
}

(hasUsdaData ? describe : describe.skip)("swaps in USDA's whole catalog", () => {
  it("has every everyday food, with all six nutrients and of the kind it is listed under", () => {
    const foodOf = usdaLookup().food;
    expect(EVERYDAY_FOOD_IDS.filter((id) => !isFullyListed(foodOf(id).per100))).toEqual([]);
    for (const [kind, foods] of Object.entries(STAND_INS))
      for (const id of Object.keys(foods)) expect([id, kindOf(foodOf(id))]).toEqual([id, kind]);
  });

  it.each([
    ["Potato, baked, peel eaten", "potassiumMg", ["White rice", "Pasta", "Peeled boiled potato"]],
    ["Banana, raw", "potassiumMg", ["Apple", "Blueberries", "Pineapple"]],
    [
      "Milk, whole",
      "phosphorusMg",
      ["Unsweetened almond milk", "Rice milk", "Unsweetened soy milk"],
    ],
    [
      "Orange juice, 100%, NFS",
      "potassiumMg",
      ["Apple juice", "Cranberry juice cocktail", "Grape juice"],
    ],
    ["Coffee, brewed", "potassiumMg", ["Green tea"]],
    ["Raisins", "potassiumMg", ["Dried cranberries"]],
    ["Rice, white, cooked, no added fat", "sodiumMg", ["Made without salt"]],
    ["Beef, ground, patty", "sodiumMg", ["Made without salt"]],
    ["Soup, lentil, canned", "sodiumMg", []],
    ["Soybean curd", "phosphorusMg", []],
    ["Veggie burger patty, no bun", "sodiumMg", ["Firm tofu"]],
    ["Oats, raw", "phosphorusMg", []],
  ])("offers for %s and its %s: %j", (name, key, expected) => {
    expect(namesFor(name, key)).toEqual(expected);
  });

  it("offers an ingredient what suits its dish", () => {
    expect(namesFor("Salami sandwich on wheat, with cheese", "sodiumMg", /^Salami/)).toEqual([
      "Roast turkey",
      "Roast beef",
      "Roast pork",
    ]);
    expect(
      namesFor("Salami sandwich on wheat, with cheese", "potassiumMg", /^Salami/),
    ).not.toContain("Boiled egg");
    expect(namesFor("Soup, split pea", "potassiumMg", /^Peas/)).toEqual([]);
    expect(namesFor("Soup, pumpkin", "potassiumMg", /^Pumpkin/)).toEqual([]);
    expect(namesFor("Cereal, bran flakes, flavored", "potassiumMg", /^Raisins/)).toEqual([]);
  });

  it("takes nothing dry for a drink, a cooked grain or a hot cereal, going by its water", () => {
    const wet = [
      "grain",
      "pasta",
      "hotCereal",
      "beans",
      "juice",
      "milk",
      "plantMilk",
      ...Object.keys(GROUPS.otherDrink),
    ];
    const dry = usdaFoods().filter(
      (food) => wet.includes(kindOf(food)) && (food.per100.waterMl ?? 100) < 50,
    );
    expect(dry.map(({ name }) => name)).toEqual([]);
  });

  it("breaks no rule for any food or ingredient", () => {
    const entries = usdaFoods().map(servingOf);
    const anyDay = record({
      key: constantFrom(...NUTRIENT_KEYS),
      values: record(perNutrient((key) => hundredths(0, DEFAULT_GOALS[key] * 1.2))),
      proteinAim: constantFrom("stayUnder", "reach"),
    });
    let offered = 0;
    assert(
      property(anyDay, ({ key, values, proteinAim }) => {
        const restOfDay = entryOf(foodWith(values, { isDrink: true }), 100);
        const goals = { ...DEFAULT_GOALS, proteinAim };
        const broken = entries.flatMap((entry) => {
          const setting = { key, day: totalsOf([restOfDay, entry]), goals, lookup: usdaLookup() };
          return [wholeEntry(entry), ...ingredientsOf(entry)].flatMap((eaten) => {
            const others = swapsFor(eaten, setting).filter(({ item }) => item);
            offered += others.length;
            return others.flatMap((swap) => rulesBrokenBy(swap, eaten, setting));
          });
        });
        expect(broken).toEqual([]);
      }),
      { ...SEEDED, numRuns: 12, endOnFailure: true },
    );
    expect(offered).toBeGreaterThan(10_000);
  });
});
