import { range } from "es-toolkit";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { OFFLINE, Phone } from "@testing/phone";

const potassium = (potassiumMg, date = SOME_DAY) =>
  entryOf(foodWith({ potassiumMg }), 100, { date, createdAt: new Date(phone.time).toISOString() });
let user, phone;

beforeEach(async () => {
  user = await newUser();
  await seed(user, "goals", [datedGoals("2027-01-01", DEFAULT_GOALS)]);
  phone = await Phone.of(user);
});

it("fires once past the goal, and again only after the total has been back under", async () => {
  const [atGoal, extra] = [potassium(2000), potassium(1)];
  await phone.log(atGoal);
  expect(phone.crossings).toEqual([]);
  await phone.log(extra);
  await phone.relaunch();
  await phone.log(potassium(1));
  await phone.sync();
  expect([phone.crossings.length, phone.account.alerts.banner.length]).toEqual([1, 1]);
  expect(await rowsOf("alerts_sent", user.id)).toMatchObject([
    { nutrient: "potassiumMg", deleted_at: null },
  ]);

  await phone.store.remove("log_entries", atGoal);
  await phone.sync();
  expect(phone.account.alerts.banner).toEqual([]);
  expect((await rowsOf("alerts_sent", user.id))[0].deleted_at).not.toBeNull();
  await phone.log(atGoal);
  expect(phone.crossings).toHaveLength(2);
});

it("lists all the nutrients that one food crosses in one alert", async () => {
  await phone.log(entryOf(foodWith({ sodiumMg: 2500, phosphorusMg: 900 }), 100));
  expect(phone.crossings).toMatchObject([{ nutrients: ["sodiumMg", "phosphorusMg"] }]);
});

it("reaches the patient for today, though the caregiver saw it first, and not for days long past", async () => {
  const caregiver = await Phone.of(user);
  await caregiver.log(potassium(2500));
  await caregiver.log(potassium(2500, "2027-01-04"));
  await caregiver.account.alerts.dismiss();
  await caregiver.sync();
  await phone.sync();
  expect(caregiver.crossings).toHaveLength(2);
  expect(phone.crossings).toMatchObject([{ day: SOME_DAY }]);
});

it("lets a new alert replace those of older days, but never today's or yesterday's", async () => {
  for (const day of ["2027-01-04", SOME_DAY, "2027-01-05", "2027-01-03"])
    await phone.log(potassium(2500, day));
  expect(phone.account.alerts.banner).toMatchObject([
    { date: SOME_DAY },
    { date: "2027-01-05" },
    { date: "2027-01-03" },
  ]);
});

it("tells a phone that opens at 7 am of last night's crossing, beside this morning's, once", async () => {
  const caregiver = await Phone.of(user);
  await phone.log(potassium(2500));
  phone.time = caregiver.time = Date.parse("2027-01-07T07:00");
  await phone.log(potassium(2500, "2027-01-07"));
  await phone.sync();
  await caregiver.sync();
  expect(caregiver.account.alerts.banner).toMatchObject([
    { date: "2027-01-07", wasPlanned: false },
    { date: SOME_DAY, wasPlanned: false },
  ]);
  await caregiver.account.alerts.dismiss();
  await caregiver.sync();
  expect([caregiver.crossings.length, caregiver.account.alerts.banner]).toEqual([2, []]);
});

it("raises nothing from a pull that broke off", async () => {
  await seed(
    user,
    "log_entries",
    range(20).map(() => potassium(200)),
  );
  let requests = 0;
  phone.network = (send) => (requests++ === 1 ? OFFLINE() : send());
  await phone.sync();
  expect([(await phone.entries()).length, phone.crossings]).toEqual([16, []]);
  await phone.sync();
  expect(phone.crossings).toHaveLength(1);
});

it("waits for a planned day to become today, and says that the food was planned", async () => {
  await phone.log(potassium(2500, "2027-01-07"));
  expect(phone.crossings).toEqual([]);
  phone.time += 86_400_000;
  await phone.sync();
  await phone.relaunch();
  expect(phone.crossings).toMatchObject([{ day: "2027-01-07", wasPlanned: true }]);
  expect(phone.account.alerts.banner).toMatchObject([{ wasPlanned: true }]);
});

it("does not blame the plan when food eaten on the day crosses the goal", async () => {
  await phone.log(potassium(1500, "2027-01-07"));
  phone.time += 86_400_000;
  await phone.log(potassium(600, "2027-01-07"));
  expect(phone.crossings).toMatchObject([{ wasPlanned: false }]);
});
