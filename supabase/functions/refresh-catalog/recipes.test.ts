import { usdaRecord } from "@testing/usdaStandIn";
import { finishDish } from "./readyMeals.ts";
import { stageFood } from "./stagedFood.ts";
import { usdaFoodSchema } from "./usdaShapes.ts";

const PANTRY = [
  { code: 1, name: "Beans", dataType: "SR Legacy" },
  { code: 2, name: "Apples, gala", dataType: "SR Legacy" },
  { code: 3, name: "Apple, fuji", dataType: "SR Legacy" },
  { code: 2047, name: "Salt, table", dataType: "SR Legacy" },
  { code: 10, name: "Salted beans", recipe: { 1: 98, 2047: 2 } },
  { code: 11, name: "Filling", recipe: { 10: 50, 2: 50 } },
  { code: 12, name: "Sauce", recipe: { 1: 25, 2: 75 } },
];

function recipeOf(sketch) {
  const staged = [{ code: 99, ...sketch }, ...PANTRY].map((each) =>
    stageFood(usdaFoodSchema.parse(usdaRecord(each))),
  );
  const { recipe } = finishDish(
    staged[0],
    new Map(staged.map((each) => [each.food.id, each])),
  ).food;
  return recipe && Object.fromEntries(recipe.map(({ foodId, grams }) => [foodId, grams]));
}

it.each([
  [
    "follows salt to any depth, and merges equal foods",
    { 11: 100, 1: 100 },
    { "sr-1": 74.5, "sr-2047": 0.5, "sr-2": 25 },
  ],
  ["keeps an unsalted sub-recipe whole", { 12: 30, 1: 10 }, { "fndds-12": 75, "sr-1": 25 }],
  ["follows an only ingredient", { 12: 30 }, { "sr-1": 25, "sr-2": 75 }],
  ["leaves out fortificants", { 1: 49, 2: 50, 999301: 1 }, { "sr-1": 49, "sr-2": 50 }],
  ["is none where varieties are averaged", { 2: 50, 3: 50 }, null],
  ["is the salt alone where an ingredient is unknown", { 404: 99, 2047: 1 }, { "sr-2047": 1 }],
  ["ends where it names itself", { 99: 100 }, null],
])("a recipe %s", (_, recipe, wanted) => expect(recipeOf({ recipe })).toEqual(wanted));

it.each([
  [115, { "sr-1": 98, "sr-2047": 2 }],
  [125, { "sr-2047": 2 }],
])("ingredients with 100 mg of a dish's %d give %j", (potassiumMg, wanted) =>
  expect(recipeOf({ potassiumMg, recipe: { 10: 1 } })).toEqual(wanted),
);
