import { newFluidEntry } from "@/domain/diary/entry";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENTS, nutrientsShownIn } from "@/domain/nutrients/nutrientTable";
import { entryOf, foodWith } from "@testing/builders";
import { axisFor } from "./axis";
import { buildTrend } from "./trends";

const goals = [
  datedGoals("2027-01-01", DEFAULT_GOALS),
  datedGoals("2027-01-03", { ...DEFAULT_GOALS, potassiumMg: 1500, proteinAim: "reach" }),
];

/** A day lists entries, or amounts of the nutrient. The last day is today. */
const trendOf = (days, key = "potassiumMg", isWhole = true) =>
  buildTrend(
    days.map((items, index) => ({
      day: `2027-01-0${index + 1}`,
      isWhole,
      entries: items.map((item) => (item?.parts ? item : entryOf(foodWith({ [key]: item }), 100))),
    })),
    goals,
    key,
  );

it("judges each day by its own goal and leaves unlogged days out", () => {
  expect(trendOf([[1700], [], [1700], [0], []])).toMatchObject({
    points: [
      { logged: { status: "within" } },
      { logged: null },
      { logged: { status: "over" } },
      { logged: { status: "within" } },
      { logged: null },
    ],
    average: { known: 3400 / 3, coverage: "full" },
    daysOver: 1,
    daysReached: null,
    daysLogged: 3,
  });
});

it.each([
  ["a value is not listed", [400, null], true],
  ["some entries are not on this phone", [400], false],
])("marks a day and the average when %s", (_, day, isWhole) => {
  const partial = { known: 400, coverage: "partial" };
  expect(trendOf([day, []], "potassiumMg", isWhole)).toMatchObject({
    points: [{ logged: { total: partial } }, {}],
    average: partial,
  });
});

it("shows today so far, and averages only finished days", () => {
  expect(trendOf([[1600], [1800], [200]])).toMatchObject({
    points: [{ isToday: false }, {}, { isToday: true, logged: { total: { known: 200 } } }],
    average: { known: 1700 },
    daysLogged: 3,
  });
  expect(trendOf([[], [2100]])).toMatchObject({ average: null, daysOver: 1, daysLogged: 1 });
});

it.each([
  ["+ Fluid", newFluidEntry({})],
  ["tap water", entryOf(foodWith({ sodiumMg: 4, waterMl: 100 }, { isDrink: true }), 250)],
])("takes a day of only %s as a gap for the other five", (_, water) => {
  expect(trendOf([[1600], [water], [1800, water], [water]])).toMatchObject({
    points: [{}, { logged: null }, {}, { logged: null }],
    average: { known: 1700 },
    daysLogged: 2,
  });
  expect(trendOf([[water], [water]], "waterMl")).toMatchObject({
    average: { known: 250 },
    daysLogged: 2,
  });
});

it("counts days reached, and days over only while the goal was a limit", () => {
  const counts = (first) => trendOf([first, [], [70], [50], [60]], "proteinG");
  expect(counts([70])).toMatchObject({ daysOver: 1, daysReached: 2 });
  expect(counts([])).toMatchObject({ daysOver: null, daysReached: 2 });
});

describe("the axis", () => {
  const { points } = trendOf([[2100], [], [900]]);
  const textsOf = (nutrient, labelShare) =>
    axisFor(points, nutrient, labelShare)
      .labels.map(({ text, isGoal }) => (isGoal ? `[${text}]` : text))
      .join(" ");

  it("has each goal, and round numbers in the shown unit", () => {
    const shown = nutrientsShownIn({ mineralUnit: "g", fluidUnit: "fl oz" });
    expect(textsOf(NUTRIENTS.potassiumMg, 0.1)).toBe("2,500 [2,000] [1,500] 1,000 500 0");
    expect(textsOf(shown.potassiumMg, 0.1)).toBe("2.5 [2] [1.5] 1 0.5 0");
    expect(textsOf(shown.waterMl, 0.1)).toBe("80 60 [50.7] 40 20 0");
  });

  it("keeps today's goal when large text leaves room for few numbers", () => {
    expect(textsOf(NUTRIENTS.potassiumMg, 0.25)).toBe("2,500 [1,500] 0");
  });
});
