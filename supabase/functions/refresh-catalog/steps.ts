import { chunk, pick, uniq } from "es-toolkit";
import { z } from "zod";
import { Refusal } from "../_shared/refusal.ts";
import type { CatalogTables } from "./catalogTables.ts";
import { finishDish } from "./readyMeals.ts";
import { ingredientIds, inputCodes, type Pantry } from "./recipes.ts";
import { referenceServing } from "./servings.ts";
import { type StagedFood, stageFood } from "./stagedFood.ts";
import { IDS_PER_CALL, type UsdaApi } from "./usdaApi.ts";
import { DATA_TYPES } from "./usdaShapes.ts";

const FOODS_PER_STEP = 100;
const PASSES_BEFORE_STOPPING = 3;

/** Where a run stands. The defaults are its beginning. */
const stepSchema = z.object({
  phase: z.enum(["foods", "portions", "recipes", "finish"]).default("foods"),
  dataType: z.enum(DATA_TYPES).default(DATA_TYPES[0]),
  page: z.number().default(1),
  pass: z.number().default(1),
  afterFdcId: z.number().default(0),
  count: z.number().default(0),
});

type Step = z.infer<typeof stepSchema>;

interface Run {
  usda: UsdaApi;
  tables: CatalogTables;
  version: number;
}

interface Outcome {
  next: Partial<Step>;
  progress: string;
}

async function listFoods(
  { usda, tables, version }: Run,
  { dataType, page, pass }: Step,
): Promise<Outcome> {
  const { foods, totalHits, totalPages } = await usda.page(dataType, page);
  if (totalHits === 0) throw new Refusal(424, `USDA listed no ${dataType} foods.`);
  const records = foods.map(stageFood);
  if (records.length > 0) await tables.stage(dataType, records);
  const latest = await tables.staged(uniq(records.map(({ food }) => food.id)));
  // New foods are usable at once. Stored ones wait for their portions and recipes, so as not to lose them.
  await tables.publishFoods(
    version,
    latest.map(({ food }) => food),
    { onlyNew: true },
  );

  const progress = `${dataType}: page ${page} of ${totalPages}`;
  if (page < totalPages) return { next: { dataType, page: page + 1, pass }, progress };

  // USDA does not promise stable paging, and a food skipped here would be hidden as dropped.
  const staged = await tables.countStaged(dataType);
  if (staged === totalHits) {
    const nextType = DATA_TYPES[DATA_TYPES.indexOf(dataType) + 1];
    return { next: nextType ? { dataType: nextType } : { phase: "portions" }, progress };
  }
  if (staged > totalHits) await tables.unstage(dataType);
  if (pass < PASSES_BEFORE_STOPPING) return { next: { dataType, pass: pass + 1 }, progress };
  await tables.saveStep(version, { dataType });
  throw new Refusal(424, `USDA listed ${staged} of its ${totalHits} ${dataType} foods.`);
}

async function addPortions({ usda, tables, version }: Run, step: Step): Promise<Outcome> {
  const records = await tables.nextStaged("portions", step.afterFdcId, FOODS_PER_STEP);
  const fdcIds = records.flatMap(({ food }) => food.fdcId ?? []);
  const answers = await Promise.all(chunk(fdcIds, IDS_PER_CALL).map((some) => usda.details(some)));
  const details = new Map<number | null, (typeof answers)[number][number]>(
    answers.flat().map((answer) => [answer.fdcId, answer]),
  );
  const omitted = await tables.publishedFoods(
    records.flatMap(({ food }) => (details.has(food.fdcId) ? [] : food.id)),
  );

  const uses = await tables.recipeUses(records);

  const foods = records.map(({ food: listed, code, consistency }) => {
    const food = { ...listed, recipeUses: uses[code] ?? 0 };
    const portions = details.get(food.fdcId)?.foodPortions;
    if (portions) return { ...food, ...referenceServing(portions, { ...food, consistency }) };
    // A food that USDA left out of its answer keeps the portions it has.
    const stored = omitted.find(({ id }) => id === food.id) ?? food;
    return { ...food, ...pick(stored, ["servingG", "servingLabel", "portions", "density"]) };
  });
  await tables.publishFoods(version, foods, { onlyNew: false });

  const count = step.count + foods.length;
  const afterFdcId = fdcIds.at(-1);
  return {
    next: afterFdcId ? { phase: "portions", afterFdcId, count } : { phase: "recipes" },
    progress: `Portions: ${count} foods`,
  };
}

async function pantryFor(tables: CatalogTables, dishes: StagedFood[]): Promise<Pantry> {
  const pantry = new Map<string, StagedFood>();
  for (let found = dishes; found.length > 0;) {
    for (const record of found) pantry.set(record.food.id, record);
    const ids = uniq(found.flatMap(inputCodes)).flatMap(ingredientIds);
    found = await tables.staged(ids.filter((id) => !pantry.has(id)));
  }
  return pantry;
}

async function addRecipes({ tables, version }: Run, step: Step): Promise<Outcome> {
  const dishes = await tables.nextStaged("recipes", step.afterFdcId, FOODS_PER_STEP);
  const [pantry, uses] = await Promise.all([pantryFor(tables, dishes), tables.recipeUses(dishes)]);
  const finished = dishes.map((dish) => ({ ...finishDish(dish, pantry), code: dish.code }));
  const foods = finished.map(({ food, code }) => ({ ...food, recipeUses: uses[code] ?? 0 }));
  await tables.publishFoods(version, foods, { onlyNew: false });
  await tables.publishMeals(
    version,
    finished.flatMap(({ meal }) => meal ?? []),
  );

  const count = step.count + foods.length;
  const afterFdcId = dishes.at(-1)?.food.fdcId;
  return {
    next: afterFdcId ? { phase: "recipes", afterFdcId, count } : { phase: "finish" },
    progress: `Recipes: ${count} foods`,
  };
}

const PHASES = { foods: listFoods, portions: addPortions, recipes: addRecipes };

/** One bounded, repeatable piece of the refresh: a hosted function gets two seconds of CPU a call. */
export async function takeStep(
  usda: UsdaApi,
  tables: CatalogTables,
): Promise<{ done: boolean; progress: string }> {
  const { version, step: saved } = await tables.openRun();
  const step = stepSchema.parse(saved);
  if (step.phase === "finish") {
    const { foods, meals, changed } = await tables.finishRun(version);
    return {
      done: true,
      progress: `Catalog version ${version}: ${foods} foods, ${meals} ready-made meals, ${changed} changed.`,
    };
  }
  const { next, progress } = await PHASES[step.phase]({ usda, tables, version }, step);
  await tables.saveStep(version, next);
  return { done: false, progress };
}
