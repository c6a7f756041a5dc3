import { grantPremium, newCredentials } from "@testing/backend";
import { daysAgo, expect, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";
import { inEveryLook } from "./looks";

inEveryLook((check, textScale) => {
  const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

  test("first run", async ({ app }) => {
    const { email, password } = newCredentials();
    await app.page.goto("/");
    await app.tap("Sign in");
    await expect(app.text("Enter your password.")).toHaveCSS("font-size", `${14 * textScale}px`);
    await check(app, "sign-in");
    await app.fill({ Email: newCredentials().email });
    await app.tap("Send me a one-time code");
    await app.field("Code").waitFor();
    await check(app, "code");
    await app.tap("Back");
    await app.tap("New here? Sign up");
    await app.fill({ Email: email, Password: password });
    await app.tap("Create account");
    await app.fill({ "Potassium (mg)": "10000" });
    await check(app, "onboarding");
    await app.tap("Save");
    await app.text("Nothing logged yet").waitFor();
    await check(app, "today-empty");
    await app.log("Mustard greens, fresh, cooked, fat added", 2500);
    await app.expectBar("Potassium", "10,000 of 10,000 mg");
    await scrollTo(app.role("progressbar", "Potassium"));
    await check(app, "today-ten-thousand");
    await app.tap("Previous day");
    await app.tap("Open calendar");
    await check(app, "calendar");
  });

  test("logging and the other tabs", async ({ app, user }) => {
    await seedEntries(user, [
      ...WORKED_DINNER,
      ...[1, 2, 4, 5].map((days) => [GREENS_ID, 290 + days * 45, { date: daysAgo(days) }]),
      [174612, 50, { date: daysAgo(1) }],
    ]);
    await app.signIn(user);
    await app.id("entry").first().click();
    await check(app, "edit-entry");
    await app.tap("Back");
    await app.tap("Add to Lunch");
    await app.fill({ "Search foods": "chicken" });
    await app.text("Soup, chicken noodle").waitFor();
    await check(app, "search");
    await app.tap("Create custom food");
    await app.fill({ "Serving size": "30", "Sodium (mg)": "120" });
    await check(app, "custom-food");
    await app.tap("Cancel");
    await check(app, "discard");
    await app.tap("Discard");
    await app.pick("Soup, chicken noodle");
    await app.tap("Add to favorites");
    await check(app, "food-detail");
    await app.tap("Copy and edit");
    await check(app, "meal-builder");
    await app.tap("Back");
    await app.tap("Log");
    await app.role("button", "Log to Lunch").click({ trial: true });
    await check(app, "sheet");
    await app.tap("Log to Lunch");
    for (const tab of ["Favorites", "Trends", "Settings"]) {
      await app.tab(tab);
      await check(app, tab.toLowerCase());
    }
    await app.tap("Change password");
    await check(app, "change-password");
    await app.tap("Back");
    await app.tap("Delete account");
    await check(app, "delete-account");
    await app.tap("Cancel");
    await app.tab("Trends");
    await app.tab("Month");
    await check(app, "lock");
    await app.id("premium-lock").click();
    await check(app, "upgrade");
  });

  test("waiting, goals, a month and a failed screen", async ({ app, user }) => {
    await seedEntries(
      user,
      [0, 3, 9, 10, 22, 29].map((days) => [GREENS_ID, 300 + days * 12, { date: daysAgo(days) }]),
    );
    await grantPremium(user.id);
    await app.page.route("**/rest/**", (route) => route.abort());
    await app.page.goto("/");
    await app.submitSignIn(user);
    await app.text("Server not reached").waitFor();
    await check(app, "fetching");
    await app.page.unrouteAll();
    await app.page.reload();
    await app.tab("Trends");
    await app.tab("Month");
    await app.id("trend-days").waitFor();
    await check(app, "month");
    await app.tab("Settings");
    await app.tap("Edit goals");
    await check(app, "goals");
    await app.tap("Back");
    await app.tab("Today");
    await app.page.evaluate(() => {
      document.createElementNS = () => {
        throw new Error("This browser draws no charts.");
      };
    });
    await app.tap("Dinner breakdown");
    await app.text("This screen could not be shown").waitFor();
    await check(app, "error");
    await app.tap("Back to Today");
    await app.expectBar("Potassium", "1,200 of 2,000 mg");
  });

  test("an ordinary day, and a day of only water", async ({ app, user }) => {
    const [breakfast, lunch] = [{ mealSlot: "breakfast" }, { mealSlot: "lunch" }];
    await seedEntries(user, [
      [2707154, 50, breakfast],
      [2710375, 240, breakfast],
      [2709149, 245, lunch],
      [2709215, 200, lunch],
      ...WORKED_DINNER,
    ]);
    await app.signIn(user);
    await check(app, "today");
    await scrollTo(app.role("button", "Breakfast breakdown"));
    await check(app, "today-meals");
    await app.tap("Previous day");
    await app.tap("+ Fluid");
    await app.role("progressbar", "Fluid").click();
    await check(app, "breakdown-water");
  });
});
