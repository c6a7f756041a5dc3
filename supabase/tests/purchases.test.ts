import { randomUUID } from "node:crypto";
import { appendFileSync } from "node:fs";
import { addDays, addHours } from "date-fns";
import { PREMIUM_PRODUCT_ID } from "@shared/purchaseShapes";
import { anonymousClient, newUser, rowsOf } from "@testing/backend";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { readEnvFile, writeEnvFile } from "../../scripts/lib/settings";
import {
  restartTestEmulator,
  TEST_APP_ID,
  TEST_SECRETS_FILE,
} from "../../scripts/lib/testEmulator";
import { serveStores } from "./storeStandIn";

const sold = new Map();
const expiresAt = addDays(new Date(), 30);
const FUNCTION_DOWN = async (send, url) =>
  url.includes("verify-purchase") ? new Response("Down", { status: 503 }) : send();
let stopStores, user, phone;

function sell(store, terms = {}) {
  const token = store === "local" ? `${randomUUID()}.${expiresAt.getTime()}` : randomUUID();
  sold.set(token, {
    id: token,
    app: TEST_APP_ID,
    productId: PREMIUM_PRODUCT_ID,
    expiresAt,
    state: "active",
    acknowledgements: 0,
    ...terms,
  });
  return { store, productId: PREMIUM_PRODUCT_ID, token };
}

const atStore = ({ token }) => sold.get(token);
const stageOf = ({ account }) => account.premium.standing().stage;
const endOf = ({ store }) => new Date(store.progress.plan.premiumExpiresAt);
const phoneOf = async (owner) => Object.assign(await Phone.of(owner), { time: Date.now() });

function buy(receipt, buyer = phone) {
  buyer.billing.onSale = receipt;
  return buyer.account.premium
    .buy(PREMIUM_PRODUCT_ID)
    .finally(() => buyer.account.premium.review());
}

function restore(receipt) {
  phone.billing.owned = [receipt];
  return phone.account.premium.restore();
}

/** A sync at this time, and the check that follows every sync. */
async function openAt(time, opened = phone) {
  opened.time = Number(time);
  await opened.sync();
  await opened.account.premium.review();
}

async function expectRefused(receipt, cause) {
  expect((await restore(receipt)).message).toContain(cause);
  expect(await rowsOf("users", user.id)).toMatchObject([{ premium: false }]);
  expect([await rowsOf("purchases", user.id), phone.billing.acknowledged.size]).toEqual([[], 0]);
}

beforeAll(async () => void (stopStores = await serveStores(sold)));
afterAll(() => stopStores());

beforeEach(async () => {
  user = await newUser();
  phone = await phoneOf(user);
});
afterEach(() => expect(phone.errors).toEqual([]));

describe.each(["apple", "google", "local"])("a receipt from %s", (store) => {
  it("grants Premium until it expires, and restoring adds no second purchase", async () => {
    const receipt = sell(store);
    await buy(receipt);
    expect([stageOf(phone), endOf(phone)]).toEqual(["active", expiresAt]);
    expect([...phone.billing.acknowledged]).toEqual([receipt.token]);
    expect((await restore(receipt)).ok).toBe(true);
    expect(await rowsOf("purchases", user.id)).toMatchObject([{ store, status: "active" }]);
  });

  it("grants nothing when made up", () =>
    expectRefused({ ...sell(store), token: "12345" }, "does not know"));

  it("grants nothing when replayed by another account, and is not retried", async () => {
    const receipt = sell(store);
    await buy(receipt, await phoneOf(await newUser()));
    await expectRefused(receipt, "another account");
    expect(stageOf(phone)).toBe("free");
  });
});

describe.each(["apple", "google"])("%s", (store) => {
  it.each([{ app: "app.other" }, { productId: "coins" }])("selling %j grants nothing", (terms) =>
    expectRefused(sell(store, terms), "does not know"),
  );

  it("being down grants nothing until it is back", async () => {
    const receipt = sell(store, { state: "outage" });
    await expectRefused(receipt, "could not check");
    atStore(receipt).state = "active";
    await openAt(phone.time);
    expect(stageOf(phone)).toBe("active");
  });

  it("is never asked for a token that is a path", () =>
    expectRefused({ ...sell(store), token: "../token" }, "not a receipt"));

  it("renewing is noticed unasked, before the end and by a phone that did not buy", async () => {
    const receipt = sell(store);
    await buy(receipt);
    const second = (atStore(receipt).expiresAt = addDays(expiresAt, 30));
    await openAt(addHours(expiresAt, -2));
    expect(endOf(phone)).toEqual(second);

    const caregiver = await phoneOf(user);
    await caregiver.account.premium.review();
    const third = (atStore(receipt).expiresAt = addDays(second, 30));
    caregiver.time = second.getTime();
    expect(stageOf(caregiver)).toBe("renewing");
    await openAt(second, caregiver);
    expect([stageOf(caregiver), endOf(caregiver)]).toEqual(["active", third]);
    expect(await rowsOf("purchases", user.id)).toHaveLength(1);
  });

  it("ends Premium that was not renewed, and brings it back after a late payment", async () => {
    const receipt = sell(store);
    await buy(receipt);
    atStore(receipt).state = "expired";
    phone.billing.owned = [];
    await openAt(expiresAt);
    expect(stageOf(phone)).toBe("ended");

    Object.assign(atStore(receipt), { state: "active", expiresAt: addDays(expiresAt, 35) });
    await phone.relaunch();
    await openAt(addDays(expiresAt, 5));
    expect(stageOf(phone)).toBe("active");
  });

  it("refunding ends Premium within a day", async () => {
    const receipt = sell(store);
    await buy(receipt);
    atStore(receipt).state = "refunded";
    phone.billing.owned = [];
    await openAt(addHours(phone.time, 24));
    expect(stageOf(phone)).toBe("ended");
    expect(await rowsOf("purchases", user.id)).toMatchObject([{ status: "refunded" }]);
    expect((await restore(receipt)).message).toContain("refunded");
  });
});

describe("a purchase whose check fails", () => {
  it("is sent again by itself, across a relaunch, and never for the next user", async () => {
    phone.network = FUNCTION_DOWN;
    await buy(sell("google"));
    await phone.relaunch();
    await openAt(phone.time);
    expect([stageOf(phone), phone.billing.acknowledged.size]).toEqual(["confirming", 0]);

    phone.network = ONLINE;
    for (const [next, stage] of [
      [await newUser(), "free"],
      [user, "active"],
    ]) {
      await phone.session.signOut();
      await phone.signIn(next);
      await openAt(phone.time);
      expect(stageOf(phone)).toBe(stage);
    }
  });

  it("is given a day to appear at the store", async () => {
    await buy({ ...sell("apple"), token: "12345" });
    expect(stageOf(phone)).toBe("confirming");
    await openAt(addDays(phone.time, 1));
    expect(stageOf(phone)).toBe("free");
  });
});

it("unlocks even if the sync after the check fails, and then asks no more that day", async () => {
  phone.network = (send, url) => (url.includes("/rest/") ? OFFLINE() : send());
  await buy(sell("local"));
  expect(stageOf(phone)).toBe("active");
  phone.network = jest.fn(ONLINE);
  await openAt(addHours(phone.time, 23));
  expect(phone.network.mock.calls.filter(([, url]) => url.includes("purchase"))).toEqual([]);
});

describe("Apple", () => {
  it.each([
    ["4040010", {}],
    ["the 401 before a first release", { isUnreleased: true }],
  ])("is asked in the sandbox after %s", async (_, terms) => {
    await buy(sell("apple", { isInSandbox: true, ...terms }));
    expect(stageOf(phone)).toBe("active");
  });

  it("ties a renewal to the account of the first transaction", async () => {
    const first = sell("apple");
    await buy(first, await phoneOf(await newUser()));
    await expectRefused(sell("apple", { id: first.token }), "another account");
  });
});

describe("Google", () => {
  it("gets one acknowledgement, even if it fails at first", async () => {
    const receipt = sell("google", { failsToAcknowledge: true });
    await buy(receipt);
    expect(await rowsOf("users", user.id)).toMatchObject([{ premium: true }]);
    atStore(receipt).failsToAcknowledge = false;
    await openAt(phone.time);
    expect(atStore(receipt).acknowledgements).toBe(1);
    await restore(receipt);
    expect(atStore(receipt).acknowledgements).toBe(1);
  });

  it.each([
    ["active", "active", 1],
    ["pending_purchase_canceled", "free", 0],
  ])("has a pending payment followed until it is %s", async (state, stage, acknowledgements) => {
    const receipt = sell("google", { state: "pending" });
    await buy(receipt);
    expect([stageOf(phone), atStore(receipt).acknowledgements]).toEqual(["confirming", 0]);
    atStore(receipt).state = state;
    await openAt(addDays(phone.time, 2));
    expect([stageOf(phone), atStore(receipt).acknowledgements]).toEqual([stage, acknowledgements]);
  });
});

it("refuses a caller who is not signed in", async () => {
  const { error } = await anonymousClient().functions.invoke("verify-purchase", {
    body: sell("local"),
  });
  expect(error.context.status).toBe(401);
});

describe("a server with only Google's key, copied from its JSON file", () => {
  const secrets = readEnvFile(TEST_SECRETS_FILE);
  beforeAll(() => {
    const unset = { APPLE_PRIVATE_KEY: "", GOOGLE_PRIVATE_KEY: "", ALLOW_LOCAL_PURCHASES: "" };
    writeEnvFile(TEST_SECRETS_FILE, { ...secrets, ...unset });
    const escaped = secrets.GOOGLE_PRIVATE_KEY.replace(/-----.*?-----|[^-]{1,64}/g, "$&\\n");
    // Single quotes keep the backslashes.
    appendFileSync(TEST_SECRETS_FILE, `GOOGLE_PRIVATE_KEY='${escaped}'\n`);
    return restartTestEmulator();
  });
  afterAll(() => {
    writeEnvFile(TEST_SECRETS_FILE, secrets);
    return restartTestEmulator();
  });

  it("accepts google", async () => expect((await restore(sell("google"))).ok).toBe(true));

  it.each([
    ["apple", "not configured"],
    ["local", "does not accept"],
  ])("refuses %s", (store, cause) => expectRefused(sell(store), cause));
});
