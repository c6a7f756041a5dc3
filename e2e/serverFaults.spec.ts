import { sql } from "@testing/backend";
import { expect, GREENS, test } from "./app";

test("a food list that the server does not send says so, and loads on Retry", async ({
  app,
  user,
}) => {
  await app.page.route(/owner_id=is.null/, (route) => route.fulfill({ status: 503 }));
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await expect(app.text(/0 foods so far. The server did not send the rest/)).toBeVisible();
  await app.page.unrouteAll();
  await app.tap("Retry");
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
