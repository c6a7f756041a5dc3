import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { parseEnv } from "node:util";
import type { Environment } from "./commands";

export interface Project {
  url: string;
  key: string;
}

export const FUNCTION_SECRETS_FILE = "supabase/functions/.env";

export const readEnvFile = (path: string): Environment =>
  existsSync(path) ? (parseEnv(readFileSync(path, "utf8")) as Environment) : {};

export function writeEnvFile(path: string, values: Environment): void {
  const lines = Object.entries(values).flatMap(([name, value]) =>
    value ? `${name}="${value}"\n` : [],
  );
  writeFileSync(path, lines.join(""), { mode: 0o600 });
}

export const readSettings = (): Environment => ({
  ...readEnvFile(".env"),
  ...readEnvFile(".env.local"),
  ...process.env,
});

/** The project named in settings, or null when there is none. */
export function projectIn(settings: Environment): Project | null {
  const url = settings.EXPO_PUBLIC_SUPABASE_URL?.trim();
  const key = settings.EXPO_PUBLIC_SUPABASE_KEY?.trim();
  if (!url && !key) return null;
  if (!url || !key) {
    const missing = url ? "EXPO_PUBLIC_SUPABASE_KEY" : "EXPO_PUBLIC_SUPABASE_URL";
    throw new Error(
      `${missing} is not set. Add it to .env, or unset both Supabase settings to use the local emulator.`,
    );
  }
  if (!/^https?:\/\/./.test(url))
    throw new Error("EXPO_PUBLIC_SUPABASE_URL must start with https:// or http://.");
  return { url, key };
}

export const appSettings = ({ url, key }: Project): Environment => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_KEY: key,
  // Not EXPO_OFFLINE, which hides the Expo account that Expo Go on an iPhone asks for.
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  EXPO_NO_TELEMETRY: "1",
});
