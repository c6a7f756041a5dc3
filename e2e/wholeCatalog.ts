import { JsonFolder } from "@/core/storage/jsonFolder";
import { CachedTable } from "@/data/catalog/cachedTable";
import { FOOD_CHUNKS, MEAL_CHUNKS } from "@/data/catalog/chunkFormat";
import { sql } from "@testing/backend";
import { storageOver } from "@testing/memoryDisk";
import { usdaFoods, usdaLookup } from "@testing/usdaCatalog";

/** Caches all of USDA's foods in this browser as if it had downloaded them. The shared server keeps its starter list. */
export async function cacheWholeCatalog(app) {
  const disk = new Map();
  const folder = new JsonFolder(storageOver(disk), "catalog");
  for (const [table, format, items] of [
    ["foods", FOOD_CHUNKS, usdaFoods()],
    ["meals", MEAL_CHUNKS, usdaFoods().flatMap(({ id }) => usdaLookup().meal(id) ?? [])],
  ]) {
    const [{ rev }] = await sql(
      `select max(rev)::float8 as rev from ${table} where owner_id is null`,
    );
    await new CachedTable(folder, table, format).store(items, rev);
  }
  await app.page.goto("/");
  await app.field("Email").waitFor();
  await Promise.all([...disk].map(([key, text]) => app.store(key, text)));
}
