import { usdaRecord } from "@testing/usdaStandIn";
import { consistencyOf } from "./liquids.ts";
import { stageFood } from "./stagedFood.ts";
import { usdaFoodSchema } from "./usdaShapes.ts";

const foodOf = (sketch, fields) =>
  stageFood(usdaFoodSchema.parse({ ...usdaRecord({ code: 1, ...sketch }), ...fields })).food;
const nutrientsOf = (...rows) =>
  foodOf({}, { foodNutrients: rows.map(([nutrientNumber, value]) => ({ nutrientNumber, value })) })
    .per100;

describe("nutrients", () => {
  it("take kcal, not the kJ listed before it", () =>
    expect(nutrientsOf(["268", 218], ["208", 52]).kcal).toBe(52));

  it("prefer the specific energy factor to the general one", () => {
    expect(nutrientsOf(["957", 125], ["958", 119]).kcal).toBe(119);
    expect(nutrientsOf(["957", 125]).kcal).toBe(125);
  });

  it("keep zero apart from a missing row and a row without a value", () => {
    expect(nutrientsOf(["307", 0], ["306", undefined])).toMatchObject({
      sodiumMg: 0,
      potassiumMg: null,
      phosphorusMg: null,
    });
  });
});

describe("servings", () => {
  it("default to the named portion nearest the typical weight, which is never shown", () => {
    const food = foodOf({
      portions: { "1 cup, mashed": 225, "1 fruit": 126, "Quantity not specified": 120 },
    });
    expect(food.portions).toEqual([
      { label: "1 fruit", grams: 126 },
      { label: "1 cup, mashed", grams: 225 },
    ]);
  });

  it("fall back to 100 g", () =>
    expect(foodOf({ portions: {} })).toMatchObject({ servingG: 100, servingLabel: "100 g" }));

  it.each([
    [7002, { "1 fl oz (with ice)": 23, "1 cup": 248 }, 1.0482],
    [7002, { "1 box": 200 }, 1],
    [5806, { "1 pop": 50 }, null],
    [6002, { "1 cup": 248 }, null],
  ])("in category %d with %j have a density of %p", (wweia, portions, density) => {
    expect(foodOf({ wweia, portions }).density).toBe(density);
  });
});

it.each([
  ["Beverages, lemonade, powder, prepared with water", "Beverages", 96, "pourable"],
  ["Beverages, lemonade, powder", "Beverages", 2, "solid"],
  ["Beverages, malted drink", "Beverages", 3, "solid"],
  ["Soup, tomato, canned, condensed", "Soups, Sauces, and Gravies", 81, "solid"],
  ["Gravy, mushroom, canned", "Soups, Sauces, and Gravies", 89, "pourable"],
  ["Gravy, brown, dry", "Soups, Sauces, and Gravies", 5, "solid"],
  ["Sausage gravy", "Dips, gravies, other sauces", 70, "pourable"],
  ["Biscuit with gravy", "Turnovers and other grain-based items", 66, "solid"],
  ["Grape juice, canned", "Fruits and Fruit Juices", 84, "pourable"],
  ["Peaches, canned, juice pack", "Fruits and Fruit Juices", 87, "solid"],
  ["Ice creams, vanilla", "Sweets", 61, "frozen"],
])("%s, in %s with %d g of water, is %s", (name, category, waterMl, consistency) => {
  expect(consistencyOf({ name, category, waterMl, wweia: null })).toBe(consistency);
});
