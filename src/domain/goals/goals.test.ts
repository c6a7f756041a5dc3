import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { datedGoals, DEFAULT_GOALS, goalsFormSchema, goalsOn } from "./goals";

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

it.each([
  ["0.1", 0.1],
  ["10,000", 10_000],
])("takes a goal of %s", (text, goal) => {
  expect(goalsFormSchema.parse(perNutrient(() => text))).toEqual(perNutrient(() => goal));
});

it.each(["0", "10000.1"])("refuses a goal of %s beside each field", (text) => {
  const { issues } = goalsFormSchema.safeParse(perNutrient(() => text)).error;
  expect(issues).toHaveLength(6);
  expect(issues[3]).toMatchObject({
    path: ["potassiumMg"],
    message: "A goal must be greater than 0 and no more than 10,000 mg.",
  });
});
