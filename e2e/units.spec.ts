import { expect, seedEntries, test } from "./app";

test("a tap on a portion means one of it, and a typed unit is chosen", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood("Potato, baked, peel eaten");
  await app.tap("1 large", "radio");
  await expect(app.field("Quantity")).toHaveValue("1");
  await app.expectWords(app.id("impact-table"), "2,132 mg");
  await app.tap("g", "radio");
  await expect(app.field("Quantity")).toHaveValue("400");
  await app.fill({ Quantity: "8 oz" });
  await expect(app.role("radio", "oz")).toBeChecked();
  await app.logShown();
  await app.expectWords(app.id("entry"), "8 oz");
  await app.expectBar("Potassium", "1,209 of");
});

test("Edit Entry offers the food's portions and moves the entry to another day", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[2709524, 100]]);
  await app.signIn(user);
  await app.id("entry").click();
  await app.tap("1 large", "radio");
  await app.tap("Previous day");
  await app.tap("Save");
  await app.expectBar("Potassium", "0 of");
  await app.tap("Previous day");
  await app.expectBar("Potassium", "2,132 of");

  await app.id("entry").click();
  await app.tap("Next day");
  await app.tap("See breakdown");
  await app.tap("Save and see breakdown");
  await app.expectWords(app.id("source-row").first(), "Potato");
  await app.tap("Back");
  await app.expectBar("Potassium", "0 of");
});
