import { range } from "es-toolkit";
import { COLORS } from "@/presentation/theme/colors";
import { ALL_TABLES, newCredentials, rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith, mealOf } from "@testing/builders";
import { daysAgo, expect, GREENS, GREENS_ID, seedEntries, test } from "./app";

test("a new account saves the default goals and sees six empty bars", async ({ app }) => {
  const { email, password } = newCredentials();
  await app.page.goto("/");
  await app.tap("New here? Sign up");
  await app.fill({ Email: email, Password: password });
  await app.tap("Create account");
  await expect(app.text(/Confirm your goals with your clinician/)).toBeVisible();
  await app.tap("Save");
  const goals = {
    Calories: "2,000 kcal",
    Protein: "60 g",
    Sodium: "2,000 mg",
    Potassium: "2,000 mg",
    Phosphorus: "800 mg",
    Fluid: "1,500 mL",
  };
  for (const [nutrient, goal] of Object.entries(goals))
    await app.expectBar(nutrient, `${nutrient === "Protein" ? "0.0" : 0} of ${goal}`);
  await expect(app.text("Nothing logged yet")).toBeVisible();
});

test("150 g of a food with 400 mg of potassium per 100 g shows 600 mg", async ({ app, user }) => {
  await app.signIn(user);
  await app.log(GREENS, 150);
  await app.expectBar("Potassium", "600 of 2,000 mg, 30%");
  await app.expectBarColor("Potassium", COLORS.light.green);
});

test("passing a goal turns the bar red and alerts once", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 475]]);
  await app.signIn(user);
  await app.expectBarColor("Potassium", COLORS.light.amberFill);
  await app.log(GREENS, 50);
  await app.expectBarColor("Potassium", COLORS.light.red);
  await app.expectWords(app.id("goal-alert"), "Potassium is over your goal");
  await expect(app.id("goal-alert")).toBeInViewport({ ratio: 1 });
  await app.tap("Dismiss alert");
  await app.log(GREENS, 50);
  await app.expectBar("Potassium", "2,300 of 2,000 mg");
  await app.expectSynced();
  await expect(app.id("goal-alert")).toHaveCount(0);
});

test("two taps on + Fluid show 500 mL, or 33%", async ({ app, user }) => {
  await app.signIn(user);
  await app.role("button", "+ Fluid").dblclick();
  await app.expectBar("Fluid", "500 of 1,500 mL, 33%");
});

test("a label of 120 mg of sodium per 30 g stores 400 mg per 100 g", async ({ app, user }) => {
  await app.signIn(user);
  await app.tap("Add to Lunch");
  await app.fill({ "Search foods": "Knäckebröd" });
  await expect(app.text("No foods match")).toBeVisible();
  await app.tap("Create custom food");
  await app.fill({ "Serving size": 45, "Label values are per (g)": 30, "Sodium (mg)": 120 });
  await app.expectWords(app.id("per-100"), "Sodium 400 mg Potassium Not listed");
  await app.expectWords(app.id("per-serving"), "Sodium 180 mg");
  await app.tap("Save");
  await expect
    .poll(() => rowsOf("foods", user.id))
    .toMatchObject([{ name: "Knäckebröd", per100: { sodiumMg: 400, potassiumMg: null } }]);
});

test("a meal of two components shows their sum as its subtotal", async ({ app, user }) => {
  await seed(user, "foods", [foodWith({ potassiumMg: 100 }, { name: "Dressing" })]);
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.tap("Create custom meal");
  await app.fill({ Name: "Side dish" });
  await app.tap("Save");
  await expect(app.text("A meal needs at least 1 food.")).toBeVisible();
  for (const [name, grams] of [
    [GREENS, 100],
    ["Dressing", 30],
  ]) {
    await app.pick(name);
    await app.id("component").last().getByRole("radio", { name: "g", exact: true }).click();
    await app.fill({ [`Quantity of ${name}`]: grams });
  }
  await app.expectWords(app.id("running-totals"), "Potassium 430 mg");
  await app.tap("Save");
  await app.logShown();
  await app.expectWords(app.id("subtotal"), " 430 ");
  await expect(app.id("subtotal")).toHaveAccessibleName(/Potassium 430 milligrams, 100% of day/);
});

test("editing a custom food leaves yesterday, and later edits of its entry, alone", async ({
  app,
  user,
}) => {
  const food = foodWith({ potassiumMg: 400 }, { name: "Flatbread" });
  await seed(user, "foods", [food]);
  await seed(user, "log_entries", [entryOf(food, 100, { date: daysAgo(1) })]);
  await app.signIn(user);
  await app.openFood("Flatbread");
  await app.tap("Edit food");
  await app.fill({ "Potassium (mg)": 400 });
  await app.tap("Save");
  await app.tap("1 serving (50 g)", "radio");
  await app.expectWords(app.id("impact-table"), "Potassium 400 mg");
  await app.logShown();
  await app.tap("Previous day");
  await app.expectBar("Potassium", "400 of");
  await app.id("entry").click();
  await app.fill({ Quantity: 50 });
  await app.tap("Save");
  await app.expectBar("Potassium", "200 of");
});

test("a food logged offline is pending, then synced and on a second phone", async ({
  app,
  secondPhone,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await expect(app.text(/Only the starter list/)).toBeVisible();
  await app.setOffline(true);
  await expect(app.text(/^Offline/)).toBeVisible();
  await app.pick(GREENS);
  await app.logShown();
  await app.expectWords(app.id("entry"), "Pending sync");
  await app.expectWords(app.id("sync-line"), "1 change waiting");
  await app.setOffline(false);
  await expect(app.id("entry")).not.toContainText("Pending");
  await secondPhone.signIn(user);
  await secondPhone.expectWords(secondPhone.id("entry"), GREENS);
});

test("Month shows a free user a lock that opens Upgrade", async ({ app, user }) => {
  await app.signIn(user);
  await app.tab("Trends");
  await app.tab("Month");
  await app.id("premium-lock").click();
  await expect(app.role("heading", "Upgrade")).toBeVisible();
});

test("a 21st custom item is blocked, and its draft survives the upgrade", async ({ app, user }) => {
  const foods = range(19).map(() => foodWith({}));
  await seed(user, "foods", foods);
  await seed(user, "meals", [mealOf([[foods[0], 10]])]);
  await app.signIn(user);
  await app.tap("Add to Lunch");
  await app.tap("Create custom food");
  await app.fill({ Name: "One more", "Serving size": 30 });
  await app.tap("Save");
  await expect(app.text("Free limit reached")).toBeVisible();
  expect(await rowsOf("foods", user.id)).toHaveLength(19);
  await app.tap("Upgrade");
  await app.tap("Buy");
  await expect(app.text("You have Premium")).toBeVisible();
  await app.tap("Back");
  await app.tap("Save");
  await expect.poll(() => rowsOf("foods", user.id)).toHaveLength(20);
});

test("a starred food logs from Favorites to the chosen meal", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.tap("Add to favorites");
  await app.tap("Back");
  await app.tap("Back");
  await app.tab("Favorites");
  await app.tap("Lunch", "radio");
  await app.tap(/^Log .* of Mustard/);
  await app.tap(`Remove ${GREENS}`);
  await expect(app.text("No favorites yet")).toBeVisible();
  await app.tab("Today");
  await app.expectWords(app.id("meal-lunch"), GREENS);
});

test("a deleted account leaves no data to sign in to", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 100]]);
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("Delete account");
  await expect(app.text(/every phone.*cancelled separately/)).toBeVisible();
  await app.tap("Delete everything");
  await app.submitSignIn(user);
  await expect(app.text(/email or password is wrong/)).toBeVisible();
  for (const table of ALL_TABLES) expect(await rowsOf(table, user.id)).toEqual([]);
  expect(JSON.stringify(await app.page.context().storageState({ indexedDB: true }))).not.toContain(
    user.id,
  );
});
