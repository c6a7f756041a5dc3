import type { SupabaseClient } from "@supabase/supabase-js";
import { chunk, delay, once } from "es-toolkit";
import type { z } from "zod";
import { now } from "@/core/clock";
import { serialQueue } from "@/core/serialQueue";
import { JsonFolder, StorageWriteError } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { isNetworkFault } from "@/data/supabase/networkFault";
import { Pace } from "@/data/supabase/pace";
import { catalogExtentSchema, type CatalogHead } from "@/data/sync/accountServer";
import { type Food, foodSchema, type Meal, mealSchema } from "@/domain/foods/food";
import { warmUpSearch } from "@/domain/search/findFoods";
import { FoodIndex } from "@/domain/search/foodIndex";
import { fromColumns } from "@shared/columns";
import { CachedTable, CHUNK_SIZE } from "./cachedTable";
import { FOOD_CHUNKS, MEAL_CHUNKS } from "./chunkFormat";

export interface CatalogStatus {
  /** "interrupted" is the network's doing, "noSpace" the disk's, and "failed" a bug's. */
  activity: "opening" | "downloading" | "ready" | "interrupted" | "noSpace" | "failed";
  /** How much of USDA's catalog the server holds; null until it has said. */
  extent: CatalogHead["extent"] | null;
  foodCount: number;
}

export const UNOPENED_CATALOG: CatalogStatus = { activity: "opening", extent: null, foodCount: 0 };

const MOST_ROWS = 500;
const INDEXED_AT_ONCE = 42;
const EXTENT = "extent";

type Row = Record<string, unknown>;

/** USDA's foods and the ready-made meals, cached whole and searched on the phone. */
export class Catalog {
  readonly index = new FoodIndex();
  readonly foods: CachedTable<Food>;
  readonly meals: CachedTable<Meal>;
  status = UNOPENED_CATALOG;
  private readonly folder: JsonFolder;
  private readonly pace: Pace;
  private readonly inTurn = serialQueue();
  private hasRetriedUnread = false;

  constructor(
    storage: KeyValueStorage,
    private readonly onChange: (status: CatalogStatus) => void,
    private readonly onError: (during: string, error: unknown) => void = console.error,
    clock: () => Date = now,
  ) {
    this.pace = new Pace(MOST_ROWS, clock);
    this.folder = new JsonFolder(storage, "catalog");
    this.foods = new CachedTable(this.folder, "foods", FOOD_CHUNKS);
    this.meals = new CachedTable(this.folder, "meals", MEAL_CHUNKS);
  }

  readonly open = once(() =>
    this.work(async () => {
      this.report({ extent: (await this.folder.read(EXTENT, catalogExtentSchema)) ?? null });
      await delay(0);
      warmUpSearch();
      await delay(0);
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
        // Only a database that was replaced goes back to the starter list.
        if (head.extent === "starter" && this.status.extent)
          for (const table of [this.foods, this.meals]) await this.forget(table);
        await this.folder.write({ [EXTENT]: head.extent });
        this.report({ extent: head.extent });
      }
      await this.download(client, this.foods, foodSchema, head.foods);
      await this.download(client, this.meals, mealSchema, head.meals);
      this.hasRetriedUnread = true;
    });
  }

  private work(task: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const activity = await task().then(
        () => "ready" as const,
        (error: unknown) => this.stoppedBy(error),
      );
      if (activity !== this.status.activity) this.report({ activity });
    });
  }

  private stoppedBy(error: unknown): CatalogStatus["activity"] {
    if (isNetworkFault(error)) return "interrupted";
    if (error instanceof StorageWriteError) return "noSpace";
    this.onError("loading the catalog", error);
    return "failed";
  }

  private async download<Item extends Food | Meal>(
    client: SupabaseClient,
    table: CachedTable<Item>,
    schema: z.ZodType<Item>,
    headRev: number,
  ): Promise<void> {
    const rowsWhere = async (filter: [string, string, unknown], count: number): Promise<Row[]> =>
      (
        await client
          .from(table.name)
          .select()
          .is("owner_id", null)
          .filter(...filter)
          .order("rev")
          .limit(count)
          .retry(false)
          .throwOnError()
      ).data;
    const rowsAfter = (rev: number, count: number): Promise<Row[]> =>
      rowsWhere(["rev", "gt", rev], count);

    // The database was restored to an earlier catalog than this one.
    if (headRev < table.rev && (await rowsAfter(table.rev - 1, 1)).length === 0)
      await this.forget(table);
    // Once a launch, as this may be a release that can read them.
    for (const ids of this.hasRetriedUnread ? [] : chunk([...table.unread], CHUNK_SIZE)) {
      const rows = await rowsWhere(["id", "in", `(${ids.join(",")})`], CHUNK_SIZE);
      await this.keep(table, schema, rows, table.rev);
    }
    while (table.rev < headRev) {
      this.report({ activity: "downloading" });
      const page = await this.pace.move(
        (size) => rowsAfter(table.rev, size),
        ({ length }) => length,
      );
      if (page.length === 0) return;
      for (const rows of chunk(page, CHUNK_SIZE))
        await this.keep(table, schema, rows, Number(rows.at(-1)?.rev));
    }
  }

  private forget(table: Pick<CachedTable<Food>, "name" | "ids" | "clear">): Promise<void> {
    if (table.name === "foods") table.ids().forEach((id) => this.index.remove(id));
    return table.clear();
  }

  /** A row that cannot be read never holds up the rest. */
  private async keep<Item extends Food | Meal>(
    table: CachedTable<Item>,
    schema: z.ZodType<Item>,
    rows: Row[],
    rev: number,
  ): Promise<void> {
    let fault: unknown;
    const items = rows.flatMap((row) => {
      const { data, error } = schema.safeParse(fromColumns(row));
      fault ??= error;
      if (error) table.unread.add(String(row.id));
      else table.unread.delete(String(row.id));
      return data ? [data] : [];
    });
    if (fault) this.onError("reading a catalog row", fault);
    await table.store(items, rev);
    await this.absorb(items);
  }

  /** A ready-made meal is found through the food that shares its id. */
  private async absorb(items: (Food | Meal)[]): Promise<void> {
    const foods = items.filter((item) => "per100" in item);
    for (const block of chunk(foods, INDEXED_AT_ONCE)) {
      // Lets waiting taps through.
      await delay(0);
      for (const food of block) {
        if (food.deletedAt) this.index.remove(food.id);
        else this.index.put(food);
      }
    }
    this.report({ foodCount: this.foods.size });
    await delay(0);
  }

  private report(change: Partial<CatalogStatus>): void {
    this.status = { ...this.status, ...change };
    this.onChange(this.status);
  }
}
