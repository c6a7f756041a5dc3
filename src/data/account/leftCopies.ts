import type { SupabaseClient } from "@supabase/supabase-js";
import { union, without } from "es-toolkit";
import { z } from "zod";
import { ignoreFullDisk, JsonFolder } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { PROGRESS_KEY, syncProgressSchema } from "@/data/store/syncProgress";

const LEFT_COPIES = "left-copies";

/** What signed-out users left on this phone. After a restore it may be the only copy, so the server is asked first. */
export class LeftCopies {
  private readonly device: JsonFolder;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly client: SupabaseClient,
  ) {
    this.device = new JsonFolder(storage, "device");
  }

  async add(userId: string): Promise<void> {
    await this.list(union(await this.userIds(), [userId]));
  }

  /** For sign-outs that could not reach the server at the time. */
  async removeSpare(signedInId?: string): Promise<void> {
    for (const userId of await this.userIds())
      if (userId !== signedInId) await this.removeIfSpare(userId);
  }

  /** Removes the confirmed rows, if the server can give them all back or the account is gone. */
  async removeIfSpare(account: string): Promise<void> {
    const folder = new JsonFolder(this.storage, `user/${account}`);
    const seen = (await folder.read(PROGRESS_KEY, syncProgressSchema))?.seen;
    if (seen && (await this.client.rpc("has_lost_changes", { account, seen })).data !== false)
      return;
    await this.remove(account, "rows/");
  }

  /** Removes all of a user's keys, or those that start in a given way. */
  async remove(userId: string, start = ""): Promise<void> {
    const folder = new JsonFolder(this.storage, `user/${userId}`);
    // The cursors go first: they must never outlive the rows they vouch for.
    await folder.remove([PROGRESS_KEY]);
    await folder.remove(await folder.names(start));
    await this.list(without(await this.userIds(), userId));
  }

  private async userIds(): Promise<string[]> {
    return (await this.device.read(LEFT_COPIES, z.array(z.string()))) ?? [];
  }

  private list(userIds: string[]): Promise<void> {
    return this.device.write({ [LEFT_COPIES]: userIds }).catch(ignoreFullDisk);
  }
}
