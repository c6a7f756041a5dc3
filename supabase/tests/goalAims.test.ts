import { omit } from "es-toolkit";
import { shiftDay } from "@/domain/diary/days";
import { datedGoals, DEFAULT_GOALS, goalsOn } from "@/domain/goals/goals";
import { columnsFor, newUser, rowsOf } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { Phone } from "@testing/phone";

const REACH = { proteinAim: "reach" };
let user, a, b;

const withoutAims = (row) => omit(row, ["kcalAim", "proteinAim"]);
const save = (phone, goals) => phone.account.goals.change(goals).then(() => phone.sync());
const goalsOf = (phone, day = SOME_DAY) => goalsOn(phone.account.goals.history(), day);

/** The first release sends whole rows, without the columns that it does not know. */
function saveAsFirstRelease(day, goals, time) {
  const row = withoutAims(datedGoals(day, { ...DEFAULT_GOALS, ...goals }));
  const stamps = { updatedAt: new Date(time), deletedAt: null, rev: 0 };
  return user.client
    .from("goals")
    .upsert([columnsFor(user.id, "goals", { ...row, ...stamps })])
    .throwOnError();
}

beforeEach(async () => {
  user = await newUser();
  await saveAsFirstRelease("2027-01-01", {}, 0);
  [a, b] = await Promise.all([Phone.of(user), Phone.of(user)]);
  b.time += 60_000;
});

it("withdraws today's alert, raises no other, and leaves past days as limits", async () => {
  const steak = () => entryOf(foodWith({ proteinG: 86 }), 100);
  await a.log(steak());
  expect(a.account.alerts.banner).toHaveLength(1);
  await save(a, REACH);
  await a.log(steak());
  await a.sync();
  await b.sync();
  expect([a.account.alerts.banner, a.crossings.length, b.crossings]).toEqual([[], 1, []]);
  expect((await rowsOf("alerts_sent", user.id)).filter((row) => !row.deleted_at)).toEqual([]);
  expect(goalsOf(b)).toEqual({ ...DEFAULT_GOALS, ...REACH });
  expect(goalsOf(b, shiftDay(SOME_DAY, -1))).toEqual(DEFAULT_GOALS);

  await save(b, { proteinAim: "stayUnder" });
  await a.sync();
  expect(a.account.alerts.banner).toMatchObject([{ nutrient: "proteinG" }]);
});

it("keeps each phone's choice, though one had not heard of the other's", async () => {
  await save(a, REACH);
  await b.whileOffline(() => b.account.goals.change({ kcalAim: "reach" }));
  await b.sync();
  expect(goalsOf(b)).toMatchObject({ ...REACH, kcalAim: "reach" });
});

it.each([0, 1])("outlives goals saved by the first release %d days later", async (days) => {
  await save(a, REACH);
  const day = shiftDay(SOME_DAY, days);
  await saveAsFirstRelease(day, { waterMl: 1000 }, b.time);
  await a.sync();
  expect(goalsOf(a, day)).toEqual({ ...DEFAULT_GOALS, ...REACH, waterMl: 1000 });
});

it("reaches a phone that fetched the row before it was upgraded", async () => {
  await save(a, REACH);
  await b.sync();
  const key = `v1/user/${user.id}/rows/goals/all`;
  b.disk.set(key, JSON.stringify(JSON.parse(b.disk.get(key)).map(withoutAims)));
  await b.relaunch();
  await b.sync();
  expect([goalsOf(b).proteinAim, b.errors]).toEqual(["reach", []]);
});
