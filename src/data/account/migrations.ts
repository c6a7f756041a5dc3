import { z } from "zod";
import { JsonFolder } from "@/core/storage/jsonFolder";
import type { Migration } from "@/core/storage/migrate";

/** With nobody signed in they have no known owner, and must not pass to whoever comes next. */
const movePreferencesToAccount: Migration = async (storage) => {
  const device = new JsonFolder(storage, "device");
  const preferences = await device.read("preferences", z.looseObject({}));
  if (!preferences) return;
  const owner = await device.read("identity", z.object({ id: z.string() }));
  if (owner) await new JsonFolder(storage, `user/${owner.id}`).write({ preferences });
  await device.remove(["preferences"]);
};

/** Oldest first. A step spells out its own keys and shapes, since the app's will move on. */
export const ACCOUNT_MIGRATIONS: Migration[] = [movePreferencesToAccount];
