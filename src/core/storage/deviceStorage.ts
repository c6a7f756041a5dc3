import AsyncStorage from "@react-native-async-storage/async-storage";
import { inPieces } from "./inPieces";
import type { ClaimStorage, KeyValueStorage } from "./keyValue";

/** Android writes a value of over 2 MB but cannot read it back, and a character takes up to 4 bytes. */
const MOST_CHARACTERS = 500_000;

const disk: KeyValueStorage = {
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};

export const deviceStorage = inPieces(disk, MOST_CHARACTERS);

/** A phone runs one copy of the app. */
export const claimStorage: ClaimStorage = () => Promise.resolve();
