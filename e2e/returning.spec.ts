import { expect, GREENS, seedEntries, test, WORKED_DINNER } from "./app";

test("Today comes back from logging with the new total already on it", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("g", "radio");
  await app.fill({ Quantity: 150 });
  await app.page.evaluate(() => {
    const bar = document.querySelector("[role=progressbar][aria-label=Potassium]");
    new MutationObserver(() => {
      if (bar.checkVisibility()) window.firstShown ??= bar.ariaValueText;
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
