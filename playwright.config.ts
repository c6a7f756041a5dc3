import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/lib/chromium";
import { WEB_URL } from "./scripts/lib/webBuild";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  outputDir: ".tmp/browser-results",
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only then is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: launchOptions(),
  },
});
