import { groupBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { periodOf, perTable, type Row, ROW_SCHEMAS, rowsKey, type Table } from "./tables";

const LIST_SCHEMAS = perTable((table) => z.array(ROW_SCHEMAS[table]));

/** Rows that the server confirmed. Only the keys that a screen asked for are kept in memory. */
export class ConfirmedRows {
  private readonly loaded = new Map<string, Row[]>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: (keys: string[]) => void,
  ) {}

  rows(key: string): Row[] | undefined {
    return this.loaded.get(key);
  }

  async load(table: Table, periods: string[]): Promise<void> {
    const unread = (): string[] =>
      periods.map((period) => rowsKey(table, period)).filter((key) => !this.loaded.has(key));
    if (unread().length === 0) return;
    await this.inTurn(async () => {
      const keys = unread();
      const stored = await this.folder.readMany(keys, LIST_SCHEMAS[table]);
      keys.forEach((key, index) => this.loaded.set(key, stored[index] ?? []));
      this.onChange(keys);
    });
  }

  async merge(table: Table, rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    await this.inTurn(async () => {
      const arrivals = Object.entries(groupBy(rows, (row) => rowsKey(table, periodOf(row))));
      // Read afresh: another browser tab may have added rows that this one has not seen.
      const stored = await this.folder.readMany(
        arrivals.map(([key]) => key),
        LIST_SCHEMAS[table],
      );
      const merged = arrivals.map(
        ([key, arrived], index) =>
          [
            key,
            latestOf([...(this.loaded.get(key) ?? []), ...(stored[index] ?? []), ...arrived]),
          ] as const,
      );
      await this.folder.write(Object.fromEntries(merged));
      const shown = merged.filter(([key]) => this.loaded.has(key));
      for (const [key, latest] of shown) this.loaded.set(key, latest);
      this.onChange(shown.map(([key]) => key));
    });
  }
}

function latestOf(rows: Row[]): Row[] {
  const latest = new Map<string, Row>();
  for (const row of rows) if (row.rev > (latest.get(row.id)?.rev ?? -1)) latest.set(row.id, row);
  return [...latest.values()];
}
