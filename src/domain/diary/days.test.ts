import { dayOf, daysEnding, shiftDay } from "./days";
import { slotAt } from "./mealSlots";

it("follows the local date, not UTC's", () => {
  expect(dayOf(new Date("2027-01-07T03:30:00Z"))).toBe("2027-01-06");
});

it("skips and repeats no day over four years of clock changes", () => {
  const expected = Array.from({ length: 1461 }, (_, index) =>
    new Date(Date.UTC(2025, 0, 1 + index)).toISOString().slice(0, 10),
  );
  expect(daysEnding("2028-12-31", 1461)).toEqual(expected);
  expect(expected.slice(0, -1).map((day) => shiftDay(day, 1))).toEqual(expected.slice(1));
});

it.each([
  [2, "snacks"],
  [7, "breakfast"],
  [12, "lunch"],
  [16, "snacks"],
  [18, "dinner"],
  [22, "snacks"],
])("at %d o'clock suggests %s", (hour, slot) =>
  expect(slotAt(new Date(2027, 0, 6, hour))).toBe(slot),
);
