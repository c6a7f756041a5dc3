import { once } from "node:events";
import { SESSION_KEY } from "@/data/supabase/connection";
import { anonymousClient, mailedCode, newCredentials, newUser, rowsOf } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { everyRowOf, userWithEverything } from "./fullAccount";

const anEntry = () => entryOf(foodWith({}), 100);
const HANGING = (_, __, { signal }) =>
  once(signal, "abort").then(() => Promise.reject(signal.reason));
const keysOf = (phone, { id }) => [...phone.disk.keys()].filter((key) => key.includes(id));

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

  it("goes on to the code where the project confirms e-mail", async () => {
    const phone = new Phone();
    phone.network = async (send) => Response.json((await (await send()).json()).user);
    expect((await phone.session.signIn({ method: "signUp", ...newCredentials() })).value).toBe(
      "codeSent",
    );
    expect(phone.session.account).toBeNull();
  });

  it.each([
    ["email or password is wrong", ONLINE],
    ["could not be reached", OFFLINE],
    ["Too many tries", async () => Response.json({ msg: "Slow down" }, { status: 429 })],
  ])("can fail with: %s", async (cause, network) => {
    const phone = Object.assign(new Phone(), { network });
    expect(
      (await phone.session.signIn({ method: "password", ...newCredentials() })).message,
    ).toContain(cause);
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
  it("by force keeps pending entries for the user's return", async () => {
    const user = await newUser();
    const phone = await Phone.of(user);
    await phone.log(anEntry());
    phone.expireToken({ refresh_token: "revoked" });
    await phone.sync();
    expect(phone.session).toMatchObject({ account: null, endedBy: "signedOut" });
    await phone.signIn(user);
    await phone.sync();
    expect(await rowsOf("log_entries", user.id)).toHaveLength(1);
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
    expect(keysOf(phone, first).filter((key) => key.includes("/rows/"))).toEqual([]);

    phone.network = ONLINE;
    await phone.relaunch();
    expect(phone.session.account).toBeNull();
    await phone.signIn(second);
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
    for (const phone of phones)
      expect([phone.session.endedBy, keysOf(phone, user)]).toEqual(["deleted", []]);
  });

  it("wipes nothing when the server cannot be reached", async () => {
    const phone = await Phone.of(await userWithEverything());
    const before = new Map(phone.disk);
    phone.network = OFFLINE;
    expect((await phone.session.deleteAccount()).message).toContain("could not be reached");
    expect(phone.disk).toEqual(before);
  });

  it("is refused without a sign-in", async () => {
    expect((await anonymousClient().functions.invoke("delete-account")).error.context.status).toBe(
      401,
    );
  });
});
