import { array, assert, constantFrom, integer, pre, property } from "fast-check";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { dinnerOf, wholeDay } from "@testing/breakdowns";
import { entryOf, foodWith, lookupOf } from "@testing/builders";
import { buildBreakdown, isOverLimit } from "./breakdown";
import { dayPreview, previewOf } from "./changes";
import { wayBackSentence } from "./changeText";
import { allowanceFor } from "./otherAmount";
import { plainText, unknownsSentence } from "./sentences";
import { findWayBack, nearestWayBack } from "./wayBack";

const eaten = (name, potassiumMg, { mealSlot = "dinner", ...values } = {}) =>
  entryOf(foodWith({ potassiumMg, kcal: 300, ...values }, { name }), 100, { mealSlot });
const wayBackOf = (breakdown, key = "potassiumMg") =>
  findWayBack({ breakdown, key, lookup: lookupOf([]) });
const sentenceOf = (breakdown) =>
  plainText(wayBackSentence(wayBackOf(breakdown), breakdown, NUTRIENTS.potassiumMg));

it("offers nothing on a day within its goal", () => {
  expect(wayBackOf(wholeDay([eaten("Stew", 2000)]))).toBeNull();
});

it("asks for no more than it takes", () => {
  expect(sentenceOf(wholeDay([eaten("Stew", 1200), eaten("Pie", 1000)]))).toBe(
    "With ¾ of “Stew”, the day would be 1,900 of 2,000 mg.",
  );
  expect(sentenceOf(wholeDay([eaten("Stew", 1600), eaten("Pie", 1400)]))).toBe(
    "The day would be 1,850 of 2,000 mg with\n• half of “Stew”\n• ¾ of “Pie”",
  );
});

it("finds the fewest changes, as halving the largest foods in turn does", () => {
  assert(
    property(array(integer({ min: 1, max: 900 }), { minLength: 3, maxLength: 12 }), (amounts) => {
      const wayBack = wayBackOf(wholeDay(amounts.map((amount) => eaten("Food", amount))));
      pre(wayBack !== null);
      const largestFirst = amounts.toSorted((one, other) => other - one);
      const fewest = [1, 2, 3].find(
        (count) =>
          largestFirst.reduce((sum, mg, place) => sum + (place < count ? mg / 2 : mg), 0) <= 2000,
      );
      expect(wayBack.isEnough ? wayBack.changes.length : undefined).toBe(fewest);
    }),
    SEEDED,
  );
});

it("promises only what its changes give, and never a bite of a food", () => {
  assert(
    property(anyDay, constantFrom(...NUTRIENT_KEYS), (entries, key) => {
      const wayBack = wayBackOf(wholeDay(entries), key);
      pre(wayBack !== null);
      const { dayTotals } = previewOf(entries, wayBack.changes).value;
      expect(wayBack).toMatchObject({
        dayTotals,
        isEnough: !isOverLimit(dayTotals, DEFAULT_GOALS, key),
      });
      expect(wayBack.changes.length).toBeLessThanOrEqual(3);
      for (const { share } of wayBack.changes) expect([0, 0.5, 0.75]).toContain(share);
    }),
    SEEDED,
  );
});

it.each([
  [25, true],
  [50, false],
])("offers a quarter of 100 g only where that is a serving: %d g, %p", (servingG, isEnough) => {
  const food = foodWith({ potassiumMg: 6000, kcal: 300 }, { servingG });
  const inquiry = {
    breakdown: wholeDay([entryOf(food, 100)]),
    key: "potassiumMg",
    lookup: lookupOf([food]),
  };
  expect(findWayBack(inquiry).isEnough).toBe(isEnough);
});

it("goes without an extra, but never without a main dish", () => {
  const rest = eaten("Lunch", 1900, { mealSlot: "lunch" });
  const withCola = dinnerOf([rest, eaten("Stew", 90), eaten("Cola", 500, { kcal: 100 })]);
  expect(sentenceOf(withCola)).toBe("Without it, the day would be 1,990 of 2,000 mg.");
  expect(wayBackOf(dinnerOf([rest, eaten("Stew", 90), eaten("Pie", 500)])).isEnough).toBe(false);
});

it("reaches into another meal, and names it, only where this one is not enough", () => {
  const lunch = eaten("Stew", 2000, { mealSlot: "lunch" });
  const sentenceFor = (...entries) => {
    const breakdown = dinnerOf(entries);
    const wayBack = nearestWayBack({ breakdown, key: "potassiumMg", lookup: lookupOf([]) });
    return plainText(wayBackSentence(wayBack, breakdown, NUTRIENTS.potassiumMg));
  };
  expect(sentenceFor(lunch, eaten("Pie", 100))).toBe(
    "With ¾ of “Stew” at Lunch, the day would be 1,600 of 2,000 mg.",
  );
  expect(sentenceFor(eaten("Stew", 1500, { mealSlot: "lunch" }), eaten("Pie", 900))).toBe(
    "With half of “Pie”, the day would be 1,950 of 2,000 mg.",
  );
});

it("suggests no amount of star fruit but none", () => {
  const day = wholeDay([eaten("Star fruit", 2100, { kcal: 50 }), eaten("Rice", 10)]);
  expect(wayBackOf(day).changes).toMatchObject([{ share: 0 }]);
  expect(allowanceFor(day, day.foods[0], "potassiumMg")).toBeNull();
});

it("says how close three changes come where they are too few", () => {
  const day = wholeDay(["A", "B", "C", "D"].map((name, place) => eaten(name, 2000 - place * 100)));
  expect(sentenceOf(day)).toBe(
    "Still over, 4,550 of 2,000 mg, even with\n• half of “A”\n• half of “B”\n• half of “C”",
  );
});

it("hedges a day with a value that is not listed", () => {
  expect(sentenceOf(wholeDay([eaten("Stew", 2400), eaten("Bar", null)]))).toContain(
    "would be at least 1,800 of 2,000 mg",
  );
});

it("promises nothing while entries of the day may be missing", () => {
  const day = buildBreakdown([eaten("Stew", 2400)], DEFAULT_GOALS, { kind: "day" }, false);
  const [source] = day.foods;
  expect([wayBackOf(day), allowanceFor(day, source, "potassiumMg"), unknownsSentence(day)]).toEqual(
    [null, null, null],
  );
  expect(day.dayTotals.potassiumMg).toEqual({ known: 2400, coverage: "partial" });
  const { dayTotals } = dayPreview(day, [{ kind: "amount", source, share: 0.5 }]).value;
  expect(dayTotals.potassiumMg).toEqual({ known: 1200, coverage: "partial" });
});

describe("with protein as a goal to reach", () => {
  const goals = { ...DEFAULT_GOALS, proteinG: 84, proteinAim: "reach" };
  const day = wholeDay([eaten("Patty", 1200, { proteinG: 90 }), eaten("Fruit", 1000)], goals);

  it("never offers to cut it", () => {
    expect(wayBackOf(day, "proteinG")).toBeNull();
    expect(allowanceFor(day, day.foods[0], "proteinG")).toBeNull();
  });

  it("offers no smaller patty for the sake of another nutrient", () => {
    expect(sentenceOf(day)).toContain("With ¾ of “Fruit”");
    expect(allowanceFor(day, day.foods[0], "potassiumMg")).toBeNull();
  });
});
