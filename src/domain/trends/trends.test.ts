import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { entryOf, foodWith } from "@testing/builders";
import { buildTrend } from "./trends";

const goals = [
  datedGoals("2027-01-01", DEFAULT_GOALS),
  datedGoals("2027-01-03", { ...DEFAULT_GOALS, potassiumMg: 1500 }),
];

const trendOf = (...days) =>
  buildTrend(
    days.map((amounts, index) => ({
      day: `2027-01-0${index + 1}`,
      entries: amounts.map((potassiumMg) => entryOf(foodWith({ potassiumMg }), 100)),
    })),
    goals,
    "potassiumMg",
  );

it("judges each day by its own goal and leaves unlogged days out", () => {
  expect(trendOf([1700], [], [1700], [0])).toMatchObject({
    points: [
      { goal: 2000, logged: { status: "within" } },
      { logged: null },
      { goal: 1500, logged: { status: "over" } },
      { logged: { status: "within" } },
    ],
    average: { known: 3400 / 3, coverage: "full" },
    daysOver: 1,
    daysLogged: 3,
  });
});

it("marks a day and the average when a value is not listed", () => {
  const partial = { known: 400, coverage: "partial" };
  expect(trendOf([400, null])).toMatchObject({
    points: [{ logged: { total: partial } }],
    average: partial,
  });
});

it("has no average without a logged day", () => expect(trendOf([], []).average).toBeNull());
