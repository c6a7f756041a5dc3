import { range, sumBy } from "es-toolkit";
import { assert, property } from "fast-check";
import { newFluidEntry, totalsOf } from "@/domain/diary/entry";
import { MEAL_SLOTS } from "@/domain/diary/mealSlots";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { causeText, dinnerOf, expectSum, wholeDay, withAllInside } from "@testing/breakdowns";
import { dishOf, entryOf, foodWith } from "@testing/builders";
import { buildBreakdown, leadingNutrient, phosphorusPerProtein, sourcesBy } from "./breakdown";
import { dayStack } from "./dayStack";
import { drinkTexts } from "./drinks";
import { unknownsSentence } from "./sentences";
import { rankSources, sourcesInside } from "./sources";
import { sourcePortionText, sourceTitle } from "./sourceText";

const named = (name, values, fields) => foodWith(values, { name, ...fields });
const eaten = (name, values, mealSlot = "dinner") =>
  entryOf(named(name, values), 100, { mealSlot });
const dish = (name, ...foods) =>
  entryOf(
    dishOf(
      foods.map((food) => [food, 100]),
      { name },
    ),
    foods.length * 100,
  );

it("sums parts to entries, meals and the day, by food and by ingredient", () => {
  assert(
    property(anyDay, (some) => {
      const entries = [...some, { ...some[0], id: "again" }];
      const meals = MEAL_SLOTS.map((slot) =>
        buildBreakdown(entries, DEFAULT_GOALS, { kind: "meal", slot }),
      );
      expectSum(meals, totalsOf(entries));
      expectSum([wholeDay(entries)], totalsOf(entries));
      for (const breakdown of [...meals, wholeDay(entries)]) {
        for (const view of ["food", "ingredient"]) {
          expectSum(sourcesBy(breakdown, view), breakdown.totals);
          for (const source of withAllInside(sourcesBy(breakdown, view)))
            if (sourcesInside(source).length > 0) expectSum(sourcesInside(source), source.totals);
        }
      }
    }),
    { ...SEEDED, numRuns: 60 },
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

describe("the opening nutrient", () => {
  const dinner = eaten("Dinner", { kcal: 1900, proteinG: 59, sodiumMg: 1500, potassiumMg: 600 });
  const after = (lunch, goals) =>
    leadingNutrient(dinnerOf([eaten("Lunch", lunch, "lunch"), dinner], goals));

  it("is the largest share among the minerals and fluid while the day is within its goals", () => {
    expect(after({ potassiumMg: 1300 })).toBe("sodiumMg");
  });

  it("is what the day is furthest over", () => {
    expect(after({ sodiumMg: 578, potassiumMg: 1884 })).toBe("potassiumMg");
    expect(after({ proteinG: 30 })).toBe("proteinG");
  });

  it("is never a goal to reach, nor one that the meal added nothing to", () => {
    expect(after({ proteinG: 30 }, { ...DEFAULT_GOALS, proteinAim: "reach" })).toBe("sodiumMg");
    expect(after({ phosphorusMg: 900 })).toBe("sodiumMg");
  });
});

describe("the cause", () => {
  const cheese = named("Cheese", { sodiumMg: 300 });

  it("counts repeats of a food as one source, which opens to its entries", () => {
    const milk = named("Milk", { phosphorusMg: 200 });
    const day = wholeDay([
      eaten("Sandwich", { phosphorusMg: 400 }),
      ...MEAL_SLOTS.slice(0, 3).map((mealSlot) => entryOf(milk, 100, { mealSlot })),
    ]);
    expect(causeText(day, "phosphorusMg")).toBe("“Milk”, 3 times, brought 60% of it.");
    const [largest] = rankSources(day.foods, "phosphorusMg");
    expect(sourcePortionText(largest, day.scope)).toBe("3 times · 300 g");
    expect(sourcesInside(largest).map((each) => sourceTitle(each, largest))).toEqual([
      "At Breakfast",
      "At Lunch",
      "At Dinner",
    ]);
  });

  it("puts five glasses of water before one soup", () => {
    const soup = entryOf(named("Soup", { waterMl: 90 }, { isDrink: true, density: 1 }), 400);
    const glasses = range(5).map((id) => newFluidEntry({ id: String(id), mealSlot: "dinner" }));
    const dinner = dinnerOf([soup, ...glasses]);
    expect(causeText(dinner, "waterMl")).toBe("The plain fluid, 5 times, brought 78% of it.");
    expect(drinkTexts(dinner, NUTRIENTS.waterMl)).toContain(
      "Plain fluid: 1,250 mL drunk, all counted.",
    );
  });

  it("is an ingredient where that adds up to more than any dish", () => {
    const dinner = dinnerOf([
      dish("Toast", cheese, named("Bread", { sodiumMg: 200 })),
      dish("Bake", cheese, named("Sauce", { sodiumMg: 200 })),
    ]);
    expect(causeText(dinner, "sodiumMg")).toBe("“Cheese” in 2 foods brought 60% of it.");
  });

  it("names what is behind most of a dish, and in the dish's own view only that", () => {
    const toast = dish("Toast", cheese, named("Bread", { sodiumMg: 100 }));
    expect(causeText(dinnerOf([toast]), "sodiumMg")).toBe(
      "“Toast” brought all of it, mostly from “Cheese”.",
    );
    const view = buildBreakdown([toast], DEFAULT_GOALS, { kind: "dish", entryId: toast.id });
    expect(causeText(view, "sodiumMg")).toBe("“Cheese” brought 75% of it.");
  });

  it("is named in full where its short name would cover another food", () => {
    const hams = [
      entryOf(
        named("Pork, cured, ham, whole", { sodiumMg: 1500 }, { source: "usda", fdcId: 1 }),
        100,
      ),
      entryOf(
        named("Pork, cured, ham, shank", { sodiumMg: 500 }, { source: "usda", fdcId: 2 }),
        100,
      ),
    ];
    expect(causeText(dinnerOf(hams), "sodiumMg")).toMatch(/^“.*ham, whole” brought 75% of it/i);
  });
});

describe("a value that is not listed", () => {
  const mystery = named("Mystery", { potassiumMg: null, phosphorusMg: null, proteinG: 9 });
  const dinner = dinnerOf([
    entryOf(mystery, 100),
    eaten("Oil", {}),
    eaten("Greens", { potassiumMg: 400 }),
  ]);

  it("is never ranked as zero", () => {
    expect(rankSources(dinner.foods, "potassiumMg").map((food) => sourceTitle(food))).toEqual([
      "Greens",
      "Oil",
      "Mystery",
    ]);
  });

  it("hedges the answer", () => {
    expect(causeText(dinner, "potassiumMg")).toBe("“Greens” brought all of what is known.");
  });

  it("stays not listed however often the food is eaten", () => {
    const twice = dinnerOf([entryOf(mystery, 100), entryOf(mystery, 50)]);
    expect(twice.totals.potassiumMg.coverage).toBe("none");
    expect(causeText(twice, "potassiumMg")).toBe("No food here lists its potassium.");
  });

  it("is named for every nutrient at once, inside a dish too", () => {
    const entries = [dish("Stew", mystery, named("Oil", {})), eaten("Bar", { sodiumMg: null })];
    expect(unknownsSentence(dinnerOf(entries))).toBe(
      "Sodium is not listed for Bar. Potassium and phosphorus are not listed for Mystery (in Stew). The real totals may be higher.",
    );
    expect(unknownsSentence(dinnerOf([eaten("Oil", {})]))).toBeNull();
  });
});

it.each([
  [{ phosphorusMg: 120, proteinG: 10 }, 12],
  [{ phosphorusMg: 120, proteinG: 1 }, 120],
  [{ phosphorusMg: 120, proteinG: 0.99 }, null],
  [{ phosphorusMg: null, proteinG: 10 }, null],
  [{ phosphorusMg: 120, proteinG: null }, null],
])("gives %j a phosphorus to protein figure of %p", (values, ratio) => {
  expect(phosphorusPerProtein(dinnerOf([eaten("Food", values)]).totals)).toBe(ratio);
});

it("sets the volume drunk beside the water counted, and leaves solids out", () => {
  const juice = named("Juice", { waterMl: 80 }, { isDrink: true, density: 1.05 });
  expect(
    drinkTexts(dinnerOf([entryOf(juice, 210), eaten("Melon", { waterMl: 92 })]), NUTRIENTS.waterMl),
  ).toEqual(["Juice: 200 mL drunk, 168 mL of water counted."]);
});
