import { expect, GREENS_ID, seedEntries, test } from "./app";

async function moveTo({ page }, timezoneId, earlier) {
  await earlier?.detach();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId });
  return devtools;
}

test("an entry keeps its date when the phone moves from New York to Tokyo", async ({
  app,
  user,
}) => {
  const newYork = await moveTo(app, "America/New_York");
  await app.page.clock.install({ time: new Date("2026-03-07T21:00:00-05:00") });
  await app.signIn(user);
  await app.tap("+ Fluid");
  for (const day of ["Sunday, March 8", "Monday, March 9"]) {
    await app.tap("Next day");
    await expect(app.text(day)).toBeVisible();
  }
  await moveTo(app, "Asia/Tokyo", newYork);
  await app.page.reload();
  await expect(app.text("Sunday, March 8")).toBeVisible();
  await app.expectBar("Fluid", "0 of");
  await app.tap("Open calendar");
  await app.tap("Saturday, March 7");
  await app.expectBar("Fluid", "250 of");
});

test("Today follows midnight, and a planned day alerts once it has come", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 600, { date: "2026-11-01" }]]);
  await app.page.clock.install({ time: new Date("2026-10-31T23:50:00") });
  await app.signIn(user);
  await app.setOffline(true);
  await expect(app.id("goal-alert")).toHaveCount(0);
  await app.page.clock.fastForward("11:00");
  await expect(app.text("Sunday, November 1")).toBeVisible();
  await app.expectWords(app.id("goal-alert"), "2,400 of 2,000 mg");
});
