import { rowsOf, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { daysAgo, expect, GREENS, GREENS_ID, seedEntries, test } from "./app";

test("water takes one tap, a food by Food Detail four and a recent one three", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.expectTaps(1, () => app.tap("+ Fluid"));
  await app.expectTaps(4, async () => {
    await app.tap("Add to Dinner");
    await app.pick("Banana, raw", "bannana");
    await app.fill({ Quantity: "1/2" });
    await app.logShown();
  });
  await app.expectTaps(3, async () => {
    await app.tap("Add to Lunch");
    await app.tap(/^Log ½ .* of Banana/);
    await app.tap("Done");
  });
  await expect(app.id("entry")).toHaveCount(3);
  await app.expectWords(app.id("meal-lunch"), "½ banana");
});

test("a double tap logs once", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.role("button", "Log").dblclick({ delay: 60 });
  await app.role("button", "Log to Dinner").dblclick({ delay: 60 });
  await app.tap("Add to Dinner");
  await app.role("button", /^Log .* of Mustard/).dblclick();
  await app.tap("Done");
  await app.expectSynced();
  await expect(app.id("entry")).toHaveCount(2);
});

test("Food Detail follows the amount, names what is wrong with it and keeps it", async ({
  app,
  user,
}) => {
  await seedEntries(user, [
    [GREENS_ID, 250],
    [173468, 6],
  ]);
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("g", "radio");
  await app.fill({ Quantity: "62,5" });
  await app.expectWords(
    app.id("impact-table"),
    /Sodium[^%]*already over\s+Potassium\s+250 mg\s+25% of what is left/,
  );
  for (const [typed, cause] of [
    ["5001", /between 0.1 and 5,000 g/],
    ["a lot", /the number in digits/],
  ]) {
    await app.fill({ Quantity: typed });
    await app.tap("Log");
    await expect(app.text(cause)).toBeVisible();
    await expect(app.field("Quantity")).toHaveValue(typed);
  }
});

test("a pinch of salt and five litres of juice both sync", async ({ app, user }) => {
  await app.signIn(user);
  await app.log("Salt, table", 0.4);
  await app.log("Orange juice, 100%", "5,000", "mL");
  await app.expectSynced();
  expect(await rowsOf("log_entries", user.id)).toHaveLength(2);
  await app.expectWords(
    app.id("goal-alert"),
    "Calories, potassium, phosphorus and fluid are over your goals",
  );
});

test("an entry can be changed, moved, deleted and brought back", async ({ app, user }) => {
  await app.signIn(user);
  await app.tap("+ Fluid");
  await app.tap("Undo");
  await app.tap("+ Fluid");
  await app.tap("Change amount");
  await app.fill({ Quantity: 120 });
  await app.tap("Breakfast", "radio");
  await app.tap("Back");
  await app.tap("Keep editing");
  await app.tap("Save");
  await app.expectWords(app.id("meal-breakfast"), "Fluid 120 mL");
  await app.id("entry").click();
  await app.tap("Delete");
  await app.expectBar("Fluid", "0 of");
  await app.tap("Undo");
  await app.expectBar("Fluid", "120 of");
});

test("each search tab holds its own kind, and own foods come first", async ({ app, user }) => {
  const own = "<b>Pancakes</b> 100%'); --";
  await seed(user, "foods", [foodWith({}, { name: own })]);
  await app.signIn(user);
  await app.tap("Add to Breakfast");
  await app.fill({ "Search foods": "pancake" });
  await expect(app.id("result-name").first()).toHaveText(own);
  for (const [tab, names] of [
    ["Ready meals", [/^Pancakes, plain/]],
    ["My foods", [own]],
    ["Favorites", []],
  ]) {
    await app.tab(tab);
    await expect(app.id("result-name")).toHaveText(names);
  }
  await app.tab("Ingredients");
  await app.fill({ "Search foods": "🍌 (banana)? ".repeat(800) });
  await expect(app.id("result-name").first()).toHaveText("Banana, raw");
});

test("the sheet logs to another day, which shows Planning and raises no alert", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.fill({ Quantity: 10 });
  await app.tap("Log");
  await app.tap("Next day");
  await app.tap("Log to Snacks");
  await expect(app.text("Planning")).toBeVisible();
  await app.expectWords(app.role("progressbar", "Potassium"), "over");
  await app.expectSynced();
  await expect(app.id("goal-alert")).toHaveCount(0);
  await app.tap("Open calendar");
  await app.tap("Go to today");
  await expect(app.text("Nothing logged yet")).toBeVisible();
});

test("the sheet rests on the screen's edge, and its title drags it shut", async ({ app, user }) => {
  const { mouse } = app.page;
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("Log");
  // Any action on the sheet would scroll it into place, so it is left to settle alone.
  await app.page.waitForTimeout(1000);
  await expect
    .poll(async () => {
      const { y, height } = await app.role("button", "Log to Snacks").boundingBox();
      return app.page.viewportSize().height - y - height;
    })
    .toBe(16);
  await app.role("heading", "Day and meal").hover();
  await mouse.down();
  await mouse.move(150, 830, { steps: 10 });
  await mouse.up();
  await expect(app.role("heading", "Day and meal")).toHaveCount(0);
});

test("an alert for a past day names that day", async ({ app, user }) => {
  await seedEntries(user, [[2710375, 1400, { date: daysAgo(1) }]]);
  await app.signIn(user);
  await app.tap("Previous day");
  await app.tap("+ Fluid");
  await app.expectWords(app.id("goal-alert"), /\w+day, \w+ \d+.*: 1,\d+ of 1,500 mL/);
});
