import { createStore, delMany, getMany, promisifyRequest, setMany } from "idb-keyval";
import type { KeyValueStorage } from "./keyValue";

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
