import type { PostgrestSingleResponse, SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { readRow, type StoredRow } from "@/data/store/storedRows";
import type { Cursors } from "@/data/store/syncProgress";
import { perTable, type Row, type Table } from "@/data/store/tables";
import { ServerNotReached } from "@/data/supabase/networkFault";
import type { Day } from "@/domain/diary/days";
import { FREE_CUSTOM_ITEMS, planSchema } from "@/domain/premium/plan";
import { fromColumns, toColumns } from "@shared/columns";

/** The server no longer takes this phone for the user: it was signed out, or the account was deleted. */
export class AccountEnded extends Error {
  constructor(readonly how: "signedOut" | "deleted") {
    super(how);
  }
}

const SERVER_ROWS = perTable((table) =>
  z.array(
    z.record(z.string(), z.unknown()).transform((columns) => readRow(table, fromColumns(columns))),
  ),
);

export const catalogExtentSchema = z.enum(["starter", "partial", "whole"]);

const pageSchema = z.object({
  rows: z.object(SERVER_ROWS),
  hasMore: z.boolean(),
  plan: planSchema,
  catalog: z.object({ foods: z.number(), meals: z.number(), extent: catalogExtentSchema }),
});

export type Page = z.infer<typeof pageSchema>;
export type CatalogHead = Page["catalog"];

const FOREIGN_KEY_VIOLATION = "23503";
const PASSING_STATUSES = [401, 404, 408, 429];
const REASONS: Record<string, string> = {
  food_name_unique: "Another of your foods has this name. Rename or delete this one.",
  free_limit: `A free account holds ${FREE_CUSTOM_ITEMS} custom foods and meals. Delete one, or upgrade.`,
};

const reasonFor = (message: string): string =>
  Object.entries(REASONS).find(([name]) => message.includes(name))?.[1] ??
  `The server refused it: ${message.slice(0, 160)}`;

const ownerColumn = (table: Table): string =>
  table === "foods" || table === "meals" ? "owner_id" : "user_id";

/** One user's rows on the server. Every method throws when the server cannot be reached. */
export class AccountServer {
  constructor(
    private readonly client: SupabaseClient,
    private readonly userId: string,
  ) {}

  async pull(cursors: Cursors, onlyDay?: Day): Promise<Page> {
    await this.requireSession();
    const { data } = await this.client
      .rpc("pull_changes", { account: this.userId, cursors, only_day: onlyDay ?? null })
      .throwOnError();
    if (data?.plan === null) await this.requireAccount();
    return pageSchema.parse(data);
  }

  /** Succeeds with the rows that the server took, and the versions that beat the others; fails with its reason for refusing. */
  async push(
    table: Table,
    rows: Row[],
  ): Promise<Result<{ taken: StoredRow[]; winners: StoredRow[] }>> {
    const columns = rows.map((row) => this.columnsOf(table, row));
    const result = await this.write(table, this.client.from(table).upsert(columns).select());
    if (!result.ok) return result;

    // A row that lost to a newer version is left out of the reply.
    const losers = rows
      .filter((row) => !result.value.some(({ id }) => id === row.id))
      .map(({ id }) => id);
    const winners = losers.length > 0 ? await this.fetch(table, losers) : [];
    if (winners.length < losers.length)
      throw new ServerNotReached("The server did not confirm every row.");
    return success({ taken: result.value, winners });
  }

  /** Writes only over the given rev, or with none only where there is no row. Succeeds with what it wrote. */
  replace(table: Table, row: Row, rev: number | undefined): Promise<Result<StoredRow[]>> {
    const [rows, columns] = [this.client.from(table), this.columnsOf(table, row)];
    const request =
      rev === undefined
        ? rows.upsert(columns, { ignoreDuplicates: true })
        : rows
            .update({ ...columns, rev })
            .match({ [ownerColumn(table)]: this.userId, id: row.id, rev });
    return this.write(table, request.select());
  }

  async fetch(table: Table, ids: string[]): Promise<StoredRow[]> {
    const { data } = await this.client
      .from(table)
      .select()
      .eq(ownerColumn(table), this.userId)
      .in("id", ids)
      .retry(false)
      .throwOnError();
    return SERVER_ROWS[table].parse(data);
  }

  private columnsOf(table: Table, row: Row): Record<string, unknown> {
    return { ...toColumns(row), [ownerColumn(table)]: this.userId };
  }

  /** The request goes out only when it is awaited. */
  private async write(
    table: Table,
    request: PromiseLike<PostgrestSingleResponse<unknown>>,
  ): Promise<Result<StoredRow[]>> {
    await this.requireSession();
    const { data, error, status } = await request;
    if (!error) return success(SERVER_ROWS[table].parse(data));
    if (error.code === FOREIGN_KEY_VIOLATION) await this.requireAccount();
    if (status < 400 || status >= 500 || PASSING_STATUSES.includes(status))
      throw new ServerNotReached(error.message);
    return failure(reasonFor(error.message ?? ""));
  }

  /** Without a session, requests would go out as anonymous and read as "no rows". */
  private async requireSession(): Promise<void> {
    const { data, error } = await this.client.auth.getSession();
    if (error?.code === "user_not_found") throw new AccountEnded("deleted");
    if (error && error.status !== 400) throw error;
    if (data.session?.user.id !== this.userId) throw new AccountEnded("signedOut");
  }

  /** A deleted user's token still works, so only this answer proves a deletion. */
  private async requireAccount(): Promise<void> {
    const { error } = await this.client.auth.getUser();
    if (error?.code === "user_not_found") throw new AccountEnded("deleted");
  }
}
