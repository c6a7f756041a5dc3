import { rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { daysAgo, expect, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";
import { inEveryLook } from "./looks";

const rightEdgeOf = async (locator) => {
  const { x, width } = await locator.boundingBox();
  return Math.round(x + width);
};

test("a meal's figures line up under one set of headings, and become pairs where they would not fit", async ({
  app,
  user,
}) => {
  await seedEntries(user, [...WORKED_DINNER, [GREENS_ID, 2500, { mealSlot: "snacks" }]]);
  await app.signIn(user);
  const [potato, subtotal] = [app.id("entry").nth(1), app.id("subtotal").first()];
  await app.expectWords(potato, "161 4.3 17 926 121 0");
  await app.expectWords(subtotal, "Dinner total, and share of the day 474 39.9 186 1,559 540 215");
  await expect(potato).toHaveAccessibleName(
    /173 g.*Sodium 17 milligrams. Potassium 926 milligrams/,
  );
  const column = [
    app.id("column-headings").getByText("Potas."),
    potato.getByText("926"),
    subtotal.getByText("1,559"),
    subtotal.getByText("13%"),
  ];
  expect(new Set(await Promise.all(column.map(rightEdgeOf))).size).toBe(1);

  await app.expectWords(app.id("meal-snacks"), "Potassium 10,000 mg");
  await app.expectWords(app.id("subtotal").last(), /Over the day's goal by itself: .*potassium/);
  await app.page.setViewportSize({ width: 320, height: 844 });
  await app.expectWords(potato, "Potassium 926 mg");
});

test("a sip takes two taps, and the user's own glass one, in mL or fl oz", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.expectTaps(2, async () => {
    await app.tap("Other fluid sizes");
    await app.tap("Sip, 30 mL");
  });
  await app.expectBar("Fluid", "30 of 1,500 mL");
  await app.tap("Undo");

  await app.tab("Settings");
  await app.tap("fl oz", "radio");
  await app.tap("Change glass");
  await app.fill({ Quantity: "0" });
  await app.tap("Save");
  await expect(app.text(/between 1 and 5,000 mL/)).toBeVisible();
  await app.fill({ Quantity: "26 oz" });
  await app.tap("Save");
  await expect(app.text(/adds 26 fl oz/)).toBeVisible();

  await app.page.reload();
  await app.role("button", "+ Fluid").dblclick();
  await app.expectBar("Fluid", "52 of 50.7 fl oz");
  await app.expectWords(app.id("goal-alert"), "52 of 50.7 fl oz");
  await expect(app.text(/^Added 52 fl oz/)).toBeVisible();
  await expect(app.text(/\bmL\b/)).toHaveCount(0);
  await app.role("progressbar", "Fluid").click();
  await app.expectWords(app.id("fluid-card"), "52 fl oz");
  await expect(app.text(/\bmL\b/)).toHaveCount(0);
  await app.tap("Back");
  await app.expectSynced();
  await app.tab("Trends");
  await app.tap("Fluid", "radio");
  await app.expectWords(app.id("trend-days"), "52 of 50.7 fl oz");
  const kept = (await rowsOf("log_entries", user.id)).filter((row) => !row.deleted_at);
  expect(kept.map((row) => Math.round(row.fluid_ml))).toEqual([769, 769]);
});

test("the calendar marks logged days, reading only the months it shows", async ({ app, user }) => {
  await seedEntries(
    user,
    ["2026-03-02", "2026-03-09", "2026-02-20", "2026-01-15"].map((date) => [
      GREENS_ID,
      50,
      { date },
    ]),
  );
  await app.page.clock.install({ time: new Date("2026-03-10T12:00:00") });
  await app.signIn(user);
  await app.page.evaluate(() => {
    const { get } = IDBObjectStore.prototype;
    window.monthsRead = new Set();
    IDBObjectStore.prototype.get = function (key) {
      const month = /log_entries\/(\d+-\d+)-\d+$/.exec(key)?.[1];
      if (month) window.monthsRead.add(month);
      return get.call(this, key);
    };
  });
  const logged = app.role("button", /, logged/);
  await app.tap("Open calendar");
  await expect(logged).toHaveText([/^2\D/, /^9\D/]);
  await app.tap("Monday, March 9, logged");
  await app.id("entry").click();
  await app.tap("Delete");
  await app.tap("Open calendar");
  await expect(logged).toHaveText([/^2\D/]);
  await app.tap("Previous month");
  await expect(logged).toHaveText([/^20\D/]);
  expect(await app.page.evaluate(() => [...window.monthsRead])).toEqual(["2026-03", "2026-02"]);
});

inEveryLook((check) =>
  test("unknown and over-goal figures, fluid sizes and the glass can be read", async ({
    app,
    user,
  }) => {
    const crackers = foodWith(
      { sodiumMg: 700, potassiumMg: null, phosphorusMg: null },
      { name: "Crackers" },
    );
    await seedEntries(user, [[GREENS_ID, 510]]);
    await seed(user, "log_entries", [entryOf(crackers, 30, { date: daysAgo(0) })]);
    await app.signIn(user);
    await app.role("button", "Dinner breakdown").evaluate((element) => element.scrollIntoView());
    await app.expectWords(app.id("entry").last(), /Not listed[^]*Not listed/);
    await app.expectWords(app.id("subtotal"), "at least 2,040");
    await check(app, "today-unknown");
    await app.tap("Other fluid sizes");
    await app.role("button", "Sip, 30 mL").click({ trial: true });
    await check(app, "fluid-sizes");
    await app.tap("Change glass");
    await app.field("Quantity").waitFor();
    await check(app, "glass");
  }),
);
