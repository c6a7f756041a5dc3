import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { type Environment, run } from "./commands";
import { appSettings } from "./settings";
import { TEST_PORTS, testEmulator } from "./testEmulator";

const BUILD_FOLDER = ".tmp/web";

export const WEB_URL = `http://127.0.0.1:${TEST_PORTS.web}`;

/** Points a build at the test emulator, whatever the developer's own settings say. */
export const testAppSettings = (): Environment => ({
  ...appSettings(testEmulator()),
  EXPO_NO_DOTENV: "1",
  EXPO_OFFLINE: "1",
});

export const buildWeb = (): Promise<void> =>
  run("expo", ["export", "-p", "web", "--output-dir", BUILD_FOLDER], testAppSettings());

export async function serveWeb(): Promise<void> {
  await once(
    createServer(sirv(BUILD_FOLDER, { dev: true, etag: true })).listen(TEST_PORTS.web, "127.0.0.1"),
    "listening",
  );
}
