import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./keyValue";

export const deviceStorage: KeyValueStorage = {
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
