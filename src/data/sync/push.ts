import { chunk, keyBy, sortBy } from "es-toolkit";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import { wasOverruledBy } from "@/data/store/overruledChanges";
import type { StoredRow } from "@/data/store/storedRows";
import { type Table, TABLES } from "@/data/store/tables";
import type { AccountServer } from "./accountServer";

const ROWS_PER_REQUEST = 100;

/** In this order, a crash in between only repeats the push. */
async function confirm(
  store: DeviceStore,
  table: Table,
  changes: Change[],
  stored: StoredRow[],
): Promise<void> {
  await store.confirmed.merge(table, stored);
  await store.outbox.clear(changes);
}

async function send(
  store: DeviceStore,
  server: AccountServer,
  table: Table,
  changes: Change[],
): Promise<void> {
  store.overruled.unwatch(changes);
  const result = await server.push(
    table,
    changes.map(({ row }) => row),
  );
  if (result.ok) {
    const { taken, winners } = result.value;
    const winnerOf = keyBy(winners, ({ id }) => id);
    await store.overruled.add(
      changes.filter((change) => wasOverruledBy(winnerOf[change.row.id], change)),
    );
    return confirm(store, table, changes, [...taken, ...winners]);
  }
  // One bad row fails its whole batch, so each goes again alone.
  for (const change of changes) {
    await (changes.length === 1
      ? store.outbox.markRefused(change, result.message)
      : send(store, server, table, [change]));
  }
}

/** Whole rows, of which the server keeps those with the latest stamp. */
export async function pushChanges(
  store: DeviceStore,
  server: AccountServer,
  changes: Change[],
): Promise<void> {
  const inOrder = sortBy(changes, [({ row }) => row.updatedAt]);
  // Deletions first: they free the names and the room that other rows may need.
  for (const isDeletion of [true, false]) {
    for (const table of TABLES) {
      const due = inOrder.filter(
        (change) => change.table === table && (change.row.deletedAt !== null) === isDeletion,
      );
      for (const batch of chunk(due, ROWS_PER_REQUEST)) await send(store, server, table, batch);
    }
  }
}

/**
 * Sends the oldest fresh edit, provided that its first row is still the version it was made on.
 * False when another phone got in between: the edit stays fresh, to be redone on that version.
 */
export async function pushFreshEdit(store: DeviceStore, server: AccountServer): Promise<boolean> {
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
      await store.confirmed.merge(table, [newest]);
      if (store.confirmed.versionOf(table, row)?.rev === newest.rev) return false;
    }
  }

  store.fresh.settleOldest();
  if (stored) {
    store.overruled.watch({ table, row: { ...row, rev: stored.rev } }, base);
    await confirm(store, table, [first], [stored]);
  }
  await pushChanges(store, server, stored ? rest : [first, ...rest]);
  return true;
}
