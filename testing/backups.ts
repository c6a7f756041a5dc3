import { once } from "es-toolkit";
import { escapeLiteral, Pool } from "pg";
import { TABLES } from "@/data/store/tables";
import { testEmulator } from "../scripts/lib/testEmulator";
import { ownerColumn } from "./backend";

/** For tests that query too often to connect each time. */
export const pool = once(
  () => new Pool({ connectionString: testEmulator().databaseUrl, idleTimeoutMillis: 500 }),
);

/**
 * Gives a function that puts one account's rows and the rev sequence back as they are now, past every trigger.
 * Other accounts stay as they are, so that tests can run side by side.
 */
export async function backUp(userId: string): Promise<() => Promise<unknown>> {
  const tables = [...TABLES, "private.replaced_revs"].map((table) => ({
    table,
    own: `${table} where ${ownerColumn(table)} = ${escapeLiteral(userId)}`,
  }));
  const copies = tables.map(
    ({ table, own }) =>
      `(select coalesce(json_agg(kept), '[]')::text from (select * from ${own}) kept) as "${table}"`,
  );
  const [backup] = (await pool().query(`select last_value, ${copies.join()} from private.rev`))
    .rows;
  const steps = tables.map(
    ({ table, own }) => `delete from ${own}; insert into ${table}
      select * from json_populate_recordset(null::${table}, ${escapeLiteral(backup[table])});`,
  );
  return () =>
    pool().query(`set local session_replication_role = replica; ${steps.join("")}
      select setval('private.rev', ${backup.last_value})`);
}
