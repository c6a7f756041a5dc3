import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { createClient, type SupabaseClient } from "@supabase/supabase-js";
import { chunk } from "es-toolkit";
import type { QueryResultRow } from "pg";
import WebSocketClient from "ws";
import type { Content, Table } from "@/data/store/tables";
import type { ConnectionOptions } from "@/data/supabase/connection";
import { foodSchema, mealSchema } from "@/domain/foods/food";
import { findLoggable, type Loggable } from "@/domain/foods/loggable";
import { fromColumns, toColumns } from "@shared/columns";
import { runSql } from "../scripts/lib/database";
import { testEmulator } from "../scripts/lib/testEmulator";
import { lookupOf } from "./builders";

export interface TestUser {
  id: string;
  email: string;
  password: string;
  client: SupabaseClient;
}

/** Node 20 has no WebSocket, and the SDK wants one even with Realtime unused. */
export const REALTIME = { transport: WebSocketClient } as unknown as ConnectionOptions["realtime"];

export function anonymousClient(): SupabaseClient {
  const { url, key } = testEmulator();
  return createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    realtime: REALTIME,
  });
}

export const newCredentials = (): Pick<TestUser, "email" | "password"> => ({
  email: `${randomUUID().slice(0, 13)}@example.test`,
  password: randomUUID(),
});

export async function newUser(): Promise<TestUser> {
  const [client, credentials] = [anonymousClient(), newCredentials()];
  const { data, error } = await client.auth.signUp(credentials);
  if (!data.user) throw error;
  return { ...credentials, id: data.user.id, client };
}

/** Runs as the database's owner, past row-level security. */
export const sql = <Row extends QueryResultRow>(
  text: string,
  ...values: unknown[]
): Promise<Row[]> => runSql(testEmulator().databaseUrl, text, values);

export const ownerColumn = (table: string): string =>
  ({ foods: "owner_id", meals: "owner_id", users: "id" })[table] ?? "user_id";

export const ALL_TABLES = [
  "users",
  "goals",
  "foods",
  "meals",
  "log_entries",
  "favorites",
  "alerts_sent",
  "purchases",
];

export const rowsOf = (table: string, userId: string): Promise<QueryResultRow[]> =>
  sql(`select * from public.${table} where ${ownerColumn(table)} = $1`, userId);

export const columnsFor = (
  userId: string,
  table: Table,
  content: object,
): Record<string, unknown> => ({
  ...toColumns({ ...content }),
  [ownerColumn(table)]: userId,
});

/** Writes rows as another of the user's phones would. */
export async function seed<Name extends Table>(
  user: TestUser,
  table: Name,
  contents: Content<Name>[],
): Promise<void> {
  for (const batch of chunk(contents, 500)) {
    await user.client
      .from(table)
      .upsert(
        batch.map((content) => columnsFor(user.id, table, { ...content, updatedAt: new Date() })),
      )
      .throwOnError();
  }
}

export const grantPremium = (userId: string, lasting = "1 day"): Promise<unknown> =>
  sql(
    "update public.users set premium = true, premium_expires_at = now() + $2::interval where id = $1",
    userId,
    lasting,
  );

export async function catalogRows(table: "foods" | "meals"): Promise<Record<string, unknown>[]> {
  const rows = await sql<{ row: Record<string, unknown> }>(
    `select to_jsonb(item) as row from public.${table} item where owner_id is null order by id`,
  );
  return rows.map(({ row }) => fromColumns(row));
}

/** The server's catalog as the app would offer it, by fdcId. */
export async function catalogItems(): Promise<Map<number | null, Loggable>> {
  const foods = foodSchema.array().parse(await catalogRows("foods"));
  const lookup = lookupOf(foods, mealSchema.array().parse(await catalogRows("meals")));
  return new Map(
    foods.flatMap(({ id }) => findLoggable(lookup, id) ?? []).map((item) => [item.fdcId, item]),
  );
}

export async function mailedCode(email: string): Promise<string | undefined> {
  const { mail } = testEmulator();
  if (mail.startsWith("http")) {
    const inbox = await (await fetch(`${mail}/api/v1/search?query=to:${email}`)).json();
    return /\b\d{6,10}\b/.exec(inbox.messages[0]?.Snippet ?? "")?.[0];
  }
  const [, ...afterEachMention] = readFileSync(mail, "utf8").split(email);
  return /(?<![\w-])\d{6}(?![\w-])/.exec(afterEachMention.at(-1) ?? "")?.[0];
}
