import { assert, constantFrom, double, nat, property, record } from "fast-check";
import { inUnit } from "@/domain/nutrients/nutrientDraft";
import {
  MINERAL_UNITS,
  NUTRIENT_KEYS,
  NUTRIENTS,
  nutrientsShownIn,
  perNutrient,
  SHOWN_FLUID_UNITS,
} from "@/domain/nutrients/nutrientTable";
import { goalText } from "@/domain/nutrients/nutrientText";
import { sizeOf, unitsOf } from "@/domain/nutrients/nutrientUnits";
import { SEEDED } from "@testing/arbitraries";
import { AIMS, DEFAULT_GOALS } from "./goals";
import { doubtsAbout, goalChangesSchema, goalsDraftOf, hasChanges } from "./goalsForm";

const stored = goalsDraftOf(DEFAULT_GOALS, NUTRIENTS);
const converted = goalsDraftOf(
  DEFAULT_GOALS,
  nutrientsShownIn({ mineralUnit: "g", fluidUnit: "fl oz" }),
);
const typing = (key, text, from = stored) => ({ ...from, [key]: { text, unit: from[key].unit } });

function doubts(key, text, from = stored) {
  const draft = typing(key, text, from);
  return doubtsAbout(goalChangesSchema(from).parse(draft), draft);
}

it.each([
  ["sodiumMg", "2 g", "2,000 mg"],
  ["sodiumMg", "10 g", "10,000 mg"],
  ["potassiumMg", "70 mmol", "2,737 mg"],
  ["potassiumMg", "200", "200 mg"],
  ["waterMl", "1.5 L", "1,500 mL"],
  ["waterMl", "32 oz", "946 mL"],
  ["proteinG", "6", "6 g"],
])("takes %s typed as %s for %s, without a question", (key, text, shown) => {
  const changes = goalChangesSchema(stored).parse(typing(key, text));
  expect(goalText(NUTRIENTS[key], changes[key])).toBe(shown);
  expect(doubts(key, text)).toEqual([]);
});

it.each(["0", "10000.1", "2000 g"])("refuses a goal of %s beside its field", (text) => {
  expect(
    goalChangesSchema(stored).safeParse(typing("potassiumMg", text)).error.issues,
  ).toMatchObject([
    { path: ["potassiumMg"], message: "A goal must be greater than 0 and no more than 10,000 mg." },
  ]);
});

it.each([
  ["sodiumMg", "2", { "2 g": 2000, "2 g salt": 800 }],
  ["sodiumMg", "5", { "5 g salt": 2000, "5 g": 5000 }],
  ["potassiumMg", "70", { "70 mmol": 2737 }],
  ["waterMl", "1.5", { "1.5 L": 1500 }],
  ["waterMl", "32", { "32 fl oz": 946.352 }],
  ["waterMl", "6", { "6 cups": 1419.528 }],
  ["proteinG", "0.1", {}],
])("asks about a bare %s of %s, which can be kept", (key, text, readings) => {
  const [{ typed, likely }] = doubts(key, text);
  expect(typed.goal).toBe(Number(text));
  expect(likely.map((reading) => [reading.text, reading.goal])).toEqual(Object.entries(readings));
});

it("opens in the units that are shown, and reads a bare number in them", () => {
  expect([converted.sodiumMg.text, converted.waterMl.text]).toEqual(["2", "50.7"]);
  expect(doubts("sodiumMg", "2.3", converted)).toEqual([]);
  expect(doubts("waterMl", "1.5", converted)).toMatchObject([{ likely: [{ text: "1.5 L" }] }]);
});

it("sees no change in another unit, or in a rounded figure typed again", () => {
  const inLitres = { ...stored, waterMl: inUnit("waterMl", stored.waterMl, "L") };
  expect(hasChanges(stored, inLitres)).toBe(false);
  expect(hasChanges(converted, typing("waterMl", "50.7", converted))).toBe(false);
  expect(hasChanges(stored, { ...stored, kcalAim: "reach" })).toBe(true);
});

describe.each(["en-US", "de-DE", "fr-FR", "ar-EG"])("in %s", (locale) => {
  let app;
  beforeAll(() =>
    jest.isolateModules(() => {
      const numbers = jest.requireActual("@/domain/numbers/numberText");
      const style = numbers.numberStyle(locale);
      jest.doMock("@/domain/numbers/numberText", () => ({ ...numbers, ...style }));
      app = {
        ...style,
        ...jest.requireActual("./goalsForm"),
        ...jest.requireActual("@/domain/nutrients/nutrientDraft"),
      };
    }),
  );

  const anyForm = record({
    goals: record(
      {
        ...perNutrient(() => double({ min: 1e-6, max: 10_000, noNaN: true })),
        kcalAim: constantFrom(...AIMS),
        proteinAim: constantFrom(...AIMS),
      },
      { requiredKeys: NUTRIENT_KEYS },
    ),
    mineralUnit: constantFrom(...MINERAL_UNITS),
    fluidUnit: constantFrom(...SHOWN_FLUID_UNITS),
    key: constantFrom(...NUTRIENT_KEYS),
    pick: nat(),
    thousandths: nat(8000),
  });

  it("writes the locale's decimal mark", () => {
    const { proteinG } = app.goalsDraftOf({ ...DEFAULT_GOALS, proteinG: 52.5 }, NUTRIENTS);
    expect(proteinG.text).toBe(/de|fr/.test(locale) ? "52,5" : "52.5");
  });

  it("saves nothing for an untouched form in any unit, and for one field only that field", () => {
    assert(
      property(anyForm, ({ goals, key, pick, thousandths, ...shown }) => {
        const opened = app.goalsDraftOf(goals, nutrientsShownIn(shown));
        const saved = (fields) => app.goalChangesSchema(opened).parse({ ...opened, ...fields });
        const units = unitsOf(key, "prescription");
        const picked = app.inUnit(key, opened[key], units[pick % units.length]);
        expect(saved({})).toEqual({});
        expect(saved({ [key]: picked })).toEqual({});

        const number = (thousandths + 1) / 1000;
        const text = app.toFieldText(number);
        expect(saved({ [key]: { text, unit: picked.unit } })).toEqual(
          text === picked.text
            ? {}
            : { [key]: expect.closeTo(number * sizeOf(key, picked.unit), 8) },
        );
        const proteinAim = AIMS.find((aim) => aim !== opened.proteinAim);
        expect(saved({ proteinAim })).toEqual({ proteinAim });
      }),
      SEEDED,
    );
  });
});
