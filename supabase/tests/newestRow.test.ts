import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, mealOf } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";

const YESTERDAY = "2027-01-05";
let user, a, b, food, entry;

beforeEach(async () => {
  user = await newUser();
  food = foodWith({ potassiumMg: 400 }, { name: "Stew" });
  entry = entryOf(food, 100);
  await seed(user, "goals", [datedGoals("2027-01-01", DEFAULT_GOALS)]);
  await seed(user, "foods", [food]);
  await seed(user, "log_entries", [entry]);
  [a, b] = await Promise.all([Phone.of(user), Phone.of(user)]);
  a.time += 60_000;
});

afterEach(() => expect([...a.errors, ...b.errors]).toEqual([]));

const told = (phone = a) => phone.account.account.overruledChanges();
const onB = (change) => b.revise(entry, change).then(() => b.sync());

async function expectOnBoth(entries, day) {
  for (const phone of [a, b]) {
    await phone.sync();
    expect(await phone.entries(day)).toMatchObject(entries);
    expect(phone.store.outbox.all()).toEqual([]);
  }
}

describe("a phone that is online, but has not pulled since the other's change", () => {
  it("writes nothing for an untouched form", async () => {
    await onB(600);
    await a.revise(entry, 100);
    await a.account.ownFoods.save(food, food);
    await a.account.goals.change({});
    expect(a.store.outbox.all()).toEqual([]);
  });

  it("changes only the meal, and Undo only that back", async () => {
    await onB(600);
    const change = await a.revise(entry, { mealSlot: "lunch" });
    await expectOnBoth([{ amount: 600, mealSlot: "lunch" }]);
    expect(await a.account.diary.undo(change)).toBe(true);
    await expectOnBoth([{ amount: 600, mealSlot: "dinner" }]);
    expect(told()).toEqual([]);
  });

  it.each([200, null])("undoes a change to %p back to the other's amount", async (grams) => {
    await onB(600);
    const change = await a.revise(entry, grams);
    await expectOnBoth(grams ? [{ amount: grams }] : []);
    await a.account.diary.undo(change);
    await expectOnBoth([{ amount: 600 }]);
  });

  it.each([{ mealSlot: "lunch" }, { date: YESTERDAY }, 50])(
    "brings no deleted entry back by %j, and says so until acknowledged",
    async (change) => {
      await onB(null);
      await a.revise(entry, change);
      await expectOnBoth([]);
      await expectOnBoth([], YESTERDAY);
      await a.relaunch();
      expect(told()).toMatchObject([{ kind: "entry", name: "Stew" }]);
      await a.account.account.acknowledgeOverruled();
      await a.relaunch();
      expect(told()).toEqual([]);
    },
  );

  it("says nothing when both deleted the entry", async () => {
    await onB(null);
    await a.revise(entry, null);
    await expectOnBoth([]);
    expect(told()).toEqual([]);
  });

  it("moves the corrected entry to another day, and back", async () => {
    await onB(600);
    const change = await a.revise(entry, { date: YESTERDAY });
    await expectOnBoth([]);
    await expectOnBoth([{ amount: 600 }], YESTERDAY);
    await a.account.diary.undo(change);
    await expectOnBoth([{ amount: 600 }]);
    await expectOnBoth([], YESTERDAY);
  });

  it("drops an Undo that would overrule the other, and never withdraws the alert", async () => {
    const change = await a.revise(entry, 550);
    await expectOnBoth([{ amount: 550 }]);
    await onB(600);
    const alerts = await rowsOf("alerts_sent", user.id);
    await a.account.diary.undo(change);
    const sent = [];
    a.network = (send, url, { body }) => (url.includes("alerts_sent") && sent.push(body), send());
    await expectOnBoth([{ amount: 600 }]);
    const versions = [...sent.flatMap(JSON.parse), ...(await rowsOf("alerts_sent", user.id))];
    expect([alerts.length, versions.filter((row) => row.deleted_at)]).toEqual([1, []]);
    expect([a, b].map(({ account }) => account.alerts.banner.length)).toEqual([1, 1]);
    expect(told()).toHaveLength(1);
  });

  it("keeps a change that lands between its look and its write", async () => {
    await a.revise(entry, { mealSlot: "lunch" });
    a.network = async (send, _, { method }) => {
      if (method !== "PATCH") return send();
      a.network = ONLINE;
      return onB(600).then(send);
    };
    await expectOnBoth([{ amount: 600, mealSlot: "lunch" }]);
  });

  it("applies an edit once though its reply is lost", async () => {
    const change = (newest) => ({ ...newest, name: `${newest.name}!` });
    await a.account.diary.revise([{ ...entry, change }]);
    a.network = (send, _, { method }) => (method === "PATCH" ? send().then(OFFLINE) : send());
    await a.sync();
    a.network = ONLINE;
    await expectOnBoth([{ name: "Stew!" }]);
    expect(told()).toEqual([]);
  });

  it("merges a food's values and a meal's components, and revives no deleted food", async () => {
    const [rice, peas] = [foodWith({}), foodWith({})];
    const meal = mealOf([
      [food, 100],
      [rice, 50],
    ]);
    const withParts = (parts) => ({ ...meal, components: mealOf(parts).components });
    const withValue = (value) => ({ ...food, per100: { ...food.per100, ...value } });
    await a.account.ownFoods.save(meal);
    await expectOnBoth([{}]);

    await b.account.ownFoods.save(withValue({ potassiumMg: 800 }), food);
    await b.account.ownFoods.save(
      withParts([
        [food, 300],
        [rice, 50],
      ]),
      meal,
    );
    await b.sync();
    await a.account.ownFoods.save(withValue({ sodiumMg: 70 }), food);
    await a.account.ownFoods.save(
      withParts([
        [food, 100],
        [peas, 80],
      ]),
      meal,
    );
    await expectOnBoth([{}]);
    expect(b.account.ownFoods.all()).toMatchObject([
      { per100: { potassiumMg: 800, sodiumMg: 70 } },
      { components: [{ grams: 300 }, { grams: 80 }] },
    ]);

    await b.account.ownFoods.remove(food);
    await b.sync();
    await a.account.ownFoods.save({ ...food, name: "Hotpot" }, food);
    await a.sync();
    expect([a.account.ownFoods.all().length, told()]).toMatchObject([1, [{ kind: "food" }]]);
    expect(await a.account.ownFoods.save({ ...food, name: "Hotpot" }, food)).toBe("deleted");
  });
});

it("reports nothing lost of new rows, even when they are sent twice", async () => {
  const { diary, ownFoods } = a.account;
  for (const add of [
    () => diary.add([entryOf(food, 100 / 3)]),
    () => ownFoods.save(foodWith({})),
    () => ownFoods.save(mealOf([[food, 10]])),
  ]) {
    await add();
    a.network = (send) => send().then(OFFLINE);
    await a.sync();
    a.network = ONLINE;
    await add();
    await a.sync();
  }
  expect([told(), a.store.outbox.all()]).toEqual([[], []]);
});

it("lets the newest win between phones that could not see each other, and tells the loser", async () => {
  await a.whileOffline(() => a.revise(entry, { mealSlot: "lunch" }));
  await b.whileOffline(() => b.revise(entry, 600));
  await expectOnBoth([{ amount: 100, mealSlot: "lunch" }]);
  expect([told(), told(b)]).toMatchObject([[], [{ name: "Stew" }]]);
});

describe("a fast clock", () => {
  const setClocks = (minutesFast) => {
    a.time = Date.now();
    b.time = a.time + minutesFast * 60_000;
  };

  it("loses to a later edit, even from five years ahead and when its request is repeated", async () => {
    setClocks(5 * 365 * 24 * 60);
    await b.whileOffline(() => b.revise(entry, 600));
    b.network = (send) => send().then(OFFLINE);
    await b.sync();
    b.network = ONLINE;
    const [{ updated_at }] = await rowsOf("log_entries", user.id);
    expect(updated_at.getTime()).toBeLessThanOrEqual(Date.now());
    setClocks(0);
    await a.whileOffline(() => a.revise(entry, 50));
    await expectOnBoth([{ amount: 50 }]);
  });

  it.each(["before", "after"])("is told of when its edit arrives %s a later one", async (order) => {
    setClocks(10);
    await b.whileOffline(() => b.revise(entry, 600));
    if (order === "before") await a.whileOffline(() => a.revise(entry, 50));
    else await a.revise(entry, 50).then(() => a.sync());
    await b.sync();
    await expectOnBoth([{ amount: 600 }]);
    expect(told()).toMatchObject([{ name: "Stew" }]);
  });

  it("keeps its own run of edits, and troubles nobody with one that undoes nothing", async () => {
    setClocks(10);
    await a.revise(entry, { mealSlot: "lunch" }).then(() => a.sync());
    await onB(200);
    await b.whileOffline(() => b.revise(entry, 300));
    await b.sync();
    await expectOnBoth([{ amount: 300, mealSlot: "lunch" }]);
    expect([told(), told(b)]).toEqual([[], []]);
  });
});
