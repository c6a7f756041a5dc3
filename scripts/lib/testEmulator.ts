import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import type { Server } from "node:net";
import { basename, join } from "node:path";
import { type Bridge, bridgeOf, offerOnBridge } from "./dockerNetwork";
import {
  type Emulator,
  type Instance,
  MAIN_INSTANCE,
  startEmulator,
  supabaseCli,
  usesDocker,
} from "./emulator";
import { FUNCTION_SECRETS_FILE, writeEnvFile } from "./settings";

const WORKDIR = ".tmp/emulator";
const PROJECT_ID = `${MAIN_INSTANCE.projectId}-test`;
const STATUS_FILE = join(WORKDIR, "status.json");
const MIGRATIONS = "supabase/migrations";
const DEFAULT_API_PORT = 54321;
// Below the ports that the system hands to outgoing connections, so that none is taken by chance.
const API_PORT = Number(process.env.TEST_PORT ?? 24321);

export const TEST_PORTS = { usda: API_PORT + 10, stores: API_PORT + 11, web: API_PORT + 12 };
export const TEST_REFRESH_SECRET = "refresh-secret-for-tests";
export const TEST_APP_ID = "app.under.test";

const pem = ({ privateKey }: { privateKey: KeyObject }): string =>
  privateKey.export({ type: "pkcs8", format: "pem" }).toString().replaceAll("\n", "");

const instance = (): Instance => ({
  projectId: PROJECT_ID,
  flags: ["--workdir", WORKDIR, ...(usesDocker() ? [] : ["--port", String(API_PORT)])],
  // A developer's own value would beat config.toml, and the tests would wipe that stack.
  environment: { SUPABASE_PROJECT_ID: PROJECT_ID },
});

function copyProject(): void {
  rmSync(WORKDIR, { recursive: true, force: true });
  cpSync("supabase", join(WORKDIR, "supabase"), {
    recursive: true,
    filter: (path) => !/^(\.|tests$)|\.test\.ts$/.test(basename(path)),
  });
  const config = readFileSync("supabase/config.toml", "utf8")
    .replace(/^project_id = ".*"/, `project_id = "${PROJECT_ID}"`)
    .replace(
      /port = (\d+)/g,
      (_, port: string) => `port = ${Number(port) - DEFAULT_API_PORT + API_PORT}`,
    );
  writeFileSync(join(WORKDIR, "supabase/config.toml"), config);

  const host = usesDocker() ? "host.docker.internal" : "127.0.0.1";
  const stores = `http://${host}:${TEST_PORTS.stores}`;
  writeEnvFile(join(WORKDIR, FUNCTION_SECRETS_FILE), {
    CATALOG_REFRESH_SECRET: TEST_REFRESH_SECRET,
    USDA_API_KEY: "key-for-tests",
    USDA_API_URL: `http://${host}:${TEST_PORTS.usda}/fdc/v1`,
    ALLOW_LOCAL_PURCHASES: "true",
    APPLE_API_URL: stores,
    APPLE_SANDBOX_API_URL: `${stores}/sandbox`,
    APPLE_BUNDLE_ID: TEST_APP_ID,
    APPLE_ISSUER_ID: "issuer",
    APPLE_KEY_ID: "key",
    APPLE_PRIVATE_KEY: pem(generateKeyPairSync("ec", { namedCurve: "P-256" })),
    GOOGLE_API_URL: stores,
    GOOGLE_TOKEN_URL: `${stores}/token`,
    GOOGLE_PACKAGE_NAME: TEST_APP_ID,
    GOOGLE_CLIENT_EMAIL: "verifier@example.test",
    GOOGLE_PRIVATE_KEY: pem(generateKeyPairSync("rsa", { modulusLength: 2048 })),
  });
}

export const TEST_SECRETS_FILE = join(WORKDIR, FUNCTION_SECRETS_FILE);

export const stopTestEmulator = (): void => void supabaseCli(["stop"], instance());

/** Functions read their secrets when they start. */
export async function restartTestEmulator(): Promise<void> {
  stopTestEmulator();
  await startEmulator(instance());
}

/** Brings a database that was started at an earlier migration up to date. */
export function migrateTestDatabase(): void {
  cpSync(MIGRATIONS, join(WORKDIR, MIGRATIONS), { recursive: true });
  supabaseCli(["migration", "up"], instance());
}

function rewindProject(lastMigration: number): void {
  writeFileSync(join(WORKDIR, "supabase/seed.sql"), "");
  for (const name of readdirSync(MIGRATIONS)) {
    if (parseInt(name) > lastMigration) rmSync(join(WORKDIR, MIGRATIONS, name));
  }
}

/** A fresh instance apart from the one behind `npm start`, and from any project in settings. */
export async function startTestEmulator(lastMigration?: number): Promise<void> {
  copyProject();
  if (lastMigration) rewindProject(lastMigration);
  // Containers are made anew: running ones would keep the replaced functions folder mounted.
  supabaseCli(usesDocker() ? ["stop", "--no-backup"] : ["db", "reset"], instance());
  const emulator = await startEmulator(instance());
  const bridge = usesDocker() ? bridgeOf(PROJECT_ID) : undefined;
  writeFileSync(STATUS_FILE, JSON.stringify({ ...emulator, bridge }));
}

/** The running test instance, for the test processes. */
export const testEmulator = (): Emulator & { bridge?: Bridge } =>
  JSON.parse(readFileSync(STATUS_FILE, "utf8"));

/** Lets the functions call a stand-in on loopback. Close what it gives along with the stand-in. */
export async function offerToFunctions(port: number): Promise<Server | null> {
  const { bridge } = testEmulator();
  return bridge ? offerOnBridge(port, bridge) : null;
}
