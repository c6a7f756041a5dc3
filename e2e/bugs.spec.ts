import { expect, GREENS_ID, seedEntries, test } from "./app";

const errorsOf = async (app) => JSON.parse((await app.stored("v1/device/errors")) ?? "[]");

test("a pulled entry that cannot be read leaves the rest, and its day says so", async ({
  app,
  user,
}) => {
  await seedEntries(user, [
    [GREENS_ID, 100],
    [GREENS_ID, 50],
  ]);
  await app.page.route(/pull_/, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (_, value) =>
      value?.amount === 50 ? { ...value, unit: "oz" } : value,
    );
    await route.fulfill({ response, json });
  });
  await app.signIn(user);
  await app.expectBar("Potassium", "at least 400 of 2,000 mg, at least 20%");
  await expect(app.text(/One entry could not be read/)).toBeVisible();
  await app.page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a bug in a save is called a bug, and logged", async ({ app, user }) => {
  await app.signIn(user);
  await app.page.evaluate(() => {
    crypto.randomUUID = () => 7;
  });
  await app.tap("+ Fluid");
  await expect(app.text(/because of a fault in the app/)).toBeVisible();
  await app.expectBar("Fluid", "0 of");
  await expect.poll(() => errorsOf(app)).toMatchObject([{ during: "saving", name: "ZodError" }]);
});
