import { once } from "node:events";
import { SESSION_KEY } from "@/data/supabase/connection";
import { anonymousClient, mailedCode, newCredentials, newUser, rowsOf } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { authRefusal } from "./confirmingAuth";
import { everyRowOf, userWithEverything } from "./fullAccount";

const anEntry = () => entryOf(foodWith({}), 100);
const HANGING = (_, __, { signal }) =>
  once(signal, "abort").then(() => Promise.reject(signal.reason));
const keysOf = (phone, { id }) => [...phone.disk.keys()].filter((key) => key.includes(id));
const copyOf = (phone, user) => keysOf(phone, user).filter((key) => key.includes("/rows/"));

describe("signing in", () => {
  it("works with a one-time code, after a wrong one", async () => {
    const [{ session }, { email }] = [new Phone(), newCredentials()];
    expect((await session.signIn({ method: "code", email })).value).toBe("codeSent");
    expect((await session.signIn({ method: "verify", email, code: "0000000" })).message).toContain(
      "wrong or has expired",
    );
    await session.signIn({ method: "verify", email, code: await mailedCode(email) });
    expect(session.account.identity.email).toBe(email);
  });

  it.each([
    ["email or password is wrong", ONLINE],
    ["could not be reached", OFFLINE],
  ])("can fail with: %s", async (cause, network) => {
    const phone = Object.assign(new Phone(), { network });
    expect(
      (await phone.session.signIn({ method: "password", ...newCredentials() })).message,
    ).toContain(cause);
  });

  it.each([
    [
      429,
      "over_email_send_rate_limit",
      "For security purposes, you can only request this after 41 seconds.",
      "ask for another in 42 seconds",
    ],
    [429, "over_email_send_rate_limit", "email rate limit exceeded", "limit of emails for now"],
    [429, "over_request_rate_limit", "Request rate limit reached", "tries from this network"],
    [429, undefined, "Slow down", "server is busy"],
    [500, "unexpected_failure", "Error sending magic link email", "server has a problem"],
  ])("explains %d %s: %s", async (status, code, text, cause) => {
    const phone = Object.assign(new Phone(), {
      network: async () => authRefusal(status, code, text),
    });
    expect((await phone.session.signIn({ method: "code", ...newCredentials() })).message).toContain(
      cause,
    );
  });
});

// Side by side, since the SDK spends 25 seconds retrying a refresh.
describe("a server in trouble", () => {
  it.concurrent("holds up neither start-up nor logging when the token has expired", async () => {
    const phone = await Phone.of(await userWithEverything());
    phone.expireToken();
    let reconnect;
    const reconnected = new Promise((resolve) => (reconnect = resolve));
    phone.network = (send) => reconnected.then(send);
    await phone.relaunch();
    await phone.log(anEntry());
    expect(await phone.entries()).toMatchObject([
      { syncState: "synced" },
      { syncState: "pending" },
    ]);
    reconnect();
    await phone.sync();
    expect(await phone.entries()).toMatchObject([{ syncState: "synced" }, { syncState: "synced" }]);
  });

  it.concurrent("is given up on when it hangs, leaving the change pending", async () => {
    const phone = await Phone.of(await newUser());
    await phone.log(anEntry());
    phone.network = HANGING;
    await phone.sync();
    expect(phone.account.sync.outcome).toBe("unreachable");
    expect(await phone.entries()).toMatchObject([{ syncState: "pending" }]);
  });

  it.concurrent.each([429, 540, 403])(
    "answering a refresh with %d signs nobody out, and nothing goes out as anonymous",
    async (status) => {
      const phone = await Phone.of(await userWithEverything());
      const dataRequests = [];
      phone.network = async (send, url) =>
        url.includes("/auth/")
          ? new Response("<html>No</html>", { status })
          : dataRequests.push(url) && send();
      phone.expireToken();
      await phone.log(anEntry());
      await phone.sync();
      expect(dataRequests).toEqual([]);
      phone.network = ONLINE;
      await phone.relaunch();
      await phone.sync();
      expect(await phone.entries()).toMatchObject([
        { syncState: "synced" },
        { syncState: "synced" },
      ]);
    },
  );
});

describe("signing out", () => {
  it("by force keeps only pending entries for the user's return", async () => {
    const user = await userWithEverything();
    const phone = await Phone.of(user);
    await phone.log(anEntry());
    phone.expireToken({ refresh_token: "revoked" });
    await phone.sync();
    expect(phone.session).toMatchObject({ account: null, endedBy: "signedOut" });
    expect(copyOf(phone, user)).toEqual([]);
    await phone.signIn(user);
    await phone.sync();
    expect(await rowsOf("log_entries", user.id)).toHaveLength(2);
  });

  it("of one phone leaves the other in", async () => {
    const user = await newUser();
    const [patient, caregiver] = [await Phone.of(user), await Phone.of(user)];
    await caregiver.session.signOut();
    await caregiver.signIn(await newUser());
    patient.expireToken();
    await patient.sync();
    expect(patient.account.sync.outcome).toBe("synced");
  });

  it("works offline, and the next account sees and pushes nothing of the first", async () => {
    const [first, second] = [await userWithEverything(), await newUser()];
    const phone = await Phone.of(first);
    phone.network = OFFLINE;
    await phone.log(anEntry());
    await phone.session.signOut();
    await expect(phone.signIn(second)).rejects.toThrow("could not be reached");
    expect(phone.disk.has(SESSION_KEY)).toBe(false);

    phone.network = ONLINE;
    await phone.relaunch();
    expect(phone.session.account).toBeNull();
    await phone.signIn(second);
    expect(copyOf(phone, first)).toEqual([]);
    await phone.sync();
    expect([
      await phone.entries(),
      phone.store.rows("foods"),
      await rowsOf("log_entries", second.id),
    ]).toEqual([[], [], []]);
    expect(await rowsOf("log_entries", first.id)).toHaveLength(1);

    await phone.session.signOut();
    await phone.signIn(first);
    await phone.sync();
    expect(await rowsOf("log_entries", first.id)).toHaveLength(2);
  });
});

describe("deleting an account", () => {
  it("removes its rows from every table, nobody else's, and wipes every phone", async () => {
    const [user, bystander] = [await userWithEverything(), await userWithEverything()];
    const phones = await Promise.all([Phone.of(user), Phone.of(user), Phone.of(user)]);
    const [deleting, idle, withUnsent] = phones;
    const untouched = await everyRowOf(bystander);
    await withUnsent.log(anEntry());

    expect((await deleting.session.deleteAccount()).ok).toBe(true);
    await Promise.all([idle.sync(), withUnsent.sync()]);
    expect(await everyRowOf(user)).toEqual([]);
    expect(await everyRowOf(bystander)).toEqual(untouched);
    expect(phones.map(({ session }) => session.endedBy)).toEqual(["deleted", "gone", "gone"]);
    expect(phones.flatMap((phone) => keysOf(phone, user))).toEqual([]);
  });

  it("wipes nothing when the server cannot be reached", async () => {
    const phone = await Phone.of(await userWithEverything());
    const before = Object.fromEntries(phone.disk);
    phone.network = OFFLINE;
    expect((await phone.session.deleteAccount()).message).toContain("could not be reached");
    expect(Object.fromEntries(phone.disk)).toMatchObject(before);

    // Once a sync has found the account alive, a forced sign-out is only that.
    phone.network = ONLINE;
    phone.time += 120_000;
    await phone.sync();
    phone.expireToken({ refresh_token: "revoked" });
    await phone.sync();
    expect(phone.session.endedBy).toBe("signedOut");
  });

  describe("whose reply is lost", () => {
    let user, phone;
    const losingTheReply = (otherwise) => (send, url) =>
      url.includes("delete-account") ? send().then(OFFLINE) : otherwise(send);

    beforeEach(async () => {
      user = await newUser();
      phone = await Phone.of(user);
    });

    it("is reported as done", async () => {
      phone.network = losingTheReply(ONLINE);
      expect((await phone.session.deleteAccount()).ok).toBe(true);
      expect([phone.session.endedBy, keysOf(phone, user)]).toEqual(["deleted", []]);
    });

    it.each([
      ["a second try", "deleted", () => phone.session.deleteAccount()],
      ["the next sync", "deleted", () => phone.sync()],
      [
        "a launch with an expired token",
        "likelyDeleted",
        async () => {
          phone.expireToken();
          await phone.relaunch();
          await phone.sync();
        },
      ],
    ])("along with the link is settled by %s", async (_, ending, reconnect) => {
      phone.network = losingTheReply(OFFLINE);
      expect((await phone.session.deleteAccount()).message).toContain("not known whether");
      phone.network = ONLINE;
      await reconnect();
      expect(phone.session).toMatchObject({ account: null, endedBy: ending });
    });
  });

  it("is refused without a sign-in", async () => {
    expect((await anonymousClient().functions.invoke("delete-account")).error.context.status).toBe(
      401,
    );
  });
});
