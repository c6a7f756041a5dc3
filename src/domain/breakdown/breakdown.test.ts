import { sumBy } from "es-toolkit";
import { assert, property } from "fast-check";
import { newFluidEntry, totalsOf } from "@/domain/diary/entry";
import { MEAL_SLOTS } from "@/domain/diary/mealSlots";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { isComplete } from "@/domain/nutrients/tally";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { dishOf, entryOf, foodWith, plainText } from "@testing/builders";
import { buildBreakdown, ingredientsOf, rankSources } from "./breakdown";
import { dayStack } from "./dayStack";
import { drinkTexts, summarySentence, unknownsSentence } from "./sentences";

const dinnerOf = (...entries) =>
  buildBreakdown(entries, DEFAULT_GOALS, { kind: "meal", slot: "dinner" });
const named = (name, values, fields) => foodWith(values, { name, ...fields });
const summaryOf = (breakdown, key = breakdown.leading) =>
  plainText(summarySentence(breakdown, NUTRIENTS[key]));

function expectSum(pieces, whole) {
  for (const key of NUTRIENT_KEYS) {
    expect(sumBy(pieces, (piece) => piece[key].known)).toBeCloseTo(whole[key].known, 6);
    expect(pieces.every((piece) => isComplete(piece[key]))).toBe(isComplete(whole[key]));
  }
}

it("sums ingredients to entries, entries to meals, and meals to the day and its bars", () => {
  assert(
    property(anyDay, (entries) => {
      const meals = MEAL_SLOTS.map((slot) =>
        buildBreakdown(entries, DEFAULT_GOALS, { kind: "meal", slot }),
      );
      const totalsIn = (lines) => lines.map(({ totals }) => totals);
      for (const meal of meals) {
        for (const dish of meal.sources.filter(({ part }) => !part))
          expectSum(totalsIn(ingredientsOf(dish)), dish.totals);
        expectSum(totalsIn(meal.sources), meal.totals);
        expect(meal.dayTotals).toEqual(totalsOf(entries));
      }
      expectSum(totalsIn(meals), totalsOf(entries));
      expect(buildBreakdown(entries, DEFAULT_GOALS, { kind: "day" }).totals).toEqual(
        totalsOf(entries),
      );
    }),
    SEEDED,
  );
});

it("stacks the day so that its length against the goal tick is its share of the goal", () => {
  assert(
    property(anyDay, (entries) => {
      const breakdown = buildBreakdown(entries, DEFAULT_GOALS, {
        kind: "dish",
        entryId: entries[0].id,
      });
      const { segments, goalAt } = dayStack(breakdown, "sodiumMg");
      const milligrams = (some) =>
        (sumBy(some, ({ length }) => length) / goalAt) * DEFAULT_GOALS.sodiumMg;
      expect(milligrams(segments)).toBeCloseTo(breakdown.dayTotals.sodiumMg.known, 1);
      expect(milligrams(segments.filter(({ isInScope }) => isInScope))).toBeCloseTo(
        breakdown.totals.sodiumMg.known,
        1,
      );
    }),
    SEEDED,
  );
});

describe("the answer", () => {
  it("leads with the largest share among the minerals and fluid, never calories or protein", () => {
    const dinner = dinnerOf(
      entryOf(named("Rice", { kcal: 900, sodiumMg: 500, phosphorusMg: 100 }), 100),
      entryOf(named("Cheese", { proteinG: 59, phosphorusMg: 300 }), 100),
    );
    expect(summaryOf(dinner)).toBe(
      "Dinner used 50% of your phosphorus goal. The largest source, at 75%, was Cheese.",
    );
  });

  it("names the ingredient behind a dish", () => {
    const salt = named("Salt, table, iodized", { sodiumMg: 40_000 }, { source: "usda" });
    const soup = dishOf(
      [
        [named("Noodles", { sodiumMg: 200 }), 100],
        [salt, 2],
      ],
      { name: "Soup, chicken noodle" },
    );
    expect(summaryOf(dinnerOf(entryOf(soup, soup.serving)))).toContain(
      "The salt in the chicken noodle soup made up 80% of the meal's sodium.",
    );
  });

  it("names an ingredient in full where its short name would cover another", () => {
    const hams = [
      [named("Pork, cured, ham, whole", { sodiumMg: 1500 }, { source: "usda" }), 100],
      [named("Pork, cured, ham, shank", { sodiumMg: 500 }, { source: "usda" }), 100],
    ];
    expect(summaryOf(dinnerOf(entryOf(dishOf(hams), 200)))).toContain(
      "In that dish, Pork, cured, ham, whole made up 75% of the meal's sodium.",
    );
  });

  it("speaks of plain fluid by its amount", () => {
    expect(summaryOf(dinnerOf(newFluidEntry({ id: "glass", mealSlot: "dinner" })))).toContain(
      "was 250 mL of plain fluid.",
    );
  });
});

describe("a value that is not listed", () => {
  const mystery = named("Mystery", { potassiumMg: null, phosphorusMg: null, proteinG: 9 });
  const dinner = dinnerOf(
    entryOf(mystery, 100),
    entryOf(named("Oil", {}), 10),
    entryOf(named("Greens", { potassiumMg: 400 }), 100),
  );

  it("is never ranked as zero", () => {
    expect(rankSources(dinner.sources, "potassiumMg")).toMatchObject({
      ranked: [{ name: "Greens" }, { name: "Oil" }],
      unlisted: [{ name: "Mystery" }],
    });
  });

  it("hedges the answer", () => {
    expect(summaryOf(dinner)).toBe(
      "Dinner used at least 20% of your potassium goal. The largest known source, at 100%, was Greens.",
    );
    expect(summaryOf(dinnerOf(entryOf(mystery, 100)), "potassiumMg")).toContain("not known");
  });

  it("is named, inside a dish too", () => {
    const stew = dishOf(
      [
        [mystery, 50],
        [named("Oil", {}), 5],
      ],
      { name: "Stew" },
    );
    expect(unknownsSentence(dinnerOf(entryOf(stew, 55)).sources, NUTRIENTS.potassiumMg)).toContain(
      "not listed for Mystery (in Stew)",
    );
    expect(unknownsSentence(dinner.sources, NUTRIENTS.sodiumMg)).toBeNull();
  });
});

it.each([
  [{ phosphorusMg: 120, proteinG: 10 }, 12],
  [{ phosphorusMg: 120, proteinG: 1 }, 120],
  [{ phosphorusMg: 120, proteinG: 0.99 }, null],
  [{ phosphorusMg: null, proteinG: 10 }, null],
  [{ phosphorusMg: 120, proteinG: null }, null],
])("gives %j a phosphorus to protein figure of %p", (values, ratio) => {
  expect(dinnerOf(entryOf(foodWith(values), 100)).phosphorusPerProtein).toBe(ratio);
});

it("sets the volume drunk beside the water counted, and leaves solids out", () => {
  const juice = named("Juice", { waterMl: 80 }, { isDrink: true, density: 1.05 });
  const { drinks } = dinnerOf(entryOf(juice, 210), entryOf(named("Melon", { waterMl: 92 }), 100));
  expect(drinkTexts(drinks)).toEqual(["Juice: 200 mL drunk, 168 mL of water counted."]);
});
