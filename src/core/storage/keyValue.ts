export interface KeyValueStorage {
  read(keys: string[]): Promise<(string | null)[]>;
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}
