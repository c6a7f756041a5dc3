import { mapValues } from "es-toolkit";
import { fromColumns } from "@shared/columns";
import { pool } from "@testing/backups";
import { SOME_DAY } from "@testing/builders";
import { valueOf } from "./model";

export const DAYS = ["2027-01-05", SOME_DAY];
const PERIODS = { log_entries: DAYS, favorites: ["all"], goals: ["all"] };

async function byKey(readTable) {
  const rows = {};
  for (const table of Object.keys(PERIODS))
    for (const row of await readTable(table)) rows[`${table}/${row.id}`] = row;
  return rows;
}

export async function serverTable({ id }, table) {
  const { rows } = await pool().query(
    `select to_jsonb(stored) as columns from ${table} stored where user_id = $1 order by rev`,
    [id],
  );
  return rows.map(({ columns }) => fromColumns(columns));
}

export const phoneRows = ({ store }) =>
  byKey(async (table) => {
    await store.confirmed.load(table, PERIODS[table]);
    return PERIODS[table].flatMap((period) => [
      ...store.unreadable(table, period).map(({ unreadable }) => unreadable),
      ...store.rowsById(table, period).values(),
    ]);
  });

export const phoneState = async (phone) => mapValues(await phoneRows(phone), valueOf);

export const serverState = async (user) =>
  mapValues(await byKey((table) => serverTable(user, table)), valueOf);
