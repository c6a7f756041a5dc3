import { assert, constantFrom, nat, pre, property } from "fast-check";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { quantityText } from "@/domain/units/quantity";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { wholeDay, withAllInside } from "@testing/breakdowns";
import { entryOf, foodWith } from "@testing/builders";
import { previewOf } from "./changes";
import { allowanceFor, typedAmountChange } from "./otherAmount";

const dayWith = (...amounts) =>
  wholeDay(amounts.map((potassiumMg) => entryOf(foodWith({ potassiumMg }), 100)));
const typing = (day, line, text) =>
  previewOf(day.dayEntries, [typedAmountChange(line, text).value]).value;

it("states an amount that stays within the goal, where one more would not", () => {
  assert(
    property(anyDay, nat(), constantFrom(...NUTRIENT_KEYS), (entries, index, key) => {
      const day = wholeDay(entries);
      const lines = withAllInside(day.foods).filter((line) => allowanceFor(day, line, key));
      pre(lines.length > 0);
      const line = lines[index % lines.length];
      const { amount } = allowanceFor(day, line, key);
      const statusAt = (typed) =>
        goalStatus(typing(day, line, String(typed)).dayTotals[key].known, DEFAULT_GOALS[key]);
      expect(statusAt(amount)).not.toBe("over");
      expect(statusAt(amount + (amount < 10 ? 0.1 : 1))).toBe("over");
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

it.each([
  [[1000, 1500], 50],
  [[900, 1500], 55],
  [[1000, 1850], undefined],
  [[100, 2001], undefined],
  [[0, 2001], undefined],
  [[1000, 1500, null], undefined],
  [[500, 1500], undefined],
])("for 100 g of the first of %j mg allows %p g", (amounts, grams) => {
  const day = dayWith(...amounts);
  expect(allowanceFor(day, day.foods[0], "potassiumMg")?.amount).toBe(grams);
});

it("speaks in the unit that the food was logged in", () => {
  const cup = { kind: "serving", label: "1 cup", grams: 250 };
  const day = wholeDay([entryOf(foodWith({ sodiumMg: 500 }), { amount: 2, unit: cup })]);
  expect(quantityText(allowanceFor(day, day.foods[0], "sodiumMg"))).toBe("1.6 cups");
  for (const text of ["1 1/2", "1.5 cups", "375 g", "24 tbsp"])
    expect(typing(day, day.foods[0], text).dayEntries).toMatchObject([{ amount: 1.5, grams: 375 }]);
});

it("saves a typed amount exactly", () => {
  const day = wholeDay([entryOf(foodWith({}), 173)]);
  for (const amount of [1, 7, 99.9, 143])
    expect(typing(day, day.foods[0], String(amount)).dayEntries[0].amount).toBe(amount);
});

it.each([
  ["0.05", "between 0.1 and 5,000 g"],
  ["5001", "between 0.1 and 5,000 g"],
  ["-1", "negative"],
])("refuses to preview %s g", (text, reason) => {
  expect(typedAmountChange(dayWith(400).foods[0], text).message).toContain(reason);
});
