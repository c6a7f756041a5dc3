import type { SupabaseClient } from "@supabase/supabase-js";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { ignoreFullDisk } from "@/core/storage/jsonFolder";
import type { DeviceStore } from "@/data/store/deviceStore";
import { callFunction } from "@/data/supabase/callFunction";

const ASKED_AT = "deletion-asked";
const UNCONFIRMED =
  "The server could not be reached, so it is not known whether the account was deleted. Try again when you are connected.";

const answerSchema = z.object({ deleted: z.literal(true) });

/** Succeeds once the server is known to have deleted the account, even if its reply was lost. */
export async function requestDeletion(
  client: SupabaseClient,
  store: DeviceStore,
  now: Date,
): Promise<Result> {
  await store.folder.write({ [ASKED_AT]: now }).catch(ignoreFullDisk);
  const result = await callFunction(client, "delete-account", {}, answerSchema);
  if (result.ok) return success(undefined);
  const { error } = await client.auth.getUser();
  if (error?.code === "user_not_found") return success(undefined);
  return failure(error && !result.refusedWith ? UNCONFIRMED : result.message);
}

/**
 * Deletion was asked for here, and no later sync found the account alive.
 * Once the token has expired, Auth no longer tells a deletion from a sign-out.
 */
export async function isDeletionUnanswered({ folder, progress }: DeviceStore): Promise<boolean> {
  const askedAt = await folder.read(ASKED_AT, z.iso.datetime());
  // A sync that overlapped the request proves nothing.
  return (
    askedAt !== undefined && differenceInMinutes(progress.lastSyncedAt ?? askedAt, askedAt) < 1
  );
}
