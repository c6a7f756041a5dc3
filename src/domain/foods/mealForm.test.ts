import { GRAM } from "@/domain/units/quantity";
import { SALT_ID } from "@shared/foodShapes";
import { foodWith, mealOf, lookupOf } from "@testing/builders";
import { findLoggable } from "./loggable";
import {
  BLANK_MEAL,
  mealDraftOf,
  mealFormSchema,
  newComponent,
  runningTotals,
  saltChoicesIn,
} from "./mealForm";
import { partsTotals } from "./part";

const solid = foodWith({ potassiumMg: 400, waterMl: 70 });
const drink = foodWith({ waterMl: 90 }, { isDrink: true, density: 1 });
const lookup = lookupOf([solid, drink]);
const totalsOf = (draft) => runningTotals(draft, lookup);
const typed = (food, text, isDrinkMeal = false) => ({
  ...newComponent(food, isDrinkMeal, lookup),
  quantity: { text, unit: GRAM },
});
const draftWith = (fields) => ({
  ...BLANK_MEAL,
  name: "Stew",
  components: [typed(solid, "100")],
  ...fields,
});

it.each([
  [{ components: [] }, "at least 1 food"],
  [{ components: Array(101).fill(typed(solid, "1")) }, "at most 100 foods"],
  [{ components: [typed(solid, "0.09")] }, "between 0.1 and 5,000 g"],
  [{ servings: "0" }, "between 0.1 and 100"],
  [{ servings: "101" }, "between 0.1 and 100"],
  [{ name: "" }, "Enter a name"],
])("names the cause in case %#", (fields, cause) => {
  expect(mealFormSchema("id").safeParse(draftWith(fields)).error.issues[0].message).toContain(
    cause,
  );
});

it("totals the whole meal and one serving", () => {
  expect(
    totalsOf(
      draftWith({ servings: "4", components: [typed(solid, "1,000"), typed(drink, "200")] }),
    ),
  ).toMatchObject({
    whole: { potassiumMg: { known: 4000 }, waterMl: { known: 180 } },
    perServing: { potassiumMg: { known: 1000 }, waterMl: { known: 45 } },
  });
});

it("counts the water of solids in a soup", () => {
  expect(totalsOf(draftWith({ components: [typed(solid, "100", true)] })).whole.waterMl.known).toBe(
    70,
  );
});

it("shows no total while a quantity cannot be read", () => {
  expect(
    totalsOf(draftWith({ components: [typed(solid, "100"), typed(drink, "a cup")] })),
  ).toBeNull();
});

it("copies a ready-made meal with its fluid shares, its pinches and its cooked weight", () => {
  const components = [
    { foodId: solid.id, grams: 0.0312345, fluidShare: 0.8 },
    { foodId: drink.id, grams: 300, fluidShare: 0.8 },
  ];
  const soup = mealOf([], { isPreset: true, isDrink: true, servingG: 245, components });
  expect(mealFormSchema("copy", soup).parse(mealDraftOf(soup, lookup))).toMatchObject({
    isPreset: false,
    components,
    servingG: expect.closeTo(245),
  });
});

it("saves what it does not edit in a component as it was", () => {
  const components = [
    { foodId: drink.id, grams: 250, fluidShare: 1, isPlainFluid: true },
    { foodId: solid.id, grams: 40, fluidShare: 0, dishId: "fndds-1" },
  ];
  const meal = mealOf([], { components });
  expect(mealFormSchema(meal.id, meal).parse(mealDraftOf(meal, lookup)).components).toEqual(
    components,
  );
});

describe("a food whose recipe holds salt", () => {
  const salt = foodWith({ sodiumMg: 40000 }, { id: SALT_ID, source: "usda" });
  const grain = foodWith({ sodiumMg: 10 }, { source: "usda" });
  const recipe = [
    { foodId: grain.id, grams: 100 },
    { foodId: SALT_ID, grams: 1 },
  ];
  const named = { id: "fndds-1", name: "Porridge, NFS", servingG: 100 };
  const dish = foodWith({ sodiumMg: 451 }, { ...named, source: "usda", recipe });
  const readyMade = mealOf(
    [
      [grain, 100],
      [salt, 1],
    ],
    { ...named, isPreset: true },
  );
  const asListed = lookupOf([salt, grain, dish, solid], [readyMade]);
  const unsalted = { ...asListed, isMadeWithoutSalt: (id) => id === dish.id };
  const mealWith = (component) =>
    mealFormSchema("own").parse(draftWith({ components: [component, typed(solid, "1")] }));

  function expectSodium(draft, mg) {
    const saved = lookupOf([salt, grain, dish], [mealFormSchema("own").parse(draft)]);
    expect(runningTotals(draft, asListed).whole.sodiumMg.known).toBeCloseTo(mg);
    expect(partsTotals(findLoggable(saved, "own").parts).sodiumMg.known).toBeCloseTo(mg);
    expect(
      runningTotals(mealDraftOf(saved.meal("own"), saved), saved).whole.sodiumMg.known,
    ).toBeCloseTo(mg);
  }

  it.each([
    ["USDA's figure", asListed, 451],
    ["the remembered choice", unsalted, 11],
  ])("starts with %s, added or copied, and keeps it when saved", (_, foods, mg) => {
    expectSodium(draftWith({ components: [newComponent(dish, false, foods)] }), mg);
    expectSodium(mealDraftOf(readyMade, foods), mg);
  });

  it("is copied under its name on screen", () => {
    expect(mealDraftOf(readyMade, asListed).name).toBe("Porridge");
  });

  it("makes no meal of the salt that was left out of it", () => {
    const components = mealDraftOf(readyMade, unsalted).components.slice(1);
    expect(
      mealFormSchema("own").safeParse(draftWith({ components })).error.issues[0].message,
    ).toContain("at least 1 food");
  });

  it("has its choice remembered only where the form changed it", () => {
    const [salted, without] = [asListed, unsalted].map((foods) =>
      mealWith(newComponent(dish, false, foods)),
    );
    expect(saltChoicesIn(without, BLANK_MEAL, asListed)).toEqual({ [dish.id]: true });
    expect(saltChoicesIn(salted, mealDraftOf(without, asListed), asListed)).toEqual({
      [dish.id]: false,
    });
    expect(saltChoicesIn(salted, mealDraftOf(salted, unsalted), unsalted)).toEqual({});
  });
});
