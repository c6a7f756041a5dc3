import { freeName } from "@/domain/foods/freeName";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { wholeDay } from "@testing/breakdowns";
import { entryOf, foodWith, lookupOf } from "@testing/builders";
import { buildBreakdown } from "./breakdown";
import { mealsForNextTime } from "./nextTime";

const foods = ["Oats", "Stew", "Pie"].map((name) => foodWith({ kcal: 100 }, { name }));
const [oats, stew, pie] = foods;
const entries = [
  entryOf(oats, 100, { mealSlot: "breakfast" }),
  entryOf(stew, 300),
  entryOf(pie, 100),
];
const day = wholeDay(entries);
const saving = (breakdown, share, ...places) =>
  mealsForNextTime(
    breakdown,
    places.map((place) => ({ kind: "amount", source: day.foods[place], share })),
    lookupOf(foods),
  );

it("keeps the whole of each meal that was changed, and no other", () => {
  expect(saving(day, 0.5, 1).value).toMatchObject([
    {
      name: "Dinner: Stew and Pie",
      components: [
        { foodId: stew.id, grams: 150 },
        { foodId: pie.id, grams: 100 },
      ],
    },
  ]);
  expect(saving(day, 0.5, 0, 1).value).toHaveLength(2);
});

it("keeps only the dish from a dish's view", () => {
  const view = buildBreakdown(entries, DEFAULT_GOALS, { kind: "dish", entryId: entries[1].id });
  expect(saving(view, 0.5, 1).value).toMatchObject([
    { name: "My Stew", components: [{ grams: 150 }] },
  ]);
});

it("says why an emptied meal is not saved", () => {
  expect(saving(day, 0, 0).message).toContain("nothing would be left");
});

it("finds a name that is free and short enough", () => {
  expect(freeName("Dinner", [{ name: "dinner" }, { name: "Dinner (2)" }])).toBe("Dinner (3)");
  const first = freeName("🥔".repeat(200), []);
  expect(first).toBe(`${"🥔".repeat(79)}…`);
  expect(freeName("🥔".repeat(200), [{ name: first }])).toBe(`${"🥔".repeat(75)}… (2)`);
});
