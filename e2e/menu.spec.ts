import { subDays } from "date-fns/subDays";
import { sql } from "@testing/backend";
import { hasUsdaData } from "@testing/usdaData";
import { daysAgo, expect, test } from "./app";
import { cacheWholeCatalog } from "./wholeCatalog";

/** After the sample hemodialysis menu at sharecare.com/health/dialysis: what is typed, the food meant, and its grams. */
const MENU = {
  Breakfast: [
    ["4 oz cranberry juice", /^Cranberry juice/, 124],
    ["2 eggs", /^Egg, whole, (cooked|boiled)/, 100],
    ["2 slices white toast", /^Bread, white.*toasted/, 50],
    ["2 tsp butter", /^Butter, (NFS|salted|stick)/, 9.4],
    ["6 oz coffee", /^Coffee, (NS|brewed)/, 180],
  ],
  Lunch: [
    ["3 oz canned tuna", /^Fish, tuna.*canned/, 85],
    ["hard roll", /^Rolls?, .*hard/, 56],
    ["1 leaf lettuce", /^Lettuce.*raw/, 8],
    ["1 tbsp mayonnaise", /mayonnaise, regular/i, 14],
    ["1/2 cup coleslaw", /^Coleslaw$/, 110],
    ["1 oz salt-free pretzels", /pretzels, hard.*unsalted/i, 28],
    ["1/2 cup canned peaches", /^Peach(es)?, canned/, 125],
    ["8 oz ginger ale", /ginger ale$/, 248],
  ],
  Dinner: [
    ["4 oz hamburger patty", /^Beef, ground.*patty/, 113],
    ["hamburger bun", /^Rolls?, .*hamburger/, 52],
    ["2 tsp ketchup", /^(Ketchup|Catsup)$/, 11],
    ["1 cup salad greens", /salad greens, raw/, 35],
    ["1 tbsp oil and vinegar dressing", /vinegar and oil/, 16],
    ["8 oz lemonade", /^Lemonade/, 248],
  ],
  Snacks: [
    ["4 oz milk", /^Milk, (NFS|whole|reduced fat)/, 122],
    ["1 slice apple pie", /^Pie, apple/, 150],
  ],
};
const LINES = Object.entries(MENU).flatMap(([meal, lines]) => lines.map((line) => [meal, ...line]));

const loggedOn = ({ id }, date) =>
  sql(
    `select meal_slot, name, grams::float, snapshot from log_entries
     where user_id = $1 and date = $2 and deleted_at is null order by created_at`,
    id,
    date,
  );

test("a published 21-food day takes 29 taps typed as written, and 12 the next day", async ({
  app,
  user,
}) => {
  test.slow();
  await app.page.clock.install({ time: subDays(new Date(), 1) });
  if (hasUsdaData) await cacheWholeCatalog(app);
  await app.signIn(user);

  await app.expectTaps(29, async () => {
    for (const [meal, lines] of Object.entries(MENU)) {
      await app.tap(`Add to ${meal}`);
      await expect(app.field("Search foods")).toBeFocused();
      await expect(app.text(/^Opening the food list/)).toHaveCount(0, { timeout: 60_000 });
      for (const [typed] of lines) {
        await app.page.keyboard.insertText(typed);
        await app.role("button", /^Log/).first().click();
      }
      await expect(app.role("button", "Done")).toHaveText(`Done · ${lines.length} foods added`);
      await app.tap("Done");
    }
  });
  await app.expectSynced();
  const day = await loggedOn(user, daysAgo(1));
  expect(day).toHaveLength(21);
  LINES.forEach(([meal, typed, name, grams], index) => {
    const logged = day[index];
    expect
      .soft(logged, typed)
      .toMatchObject({ meal_slot: meal.toLowerCase(), name: expect.stringMatching(name) });
    expect.soft(logged.grams / grams, typed).toBeCloseTo(1, 1);
  });

  await app.page.clock.fastForward("24:00:00");
  await expect(app.text("Nothing logged yet")).toBeVisible();
  await app.expectTaps(12, async () => {
    for (const meal of Object.keys(MENU))
      for (const name of [`Add to ${meal}`, "Repeat", "Done"]) await app.tap(name);
  });
  await expect.poll(() => loggedOn(user, daysAgo(0))).toEqual(day);
});
