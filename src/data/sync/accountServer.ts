import {
  type AuthError,
  PostgrestError,
  type PostgrestSingleResponse,
  type Session,
  type SupabaseClient,
} from "@supabase/supabase-js";
import { chunk, delay, keyBy } from "es-toolkit";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { readRow, type StoredRow } from "@/data/store/storedRows";
import type { Cursors } from "@/data/store/syncProgress";
import { perTable, type Row, type Table, TABLES } from "@/data/store/tables";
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

const listSchema = z.array(z.unknown());
const recordsSchema = z.array(z.record(z.string(), z.unknown()));
/** Few enough to read between two taps. */
const ROWS_AT_A_TIME = 125;

async function readRows(table: Table, reply: unknown): Promise<StoredRow[]> {
  const rows: StoredRow[] = [];
  for (const some of chunk(listSchema.parse(reply), ROWS_AT_A_TIME)) {
    if (rows.length > 0) await delay(0);
    rows.push(...recordsSchema.parse(some).map((columns) => readRow(table, fromColumns(columns))));
  }
  return rows;
}

export const catalogExtentSchema = z.enum(["starter", "partial", "whole"]);

const pageSchema = z.object({
  rows: z.object(perTable(() => listSchema)),
  hasMore: z.boolean(),
  /** Set when the server lacks a rev that the phone has seen: the last one before the loss. */
  lostAfter: z.number().nullable(),
  plan: planSchema,
  catalog: z.object({ foods: z.number(), meals: z.number(), extent: catalogExtentSchema }),
});

export type Page = Omit<z.infer<typeof pageSchema>, "rows"> & { rows: Record<Table, StoredRow[]> };
export type CatalogHead = Page["catalog"];

interface PageRequest {
  cursors: Cursors;
  seen: number[];
  size: number;
  onlyDay?: Day;
}

interface SessionReply {
  data: { session: Session | null };
  error: AuthError | null;
}

type Request = () => PromiseLike<PostgrestSingleResponse<unknown>>;

export const NAME_TAKEN = "Another of your foods has this name. Rename or delete this one.";

/** Enough to confirm a row. The pull that follows brings the server's whole copy. */
const STAMPS = "id, rev, updated_at, deleted_at, fast_stamps";
/** Postgres's and the data API's own, as against a proxy's. */
const DATABASE_CODE = /^([0-9A-Z]{5}|PGRST\d+)$/;
const FOREIGN_KEY_VIOLATION = "23503";
const PASSING_STATUSES = [401, 404, 408, 429];
const REASONS: Record<string, string> = {
  food_name_unique: NAME_TAKEN,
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

  async pull({ cursors, seen, size, onlyDay }: PageRequest): Promise<Page> {
    const account = this.userId;
    const asked = { account, cursors, seen, page_size: size, only_day: onlyDay ?? null };
    const reply = await this.read(() => this.client.rpc("pull_changes", asked));
    if (Object(reply).plan === null) await this.requireAccount();
    const [page, rows] = [pageSchema.parse(reply), perTable((): StoredRow[] => [])];
    for (const table of TABLES) rows[table] = await readRows(table, page.rows[table]);
    return { ...page, rows };
  }

  /** Succeeds with the rows that the server took, and the versions that beat the others; fails with its reason for refusing. */
  async push(
    table: Table,
    rows: Row[],
  ): Promise<Result<{ taken: StoredRow[]; winners: StoredRow[] }>> {
    const columns = rows.map((row) => this.columnsOf(table, row));
    const result = await this.write(() => this.client.from(table).upsert(columns).select(STAMPS));
    if (!result.ok) return result;

    // A row that lost to a newer version is left out of the reply.
    const stampsOf = keyBy(recordsSchema.parse(result.value), ({ id }) => String(id));
    const taken = rows.flatMap((row) => {
      const stamps = stampsOf[row.id];
      return stamps ? readRow(table, { ...row, ...fromColumns(stamps) }) : [];
    });
    const losers = rows.map(({ id }) => id).filter((id) => !stampsOf[id]);
    const winners = losers.length > 0 ? await this.fetch(table, losers) : [];
    if (winners.length < losers.length)
      throw new ServerNotReached("The server did not confirm every row.");
    return success({ taken, winners });
  }

  /** Writes only over the given rev, or with none only where there is no row. Succeeds with what it wrote. */
  async replace(table: Table, row: Row, rev: number | undefined): Promise<Result<StoredRow[]>> {
    const columns = this.columnsOf(table, row);
    const result = await this.write(() =>
      rev === undefined
        ? this.client.from(table).upsert(columns, { ignoreDuplicates: true }).select()
        : this.client
            .from(table)
            .update({ ...columns, rev })
            .match({ [ownerColumn(table)]: this.userId, id: row.id, rev })
            .select(),
    );
    return result.ok ? success(await readRows(table, result.value)) : result;
  }

  async fetch(table: Table, ids: string[]): Promise<StoredRow[]> {
    const reply = await this.read(() =>
      this.client
        .from(table)
        .select()
        .eq(ownerColumn(table), this.userId)
        .in("id", ids)
        .retry(false),
    );
    return readRows(table, reply);
  }

  private columnsOf(table: Table, row: Row): Record<string, unknown> {
    return { ...toColumns(row), [ownerColumn(table)]: this.userId };
  }

  private async read(request: Request): Promise<unknown> {
    const { data, error } = await this.ask(request);
    if (error) throw new PostgrestError(error);
    return data;
  }

  private async write(request: Request): Promise<Result<unknown>> {
    const { data, error, status } = await this.ask(request);
    if (!error) return success(data);
    if (error.code === FOREIGN_KEY_VIOLATION) await this.requireAccount();
    if (!DATABASE_CODE.test(error.code) || status >= 500 || PASSING_STATUSES.includes(status))
      throw new ServerNotReached(error.message);
    return failure(reasonFor(error.message ?? ""));
  }

  private async ask(request: Request): Promise<PostgrestSingleResponse<unknown>> {
    this.requireSession(await this.client.auth.getSession());
    const reply = await request();
    if (reply.status !== 401) return reply;
    // By a slow clock, the SDK takes an expired token for a good one.
    this.requireSession(await this.client.auth.refreshSession());
    return request();
  }

  /** Without a session, requests would go out as anonymous and read as "no rows". */
  private requireSession({ data, error }: SessionReply): void {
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
