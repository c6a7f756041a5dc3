import { range } from "es-toolkit";
import { TABLES } from "@/data/store/tables";
import { newUser, rowsOf, seed } from "@testing/backend";
import { backUp } from "@testing/backups";
import { entryOf, foodWith, mealOf } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { putOnLink } from "@testing/slowLink";

const LONG_AGO = "2026-03-01";
const anEntry = (grams, fields) => entryOf(foodWith({ potassiumMg: 100 }), grams, fields);
const amountsOn = async (phone) =>
  (await phone.entries()).map(({ amount }) => amount).toSorted((one, other) => one - other);
const copyOn = ({ disk }) => [...disk.keys()].filter((key) => key.includes("/rows/"));
let user, patient, caregiver, old, restore;

async function syncBoth() {
  for (const phone of [caregiver, patient, caregiver]) await phone.sync();
}

async function expectEverywhere(amounts) {
  await syncBoth();
  for (const phone of [patient, caregiver, await Phone.of(user)]) {
    const { account } = phone.account;
    expect(await amountsOn(phone)).toEqual(amounts);
    expect([phone.store.outbox.all(), account.overruledChanges(), phone.errors]).toEqual([
      [],
      [],
      [],
    ]);
  }
}

async function loseAnEntry(grams) {
  await patient.log(anEntry(grams));
  await patient.sync();
  await restore();
}

beforeEach(async () => {
  [user, old] = [await newUser(), anEntry(1)];
  await seed(user, "log_entries", [old]);
  [patient, caregiver] = await Promise.all([Phone.of(user), Phone.of(user)]);
  restore = await backUp(user.id);
});

it("sends back the lost rows of every table and day, and only those", async () => {
  const food = foodWith({});
  await patient.account.goals.change({ potassiumMg: 100 });
  await patient.store.save("foods", food);
  await patient.store.save("meals", mealOf([[food, 10]]));
  await patient.account.favorites.setStarred({ id: food.id, refType: "food" }, true);
  await patient.log(anEntry(500, { date: LONG_AGO }));
  await patient.sync();
  const everyRow = async () =>
    (await Promise.all(TABLES.map((table) => rowsOf(table, user.id)))).map(
      (rows) => new Set(rows.map((row) => (row.id === old.id ? row : { ...row, rev: 0 }))),
    );
  const before = await everyRow();
  expect(before.map(({ size }) => size)).toEqual([1, 1, 1, 2, 1, 1]);

  await restore();
  await patient.relaunch();
  const sent = [];
  patient.network = (send, _, { body }) => sent.push(body) && send();
  await patient.sync();
  expect(await everyRow()).toEqual(before);
  expect(sent.join()).not.toContain(old.id);
});

it("is noticed after more writes than were lost, the last row's own among them", async () => {
  await patient.log(anEntry(2));
  await patient.revise(old, 3);
  await patient.sync();
  await restore();
  caregiver.time += 1000;
  for (const grams of range(4, 9)) {
    await caregiver.revise(old, grams);
    await caregiver.sync();
  }
  await expectEverywhere([2, 8]);
});

it("is noticed by a phone that pushed before it and pushes after it, with no pull between", async () => {
  patient.network = (send, url) => (url.includes("pull_changes") ? OFFLINE() : send());
  await loseAnEntry(2);
  patient.network = ONLINE;
  await patient.relaunch();
  await patient.log(anEntry(3));
  await expectEverywhere([1, 2, 3]);
});

it("keeps a deletion that was lost, against a phone that sends back the row", async () => {
  await patient.revise(old, 2);
  await syncBoth();
  await patient.revise(old, null);
  await patient.sync();
  await restore();
  await expectEverywhere([]);
});

it("lets an edit of a lost version stand", async () => {
  await patient.revise(old, 2);
  await syncBoth();
  await restore();
  await patient.revise(old, 3);
  await patient.sync();
  expect(await patient.entries()).toMatchObject([{ amount: 3, syncState: "synced" }]);
  await expectEverywhere([3]);
});

it.each(range(4))("loses nothing to a kill %d writes into sending back", async (writes) => {
  await loseAnEntry(2);
  patient.writesUntilKill = writes;
  await patient.sync();
  await patient.relaunch();
  await patient.sync();
  expect(await rowsOf("log_entries", user.id)).toHaveLength(2);
});

it("is not suspected when another phone replaces the last row, and costs no request", async () => {
  await caregiver.revise(old, 2);
  await caregiver.sync();
  const traffic = putOnLink(patient, Infinity);
  await patient.sync();
  expect([traffic.requests, await amountsOn(patient)]).toEqual([1, [2]]);
});

describe("signing out before the phone has noticed", () => {
  it("first sends back what was lost", async () => {
    await loseAnEntry(2);
    expect(await patient.account.account.sendUnsent()).toBe(0);
    await patient.session.signOut();
    expect([copyOn(patient), (await rowsOf("log_entries", user.id)).length]).toEqual([[], 2]);
  });

  it.each([
    ["online", () => patient.session.signOut()],
    ["offline", () => Object.assign(patient, { network: OFFLINE }).session.signOut()],
    [
      "by force, as the restored server does not know the session",
      () => patient.expireToken({ refresh_token: "lost" }) ?? patient.sync(),
    ],
  ])("%s keeps the only copy", async (_, signOut) => {
    await loseAnEntry(2);
    await signOut();
    patient.network = ONLINE;
    await patient.relaunch();
    expect(patient.session.account).toBeNull();
    await patient.signIn(user);
    await expectEverywhere([1, 2]);
  });
});
