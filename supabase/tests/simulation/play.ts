import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { columnsFor, newUser } from "@testing/backend";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { damageStoredRow, LAST_GOALS_DAY, makeChange, writeUnreadableRow } from "./changes";
import { Model } from "./model";
import { DAYS, phoneState, serverState } from "./rows";

const HOUR_MS = 3_600_000;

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

async function expectAgreement({ user, model }, phones) {
  const server = await serverState(user);
  expect(model.faultsIn(server)).toEqual([]);
  const unknown = Object.keys(server).filter((key) => !model.changes.has(key));
  expect(unknown.filter((key) => !key.startsWith("goals"))).toEqual([]);
  for (const phone of phones) {
    await phone.relaunch();
    expect([phone.store.outbox.all(), phone.errors]).toEqual([[], []]);
    expect(await phoneState(phone)).toEqual(server);
  }
}

/** Plays one schedule on a new account, reconnects every phone, and expects all to agree. */
export async function play({ clockHoursOff, steps }) {
  const user = await newUser();
  const goals = { ...datedGoals(LAST_GOALS_DAY, DEFAULT_GOALS), updatedAt: new Date(0) };
  await user.client
    .from("goals")
    .insert(columnsFor(user.id, "goals", goals))
    .throwOnError();
  const phones = await Promise.all(clockHoursOff.map(() => Phone.of(user)));
  // A step takes a second here, which must not carry a right clock past the server's.
  let rightTime = Date.now() - HOUR_MS;
  phones.forEach((phone, index) => (phone.time = rightTime + clockHoursOff[index] * HOUR_MS));
  const [world, inFlight] = [{ user, model: new Model() }, []];

  for (const [index, step] of steps.entries()) {
    rightTime += 1000;
    for (const each of phones) each.time += 1000;
    const phone = phones[step.phone % phones.length];
    const change = (how) => makeChange(world, phone, how, 100 + index);
    await {
      change: () => change(step),
      sync: () => syncWith(phone, step, inFlight, () => change({ ...step.change, link: "later" })),
      signal: () => (phone.network = phone.network === ONLINE ? OFFLINE : ONLINE),
      relaunch: () => phone.relaunch(),
      lateDelivery: () => inFlight.shift()?.(),
      correctClock: () => (phone.time = rightTime),
      unreadableRow: () => writeUnreadableRow(world, step.pick),
      damagedRow: () => damageStoredRow(world, phone, step.pick),
    }[step.kind]();
  }

  for (const phone of phones) {
    phone.network = ONLINE;
    await phone.account.diary.load(DAYS);
  }
  await Promise.all(phones.map((phone) => phone.sync()));
  for (const send of inFlight) await send();
  for (const phone of phones) await phone.sync();
  await expectAgreement(world, phones);
}
