import { ROW_SCHEMAS } from "@/data/store/tables";
import { datedGoals, DEFAULT_GOALS, goalsOn } from "@/domain/goals/goals";
import { newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, mealOf, SOME_DAY } from "@testing/builders";
import { plant } from "@testing/laterRelease";
import { Phone } from "@testing/phone";

const food = foodWith({ potassiumMg: 400 });
const unreadable = (entry) => ({ ...entry, parts: [{ ...entry.parts[0], source: "label" }] });
const counts = async (phone) => [
  (await phone.entries()).length,
  phone.account.diary.unreadableCount(SOME_DAY),
];
let user;

/** Stands for a release that cannot read a table's rows. Restoring it is the upgrade. */
const earlierRelease = (table) =>
  jest.spyOn(ROW_SCHEMAS[table], "safeParse").mockReturnValue({ success: false });

beforeEach(async () => (user = await newUser()));
afterEach(() => jest.restoreAllMocks());

it("lets a new phone in and syncs the rest, until readable versions or deletions follow", async () => {
  const [mended, deleted] = [entryOf(food, 100), entryOf(food, 100)];
  await plant(user, "log_entries", [unreadable(mended), entryOf(food, 50), unreadable(deleted)]);
  await plant(user, "foods", [foodWith({}, { portions: [{}] }), foodWith({})]);
  await plant(user, "meals", [mealOf([[food, 10]], { portions: [{}] })]);
  const phone = await Phone.of(user);
  expect([phone.account.sync.outcome, phone.errors]).toEqual(["synced", []]);
  await phone.relaunch();
  const { ownFoods, account } = phone.account;
  expect(await counts(phone)).toEqual([1, 2]);
  expect([ownFoods.all().length, ownFoods.unreadableCount(), account.unreadable()]).toEqual([
    1,
    2,
    null,
  ]);

  await seed(user, "log_entries", [mended]);
  await plant(user, "log_entries", [{ ...unreadable(deleted), deletedAt: new Date() }]);
  await phone.sync();
  expect(await counts(phone)).toEqual([2, 0]);
});

it("reads what it kept aside, pulled or unsent, after an upgrade and without the server", async () => {
  const phone = await Phone.of(user);
  await phone.log(entryOf(food, 50));
  await seed(user, "log_entries", [entryOf(food, 100)]);
  const release = earlierRelease("log_entries");
  await phone.relaunch();
  await phone.sync();
  expect([await counts(phone), phone.account.account.unreadable()]).toEqual([[0, 2], "change"]);
  await phone.account.account.acknowledgeUnreadable();
  await phone.relaunch();
  expect(phone.account.account.unreadable()).toBeNull();

  release.mockRestore();
  await phone.relaunch();
  expect(await counts(phone)).toEqual([2, 0]);
  await phone.sync();
  expect(await rowsOf("log_entries", user.id)).toHaveLength(2);
});

it("keeps the day's other entries when one is damaged on a full disk, and fetches it again", async () => {
  await seed(user, "log_entries", [entryOf(food, 100), entryOf(food, 50)]);
  const phone = await Phone.of(user);
  const key = `v1/user/${user.id}/rows/log_entries/${SOME_DAY}`;
  phone.disk.set(key, phone.disk.get(key).replace('"unit":"g"', '"unit":"oz"'));
  phone.isDiskFull = true;
  await phone.relaunch();
  expect(await counts(phone)).toEqual([1, 1]);
  phone.isDiskFull = false;
  await phone.relaunch();
  await phone.sync();
  expect(await counts(phone)).toEqual([2, 0]);
});

it("neither withdraws an alert nor overwrites an entry that has become unreadable", async () => {
  const entry = entryOf(food, 600);
  await seed(user, "goals", [datedGoals(SOME_DAY, DEFAULT_GOALS)]);
  await seed(user, "log_entries", [entry]);
  const phone = await Phone.of(user);
  await plant(user, "log_entries", [unreadable(entry)]);
  await phone.revise(entry, { mealSlot: "lunch" });
  await phone.sync();
  expect([await counts(phone), phone.account.alerts.banner.length]).toEqual([[0, 1], 1]);
  expect(phone.account.account.overruledChanges()).toHaveLength(1);
});

it("never onboards over goals it cannot read, and uses what it can of them", async () => {
  await plant(user, "goals", [datedGoals("infinity", { ...DEFAULT_GOALS, potassiumMg: 1200 })]);
  const phone = await Phone.of(user);
  const { account, goals } = phone.account;
  expect([account.isNew(), goals.areSet(), goals.areInDoubt(SOME_DAY)]).toEqual([
    false,
    true,
    true,
  ]);
  phone.time = Date.now();
  await goals.change({ waterMl: 1000 });
  await phone.sync();
  expect(goalsOn(goals.history(), "2099-01-01")).toMatchObject({
    potassiumMg: 1200,
    waterMl: 1000,
  });
  expect(goals.areInDoubt("2099-01-01")).toBe(false);
});

it("doubts only the days that unreadable goals cover", async () => {
  const goalsFrom = (...days) =>
    seed(
      user,
      "goals",
      days.map((day) => datedGoals(day, DEFAULT_GOALS)),
    );
  await goalsFrom("2027-01-01", "2027-01-05");
  const phone = await Phone.of(user);
  await goalsFrom("2027-01-03");
  earlierRelease("goals");
  await phone.sync();
  const days = ["2027-01-02", "2027-01-03", "2027-01-04", "2027-01-05"];
  expect(days.map((day) => phone.account.goals.areInDoubt(day))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
