import { readFileSync } from "node:fs";
import { DEFAULT_PREFERENCES } from "@/data/account/preferences";
import { Catalog } from "@/data/catalog/catalog";
import { totalsOf } from "@/domain/diary/entry";
import { goalsOn, isToReach } from "@/domain/goals/goals";
import { newUser, rowsOf, sql } from "@testing/backend";
import { SOME_DAY } from "@testing/builders";
import { storageOver } from "@testing/memoryDisk";
import { Phone } from "@testing/phone";
import { migrateTestDatabase, startTestEmulator } from "../../scripts/lib/testEmulator";

// These files are what users of format 1 have stored. Never edit them: add a migration instead.
const fixture = (name) => readFileSync(`supabase/tests/fixtures/${name}`, "utf8");
const LAST_MIGRATION_OF_FORMAT_1 = 20270106233400;
const FIXTURE_USER = "00000000-0000-4000-8000-000000000001";

const YESTERDAY = "2027-01-05";
const PREFERENCES = { ...DEFAULT_PREFERENCES, mineralUnit: "g", notifies: false };

const phoneOfFormat1 = (userId = FIXTURE_USER) =>
  new Phone(
    new Map(
      Object.entries(JSON.parse(fixture("device-store-v1.json").replaceAll(FIXTURE_USER, userId))),
    ),
  );

async function expectSyncedRows(phone) {
  const { account, goals, ownFoods, favorites } = phone.account;
  const entries = await phone.entries();
  expect(
    entries.map(({ refType, amount, unit, adjusted }) => [refType, amount, unit, adjusted]),
  ).toEqual([
    ["food", 10, "g", false],
    ["food", 150, "mL", false],
    ["meal", 1, "serving", true],
    ["food", 1.5, "serving", false],
    ["meal", 1, "serving", false],
    ["fluid", 250, "mL", false],
  ]);
  expect(totalsOf(entries)).toMatchObject({
    sodiumMg: { known: expect.closeTo(317.58) },
    potassiumMg: { known: expect.closeTo(2184.68), coverage: "full" },
    phosphorusMg: { coverage: "partial" },
    waterMl: { known: expect.closeTo(779.85) },
  });
  expect(await phone.entries("2027-01-07")).toMatchObject([{ amount: 300 }]);
  expect([YESTERDAY, SOME_DAY].map((day) => goalsOn(goals.history(), day))).toMatchObject([
    { potassiumMg: 2000 },
    { potassiumMg: 1000, proteinG: 52.5 },
  ]);
  for (const key of ["kcal", "proteinG"])
    expect(isToReach(goalsOn(goals.history(), SOME_DAY), key)).toBe(false);
  const { components } = ownFoods.all().at(-1);
  expect(components.map(({ unit }) => unit?.kind)).toEqual(["serving", "mL", undefined, undefined]);
  expect(ownFoods.foodsById().get(components[2].foodId).deletedAt).not.toBeNull();
  expect(favorites.starredIds()).toContain("fndds-58403040");
  expect([account.unreadable(), account.plan().premium, phone.errors]).toEqual([null, true, []]);
}

async function expectUnsentChanges(phone) {
  const { goals, ownFoods, favorites } = phone.account;
  const amounts = (await phone.entries(YESTERDAY)).map(({ amount }) => amount);
  expect(new Set(amounts)).toEqual(new Set([250, 40, 86]));
  expect(goalsOn(goals.history(), SOME_DAY).waterMl).toBe(700);
  expect(ownFoods.all().at(-1).name).toBe("Test supper");
  expect(favorites.starredIds().size).toBe(3);
}

async function expectWholePhone(phone) {
  await expectSyncedRows(phone);
  await expectUnsentChanges(phone);
  const { account, alerts } = phone.account;
  expect(account.preferences).toEqual(PREFERENCES);
  expect(account.refusedChanges()).toMatchObject([{ name: "test jam" }]);
  await alerts.reviewAfterPull();
  expect(alerts.banner).toMatchObject([{ nutrient: "potassiumMg" }, { nutrient: "waterMl" }]);
  expect(phone.crossings).toEqual([]);
}

describe("a device store of format 1", () => {
  it("opens whole after a kill at any write of its migration", async () => {
    let writes = 0;
    for (let wasKilled = true; wasKilled; writes++) {
      const phone = phoneOfFormat1();
      phone.writesUntilKill = writes;
      await phone.session.resume();
      wasKilled = phone.writesUntilKill < 0;
      await phone.relaunch();
      await expectWholePhone(phone);
      expect(phone.disk.has("v1/device/preferences")).toBe(false);
    }
    expect(writes).toBeGreaterThan(2);
  });

  it("opens whole on a full disk, and keeps what is changed once there is room", async () => {
    const phone = phoneOfFormat1();
    phone.isDiskFull = true;
    await phone.relaunch();
    await expectWholePhone(phone);
    phone.isDiskFull = false;
    await phone.account.account.changePreferences({ notifies: true });
    await phone.relaunch();
    expect(phone.account.account.preferences).toEqual({ ...PREFERENCES, notifies: true });
  });

  it("gives the next user none of the preferences of one who signed out", async () => {
    const phone = phoneOfFormat1();
    for (const key of ["v1/device/identity", "v1/session"]) phone.disk.delete(key);
    await phone.relaunch();
    await phone.signIn(await newUser());
    await phone.relaunch();
    expect(phone.account.account.preferences).toEqual(DEFAULT_PREFERENCES);
  });

  it("launches without reading any other day", async () => {
    const phone = phoneOfFormat1();
    const reads = jest.spyOn(phone.disk, "get");
    await phone.relaunch();
    const days = reads.mock.calls.flatMap(([key]) => /rows\/\w+\/([\d-]+)$/.exec(key)?.[1] ?? []);
    expect(new Set(days)).toEqual(new Set([SOME_DAY]));
  });

  it("keeps its session", async () => {
    const { data } = await phoneOfFormat1().session.client.auth.getSession();
    expect(data.session.user.id).toBe(FIXTURE_USER);
  });

  it("keeps its catalog", async () => {
    const catalog = new Catalog(storageOver(phoneOfFormat1().disk), () => undefined);
    await catalog.open();
    expect(catalog.foods.get("sr-11674")).toMatchObject({
      fdcId: 170093,
      per100: { potassiumMg: 535 },
    });
    expect([catalog.foods.size, catalog.meals.size]).toEqual([10, 1]);
  });
});

describe("a database of format 1", () => {
  afterAll(() => startTestEmulator());

  it("opens after every later migration, with no stamp in the future, and takes its phone's unsent changes", async () => {
    await startTestEmulator(LAST_MIGRATION_OF_FORMAT_1);
    const user = await newUser();
    await sql(
      `delete from public.users; set session_replication_role = replica;
      ${fixture("database-v1.sql").replaceAll(FIXTURE_USER, user.id)}
      select setval('private.rev', 1000);
      update public.favorites set updated_at = now() + interval '5 years'`,
    );
    migrateTestDatabase();
    await expectSyncedRows(await Phone.of(user));
    const stamps = (await rowsOf("favorites", user.id)).map((row) => row.updated_at);
    expect(Math.max(...stamps)).toBeLessThanOrEqual(Date.now());

    const upgraded = phoneOfFormat1(user.id);
    await upgraded.signIn(user);
    await upgraded.sync();
    await expectWholePhone(upgraded);
    await expectUnsentChanges(await Phone.of(user));
  });
});
