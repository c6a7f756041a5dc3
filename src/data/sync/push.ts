import { chunk, sortBy } from "es-toolkit";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import { type Table, TABLES } from "@/data/store/tables";
import type { AccountServer } from "./accountServer";

const ROWS_PER_REQUEST = 100;

async function send(
  store: DeviceStore,
  server: AccountServer,
  table: Table,
  changes: Change[],
): Promise<void> {
  const result = await server.push(
    table,
    changes.map(({ row }) => row),
  );
  if (result.ok) {
    // In this order, a crash in between only repeats the push.
    await store.confirmed.merge(table, result.value);
    await store.outbox.clear(changes);
    return;
  }
  // One bad row fails its whole batch, so each goes again alone.
  for (const change of changes) {
    await (changes.length === 1
      ? store.outbox.markRefused(change, result.message)
      : send(store, server, table, [change]));
  }
}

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
