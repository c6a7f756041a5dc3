import { datedGoals, DEFAULT_GOALS, goalsOn, isToReach } from "./goals";

const lowered = { ...DEFAULT_GOALS, potassiumMg: 1500 };
const history = [datedGoals("2027-01-06", lowered), datedGoals("2026-12-01", DEFAULT_GOALS)];

it.each([
  ["2020-01-01", 2000],
  ["2027-01-05", 2000],
  ["2027-01-06", 1500],
  ["2027-02-01", 1500],
])("judges %s by a goal of %d", (day, goal) =>
  expect(goalsOn(history, day).potassiumMg).toBe(goal),
);

it("keeps an aim from the day it was chosen until another is", () => {
  const aimed = [
    ...history,
    datedGoals("2027-01-03", { ...DEFAULT_GOALS, proteinAim: "reach" }),
    datedGoals("2027-01-09", { ...lowered, proteinAim: "stayUnder" }),
  ];
  const days = ["2027-01-02", "2027-01-03", "2027-01-06", "2027-01-09"];
  const reaches = (key) => days.map((day) => isToReach(goalsOn(aimed, day), key));
  expect(reaches("proteinG")).toEqual([false, true, true, false]);
  expect(reaches("kcal")).not.toContain(true);
});
