import { expect, seedEntries } from "./app";

/** Baked chicken breast, a medium baked potato and green beans, after an egg and coffee: over potassium by the potato. */
export const POTATO_DAY = [
  [2707154, 100, { mealSlot: "breakfast" }],
  [2710375, 240, { mealSlot: "breakfast" }],
  [2705956, 85],
  [2709524, 285],
  [2709852, 70],
];
export const UNSALTED_DINNER = [
  [2705956, 85],
  [2708408, 158],
  [2709852, 70],
];
export const SANDWICH = [2707050, 165, { mealSlot: "lunch" }];
export const MILK_DAY = [
  SANDWICH,
  ...["breakfast", "lunch", "dinner"].map((mealSlot) => [2705385, 244, { mealSlot }]),
];

export const lineOf = (app, name) => app.role("button", new RegExp(`^${name}`));

export async function openBreakdown(app, user, rows, meal = "Dinner") {
  await seedEntries(user, rows);
  await app.signIn(user);
  await (await reach(app, app.role("button", `${meal} breakdown`))).click();
  await app.id("breakdown-summary").waitFor();
}

/** Scrolls down until the list has drawn it. */
export async function reach({ page }, locator) {
  await expect(async () => {
    if ((await locator.count()) > 0) return;
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 700);
    await expect(locator.first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  return locator;
}

export async function fullTableText(app) {
  await (await reach(app, app.role("button", "All foods, all nutrients"))).click();
  await reach(app, app.id("table-row").filter({ hasText: /^Total/ }));
  return (await app.id("table-row").allInnerTexts()).join(" ").replace(/\s+/g, " ");
}
