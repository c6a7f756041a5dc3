import type { Change } from "@/data/store/outbox";
import type { StoredRow } from "@/data/store/storedRows";

const nameOf = (row: StoredRow): string | null =>
  "name" in row ? row.name.trim().toLowerCase() : null;

/** The changes that each want a name which another of them gives up, and so can only go together. */
export function swapsAmong(changes: Change[], onServer: StoredRow[]): Change[] {
  const ids = new Set(changes.map(({ row }) => row.id));
  const waiting = changes.filter(({ row }) =>
    onServer.some((held) => held.id !== row.id && ids.has(held.id) && nameOf(held) === nameOf(row)),
  );
  return waiting.length === changes.length ? changes : swapsAmong(waiting, onServer);
}
