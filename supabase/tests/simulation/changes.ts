import { sortBy } from "es-toolkit";
import { entryOf, foodWith } from "@testing/builders";
import { plant } from "@testing/laterRelease";
import { ONLINE } from "@testing/phone";
import { valueOf } from "./model";
import { DAYS, phoneRows, serverTable } from "./rows";

const FOOD = foodWith({ potassiumMg: 900 });
/** Every change of goals reaches this row, whatever day a phone's clock shows. */
export const LAST_GOALS_DAY = "2099-01-01";

/** Each change writes a number of its own, so that the winner can be told from the rest. */
function intentOf(phone, { action, pick }, number) {
  const { diary, goals, favorites } = phone.account;
  const live = sortBy(
    DAYS.flatMap((day) => diary.entriesOn(day)),
    [({ createdAt }) => -Date.parse(createdAt)],
  );
  const entry = live[pick % 2] ?? live[0];
  const revise = (change, value) =>
    entry && ["log_entries", entry.id, value, () => phone.revise(entry, change)];
  const food = { id: `food ${pick % 2}`, refType: "food" };
  const star = (isOn, value) => [
    "favorites",
    food.id,
    value,
    () => favorites.setStarred(food, isOn),
  ];
  const setGoal = (value) => ["goals", LAST_GOALS_DAY, value, () => goals.change(value)];
  const added = entryOf(FOOD, number, { date: DAYS[pick % 2] });
  return {
    log: ["log_entries", added.id, { amount: number }, () => diary.add([added])],
    amount: revise(number, { amount: number }),
    name: revise({ name: `Food ${number}` }, { name: `Food ${number}` }),
    delete: revise(null, { state: "deleted" }),
    star: star(true, {}),
    unstar: star(false, { state: "deleted" }),
    potassiumMg: setGoal({ potassiumMg: number }),
    kcal: setGoal({ kcal: number }),
  }[action];
}

/** However stale the form and wrong the clock, a phone that is online changes just what the user did. */
async function saveOnline({ user, model }, phone, [table, id, value, save]) {
  const onServer = async () => (await serverTable(user, table)).find((row) => row.id === id);
  const before = await onServer();
  await phone.account.account.acknowledgeOverruled();
  await save();
  await phone.sync();
  const after = await onServer();

  const was = before && valueOf(before);
  if (table === "log_entries" && was && was.state !== "live") {
    const told = phone.account.account.overruledChanges().map((change) => change.id);
    if (was.state !== value.state) expect(told).toContain(id);
    return expect(after).toEqual(before);
  }
  expect(valueOf(after)).toMatchObject(value.state === "live" ? { ...was, ...value } : value);
  model.note(`${table}/${id}`, { author: phone, value, stamp: Date.parse(after.updatedAt) });
}

export async function makeChange(world, phone, change, number) {
  const shown = await phoneRows(phone);
  const [table, id, fields, save] = intentOf(phone, change, number) ?? [];
  if (!table) return;
  const [key, value] = [`${table}/${id}`, { state: "live", ...fields }];
  const isInStep = !world.unaware.has(phone) && !phone.store.outbox.madeByUser()[0];
  if (change.link === "online" && phone.network === ONLINE && isInStep)
    return saveOnline(world, phone, [table, id, value, save]);

  const stamp = Math.max(phone.time, shown[key] ? Date.parse(shown[key].updatedAt) + 1 : 0);
  const mayBeRedone = change.link !== "offline" && change.action !== "log";
  world.model.note(key, { author: phone, value, stamp, mayBeRedone });
  await (change.link === "offline" ? phone.whileOffline(save) : save());
}

/** As a later release might: with a value that this one does not know. */
export async function writeUnreadableRow({ user, model, unreadableWrites }, pick) {
  const live = (await serverTable(user, "log_entries")).filter(({ deletedAt }) => !deletedAt);
  const row = live[pick % live.length];
  if (!row) return;
  const stamp = Date.parse(row.updatedAt) + 1;
  const later = {
    ...row,
    parts: [{ ...row.parts[0], source: "label" }],
    updatedAt: new Date(stamp),
    fastStamps: null,
  };
  const write = () => plant(user, "log_entries", [later]);
  unreadableWrites.push(write);
  await write();
  model.note(`log_entries/${row.id}`, { author: user, value: { state: "unreadable" }, stamp });
}

export async function damageStoredRow({ user }, phone, pick) {
  const key = `v1/user/${user.id}/rows/log_entries/${DAYS[pick % 2]}`;
  const rows = JSON.parse(phone.disk.get(key) ?? "[]");
  if (rows.length === 0) return;
  rows[pick % rows.length].amount = "?";
  phone.disk.set(key, JSON.stringify(rows));
  await phone.relaunch();
}
