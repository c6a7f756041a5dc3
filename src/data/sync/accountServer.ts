import type { SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import type { Cursors } from "@/data/store/syncProgress";
import { perTable, type Row, ROW_SCHEMAS, type Table } from "@/data/store/tables";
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
    z
      .record(z.string(), z.unknown())
      .transform((columns) => ROW_SCHEMAS[table].parse(fromColumns(columns))),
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

  /** Succeeds with the version of each row that the server now holds; fails with its reason for refusing. */
  async push(table: Table, rows: Row[]): Promise<Result<Row[]>> {
    await this.requireSession();
    const owner = table === "foods" || table === "meals" ? "owner_id" : "user_id";
    const { data, error, status } = await this.client
      .from(table)
      .upsert(rows.map((row) => ({ ...toColumns(row), [owner]: this.userId })))
      .select();
    if (error) {
      if (error.code === FOREIGN_KEY_VIOLATION) await this.requireAccount();
      if (status < 400 || status >= 500 || PASSING_STATUSES.includes(status)) throw error;
      return failure(reasonFor(error.message ?? ""));
    }

    const stored = SERVER_ROWS[table].parse(data);
    // A row that lost to a newer version is left out of the reply.
    const losers = rows
      .filter((row) => !stored.some(({ id }) => id === row.id))
      .map(({ id }) => id);
    if (losers.length === 0) return success(stored);
    const refetched = await this.client
      .from(table)
      .select()
      .eq(owner, this.userId)
      .in("id", losers)
      .retry(false)
      .throwOnError();
    if (refetched.data.length < losers.length)
      throw new Error("The server did not confirm every row.");
    return success([...stored, ...SERVER_ROWS[table].parse(refetched.data)]);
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
