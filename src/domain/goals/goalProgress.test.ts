import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { tallyOf } from "@/domain/nutrients/tally";
import { goalImpact, goalProgress } from "./goalProgress";
import { DEFAULT_GOALS } from "./goals";

const { proteinG: protein } = NUTRIENTS;
const onDialysis = { ...DEFAULT_GOALS, proteinG: 84, proteinAim: "reach" };
const atLeast = (known) => ({ known, coverage: "partial" });

it.each([
  [tallyOf(29), "toGo", "29.0 of 84 g, 35%, short of goal, 55 g to go"],
  [tallyOf(83.96), "toGo", "84.0 of 84 g, 99%, short of goal, 0.04 g to go"],
  [tallyOf(84 - 1e-12), "reached", "84.0 of 84 g, 100%, Reached"],
  [tallyOf(86), "reached", "86.0 of 84 g, 102%, Reached"],
  [
    atLeast(29.5),
    "toGo",
    "at least 29.5 of 84 g, at least 35%, some values not known, at most 54.5 g to go",
  ],
  [atLeast(168), "reached", "at least 168.0 of 84 g, at least 200%, Reached"],
])("puts %j against a goal to reach", (tally, status, spoken) => {
  expect(goalProgress(protein, tally, onDialysis)).toMatchObject({ status, spoken });
});

it("leaves the other goals as limits", () => {
  expect(goalProgress(NUTRIENTS.kcal, tallyOf(2100), onDialysis).spoken).toBe(
    "2,100 of 2,000 kcal, 105%, over goal, 100 kcal over",
  );
});

it.each([
  [29, "toGo", "35 g to go after this"],
  [70, "reached", "Reached with this"],
  [86, "reached", "Reached already"],
])("says what 20 g more would do after %d g", (eaten, status, text) => {
  expect(goalImpact(protein, tallyOf(20), tallyOf(eaten), onDialysis)).toEqual({ status, text });
});
