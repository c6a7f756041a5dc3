import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { rowsOf, seed } from "@testing/backend";
import { foodWith, mealOf } from "@testing/builders";
import { daysAgo, expect, GREENS, test } from "./app";

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

const threeFoods = () =>
  ["Apricot jam", "Bramble jam", "Cherry jam"].map((name) => foodWith({}, { name }));

for (const gap of [150, 280]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    test("only ask about deleting the account", async ({ app, user }) => {
      await app.signIn(user);
      await app.tab("Settings");
      await app.doubleTap(app.role("button", "Delete account"), gap);
      await app.tap("Cancel");
      expect(await rowsOf("users", user.id)).toHaveLength(1);
    });

    test("star once", async ({ app, user }) => {
      await app.signIn(user);
      await app.openFood(GREENS);
      await app.doubleTap(app.role("button", "Add to favorites"), gap);
      await expect(app.role("button", "Remove from favorites")).toBeVisible();
    });

    test("remove one favorite and one ingredient", async ({ app, user }) => {
      const foods = threeFoods();
      await seed(user, "foods", foods);
      await seed(
        user,
        "favorites",
        foods.map(({ id }) => ({ id, refType: "food", refId: id })),
      );
      await seed(user, "meals", [
        mealOf(
          foods.map((food) => [food, 10]),
          { name: "Tarts" },
        ),
      ]);
      await app.signIn(user);
      await app.tab("Favorites");
      await app.doubleTap(app.role("button", "Remove Apricot jam"), gap);
      await expect(app.id("result-name")).toHaveCount(2);
      await app.tab("Today");
      await app.openFood("Tarts");
      await app.tap("Edit meal");
      await app.doubleTap(app.role("button", "Remove Apricot jam"), gap);
      await expect(app.id("component")).toHaveCount(2);
    });

    test("both count on + Fluid, though an alert moves it, and are undone together", async ({
      app,
      user,
    }) => {
      await seed(user, "goals", [datedGoals(daysAgo(0), { ...DEFAULT_GOALS, waterMl: 200 })]);
      await app.signIn(user);
      await app.doubleTap(app.role("button", "+ Fluid"), gap);
      await app.expectBar("Fluid", "500 of");
      await expect(app.text(/^Added 500 mL/)).toBeVisible();
      await app.tap("Undo");
      await app.expectBar("Fluid", "0 of");
    });
  });
}
