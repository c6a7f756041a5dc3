export interface KeyValueStorage {
  read(keys: string[]): Promise<(string | null)[]>;
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** Resolves once this copy of the app is the only one that uses the storage. */
export type ClaimStorage = (onWaiting: () => void) => Promise<void>;
