import { range } from "es-toolkit";
import { GRAM, millilitre } from "@/domain/units/quantity";
import { entryOf, foodWith, lookupOf, mealOf } from "@testing/builders";
import { SALT, usdaDish } from "@testing/recipes";
import { findLoggable } from "./loggable";
import { adjustmentOf } from "./part";
import { madeWithoutSalt, recipeSaltOf } from "./recipeSalt";

const GRAIN = foodWith({ sodiumMg: 100, potassiumMg: 50 }, { name: "Grain" });
const RICE = usdaDish(
  [
    [GRAIN, 100],
    [SALT, 1],
  ],
  { sodiumMg: 550, phosphorusMg: 1 },
  { name: "Rice" },
);
const FOODS = [RICE, GRAIN, SALT];

const rice = (foods = FOODS) => findLoggable(lookupOf(foods), RICE.id);
const saltOf = (item, amount) => recipeSaltOf(item, { amount, unit: GRAM });
const sodiumOf = (item, grams) => entryOf(item, grams).snapshot.sodiumMg;

function ownMeal(components, change = (component) => component) {
  const meal = mealOf(components);
  return findLoggable(
    lookupOf(FOODS, [{ ...meal, components: meal.components.map(change) }]),
    meal.id,
  );
}

describe("a USDA dish", () => {
  it("opens into parts that are scaled to its own figures", () => {
    const { parts, snapshot } = entryOf(rice(), 200);
    expect(parts).toMatchObject([
      { foodId: GRAIN.id, grams: 200 },
      { foodId: SALT.id, grams: 2 },
    ]);
    expect(snapshot).toMatchObject({
      sodiumMg: expect.closeTo(1100, 9),
      phosphorusMg: expect.closeTo(2, 9),
    });
    expect(adjustmentOf(parts[0], "sodiumMg")).toEqual({
      reason: "scaled",
      listed: 100,
      factor: expect.closeTo(1.1),
    });
    expect(adjustmentOf(parts[0], "potassiumMg")).toBeNull();
  });

  it.each([
    [[RICE], ["Rice"]],
    [[RICE, GRAIN], ["Rice"]],
    [
      [RICE, SALT],
      ["Rice", "Salt, table"],
    ],
  ])("counts the same before its ingredients have arrived (%#)", (foods, names) => {
    expect(rice(foods).parts.map(({ name }) => name)).toEqual(names);
    expect(sodiumOf(rice(foods), 100)).toBeCloseTo(550, 9);
  });

  it("never has more sodium in its salt than in all", () => {
    const item = rice([{ ...usdaDish([[SALT, 1]], { sodiumMg: 396 }), id: RICE.id }, SALT]);
    expect(saltOf(item, 100).sodiumMg).toBeCloseTo(396, 9);
    expect(sodiumOf(madeWithoutSalt(item), 100)).toBeCloseTo(0, 9);
  });

  it("can be made without its salt, and with it again", () => {
    const unsalted = madeWithoutSalt(rice());
    expect(sodiumOf(unsalted, 100)).toBeCloseTo(110);
    expect(saltOf(unsalted, 50)).toEqual({
      grams: 0.5,
      sodiumMg: expect.closeTo(220),
      isLeftOut: true,
    });
    expect(madeWithoutSalt(unsalted, false)).toEqual(rice());
  });
});

describe("an own meal", () => {
  it("shows its dishes' salt as one part, apart from salt that the user added", () => {
    const item = ownMeal([
      [RICE, 100],
      [RICE, 50],
      [SALT, 2],
    ]);
    expect(item.parts.map(({ grams }) => grams)).toEqual([100, 50, 2, 1.5]);
    expect(saltOf(item, 152).sodiumMg).toBeCloseTo(660);
    expect(sodiumOf(item, 152)).toBeCloseTo(825 + 800);
  });

  it("never gets back the salt of a component made without it", () => {
    const item = ownMeal([[RICE, 100]], (component) => ({ ...component, withoutSalt: true }));
    expect(sodiumOf(madeWithoutSalt(item, false), 100)).toBeCloseTo(110);
  });

  it.each([99, 100])("of %d salted dishes fits an entry and counts them all", (count) => {
    const item = ownMeal(range(count).map(() => [RICE, 10]));
    expect(item.parts).toHaveLength(100);
    expect(sodiumOf(item, count * 10)).toBeCloseTo(count * 55);
  });
});

it("counts no more of a drink's water than its volume", () => {
  const drink = foodWith({ waterMl: 96 }, { isDrink: true, density: 1.1 });
  const { snapshot, parts } = entryOf(drink, { amount: 250, unit: millilitre(1.1) });
  expect(snapshot.waterMl).toBeLessThanOrEqual(250);
  expect(snapshot.waterMl).toBeCloseTo(250, 6);
  expect(adjustmentOf(parts[0], "waterMl")).toMatchObject({ reason: "volume", listed: 96 });
});
