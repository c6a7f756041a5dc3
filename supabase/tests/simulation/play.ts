import { range } from "es-toolkit";
import { backUp } from "@testing/backups";
import { OFFLINE, ONLINE } from "@testing/phone";
import { putOnLink, syncUntilDone } from "@testing/slowLink";
import { withAccount } from "./accounts";
import { damageStoredRow, makeChange, writeUnreadableRow } from "./changes";
import { Model } from "./model";
import { DAYS, phoneState, serverState } from "./rows";

const HOUR_MS = 3_600_000;
/** From about two rows a request to about ten. */
const SLOW_KILOBITS = [4, 6, 10];
const BACKLOG = 6;
const MOST_SYNCS = 12;

async function syncWith({ inFlight, unaware }, phone, { mishap, at }, edit) {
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
  phone.network = (send, ...request) =>
    network(() => (requests++ === Math.max(0, at - 2) ? strike(send) : send()), ...request);
  if (mishap === "kill") phone.writesUntilKill = at;
  await phone.sync();
  phone.network = network;
  if (phone.account.sync.outcome === "synced") unaware.delete(phone);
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

/** To one of the backups that the database has passed through. No request outlives it. */
async function restore(world, phones, pick) {
  world.backups.length = 1 + (pick % world.backups.length);
  await world.backups.at(-1)();
  world.inFlight.length = 0;
  world.unaware = new Set(phones);
  for (const sendAgain of world.unreadableWrites) await sendAgain();
}

async function playOn({ user, newPhone, restoreToStart }, { clockHoursOff, disaster, steps }) {
  const phones = await Promise.all(clockHoursOff.map(newPhone));
  // A step takes a second here, which must not carry a right clock past the server's.
  let rightTime = Date.now() - HOUR_MS;
  phones.forEach((phone, index) => (phone.time = rightTime + clockHoursOff[index] * HOUR_MS));
  const world = {
    user,
    model: new Model(),
    inFlight: [],
    backups: [restoreToStart],
    /** Phones that have not synced since the last restore. */
    unaware: new Set(),
    unreadableWrites: [],
  };

  for (const [index, step] of steps.entries()) {
    rightTime += 1000;
    for (const each of phones) each.time += 1000;
    const phone = phones[step.phone % phones.length];
    const change = (how) => makeChange(world, phone, how, 100 + index);
    await {
      change: () => change(step),
      sync: () => syncWith(world, phone, step, () => change({ ...step.change, link: "later" })),
      signal: () => (phone.network = phone.network === ONLINE ? OFFLINE : ONLINE),
      relaunch: () => phone.relaunch(),
      lateDelivery: () => world.inFlight.shift()?.(),
      correctClock: () => (phone.time = rightTime),
      unreadableRow: () => writeUnreadableRow(world, step.pick),
      slowLink: () => putOnLink(phone, SLOW_KILOBITS[step.pick % SLOW_KILOBITS.length]),
      async backlog() {
        for (const pick of range(BACKLOG)) await change({ action: "log", pick, link: "later" });
      },
      backup: async () => disaster === "restore" && world.backups.push(await backUp(user.id)),
      restore: () => restore(world, phones, step.pick),
      damagedRow: () => damageStoredRow(world, phone, step.pick),
    }[step.kind === "disaster" ? disaster : step.kind]();
  }

  for (const phone of phones) {
    if (phone.network === OFFLINE) phone.network = ONLINE;
    await phone.account.diary.load(DAYS);
  }
  await Promise.all(phones.map((phone) => syncUntilDone(phone, MOST_SYNCS)));
  for (const send of world.inFlight) await send();
  for (const phone of phones) await syncUntilDone(phone, MOST_SYNCS);
  await expectAgreement(world, phones);
}

/** Plays one schedule, reconnects every phone, and expects all to agree. A slow link stays slow. */
export const play = (schedule) => withAccount((account) => playOn(account, schedule));
