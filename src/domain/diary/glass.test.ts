import { nutrientsShownIn } from "@/domain/nutrients/nutrientTable";
import { fluidOunce, millilitre } from "@/domain/units/quantity";
import { DEFAULT_GLASS, entryTotals, newFluidEntry, withQuantity } from "./entry";
import { fluidSizes, fluidText } from "./glass";

const fluidIn = (fluidUnit) => nutrientsShownIn({ mineralUnit: "mg", fluidUnit }).waterMl;
const EIGHT_OUNCES = { amount: 8, unit: fluidOunce(1) };

it.each([
  [DEFAULT_GLASS, "mL", "250 mL"],
  [DEFAULT_GLASS, "fl oz", "8.5 fl oz"],
  [EIGHT_OUNCES, "fl oz", "8 fl oz"],
  [EIGHT_OUNCES, "mL", "8 fl oz · 237 mL"],
])("words %j in %s", (quantity, unit, text) => {
  expect(fluidText(quantity, fluidIn(unit))).toBe(text);
});

it.each([
  ["mL", { amount: 30, unit: millilitre(1) }],
  ["fl oz", { amount: 1, unit: fluidOunce(1) }],
])("offers a sip first in %s", (unit, quantity) => {
  expect(fluidSizes(fluidIn(unit))[0]).toEqual({ name: "Sip", quantity });
});

it("stores mL whatever unit a glass was logged or changed in", () => {
  for (const entry of [
    newFluidEntry({}, EIGHT_OUNCES),
    withQuantity(newFluidEntry({}), EIGHT_OUNCES),
  ]) {
    expect(entry).toMatchObject({ amount: 8, fluidMl: expect.closeTo(236.588), grams: null });
    expect(entryTotals(entry).waterMl.known).toBeCloseTo(236.588);
  }
});
