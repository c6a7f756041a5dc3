import { groupBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { periodOf, perTable, type Row, ROW_SCHEMAS, shelfName, type Table } from "./tables";

const SHELF_SCHEMAS = perTable((table) => z.array(ROW_SCHEMAS[table]));

/** Rows that the server confirmed. Only the shelves that a screen asked for are kept in memory. */
export class Shelves {
  private readonly loaded = new Map<string, Row[]>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: (shelves: string[]) => void,
  ) {}

  rows(shelf: string): Row[] | undefined {
    return this.loaded.get(shelf);
  }

  async load(table: Table, periods: string[]): Promise<void> {
    const unread = (): string[] =>
      periods.map((period) => shelfName(table, period)).filter((shelf) => !this.loaded.has(shelf));
    if (unread().length === 0) return;
    await this.inTurn(async () => {
      const shelves = unread();
      const stored = await this.folder.readMany(shelves, SHELF_SCHEMAS[table]);
      shelves.forEach((shelf, index) => this.loaded.set(shelf, stored[index] ?? []));
      this.onChange(shelves);
    });
  }

  async merge(table: Table, rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    await this.inTurn(async () => {
      const arrivals = Object.entries(groupBy(rows, (row) => shelfName(table, periodOf(row))));
      // Read afresh: another browser tab may have added rows that this one has not seen.
      const stored = await this.folder.readMany(
        arrivals.map(([shelf]) => shelf),
        SHELF_SCHEMAS[table],
      );
      const merged = arrivals.map(
        ([shelf, arrived], index) =>
          [
            shelf,
            latestOf([...(this.loaded.get(shelf) ?? []), ...(stored[index] ?? []), ...arrived]),
          ] as const,
      );
      await this.folder.write(Object.fromEntries(merged));
      const shown = merged.filter(([shelf]) => this.loaded.has(shelf));
      for (const [shelf, latest] of shown) this.loaded.set(shelf, latest);
      this.onChange(shown.map(([shelf]) => shelf));
    });
  }
}

function latestOf(rows: Row[]): Row[] {
  const latest = new Map<string, Row>();
  for (const row of rows) if (row.rev > (latest.get(row.id)?.rev ?? -1)) latest.set(row.id, row);
  return [...latest.values()];
}
