import { noop, once } from "es-toolkit";
import { createStore, delMany, getMany, promisifyRequest, setMany } from "idb-keyval";
import type { ClaimStorage, KeyValueStorage } from "./keyValue";

// In a browser AsyncStorage stops at 5 MB.
const store = createStore("keyval-store", "keyval");

export const deviceStorage: KeyValueStorage = {
  read: async (keys) =>
    (await getMany<string | undefined>(keys, store)).map((value) => value ?? null),
  write: (pairs) => setMany(pairs, store),
  remove: (keys) => delMany(keys, store),
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await store("readonly", (objects) => promisifyRequest(objects.getAllKeys(range)))).map(
      String,
    );
  },
};

const LOCK = "device-store";
/** A reloaded page can start before the old one has let go. */
const HANDOVER_MS = 500;

/** Two tabs would each write back what they remember, over the other's changes. */
export const claimStorage: ClaimStorage = once(async (onWaiting) => {
  const { held = [] } = await navigator.locks.query();
  const isTaken = held.some(({ name }) => name === LOCK);
  const waiting = isTaken ? setTimeout(onWaiting, HANDOVER_MS) : undefined;
  await new Promise((onGranted) =>
    navigator.locks.request(LOCK, (lock) => {
      onGranted(lock);
      // Never settles, so the lock is held until the tab closes.
      return new Promise(noop);
    }),
  );
  clearTimeout(waiting);
});
