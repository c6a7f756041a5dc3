import { z } from "zod";
import { planSchema } from "@/domain/premium/plan";
import { perTable, TABLES } from "./tables";

export const PROGRESS_KEY = "ledger";

const storedSchema = z.object({
  cursors: z.record(z.enum(TABLES), z.number()),
  /** The latest rev of the last pull, and of each reply since. A server that lacks one has been restored. */
  seen: z.array(z.number()).min(1).optional(),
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

/** What this phone knows about its copy of the account. */
export const syncProgressSchema = storedSchema.transform(({ seen, ...rest }) => ({
  ...rest,
  seen: seen ?? [Math.max(...Object.values(rest.cursors))],
}));

export type SyncProgress = z.infer<typeof syncProgressSchema>;
export type Cursors = SyncProgress["cursors"];

export const NO_PROGRESS: SyncProgress = {
  cursors: perTable(() => 0),
  seen: [0],
  hasHistory: false,
  fetched: [],
  damaged: [],
  unreadable: null,
  lastSyncedAt: null,
  plan: { premium: false, premiumExpiresAt: null },
};
