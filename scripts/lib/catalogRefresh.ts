import { retry } from "es-toolkit";
import { z } from "zod";
import type { Project } from "./settings";

const STEP_TIMEOUT_MS = 150_000;
const stepSchema = z.object({ done: z.boolean(), progress: z.string() });

class FinalError extends Error {}

async function callStep(
  { url, key }: Project,
  secret: string,
): Promise<z.infer<typeof stepSchema>> {
  const response = await fetch(new URL("functions/v1/refresh-catalog", url), {
    method: "POST",
    headers: { apikey: key, "x-refresh-secret": secret },
    signal: AbortSignal.timeout(STEP_TIMEOUT_MS),
  }).catch(() => {
    throw new Error(`Supabase is not answering at ${url}.`);
  });
  const body = await response.json().catch(() => ({}));
  if (response.ok) return stepSchema.parse(body);
  const message = body.message ?? `refresh-catalog answered ${response.status}.`;
  throw response.status < 500 ? new FinalError(message) : new Error(message);
}

/** Calls refresh-catalog until it is done. The server keeps the place, so a stopped run resumes. */
export async function refreshCatalog(
  project: Project,
  secret: string,
  report: (progress: string) => void,
): Promise<void> {
  for (let done = false; !done;) {
    const step = await retry(() => callStep(project, secret), {
      retries: 3,
      delay: (attempt) => 500 * 2 ** attempt,
      shouldRetry: (error) => !(error instanceof FinalError),
    }).catch((error: Error) => {
      throw new Error(
        `${error.message} The catalog stays usable; \`npm run catalog:refresh\` resumes where this stopped.`,
      );
    });
    report(step.progress);
    done = step.done;
  }
}
