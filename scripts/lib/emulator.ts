import { spawnSync } from "node:child_process";
import { once, retry } from "es-toolkit";
import { z } from "zod";
import type { Environment } from "./commands";
import { createLoopbackNetwork, hasLoopbackNetwork, networkOf } from "./dockerNetwork";
import type { Project } from "./settings";

export interface Emulator extends Project {
  databaseUrl: string;
  /** Where sent codes can be read: an inbox's URL or a log's path. */
  mail: string;
}

export interface Instance {
  projectId: string;
  flags?: string[];
  environment?: Environment;
}

/** The one behind `npm start`, as config.toml names it. */
export const MAIN_INSTANCE: Instance = { projectId: "kidney-nutrient-tracker" };

const statusSchema = z.object({
  API_URL: z.string(),
  DB_URL: z.string(),
  PUBLISHABLE_KEY: z.string(),
  MAILPIT_URL: z.string().optional(),
});

function runCli(args: string[], environment?: Environment): string {
  const { error, status, stdout, stderr } = spawnSync("supabase", args, {
    encoding: "utf8",
    maxBuffer: Infinity,
    env: { ...process.env, ...environment },
  });
  if (error) {
    throw new Error(
      "The Supabase CLI was not found. Install it (https://supabase.com/docs/guides/local-development), " +
        "or, to run the app on your own project, set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY in .env.",
    );
  }
  if (status !== 0) throw new Error(`supabase ${args.join(" ")} failed:\n${stderr}${stdout}`);
  return stdout;
}

/** The official CLI runs containers on config.toml's ports; the light emulator takes --port. */
export const usesDocker = once((): boolean => !runCli(["--help"]).includes("--port"));

export function supabaseCli(
  args: string[],
  { projectId, flags = [], environment }: Instance = MAIN_INSTANCE,
): string {
  const network = usesDocker() ? ["--network-id", networkOf(projectId)] : [];
  return runCli([...args, ...flags, ...network], environment);
}

export async function startEmulator(instance = MAIN_INSTANCE): Promise<Emulator> {
  if (usesDocker() && !hasLoopbackNetwork(instance.projectId)) {
    // Stopping keeps the data, and removes the open network that the CLI makes by itself.
    supabaseCli(["stop"], instance);
    createLoopbackNetwork(instance.projectId);
  }
  const report = supabaseCli(["start"], instance);
  const status = statusSchema.parse(JSON.parse(supabaseCli(["status", "-o", "json"], instance)));
  // The data API finishes its set-up on the first request, which others must not race.
  const firstRequest = { method: "HEAD", headers: { apikey: status.PUBLISHABLE_KEY } };
  await retry(() => fetch(`${status.API_URL}/rest/v1/foods?limit=1`, firstRequest), {
    retries: 5,
    delay: 200,
  });
  return {
    url: status.API_URL,
    key: status.PUBLISHABLE_KEY,
    databaseUrl: status.DB_URL,
    mail: status.MAILPIT_URL ?? /^Log.*: (.+)$/m.exec(report)?.[1] ?? "",
  };
}
