import { difference } from "es-toolkit";
import { hasUsdaData } from "@testing/usdaData";
import { installChromium } from "./lib/chromium";
import { main, run } from "./lib/commands";
import { startTestEmulator, stopTestEmulator } from "./lib/testEmulator";
import { buildWeb, serveWeb, testAppSettings } from "./lib/webBuild";

const FUNCTIONS = ["delete-account", "refresh-catalog", "verify-purchase"].map(
  (name) => `supabase/functions/${name}/index.ts`,
);
// Hermes' compiler has no Linux build for Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

// Expected texts are written with US number marks.
const jest = (...args: string[]): Promise<void> =>
  run("jest", ["--selectProjects", ...args], { ...testAppSettings(), LC_ALL: "C" });

const STAGES: Record<string, () => Promise<void>> = {
  async lint() {
    await run("prettier", ["--check", "."]);
    await run("eslint", [".", "--max-warnings", "0"]);
    await run("knip", []);
  },
  async types() {
    await run("tsc", ["--noEmit"]);
    await run("deno", ["check", "--no-lock", "--node-modules-dir=manual", ...FUNCTIONS]);
  },
  rules: () => jest("rules"),
  // One file at a time: some of them restart the emulator or switch a trigger off.
  database: () => jest("database", "--runInBand", "--silent"),
  phones: () => jest("ios", "android"),
  async browser() {
    await installChromium();
    await buildWeb();
    await serveWeb();
    await run("playwright", ["test"]);
  },
  catalog: () => jest("catalog", "--runInBand"),
  bundles: () =>
    run(
      "expo",
      ["export", "-p", "ios", "-p", "android", "--output-dir", ".tmp/phones", ...BYTECODE],
      testAppSettings(),
    ),
};

main(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
  await startTestEmulator();
  process.once("exit", stopTestEmulator);
  for (const name of names) {
    const stage = STAGES[name];
    if (!stage)
      throw new Error(
        `There is no stage "${name}". Choose from: ${Object.keys(STAGES).join(", ")}.`,
      );
    console.log(`\n=== ${name} ===`);
    await stage();
  }
  console.log(`\nStages: ${names.length} passed, 0 failed`);
  const skipped = [
    ...difference(Object.keys(STAGES), names).map((name) => `the ${name} stage`),
    ...(hasUsdaData ? [] : ["the tests on the full USDA data, because ../shared/usda is not here"]),
  ];
  console.log(`Skipped: ${skipped.join("; ") || "nothing"}.`);
});
