import type { Table } from "@/data/store/tables";
import { columnsFor, sql } from "./backend";

/**
 * Writes rows that the database refuses from users, as a later release or an earlier one might have.
 * They get their stamps and revs like any others.
 */
export async function plant(user: { id: string }, table: Table, contents: object[]): Promise<void> {
  for (const content of contents) {
    const row = columnsFor(user.id, table, { updatedAt: new Date(), ...content });
    const names = Object.keys(row);
    await sql(
      `insert into public.${table} (${names.join()})
      select ${names.join()} from json_populate_record(null::public.${table}, $1)
      on conflict on constraint ${table}_pkey
      do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`,
      JSON.stringify(row),
    );
  }
}
