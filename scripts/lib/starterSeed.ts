import { readFileSync } from "node:fs";
import { runSql } from "./database";

export const STARTER_SEED_FILE = "supabase/seed.sql";

/** The CLI seeds only a new database, so one from an earlier release gets the present list here. */
export async function updateStarterList(databaseUrl: string): Promise<void> {
  await runSql(databaseUrl, readFileSync(STARTER_SEED_FILE, "utf8"));
}
