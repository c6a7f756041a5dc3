import { randomUUID } from "node:crypto";
import { isEqual, pickBy } from "es-toolkit";
import type { Environment } from "./commands";
import { type Emulator, startEmulator, supabaseCli } from "./emulator";
import { FUNCTION_SECRETS_FILE, readEnvFile, writeEnvFile } from "./settings";
import { updateStarterList } from "./starterSeed";

interface LocalProject extends Emulator {
  refreshSecret: string;
}

/** Starts the emulator behind `npm start`, with the secrets its functions need. */
export async function startLocalProject(settings: Environment): Promise<LocalProject> {
  const stored = readEnvFile(FUNCTION_SECRETS_FILE);
  const refreshSecret =
    settings.CATALOG_REFRESH_SECRET || stored.CATALOG_REFRESH_SECRET || randomUUID();
  // The key and the address it is for are replaced together.
  const { USDA_API_KEY, USDA_API_URL } = settings.USDA_API_KEY ? settings : stored;
  const secrets = {
    ...stored,
    USDA_API_KEY,
    USDA_API_URL,
    CATALOG_REFRESH_SECRET: refreshSecret,
    ALLOW_LOCAL_PURCHASES: "true",
  };
  if (!isEqual(pickBy(secrets, Boolean), { ...stored })) {
    // Functions read their secrets when they start.
    supabaseCli(["stop"]);
    writeEnvFile(FUNCTION_SECRETS_FILE, secrets);
  }
  console.log("Starting the local Supabase emulator…");
  const emulator = await startEmulator();
  supabaseCli(["migration", "up"]);
  await updateStarterList(emulator.databaseUrl);
  return { ...emulator, refreshSecret };
}
