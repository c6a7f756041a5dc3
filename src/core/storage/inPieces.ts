import { range } from "es-toolkit";
import type { KeyValueStorage } from "./keyValue";

const PIECES = "pieces/";
/** Stands in for a long value. No JSON starts like it. */
const MARK = /^in (\d+) pieces$/;

const pieceKey = (key: string, index: number): string => `${PIECES}${key}/${index}`;
const ownerOf = (piece: string): string => piece.slice(PIECES.length, piece.lastIndexOf("/"));

/** Storage for values of any length, over a disk that takes `most` characters under one key. */
export function inPieces(disk: KeyValueStorage, most: number): KeyValueStorage {
  let known: Set<string> | undefined;

  /** Only a listing that worked is kept, or one failure would fail every later write. */
  async function storedPieces(): Promise<Set<string>> {
    const listed = known ?? (await disk.keys(PIECES));
    return (known ??= new Set(listed));
  }

  function split([key, text]: [string, string]): [string, string][] {
    if (text.length <= most) return [[key, text]];
    // By code point, since half an emoji would not survive the disk's UTF-8.
    const letters = Array.from(text);
    const pieces = range(0, letters.length, most).map((start, index): [string, string] => [
      pieceKey(key, index),
      letters.slice(start, start + most).join(""),
    ]);
    return [...pieces, [key, `in ${pieces.length} pieces`]];
  }

  async function join(key: string, text: string | null): Promise<string | null> {
    const count = Number(MARK.exec(text ?? "")?.[1]);
    if (!count) return text;
    return (await disk.read(range(count).map((index) => pieceKey(key, index)))).join("");
  }

  async function dropOtherPieces(keys: string[]): Promise<void> {
    const pieces = await storedPieces();
    for (const key of keys) if (key.startsWith(PIECES)) pieces.add(key);
    const unused = [...pieces].filter(
      (piece) => keys.includes(ownerOf(piece)) && !keys.includes(piece),
    );
    if (unused.length > 0) await disk.remove(unused);
    for (const piece of unused) pieces.delete(piece);
  }

  return {
    keys: (prefix) => disk.keys(prefix),
    async read(keys) {
      const texts = await disk.read(keys);
      return Promise.all(keys.map((key, index) => join(key, texts[index] ?? null)));
    },
    async write(pairs) {
      const written = pairs.flatMap(split);
      await disk.write(written);
      await dropOtherPieces(written.map(([key]) => key));
    },
    async remove(keys) {
      await dropOtherPieces(keys);
      await disk.remove(keys);
    },
  };
}
