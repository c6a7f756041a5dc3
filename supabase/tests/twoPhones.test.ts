import { range } from "es-toolkit";
import { daysEnding } from "@/domain/diary/days";
import { withQuantity } from "@/domain/diary/entry";
import { GRAM } from "@/domain/units/quantity";
import { newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";

const food = foodWith({ potassiumMg: 400 });
let user, patient, caregiver;

beforeEach(async () => {
  user = await newUser();
  [patient, caregiver] = await Promise.all([Phone.of(user), Phone.of(user)]);
});

async function syncBoth() {
  for (const phone of [patient, caregiver, patient]) await phone.sync();
}

it("lets an edit win over the version it replaces, from a phone a day behind", async () => {
  await patient.log(entryOf(food, 100));
  await syncBoth();
  caregiver.time -= 86_400_000;
  await caregiver.log(withQuantity((await caregiver.entries())[0], { amount: 50, unit: GRAM }));
  await syncBoth();
  expect(await patient.entries()).toMatchObject([{ amount: 50 }]);
});

it("takes overlapping pushes from both at once, in any order of rows", async () => {
  const favorites = range(30).map((index) => ({
    id: `food ${index}`,
    refType: "food",
    refId: `food ${index}`,
  }));
  for (const favorite of favorites) await patient.store.save("favorites", favorite);
  caregiver.time += 1000;
  for (const favorite of favorites.toReversed())
    await caregiver.store.remove("favorites", favorite);
  await Promise.all([patient.sync(), caregiver.sync()]);
  expect([patient.account.sync.outcome, caregiver.account.sync.outcome]).toEqual([
    "synced",
    "synced",
  ]);
  await patient.sync();
  expect(patient.store.rows("favorites")).toEqual([]);
});

it("gives a reason for a name made on both, syncs the rest, and takes the food once renamed", async () => {
  const twin = foodWith({}, { name: "broth" });
  await patient.store.save("foods", foodWith({}, { name: "Broth" }));
  for (const each of [twin, foodWith({})]) await caregiver.store.save("foods", each);
  await caregiver.log(entryOf(twin, 100));
  await syncBoth();
  expect(caregiver.store.outbox.all()).toMatchObject([
    { row: { id: twin.id }, failure: expect.stringContaining("Rename") },
  ]);
  expect([patient.store.rows("foods").length, (await patient.entries()).length]).toEqual([2, 1]);

  await caregiver.store.save("foods", { ...twin, name: "Chicken broth" });
  await syncBoth();
  expect(patient.store.rows("foods")).toHaveLength(3);
});

it("gives a reason for a twentieth item made on both, and takes it once there is room", async () => {
  const foods = range(19).map(() => foodWith({}));
  await seed(user, "foods", foods);
  for (const phone of [patient, caregiver]) await phone.store.save("foods", foodWith({}));
  await syncBoth();
  await caregiver.relaunch();
  expect(caregiver.store.outbox.all()).toMatchObject([
    { failure: expect.stringContaining("Delete one, or upgrade") },
  ]);

  await caregiver.store.remove("foods", foods[0]);
  await caregiver.sync();
  expect(caregiver.store.outbox.all()).toEqual([]);
});

it("sends a long offline spell, and the phone's stale rows lose", async () => {
  const entries = range(250).map(() => entryOf(food, 1));
  caregiver.time += 1000;
  for (const entry of entries) {
    await patient.store.save("log_entries", entry);
    await caregiver.store.remove("log_entries", entry);
  }
  await caregiver.sync();
  await patient.sync();
  expect([await patient.entries(), patient.store.outbox.all()]).toEqual([[], []]);
  expect(await rowsOf("log_entries", user.id)).toHaveLength(250);
});

it("gives a new phone today first, then all of 4,000 entries across a broken connection", async () => {
  const days = daysEnding(SOME_DAY, 400);
  await seed(
    user,
    "log_entries",
    days.flatMap((date) => range(10).map(() => entryOf(food, 10, { date }))),
  );
  const phone = new Phone();
  await phone.signIn(user);
  let requests = 0;
  phone.network = (send) => (requests++ < 3 ? send() : OFFLINE());
  await phone.sync();
  expect(await phone.entries()).toHaveLength(10);
  expect([phone.store.hasArrived(SOME_DAY), phone.store.hasArrived(days.at(-2))]).toEqual([
    true,
    false,
  ]);

  phone.network = ONLINE;
  await phone.relaunch();
  await phone.sync();
  for (const day of days)
    expect([phone.store.hasArrived(day), (await phone.entries(day)).length]).toEqual([true, 10]);
});
