import { range } from "es-toolkit";
import { alertFor } from "@/domain/alerts/alerts";
import { dayOf } from "@/domain/diary/days";
import { grantPremium, newUser, rowsOf, seed, sql } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { putOnLink } from "@testing/slowLink";

const anEntry = () => entryOf(foodWith({}), 100);
const foods = (count) => range(count).map(() => foodWith({}));
let user, phone;

beforeEach(async () => {
  user = await newUser();
  phone = await Phone.of(user);
});

it.each(["<html><h1>Forbidden</h1></html>", "Forbidden", '{"message":"Forbidden"}'])(
  "leaves a change pending when a proxy answers 403 with %s",
  async (body) => {
    await phone.log(anEntry());
    phone.network = async () => new Response(body, { status: 403 });
    await phone.sync();
    expect(await phone.entries()).toMatchObject([{ syncState: "pending" }]);
    expect([phone.account.sync.outcome, phone.errors]).toEqual(["unreachable", []]);
    phone.network = ONLINE;
    await phone.sync();
    expect(await phone.entries()).toMatchObject([{ syncState: "synced" }]);
  },
);

describe("a token that the data API calls expired", () => {
  beforeEach(() => {
    let wasRefreshed = false;
    phone.network = async (send, url) => {
      wasRefreshed ||= url.includes("refresh_token");
      return wasRefreshed
        ? send()
        : Response.json({ code: "PGRST303", message: "JWT expired" }, { status: 401 });
    };
  });

  it.each([0, 1])("is refreshed within the sync, with %d changes to send", async (count) => {
    if (count > 0) await phone.log(anEntry());
    await phone.sync();
    expect(phone.account.sync.outcome).toBe("synced");
    expect(await rowsOf("log_entries", user.id)).toHaveLength(count);
  });

  it("signs the user out if the session is over", async () => {
    await user.client.auth.signOut({ scope: "global" });
    await phone.sync();
    expect(phone.session.endedBy).toBe("signedOut");
  });
});

it("says that the account is gone, and how many unsent changes went with it", async () => {
  await phone.account.diary.add([anEntry(), anEntry()]);
  await sql("delete from auth.users where id = $1", user.id);
  await phone.sync();
  expect(phone.session).toMatchObject({ account: null, endedBy: "gone", discardedCount: 2 });
});

it("ends a sync whose alert keeps losing to a phone with a faster clock", async () => {
  const faster = await Phone.of(user);
  phone.time = Date.now() + 86_400_000;
  faster.time = phone.time + 1000;
  const date = dayOf(new Date(phone.time));
  await faster.store.remove("alerts_sent", alertFor(date, "potassiumMg"));
  await faster.sync();
  await phone.account.goals.change({ potassiumMg: 1 });
  await phone.log(entryOf(foodWith({ potassiumMg: 9 }), 100, { date }));
  let requests = 0;
  phone.network = (send) => (requests++ < 40 ? send() : OFFLINE());
  await phone.sync();
  expect(phone.account.sync.outcome).toBe("synced");
  expect(phone.store.outbox.all()).toMatchObject([{ table: "alerts_sent" }]);
});

describe("refused rows", () => {
  async function refuse(count) {
    const stored = foods(20);
    await seed(user, "foods", stored);
    await phone.sync();
    for (const food of foods(count)) await phone.store.save("foods", food);
    await phone.sync();
    expect(phone.account.account.refusedChanges()).toHaveLength(count);
    return stored;
  }

  async function requestsOf(action) {
    const traffic = putOnLink(phone, Infinity);
    await action();
    return traffic.requests;
  }

  it("add no request to a sync, even a hundred of them", async () => {
    await refuse(100);
    expect(await requestsOf(() => phone.sync())).toBe(1);
    await phone.log(anEntry());
    expect(await requestsOf(() => phone.sync())).toBe(2);
  });

  it("are tried once more on launch and on reconnecting", async () => {
    await refuse(1);
    await phone.relaunch();
    expect(await requestsOf(() => phone.sync())).toBe(2);
    expect(await requestsOf(() => phone.account.account.syncAfterReconnecting())).toBe(2);
    await phone.whileOffline(async () => undefined);
    expect(await requestsOf(() => phone.sync())).toBe(2);
    expect(await requestsOf(() => phone.sync())).toBe(1);
  });

  it.each([
    ["a deletion here", (food) => phone.store.remove("foods", food)],
    ["one on another phone", (food) => seed(user, "foods", [{ ...food, deletedAt: new Date() }])],
    ["Premium", () => grantPremium(user.id)],
  ])("go in the sync in which %s makes room", async (_, makeRoom) => {
    await makeRoom((await refuse(1))[0]);
    await phone.sync();
    expect(phone.store.outbox.all()).toEqual([]);
  });
});

describe("foods that trade names offline", () => {
  it.each([
    ["two", ["b", "a", "c", "d"], ["b", "a", "c", "d"]],
    ["three in a ring", ["b", "c", "a", "d"], ["b", "c", "a", "d"]],
    ["two, beside a real clash", ["b", "A", "d", "taken"], ["b", "A", "c", "d"]],
  ])("settle: %s", async (_, wanted, settled) => {
    const own = [..."abcd"].map((name) => foodWith({}, { name }));
    await seed(user, "foods", own);
    await phone.sync();
    await seed(user, "foods", [foodWith({}, { name: "taken" })]);
    // Each failed sync shrinks the batches, until the foods go one by one.
    for (const [index, food] of own.entries())
      await phone.whileOffline(() => phone.account.ownFoods.save({ ...food, name: wanted[index] }));
    await phone.sync();
    const stored = await rowsOf("foods", user.id);
    expect(own.map(({ id }) => stored.find((row) => row.id === id).name)).toEqual(settled);
    expect(phone.store.outbox.all().map(({ row }) => row.name)).toEqual(
      wanted.filter((name, index) => name !== settled[index]),
    );
  });

  it("does not let racing saves share a name", async () => {
    await Promise.allSettled(
      range(8).map(() => seed(user, "foods", [foodWith({}, { name: "a" })])),
    );
    expect(await rowsOf("foods", user.id)).toHaveLength(1);
  });
});
