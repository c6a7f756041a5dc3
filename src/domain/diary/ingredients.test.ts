import { mapValues, omit } from "es-toolkit";
import { array, assert, constantFrom, nat, property, record } from "fast-check";
import { findLoggable } from "@/domain/foods/loggable";
import { scaleParts } from "@/domain/foods/part";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { GRAM } from "@/domain/units/quantity";
import { SEEDED } from "@testing/arbitraries";
import { entryOf, foodWith, lookupOf, mealOf } from "@testing/builders";
import { SALT, usdaDish } from "@testing/recipes";
import { entrySchema, leftOutParts, newFluidEntry, withQuantity } from "./entry";
import { entryPortionText } from "./entryAmount";
import { componentsOf, TAP_WATER_ID } from "./entryComponents";
import { entrySalt, entryWithoutSalt } from "./entrySalt";
import { changeParts, restorePart } from "./ingredients";

const DRINK = { isDrink: true, density: 1 };
const BREAD = foodWith({ sodiumMg: 500, waterMl: 30 }, { name: "Bread" });
const HAM = foodWith({ sodiumMg: 1000, waterMl: 60 }, { name: "Ham" });
const MILK = foodWith({ waterMl: 90 }, { name: "Milk", ...DRINK });
const SANDWICH = usdaDish(
  [
    [BREAD, 60],
    [HAM, 40],
    [SALT, 0.75],
  ],
  { sodiumMg: 1100 },
  { name: "Sandwich" },
);
const RICE = usdaDish([[SALT, 0.5]], { sodiumMg: 210, waterMl: 70 }, { name: "Rice" });
const SOUP = usdaDish(
  [
    [MILK, 100],
    [HAM, 20],
    [SALT, 1],
  ],
  { waterMl: 85 },
  { name: "Soup", ...DRINK },
);
const PUDDING = usdaDish(
  [
    [MILK, 70],
    [BREAD, 50],
  ],
  {},
  { name: "Pudding" },
);
const SUPPER = mealOf([
  [RICE, 200],
  [SANDWICH, 100],
  [MILK, 100],
]);
const WATER = foodWith({ sodiumMg: 4, waterMl: 99 }, { id: TAP_WATER_ID, ...DRINK });
const FOODS = [WATER, BREAD, HAM, MILK, SALT, SANDWICH, RICE, SOUP, PUDDING];
const lookup = lookupOf(FOODS, [SUPPER]);

const itemOf = ({ id }) => findLoggable(lookup, id);
const logged = (food, quantity = 100) => entryOf(itemOf(food), quantity);
const changed = (entry, ...changes) => changeParts(entry, changes).value;
const about = (numbers) => mapValues(numbers, (value) => expect.closeTo(value, 6));
const figures = ({ grams, snapshot }) => ({ grams, ...snapshot });
/** The first release drops the fields of a part that it does not know. */
const early = (entry) => ({
  ...entry,
  parts: entry.parts.map((part) => omit(part, ["foodId", "dishId", "listed", "saltShare"])),
});

describe("an entry's salt", () => {
  it("is left out and put back at whatever amount the entry then has", () => {
    const unsalted = entryWithoutSalt(logged(SANDWICH));
    expect(figures(unsalted)).toMatchObject(about({ grams: 100, sodiumMg: 770 }));
    expect(entryPortionText(unsalted)).toBe("100 g · without salt");
    const doubled = withQuantity(unsalted, { amount: 200, unit: GRAM });
    expect(entrySalt(doubled)).toEqual({
      ...about({ grams: 1.5, sodiumMg: 660 }),
      isLeftOut: true,
    });
    expect(entryWithoutSalt(doubled, false).snapshot.sodiumMg).toBeCloseTo(2200);
  });

  it("comes back right after the first release has resized the entry", () => {
    const entry = early(entryOf(madeWithoutSalt(itemOf(SANDWICH)), 100));
    const halved = { ...entry, amount: 50, grams: 50, parts: scaleParts(entry.parts, 0.5) };
    expect(entryWithoutSalt(halved, false).snapshot.sodiumMg).toBeCloseTo(550);
  });

  it("is known in the first release's ready-made meals, but not in its own meals", () => {
    const entry = entrySchema.parse(omit(early(logged(SANDWICH)), ["leftOut"]));
    expect(entrySalt(entry).sodiumMg).toBeCloseTo(330);
    expect(entrySalt({ ...entry, refId: SUPPER.id })).toBeNull();
  });
});

describe("changing an ingredient", () => {
  it("makes the dish's weight follow, and can be taken back", () => {
    const entry = logged(SANDWICH, {
      amount: 2,
      unit: { kind: "serving", label: "1 half", grams: 50 },
    });
    const open = changed(entry, { index: 0, grams: 0 });
    expect(open).toMatchObject({ amount: 2, adjusted: true });
    expect(figures(open)).toMatchObject(about({ grams: 40, sodiumMg: 770 }));
    expect(leftOutParts(open)).toMatchObject([{ name: "Bread", grams: 60 }]);
    expect(figures(restorePart(open, 0).value)).toEqual(about(figures(entry)));
  });

  it("leaves nothing when only salt would be left", () =>
    expect(changed(logged(RICE), { index: 0, grams: 0 })).toBeNull());

  it("refuses a weight that could not be saved", () =>
    expect(changeParts(logged(SANDWICH), [{ index: 0, grams: 4990 }]).message).toContain(
      "5,000 g",
    ));

  it("takes a dish's salt along with it in an own meal", () => {
    const entry = logged(SUPPER, 400);
    expect(changed(entry, { index: 0, grams: 100 }).snapshot.sodiumMg).toBeCloseTo(1310);
    const noRice = changed(entry, { index: 0, grams: 0 });
    expect(noRice.snapshot.sodiumMg).toBeCloseTo(1100);
    const restored = restorePart(noRice, 0).value;
    expect(restored.snapshot.sodiumMg).toBeCloseTo(1520);
    expect(entrySalt(restored).sodiumMg).toBeCloseTo(730);
  });

  it("adds a replacement's salt to the dish's, unless it is made without", () => {
    const saltWith = (replacement) =>
      entrySalt(changed(logged(SANDWICH), { index: 0, grams: 60, replacement })).sodiumMg;
    expect(saltWith(itemOf(RICE))).toBeCloseTo(330 + 120);
    expect(saltWith(madeWithoutSalt(itemOf(RICE)))).toBeCloseTo(330);
  });

  it.each([
    ["a soup", SOUP, 0, RICE, 10 + 70],
    ["a cooked dish", PUDDING, 0, MILK, 0],
    ["an own meal", SUPPER, 2, RICE, 0],
    ["an own meal", SUPPER, 0, MILK, 22.5 + 90],
  ])("counts a replacement's water as %s does", (_, dish, index, food, fluid) => {
    const entry = changed(logged(dish), { index, grams: 100, replacement: itemOf(food) });
    expect(entry.snapshot.waterMl).toBeCloseTo(fluid);
  });
});

describe("an entry saved as a meal", () => {
  function savedFigures(entry) {
    const meal = mealOf([], { components: componentsOf(entry, lookup) });
    const item = findLoggable(lookupOf(FOODS, [meal]), meal.id);
    return entryOf(item, item.serving).snapshot;
  }
  const dishes = [SANDWICH, RICE, SOUP, PUDDING, SUPPER].map(itemOf);
  const items = [...dishes, ...dishes.map((dish) => madeWithoutSalt(dish))];
  const anyStep = record({
    kind: constantFrom("change", "change", "restore", "noSalt", "salt"),
    at: nat(5),
    grams: constantFrom(0, 0, 7, 120),
    replacement: constantFrom(...items.map(() => undefined), ...items, itemOf(HAM)),
  });

  function after(entry, { kind, at, ...change }) {
    if (kind === "change")
      return changed(entry, { ...change, index: at % entry.parts.length }) ?? entry;
    if (kind === "restore") return restorePart(entry, at % (entry.leftOut.length || 1)).value;
    return entryWithoutSalt(entry, kind === "noSalt");
  }

  it("gives the same figures after any changes", () =>
    assert(
      property(constantFrom(...items), array(anyStep, { maxLength: 5 }), (item, steps) => {
        const entry = entrySchema.parse(steps.reduce(after, entryOf(item, 150)));
        expect(savedFigures(entry)).toEqual(about(entry.snapshot));
      }),
      SEEDED,
    ));

  it("adds no minerals for plain fluid", () => {
    const glass = newFluidEntry(logged(MILK));
    expect(savedFigures(glass)).toEqual(glass.snapshot);
  });

  it("finds the foods of an entry from the first release", () => {
    const entry = changed(early(logged(SANDWICH)), { index: 1, grams: 10 });
    expect(savedFigures(entry)).toEqual(about(entry.snapshot));
  });
});
