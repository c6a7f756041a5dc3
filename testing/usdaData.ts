import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import { gunzipSync } from "node:zlib";
import { refreshCatalog } from "../scripts/lib/catalogRefresh";
import {
  offerToFunctions,
  TEST_PORTS,
  TEST_REFRESH_SECRET,
  testEmulator,
} from "../scripts/lib/testEmulator";

const sharedPath = (path: string): string => resolve("../shared", path);

export const hasUsdaData = existsSync(sharedPath("usda/serve.mjs"));

export const readSharedJson = <Value>(path: string): Value =>
  JSON.parse(readFileSync(sharedPath(path), "utf8"));

export const readUsdaFile = (name: string): unknown[] =>
  gunzipSync(readFileSync(sharedPath(`usda/${name}.jsonl.gz`)))
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

export const readUsdaRecords = (): unknown[] =>
  ["survey-fndds", "sr-legacy", "foundation"].flatMap(readUsdaFile);

/** Refreshes the test emulator's catalog from whatever answers on the USDA port; gives the closing line. */
async function refreshTestCatalog(): Promise<string> {
  let last = "";
  await refreshCatalog(testEmulator(), TEST_REFRESH_SECRET, (progress) => (last = progress));
  return last;
}

export async function refreshFromUsdaData(...flags: string[]): Promise<string> {
  const standIn = spawn(process.execPath, [
    sharedPath("usda/serve.mjs"),
    "--port",
    String(TEST_PORTS.usda),
    ...flags,
  ]);
  await once(standIn.stdout, "data");
  const relay = await offerToFunctions(TEST_PORTS.usda);
  try {
    return await refreshTestCatalog();
  } finally {
    relay?.close();
    standIn.kill();
    await once(standIn, "exit");
  }
}
