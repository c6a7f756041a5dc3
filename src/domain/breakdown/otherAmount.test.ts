import { assert, constantFrom, nat, pre, property } from "fast-check";
import { entrySchema } from "@/domain/diary/entry";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { GRAM } from "@/domain/units/quantity";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { dishOf, entryOf, foodWith, plainText } from "@testing/builders";
import { buildBreakdown, ingredientsOf } from "./breakdown";
import { allowanceFor, previewAmount } from "./otherAmount";
import { previewSentence } from "./sentences";

const wholeDay = (entries) => buildBreakdown(entries, DEFAULT_GOALS, { kind: "day" });
const dayWith = (...amounts) =>
  wholeDay(amounts.map((potassiumMg) => entryOf(foodWith({ potassiumMg }), 100)));
const grams = (amount) => ({ amount, unit: GRAM });

function lineOf({ sources }, index) {
  const lines = sources.flatMap((source) => [source, ...ingredientsOf(source)]);
  return lines[index % lines.length];
}

it("previews exactly what applying gives, which moves the day by that share of the line", () => {
  assert(
    property(anyDay, nat(), constantFrom(0, 0.25, 0.5, 0.75, 1.2), (entries, index, share) => {
      const before = wholeDay(entries);
      const line = lineOf(before, index);
      const { ok, value: preview } = previewAmount(before, line, {
        ...line.quantity,
        amount: line.quantity.amount * share,
      });
      pre(ok);
      const stored = preview.entry
        ? entrySchema.parse(JSON.parse(JSON.stringify(preview.entry)))
        : [];
      const applied = entries.flatMap((entry) => (entry === line.entry ? stored : entry));
      const after = buildBreakdown(applied, DEFAULT_GOALS, {
        kind: "meal",
        slot: line.entry.mealSlot,
      });
      expect([after.totals, after.dayTotals]).toEqual([preview.mealTotals, preview.dayTotals]);
      for (const key of NUTRIENT_KEYS) {
        expect(after.dayTotals[key].known).toBeCloseTo(
          before.dayTotals[key].known - line.totals[key].known * (1 - share),
          6,
        );
      }
    }),
    SEEDED,
  );
});

it("states an amount that stays within the goal, where one more would not", () => {
  assert(
    property(anyDay, nat(), constantFrom(...NUTRIENT_KEYS), (entries, index, key) => {
      const breakdown = wholeDay(entries);
      const line = lineOf(breakdown, index);
      const { kind, quantity } = allowanceFor(breakdown, line, key) ?? {};
      pre(kind === "upTo");
      const statusAt = (amount) =>
        goalStatus(
          previewAmount(breakdown, line, { ...quantity, amount }).value.dayTotals[key].known,
          DEFAULT_GOALS[key],
        );
      expect(statusAt(quantity.amount)).not.toBe("over");
      expect(statusAt(quantity.amount + 1)).toBe("over");
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

it.each([
  [[1000, 1500], { kind: "upTo", quantity: grams(50) }],
  [[900, 1500], { kind: "upTo", quantity: grams(55) }],
  [[100, 2000], { kind: "onlyWithout" }],
  [[100, 2001], { kind: "notAlone" }],
  [[0, 2001], { kind: "notAlone" }],
  [[1000, 1500, null], { kind: "unknown" }],
  [[500, 1500], null],
])("for the first of %j mg allows %j", (amounts, allowance) => {
  const day = dayWith(...amounts);
  expect(allowanceFor(day, day.sources[0], "potassiumMg")).toEqual(allowance);
});

it("claims room under the goal only on a complete sum", () => {
  const halving = (day) =>
    plainText(
      previewSentence(
        day,
        day.sources[0],
        previewAmount(day, day.sources[0], grams(50)).value,
        NUTRIENTS.potassiumMg,
      ),
    );
  expect(halving(dayWith(2400))).toBe(
    "1,200 mg less. The day would be at 1,200 mg, 800 mg under your goal.",
  );
  expect(halving(dayWith(2400, null))).toBe(
    "1,200 mg less. The day would be at least 1,200 mg. Some values are not listed, so it could be over your goal.",
  );
});

it("removes one ingredient with none, and marks the dish adjusted", () => {
  const day = wholeDay([
    entryOf(
      dishOf([
        [foodWith({ sodiumMg: 40_000 }), 1],
        [foodWith({ sodiumMg: 100 }), 99],
      ]),
      100,
    ),
  ]);
  const { entry } = previewAmount(day, lineOf(day, 1), grams(0)).value;
  expect(entry).toMatchObject({ parts: [{ grams: 99 }], snapshot: { sodiumMg: 99 } });
  expect(entryPortionText(entry)).toBe("100 g · adjusted");
});

it.each([0.05, 5001])("refuses to preview %d g, which could not be saved", (amount) => {
  const day = dayWith(400);
  expect(previewAmount(day, day.sources[0], grams(amount)).message).toContain(
    "between 0.1 and 5,000 g",
  );
});
