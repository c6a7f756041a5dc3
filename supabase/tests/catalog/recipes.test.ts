import { keyBy, mapValues, omit, sumBy, uniq } from "es-toolkit";
import { totalsOf, withQuantity } from "@/domain/diary/entry";
import { entrySalt, entryWithoutSalt } from "@/domain/diary/entrySalt";
import { changeParts } from "@/domain/diary/ingredients";
import { findLoggable } from "@/domain/foods/loggable";
import { areWeightsBeforeCooking } from "@/domain/foods/part";
import { formatFixed } from "@/domain/numbers/numberText";
import { GRAM, millilitre } from "@/domain/units/quantity";
import { entryOf } from "@testing/builders";
import { usdaFoods, usdaItem, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData, readSharedJson, readUsdaFile } from "@testing/usdaData";

const NUMBERS = {
  kcal: "208",
  proteinG: "203",
  sodiumMg: "307",
  potassiumMg: "306",
  phosphorusMg: "305",
};

const logged = (id, quantity) => entryOf(findLoggable(usdaLookup(), id), quantity);
const opens = ({ parts }) =>
  parts.length > 1 && parts.every(({ foodId, dishId }) => foodId !== dishId);
const withUsdaData = hasUsdaData ? describe : describe.skip;

withUsdaData("USDA's recipes", () => {
  it("sum to USDA's figures for every food", () => {
    const isOff = ({ id, per100 }) => {
      const { snapshot } = logged(id, 100);
      return Object.entries(omit(per100, ["waterMl"])).some(([key, official]) =>
        official === null ? snapshot[key] !== null : !(Math.abs(snapshot[key] - official) < 1e-9),
      );
    };
    expect(usdaFoods().filter(isOff)).toEqual([]);
  });

  it("open by the thousand, and show salt wherever it is assumed", () => {
    const entries = usdaFoods().map(({ id }) => logged(id, 100));
    expect(entries.filter(opens).length).toBeGreaterThan(3500);
    expect(entries.filter(entrySalt)).toHaveLength(2580);
  });

  it.each([
    ["a ham sandwich with cheese", 2706965, true],
    ["a turkey sandwich", 2706981, true],
    ["a baked potato", 2709383, true],
    ["milk of no stated kind", 2705384, false],
    ["ketchup", 2709733, false],
    ["an apple", 2709215, false],
  ])("open %s (%d): %p", (_, fdcId, wanted) => expect(opens(usdaItem(fdcId))).toBe(wanted));

  it("put 736 of a plain dinner's 778 mg of sodium down to salt", () => {
    const dinner = [
      [2705956, 85],
      [2708408, 158],
      [2709852, 70],
    ].map(([fdcId, grams]) => entryOf(usdaItem(fdcId), grams));
    expect(totalsOf(dinner).sodiumMg.known).toBeCloseTo(778, 0);
    expect(sumBy(dinner, (entry) => entrySalt(entry).sodiumMg)).toBeCloseTo(736, 0);
    expect(totalsOf(dinner.map((entry) => entryWithoutSalt(entry))).sodiumMg.known).toBeCloseTo(
      42,
      0,
    );
  });

  it("let an Italian sandwich's weight follow its ingredients", () => {
    const sandwich = entryOf(usdaItem(2707050), 165);
    const without = (names) =>
      changeParts(
        sandwich,
        sandwich.parts.flatMap(({ name }, index) => (names.test(name) ? { index, grams: 0 } : [])),
      ).value;
    expect(formatFixed(sandwich.snapshot.sodiumMg, 0)).toBe("1,667");
    expect(without(/^Bread/).grams).toBeCloseTo(105);
    const lean = without(/^(Salami|Pepperoni)/);
    expect(lean.grams).toBeCloseTo(109);
    expect(withQuantity(lean, { amount: 109, unit: GRAM }).snapshot.sodiumMg).toBeCloseTo(
      lean.snapshot.sodiumMg,
    );
  });

  it("weigh a waffle's ingredients before cooking, and a sandwich's as eaten", () => {
    expect(areWeightsBeforeCooking(entryOf(usdaItem(2708325), 75).parts, 75)).toBe(true);
    expect(areWeightsBeforeCooking(entryOf(usdaItem(2707050), 165).parts, 165)).toBe(false);
  });
});

withUsdaData("the fluid counted", () => {
  it("is each drink's water, and never more than its volume", () => {
    const isOff = ({ id, density, per100 }) => {
      const { waterMl } = logged(id, { amount: 250, unit: millilitre(density) }).snapshot;
      return (
        waterMl > 250 || Math.abs(waterMl - Math.min(250, 2.5 * density * per100.waterMl)) > 1e-6
      );
    };
    expect(usdaFoods().filter((food) => food.isDrink && food.density && isOff(food))).toEqual([]);
  });

  it("includes a gravy's water", () =>
    expect(entryOf(usdaItem(2707149), 240).snapshot.waterMl).toBeCloseTo(210, 0));
});

withUsdaData("days that people really ate", () => {
  let days, lines, records;
  const listed = ({ code, grams }, number) =>
    (records[code].foodNutrients.find((row) => row.nutrientNumber === number).value * grams) / 100;

  beforeAll(() => {
    records = keyBy(readUsdaFile("survey-fndds"), ({ foodCode }) => foodCode);
    days = readSharedJson("cases/diaries.json").map((day) =>
      day.lines.map(([, code, grams]) => ({ code, grams, entry: logged(`fndds-${code}`, grams) })),
    );
    lines = days.flat();
  });

  it("total USDA's values times the grams", () => {
    for (const day of days) {
      expect(totalsOf(day.map(({ entry }) => entry))).toMatchObject(
        mapValues(NUMBERS, (number) => ({
          known: expect.closeTo(
            sumBy(day, (line) => listed(line, number)),
            6,
          ),
        })),
      );
    }
  });

  it("have 88% of their dishes' sodium in ingredients", () => {
    const firstWords = ({ code }) =>
      uniq(
        records[code].finalFoodInputFoods.map(
          ({ foodDescription }) => /\w+/.exec(foodDescription.toLowerCase())[0],
        ),
      );
    const dishes = lines.filter((line) => firstWords(line).length > 1);
    const sodiumIn = (some) => sumBy(some, (line) => listed(line, NUMBERS.sodiumMg));
    expect(
      sodiumIn(dishes.filter(({ entry }) => opens(entry))) / sodiumIn(dishes),
    ).toBeGreaterThanOrEqual(0.88);
  });

  it("show all the salt that their recipes hold", () => {
    const holdsSalt = (code) =>
      code === 2047 ||
      Boolean(records[code]?.finalFoodInputFoods.some(({ srCode }) => holdsSalt(srCode)));
    expect(
      lines.filter(({ code, entry }) => holdsSalt(code) !== entrySalt(entry)?.sodiumMg > 0),
    ).toEqual([]);
  });
});
