import { sql } from "@testing/backend";
import { expect, GREENS, test } from "./app";

test("a food list that the server does not send says so, and loads on Retry", async ({
  app,
  user,
}) => {
  let isDown = true;
  await app.page.route(/owner_id=is.null/, (route) =>
    isDown ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await expect(app.text(/0 foods so far. The server did not send the rest/)).toBeVisible();
  // Not before the tap, or the app's own retry could take the button away.
  await app.page.exposeFunction("recover", () => (isDown = false));
  await app.page.evaluate(() => addEventListener("pointerdown", () => window.recover(), true));
  await app.role("button", "Retry").click({ delay: 100 });
  await expect(app.text(/starter list/)).toBeVisible();
  await app.pick(GREENS);
});

test("a proxy's refusal leaves a change waiting, and an account that is gone says what was lost", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.page.route(/rest\/v1/, (route) => route.fulfill({ status: 403, body: "<h1>No</h1>" }));
  await app.tap("+ Fluid");
  await expect(app.id("sync-line")).toHaveText(/^Server not reached.*1.change waiting$/);

  await sql("delete from auth.users where id = $1", user.id);
  await app.page.unrouteAll();
  await app.page.reload();
  await expect(app.text(/no longer exists.*1.change that had not synced/)).toBeVisible();
});
