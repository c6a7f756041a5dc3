import { assert, constantFrom, option, property, record, tuple } from "fast-check";
import { newFluidEntry, totalsOf } from "@/domain/diary/entry";
import { findLoggable, loggableFood } from "@/domain/foods/loggable";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, perNutrient } from "@/domain/nutrients/nutrientTable";
import { SALT_ID } from "@shared/foodShapes";
import { hundredths, SEEDED } from "@testing/arbitraries";
import { entryOf, foodWith, lookupOf, mealOf } from "@testing/builders";
import { ingredientsOf, rulesBrokenBy, wholeEntry } from "@testing/swapChecks";
import { compareSwap, fitsDay, swapsFor } from "./swaps";

const usda = (id, category, name, values = {}, fields = {}) =>
  foodWith(values, { id, category, name, source: "usda", ...fields });

const SALTED = { recipe: [{ foodId: SALT_ID, grams: 0.5 }] };
const GRAINS = "Pasta, noodles, cooked grains";
const POTATOES = "White potatoes, baked or boiled";

const salt = usda(SALT_ID, "Spices and Herbs", "Salt, table", { sodiumMg: 40_000 });
const potato = usda("fndds-1", POTATOES, "Potato, baked", { potassiumMg: 500, proteinG: 3 });
const rice = usda(
  "fndds-56205008",
  "Rice",
  "Rice, white, cooked",
  { sodiumMg: 202, potassiumMg: 60, proteinG: 2 },
  SALTED,
);
const pasta = usda("fndds-56130000", GRAINS, "Pasta, cooked", {
  potassiumMg: 50,
  phosphorusMg: 60,
  proteinG: 6,
});
const boiled = usda("fndds-71103010", POTATOES, "Potato, boiled", { potassiumMg: 300 });
const couscous = usda("fndds-56207160", GRAINS, "Couscous, cooked", { potassiumMg: 10 });
const milk = usda(
  "fndds-2",
  "Milk, whole",
  "Milk, whole",
  { phosphorusMg: 100, waterMl: 70 },
  { isDrink: true, density: 1.25 },
);
const riceMilk = usda(
  "fndds-11360000",
  "Plant-based milk",
  "Rice milk",
  { phosphorusMg: 50, waterMl: 80 },
  { isDrink: true, density: 1 },
);
const soySauce = usda("fndds-3", "Soy-based condiments", "Soy sauce", {
  sodiumMg: 5000,
  potassiumMg: 400,
});
const lightSoySauce = usda("fndds-41420350", "Soy-based condiments", "Soy sauce, reduced sodium", {
  sodiumMg: 3000,
  potassiumMg: 400,
});
const FOODS = [potato, rice, pasta, boiled, couscous, milk, riceMilk, soySauce, lightSoySauce];
const lookup = lookupOf([salt, ...FOODS]);

const logged = (food, grams, from = lookup) => entryOf(findLoggable(from, food.id), grams);
const dayOf = (values, ...entries) => totalsOf([entryOf(foodWith(values), 100), ...entries]);

const settingFor = (entry, key, { restOfDay = {}, ...rest } = {}) => ({
  key,
  day: dayOf(restOfDay, entry),
  goals: DEFAULT_GOALS,
  lookup,
  ...rest,
});
const swapsOf = (entry, key, options) =>
  swapsFor(wholeEntry(entry), settingFor(entry, key, options));
const namesOf = (...inquiry) => swapsOf(...inquiry).map(({ name }) => name);

describe("another food", () => {
  const baked = logged(potato, 200);

  it("is the most natural first, without the salt of its recipe", () => {
    expect(swapsOf(baked, "potassiumMg")).toMatchObject([
      { name: "White rice", saves: 880, proteinChange: -2, isWithoutSalt: true, basis: "weight" },
      { name: "Pasta", saves: 900, proteinChange: 6, isWithoutSalt: false },
      { name: "Peeled boiled potato", saves: 400 },
    ]);
  });

  it("includes the one that brings the day within its goal", () => {
    expect(namesOf(baked, "potassiumMg", { restOfDay: { potassiumMg: 1950 } })).toEqual([
      "White rice",
      "Pasta",
      "Couscous",
    ]);
  });

  it("takes no other mineral over", () => {
    expect(namesOf(baked, "potassiumMg", { restOfDay: { phosphorusMg: 680 } })).toContain("Pasta");
    expect(namesOf(baked, "potassiumMg", { restOfDay: { phosphorusMg: 681 } })).not.toContain(
      "Pasta",
    );
  });

  it("keeps the calories that are a goal to reach, unless few are at stake", () => {
    const goals = { ...DEFAULT_GOALS, kcalAim: "reach" };
    const withKcal = (kcal) => ({
      ...baked,
      parts: baked.parts.map((part) => ({ ...part, per100: { ...part.per100, kcal } })),
    });
    expect(namesOf(withKcal(300), "potassiumMg")).toContain("Pasta");
    expect(namesOf(withKcal(300), "potassiumMg", { goals })).toEqual([]);
    expect(namesOf(withKcal(20), "potassiumMg", { goals })).toContain("Pasta");
  });

  it("keeps the protein that is a goal to reach", () => {
    const goals = { ...DEFAULT_GOALS, proteinAim: "reach" };
    expect(namesOf(baked, "potassiumMg", { goals })).toEqual(["Pasta"]);
    expect(namesOf(baked, "proteinG")).toContain("White rice");
    expect(namesOf(baked, "proteinG", { goals })).toEqual([]);
  });

  it("is the same volume of a drink", () => {
    expect(swapsOf(logged(milk, 250), "phosphorusMg")).toMatchObject([
      { basis: "volume", quantity: { amount: 200, unit: { kind: "mL" } }, saves: 150 },
    ]);
  });

  it("is no reduced-sodium product with more potassium", () => {
    const spoonful = logged(soySauce, 15);
    const richer = { ...lightSoySauce, per100: { ...lightSoySauce.per100, potassiumMg: 450 } };
    expect(namesOf(spoonful, "sodiumMg")).toEqual(["Reduced-sodium soy sauce"]);
    expect(namesOf(spoonful, "sodiumMg", { lookup: lookupOf([soySauce, richer]) })).toEqual([]);
  });

  it("is not offered for a trifle, or for an own food", () => {
    const own = foodWith({ potassiumMg: 500 }, { name: "Potato, baked" });
    expect(namesOf(logged(potato, 10), "potassiumMg")).toEqual([]);
    expect(namesOf(entryOf(own, 200), "potassiumMg", { lookup: lookupOf([own, rice]) })).toEqual(
      [],
    );
  });

  it.each([
    ["Sunday dinner", 3],
    ["Potato casserole", 0],
  ])("suits the dish that an ingredient is in: %s", (name, count) => {
    const meal = mealOf(
      [
        [potato, 200],
        [milk, 50],
      ],
      { name },
    );
    const withMeal = lookupOf([salt, ...FOODS], [meal]);
    const entry = logged(meal, 250, withMeal);
    const setting = settingFor(entry, "potassiumMg", { lookup: withMeal });
    expect(swapsFor(ingredientsOf(entry)[0], setting)).toHaveLength(count);
  });
});

describe("the same food without salt", () => {
  it("stands alone where the salt is the cause, and covers every repeat", () => {
    const entry = logged(rice, 100);
    const twice = { foodId: rice.id, grams: 200, parts: [...entry.parts, ...entry.parts] };
    expect(swapsFor(twice, settingFor(entry, "sodiumMg"))).toMatchObject([
      { kind: "withoutSalt", saves: 400, totals: { sodiumMg: { known: 4 } } },
    ]);
  });

  it("is offered for an early entry, whose food was never opened", () => {
    const entry = entryOf(rice, 100);
    const early = { ...entry, parts: [{ ...entry.parts[0], foodId: undefined }] };
    expect(swapsOf(early, "sodiumMg")).toMatchObject([
      { item: { id: rice.id }, isWithoutSalt: true, saves: 200 },
    ]);
  });

  it("is not offered for what a restaurant salted", () => {
    const bought = { ...rice, id: "fndds-4", name: "Rice, from restaurant" };
    const from = lookupOf([salt, bought, rice]);
    expect(namesOf(logged(bought, 100, from), "sodiumMg", { lookup: from })).toEqual([
      "White rice",
    ]);
  });
});

describe("a picked food", () => {
  it("may have more, and what it does not list is not a saving", () => {
    const entry = logged(potato, 100);
    const picked = loggableFood(foodWith({ potassiumMg: 700, proteinG: null, phosphorusMg: null }));
    const compared = (key) => compareSwap(wholeEntry(entry), picked, settingFor(entry, key));
    expect(compared("potassiumMg")).toMatchObject({ saves: -200, proteinChange: null });
    expect(compared("phosphorusMg").saves).toBeNull();
  });

  it("takes the volume of plain fluid", () => {
    const entry = newFluidEntry(logged(milk, 1));
    const { quantity } = compareSwap(
      wholeEntry(entry),
      loggableFood(milk),
      settingFor(entry, "waterMl"),
    );
    expect(quantity).toMatchObject({ amount: 250, unit: { kind: "mL", grams: 1.25 } });
  });
});

it("lets a day that is over go only a trace further", () => {
  const fits = (before, after) =>
    fitsDay(dayOf({ sodiumMg: before }), dayOf({ sodiumMg: after }), "potassiumMg", DEFAULT_GOALS);
  expect([fits(1995, 2000), fits(1995, 2005), fits(2500, 2515), fits(2500, 2530)]).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

it("offers nothing that breaks a rule, whatever the values", () => {
  const anyValues = record(
    perNutrient((key) => option(hundredths(0, key === "waterMl" ? 80 : 300), { freq: 40 })),
  );
  const anyCase = record({
    foods: tuple(...FOODS.map((food) => anyValues.map((per100) => ({ ...food, per100 })))),
    grams: hundredths(1, 300),
    restOfDay: record(perNutrient((key) => hundredths(0, DEFAULT_GOALS[key]))),
    fluid: hundredths(1, 1600),
    proteinAim: constantFrom("stayUnder", "reach"),
  });
  let offered = 0;
  assert(
    property(anyCase, ({ foods, grams, restOfDay, fluid, proteinAim }) => {
      const from = lookupOf([salt, ...foods]);
      const water = entryOf(foodWith({ waterMl: 100 }, { isDrink: true }), fluid);
      for (const entry of foods.map((food) => logged(food, grams, from))) {
        for (const key of NUTRIENT_KEYS) {
          const day = dayOf(restOfDay, entry, water);
          const setting = { key, day, goals: { ...DEFAULT_GOALS, proteinAim }, lookup: from };
          const others = swapsFor(wholeEntry(entry), setting).filter(({ item }) => item);
          offered += others.length;
          expect(others.length).toBeLessThanOrEqual(3);
          expect(others.flatMap((swap) => rulesBrokenBy(swap, wholeEntry(entry), setting))).toEqual(
            [],
          );
        }
      }
    }),
    SEEDED,
  );
  expect(offered).toBeGreaterThan(500);
});
