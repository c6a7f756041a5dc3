import { randomUUID } from "node:crypto";
import { delay, retry } from "es-toolkit";
import {
  RUN_STATUS,
  SILENCE_SECONDS,
  type StepReply,
  stepReplySchema,
  type StepRequest,
} from "@shared/refreshShapes";
import type { Project } from "./settings";

const STEP_TIMEOUT_MS = 150_000;
/** A killed command's last step may still be running, and holds the run for a little longer. */
const LONGEST_WAIT_SECONDS = SILENCE_SECONDS + 5;

class Refused extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

const isRefusedWith = (error: unknown, ...statuses: number[]): error is Refused =>
  error instanceof Refused && statuses.includes(error.status);

async function callStep(
  { url, key }: Project,
  secret: string,
  asked: StepRequest,
): Promise<StepReply> {
  const response = await fetch(new URL("functions/v1/refresh-catalog", url), {
    method: "POST",
    headers: { apikey: key, "x-refresh-secret": secret, "content-type": "application/json" },
    body: JSON.stringify(asked),
    signal: AbortSignal.timeout(STEP_TIMEOUT_MS),
  }).catch(() => {
    throw new Error(`Supabase is not answering at ${url}.`);
  });
  const body = await response.json().catch(() => ({}));
  if (response.ok) return stepReplySchema.parse(body);
  const message = body.message ?? `refresh-catalog answered ${response.status}.`;
  throw response.status < 500 ? new Refused(response.status, message) : new Error(message);
}

const withRetries = (step: () => Promise<StepReply>): Promise<StepReply> =>
  retry(step, {
    retries: 3,
    delay: (attempt) => 500 * 2 ** attempt,
    shouldRetry: (error) => !(error instanceof Refused),
  }).catch((error: Error) => {
    if (isRefusedWith(error, ...Object.values(RUN_STATUS))) throw error;
    throw new Error(
      `${error.message} The catalog stays usable; \`npm run catalog:refresh\` resumes where this stopped.`,
    );
  });

/** Calls refresh-catalog until it is done. The server keeps the place, so an interrupted run resumes. */
export async function refreshCatalog(
  project: Project,
  secret: string,
  report: (progress: string) => void,
  { acceptsShrink = false } = {},
): Promise<void> {
  const asked = { runner: randomUUID(), mayStart: true, acceptsShrink };
  for (let done = false, secondsWaited = 0; !done; asked.mayStart = false) {
    try {
      const step = await withRetries(() => callStep(project, secret, asked));
      report(step.progress);
      done = step.done;
    } catch (error) {
      if (!isRefusedWith(error, RUN_STATUS.taken) || secondsWaited >= LONGEST_WAIT_SECONDS)
        throw error;
      if (secondsWaited++ === 0)
        report(
          `${error.message} Waiting ${LONGEST_WAIT_SECONDS} seconds, to take over if it was killed.`,
        );
      await delay(1000);
    }
  }
}
