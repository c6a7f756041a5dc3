import { expect, GREENS, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";

test("Today comes back from logging with the new total already on it", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("g", "radio");
  await app.fill({ Quantity: 150 });
  await app.page.evaluate(() => {
    const bar = document.querySelector("[role=progressbar][aria-label=Potassium]");
    new MutationObserver(() => {
      const sheet = document.querySelector("[aria-modal] h2");
      const isCovered = !bar.checkVisibility() || sheet?.checkVisibility({ opacityProperty: true });
      if (!isCovered) window.firstShown ??= bar.ariaValueText;
    }).observe(document, { subtree: true, attributes: true });
  });
  await app.logShown();
  expect(await app.page.evaluate(() => window.firstShown)).toMatch(/^600 of 2,000 mg/);
});

test("logging a food opened from Favorites ends on Today, every time", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("Add to favorites");
  await app.logShown();
  for (const count of [2, 3]) {
    await app.tab("Favorites");
    await app.id("result-name").click();
    await app.logShown();
    await expect(app.id("entry")).toHaveCount(count);
  }
  await app.log(GREENS, 10);
  await expect(app.id("entry")).toHaveCount(4);
});

test("a sheet that is closed again leaves Today out of sight", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("Log");
  await app.tap("Close");
  await expect(app.id("sync-line")).toHaveCount(0);
  await expect(app.field("Quantity")).toBeVisible();
});

test("logging above an unsaved edit asks first, and what stays open is up to date", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[GREENS_ID, 600]]);
  await app.signIn(user);
  await app.id("entry").click();
  await app.fill({ Quantity: 77 });
  await app.tap("See why");
  await app.tap("Add food");
  await app.pick(GREENS);
  await app.tap("g", "radio");
  await app.fill({ Quantity: 150 });
  const impactBefore = await app.id("impact-table").textContent();
  await app.tap("Log");
  await app.tap("Log to Dinner");
  await app.tap("Keep editing");
  await expect(app.id("impact-table")).not.toHaveText(impactBefore);
  for (let screens = 3; screens > 0; screens--) await app.tap("Back");
  await expect(app.field("Quantity")).toHaveValue("77");
});

test("a covered screen is out of sight and reach, and keeps its place", async ({ app, user }) => {
  await seedEntries(user, WORKED_DINNER);
  await app.signIn(user);
  const entry = app.page.getByTestId("entry").last();
  await entry.hover();
  const place = await entry.boundingBox();
  await entry.click();
  await expect(entry).toBeHidden();
  for (let presses = 0; presses < 20; presses++) {
    await app.page.keyboard.press("Tab");
    await expect(app.page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  }
  await app.tap("Back");
  expect(await entry.boundingBox()).toEqual(place);
});
