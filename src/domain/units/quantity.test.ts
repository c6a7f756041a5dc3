import { amountPhrase } from "./amountPhrase";
import { unitName, unitsFor } from "./foodUnits";
import { FLUID_UNITS, portionText, quantityText } from "./quantity";
import { draftOf, parseQuantity, withText, withUnit } from "./quantityDraft";

const unitsWith = (portions, density = null) =>
  unitsFor({
    density,
    portions: Object.entries(portions).map(([label, grams]) => ({ label, grams })),
  });
const times = (amount, label) => ({ amount, unit: { kind: "serving", label, grams: 50 } });

// USDA 2709524, 2710154, 2705385 and 2707598.
const FOODS = {
  potato: unitsWith({ "1 medium": 285, "1 large": 400, "1 cup": 130 }),
  butter: unitsWith({ "1 tablespoon": 14, "1 cup": 224, "1 pat": 7 }),
  milk: unitsWith({ "1 cup": 244, "1 fl oz": 30.5 }, 1.0313),
  bread: unitsWith({ "1 medium or regular slice": 28 }),
  fluid: FLUID_UNITS,
};
const opened = (food) => draftOf({ amount: 1, unit: FOODS[food][0] });
const tapped = (food, draft, name) =>
  withUnit(
    draft,
    FOODS[food].find((unit) => unitName(unit) === name),
  );
const typed = (food, text) => withText(opened(food), text, FOODS[food]);

function shown(draft) {
  const reading = parseQuantity(draft);
  return reading.ok ? portionText(reading.value) : reading.message;
}

it.each([
  ["potato", "1 medium; 1 large; 1 cup; g; oz; tbsp; tsp"],
  ["butter", "tbsp; tsp; 1 cup; 1 pat; g; oz"],
  ["milk", "1 cup; fl oz; mL; g; oz; tbsp; tsp"],
  ["bread", "1 medium or regular slice; g; oz"],
  ["fluid", "mL; fl oz; 1 cup"],
])("offers %s in %s", (food, names) => {
  expect(FOODS[food].map(unitName).join("; ")).toBe(names);
});

describe("the quantity field", () => {
  it.each([
    ["potato", "1 large", "1 large · 400 g"],
    ["potato", "oz", "10.1 oz · 285 g"],
    ["butter", "tsp", "3 tsp · 14 g"],
    ["milk", "fl oz", "8 fl oz · 244 g"],
  ])("of %s, on a tap on %s, reads %s", (food, name, text) => {
    expect(shown(tapped(food, opened(food), name))).toBe(text);
  });

  it.each([
    ["2", "1 large", "2 large · 800 g"],
    ["8 oz", "g", "8 g"],
    ["", "1 large", "1 large · 400 g"],
  ])("keeps a typed %j on a tap on %s", (text, name, expected) => {
    expect(shown(tapped("potato", typed("potato", text), name))).toBe(expected);
  });

  it.each([
    ["potato", "8 oz", "8 oz · 226.8 g"],
    ["potato", "1½ Cups", "1½ cups · 195 g"],
    ["potato", "1/2lb", "½ lb · 226.8 g"],
    ["potato", "0,2 kg", "200 g"],
    ["potato", "2 large", "2 large · 800 g"],
    ["bread", "2 slices", "2 slices · 56 g"],
    ["milk", "8 oz", "8 fl oz · 244 g"],
    ["fluid", " 8  ounces ", "8 fl oz · 236.6 g"],
    ["fluid", "1,5 l", "1,500 mL · 1,500 g"],
    ["bread", "1 cup", "This cannot be measured in “cup”. Choose one of the units."],
    ["potato", "200 oz", "That is 5,669.9 g. The amount must be between 0.1 and 5,000 g."],
    ["fluid", "0.01 oz", "That is 0.3 mL. The amount must be between 1 and 5,000 mL."],
    ["fluid", "0.5 g", "This cannot be measured in “g”. Choose one of the units."],
  ])("of %s reads %j as %s", (food, text, expected) => {
    expect(shown(typed(food, text))).toBe(expected);
  });
});

it.each([
  [2, "1 egg", "2 eggs"],
  [0.5, "1 medium", "½ medium"],
  [1, "0.5 cup", "½ cup"],
  [3, "1/2 bagel", "1½ bagels"],
  [0.71, "1 cup, NFS", "0.71 cup"],
  [3, "1 leaf", "3 leaves"],
  [0.1, "10 cherries", "1 cherry"],
  [2, "1 small or thin/very thin slice", "2 small slices"],
  [2, "1 can or bottle (12 fl oz)", "2 cans or bottles"],
  [2, "1 thigh without skin", "2 thighs without skin"],
  [2, "one 6 oz container", "2 containers"],
  [1, "1 serving 8 fl oz 8 fl oz", "8 fl oz"],
  [4, "1 oz yields", "4 oz, raw"],
  [1, "1 cup ice", "1 cup of ice"],
  [1, "6 inch sub", "1 sub"],
  [1.5, "1.200,5 g", "1½ servings"],
])("words %d × %j as %s", (amount, label, text) => {
  expect(quantityText(times(amount, label))).toBe(text);
});

it.each([
  [1, "1 regular", "Bagel", "1 bagel"],
  [6, "1 miniature/bite size", "Crackers, saltine", "6 miniature crackers"],
  [2, "1 regular", "Hot dog, NFS", "2 hot dogs"],
  [2, "1 fruit", "Plum, raw", "2 plums"],
  [1, "1 large", "Potato, baked, NFS", "1 large potato"],
  [2, "1 small", "Beef, NFS", "2 small portions"],
  [2, "1 slice", "Ham", "2 slices"],
])("words %d × %j of %s as %s", (amount, label, name, text) => {
  expect(quantityText(times(amount, label), { name, source: "usda" })).toBe(text);
});

it.each([
  [0.5, "1 cup", "Green beans, fresh, cooked, no added fat", "½ cup of green beans"],
  [2, "1 egg", "Egg, whole, boiled or poached", "2 boiled eggs"],
  [1, '1 large (8" to 8-7/8" long)', "Bananas, raw", "1 large banana"],
  [5, "1 fruit", "Strawberries, raw", "5 strawberries"],
  [2, "1 medium or regular slice", "Bread, white", "2 slices of white bread"],
  [1, "1 cup, dry, yields", "Oatmeal, NFS", "1 cup (dry) of oatmeal"],
  [1, "1 cup ice", "Water, tap", "1 cup of ice"],
])("says %d × %j of %s as %s", (amount, label, name, text) => {
  expect(amountPhrase(times(amount, label), { name, source: "usda" })).toBe(text);
});
