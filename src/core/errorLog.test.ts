import { range } from "es-toolkit";
import { storageOver } from "@testing/memoryDisk";
import { ErrorLog } from "./errorLog";
import { JsonFolder } from "./storage/jsonFolder";

const logOver = (disk, beforeWrite) =>
  new ErrorLog(new JsonFolder(storageOver(disk, beforeWrite), "device"));

beforeEach(() => jest.spyOn(console, "error").mockReset());

it("keeps where a bug happened, and nothing of the diary", async () => {
  const disk = new Map();
  const log = logOver(disk);
  await log.add("saving", new TypeError("Cannot create property 'x' on string 'Baked potato'"));
  await log.add("sync", new Error("Failing row contains\n at home (Baked potato, 173)"));
  await log.add("sync", { message: "Baked potato" });
  await log.add("sync", "Baked potato");

  const records = await logOver(disk).read();
  expect(records).toHaveLength(4);
  expect(records[0]).toMatchObject({ during: "saving", message: "Cannot create property …" });
  expect(records[0].frames[0]).toContain("errorLog.test.ts");
  expect([...disk.values(), console.error.mock.calls].join()).not.toMatch(/potato/);
});

it("keeps only the latest fifty", async () => {
  const log = logOver(new Map());
  await Promise.all(range(60).map((index) => log.add(`step ${index}`, new Error())));
  expect((await log.read()).map(({ during }) => during)).toEqual(
    range(10, 60).map((index) => `step ${index}`),
  );
});

it("does not fail on a full disk", async () => {
  const log = logOver(new Map(), () => {
    throw new Error("The disk is full.");
  });
  await log.add("saving", new Error());
  expect(console.error).toHaveBeenCalledTimes(1);
});
