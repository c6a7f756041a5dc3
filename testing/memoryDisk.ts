import type { KeyValueStorage } from "@/core/storage/keyValue";

/** Storage over a map. Keys change one at a time, and `beforeChange` can refuse any of them by throwing. */
export const storageOver = (
  disk: Map<string, string>,
  beforeChange?: () => void,
): KeyValueStorage => ({
  read: async (keys) => keys.map((key) => disk.get(key) ?? null),
  keys: async (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix)),
  async write(pairs) {
    for (const [key, value] of pairs) {
      beforeChange?.();
      disk.set(key, value);
    }
  },
  async remove(keys) {
    for (const key of keys) {
      beforeChange?.();
      disk.delete(key);
    }
  },
});
