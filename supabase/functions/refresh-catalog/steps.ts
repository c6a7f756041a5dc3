import { PostgrestError } from "@supabase/supabase-js";
import { chunk, pick, uniq } from "es-toolkit";
import { z } from "zod";
import { RUN_STATUS, type StepReply, type StepRequest } from "../_shared/refreshShapes.ts";
import { Refusal } from "../_shared/refusal.ts";
import type { CatalogRun } from "./catalogRun.ts";
import type { CatalogTables } from "./catalogTables.ts";
import { lossesIn, nutrientsMissingFrom } from "./losses.ts";
import { finishDish } from "./readyMeals.ts";
import { ingredientIds, inputCodes, type Pantry } from "./recipes.ts";
import { referenceServing } from "./servings.ts";
import { type StagedFood, stageFood } from "./stagedFood.ts";
import { IDS_PER_CALL, type UsdaApi } from "./usdaApi.ts";
import { DATA_TYPES } from "./usdaShapes.ts";

const FOODS_PER_STEP = 100;
const PUBLISHED_PER_STEP = 1000;
const PASSES_BEFORE_STOPPING = 3;
/** Postgres's classes of error for a value or a row that it will not store. */
const BAD_DATA_CODE = /^2[23]/;

/** Where a run stands. The defaults are its beginning. */
const stepSchema = z.object({
  phase: z.enum(["foods", "portions", "recipes", "check", "publish", "finish"]).default("foods"),
  dataType: z.enum(DATA_TYPES).default(DATA_TYPES[0]),
  page: z.number().default(1),
  pass: z.number().default(1),
  afterFdcId: z.number().default(0),
  count: z.number().default(0),
});

type Step = z.infer<typeof stepSchema>;

interface Refresh extends StepRequest {
  usda: UsdaApi;
  tables: CatalogTables;
  run: CatalogRun;
}

interface Outcome {
  /** None after the last step. */
  next?: Partial<Step>;
  progress: string;
}

/** Resuming would only meet the same records again. */
const badAnswer = (...lines: string[]): Refusal =>
  new Refusal(
    RUN_STATUS.discarded,
    ["The refresh stopped and published nothing. The next one starts afresh.", ...lines].join("\n"),
  );

const shrink = (losses: string[]): Refusal =>
  badAnswer(
    "Too much is missing from USDA's answer:",
    ...losses.map((loss) => `- ${loss}`),
    "If USDA has really dropped that, run `npm run catalog:refresh -- --accept-shrink`.",
  );

async function listFoods(
  { usda, tables, acceptsShrink }: Refresh,
  { dataType, page, pass }: Step,
): Promise<Outcome> {
  const { foods, totalHits, totalPages } = await usda.page(dataType, page);
  if (totalHits === 0) throw badAnswer(`USDA listed no ${dataType} foods.`);
  const records = foods.map(stageFood);
  const progress = `${dataType}: page ${page} of ${totalPages}`;
  const missing = nutrientsMissingFrom(records.map(({ food }) => food));
  if (missing.length > 0 && !acceptsShrink)
    throw shrink([`${progress} gives no ${missing.join(", no ")}.`]);
  if (records.length > 0) {
    await tables.stage(dataType, records);
    if (page < totalPages) return { next: { dataType, page: page + 1, pass }, progress };
  }

  // USDA does not promise stable paging, and a food skipped here would be hidden as dropped.
  const staged = await tables.countStaged(dataType);
  if (staged === totalHits) {
    const nextType = DATA_TYPES[DATA_TYPES.indexOf(dataType) + 1];
    return { next: nextType ? { dataType: nextType } : { phase: "portions" }, progress };
  }
  if (staged > totalHits) await tables.unstage(dataType);
  if (pass < PASSES_BEFORE_STOPPING) return { next: { dataType, pass: pass + 1 }, progress };
  throw badAnswer(`USDA listed ${staged} of its ${totalHits} ${dataType} foods.`);
}

async function addPortions({ usda, tables }: Refresh, step: Step): Promise<Outcome> {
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
  await tables.draft(foods);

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

async function addRecipes({ tables }: Refresh, step: Step): Promise<Outcome> {
  const dishes = await tables.nextStaged("recipes", step.afterFdcId, FOODS_PER_STEP);
  const [pantry, uses] = await Promise.all([pantryFor(tables, dishes), tables.recipeUses(dishes)]);
  const finished = dishes.map((dish) => ({ ...finishDish(dish, pantry), code: dish.code }));
  const foods = finished.map(({ food, code }) => ({ ...food, recipeUses: uses[code] ?? 0 }));
  await tables.draft(
    foods,
    finished.flatMap(({ meal }) => meal ?? []),
  );

  const count = step.count + foods.length;
  const afterFdcId = dishes.at(-1)?.food.fdcId;
  return {
    next: afterFdcId ? { phase: "recipes", afterFdcId, count } : { phase: "check" },
    progress: `Recipes: ${count} foods`,
  };
}

async function checkDraft({ tables, acceptsShrink }: Refresh): Promise<Outcome> {
  const losses = lossesIn(await tables.compareDraft());
  if (losses.length > 0 && !acceptsShrink) throw shrink(losses);
  const accepted = losses.map((loss) => `Accepted. ${loss}`);
  return { next: { phase: "publish" }, progress: ["Checked for losses", ...accepted].join("\n") };
}

async function publishFoods({ tables }: Refresh, step: Step): Promise<Outcome> {
  const published = await tables.publishDraft(step.count, PUBLISHED_PER_STEP);
  const count = step.count + published;
  return {
    next: { phase: published < PUBLISHED_PER_STEP ? "finish" : "publish", count },
    progress: `Published: ${count} foods`,
  };
}

async function finish({ run }: Refresh): Promise<Outcome> {
  const { version, foods, meals, changed } = await run.finish();
  return {
    progress: `Catalog version ${version}: ${foods} foods, ${meals} ready-made meals, ${changed} changed.`,
  };
}

const PHASES = {
  foods: listFoods,
  portions: addPortions,
  recipes: addRecipes,
  check: checkDraft,
  publish: publishFoods,
  finish,
};

function explained(error: unknown): unknown {
  if (error instanceof z.ZodError) {
    const [first] = error.issues;
    return badAnswer(
      `USDA's answer cannot be read at "${first?.path.join(".")}": ${first?.message}.`,
    );
  }
  return error instanceof PostgrestError && BAD_DATA_CODE.test(error.code)
    ? badAnswer(`USDA's answer cannot be stored: ${error.message}.`)
    : error;
}

/** One bounded, repeatable piece of the refresh: a hosted function gets two seconds of CPU a call. */
export async function takeStep(refresh: Refresh): Promise<StepReply> {
  const { run, mayStart } = refresh;
  const step = stepSchema.parse(await run.claim(mayStart));
  try {
    const { next, progress } = await run.holdDuring(PHASES[step.phase](refresh, step));
    if (next) await run.saveStep(next);
    return { done: !next, progress };
  } catch (error) {
    const cause = explained(error);
    const isSpoiled = cause instanceof Refusal && cause.status === RUN_STATUS.discarded;
    await (isSpoiled ? run.discard() : run.release());
    throw cause;
  }
}
