import { rowsOf } from "@testing/backend";
import { daysAgo, expect, GREENS, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";
import { inEveryLook } from "./looks";

const [BEANS, RICE, CHICKEN, GREENS_CARD] = [2709852, 2708408, 2705956, 2709610].map(
  (id) => `result-${id}`,
);
const LAST_DINNER = WORKED_DINNER.map((row) => [...row, { date: daysAgo(1) }]);

const logOf = (card) => card.getByRole("button", { name: /^Log/ });

/** The card for this text, once the pause is over. */
async function search(app, text, testId) {
  await app.fill({ "Search foods": text });
  await expect(app.id(testId).getByRole("button").first()).toBeEnabled();
  return app.id(testId);
}

test("Log stays in Food Search, names the food with Undo, and shows an alert at once", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await logOf(await search(app, "half a cup of green beans", BEANS)).click();
  await expect(app.text("Added ½ cup of green beans to Dinner.")).toBeVisible();
  await expect(app.field("Search foods")).toBeFocused();
  await expect(app.field("Search foods")).toHaveValue("");

  await logOf(await search(app, `${GREENS} 500 g`, GREENS_CARD)).click();
  await app.expectWords(app.id("goal-alert"), "Potassium is over");
  await expect(app.role("button", "Done")).toHaveText("Done · 2 foods added");
  await app.tap("Undo");
  await expect(app.role("button", "Done")).toHaveText("Done · 1 food added");
  await expect(app.id("goal-alert")).toHaveCount(0);

  await app.expectWords(await search(app, "green beans", BEANS), "½ cup · 70 g · as last time");
  await app.tap("Done");
  await expect(app.id("entry")).toHaveCount(1);
});

test("a result shows, opens and logs only the amount typed", async ({ app, user }) => {
  await app.page.clock.install();
  await app.signIn(user);
  await app.tap("Add to Dinner");
  const card = await search(app, "6000 g chicken breast baked", CHICKEN);
  await app.expectWords(card, /Shown for[^]*between 0.1 and 5,000 g/);
  await logOf(card).click();
  await expect(app.field("Quantity")).toBeVisible();
  await app.tap("Back");

  await app.page.clock.pauseAt(Date.now() + 10_000);
  await app.fill({ "Search foods": "3 oz chicken breast baked" });
  await expect(logOf(card)).toBeDisabled();
  await app.page.clock.resume();
  await app.expectWords(card, /3 oz · 85 g[^]*Sodium\s+306\smg/);
  await card.click();
  await expect(app.field("Quantity")).toHaveValue("3");
  await app.logShown();
  await app.expectBar("Sodium", "306 of");
});

test("“unsalted” and the amount reach the diary, a meal and a swap", async ({ app, user }) => {
  await app.signIn(user);
  await app.tap("Previous day");
  await app.tap("Add to Dinner");
  await logOf(await search(app, "1 cup unsalted white rice", RICE)).click();
  await expect(
    app.text("Added 1 cup of white rice without salt to yesterday's Dinner."),
  ).toBeVisible();

  await app.tap("Create custom meal");
  await (await search(app, "2 cups unsalted white rice", RICE)).click();
  await app.expectWords(app.id("running-totals"), "Sodium 3 mg");
  await app.tap("Back");
  await app.tap("Discard");
  await app.tap("Done");
  await app.expectBar("Sodium", "2 of");

  await app.tap("Dinner breakdown");
  await app.id("source-row").first().click();
  await app.tap("Pick any food");
  await app.fill({ "Search foods": "3 oz chicken breast baked" });
  await app.expectWords(app.id(CHICKEN), "3 oz · 85 g");
  await app.id(CHICKEN).click();
  await app.tap("This is what I ate");
  await expect
    .poll(async () => (await rowsOf("log_entries", user.id)).map(({ grams }) => Math.round(grams)))
    .toEqual([85]);
});

test("a food that is not found can be created, and is then ready to log as typed", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.fill({ "Search foods": "2 oz Knäckebröd" });
  await expect(app.role("heading", "Food not found")).toBeVisible();
  await app.tap("Create custom food");
  await expect(app.field("Name")).toHaveValue("Knäckebröd");
  await app.fill({ "Serving size": 100, "Sodium (mg)": 1000 });
  await app.tap("Save");
  await app.logShown();
  await app.expectBar("Sodium", "567 of");
});

test.describe("by touch", () => {
  test.use({ hasTouch: true });

  test("a double tap repeats or logs once, and one Undo takes a whole meal back", async ({
    app,
    user,
  }) => {
    await seedEntries(user, LAST_DINNER);
    await app.signIn(user);
    await app.tap("Add to Dinner");
    await app.doubleTap(app.role("button", "Repeat"), 280);
    await expect(app.role("button", "Done")).toHaveText("Done · 4 foods added");
    await app.tap("Undo");
    await expect(app.role("button", "Done")).toHaveText("Done");
    await app.doubleTap(logOf(await search(app, GREENS, GREENS_CARD)), 280);
    await expect(app.role("button", "Done")).toHaveText("Done · 1 food added");
  });
});

inEveryLook((check) =>
  test("Food Search", async ({ app, user }) => {
    await seedEntries(user, LAST_DINNER);
    await app.signIn(user);
    await app.tap("Add to Dinner");
    await app.id("last-meal").scrollIntoViewIfNeeded();
    await check(app, "search-recents");
    await logOf(await search(app, "1/2 cup green beans", BEANS)).click();
    await (await search(app, "3 oz chiken breast baked", CHICKEN)).scrollIntoViewIfNeeded();
    await check(app, "search-results");
  }),
);

test("four alerts leave room for results, and one link explains the furthest over", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[GREENS_ID, 3000, { createdAt: new Date().toISOString() }]]);
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.expectWords(app.id("goal-alert"), /Protein 89.*Sodium 4.*Potassium 12.*Phosphorus 1/s);
  expect((await app.id("goal-alert").boundingBox()).height).toBeLessThan(844 / 4);
  await app.tap("See why");
  await app.expectWords(app.id("breakdown-summary"), "Potassium 12,000 mg");
});
