import { keyBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { anyRowSchema, isReadable, readRow, type UnreadableRow } from "./storedRows";
import { type Row, type Table, TABLES } from "./tables";

export interface Change {
  table: Table;
  row: Row;
  failure: string | null;
  /** Made before the server had anything to build on, so it is redone however late it goes out. */
  isProvisional?: boolean;
  /** A version that the server once had and lost. It may be another phone's work. */
  isResent?: boolean;
}

interface Rewrite {
  put: Change[];
  drop?: Change[];
  /** Called in the same moment as the outbox changes in memory. */
  onStored?(): void;
}

export const OUTBOX = "outbox/";

const storedChangeSchema = z.object({
  table: z.enum(TABLES),
  row: anyRowSchema,
  failure: z.string().nullable(),
  isProvisional: z.boolean().optional(),
  isResent: z.boolean().optional(),
  /** The user knows that its row could not be read. */
  wasReported: z.boolean().optional(),
});

export const keyOf = ({ table, row }: { table: Table; row: { id: string } }): string =>
  `${OUTBOX}${table}/${row.id}`;

/** Changes that the server has not confirmed, one key each. Memory changes only after storage has. */
export class Outbox {
  private readonly changes = new Map<string, Change>();
  private readonly unreadableChanges = new Map<string, { table: Table; row: UnreadableRow }>();
  private readonly answered = new WeakSet<Row>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: (changes: Change[]) => void,
  ) {}

  /** A change whose row cannot be read stays in its key, unsent, for a release that can read it. */
  async load(): Promise<void> {
    const { folder } = this;
    for (const change of await folder.readMany(await folder.names(OUTBOX), storedChangeSchema)) {
      if (!change) continue;
      const [key, row] = [keyOf(change), readRow(change.table, change.row)];
      if (isReadable(row)) {
        this.changes.set(key, { ...change, row });
        continue;
      }
      this.unreadableChanges.set(key, { table: change.table, row });
      if (!change.wasReported) await folder.salvage(key, { ...change, wasReported: true });
    }
  }

  all(): Change[] {
    return [...this.changes.values()];
  }

  byKey(): ReadonlyMap<string, Change> {
    return this.changes;
  }

  /** Whether any version of this row waits here, readable or not. */
  has(change: Change): boolean {
    return this.changes.has(keyOf(change)) || this.unreadableChanges.has(keyOf(change));
  }

  /** Alert records are the app's own bookkeeping, not something the user would count. */
  madeByUser(): Change[] {
    return this.all().filter(({ table }) => table !== "alerts_sent");
  }

  unreadable(table: Table): UnreadableRow[] {
    return [...this.unreadableChanges.values()].flatMap((change) =>
      change.table === table ? change.row : [],
    );
  }

  /** `decide` runs in turn, so that it sees every change made before it. */
  rewrite(decide: () => Rewrite): Promise<void> {
    return this.inTurn(async () => {
      const { put, drop = [], onStored } = decide();
      await this.folder.write(keyBy(put, keyOf));
      await this.folder.remove(drop.map(keyOf));
      for (const change of drop) this.changes.delete(keyOf(change));
      for (const change of put) {
        this.changes.set(keyOf(change), change);
        this.unreadableChanges.delete(keyOf(change));
      }
      onStored?.();
      this.onChange([...put, ...drop]);
    });
  }

  markRefused(sent: Change, failure: string): Promise<void> {
    return this.rewrite(() => ({
      put: this.stillHolds(sent) && sent.failure !== failure ? [{ ...sent, failure }] : [],
    }));
  }

  clear(sent: Change[]): Promise<void> {
    for (const { row } of sent) this.answered.add(row);
    return this.rewrite(() => ({ put: [], drop: sent.filter((each) => this.stillHolds(each)) }));
  }

  /** The server has taken this version, or preferred another. */
  wasAnswered({ row }: Change): boolean {
    return this.answered.has(row);
  }

  /** False when the row was edited again while this version was on its way. */
  private stillHolds(sent: Change): boolean {
    return this.changes.get(keyOf(sent))?.row.updatedAt === sent.row.updatedAt;
  }
}
