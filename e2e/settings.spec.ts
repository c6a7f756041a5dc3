import { grantPremium, rowsOf, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { daysAgo, expect, GREENS_ID, seedEntries, test } from "./app";

async function editGoals(app, values) {
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.fill(values);
  await app.tap("Save");
}

test("a lowered goal alerts today, leaves yesterday green and steps the trend", async ({
  app,
  user,
}) => {
  await seedEntries(user, [
    [GREENS_ID, 400],
    [GREENS_ID, 425, { date: daysAgo(1) }],
    [GREENS_ID, 75, { date: daysAgo(4) }],
    [GREENS_ID, 999, { date: daysAgo(-1) }],
  ]);
  await app.signIn(user);
  await editGoals(app, { "Potassium (mg)": "1,500" });
  await app.expectWords(app.id("goal-alert"), "1,600 of 1,500 mg");
  await app.tab("Today");
  await app.tap("Previous day");
  await app.expectBar("Potassium", "1,700 of 2,000 mg, 85%, within goal");
  await app.tab("Trends");
  await app.expectWords(
    app.id("trend-summary"),
    "Daily average 1,200 mg Days over goal 1 Days logged 3",
  );
  await expect(app.page.getByTestId("total-line")).toHaveAttribute("d", /^M[^ML]+M[^ML]+L[^ML]+$/);
});

test("a bad goal is named beside its field, and the form keeps everything", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await editGoals(app, { "Protein (g)": 55, "Fluid (mL)": "10001" });
  await expect(
    app.text("A goal must be greater than 0 and no more than 10,000 mL."),
  ).toBeInViewport();
  await expect(app.field("Protein (g)")).toHaveValue("55");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("goals saved three times do not drift", async ({ app, user }) => {
    await app.signIn(user);
    for (const values of [{ "Protein (g)": "52,5" }, {}, { "Fluid (mL)": "1.200" }, {}])
      await editGoals(app, values);
    await app.tab("Today");
    await app.expectBar("Protein", "0,0 of 52,5 g");
    await app.expectBar("Potassium", "0 of 2.000 mg");
    await app.expectBar("Fluid", "0 of 1.200 mL");
  });
});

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
