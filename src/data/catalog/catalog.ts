import type { SupabaseClient } from "@supabase/supabase-js";
import { chunk, delay, once } from "es-toolkit";
import type { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import { JsonFolder } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { catalogExtentSchema, type CatalogHead } from "@/data/sync/accountServer";
import { type Food, foodSchema, type Meal, mealSchema } from "@/domain/foods/food";
import { FoodIndex } from "@/domain/search/foodIndex";
import { fromColumns } from "@shared/columns";
import { CachedTable, CHUNK_SIZE } from "./cachedTable";
import { FOOD_CHUNKS, MEAL_CHUNKS } from "./chunkFormat";

export interface CatalogStatus {
  activity: "opening" | "downloading" | "interrupted" | "ready";
  /** How much of USDA's catalog the server holds; null until it has said. */
  extent: CatalogHead["extent"] | null;
  foodCount: number;
}

export const UNOPENED_CATALOG: CatalogStatus = { activity: "opening", extent: null, foodCount: 0 };

const ROWS_PER_PAGE = 500;
const EXTENT = "extent";

/** USDA's foods and the ready-made meals, cached whole and searched on the phone. */
export class Catalog {
  readonly index = new FoodIndex();
  readonly foods: CachedTable<Food>;
  readonly meals: CachedTable<Meal>;
  status = UNOPENED_CATALOG;
  private readonly folder: JsonFolder;
  private readonly inTurn = serialQueue();

  constructor(
    storage: KeyValueStorage,
    private readonly onChange: (status: CatalogStatus) => void,
  ) {
    this.folder = new JsonFolder(storage, "catalog");
    this.foods = new CachedTable(this.folder, "foods", FOOD_CHUNKS);
    this.meals = new CachedTable(this.folder, "meals", MEAL_CHUNKS);
  }

  readonly open = once(() =>
    this.work(async () => {
      this.report({ extent: (await this.folder.read(EXTENT, catalogExtentSchema)) ?? null });
      // Meals first, so that a dish never shows as a plain food on the way.
      await this.meals.load((meals) => this.absorb(meals));
      await this.foods.load((foods) => this.absorb(foods));
    }),
  );

  /** Fetches what changed. A broken download keeps what arrived, and resumes on the next call. */
  async update(client: SupabaseClient, head: CatalogHead): Promise<void> {
    await this.open();
    await this.work(async () => {
      if (head.extent !== this.status.extent) {
        await this.folder.write({ [EXTENT]: head.extent });
        this.report({ extent: head.extent });
      }
      await this.download(client, this.foods, foodSchema, head.foods);
      await this.download(client, this.meals, mealSchema, head.meals);
    });
  }

  private work(task: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const activity = await task().then(
        () => "ready" as const,
        () => "interrupted" as const,
      );
      if (activity !== this.status.activity) this.report({ activity });
    });
  }

  private async download<Item extends Food | Meal>(
    client: SupabaseClient,
    table: CachedTable<Item>,
    schema: z.ZodType<Item>,
    headRev: number,
  ): Promise<void> {
    const rowsAfter = async (rev: number, count: number): Promise<Record<string, unknown>[]> =>
      (
        await client
          .from(table.name)
          .select()
          .is("owner_id", null)
          .gt("rev", rev)
          .order("rev")
          .limit(count)
          .retry(false)
          .throwOnError()
      ).data;

    if (headRev < table.rev && (await rowsAfter(table.rev - 1, 1)).length === 0) {
      // The server's database was replaced, so our rev means nothing there.
      if (table.name === "foods") table.ids().forEach((id) => this.index.remove(id));
      await table.clear();
    }
    while (table.rev < headRev) {
      this.report({ activity: "downloading" });
      const page = await rowsAfter(table.rev, ROWS_PER_PAGE);
      if (page.length === 0) return;
      for (const rows of chunk(page, CHUNK_SIZE)) {
        const items = rows.map((row) => schema.parse(fromColumns(row)));
        await table.store(items, Number(rows.at(-1)?.rev));
        await this.absorb(items);
      }
    }
  }

  /** A ready-made meal is found through the food that shares its id. */
  private async absorb(items: (Food | Meal)[]): Promise<void> {
    // Lets waiting taps through.
    await delay(0);
    for (const item of items) {
      if (!("per100" in item)) continue;
      if (item.deletedAt) this.index.remove(item.id);
      else this.index.put(item);
    }
    this.report({ foodCount: this.foods.size });
    await delay(0);
  }

  private report(change: Partial<CatalogStatus>): void {
    this.status = { ...this.status, ...change };
    this.onChange(this.status);
  }
}
