import { catalogItems, seed } from "@testing/backend";
import { entryOf } from "@testing/builders";
import { daysAgo, expect, GREENS_ID, test } from "./app";
import { lineOf, MILK_DAY, openBreakdown, POTATO_DAY, reach } from "./breakdownSteps";
import { inEveryLook } from "./looks";

const scrollTo = async (app, locator) =>
  (await reach(app, locator)).first().evaluate((element) => element.scrollIntoView());

test.use({ contextOptions: { reducedMotion: "reduce" } });

inEveryLook((check) => {
  test("the breakdown of an ordinary day", async ({ app, user }) => {
    await openBreakdown(app, user, POTATO_DAY);
    await app.expectWords(app.id("way-back"), "white rice");
    await check(app, "breakdown");
    await app.id("source-row").first().click();
    await app.id("swap-row").first().click();
    await check(app, "breakdown-swap");
    await scrollTo(app, app.id("preview-table"));
    await check(app, "breakdown-preview");
    await app.tap("Pick any food");
    await app.fill({ "Search foods": "bread" });
    await expect(app.id("result-name").first()).toContainText("Bread");
    await check(app, "breakdown-pick");
    await app.tap("Close");
    await app.tap("Clear changes");
    await scrollTo(app, app.id("meal-by-meal"));
    await check(app, "breakdown-meals");
    await (await reach(app, app.role("button", "All foods, all nutrients"))).click();
    await scrollTo(app, app.id("ratio-card"));
    await check(app, "breakdown-table");
    await app.tab("Snacks");
    await check(app, "breakdown-empty");
  });

  test("the breakdown at its extremes", async ({ app, user }) => {
    const items = await catalogItems();
    const name = "Greens, mustard, fresh, chopped, cooked, boiled, drained, with fat added, "
      .repeat(3)
      .slice(0, 184);
    const [breakfast, snacks] = [{ mealSlot: "breakfast" }, { mealSlot: "snacks" }];
    await seed(user, "log_entries", [
      entryOf({ ...items.get(GREENS_ID), name }, 1500, { date: daysAgo(0), ...breakfast }),
    ]);
    const forty = [...items.keys()].slice(20, 60).map((fdcId) => [fdcId, 30]);
    await openBreakdown(
      app,
      user,
      [...forty, ...MILK_DAY, [174612, 56, snacks], [2709228, 90, snacks]],
      "Breakfast",
    );
    await check(app, "breakdown-long-name");
    await app.tab("Lunch");
    await app.tap(/^Sodium/, "radio");
    await lineOf(app, "Italian").click();
    await lineOf(app, "Salami").click();
    await app.tap("None", "radio");
    await check(app, "breakdown-ingredient");
    await app.tap("This is what I ate");
    await app.id("left-out-row").waitFor();
    await check(app, "breakdown-left-out");
    await app.tap("Close message");
    await app.tab("Snacks");
    await app.tap(/^Potassium/, "radio");
    await scrollTo(app, app.role("tab", "Day"));
    await check(app, "breakdown-unknown");
    await app.tab("Day");
    await app.tap("By ingredient");
    await check(app, "breakdown-day");
    await app.id("way-back").click();
    await check(app, "breakdown-way-back");
  });
});
