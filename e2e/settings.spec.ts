import { grantPremium, rowsOf, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { daysAgo, expect, GREENS_ID, seedEntries, test } from "./app";

test("showing grams changes no stored value", async ({ app, secondPhone, user }) => {
  await seed(user, "foods", [foodWith({ sodiumMg: 960 }, { name: "Broth" })]);
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("g", "radio");
  await app.tab("Today");
  await app.openFood("Broth");
  await app.expectWords(app.id("impact-table"), "Sodium 0.48 g");
  await app.tap("Edit food");
  await expect(app.field("Sodium (mg)")).toHaveValue("480");
  await app.fill({ Name: "Clear broth" });
  await app.tap("Save");
  await expect.poll(() => rowsOf("foods", user.id)).toMatchObject([{ name: "Clear broth" }]);
  await secondPhone.signIn(user);
  await secondPhone.openFood("Clear broth");
  await secondPhone.expectWords(secondPhone.id("impact-table"), "Sodium 480 mg");
});

test("a failed purchase shows the store's message; a good one unlocks Month and can be restored", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[GREENS_ID, 100, { date: daysAgo(20) }]]);
  await app.signIn(user);
  await app.tab("Trends");
  await app.tab("Month");
  await app.id("premium-lock").click();
  await expect(app.text(/local test store/)).toBeVisible();
  await app.store(
    "v1/device/test-store-result",
    JSON.stringify({ kind: "failed", message: "Your card was declined." }),
  );
  await app.tap("Buy");
  await expect(app.text("Your card was declined.")).toBeVisible();
  expect(await rowsOf("users", user.id)).toMatchObject([{ premium: false }]);

  await app.store("v1/device/test-store-result", undefined);
  await app.tap("Buy");
  await expect(app.text("You have Premium")).toBeVisible();
  await grantPremium(user.id, "-1 day");
  await app.tap("Back");
  await app.id("premium-lock").click();
  await app.tap("Restore");
  await app.tap("Back");
  await app.expectWords(app.id("trend-summary"), "last 30 days Daily average 400 mg");
});
