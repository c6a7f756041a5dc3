import { range } from "es-toolkit";
import { storageOver } from "@testing/memoryDisk";
import { migrated } from "./migrate";

const split = async (storage) => {
  const [text] = await storage.read(["pair"]);
  if (text === null) return;
  await storage.write(text.split(",").map((half, index) => [`half/${index}`, half]));
  await storage.remove(["pair"]);
};
const rename = async (storage) => {
  const [text] = await storage.read(["half/1"]);
  if (text === null) return;
  await storage.write([["last", text]]);
  await storage.remove(["half/1"]);
};
const MIGRATED = { "half/0": "a", last: "b" };
const onError = jest.fn();
let disk, changesLeft;

const launch = (steps = [split, rename]) =>
  migrated(
    storageOver(disk, () => {
      if (changesLeft-- <= 0) throw new Error("Refused.");
    }),
    steps,
    onError,
  );

async function contentsOf(storage) {
  const keys = await storage.keys("");
  return Object.fromEntries((await storage.read(keys)).map((text, at) => [keys[at], text]));
}

beforeEach(() => {
  [disk, changesLeft] = [new Map([["pair", "a,b"]]), 100];
  onError.mockClear();
});

it("runs the steps in order before the first read, and writes nothing at later launches", async () => {
  expect(await contentsOf(launch())).toEqual(MIGRATED);
  expect(await contentsOf(launch())).toEqual(MIGRATED);
  expect(changesLeft).toBe(95);
});

it.each(range(5))(
  "opens whole when the disk stops after %d changes, then ends the job",
  async (n) => {
    changesLeft = n;
    expect(await contentsOf(launch())).toEqual(MIGRATED);
    changesLeft = 100;
    await launch().read([]);
    expect(Object.fromEntries(disk)).toEqual(MIGRATED);
    expect(onError).not.toHaveBeenCalled();
  },
);

it("never lets a postponed step undo a later write", async () => {
  changesLeft = 0;
  const storage = launch();
  await expect(storage.write([["last", "c"]])).rejects.toThrow("Refused");
  changesLeft = 100;
  await storage.write([["last", "d"]]);
  expect(await contentsOf(launch())).toEqual({ ...MIGRATED, last: "d" });
});

it("logs a step's bug, runs no later step, and still opens", async () => {
  const bug = new TypeError("A bug");
  expect(await contentsOf(launch([() => Promise.reject(bug), split]))).toEqual({ pair: "a,b" });
  expect(onError).toHaveBeenCalledWith("migration", bug);
});
