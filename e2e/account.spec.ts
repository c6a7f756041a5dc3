import { addDays, addMonths, format } from "date-fns";
import { mailedCode, newCredentials } from "@testing/backend";
import { expect, test } from "./app";

async function enterCode(app, email) {
  await app.field("Code").waitFor();
  await app.fill({ Code: await mailedCode(email) });
  await app.tap("Verify");
}

async function savePasswordAndUseIt(app, email, password) {
  await app.fill({ "New password": password });
  await app.tap("Save password");
  await expect(app.text("Your new password is saved.").first()).toBeVisible();
  await app.tab("Settings");
  await app.tap("Sign out");
  await app.submitSignIn({ email, password });
  await app.expectSynced();
}

test("a forgotten password is replaced after a code, and changed again in Settings", async ({
  app,
  user,
}) => {
  await app.page.goto("/");
  await app.fill({ Email: user.email });
  await expect(app.page.getByLabel("Password")).toHaveCount(1);
  await app.tap("Forgot password?");
  await enterCode(app, user.email);
  await app.fill({ "New password": "short" });
  await app.tap("Save password");
  await expect(app.role("alert")).toContainText("at least 8 characters");
  await savePasswordAndUseIt(app, user.email, "the second password");
  await app.tab("Settings");
  await app.tap("Change password");
  await savePasswordAndUseIt(app, user.email, "the third password");
});

test("a code for an unknown address names the new account and offers another address", async ({
  app,
  user,
}) => {
  const { email } = newCredentials();
  await app.page.goto("/");
  await app.fill({ Email: email });
  await app.tap("Send me a one-time code");
  await enterCode(app, email);
  await expect(app.text(`This is a new account for ${email}.`)).toBeInViewport();
  await app.tap("Use another address");
  await app.submitSignIn(user);
  await app.expectSynced();
});

test("a sign-in error clears when its field is corrected or the form is switched", async ({
  app,
}) => {
  const errors = app.role("alert");
  await app.page.goto("/");
  await app.tap("Sign in");
  await expect(errors).toHaveCount(2);
  await app.fill({ Email: "n" });
  await expect(errors).toContainText("Enter your password.");
  for (const correct of [
    () => app.fill({ Password: "other" }),
    () => app.tap("New here? Sign up"),
  ]) {
    await app.submitSignIn(newCredentials());
    await expect(errors).toContainText("email or password is wrong");
    await correct();
    await expect(errors).toHaveCount(0);
  }
});

test("signing out offline asks first, and a deletion neither offers Cancel nor needs its reply", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.tab("Settings");
  await app.setOffline(true);
  await app.tap("Sign out");
  await expect(app.role("dialog", "Sign out while offline?")).toContainText("cannot sign in again");
  await app.tap("Cancel");
  await app.setOffline(false);

  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await app.page.route("**/delete-account", hold);
  await app.tap("Delete account");
  await app.tap("Delete everything");
  const request = await held;
  await app.page.keyboard.press("Escape");
  await expect(app.text(/can no longer be stopped/)).toBeVisible();
  await expect(app.role("button", "Cancel")).toHaveCount(0);
  await request.fetch();
  await request.abort();
  await expect(app.text("The account and its data were deleted.")).toBeVisible();
});

test("a receipt is sent again after a failed check and at its end, with no second Buy", async ({
  app,
  user,
}) => {
  const end = addMonths(new Date(), 1);
  const date = format(end, "MMMM d, yyyy");
  const relaunchInSettings = () => app.page.reload().then(() => app.tab("Settings"));
  const failChecks = () => app.page.route("**/verify-purchase", (route) => route.abort());
  await app.signIn(user);
  await failChecks();
  await app.tab("Settings");
  await app.tap("Upgrade to Premium");
  await app.tap("Buy");
  await expect(app.text(/no need to buy again/)).toBeVisible();
  await expect(app.role("button", "Restore")).toBeEnabled();
  await expect(app.role("button", "Buy")).toHaveCount(0);

  await app.page.unrouteAll();
  await relaunchInSettings();
  await expect(app.text(`Active until ${date}.`)).toBeVisible();
  await app.tap("Your Premium");
  await app.tap("Restore");
  await expect(app.role("button", "Restore")).toBeEnabled();

  await failChecks();
  await app.page.clock.setSystemTime(addDays(end, 1));
  await Promise.all([app.page.waitForRequest("**/verify-purchase"), relaunchInSettings()]);
  await app.tap("Your Premium");
  await expect(app.text(`Premium ran until ${date}.`)).toBeVisible();
  await expect(app.role("button", "Buy")).toHaveCount(0);
});
