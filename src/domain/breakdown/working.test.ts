import { assert, property } from "fast-check";
import { changeParts } from "@/domain/diary/ingredients";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { wholeDay, withAllInside } from "@testing/breakdowns";
import { dishOf, entryOf, foodWith } from "@testing/builders";
import { workingText } from "./working";

const sourcesOf = (entries) => wholeDay(entries).foods;
const workingOf = (entry, key = "potassiumMg") =>
  workingText(sourcesOf([entry])[0], NUTRIENTS[key]);
const potOf = (first, second, fields) =>
  dishOf(
    [
      [foodWith({ potassiumMg: first, waterMl: 70 }), 200],
      [foodWith({ potassiumMg: second }), 50],
    ],
    fields,
  );

it("shows the working of a food", () => {
  const potato = foodWith(
    { potassiumMg: 535 },
    { source: "usda", fdcId: 170093, name: "Potatoes, baked, NFS" },
  );
  expect(workingOf(entryOf(potato, 173))).toBe(
    "535 mg per 100 g × 173 g · USDA 170093: Potatoes, baked, NFS",
  );
});

it("works in the unit that a nutrient is shown in", () => {
  const [source] = sourcesOf([entryOf(foodWith({ sodiumMg: 4.2 }), 50)]);
  const inGrams = { ...NUTRIENTS.sodiumMg, unit: "g", divisor: 1000, decimals: 2 };
  expect(workingText(source, inGrams)).toMatch(/^0\.0042 g per 100 g × 50 g/);
});

it("works a ready-made dish out by its cooked weight, and names USDA's code for it", () => {
  const entry = entryOf(
    potOf(400, 200, { id: "fndds-58403040", isPreset: true, servingG: 200 }),
    150,
  );
  const origin = "Sum of 2 ingredients · USDA food code 58403040: Test meal";
  expect(workingOf(entry)).toBe(`450 mg per 100 g × 150 g · ${origin}`);
  expect(workingOf(entry, "waterMl")).toBe(`Water in solid food is not counted · ${origin}`);
  expect(workingOf(changeParts(entry, [{ index: 1, grams: 0 }]).value)).toBe(
    "500 mg per 100 g × 120 g · Sum of 1 ingredient, adjusted · USDA food code 58403040: Test meal",
  );
});

it.each([
  [400, "at least 320 mg per 100 g × 250 g"],
  [null, "Potassium is not listed"],
])("takes no unlisted ingredient as zero, beside one with %s", (first, sum) => {
  expect(workingOf(entryOf(potOf(first, null), 250))).toBe(
    `${sum} · Sum of 2 ingredients · Your own meal`,
  );
});

it("multiplies out to the figure of any food, dish or ingredient", () => {
  assert(
    property(anyDay, (entries) => {
      for (const source of withAllInside(sourcesOf(entries))) {
        for (const nutrient of Object.values(NUTRIENTS)) {
          const [, per100 = 0, grams = 0, percent = 100] =
            /([\d.]+) \w+ per 100 g × ([\d.]+) g(?: × ([\d.]+)%)?/.exec(
              workingText(source, nutrient).replaceAll(",", ""),
            ) ?? [];
          const { known } = source.totals[nutrient.key];
          expect(Math.abs((per100 * grams * percent) / 10_000 - known)).toBeLessThan(
            known * 0.0002 + 1e-9,
          );
        }
      }
    }),
    SEEDED,
  );
});
