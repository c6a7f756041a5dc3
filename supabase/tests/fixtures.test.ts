import { readFileSync } from "node:fs";
import { Catalog } from "@/data/catalog/catalog";
import { totalsOf } from "@/domain/diary/entry";
import { goalsOn } from "@/domain/goals/goals";
import { newUser, sql } from "@testing/backend";
import { SOME_DAY } from "@testing/builders";
import { storageOver } from "@testing/memoryDisk";
import { Phone } from "@testing/phone";
import { migrateTestDatabase, startTestEmulator } from "../../scripts/lib/testEmulator";

// These files are what users of format 1 have stored. Never edit them: add a migration instead.
const fixture = (name) => readFileSync(`supabase/tests/fixtures/${name}`, "utf8");
const LAST_MIGRATION_OF_FORMAT_1 = 20270106233400;
const FIXTURE_USER = "00000000-0000-4000-8000-000000000001";

async function expectWholeAccount(phone) {
  const { store } = phone;
  const entries = await phone.entries();
  expect(entries.map(({ refType, adjusted }) => [refType, adjusted])).toEqual([
    ["food", false],
    ["meal", true],
    ["meal", false],
    ["fluid", false],
  ]);
  expect(totalsOf(entries)).toMatchObject({
    potassiumMg: { known: expect.closeTo(1239, 0), coverage: "full" },
    phosphorusMg: { coverage: "partial" },
    waterMl: { known: expect.closeTo(555, 0) },
  });
  expect(
    ["2027-01-05", SOME_DAY].map((day) => goalsOn(store.rows("goals"), day).potassiumMg),
  ).toEqual([2000, 1000]);
  expect([store.rows("foods").length, store.rowsById("foods").size]).toEqual([1, 2]);
  expect([
    store.rows("meals").length,
    store.rows("favorites").length,
    store.rows("alerts_sent", SOME_DAY).length,
  ]).toEqual([1, 1, 1]);
  expect(store.progress).toMatchObject({ unreadable: null, plan: { premium: true } });
}

it("opens a device store of format 1, with its unsent entry, its banner and its catalog", async () => {
  const phone = new Phone(new Map(Object.entries(JSON.parse(fixture("device-store-v1.json")))));
  await phone.relaunch();
  await expectWholeAccount(phone);
  expect(await phone.entries("2027-01-05")).toMatchObject([{ amount: 86, syncState: "pending" }]);
  expect(phone.account.alerts.banner).toMatchObject([{ nutrient: "potassiumMg" }]);

  const catalog = new Catalog(storageOver(phone.disk), () => undefined);
  await catalog.open();
  expect(catalog.foods.get("sr-11674")).toMatchObject({
    fdcId: 170093,
    per100: { potassiumMg: 535 },
  });
  expect(catalog.meals.size).toBe(1);
});

describe("a database of format 1", () => {
  afterAll(() => startTestEmulator());

  it("opens after every later migration", async () => {
    await startTestEmulator(LAST_MIGRATION_OF_FORMAT_1);
    const user = await newUser();
    await sql(
      `delete from public.users; ${fixture("database-v1.sql").replaceAll(FIXTURE_USER, user.id)}`,
    );
    migrateTestDatabase();
    await expectWholeAccount(await Phone.of(user));
  });
});
