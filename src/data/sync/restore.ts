import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import type { StoredRow } from "@/data/store/storedRows";
import { type Row, type Table, TABLES } from "@/data/store/tables";

/** Stores rows from the server. Their rev is noted first, so that the next pull would notice their loss. */
export async function keepRows(store: DeviceStore, table: Table, rows: StoredRow[]): Promise<void> {
  const latest = Math.max(...rows.map(({ rev }) => rev));
  if (latest > Math.max(...store.progress.seen))
    await store.updateProgress(({ seen }) => ({ seen: [...seen, latest] }));
  await store.confirmed.merge(table, rows);
}

/**
 * The database was restored to this rev, so every later version goes back to the outbox.
 * Each keeps its stamp, and so replaces nothing newer.
 */
export async function resendAfter(store: DeviceStore, rev: number): Promise<void> {
  for (const table of TABLES) {
    const resent = (row: Row): Change => ({
      table,
      row: { ...row, rev: 0, fastStamps: null },
      failure: null,
      isResent: true,
    });
    await store.confirmed.withdraw(table, rev, (rows) => store.fresh.putBeneath(rows.map(resent)));
  }
  // Last, so that after a kill the next pull notices again.
  await store.updateProgress(() => ({ seen: [rev] }));
}
