import { expect, GREENS, seedEntries, test, WORKED_DINNER } from "./app";

const ABOVE_A_KEYBOARD = { width: 320, height: 330 };

async function expectEveryFieldReachable({ page }, action) {
  const { width, height } = page.viewportSize();
  await action.waitFor();
  await page.setViewportSize(ABOVE_A_KEYBOARD);
  for (const field of await page.locator("input:visible").all()) {
    await field.click();
    await expect(field).toBeInViewport({ ratio: 0.95 });
  }
  await action.click({ trial: true });
  await page.setViewportSize({ width, height });
}

test("every field and its action can be reached in the room a keyboard leaves, at 200% text", async ({
  app,
  user,
}) => {
  await app.scaleText(2);
  await app.page.goto("/");
  await expectEveryFieldReachable(app, app.role("button", "Sign in"));
  await app.signIn(user);
  await app.openFood(GREENS);
  await expectEveryFieldReachable(app, app.role("button", "Log"));
  await app.tap("Back");
  for (const editor of ["Create custom food", "Create custom meal"]) {
    await app.tap(editor);
    await expectEveryFieldReachable(app, app.role("button", "Save"));
    await app.tap("Back");
  }
  await app.tap("Back");
  await app.tab("Settings");
  await app.tap("Edit goals");
  await expectEveryFieldReachable(app, app.role("button", "Save"));
});

test("a sheet taller than the screen scrolls under its title, at 200% text", async ({
  app,
  user,
}) => {
  await app.scaleText(2);
  await app.signIn(user);
  await app.openFood(GREENS);
  await app.page.setViewportSize(ABOVE_A_KEYBOARD);
  await app.tap("Log");
  await app.role("button", "Log to Breakfast").hover();
  await app.page.mouse.wheel(0, 500);
  await expect(app.role("button", "Log to Snacks")).toBeInViewport({ ratio: 1 });
  await expect(app.role("button", "Close")).toBeInViewport({ ratio: 1 });
});

for (const reducedMotion of ["reduce", "no-preference"]) {
  test(`with a motion setting of ${reducedMotion}, scrolling to an opened line follows it`, async ({
    app,
    user,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await seedEntries(user, WORKED_DINNER);
    await app.signIn(user);
    await app.tap("Dinner breakdown");
    await app.page.evaluate(() => {
      Element.prototype.scroll = ({ behavior }) => (window.scrolledBy = behavior);
    });
    await app.id("source-row").first().click();
    await expect
      .poll(() => app.page.evaluate(() => window.scrolledBy))
      .toBe(reducedMotion === "reduce" ? "auto" : "smooth");
  });
}
