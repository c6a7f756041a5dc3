import { range } from "es-toolkit";
import { catalogItems, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { expect, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";
import {
  lineOf,
  MILK_DAY,
  openBreakdown,
  POTATO_DAY,
  reach,
  SANDWICH,
  UNSALTED_DINNER,
} from "./breakdownSteps";

const SOUP_ID = 2709149;

test("an alert leads to the amount that would have kept the day under, with Undo", async ({
  app,
  user,
}) => {
  await seedEntries(user, [...WORKED_DINNER, [GREENS_ID, 150, { mealSlot: "lunch" }]]);
  await app.signIn(user);
  await app.tap("See why");
  await app.expectWords(app.id("breakdown-summary"), "108% Potassium 2,159 mg");
  await lineOf(app, "Potatoes").click();
  await expect(
    app.text("Up to 143 g would have kept the day within your potassium goal."),
  ).toBeVisible();
  await app.tap("Other", "radio");
  await app.fill({ "Amount in g": 9000 });
  await expect(app.text(/between 0.1 and 5,000 g/)).toBeVisible();
  await app.fill({ "Amount in g": 143 });
  await app.expectWords(app.id("preview-table"), "Potassium 2,159 (over) → 1,999 mg");
  await app.tap("This is what I ate");
  await expect(app.text("Dinner now has 143 g of baked potatoes.")).toBeVisible();
  await app.tap("Back");
  await app.expectBar("Potassium", "1,999 of 2,000 mg");
  await expect(app.id("goal-alert")).toHaveCount(0);
  await app.tap("Undo");
  await app.expectWords(app.id("goal-alert"), "2,159 of 2,000 mg");
});

test("the salt that USDA assumes is named, and left out of a whole dinner with one Undo", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, UNSALTED_DINNER);
  await app.setOffline(true);
  await app.expectWords(
    app.id("breakdown-summary"),
    "The salt that USDA's recipes assume brought 95% of it.",
  );
  await app.tap("By ingredient");
  await app.id("source-row").first().click();
  await app.tap("None", "radio");
  await app.tap("This is what I ate");
  await expect(app.text("Dinner now has no added salt in 3 foods.")).toBeVisible();
  await expect(app.role("radio", /^Sodium [345]\d mg/)).toBeChecked();
  await expect(app.id("left-out-row")).toBeInViewport();
  await app.tap("Undo");
  await expect(app.role("radio", /^Sodium 778 mg/)).toBeChecked();
});

test("a swap and an amount add up, and are saved for next time with the diary left alone", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, POTATO_DAY.slice(2));
  await lineOf(app, "Potato").click();
  await app.id("swap-row").filter({ hasText: "White rice" }).click();
  await lineOf(app, "Chicken").click();
  await app.tap("½", "radio");
  await app.expectWords(app.id("preview-table"), "The day with 2 changes");
  const previewed = [
    ...(await app.id("preview-table").innerText()).matchAll(/(\w+)\n.* →\s([\d,.]+)/g),
  ];
  expect(previewed).toHaveLength(6);
  await app.tap("Save for next time");
  await expect(app.text(/^Saved “Dinner: white rice, .*” to Favorites/)).toBeVisible();
  await app.tap("Back");
  await app.expectBar("Potassium", "2,035 of");

  await app.tap("Next day");
  await app.tap("Add to Dinner");
  await app.tab("Favorites");
  await app.id("result-name").click();
  await app.logShown();
  for (const [, nutrient, figure] of previewed) await app.expectBar(nutrient, `${figure} of`);
});

test("saving for next time stops at the free limit, and keeps the changes", async ({
  app,
  user,
}) => {
  await seed(
    user,
    "foods",
    range(20).map(() => foodWith({})),
  );
  await openBreakdown(app, user, POTATO_DAY);
  await app.id("way-back").click();
  await app.tap("Save for next time");
  await expect(app.role("button", "Upgrade")).toBeVisible();
  await app.tap("Not now");
  await app.expectWords(app.id("preview-table"), "The day with 1 change");
});

test("a meal that cannot do it alone names the changes that together would", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, [...MILK_DAY, [2705956, 97]], "Breakfast");
  await app.tap(/^Phosphorus/, "radio");
  await app.expectWords(app.id("breakdown-summary"), /Day: 52\d mg over/);
  await app.expectWords(app.id("way-back"), /The day would be \d{3} of 800 mg with\n• .*\n• /);
  await app.expectWords(app.id("way-back"), "the whole milk all day");
  await app.tab("Day");
  await expect(app.id("source-row").nth(2)).toBeInViewport({ ratio: 1 });
  await app.expectTaps(1, () => app.id("way-back").click());
  await app.expectWords(app.id("preview-table"), /The day with [23] changes/);
  await app.tap("This is what I ate");
  await app.expectWords(app.id("breakdown-summary"), /Day: \d+ mg left/);
});

test("any food can be picked through search", async ({ app, user }) => {
  await openBreakdown(app, user, POTATO_DAY);
  await lineOf(app, "Potato").click();
  await app.tap("Pick any food");
  await app.fill({ "Search foods": "mustard greens" });
  await app
    .id("result-name")
    .filter({ hasText: /^Mustard greens, fresh/ })
    .click();
  await app.expectWords(app.id("swap-row").last(), "379 mg less Same weight");
  await expect(app.id("swap-row").last()).toBeChecked();
  await app.tap("This is what I ate");
  await app.expectWords(lineOf(app, "Mustard greens").first(), "1,140 mg 285 g");
});

test("a changed line in a long list stays in view", async ({ app, user }) => {
  const others = [...(await catalogItems()).keys()].filter((id) => id !== GREENS_ID).slice(20, 45);
  await openBreakdown(app, user, [...others.map((fdcId) => [fdcId, 30]), [GREENS_ID, 400]]);
  await app.tap(/^Potassium/, "radio");
  const greens = lineOf(app, "Mustard greens, fresh, cooked, fat");
  await greens.click();
  await app.tap("Other", "radio");
  await app.fill({ "Amount in g": 1 });
  await app.tap("This is what I ate");
  await app.expectWords(greens, "4 mg 1 g");
  await expect(greens).toBeInViewport();
});

test("a dish's weight follows a removed ingredient, which can be restored", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, [SANDWICH], "Lunch");
  await lineOf(app, "Italian").click();
  await lineOf(app, "(Bread|Roll)").first().click();
  await app.tap("None", "radio");
  await app.tap("This is what I ate");
  await expect(app.id("left-out-row")).toBeInViewport();
  await app.expectWords(lineOf(app, "Italian"), /\s1[0-2]\d(\.\d)? g · adjusted/);
  await app.tap(/^Restore/);
  await app.expectWords(lineOf(app, "Italian"), "1,667 mg 165 g");
});

test("soup logged in cups is changed in cups", async ({ app, user }) => {
  const cup = (await catalogItems()).get(SOUP_ID).units.find(({ label }) => label === "1 cup");
  await openBreakdown(app, user, [[SOUP_ID, { amount: 4, unit: cup }]]);
  await app.id("source-row").first().click();
  await expect(app.text(/^Up to 3\.\d cups would/)).toBeVisible();
  await app.tap("Other", "radio");
  await app.fill({ "Amount in cups": "1 1/2" });
  await app.tap("This is what I ate");
  await expect(app.text("Dinner now has 1½ cups of chicken noodle soup.")).toBeVisible();
});

test("a small phone with large text, two alerts and a message still has a page", async ({
  app,
  user,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.scaleText(2);
  await openBreakdown(app, user, [[2709524, 100]]);
  await (await reach(app, app.id("source-row"))).first().click();
  await app.tap("Other", "radio");
  await app.fill({ "Amount in g": 1140 });
  await app.tap("This is what I ate");
  await app.expectWords(app.id("goal-alert"), /sodium.*potassium/i);
  await expect(app.role("button", "Undo")).toBeVisible();
  const line = lineOf(app, "Potato").first();
  await line.scrollIntoViewIfNeeded();
  await expect(line).toBeInViewport({ ratio: 0.9 });
});
