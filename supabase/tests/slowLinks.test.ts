import { range } from "es-toolkit";
import { Catalog } from "@/data/catalog/catalog";
import { daysEnding } from "@/domain/diary/days";
import { catalogRows, newUser, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { storageOver } from "@testing/memoryDisk";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { putOnLink, syncUntilDone } from "@testing/slowLink";

const anEntry = (fields) => entryOf(foodWith({}), 100, fields);
const diaryOf = (dayCount) =>
  daysEnding(SOME_DAY, dayCount).flatMap((date) => range(15).map(() => anEntry({ date })));
const isForCatalog = (url) => url.includes("owner_id=is.null");
let user;

beforeEach(async () => {
  user = await newUser();
});

async function logWeekOffline(phone) {
  await phone.whileOffline(() => phone.account.diary.add(diaryOf(7)));
}

describe("a week offline", () => {
  it("goes up and comes down 64 kbit/s in one sync each, with no timeout", async () => {
    const phones = await Promise.all([Phone.of(user), Phone.of(user)]);
    await logWeekOffline(phones[0]);
    for (const phone of phones) {
      const traffic = putOnLink(phone, 64);
      expect([await syncUntilDone(phone, 1), traffic.timeouts]).toEqual([1, 0]);
      for (const day of daysEnding(SOME_DAY, 7))
        expect(await phone.entries(day)).toMatchObject(Array(15).fill({ syncState: "synced" }));
    }
  });

  it("gets through when a fast link drops to 8 kbit/s, and speeds up with the link", async () => {
    await seed(user, "log_entries", diaryOf(14));
    const phone = await Phone.of(user);
    await logWeekOffline(phone);
    putOnLink(phone, 8);
    expect(await syncUntilDone(phone, 5)).toBeLessThanOrEqual(5);

    await logWeekOffline(phone);
    const traffic = putOnLink(phone, 10_000);
    await phone.sync();
    expect(traffic.requests).toBeLessThan(8);
    expect(await rowsOf("log_entries", user.id)).toHaveLength(28 * 15);
  });
});

it("pulls while one row is stuck, and sends the others past it", async () => {
  const [phone, stuck] = [await Phone.of(user), anEntry()];
  await seed(user, "log_entries", [anEntry()]);
  for (const entry of [stuck, anEntry(), anEntry()]) await phone.log(entry);
  phone.network = (send, _, { body }) => (body?.includes(stuck.id) ? OFFLINE() : send());
  await phone.sync();
  expect([phone.account.sync.outcome, (await phone.entries()).length]).toEqual(["unreachable", 4]);

  await phone.log(anEntry());
  await phone.sync();
  expect(phone.store.outbox.all()).toHaveLength(3);
  await syncUntilDone(phone, 10);
  expect(phone.store.outbox.all()).toMatchObject([{ row: { id: stuck.id }, failure: null }]);
});

describe("a new phone", () => {
  const DAYS = daysEnding(SOME_DAY, 20);
  let phone, catalog;

  beforeEach(async () => {
    await seed(user, "log_entries", diaryOf(DAYS.length));
    phone = new Phone();
    const clock = () => new Date(phone.time);
    catalog = new Catalog(storageOver(phone.disk), () => undefined, undefined, clock);
    phone.catalog = catalog;
    await phone.signIn(user);
  });

  it("gets today, then the catalog, then the history at 128 kbit/s", async () => {
    const traffic = putOnLink(phone, 128);
    const [{ network }, arrived] = [phone, new Set()];
    const mealCount = (await catalogRows("meals")).length;
    phone.network = async (...request) => {
      if ((await phone.entries(DAYS[5])).length > 0) arrived.add("history");
      if (catalog.meals.size === mealCount) arrived.add("catalog");
      if (phone.store.hasArrived(SOME_DAY)) arrived.add("today");
      return network(...request);
    };
    await phone.sync();
    expect([...arrived]).toEqual(["today", "catalog", "history"]);
    expect([phone.store.progress.hasHistory, traffic.timeouts]).toEqual([true, 0]);
  });

  it("keeps today in step while the catalog downloads", async () => {
    let finishCatalog, onRequest;
    const catalogSent = new Promise((resolve) => (finishCatalog = resolve));
    const request = (isWanted) =>
      new Promise((resolve) => (onRequest = (url) => isWanted(url) && resolve()));
    phone.network = async (send, url) => {
      const response = await send();
      onRequest(url);
      return isForCatalog(url) ? catalogSent.then(() => response) : response;
    };
    const [catalogAsked, done] = [request(isForCatalog), phone.sync()];
    await catalogAsked;

    await seed(user, "log_entries", [anEntry()]);
    await phone.log(anEntry());
    void phone.sync();
    await request((url) => url.includes("log_entries"));
    expect([(await phone.entries()).length, phone.store.progress.hasHistory]).toEqual([17, false]);
    finishCatalog();
    await done;
  });

  it("gets the history though the catalog fails, and the catalog at the next try", async () => {
    phone.network = async (send, url) =>
      isForCatalog(url) ? new Response("Busy", { status: 503 }) : send();
    await phone.sync();
    await catalog.update(phone.session.client, phone.catalogHead);
    expect([catalog.status.activity, phone.store.progress.hasHistory]).toEqual([
      "interrupted",
      true,
    ]);

    phone.network = ONLINE;
    await catalog.update(phone.session.client, phone.catalogHead);
    const foodCount = (await catalogRows("foods")).length;
    expect(catalog.status).toMatchObject({ activity: "ready", foodCount });
  });
});
