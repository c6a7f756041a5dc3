import { NUTRIENTS, NUTRIENTS_SHOWN_IN } from "./nutrientTable";
import {
  amountText,
  balanceText,
  progressText,
  remainingShareText,
  tallyText,
} from "./nutrientText";
import { sumTallies, tallyOf } from "./tally";

const { potassiumMg: potassium } = NUTRIENTS;
const withUnknown = (known) => sumTallies([tallyOf(known), tallyOf(null)]);

it("tells not listed from zero and from an incomplete sum", () => {
  expect(
    [tallyOf(null), tallyOf(0), withUnknown(400)].map((tally) => tallyText(potassium, tally)),
  ).toEqual(["Not listed", "0 mg", "at least 400 mg"]);
  expect(progressText(potassium, withUnknown(600), 2000)).toBe("at least 600 of 2,000 mg");
});

it.each([
  [tallyOf(400), "1,600 mg left"],
  [withUnknown(400), "at most 1,600 mg left"],
  [withUnknown(2100), "at least 100 mg over"],
  [tallyOf(2000.2), "0.2 mg over"],
  [withUnknown(2000.04), "at least 0.04 mg over"],
  [tallyOf(2000.6), "1 mg over"],
  [tallyOf(2000), "0 mg left"],
])("states the balance of %j", (tally, text) => {
  expect(balanceText(potassium, tally, 2000)).toBe(text);
});

it.each([
  [tallyOf(400), tallyOf(1200), "50% of what is left"],
  [tallyOf(400), withUnknown(1200), "at least 50% of what is left"],
  [tallyOf(null), tallyOf(1200), "share not known"],
  [tallyOf(400), tallyOf(2000), "already over with any more"],
  [tallyOf(400), tallyOf(2001), "already over"],
])("states the share that %j takes after %j", (amount, eaten, text) => {
  expect(remainingShareText(amount, eaten, 2000)).toBe(text);
});

it("shows only minerals in grams, with three decimals", () => {
  const { sodiumMg, proteinG, waterMl } = NUTRIENTS_SHOWN_IN.g;
  expect([sodiumMg, proteinG, waterMl].map((nutrient) => amountText(nutrient, 40))).toEqual([
    "0.040 g",
    "40.0 g",
    "40 mL",
  ]);
});
