import { randomUUID } from "node:crypto";
import { addDays } from "date-fns";
import { PREMIUM_PRODUCT_ID } from "@shared/purchaseShapes";
import { anonymousClient, newUser, rowsOf } from "@testing/backend";
import { Phone } from "@testing/phone";
import { readEnvFile, writeEnvFile } from "../../scripts/lib/settings";
import {
  restartTestEmulator,
  TEST_APP_ID,
  TEST_SECRETS_FILE,
} from "../../scripts/lib/testEmulator";
import { serveStores } from "./storeStandIn";

const sold = new Map();
const expiresAt = addDays(new Date(), 30);
let stopStores, user, phone;

function sell(store, terms = {}) {
  const token = store === "local" ? `${randomUUID()}.${expiresAt.getTime()}` : randomUUID();
  sold.set(token, {
    id: token,
    app: TEST_APP_ID,
    productId: PREMIUM_PRODUCT_ID,
    expiresAt,
    state: "active",
    ...terms,
  });
  return { store, productId: PREMIUM_PRODUCT_ID, token };
}

async function expectRefused(receipt, cause) {
  expect((await phone.session.verifyPurchase(receipt)).message).toContain(cause);
  expect(await rowsOf("users", user.id)).toMatchObject([{ premium: false }]);
  expect(await rowsOf("purchases", user.id)).toEqual([]);
}

beforeAll(async () => void (stopStores = await serveStores(sold)));
afterAll(() => stopStores());

beforeEach(async () => {
  user = await newUser();
  phone = await Phone.of(user);
});

describe.each(["apple", "google", "local"])("a receipt from %s", (store) => {
  it("grants Premium until it expires, and restoring adds no second purchase", async () => {
    const receipt = sell(store);
    await phone.session.verifyPurchase(receipt);
    expect((await phone.session.verifyPurchase(receipt)).value).toEqual({ status: "active" });
    const { premium, premiumExpiresAt } = phone.store.progress.plan;
    expect([premium, new Date(premiumExpiresAt)]).toEqual([true, expiresAt]);
    expect(await rowsOf("purchases", user.id)).toMatchObject([{ store, status: "active" }]);
  });

  it("grants nothing when made up", () =>
    expectRefused({ ...sell(store), token: "12345" }, "does not know"));

  it("grants nothing when replayed by another account", async () => {
    const receipt = sell(store);
    await (await Phone.of(await newUser())).session.verifyPurchase(receipt);
    await expectRefused(receipt, "another account");
  });
});

describe.each(["apple", "google"])("%s", (store) => {
  it.each([{ app: "app.other" }, { productId: "coins" }])("selling %j grants nothing", (terms) =>
    expectRefused(sell(store, terms), "does not know"),
  );

  it("being down grants nothing", () =>
    expectRefused(sell(store, { state: "outage" }), "Try Restore later"));

  it("is never asked for a token that is a path", () =>
    expectRefused({ ...sell(store), token: "../token" }, "not a receipt"));

  it.each(["expired", "refunded"])("ends Premium once the purchase is %s", async (state) => {
    const receipt = sell(store);
    await phone.session.verifyPurchase(receipt);
    sold.get(receipt.token).state = state;
    expect((await phone.session.verifyPurchase(receipt)).value).toEqual({ status: state });
    expect(phone.store.progress.plan.premium).toBe(false);
  });
});

it("ties a renewal to the account of the first transaction", async () => {
  const first = sell("apple");
  await (await Phone.of(await newUser())).session.verifyPurchase(first);
  await expectRefused(sell("apple", { id: first.token }), "another account");
});

it("refuses a caller who is not signed in", async () => {
  const { error } = await anonymousClient().functions.invoke("verify-purchase", {
    body: sell("local"),
  });
  expect(error.context.status).toBe(401);
});

describe("a server with no store configured", () => {
  const secrets = readEnvFile(TEST_SECRETS_FILE);
  const restartWith = (values) => {
    writeEnvFile(TEST_SECRETS_FILE, values);
    return restartTestEmulator();
  };
  beforeAll(() =>
    restartWith({
      ...secrets,
      APPLE_PRIVATE_KEY: "",
      GOOGLE_PRIVATE_KEY: "",
      ALLOW_LOCAL_PURCHASES: "",
    }),
  );
  afterAll(() => restartWith(secrets));

  it.each([
    ["apple", "not configured"],
    ["google", "not configured"],
    ["local", "does not accept"],
  ])("refuses %s", (store, cause) => expectRefused(sell(store), cause));
});
