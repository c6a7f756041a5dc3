import { COLORS } from "@/presentation/theme/colors";
import { newUser, rowsOf } from "@testing/backend";
import { daysAgo, expect, GREENS, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";

async function editGoals(app, values) {
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.fill(values);
  await app.tap("Save");
}

test("a lowered goal alerts today, leaves yesterday green and steps the trend", async ({
  app,
  user,
}) => {
  await seedEntries(user, [
    [GREENS_ID, 400],
    [GREENS_ID, 425, { date: daysAgo(1) }],
    [GREENS_ID, 75, { date: daysAgo(4) }],
    [GREENS_ID, 999, { date: daysAgo(-1) }],
  ]);
  await app.signIn(user);
  await editGoals(app, { "Potassium (mg)": "1,500" });
  await app.expectWords(app.id("goal-alert"), "1,600 of 1,500 mg");
  await app.tab("Today");
  await app.tap("Previous day");
  await app.expectBar("Potassium", "1,700 of 2,000 mg, 85%, within goal");
  await app.tab("Trends");
  await app.expectWords(
    app.id("trend-summary"),
    "Daily average 1,000 mg Days over goal 1 Days logged 3",
  );
  await expect(app.page.getByTestId("total-line")).toHaveAttribute("d", /^M[^ML]+M[^ML]+$/);
  await app.expectWords(app.id("trend-axis"), "2,000 1,500 1,000 500 0");
  await expect(app.role("button", "Today so far: 1,600 of 1,500 mg, over goal")).toBeVisible();
  await app.tap(/^Yesterday: 1,700 of 2,000 mg/);
  await app.expectWords(app.id("breakdown-summary"), "Potassium 1,700 mg");
});

test("a bad goal is named beside its field, and the form keeps everything", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await editGoals(app, { "Protein (g)": 55, "Fluid (mL)": "10001" });
  await expect(
    app.text("A goal must be greater than 0 and no more than 10,000 mL."),
  ).toBeInViewport();
  await expect(app.field("Protein (g)")).toHaveValue("55");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("goals saved three times do not drift", async ({ app, user }) => {
    await app.signIn(user);
    for (const values of [{ "Protein (g)": "52,5" }, {}, { "Fluid (mL)": "1.200" }, {}])
      await editGoals(app, values);
    await app.tab("Today");
    await app.expectBar("Protein", "0,0 of 52,5 g");
    await app.expectBar("Potassium", "0 of 2.000 mg");
    await app.expectBar("Fluid", "0 of 1.200 mL");
  });
});

test("goals are taken as a dietitian wrote them, and a bare small number is asked about", async ({
  app,
}) => {
  const user = await newUser();
  await app.page.goto("/");
  await app.submitSignIn(user);
  await app.fill({
    "Sodium (mg)": "2",
    "Potassium (mg)": "70 mmol",
    "Phosphorus (mg)": "50",
    "Fluid (mL)": "1.2",
  });
  await expect(app.text("= 2,737 mg")).toBeVisible();
  await app.tap("Unit of fluid: mL");
  await app.tap("L", "radio");
  await expect(app.text("= 1,200 mL")).toBeVisible();
  await app.tap("Save");
  await expect(app.role("heading", "Did you mean 2 g or 2 g salt?")).toBeVisible();
  await app.tap("Use 2 g (2,000 mg)");
  await app.tap("Keep 50 mg");
  await expect
    .poll(() => rowsOf("goals", user.id))
    .toMatchObject([{ sodium_mg: 2000, potassium_mg: 2737, phosphorus_mg: 50, fluid_ml: 1200 }]);
});

test("protein to reach is neutral, then green, and nothing calls it over", async ({
  app,
  user,
}) => {
  await seedEntries(user, WORKED_DINNER);
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.fill({ "Protein (g)": 41 });
  await app.role("radiogroup", "Protein goal").getByRole("radio", { name: "Reach" }).click();
  await app.tap("Save");
  await expect(app.text("Reach 41 g")).toBeVisible();
  await app.tab("Today");
  await app.expectBar("Protein", "39.9 of 41 g, 97%, short of goal, 1.1 g to go");
  await app.expectBarColor("Protein", COLORS.light.neutral);

  await app.openFood(GREENS);
  await app.expectWords(app.id("impact-table"), "Reached with this");
  await app.logShown();
  await app.expectWords(app.role("progressbar", "Protein"), "Reached");
  await app.expectBarColor("Protein", COLORS.light.green);
  await expect(app.id("goal-alert")).toHaveCount(0);
  await app.tap(/^Protein: /);
  await app.expectWords(app.id("breakdown-summary"), "Day: Reached");
  await expect(app.id("way-back")).toHaveCount(0);
  await app.id("source-row").first().click();
  await expect(app.role("radiogroup", "Try another amount")).toHaveText("1¼1½DoubleOther");
  await expect(app.id("swap-row")).toHaveCount(0);
});

test("Save scrolls back to an error that is off screen", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 100]]);
  await app.page.setViewportSize({ width: 320, height: 480 });
  await app.signIn(user);
  await app.id("entry").click();
  await app.fill({ Quantity: "" });
  await app.role("radio", "Snacks").scrollIntoViewIfNeeded();
  await expect(app.text("Enter a number.")).not.toBeInViewport();
  await app.tap("Save");
  await expect(app.text("Enter a number.")).toBeInViewport({ ratio: 1 });
});
