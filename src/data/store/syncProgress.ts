import { z } from "zod";
import { planSchema } from "@/domain/premium/plan";
import { perTable, TABLES } from "./tables";

export const PROGRESS_KEY = "ledger";

/** What this phone knows about its copy of the account. */
export const syncProgressSchema = z.object({
  cursors: z.record(z.enum(TABLES), z.number()),
  /** The whole history has arrived at least once. */
  hasHistory: z.boolean(),
  /** Periods fetched ahead of the history. */
  fetched: z.array(z.string()),
  /** Periods whose stored rows could not be read, to fetch again. */
  damaged: z.array(z.string()),
  /** What the user has yet to be told could not be read. */
  unreadable: z.enum(["copy", "change"]).nullable(),
  lastSyncedAt: z.string().nullable(),
  plan: planSchema,
});

export type SyncProgress = z.infer<typeof syncProgressSchema>;
export type Cursors = SyncProgress["cursors"];

export const NO_PROGRESS: SyncProgress = {
  cursors: perTable(() => 0),
  hasHistory: false,
  fetched: [],
  damaged: [],
  unreadable: null,
  lastSyncedAt: null,
  plan: { premium: false, premiumExpiresAt: null },
};
