import { sortBy } from "es-toolkit";
import { withQuantity } from "@/domain/diary/entry";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { GRAM } from "@/domain/units/quantity";
import { fromColumns } from "@shared/columns";
import { newUser, rowsOf } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";

const DAY_MS = 86_400_000;
const DAYS = ["2027-01-05", SOME_DAY];
const FOOD = foodWith({ potassiumMg: 900 });
const PERIODS = { log_entries: DAYS, favorites: ["all"], goals: ["all"] };

const valueOf = (row) => (row.deletedAt ? "deleted" : (row.amount ?? row.potassiumMg ?? "starred"));

/** Knows nothing of outboxes, revs or requests: of all saved versions of a row, one of the latest must win. */
class Model {
  latest = new Map();

  note(key, stamp, value) {
    const known = this.latest.get(key);
    if (!known || stamp > known.stamp) this.latest.set(key, { stamp, values: [value] });
    else if (stamp === known.stamp) known.values.push(value);
  }
}

async function rowsOn({ store }, table) {
  await store.confirmed.load(table, PERIODS[table]);
  return PERIODS[table].flatMap((period) => [...store.rowsById(table, period).values()]);
}

async function makeChange(phone, model, { action, pick }, amount) {
  const table = { star: "favorites", unstar: "favorites", goals: "goals" }[action] ?? "log_entries";
  const shown = await rowsOn(phone, table);
  const live = sortBy(
    shown.filter(({ deletedAt }) => !deletedAt),
    [({ createdAt }) => -Date.parse(createdAt)],
  );
  const [day, entry] = [DAYS[pick % 2], live[pick % 2] ?? live[0]];
  const favorite = () => ({ id: `food ${pick % 2}`, refType: "food", refId: `food ${pick % 2}` });
  const row = {
    log: () => entryOf(FOOD, amount, { date: day }),
    edit: () => entry && withQuantity(entry, { amount, unit: GRAM }),
    delete: () => entry,
    star: favorite,
    unstar: favorite,
    goals: () => datedGoals(day, { ...DEFAULT_GOALS, potassiumMg: amount }),
  }[action]();
  if (!row) return;

  const isDeletion = action === "delete" || action === "unstar";
  await (isDeletion ? phone.store.remove(table, row) : phone.store.save(table, row));
  const replaced = shown.find(({ id }) => id === row.id);
  const stamp = Math.max(phone.time, replaced ? Date.parse(replaced.updatedAt) + 1 : 0);
  model.note(`${table}/${row.id}`, stamp, valueOf({ ...row, deletedAt: isDeletion }));
}

async function syncWith(phone, { mishap, at }, inFlight, edit) {
  const { network } = phone;
  const strike =
    {
      none: ONLINE,
      kill: ONLINE,
      replyLost: (send) => send().then(OFFLINE),
      // The request is still on its way, and can reach the server after later ones.
      timeout: (send) =>
        inFlight.push(send) && Promise.reject(new DOMException("Aborted", "AbortError")),
      editDuring: (send) => send().finally(edit),
    }[mishap] ?? (async () => new Response("<html>Busy</html>", { status: mishap }));
  let requests = 0;
  if (network === ONLINE)
    phone.network = (send) => (requests++ === Math.max(0, at - 2) ? strike(send) : send());
  if (mishap === "kill") phone.writesUntilKill = at;
  await phone.sync();
  phone.network = network;
  if (mishap === "kill") await phone.relaunch();
}

async function stateOf(readTable) {
  const state = {};
  for (const table of Object.keys(PERIODS)) {
    for (const row of await readTable(table)) state[`${table}/${row.id}`] = valueOf(row);
  }
  return state;
}

/** Plays one schedule on a new account, reconnects every phone, and expects all to agree. */
export async function play({ clockDaysOff, steps }) {
  const user = await newUser();
  const phones = await Promise.all(clockDaysOff.map(() => Phone.of(user)));
  phones.forEach((phone, index) => (phone.time += clockDaysOff[index] * DAY_MS));
  const [model, inFlight] = [new Model(), []];

  for (const [index, step] of steps.entries()) {
    for (const each of phones) each.time += 1000;
    const phone = phones[step.phone % phones.length];
    // Each change writes an amount of its own, so that the winner can be told from the rest.
    const change = () => makeChange(phone, model, step.change ?? step, 100 + index);
    if (step.kind === "change") await change();
    if (step.kind === "sync") await syncWith(phone, step, inFlight, change);
    if (step.kind === "signal") phone.network = phone.network === ONLINE ? OFFLINE : ONLINE;
    if (step.kind === "relaunch") await phone.relaunch();
    if (step.kind === "lateDelivery") await inFlight.shift()?.();
  }

  for (const phone of phones) phone.network = ONLINE;
  await Promise.all(phones.map((phone) => phone.sync()));
  for (const send of inFlight) await send();
  for (const phone of phones) await phone.sync();

  const server = await stateOf(async (table) => (await rowsOf(table, user.id)).map(fromColumns));
  expect(Object.keys(server).sort()).toEqual([...model.latest.keys()].sort());
  for (const [key, { values }] of model.latest) expect(values).toContain(server[key]);
  for (const phone of phones) {
    await phone.relaunch();
    expect(phone.store.outbox.all()).toEqual([]);
    expect(await stateOf((table) => rowsOn(phone, table))).toEqual(server);
  }
}
