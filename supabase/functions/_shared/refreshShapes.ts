import { z } from "zod";

/** A runner that has been silent this long was killed, and another may take over its run. */
export const SILENCE_SECONDS = 10;

/** Statuses by which refresh-catalog says that the caller has no run to resume. */
export const RUN_STATUS = { taken: 409, ended: 410, discarded: 422 };

export const stepRequestSchema = z.object({
  /** The same in every call of one command. */
  runner: z.uuid(),
  /** False once the command has met a run, so that it never starts a second. */
  mayStart: z.boolean(),
  acceptsShrink: z.boolean(),
});

export const stepReplySchema = z.object({ done: z.boolean(), progress: z.string() });

export type StepRequest = z.infer<typeof stepRequestSchema>;
export type StepReply = z.infer<typeof stepReplySchema>;
