import type { SupabaseClient } from "@supabase/supabase-js";
import { chunk, uniqBy } from "es-toolkit";
import { fromColumns, toColumns } from "../_shared/columns.ts";
import { type FoodFacts, foodFactsSchema, type ReadyMeal } from "../_shared/foodShapes.ts";
import type { Comparison } from "./losses.ts";
import { inputCodes } from "./recipes.ts";
import type { StagedFood } from "./stagedFood.ts";
import type { DataType } from "./usdaShapes.ts";

/** Ids travel in the URL, whose length is limited. */
const IDS_PER_QUERY = 200;

const recordsOf = (rows: { record: StagedFood }[]): StagedFood[] =>
  rows.map(({ record }) => record);

/** USDA's records on their way: staged, then drafted as whole foods and meals, then published. */
export class CatalogTables {
  constructor(private readonly database: SupabaseClient) {}

  async stage(dataType: DataType, records: StagedFood[]): Promise<void> {
    const rows = uniqBy(records, ({ food }) => food.fdcId).map((record) =>
      toColumns({
        fdcId: record.food.fdcId,
        id: record.food.id,
        dataType,
        inputCodes: inputCodes(record),
        record,
      }),
    );
    await this.database
      .from("catalog_staging")
      .upsert(rows, { onConflict: "fdc_id" })
      .throwOnError();
  }

  async unstage(dataType: DataType): Promise<void> {
    await this.database.from("catalog_staging").delete().eq("data_type", dataType).throwOnError();
  }

  async countStaged(dataType: DataType): Promise<number> {
    const query = this.database
      .from("catalog_staging")
      .select("fdc_id", { count: "exact", head: true });
    return (await query.eq("data_type", dataType).throwOnError()).count ?? 0;
  }

  async nextStaged(
    needing: "portions" | "recipes",
    afterFdcId: number,
    count: number,
  ): Promise<StagedFood[]> {
    const later = this.database.from("catalog_staged").select("record").gt("fdc_id", afterFdcId);
    const wanted = later.filter(
      "data_type",
      needing === "recipes" ? "eq" : "neq",
      "Survey (FNDDS)",
    );
    return recordsOf((await wanted.order("fdc_id").limit(count).throwOnError()).data);
  }

  async staged(ids: string[]): Promise<StagedFood[]> {
    return recordsOf(await this.rowsById("catalog_staged", ids));
  }

  /** By code. A food that no recipe names is absent. */
  async recipeUses(records: StagedFood[]): Promise<Record<number, number>> {
    const batch = { codes: records.map(({ code }) => code) };
    return (await this.database.rpc("count_recipe_uses", { batch }).throwOnError()).data;
  }

  async publishedFoods(ids: string[]): Promise<FoodFacts[]> {
    const rows = await this.rowsById<Record<string, unknown>>("foods", ids);
    return rows.map((row) => foodFactsSchema.parse(fromColumns(row)));
  }

  async draft(foods: FoodFacts[], meals: ReadyMeal[] = []): Promise<void> {
    const batch = { foods: foods.map(toColumns), meals: meals.map(toColumns) };
    await this.database.rpc("add_to_catalog_draft", { batch }).throwOnError();
  }

  async compareDraft(): Promise<Comparison> {
    return (await this.database.rpc("compare_catalog_draft").throwOnError()).data;
  }

  /** Gives how many foods it published. */
  async publishDraft(done: number, most: number): Promise<number> {
    return (await this.database.rpc("publish_draft_foods", { done, most }).throwOnError()).data;
  }

  private async rowsById<Row>(table: string, ids: string[]): Promise<Row[]> {
    const answers = await Promise.all(
      chunk(ids, IDS_PER_QUERY).map((some) =>
        this.database.from(table).select().in("id", some).throwOnError(),
      ),
    );
    return answers.flatMap(({ data }) => data);
  }
}
