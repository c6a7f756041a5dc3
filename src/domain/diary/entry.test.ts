import { findLoggable, loggableFood } from "@/domain/foods/loggable";
import { GRAM, millilitre } from "@/domain/units/quantity";
import { draftOf, parseQuantity, withUnit } from "@/domain/units/quantityDraft";
import { dishOf, entryOf, foodWith, mealOf, lookupOf } from "@testing/builders";
import { entryTotals, quantityOf, totalsOf, withQuantity } from "./entry";
import { entryPortionText } from "./entryAmount";

const food = foodWith({ potassiumMg: 400 });
const servings = (item, amount) => ({ ...item.serving, amount });
const serving = loggableFood(food).serving.unit;

describe("an entry", () => {
  it.each(["1,5", "1.5", "1 1/2"])("of %s servings holds 300 mg", (text) => {
    expect(entryOf(food, parseQuantity({ text, unit: serving }).value).snapshot.potassiumMg).toBe(
      300,
    );
  });

  it("applies a meal's portion once, however often it is reopened and saved", () => {
    const dish = dishOf([
      [food, 100],
      [food, 50],
    ]);
    const logged = entryOf(dish, servings(dish, 2));
    expect(logged.snapshot.potassiumMg).toBe(1200);
    expect(withQuantity(logged, parseQuantity(draftOf(quantityOf(logged))).value)).toEqual(logged);
  });

  it("takes its share of a pot", () => {
    const pot = dishOf([[food, 1000]], { servings: 4 });
    expect(entryOf(pot, servings(pot, 1))).toMatchObject({
      snapshot: { potassiumMg: 1000 },
      parts: [{ grams: 250 }],
    });
  });

  it("counts the water of drinks and not of solids", () => {
    const mixed = dishOf([
      [foodWith({ waterMl: 88 }, { isDrink: true }), 200],
      [foodWith({ waterMl: 75 }), 100],
    ]);
    expect(entryOf(mixed, mixed.serving).snapshot.waterMl).toBe(176);
  });

  it("has a known zero of fluid for a solid whose water is not listed", () => {
    expect(entryOf(foodWith({ waterMl: null }), 100).snapshot.waterMl).toBe(0);
    expect(
      entryOf(foodWith({ waterMl: null }, { isDrink: true }), 100).snapshot.waterMl,
    ).toBeNull();
  });

  it("weighs a volume by the drink's density", () => {
    const entry = entryOf(food, { amount: 200, unit: millilitre(1.05) });
    expect(entryTotals(entry).potassiumMg.known).toBeCloseTo(840);
    expect(entryPortionText(entry)).toBe("200 mL · 210 g");
  });

  it("keeps an unknown through a sum", () => {
    const totals = totalsOf([entryOf(food, 100), entryOf(foodWith({ potassiumMg: null }), 100)]);
    expect(totals.potassiumMg).toEqual({ known: 400, coverage: "partial" });
    expect(totals.sodiumMg).toEqual({ known: 0, coverage: "full" });
  });
});

describe("a quantity", () => {
  it.each([
    ["0.1", GRAM],
    ["5000", GRAM],
    ["1", millilitre(0.5)],
    ["5,000", millilitre(1.05)],
    ["100", serving],
    ["0.002", serving],
  ])("of %s %j is taken", (text, unit) => expect(parseQuantity({ text, unit }).ok).toBe(true));

  it.each([
    ["0.09", GRAM, "between 0.1 and 5,000 g"],
    ["5000.1", GRAM, "between 0.1 and 5,000 g"],
    ["0.9", millilitre(1), "between 1 and 5,000 mL"],
    ["5001", millilitre(0.5), "between 1 and 5,000 mL"],
    ["101", serving, "That is 5,050 g"],
  ])("of %s %j is refused", (text, unit, cause) =>
    expect(parseQuantity({ text, unit }).message).toContain(cause),
  );

  it("starts in grams for a USDA food without a household portion", () => {
    const byWeight = foodWith(
      {},
      { source: "usda", fdcId: 1, servingG: 100, servingLabel: "100 g" },
    );
    expect(loggableFood(byWeight).serving).toEqual({ amount: 100, unit: GRAM });
  });

  it("keeps a portion's count apart from its size", () => {
    const tub = loggableFood(foodWith({}, { servingLabel: "1 6 oz container" }));
    expect(tub.serving.unit.label).toBe("1 container (6 oz)");
  });

  it.each([
    [36.4222, "36.4"],
    [0.728444, "0.73"],
    [0.0312345, "0.0312"],
    [62.55, "62.55"],
    [0.125, "0.125"],
  ])("prefills %p g as %s, and keeps the exact amount behind it", (amount, text) => {
    expect(draftOf({ amount, unit: GRAM })).toMatchObject({ text, exact: amount });
  });

  it("converts a prefilled amount to another unit, but leaves a typed one", () => {
    expect(withUnit(draftOf({ amount: 1, unit: serving }), GRAM).text).toBe("50");
    expect(withUnit({ text: "150", unit: serving }, GRAM).text).toBe("150");
  });
});

describe("what can be logged", () => {
  const deleted = { ...food, deletedAt: "2027-01-01T00:00:00Z" };

  it("includes a meal with a deleted food, marked and with its values", () => {
    const dish = dishOf([[deleted, 100]]);
    expect(entryOf(dish, dish.serving)).toMatchObject({
      snapshot: { potassiumMg: 400 },
      parts: [{ name: `${food.name} (deleted)` }],
    });
  });

  it("excludes a meal until all its foods are on the phone", () => {
    const meal = mealOf([
      [food, 100],
      [foodWith({}), 100],
    ]);
    expect(findLoggable(lookupOf([food], [meal]), meal.id)).toBeUndefined();
  });
});
