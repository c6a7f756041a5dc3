import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { shiftDay } from "./days";
import { withQuantity } from "./entry";
import { addedText, changedText, deletedText } from "./logText";

const CUP = { kind: "serving", label: "1 cup", grams: 140 };
const beans = foodWith(
  {},
  { id: "fndds-75205021", source: "usda", name: "Green beans, fresh, cooked, no added fat" },
);
const entry = entryOf(beans, { amount: 0.5, unit: CUP });

it.each([
  [0, "Dinner"],
  [-1, "yesterday's Dinner"],
  [1, "tomorrow's Dinner"],
  [-2, "Dinner on Monday, January 4"],
])("names the food, and the day when it is %i days from today", (days, place) => {
  const placement = { date: shiftDay(SOME_DAY, days), mealSlot: "dinner" };
  expect(addedText([entry], placement, SOME_DAY)).toBe(`Added ½ cup of green beans to ${place}.`);
});

it("counts the foods of a large meal", () => {
  expect(addedText([entry, entry, entry], entry, SOME_DAY)).toBe("Added 3 foods to Dinner.");
});

it("says what an edit did", () => {
  expect([
    changedText(entry, withQuantity(entry, { amount: 2, unit: CUP }), SOME_DAY),
    changedText(entry, { ...entry, mealSlot: "lunch" }, SOME_DAY),
    changedText({ ...entry, date: shiftDay(SOME_DAY, -1) }, entry, SOME_DAY),
    deletedText(entry, shiftDay(SOME_DAY, 1)),
  ]).toEqual([
    "Changed the green beans at Dinner to 2 cups.",
    "Moved ½ cup of green beans to Lunch.",
    "Moved ½ cup of green beans to today's Dinner.",
    "Deleted ½ cup of green beans from yesterday's Dinner.",
  ]);
});
