import { keyBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { type Row, ROW_SCHEMAS, type Table, TABLES } from "./tables";

export interface Change {
  table: Table;
  row: Row;
  failure: string | null;
}

export const OUTBOX = "outbox/";

const changeSchema = z
  .object({ table: z.enum(TABLES), row: z.unknown(), failure: z.string().nullable() })
  .transform((change): Change => ({ ...change, row: ROW_SCHEMAS[change.table].parse(change.row) }));

const keyOf = (table: Table, id: string): string => `${OUTBOX}${table}/${id}`;

/** Changes that the server has not confirmed, one key each. Memory changes only after storage has. */
export class Outbox {
  private readonly changes = new Map<string, Change>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: (changes: Change[]) => void,
  ) {}

  async load(): Promise<void> {
    for (const change of await this.folder.readMany(
      await this.folder.names(OUTBOX),
      changeSchema,
    )) {
      if (change) this.changes.set(keyOf(change.table, change.row.id), change);
    }
  }

  all(): Change[] {
    return [...this.changes.values()];
  }

  /** Alert records are the app's own bookkeeping, not something the user would count. */
  madeByUser(): Change[] {
    return this.all().filter(({ table }) => table !== "alerts_sent");
  }

  /** `stamp` runs in turn, so that it sees every change made before it. */
  add(stamp: () => Change[]): Promise<void> {
    return this.inTurn(() => this.put(stamp()));
  }

  markRefused(sent: Change, failure: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.stillHolds(sent) && sent.failure !== failure) await this.put([{ ...sent, failure }]);
    });
  }

  clear(sent: Change[]): Promise<void> {
    return this.inTurn(async () => {
      const settled = sent.filter((change) => this.stillHolds(change));
      const keys = settled.map(({ table, row }) => keyOf(table, row.id));
      await this.folder.remove(keys);
      for (const key of keys) this.changes.delete(key);
      this.onChange(settled);
    });
  }

  /** False when the row was edited again while this version was on its way. */
  private stillHolds({ table, row }: Change): boolean {
    return this.changes.get(keyOf(table, row.id))?.row.updatedAt === row.updatedAt;
  }

  private async put(changes: Change[]): Promise<void> {
    const byKey = keyBy(changes, ({ table, row }) => keyOf(table, row.id));
    await this.folder.write(byKey);
    for (const [key, change] of Object.entries(byKey)) this.changes.set(key, change);
    this.onChange(changes);
  }
}
