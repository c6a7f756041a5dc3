import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  option,
  record,
  string,
} from "fast-check";
import { SEEDED } from "@testing/arbitraries";
import { storageOver } from "@testing/memoryDisk";
import { inPieces } from "./inPieces";

const MOST = 20;
const KEYS = ["v1/a", "v1/a/1", "v1/b"];
const step = record({
  key: constantFrom(...KEYS),
  text: option(string({ unit: constantFrom("a", "é", "🍌"), maxLength: 90, size: "max" })),
  isRelaunched: boolean(),
});

it("gives back values of any length from short keys, and leaves no piece behind", () =>
  assert(
    asyncProperty(array(step), async (steps) => {
      const [disk, expected] = [new Map(), new Map()];
      let storage = inPieces(storageOver(disk), MOST);
      for (const { key, text, isRelaunched } of steps) {
        if (isRelaunched) storage = inPieces(storageOver(disk), MOST);
        await (text === null ? storage.remove([key]) : storage.write([[key, text]]));
        expected.set(key, text);
        expect(await storage.read(KEYS)).toEqual(KEYS.map((each) => expected.get(each) ?? null));
        for (const piece of disk.values()) {
          expect([...piece].length).toBeLessThanOrEqual(MOST);
          expect(Buffer.from(piece).toString()).toBe(piece);
        }
      }
      await storage.remove(await storage.keys("v1/"));
      expect(disk.size).toBe(0);
    }),
    SEEDED,
  ));

it("writes again after the disk once failed to list its keys", async () => {
  const disk = storageOver(new Map());
  jest.spyOn(disk, "keys").mockRejectedValueOnce(new Error("Busy"));
  const storage = inPieces(disk, MOST);
  await expect(storage.write([["v1/a", "1"]])).rejects.toThrow("Busy");
  await storage.write([["v1/a", "2"]]);
  expect(await storage.read(["v1/a"])).toEqual(["2"]);
});
