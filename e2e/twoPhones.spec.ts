import { longDate } from "@/domain/diary/days";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { newUser, rowsOf, seed, sql } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { daysAgo, expect, GREENS_ID, seedEntries, test } from "./app";

/** Changes every row of a table as the other phone would. */
const changeElsewhere = ({ client }, table, change) =>
  client
    .from(table)
    .update({ updated_at: new Date(), ...change })
    .gt("rev", 0)
    .throwOnError();

const setPotassiumElsewhere = (user, potassiumMg) =>
  seed(user, "goals", [datedGoals(daysAgo(0), { ...DEFAULT_GOALS, potassiumMg })]);

const A_MINUTE = "01:01";

test("an open goals form keeps what the other phone changed meanwhile", async ({ app, user }) => {
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.field(/^Fluid \(/).fill("1000");
  await app.page.waitForResponse(/pull_changes/);
  await setPotassiumElsewhere(user, 1500);
  await app.tap("Save");
  await app.tab("Today");
  await app.expectSynced();
  await app.expectBar("Potassium", "0 of 1,500 mg");
  await app.expectBar("Fluid", "0 of 1,000 mL");
});

test("untouched fields follow the other phone within a minute", async ({ app, user }) => {
  await app.page.clock.install();
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("Edit goals");
  await app.field(/^Fluid \(/).fill("1000");
  await setPotassiumElsewhere(user, 1500);
  await app.page.clock.fastForward(A_MINUTE);
  await expect(app.field(/^Potassium \(/)).toHaveValue("1500");
  await expect(app.field(/^Fluid \(/)).toHaveValue("1000");
});

test("onboarding's placeholders never replace the other phone's goals", async ({ app }) => {
  const user = await newUser();
  await app.page.goto("/");
  await app.submitSignIn(user);
  await app.role("heading", "Your daily goals").waitFor();
  await app.page.waitForLoadState("networkidle");
  await app.page.route(/pull_changes/, (route) => route.abort());
  await setPotassiumElsewhere(user, 1200);
  await app.tap("Save");
  await app.page.unrouteAll();
  await app.tab("Trends");
  await app.tab("Today");
  await app.expectBar("Potassium", "0 of 1,200 mg");
  await app.expectSynced();
  expect(await rowsOf("goals", user.id)).toMatchObject([{ potassium_mg: 1200 }]);
});

test.describe("with an entry's editor open", () => {
  const SIX_HUNDRED_GRAMS = `amount = 600, grams = 600, updated_at = now(),
    parts = (select jsonb_agg(part || jsonb_build_object('grams', (part -> 'grams')::float * 6)) from jsonb_array_elements(parts) part)`;
  const correctElsewhere = ({ id }) =>
    sql(`update log_entries set ${SIX_HUNDRED_GRAMS} where user_id = $1`, id);

  test.beforeEach(async ({ app, user }) => {
    await seedEntries(user, [[GREENS_ID, 100]]);
    await app.signIn(user);
    await app.id("entry").click();
    await app.page.waitForResponse(/pull_changes/);
  });

  test("changing only the meal keeps the other phone's amount", async ({ app, user }) => {
    await correctElsewhere(user);
    await app.tap("Lunch", "radio");
    await app.tap("Save");
    await app.expectBar("Potassium", "2,400 of");
    await app.expectSynced();
    await expect(app.id("goal-alert")).toBeVisible();
    expect(await rowsOf("log_entries", user.id)).toMatchObject([
      { grams: 600, meal_slot: "lunch" },
    ]);
  });

  test("saving does not bring back what the other phone deleted", async ({ app, user }) => {
    await app.tap("Lunch", "radio");
    await changeElsewhere(user, "log_entries", { deleted_at: new Date() });
    await app.tap("Save");
    await expect(app.text("Nothing logged yet")).toBeVisible();
    await expect(app.text(/was not kept/)).toBeVisible();
  });

  test("saving it untouched writes nothing", async ({ app, user }) => {
    const before = await rowsOf("log_entries", user.id);
    await app.tap("Save");
    await app.expectSynced();
    expect(await rowsOf("log_entries", user.id)).toEqual(before);
  });

  test("an edit that loses to a fast clock is owned up to", async ({ app, user }) => {
    await app.setOffline(true);
    await changeElsewhere(user, "log_entries", {
      meal_slot: "lunch",
      updated_at: new Date(Date.now() + 600_000),
    });
    await app.page.clock.setSystemTime(Date.now() - 5000);
    await app.fill({ Quantity: 50 });
    await app.tap("Save");
    await app.page.waitForEvent("requestfailed");
    await app.setOffline(false);
    await expect(app.text(/Mustard greens.* was not kept/)).toBeVisible();
  });
});

test("a food's editor says when the other phone deleted it", async ({ app, user }) => {
  await seed(user, "foods", [foodWith({}, { name: "Cordial" })]);
  await app.page.clock.install();
  await app.signIn(user);
  await app.openFood("Cordial");
  await app.tap("Edit food");
  await changeElsewhere(user, "foods", { deleted_at: new Date() });
  await app.page.clock.fastForward(A_MINUTE);
  await expect(app.text("This food was deleted")).toBeVisible();
  await expect(app.role("button", "Save")).toHaveCount(0);
});

for (const [screen, role] of [
  ["Trends", "tab"],
  ["Add to Lunch", "button"],
]) {
  test(`a crossing that arrives behind "${screen}" shows its banner there`, async ({
    app,
    user,
  }) => {
    await app.page.clock.install();
    await app.signIn(user);
    await app.tap(screen, role);
    await seedEntries(user, [[GREENS_ID, 600]]);
    await app.page.clock.fastForward(A_MINUTE);
    await expect(app.id("goal-alert")).toBeInViewport();
  });
}

test("last night's crossing on the other phone is a banner this morning", async ({ app, user }) => {
  await seedEntries(user, [[GREENS_ID, 600, { date: daysAgo(1) }]]);
  await app.signIn(user);
  await app.expectWords(app.id("goal-alert"), `${longDate(daysAgo(1), daysAgo(0))}: 2,400 of`);
});

test("preferences stay with their account", async ({ app, user }) => {
  const other = await newUser();
  await setPotassiumElsewhere(other, 2000);
  await app.signIn(user);
  await app.tab("Settings");
  await app.tap("Notifications", "switch");
  for (const [next, isOn] of [
    [other, true],
    [user, false],
  ]) {
    await app.tap("Sign out");
    await app.submitSignIn(next);
    await app.tab("Settings");
    await expect(app.role("switch", "Notifications")).toBeChecked({ checked: isOn });
  }
});
