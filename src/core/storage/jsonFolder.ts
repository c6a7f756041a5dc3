import { attempt } from "es-toolkit";
import type { z } from "zod";
import { now } from "@/core/clock";
import type { KeyValueStorage } from "./keyValue";

/** Starts every key for good: a migration rewrites only the keys whose shape changed. */
const ROOT = "v1";
/** Stands for a value that the disk holds and cannot give. It is not JSON. */
const WITHHELD = "withheld by the disk";

/** The disk refused a write or a removal. */
export class StorageWriteError extends Error {}

export function throwAsFullDisk(cause: unknown): never {
  throw new StorageWriteError(String(cause));
}

/** For a write that is tried again later anyway. */
export function ignoreFullDisk(error: unknown): void {
  if (!(error instanceof StorageWriteError)) throw error;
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
    const texts = await this.readTexts(names.map((name) => this.prefix + name));
    const values: (Value | undefined)[] = [];
    for (const [index, name] of names.entries()) {
      const text = texts[index] ?? null;
      const [error, value] = attempt(() => (text === null ? null : schema.parse(JSON.parse(text))));
      if (error) await this.setAside(name, String(text), () => this.remove([name]));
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
      await this.storage.remove(names.map((name) => this.prefix + name)).catch(throwAsFullDisk);
  }

  async names(start = ""): Promise<string[]> {
    return (await this.storage.keys(this.prefix + start)).map((key) =>
      key.slice(this.prefix.length),
    );
  }

  /** Sets aside a value that is damaged in part, and keeps what is left of it. */
  async salvage(name: string, rest: unknown): Promise<void> {
    const [text] = await this.storage.read([this.prefix + name]);
    await this.setAside(name, String(text), () => this.write({ [name]: rest }));
  }

  /** Refuses further writes, so that a late reply cannot refill a folder that was wiped. */
  seal(): void {
    this.isSealed = true;
  }

  /** One key that the disk cannot give fails its whole batch, so each is asked for again alone. */
  private async readTexts(keys: string[]): Promise<(string | null)[]> {
    try {
      return await this.storage.read(keys);
    } catch {
      if (keys.length > 1)
        return (await Promise.all(keys.map((key) => this.readTexts([key])))).flat();
      // Throws in turn if it is the whole disk that fails.
      await this.storage.keys(this.prefix);
      return [WITHHELD];
    }
  }

  private async writeTexts(pairs: [string, string][]): Promise<void> {
    if (this.isSealed) throw new StorageWriteError("The account is closed.");
    if (pairs.length === 0) return;
    await this.storage
      .write(pairs.map(([name, text]) => [this.prefix + name, text]))
      .catch(throwAsFullDisk);
  }

  /** A value stays where it is unless both its copy and the news of it have been stored. */
  private async setAside(name: string, text: string, replace: () => Promise<void>): Promise<void> {
    const copy: [string, string][] =
      text === WITHHELD ? [] : [[`unreadable/${name}/${now().getTime()}`, text]];
    try {
      await this.writeTexts(copy).finally(() => this.onUnreadable?.(name));
      if (copy.length > 0) await replace();
    } catch (error) {
      ignoreFullDisk(error);
    }
  }
}
