import { spawnSync } from "node:child_process";
import { retry } from "es-toolkit";
import { z } from "zod";
import type { Project } from "./settings";

export interface Emulator extends Project {
  databaseUrl: string;
  /** Where sent codes can be read: an inbox's URL or a log's path. */
  mail: string;
}

const statusSchema = z.object({
  API_URL: z.string(),
  DB_URL: z.string(),
  PUBLISHABLE_KEY: z.string(),
  MAILPIT_URL: z.string().optional(),
});

export function supabaseCli(args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync("supabase", args, {
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  if (error) {
    throw new Error(
      "The Supabase CLI was not found. Install it (https://supabase.com/docs/guides/local-development), " +
        "or, to run the app on your own project, set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY in .env.",
    );
  }
  if (status !== 0) throw new Error(`supabase ${args.join(" ")} failed:\n${stderr}`);
  return stdout;
}

export async function startEmulator(instanceFlags: string[] = []): Promise<Emulator> {
  const report = supabaseCli(["start", ...instanceFlags]);
  const status = statusSchema.parse(
    JSON.parse(supabaseCli(["status", "-o", "json", ...instanceFlags])),
  );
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
