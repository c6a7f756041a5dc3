import { mailedCode, newCredentials, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { testEmulator } from "../scripts/lib/testEmulator";
import { daysAgo, expect, GREENS, GREENS_ID, seedEntries, test } from "./app";

const server = () => `${testEmulator().url}/**`;

test("sign-in names an unreachable server, then works with a one-time code", async ({ app }) => {
  const { email } = newCredentials();
  await app.page.goto("/");
  await app.setOffline(true);
  await app.fill({ Email: ` ${email.toUpperCase()} ` });
  await app.tap("Send me a one-time code");
  await expect(app.text(/could not be reached/)).toBeVisible();
  await app.setOffline(false);
  await app.tap("Send me a one-time code");
  await app.field("Code").waitFor();
  await app.fill({ Code: (await mailedCode(email)).replace(/^.../, "$& ") });
  await app.tap("Verify");
  await expect(app.role("heading", "Your daily goals")).toBeVisible();
});

test("with an expired token and a silent server, Today opens and logging works", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.log(GREENS, 100);
  await app.page.route(server(), () => undefined);
  await app.page.evaluate(() => {
    localStorage["v1/session"] = JSON.stringify({
      ...JSON.parse(localStorage["v1/session"]),
      expires_at: 1,
    });
  });
  await app.page.reload();
  await app.log(GREENS, 50);
  await app.expectBar("Potassium", "600 of");
});

test("a second phone waits for the goals instead of asking for new ones", async ({ app, user }) => {
  await app.page.route("**/pull_changes", (route) => route.abort());
  await app.page.goto("/");
  await app.submitSignIn(user);
  await app.expectWords(app.id("sync-line"), "Server not reached");
  await expect(app.role("button", "Save")).toHaveCount(0);
  await app.page.unrouteAll();
  await app.tap("Try again");
  await app.expectBar("Potassium", "0 of 2,000 mg");
});

test("a new phone shows today before the history, and calls no unfetched day empty", async ({
  app,
  user,
}) => {
  await seedEntries(user, [
    [GREENS_ID, 100],
    [GREENS_ID, 200, { date: daysAgo(1) }],
  ]);
  await app.page.route("**/pull_changes", (route) =>
    route.request().postDataJSON().only_day === daysAgo(0) ? route.continue() : route.abort(),
  );
  await app.page.goto("/");
  await app.submitSignIn(user);
  await app.expectBar("Potassium", "400 of");
  await app.tap("Previous day");
  await expect(app.text(/may not have reached this phone/)).toBeVisible();
  await expect(app.text("Nothing logged yet")).toHaveCount(0);
});

test("foods, meals, favorites and goals made offline sync later; a clash says how to mend it", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openFood("Soup, chicken noodle");
  await app.setOffline(true);
  await seed(user, "foods", [foodWith({}, { name: "Cordial" })]);
  for (const button of ["Add to favorites", "Copy and edit", "Save"]) await app.tap(button);
  await app.logShown();
  await app.tap("Add to Lunch");
  await app.tap("Create custom food");
  await app.tap("This is a drink", "switch");
  await app.tap("mL", "radio");
  await app.fill({ Name: "cordial", "Serving size": 200 });
  await expect(app.field("Fluid (mL)")).toHaveValue("200");
  await app.tap("Save");
  await app.logShown();
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.fill({ "Fluid (mL)": 1000 });
  await app.tap("Save");
  await app.tab("Today");
  await app.expectBar("Fluid", "415 of 1,000 mL");
  await app.expectWords(app.id("sync-line"), "6 changes waiting");

  await app.setOffline(false);
  await expect(
    app.text(/“cordial” is only on this phone. Another of your foods has this name/),
  ).toBeVisible();
  await app.expectWords(app.id("sync-line"), "1 change waiting");
  await app.tap("Open cordial");
  await app.fill({ Name: "Lime cordial" });
  await app.tap("Save");
  await app.expectSynced();
});

test("signing out warns of unsent changes and keeps them for the user's return", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.setOffline(true);
  await app.tap("+ Fluid");
  await app.tab("Settings");
  await app.tap("Sign out");
  await expect(app.text("1 change not synced")).toBeVisible();
  await app.tap("Sign out anyway");
  await app.setOffline(false);
  await app.submitSignIn(user);
  await app.expectBar("Fluid", "250 of");
  await app.expectSynced();
});

test("a failed write is shown and never reported as logged", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.fill({ Quantity: 2 });
  await app.tap("Log");
  await app.tap("Log to Dinner");
  await expect(app.text(/^Not saved/)).toBeVisible();
  await expect(app.field("Quantity")).toHaveValue("2");
  await app.tap("Back");
  await app.tap("Back");
  await expect(app.text("Nothing logged yet")).toBeVisible();
});

test("one unreadable value leaves three pending entries, and the user is told", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.page.route(server(), (route) => route.abort());
  await app.role("button", "+ Fluid").click({ clickCount: 3 });
  await app.expectBar("Fluid", "750 of");
  await app.store(`v1/user/${user.id}/rows/log_entries/${daysAgo(0)}`, "{broken");
  await app.page.reload();
  await expect(app.text(/could not be read/)).toBeVisible();
  await expect(app.id("entry")).toHaveCount(3);
});

test("a screen that throws gives a way back", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 100]]);
  await app.signIn(user);
  await app.page.evaluate(() => {
    document.createElementNS = () => {
      throw new Error("Nothing can be drawn.");
    };
  });
  await app.tap("Dinner breakdown");
  await app.tap("Back to Today");
  await app.expectBar("Potassium", "400 of");
});
