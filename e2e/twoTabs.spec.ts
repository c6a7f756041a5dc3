import { expect, test } from "./app";

test("a second tab waits, and then has what the first logged offline", async ({
  app,
  user,
  context,
}) => {
  await app.signIn(user);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Your diary is open in another tab")).toBeVisible();
  await expect(second.getByRole("button")).toHaveCount(0);

  await app.setOffline(true);
  await app.tap("+ Fluid");
  await app.expectBar("Fluid", "250 of");
  await app.page.close();
  await expect(second.getByRole("progressbar", { name: "Fluid" })).toHaveAttribute(
    "aria-valuetext",
    /^250 of/,
  );
  await expect(second.getByTestId("sync-line")).toContainText("1 change");
});
