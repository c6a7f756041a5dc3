import { assert, property } from "fast-check";
import { hundredths, SEEDED } from "@testing/arbitraries";
import { goalPercent, goalStatus } from "./goalStatus";

it.each([
  [0, 2000, "within", 0],
  [500, 1500, "within", 33],
  [1799, 2000, "within", 89],
  [1800, 2000, "near", 90],
  [2000, 2000, "near", 100],
  [10.3 + 22.1 + 27.6, 60, "near", 100],
  [2000.01, 2000, "over", 101],
  [2004, 2000, "over", 101],
  [6000, 2000, "over", 300],
])("%d of %d is %s, at %d percent", (amount, goal, status, percent) => {
  expect([goalStatus(amount, goal), goalPercent(amount, goal)]).toEqual([status, percent]);
});

it("never shows a percent that contradicts the colour", () => {
  assert(
    property(hundredths(1, 10_000), hundredths(88, 102), (goal, share) => {
      const amount = (goal * share) / 100;
      const percent = goalPercent(amount, goal);
      expect(goalStatus(amount, goal)).toBe(
        percent > 100 ? "over" : percent >= 90 ? "near" : "within",
      );
      expect(Math.abs(percent - share)).toBeLessThan(1);
    }),
    SEEDED,
  );
});
