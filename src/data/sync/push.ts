import { keyBy, sortBy, takeWhile } from "es-toolkit";
import type { Result } from "@/core/result";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import { wasOverruledBy } from "@/data/store/overruledChanges";
import type { StoredRow } from "@/data/store/storedRows";
import { type Row, type Table, TABLES, timeOf } from "@/data/store/tables";
import { Pace } from "@/data/supabase/pace";
import { type AccountServer, NAME_TAKEN } from "./accountServer";
import { swapsAmong } from "./nameSwaps";
import { keepRows } from "./restore";

/** Their ids have to fit in one address. */
const MOST_ROWS = 100;

/** Empties the outbox into the server. */
export class Push {
  private readonly pace: Pace;
  /** Versions that are not worth sending again until something changes. */
  private readonly refused = new WeakSet<Row>();
  private readonly timesStuck = new WeakMap<Row, number>();
  private unanswered: Change[] = [];

  constructor(
    private readonly store: DeviceStore,
    private readonly server: AccountServer,
    now: () => Date,
  ) {
    this.pace = new Pace(MOST_ROWS, now);
  }

  due(): Change[] {
    return this.store.outbox.all().filter(({ row }) => !this.refused.has(row));
  }

  retryRefused(tables = TABLES): void {
    for (const { table, row } of this.store.outbox.all())
      if (tables.includes(table)) this.refused.delete(row);
  }

  /** The link works, so the fault may lie with the batch that got no answer. It must not hold up the rest. */
  putUnansweredLast(): void {
    for (const { row } of this.unanswered) this.timesStuck.set(row, this.placeOf(row) + 1);
    this.unanswered = [];
  }

  /** Sends what is due, and this many of the fresh edits. */
  async send(editCount: number): Promise<void> {
    const waiting = (): Change[] =>
      this.due().filter((change) => !this.store.fresh.hasWritten(change));
    const hasFoods = this.due().some(({ table }) => table === "foods");
    this.unanswered = [];

    await this.sendInBatches(waiting().filter(({ failure }) => failure === null));
    for (let left = editCount; left > 0 && (await this.sendFreshEdit());) left -= 1;
    // After the rest, which may have made room for them.
    await this.sendInBatches(waiting().filter(({ failure }) => failure !== null));
    if (hasFoods) await this.sendNameSwaps();
  }

  private placeOf(row: Row): number {
    return this.timesStuck.get(row) ?? 0;
  }

  private async sendInBatches(changes: Change[]): Promise<void> {
    const ranks: ((change: Change) => number)[] = [
      ({ row }) => this.placeOf(row),
      // Deletions first: they free the names and the room that other rows may need.
      ({ row }) => (row.deletedAt ? 0 : 1),
      ({ table }) => TABLES.indexOf(table),
    ];
    const queue = sortBy(changes, [...ranks, ({ row }) => timeOf(row)]);
    while (queue[0]) {
      const first = queue[0];
      const isAlike = (change: Change): boolean =>
        ranks.every((rank) => rank(change) === rank(first));
      const sendNext = async (size: number): Promise<Change[]> => {
        const batch = takeWhile(queue.slice(0, size), isAlike);
        await this.sendOrRefuse(first.table, batch);
        return batch;
      };
      const sent = await this.pace.move(sendNext, ({ length }) => length);
      queue.splice(0, sent.length);
    }
  }

  private async sendOrRefuse(table: Table, changes: Change[]): Promise<void> {
    const result = await this.sendTogether(table, changes);
    if (result.ok) return;
    // One bad row fails its whole batch, so each goes again alone.
    for (const change of changes) {
      if (changes.length > 1) await this.sendOrRefuse(table, [change]);
      else {
        await this.store.outbox.markRefused(change, result.message);
        this.refused.add(change.row);
      }
    }
  }

  /** Whole rows, of which the server keeps those with the latest stamp. */
  private async sendTogether(table: Table, changes: Change[]): Promise<Result<unknown>> {
    const { store, server } = this;
    store.overruled.unwatch(changes);
    this.unanswered = changes;
    const result = await server.push(
      table,
      changes.map(({ row }) => row),
    );
    this.unanswered = [];
    if (!result.ok) return result;

    const { taken, winners } = result.value;
    const winnerOf = keyBy(winners, ({ id }) => id);
    await store.overruled.add(
      changes.filter((change) => wasOverruledBy(winnerOf[change.row.id], change)),
    );
    await this.confirm(table, changes, [...taken, ...winners]);
    return result;
  }

  private async sendNameSwaps(): Promise<void> {
    const clashes = this.store.outbox
      .all()
      .filter(({ failure }) => failure === NAME_TAKEN)
      .slice(-MOST_ROWS);
    if (clashes.length < 2) return;
    const ids = clashes.map(({ row }) => row.id);
    const swaps = swapsAmong(clashes, await this.server.fetch("foods", ids));
    if (swaps.length > 0) await this.sendTogether("foods", swaps);
  }

  /**
   * Sends the oldest fresh edit, provided that its first row is still the version it was made on.
   * False when another phone got in between: the edit stays fresh, to be redone on that version.
   */
  private async sendFreshEdit(): Promise<boolean> {
    const { store, server } = this;
    await store.fresh.redo();
    const [[first, ...rest] = []] = store.fresh.all();
    if (!first) return false;
    const { table, row } = first;
    const base = store.confirmed.versionOf(table, row);
    const result = await server.replace(table, row, base?.rev);
    const [stored] = result.ok ? result.value : [];
    if (result.ok && !stored) {
      const [newest] = await server.fetch(table, [row.id]);
      if (newest && newest.rev > (base?.rev ?? 0)) {
        await keepRows(store, table, [newest]);
        if (store.confirmed.versionOf(table, row)?.rev === newest.rev) return false;
      }
    }

    store.fresh.settleOldest();
    if (stored) {
      store.overruled.watch({ table, row: { ...row, rev: stored.rev } }, base);
      await this.confirm(table, [first], [stored]);
    }
    await this.sendInBatches(stored ? rest : [first, ...rest]);
    return true;
  }

  /** In this order, a crash in between only repeats the push. */
  private async confirm(table: Table, changes: Change[], stored: StoredRow[]): Promise<void> {
    await keepRows(this.store, table, stored);
    await this.store.outbox.clear(changes);
  }
}
