import { conversionText, inUnit, nutrientDraft, parseNutrient } from "./nutrientDraft";
import { NUTRIENT_KEYS, NUTRIENTS } from "./nutrientTable";
import { unitsOf } from "./nutrientUnits";

const typed = (key, text, unit = NUTRIENTS[key].unit) => ({ text, unit });
const read = (key, text, writtenOn = "label") => parseNutrient(key, typed(key, text), writtenOn);

test.each([
  ["sodiumMg", "2 g", 2000],
  ["sodiumMg", "480mg", 480],
  ["sodiumMg", "２Ｇ", 2000],
  ["sodiumMg", "2 grams of sodium a day", 2000],
  ["sodiumMg", "2,000 mg/day", 2000],
  ["sodiumMg", "100 mEq", 2299],
  ["sodiumMg", "0.9 g salt", 360],
  ["sodiumMg", "Salt: 0,9g", 360],
  ["sodiumMg", "5 grams of salt", 2000],
  ["sodiumMg", "20 %DV", 460],
  ["potassiumMg", "70 mmol", 2737],
  ["potassiumMg", "70MEQ", 2737],
  ["potassiumMg", "2% daily value", 94],
  ["phosphorusMg", "10%", 125],
  ["phosphorusMg", "30 mmols", 929.1],
  ["kcal", "420 kJ", 100.38],
  ["kcal", "1800 calories", 1800],
  ["proteinG", "84 g protein", 84],
  ["waterMl", "1.5 L", 1500],
  ["waterMl", "1½ litres per day", 1500],
  ["waterMl", "32 oz", 946.35],
  ["waterMl", "32 fluid ounces", 946.35],
  ["waterMl", "4 cups of fluid", 946.35],
  ["waterMl", "1000 cc", 1000],
])("%s typed as %s is %d", (key, text, amount) => {
  expect(read(key, text).value).toBeCloseTo(amount, 1);
});

test.each([
  ["phosphorusMg", "30 mEq", "Phosphorus cannot be converted from “mEq”"],
  ["proteinG", "6 oz", "Protein cannot be converted from “oz”"],
  ["proteinG", "1.2 g/kg", "depends on body weight"],
  ["potassiumMg", "5 mmol/L", "cannot be converted from “mmol/L”"],
  ["potassiumMg", "2 g salt", "cannot be converted from “g salt”"],
  ["sodiumMg", "900 mg salt", "Salt needs its weight in grams"],
  ["sodiumMg", "0.9 salt", "Salt needs its weight in grams"],
  ["sodiumMg", "50%", "given in mg, g, g salt, mmol or mEq."],
  ["sodiumMg", "-2 g", "negative"],
  ["kcal", "420 kJ / 100 kcal", "more than one amount"],
  ["waterMl", "1 kg", "Fluid cannot be converted from “kg”"],
  ["waterMl", "1 ".repeat(50_000), "too long"],
])("refusal %#: %s", (key, text, cause) => {
  expect(read(key, text, "prescription").message).toContain(cause);
});

test("a typed unit overrules the picked one", () => {
  expect(parseNutrient("kcal", typed("kcal", "100 calories", "kJ"), "label").value).toBe(100);
  expect(parseNutrient("sodiumMg", typed("sodiumMg", "480 mg", "g"), "label").value).toBe(480);
});

test("grams typed beside a picked “g salt” are grams of salt", () => {
  const salted = (text) => parseNutrient("sodiumMg", typed("sodiumMg", text, "g salt"), "label");
  expect(salted("0.9g").value).toBe(360);
  expect(salted("0.9 g sodium").value).toBe(900);
});

test("picking a unit converts a stored amount and keeps it exactly", () => {
  expect(inUnit("potassiumMg", nutrientDraft(NUTRIENTS.potassiumMg, 2737), "mmol").text).toBe("70");
  for (const key of NUTRIENT_KEYS) {
    const opened = nutrientDraft(NUTRIENTS[key], 1234.56789);
    const toured = unitsOf(key, "label").reduce((draft, unit) => inUnit(key, draft, unit), opened);
    expect(parseNutrient(key, toured, "label").value).toBe(1234.56789);
    expect(inUnit(key, toured, opened.unit)).toEqual(opened);
  }
});

test("picking a unit after typing says what the number meant, and shows what it counts as", () => {
  const draft = inUnit("sodiumMg", typed("sodiumMg", "0.9 g"), "g salt");
  expect(draft).toEqual({ text: "0.9", unit: "g salt" });
  expect(conversionText("sodiumMg", draft, "label")).toBe("= 360 mg of sodium");
  expect(conversionText("sodiumMg", typed("sodiumMg", "0.9 g"), "label")).toContain("“g salt”");
  expect(conversionText("sodiumMg", typed("sodiumMg", "480"), "label")).toBeUndefined();
});
