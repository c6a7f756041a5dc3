import { attempt } from "es-toolkit";
import type { z } from "zod";
import type { KeyValueStorage } from "./keyValue";

/** Starts every key for good: a migration rewrites only the keys whose shape changed. */
const ROOT = "v1";

/** The disk refused a write or a removal. */
export class StorageWriteError extends Error {}

function refused(cause: unknown): never {
  throw new StorageWriteError(String(cause));
}

/** JSON values under one key prefix. A value that cannot be read is set aside, never overwritten. */
export class JsonFolder {
  private readonly prefix: string;
  private isSealed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    folder: "device" | "catalog" | `user/${string}`,
    private readonly onUnreadable?: (name: string) => Promise<void>,
  ) {
    this.prefix = `${ROOT}/${folder}/`;
  }

  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return (await this.readMany([name], schema))[0];
  }

  async readMany<Value>(names: string[], schema: z.ZodType<Value>): Promise<(Value | undefined)[]> {
    if (names.length === 0) return [];
    const texts = await this.storage.read(names.map((name) => this.prefix + name));
    const values: (Value | undefined)[] = [];
    for (const [index, name] of names.entries()) {
      const text = texts[index] ?? null;
      const [error, value] = attempt(() => (text === null ? null : schema.parse(JSON.parse(text))));
      if (error) await this.setAside(name, String(text));
      values.push(value ?? undefined);
    }
    return values;
  }

  async write(values: Record<string, unknown>): Promise<void> {
    await this.writeTexts(
      Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]),
    );
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0)
      await this.storage.remove(names.map((name) => this.prefix + name)).catch(refused);
  }

  async names(start = ""): Promise<string[]> {
    return (await this.storage.keys(this.prefix + start)).map((key) =>
      key.slice(this.prefix.length),
    );
  }

  /** Refuses further writes, so that a late reply cannot refill a folder that was wiped. */
  seal(): void {
    this.isSealed = true;
  }

  private async writeTexts(pairs: [string, string][]): Promise<void> {
    if (this.isSealed) throw new StorageWriteError("The account is closed.");
    if (pairs.length === 0) return;
    await this.storage
      .write(pairs.map(([name, text]) => [this.prefix + name, text]))
      .catch(refused);
  }

  private async setAside(name: string, text: string): Promise<void> {
    await this.writeTexts([[`unreadable/${name}/${Date.now()}`, text]]);
    await this.onUnreadable?.(name);
    await this.remove([name]);
  }
}
