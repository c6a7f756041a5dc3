import { expect, GREENS_ID, seedEntries, test } from "./app";

test("every USDA recipe opens, offline too, and a plain food has none", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood("Banana, raw");
  await app.id("impact-table").waitFor();
  await expect(app.id("ingredient-row")).toHaveCount(0);
  await expect(app.role("switch", "Made without salt")).toHaveCount(0);

  await app.setOffline(true);
  for (const [dish, ingredient] of [
    ["Ham sandwich on white, with cheese", "Cheese"],
    ["Potato, baked", "Salt, table"],
    ["Waffle, plain", "These are weights before cooking"],
  ]) {
    await app.tap("Back");
    await app.pick(dish);
    await app.expectWords(app.id("ingredients"), ingredient);
    expect(await app.id("ingredient-row").count()).toBeGreaterThan(1);
  }
});

test("names lose USDA's filing words, which Food Detail still gives", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood("Grilled cheese sandwich");
  await expect(app.role("heading", "Grilled cheese sandwich")).toBeVisible();
  await app.expectWords(
    app.id("food-source"),
    "“Grilled cheese sandwich, NFS” · NFS: not further specified",
  );
  await expect(app.id("ingredients")).not.toContainText(/NFS|as ingredient/);
  await app.logShown();
  await expect(app.id("entry").getByText("Grilled cheese sandwich", { exact: true })).toBeVisible();
});

test("star fruit carries its caution, also inside an own meal", async ({ app, user }) => {
  const caution = /National Kidney Foundation .* toxin/;
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.fill({ "Search foods": "starfruit" });
  await expect(app.id("star-fruit-caution")).toHaveText([caution, caution]);
  await app.tap("Create custom meal");
  await app.fill({ Name: "Fruit bowl" });
  await app.pick("Starfruit, raw");
  await app.tap("Save");
  await app.id("impact-table").waitFor();
  await expect(app.id("star-fruit-caution")).toHaveText([caution]);
});

test("Edit Entry's breakdown explains the amount on the form, and no edit is lost", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[GREENS_ID, 100, { mealSlot: "lunch" }]]);
  await app.signIn(user);
  await app.id("entry").click();
  await app.fill({ Quantity: "lots" });
  await app.tap("See breakdown");
  await expect(app.field("Quantity")).toBeInViewport();

  await app.fill({ Quantity: 300 });
  await app.tap("Dinner", "radio");
  await app.tap("See breakdown");
  await app.tap("Keep editing");
  await expect(app.field("Quantity")).toHaveValue("300");
  await app.tap("See breakdown");
  await app.tap("Save and see breakdown");
  await app.id("breakdown-summary").waitFor();
  await expect(app.text(/1,200/).first()).toBeVisible();

  await app.tap("Back");
  await expect(app.field("Quantity")).toHaveValue("300");
  await expect(app.role("radio", "Dinner")).toBeChecked();
  await app.tap("Undo");
  await expect(app.field("Quantity")).toHaveValue("100");
  await app.tap("Back");
  await app.expectBar("Potassium", "400 of");
});
