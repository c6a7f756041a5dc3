import { NUTRIENTS, nutrientsShownIn } from "./nutrientTable";
import {
  amountText,
  balanceText,
  goalText,
  progressText,
  remainingShareText,
  spokenText,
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

it.each([
  ["g", "mL", ["0.04 g", "40.0 g", "40 mL"]],
  ["mg", "fl oz", ["40 mg", "40.0 g", "1.4 fl oz"]],
])("shows minerals in %s and fluid in %s", (mineralUnit, fluidUnit, texts) => {
  const { sodiumMg, proteinG, waterMl } = nutrientsShownIn({ mineralUnit, fluidUnit });
  expect([sodiumMg, proteinG, waterMl].map((nutrient) => amountText(nutrient, 40))).toEqual(texts);
});

describe("in converted units", () => {
  const { sodiumMg, waterMl } = nutrientsShownIn({ mineralUnit: "g", fluidUnit: "fl oz" });

  it("never pads 2 g to look like two thousand, and keeps every milligram", () => {
    expect([2000, 1500, 2345].map((goal) => goalText(sodiumMg, goal))).toEqual([
      "2 g",
      "1.5 g",
      "2.345 g",
    ]);
    expect(progressText(sodiumMg, tallyOf(0), 2000)).toBe("0 of 2 g");
    expect(balanceText(sodiumMg, tallyOf(0), 2000)).toBe("2 g left");
  });

  it("states fluid against its goal, and never a real excess as zero", () => {
    expect(progressText(waterMl, tallyOf(500), 1500)).toBe("16.9 of 50.7 fl oz");
    expect(balanceText(waterMl, tallyOf(1501), 1500)).toBe("0.03 fl oz over");
    expect(balanceText(sodiumMg, tallyOf(2000.2), 2000)).toBe("0.0002 g over");
  });

  it("spells names and units out for a screen reader", () => {
    expect([
      spokenText(waterMl, tallyOf(250)),
      spokenText(sodiumMg, withUnknown(1000)),
      spokenText(potassium, tallyOf(null)),
    ]).toEqual(["Fluid 8.5 fluid ounces", "Sodium at least 1 gram", "Potassium Not listed"]);
  });
});
