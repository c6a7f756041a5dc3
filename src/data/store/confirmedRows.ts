import { attempt, chunk, groupBy, zip } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { isReadable, isUnreadable, periodOfStored, readRow, type StoredRow } from "./storedRows";
import { type Content, periodOf, type Row, rowsKey, type Table } from "./tables";

const listSchema = z.array(z.unknown());
/** Few enough to read between two taps. */
const KEYS_AT_A_TIME = 8;

/** A row that was kept aside gets another try. One that was readable when stored has been damaged. */
function readList(table: Table, items: unknown[]): { rows: StoredRow[]; isDamaged: boolean } {
  let isDamaged = false;
  const rows = items.flatMap((item) => {
    const { unreadable } = Object(item) as { unreadable?: unknown };
    const [, row] = attempt(() => readRow(table, unreadable ?? item));
    isDamaged ||= !row || (isUnreadable(row) && !unreadable);
    return row ?? [];
  });
  return { rows, isDamaged };
}

/** On a tie the later one stays, so that the server's copy mends a damaged one. */
function latestOf(rows: StoredRow[]): StoredRow[] {
  const latest = new Map<string, StoredRow>();
  for (const row of rows) if (row.rev >= (latest.get(row.id)?.rev ?? 0)) latest.set(row.id, row);
  return [...latest.values()];
}

/** Rows that the server confirmed. Only the keys that a screen asked for are kept in memory. */
export class ConfirmedRows {
  private readonly loaded = new Map<string, StoredRow[]>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: (keys: string[]) => void,
  ) {}

  rows(key: string): StoredRow[] | undefined {
    return this.loaded.get(key);
  }

  /** The server's version of a row whose period is loaded. */
  versionOf(table: Table, row: Content<Table>): StoredRow | undefined {
    return this.rows(rowsKey(table, periodOf(row)))?.find(({ id }) => id === row.id);
  }

  async load(table: Table, periods: string[]): Promise<void> {
    const unread = (): string[] =>
      periods.map((period) => rowsKey(table, period)).filter((key) => !this.loaded.has(key));
    if (unread().length === 0) return;
    await this.inTurn(async () => {
      const keys = unread();
      const stored = await this.read(table, keys);
      keys.forEach((key, index) => this.loaded.set(key, stored[index] ?? []));
      this.onChange(keys);
    });
  }

  async merge(table: Table, rows: StoredRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.inTurn(async () => {
      const arrivals = Object.entries(groupBy(rows, (row) => rowsKey(table, periodOfStored(row))));
      const stored = await this.read(
        table,
        arrivals.map(([key]) => key),
      );
      const merged = arrivals.map(
        ([key, arrived], index) =>
          [
            key,
            latestOf([...(stored[index] ?? []), ...(this.loaded.get(key) ?? []), ...arrived]),
          ] as const,
      );
      await this.write(merged);
    });
  }

  /** Reads the whole table for the rows above a rev, and removes each once `rescue` has it. */
  async withdraw(table: Table, rev: number, rescue: (rows: Row[]) => Promise<void>): Promise<void> {
    const isAbove = (row: StoredRow): row is Row => row.rev > rev && isReadable(row);
    for (const keys of chunk(await this.folder.names(rowsKey(table, "")), KEYS_AT_A_TIME)) {
      await this.inTurn(async () => {
        for (const [key, rows] of zip(keys, await this.read(table, keys))) {
          if (!rows.some(isAbove)) continue;
          await rescue(rows.filter(isAbove));
          await this.write([[key, rows.filter((row) => !isAbove(row))]]);
        }
      });
    }
  }

  private async write(lists: (readonly [string, StoredRow[]])[]): Promise<void> {
    await this.folder.write(Object.fromEntries(lists));
    const shown = lists.filter(([key]) => this.loaded.has(key));
    for (const [key, rows] of shown) this.loaded.set(key, rows);
    this.onChange(shown.map(([key]) => key));
  }

  private async read(table: Table, keys: string[]): Promise<StoredRow[][]> {
    const stored = await this.folder.readMany(keys, listSchema);
    const lists: StoredRow[][] = [];
    for (const [index, key] of keys.entries()) {
      const { rows, isDamaged } = readList(table, stored[index] ?? []);
      if (isDamaged) await this.folder.salvage(key, rows);
      lists.push(rows);
    }
    return lists;
  }
}
