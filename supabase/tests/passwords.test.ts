import { anonymousClient, mailedCode, newCredentials, newUser } from "@testing/backend";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { authRefusal, confirmingAuth } from "./confirmingAuth";

const NEW_PASSWORD = "a new long password";
const signsIn = async (email, password) =>
  !(await anonymousClient().auth.signInWithPassword({ email, password })).error;
const enterCode = async ({ session }, kind, email) =>
  (await session.signIn({ method: "verify", kind, email, code: await mailedCode(email) })).value;

it("replaces a forgotten password after a code", async () => {
  const [phone, { email, password }] = [new Phone(), await newUser()];
  expect((await phone.session.signIn({ method: "recovery", email })).value).toBe("codeSent");
  expect(await enterCode(phone, "recovery", email)).toBe("signedIn");
  expect(phone.session.isChoosingPassword).toBe(true);
  await phone.session.changePassword(NEW_PASSWORD);
  expect([await signsIn(email, password), await signsIn(email, NEW_PASSWORD)]).toEqual([
    false,
    true,
  ]);
});

it("gives a first password to an account made with a code, even if a reply is lost", async () => {
  const [phone, { email }] = [new Phone(), newCredentials()];
  await phone.session.signIn({ method: "code", email });
  await enterCode(phone, "code", email);
  expect(phone.session.isChoosingPassword).toBe(false);
  phone.network = (send) => send().then(OFFLINE);
  expect((await phone.session.changePassword(NEW_PASSWORD)).message).toContain("try again");
  phone.network = ONLINE;
  expect((await phone.session.changePassword(NEW_PASSWORD)).ok).toBe(true);
  expect(await signsIn(email, NEW_PASSWORD)).toBe(true);
});

it.each(["reauthentication_needed", "current_password_required"])(
  "names the way that works when a project answers %s",
  async (code) => {
    const phone = await Phone.of(await newUser());
    phone.network = async () => authRefusal(400, code, "No");
    expect((await phone.session.changePassword(NEW_PASSWORD)).message).toContain(
      "Forgot password?",
    );
  },
);

describe("signing up where the project confirms e-mail", () => {
  let phone, email, password;
  const ask = (method, changes) => phone.session.signIn({ method, email, password, ...changes });

  beforeEach(() => {
    ({ email, password } = newCredentials());
    phone = Object.assign(new Phone(), { network: confirmingAuth() });
  });

  it("waits for the code, which can be sent again", async () => {
    expect([(await ask("signUp")).value, phone.session.account]).toEqual(["codeSent", null]);
    expect((await ask("confirmation")).value).toBe("codeSent");
    expect(await enterCode(phone, "confirmation", email)).toBe("signedIn");
    expect([phone.session.isChoosingPassword, await signsIn(email, password)]).toEqual([
      false,
      true,
    ]);
  });

  it("says that an address is taken, and promises no code", async () => {
    ({ email } = await newUser());
    expect((await ask("signUp")).message).toContain("already has an account");
  });

  it("goes on from a later sign-in, and keeps the password", async () => {
    await ask("signUp");
    await phone.relaunch();
    expect((await ask("password")).value).toBe("codeSent");
    await enterCode(phone, "confirmation", email);
    expect(await signsIn(email, password)).toBe(true);
  });

  it("takes the password of the second try", async () => {
    await ask("signUp");
    await ask("signUp", { password: NEW_PASSWORD });
    await enterCode(phone, "confirmation", email);
    expect([await signsIn(email, password), await signsIn(email, NEW_PASSWORD)]).toEqual([
      false,
      true,
    ]);
  });

  it("asks for the password again if it could not be saved", async () => {
    await ask("signUp");
    phone.network = (send, url) => (url.includes("/auth/v1/user") ? OFFLINE() : send());
    expect(await enterCode(phone, "confirmation", email)).toBe("signedIn");
    expect(phone.session.isChoosingPassword).toBe(true);
  });
});
