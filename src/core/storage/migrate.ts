import { once, union } from "es-toolkit";
import { serialQueue } from "@/core/serialQueue";
import type { KeyValueStorage } from "./keyValue";

/**
 * Brings one stored shape up to date. Every launch runs every step, so a step finds its work by
 * reading a key or two, and removes or replaces that key last: after a kill it simply runs again.
 */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** Changes that the disk refused, in their order. Null is a removal. */
type Backlog = Map<string, string | null>;

const readThrough = (
  disk: KeyValueStorage,
  backlog: Backlog,
): Pick<KeyValueStorage, "read" | "keys"> => ({
  async read(keys) {
    const waiting = keys.map((key) => backlog.get(key));
    const stored = await disk.read(keys);
    return waiting.map((text, index) => (text === undefined ? (stored[index] ?? null) : text));
  },
  async keys(prefix) {
    const waiting = [...backlog.keys()].filter((key) => key.startsWith(prefix));
    return union(await disk.keys(prefix), waiting).filter((key) => backlog.get(key) !== null);
  },
});

/** From the first refusal on, every change waits, so that the disk never gets them out of order. */
function storageForSteps(disk: KeyValueStorage, backlog: Backlog): KeyValueStorage {
  async function change(
    pairs: [string, string | null][],
    apply: () => Promise<void>,
  ): Promise<void> {
    const postpone = (): void =>
      pairs.forEach(([key, text]) => {
        backlog.delete(key);
        backlog.set(key, text);
      });
    if (backlog.size > 0) postpone();
    else await apply().catch(postpone);
  }
  return {
    ...readThrough(disk, backlog),
    write: (pairs) => change(pairs, () => disk.write(pairs)),
    remove: (keys) =>
      change(
        keys.map((key) => [key, null]),
        () => disk.remove(keys),
      ),
  };
}

/**
 * The storage as it is after the steps, which run in order before its first use. What a full disk
 * refuses of them is read from memory, and stored ahead of the next write that finds room.
 */
export function migrated(
  disk: KeyValueStorage,
  steps: Migration[],
  onError: (during: string, error: unknown) => void,
): KeyValueStorage {
  const backlog: Backlog = new Map();
  const { read, keys } = readThrough(disk, backlog);
  const inTurn = serialQueue();

  const migrate = once(async () => {
    try {
      for (const step of steps) await step(storageForSteps(disk, backlog));
    } catch (error) {
      onError("migration", error);
    }
  });

  async function storeBacklog(): Promise<void> {
    for (const [key, text] of backlog) {
      await (text === null ? disk.remove([key]) : disk.write([[key, text]]));
      backlog.delete(key);
    }
  }

  return {
    read: (wanted) => migrate().then(() => read(wanted)),
    keys: (prefix) => migrate().then(() => keys(prefix)),
    async write(pairs) {
      await migrate();
      await inTurn(storeBacklog).catch((error) => {
        if (pairs.some(([key]) => backlog.has(key))) throw error;
      });
      await disk.write(pairs);
    },
    async remove(unwanted) {
      await migrate();
      await inTurn(async () => unwanted.forEach((key) => backlog.delete(key)));
      await disk.remove(unwanted);
    },
  };
}
