import { range, sortBy } from "es-toolkit";
import { StorageWriteError } from "@/core/storage/jsonFolder";
import { newUser, seed } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { Phone } from "@testing/phone";
import { userWithEverything } from "./fullAccount";

const anEntry = (fields) => entryOf(foodWith({}), 100, fields);
let user, phone;

beforeEach(async () => {
  user = await userWithEverything();
  phone = await Phone.of(user);
});

const spoil = (name, text) => phone.disk.set(`v1/user/${user.id}/${name}`, text);
const setAside = () =>
  [...phone.disk].filter(([key]) => key.includes("/unreadable/")).map(([, text]) => text);

it("never shows an entry whose write failed", async () => {
  phone.isDiskFull = true;
  await expect(phone.log(anEntry())).rejects.toThrow("full");
  expect(await phone.entries()).toHaveLength(1);
});

it("pulls again what a full disk could not store", async () => {
  await seed(user, "log_entries", [anEntry()]);
  phone.isDiskFull = true;
  await phone.sync();
  expect(phone.account.sync.outcome).toBe("storageFull");
  phone.isDiskFull = false;
  await phone.sync();
  expect(await phone.entries()).toHaveLength(2);
});

it.each([
  [`rows/log_entries/${SOME_DAY}`, '[{"id":', "copy"],
  [`rows/log_entries/${SOME_DAY}`, '[{"id":7}]', "copy"],
  ["rows/goals/all", "", "copy"],
  ["ledger", "null", "copy"],
  ["outbox/log_entries/lost", "\u0000", "change"],
])(
  "sets aside %s holding %j, tells the user, keeps the rest and refetches",
  async (name, text, told) => {
    for (const entry of range(3).map(() => anEntry())) await phone.log(entry);
    spoil(name, text);
    await phone.relaunch();
    expect([setAside(), phone.store.progress.unreadable, phone.store.outbox.all().length]).toEqual([
      [text],
      told,
      3,
    ]);

    await phone.sync();
    expect([
      (await phone.entries()).length,
      phone.store.rows("goals").length,
      phone.store.hasArrived(SOME_DAY),
    ]).toEqual([4, 1, true]);
    expect(setAside()).toEqual([text]);
  },
);

describe.each([
  [
    "is over the read limit",
    (key) => {
      const read = phone.disk.get.bind(phone.disk);
      const text = read(key) + " ";
      phone.disk.set(key, text);
      phone.disk.get = (wanted) => {
        if (read(wanted) === text) throw new Error("Row too big to fit into CursorWindow");
        return read(wanted);
      };
    },
  ],
  [
    "is corrupt on a full disk",
    (key) => {
      phone.disk.set(key, "{");
      phone.isDiskFull = true;
    },
  ],
])("when one key %s", (_, damage) => {
  it("opens whichever key it is, says so, leaves the key alone, and fetches what the server has", async () => {
    const unsent = anEntry();
    await phone.log(unsent);
    const whole = new Map(phone.disk);
    const readAtLaunch = new RegExp(`outbox/|(ledger|/all|rows/.*/${SOME_DAY})$`);
    const keys = [...whole.keys()].filter((key) => readAtLaunch.test(key));
    expect(keys.length).toBeGreaterThan(6);

    // The unsent entry's own key first, while the server does not have the entry.
    for (const key of sortBy(keys, [(each) => !each.includes(unsent.id)])) {
      const isUnsent = key.includes(unsent.id);
      phone = new Phone(new Map(whole));
      damage(key);
      await phone.relaunch();
      expect([key, phone.store.progress.unreadable, phone.disk.has(key)]).toEqual([
        key,
        key.includes("/outbox/") ? "change" : "copy",
        true,
      ]);

      phone.isDiskFull = false;
      await phone.sync();
      expect([key, (await phone.entries()).length, phone.store.hasArrived(SOME_DAY)]).toEqual([
        key,
        isUnsent ? 1 : 2,
        true,
      ]);
    }
  });
});

it("does not take a damaged day as empty, and mends one that a pull runs into", async () => {
  const date = "2026-12-24";
  await seed(user, "log_entries", [anEntry({ date })]);
  await phone.sync();
  spoil(`rows/log_entries/${date}`, "?");
  await seed(user, "log_entries", [anEntry({ date })]);
  await phone.sync();
  expect(phone.store.hasArrived(date)).toBe(false);
  await phone.sync();
  expect(await phone.entries(date)).toHaveLength(2);
});

it.each(range(5))(
  "gets the whole diary back after a kill %d writes into signing out",
  async (writes) => {
    phone.writesUntilKill = writes;
    await phone.session.signOut().catch(() => undefined);
    await phone.relaunch();
    await phone.signIn(user);
    await phone.sync();
    expect([(await phone.entries()).length, phone.store.rows("goals").length]).toEqual([1, 1]);
  },
);

it("keeps preferences for their account across a sign-out, and from any other", async () => {
  await phone.account.account.changePreferences({ notifies: false });
  await phone.session.signOut();
  await phone.signIn(await newUser());
  expect(phone.account.account.preferences.notifies).toBe(true);
  await phone.session.signOut();
  await phone.signIn(user);
  expect(phone.account.account.preferences.notifies).toBe(false);
});

describe("what went wrong in a sync", () => {
  const outcome = () => phone.sync().then(() => phone.account.account.syncStatus().outcome);
  const answering = (body, status) => async () => new Response(body, { status });

  it.each([
    ["no answer", () => Promise.reject(new TypeError("Network request failed"))],
    ["a gateway's page", answering("<html>Busy</html>", 503)],
    ["a Wi-Fi sign-in page", answering("<html>Welcome</html>", 200)],
    ["a statement timeout", answering('{"code":"57014","message":"Timeout"}', 500)],
  ])("is the network, with nothing logged, for %s", async (_, network) => {
    phone.network = network;
    expect(await outcome()).toBe("unreachable");
    await phone.log(anEntry());
    expect([await outcome(), phone.errors]).toEqual(["unreachable", []]);
  });

  it("is the disk when it refuses a removal or the session", async () => {
    phone.isDiskFull = true;
    await expect(phone.account.alerts.dismiss()).rejects.toThrow(StorageWriteError);
    await expect(phone.signIn(user)).rejects.toThrow(StorageWriteError);
    expect([await outcome(), phone.errors]).toEqual(["storageFull", []]);
  });

  it("is a logged bug when the app throws, and the next sync carries on", async () => {
    const error = new TypeError("undefined is not a function");
    await phone.log(anEntry());
    jest.spyOn(phone.store.confirmed, "merge").mockRejectedValueOnce(error);
    expect([await outcome(), phone.errors]).toEqual(["bug", [{ during: "sync", error }]]);
    expect([await outcome(), phone.store.outbox.all()]).toEqual(["synced", []]);
  });

  it("is a logged bug when the server's answer makes no sense", async () => {
    phone.network = answering("{}", 200);
    expect(await outcome()).toBe("bug");
    expect((await phone.session.deleteAccount()).message).toContain("wrong in the app");
    expect(phone.errors).toHaveLength(2);
  });
});
