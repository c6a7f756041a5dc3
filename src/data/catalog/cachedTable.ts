import { range } from "es-toolkit";
import { z } from "zod";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { type ChunkFormat, EDITION } from "./chunkFormat";

/** Small enough to decode and index between two taps. */
export const CHUNK_SIZE = 125;

const markSchema = z.object({
  rev: z.number(),
  chunks: z.number(),
  edition: z.number().default(1),
  unread: z.array(z.string()).default([]),
});

/** One catalog table on the phone. An item keeps its chunk, so an update rewrites only the chunks it touches. */
export class CachedTable<Item extends { id: string }> {
  /** Every row up to this rev is stored. */
  rev = 0;
  /** Ids of rows that were passed over, because this release could not read them. */
  unread = new Set<string>();
  private chunks: Map<string, Item>[] = [];
  private readonly chunkIndexOf = new Map<string, number>();

  constructor(
    private readonly folder: JsonFolder,
    readonly name: "foods" | "meals",
    private readonly format: ChunkFormat<Item>,
  ) {}

  get size(): number {
    return this.chunkIndexOf.size;
  }

  get(id: string): Item | undefined {
    const index = this.chunkIndexOf.get(id);
    return index === undefined ? undefined : this.chunks[index]?.get(id);
  }

  ids(): string[] {
    return [...this.chunkIndexOf.keys()];
  }

  async load(onChunk: (items: Item[]) => Promise<void>): Promise<void> {
    const mark =
      (await this.folder.read(this.name, markSchema)) ?? markSchema.parse({ rev: 0, chunks: 0 });
    let isWhole = true;
    for (const index of range(mark.chunks)) {
      const items = await this.folder.read(`${this.name}/${index}`, this.format.schema);
      isWhole &&= items !== undefined;
      this.chunks[index] = new Map();
      for (const item of items ?? []) this.place(item, index);
      await onChunk(items ?? []);
    }
    // With a chunk lost or fields missing, what there is stays usable while everything is fetched again.
    this.rev = isWhole && mark.edition === EDITION ? mark.rev : 0;
    this.unread = new Set(mark.unread);
  }

  async store(items: Item[], rev: number): Promise<void> {
    const touched = new Set(
      items.map((item) => this.place(item, this.chunkIndexOf.get(item.id) ?? this.chunkWithRoom())),
    );
    // When starting over, the old mark must not vouch for half-refilled chunks.
    if (this.rev === 0) await this.writeMark(0);
    const encoded = [...touched].map((index) => [
      `${this.name}/${index}`,
      this.format.encode([...(this.chunks[index]?.values() ?? [])]),
    ]);
    await this.folder.write(Object.fromEntries(encoded));
    await this.writeMark(rev);
    this.rev = rev;
  }

  async clear(): Promise<void> {
    await this.folder.remove(await this.folder.names(this.name));
    this.chunks = [];
    this.chunkIndexOf.clear();
    this.unread.clear();
    this.rev = 0;
  }

  private writeMark(rev: number): Promise<void> {
    const mark = { rev, chunks: this.chunks.length, edition: EDITION, unread: [...this.unread] };
    return this.folder.write({ [this.name]: mark });
  }

  private chunkWithRoom(): number {
    const index = this.chunks.findIndex((chunk) => chunk.size < CHUNK_SIZE);
    return index >= 0 ? index : this.chunks.push(new Map()) - 1;
  }

  private place(item: Item, index: number): number {
    this.chunks[index]?.set(item.id, item);
    this.chunkIndexOf.set(item.id, index);
    return index;
  }
}
