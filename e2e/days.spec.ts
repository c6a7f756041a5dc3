import { longDate } from "@/domain/diary/days";
import { daysAgo, expect, GREENS_ID, seedEntries, test } from "./app";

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
  await app.tap("Saturday, March 7, logged");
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
  await app.expectWords(app.id("goal-alert"), "2,400 of 2,000 mg (with food that you planned)");
});

test("no frame shows one day's heading over another day's food", async ({ app, user }) => {
  await seedEntries(
    user,
    [0, 1, 2, 3].map((days) => [GREENS_ID, 100 + days, { date: daysAgo(days) }]),
  );
  await app.signIn(user);
  await app.page.reload();
  await app.expectBar("Potassium", "400 of");
  await app.page.evaluate(() => {
    window.seen = {};
    const textOf = (selector) => document.querySelector(selector)?.innerText;
    new MutationObserver(() => {
      const grams = /10\d g/.exec(textOf("[data-testid=entry]"))?.[0];
      if (grams) (window.seen[textOf("h1")] ??= {})[grams] = true;
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  for (const total of [404, 408, 412]) {
    await app.tap("Previous day");
    await app.expectBar("Potassium", `${total} of`);
  }
  const seen = await app.page.evaluate(() => window.seen);
  expect(Object.values(seen).slice(-3).map(Object.keys)).toEqual([["101 g"], ["102 g"], ["103 g"]]);
});

test("today's alert names its day on another day's page", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 600]]);
  await app.signIn(user);
  const date = longDate(daysAgo(0), daysAgo(0));
  await expect(app.id("goal-alert")).not.toContainText(date);
  await app.tap("Previous day");
  await app.expectWords(app.id("goal-alert"), `${date}: 2,400 of 2,000 mg`);
});
