import { retry } from "es-toolkit";
import { SILENCE_SECONDS } from "@shared/refreshShapes";
import { sql } from "@testing/backend";
import { serveRelease } from "@testing/usdaStandIn";
import { refreshCatalog } from "../../../scripts/lib/catalogRefresh";
import {
  startTestEmulator,
  TEST_REFRESH_SECRET,
  testEmulator,
} from "../../../scripts/lib/testEmulator";

const RELEASE = [
  { code: 1, dataType: "SR Legacy" },
  { code: 2, dataType: "Foundation" },
  { code: 3 },
];
/** A page of each type, and the portions. */
const CALLS_OF_A_RUN = 4;

let calls, beforeAnswer, stop;

/** All that the command says, its failure included. */
async function refresh(onLine = () => undefined) {
  const lines = [];
  const report = (line) => onLine(lines.push(line));
  await refreshCatalog(testEmulator(), TEST_REFRESH_SECRET, report, { acceptsShrink: true }).catch(
    ({ message }) => lines.push(message),
  );
  return lines.join("\n");
}

const letSilencePass = () =>
  sql(
    "update public.catalog_progress set heard_at = now() - $1 * interval '1 second'",
    SILENCE_SECONDS,
  );

beforeAll(() => startTestEmulator());
beforeEach(async () => {
  [calls, beforeAnswer] = [0, () => undefined];
  stop = await serveRelease(RELEASE, async (answer) => {
    await beforeAnswer(++calls);
    return answer;
  });
});
afterEach(() => stop());

it("makes one run of two commands at once, and tells the other so", async () => {
  let onLine;
  const oneHasSpoken = new Promise((resolve) => (onLine = resolve));
  beforeAnswer = () => oneHasSpoken;
  const [other, runner] = (await Promise.all([refresh(onLine), refresh(onLine)])).sort();
  expect(other).toMatch(/^Another refresh is already running.*No other was started.$/s);
  expect(runner).toMatch(/Catalog version \d+: 3 foods/);
  expect(calls).toBe(CALLS_OF_A_RUN);
});

it("takes over a killed run where it stood", async () => {
  await refresh((count) => {
    if (count === 2) throw new Error("Killed.");
  });
  const said = await refresh((count) => count === 1 && void letSilencePass());
  expect(said).toMatch(/^Another refresh .*\nFoundation: page 1[^]*: 3 foods/);
  expect(calls).toBe(CALLS_OF_A_RUN);
});

it("keeps hold of a run while USDA is slow to answer", async () => {
  async function expectHeardAgain() {
    const lately =
      "select from public.catalog_progress where heard_at > now() - $1 * interval '1 second'";
    expect(await sql(lately, SILENCE_SECONDS)).toHaveLength(1);
  }
  let wasHeard;
  beforeAnswer = () =>
    (wasHeard ??= letSilencePass().then(() =>
      retry(expectHeardAgain, { retries: 40, delay: 250 }),
    ));
  expect(await refresh()).toContain("3 foods");
  await wasHeard;
});
