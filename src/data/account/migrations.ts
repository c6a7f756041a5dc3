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

/** The first release dropped the aims from the goals that it fetched, so they are fetched again. */
const refetchGoalsWithAims: Migration = async (storage) => {
  const device = new JsonFolder(storage, "device");
  const owner = await device.read("identity", z.object({ id: z.string() }));
  if (!owner) return;
  // As plain text: a damaged value has to stay where the store will find it and tell the user.
  const folder = `v1/user/${owner.id}`;
  const [goals, ledger] = await storage.read([`${folder}/rows/goals/all`, `${folder}/ledger`]);
  const cursor = /"goals":[1-9]\d*/;
  if (goals && !goals.includes('"kcalAim"') && ledger?.match(cursor))
    await storage.write([[`${folder}/ledger`, ledger.replace(cursor, '"goals":0')]]);
};

/** Oldest first. A step spells out its own keys and shapes, since the app's will move on. */
export const ACCOUNT_MIGRATIONS: Migration[] = [movePreferencesToAccount, refetchGoalsWithAims];
