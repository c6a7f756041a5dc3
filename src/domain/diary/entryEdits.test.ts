import { GRAM } from "@/domain/units/quantity";
import { entryOf, foodWith } from "@testing/builders";
import { hasEdits, realEdits, withEdits } from "./entryEdits";

const entry = entryOf(foodWith({ potassiumMg: 400 }), 100, { mealSlot: "lunch" });
const grams = (amount) => ({ amount, unit: GRAM });

it("finds no edit in fields that were put back as they were", () => {
  expect(hasEdits(realEdits(entry, { quantity: grams(100), mealSlot: "lunch" }))).toBe(false);
  expect(hasEdits(realEdits(entry, { quantity: grams(101) }))).toBe(true);
});

it("changes only the edited fields of a newer version", () => {
  const edits = realEdits(entry, { quantity: grams(100), mealSlot: "dinner" });
  const newer = withEdits(entry, { quantity: grams(600) });
  expect(withEdits(newer, edits)).toMatchObject({
    mealSlot: "dinner",
    amount: 600,
    snapshot: { potassiumMg: 2400 },
  });
});
