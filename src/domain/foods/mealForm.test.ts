import { GRAM } from "@/domain/units/quantity";
import { SALT_ID } from "@shared/foodShapes";
import { foodWith, mealOf, lookupOf } from "@testing/builders";
import { newComponent } from "./componentDraft";
import { findLoggable } from "./loggable";
import {
  BLANK_MEAL,
  componentsAsDrink,
  mealDraftOf,
  mealFormSchema,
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
  [{ name: "\u200b" }, "only invisible characters"],
  [{ components: [typed(solid, "3000"), typed(drink, "3000")] }, "serving would weigh 6,000 g"],
  [{ components: [typed(solid, "1")], servings: "100" }, "0.01 g, which is too little"],
])("names the cause in case %#", (fields, cause) => {
  expect(mealFormSchema("id").safeParse(draftWith(fields)).error.issues[0].message).toContain(
    cause,
  );
});

it("refuses a second meal of one name, and numbers a second copy", () => {
  const stew = mealOf([[solid, 100]], { name: "Stew" });
  expect(
    mealFormSchema("id", undefined, [stew]).safeParse(draftWith({})).error.issues,
  ).toMatchObject([{ path: ["name"], message: expect.stringContaining("a meal named “Stew”") }]);
  expect(mealDraftOf({ ...stew, isPreset: true }, lookup, [stew]).name).toBe("Stew (2)");
});

it("lets a stored meal that would now be refused be saved as it is, or renamed", () => {
  const pot = mealOf([
    [solid, 3000],
    [drink, 3000],
  ]);
  const schema = mealFormSchema(pot.id, pot, [pot, { ...pot, id: "twin" }]);
  const draft = mealDraftOf(pot, lookup);
  expect(schema.parse(draft)).toEqual(pot);
  expect(schema.parse({ ...draft, name: "Pot" })).toEqual({ ...pot, name: "Pot" });
  expect(schema.parse({ ...draft, servings: "8" })).toEqual({ ...pot, servings: 8 });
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

it("puts every fluid share back when the soup switch is put back", () => {
  const components = [{ foodId: drink.id, grams: 100, fluidShare: 0 }];
  const pancakes = mealDraftOf(mealOf([], { components }), lookup);
  const asSoup = componentsAsDrink(pancakes.components, true, pancakes);
  expect(asSoup).toMatchObject([{ fluidShare: 1 }]);
  expect(componentsAsDrink(asSoup, false, pancakes)).toEqual(pancakes.components);
});

describe("a copy", () => {
  const edited = (meal, grams, fields) => {
    const draft = mealDraftOf(meal, lookup);
    const components = draft.components.map((component, index) => ({
      ...component,
      quantity: { text: `${grams[index]}`, unit: GRAM },
    }));
    return mealFormSchema("copy", meal).parse({ ...draft, components, ...fields });
  };
  const fluidIn = (meal) =>
    partsTotals(findLoggable(lookupOf([solid, drink], [meal]), meal.id).parts).waterMl.known;
  const served = (label, grams) => ({
    servingG: grams,
    servingLabel: label,
    portions: [{ label, grams }],
  });
  // Half of its 340 mL of water boils off.
  const components = [
    { foodId: solid.id, grams: 100, fluidShare: 0.5 },
    { foodId: drink.id, grams: 300, fluidShare: 0.5 },
  ];
  const soup = mealOf([], { components, isDrink: true, ...served("1 cup", 230) });

  it("loses none of the water that is added to it, and is a cup again without it", () => {
    const thinned = edited(soup, [100, 500]);
    expect(fluidIn(thinned)).toBeCloseTo(170 + 180);
    expect(thinned).toMatchObject({ servingG: 430, servingLabel: null, portions: soup.portions });
    expect(edited(thinned, [100, 300])).toEqual({ ...soup, id: "copy" });
  });

  it("made four times over serves four of the same cup", () => {
    const pot = edited(soup, [400, 1200], { servings: "4" });
    expect(fluidIn(pot)).toBeCloseTo(4 * 170);
    expect(pot).toMatchObject(served("1 cup", 230));
  });

  it("is still one sandwich with less in it, but not when it is cut in two", () => {
    const sandwich = mealOf(
      [
        [solid, 160],
        [solid, 40],
      ],
      served("1 sandwich", 200),
    );
    expect(edited(sandwich, [160, 20])).toMatchObject(served("1 sandwich", 180));
    expect(edited(sandwich, [160, 40], { servings: "2" })).toMatchObject({
      servingG: 100,
      servingLabel: null,
      portions: sandwich.portions,
    });
  });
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
