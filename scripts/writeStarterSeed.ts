import { writeFileSync } from "node:fs";
import { difference, sortBy, uniq } from "es-toolkit";
import { fromColumns, toColumns } from "@shared/columns";
import {
  type FoodFacts,
  foodFactsSchema,
  type ReadyMeal,
  readyMealSchema,
} from "@shared/foodShapes";
import { usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData } from "@testing/usdaData";
import { main } from "./lib/commands";
import { startLocalProject } from "./lib/localProject";
import { projectIn, readSettings } from "./lib/settings";
import { STARTER_FOOD_IDS } from "./lib/starterList";
import { STARTER_SEED_FILE } from "./lib/starterSeed";

type Source = (table: "foods" | "meals", ids: string[]) => Promise<unknown[]>;

const usdaFiles: Source = async (table, ids) =>
  ids.flatMap((id) => usdaLookup()[table === "foods" ? "food" : "meal"](id) ?? []);

async function projectCatalog(): Promise<Source> {
  const settings = readSettings();
  const { url, key } = projectIn(settings) ?? (await startLocalProject(settings));
  return async (table, ids) => {
    const response = await fetch(
      `${url}/rest/v1/${table}?deleted_at=is.null&id=in.(${ids.join(",")})`,
      {
        headers: { apikey: key },
      },
    );
    const rows: Record<string, unknown>[] = await response.json();
    return rows.map(fromColumns);
  };
}

function batchOf(rows: (FoodFacts | ReadyMeal)[]): string {
  const lines = sortBy(rows, ["id"]).map((row) => JSON.stringify(toColumns(row)));
  return `$json\${"rows": [\n${lines.join(",\n")}\n]}$json$`;
}

const UNLESS_REFRESHED = `where not exists (select from public.catalog_runs where finished_at is not null)
  and not exists (select from public.catalog_staging)`;

main(async () => {
  const rowsOf = hasUsdaData ? usdaFiles : await projectCatalog();

  async function foodsWith(ids: string[]): Promise<FoodFacts[]> {
    const foods = foodFactsSchema.array().parse(await rowsOf("foods", ids));
    const missing = difference(
      ids,
      foods.map(({ id }) => id),
    );
    if (missing.length > 0) throw new Error(`The catalog has no food ${missing.join(", ")}.`);
    return foods;
  }

  const listed = await foodsWith(STARTER_FOOD_IDS);
  const inRecipes = uniq(listed.flatMap(({ recipe }) => recipe ?? []).map(({ foodId }) => foodId));
  const foods = [...listed, ...(await foodsWith(difference(inRecipes, STARTER_FOOD_IDS)))];
  const meals = readyMealSchema.array().parse(await rowsOf("meals", STARTER_FOOD_IDS));
  writeFileSync(
    STARTER_SEED_FILE,
    `-- The starter list, written by \`npm run catalog:starter\`. It never overwrites what a refresh loaded.
-- Figures: U.S. Department of Agriculture, Agricultural Research Service, FoodData Central (public domain).
select public.publish_foods(${batchOf(foods)}, 1, false)
${UNLESS_REFRESHED};

select public.publish_meals(${batchOf(meals)}, 1)
${UNLESS_REFRESHED};
`,
  );
  console.log(`The starter list has ${foods.length} foods and ${meals.length} ready-made meals.`);
});
