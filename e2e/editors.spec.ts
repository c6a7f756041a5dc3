import { rowsOf, seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { expect, test } from "./app";
import { inEveryLook } from "./looks";

async function openEditor(app, user) {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.tap("Create custom food");
}

test("a British label is read as written, and keeps its meaning with a new serving", async ({
  app,
  user,
}) => {
  await seed(user, "foods", [foodWith({}, { name: "Mom's" })]);
  await openEditor(app, user);
  await app.fill({
    Name: "Mom’s",
    "Serving size": 30,
    "Protein (g)": 45,
    "Calories (kcal)": "420 kJ",
    "Sodium (mg)": 0.9,
  });
  await app.tap("Save");
  await expect(app.text(/already have a food named “Mom's”/)).toBeInViewport();
  await app.fill({ Name: "Jerky" });
  await app.tap("Save");
  await expect(app.text(/45 g of protein is more than the food weighs/)).toBeInViewport();
  await app.fill({ "Label values are per (g)": 100 });
  await expect(app.text(/more than the food weighs/)).toHaveCount(0);
  await app.tap("Save");
  await app.tap("0.9 g of salt");

  await app.tap("Edit food");
  await app.fill({ "Serving size": 60 });
  await app.expectWords(app.id("per-serving"), "Sodium 216 mg");
  await app.tap("Save");
  await expect
    .poll(async () => (await rowsOf("foods", user.id)).find(({ name }) => name === "Jerky"))
    .toMatchObject({ serving_g: 60, per100: { kcal: expect.closeTo(100, 0), sodiumMg: 360 } });
});

test("a serving in fl oz starts as a drink, and the preview is what counts", async ({
  app,
  user,
}) => {
  await openEditor(app, user);
  await app.fill({ Name: "Broth", "Phosphorus (mg)": "10%" });
  await app.role("button", "Cancel").scrollIntoViewIfNeeded();
  await app.tap("Save");
  await expect(app.text("Enter a number.")).toBeInViewport();
  await app.fill({ "Serving size": 8 });
  await app.tap("fl oz", "radio");
  await app.expectWords(app.id("per-serving"), "Fluid 237 mL");
  await app.tap("This is a drink", "switch");
  await app.expectWords(app.id("per-serving"), "Fluid 0 mL");
  await app.tap("This is a drink", "switch");
  await app.tap("Save");
  await app.logShown();
  await app.expectBar("Fluid", "237 of");
});

test("a copied soup counts the water added to it, and keeps its cup", async ({ app, user }) => {
  await app.signIn(user);
  await app.openFood("Soup, chicken noodle");
  await app.tap("Copy and edit");
  await app.expectWords(app.id("running-totals"), "Fluid 215 mL Per serving 1 cup · 245 g");
  await app.pick("Water, tap", "250 g water");
  await app.expectWords(app.id("running-totals"), "Fluid 465 mL Per serving 1 serving · 495 g");
  const water = app.id("component").last().getByRole("textbox");
  await water.fill("5000");
  await app.tap("Save");
  await expect(app.text(/One serving would weigh 5,245 g/)).toBeInViewport();
  await water.fill("250");
  await expect(app.text(/One serving would weigh/)).toHaveCount(0);
  await app.tap("Save");
  await expect(app.role("radio", "1 cup")).toBeVisible();
  await app.logShown();
  await app.expectBar("Fluid", "465 of");
});

inEveryLook((check) =>
  test("a label's errors and its question can be read", async ({ app, user }) => {
    await openEditor(app, user);
    await app.fill({ Name: "Crisps", "Serving size": "1 oz" });
    await check(app, "label-top");
    await app.fill({ "Protein (g)": 300, "Sodium (mg)": 0.9 });
    await app.tap("Save");
    await check(app, "label-error");
    await app.fill({ "Protein (g)": 3 });
    await app.id("per-100").scrollIntoViewIfNeeded();
    await check(app, "label-preview");
    await app.tap("Save");
    await check(app, "label-question");
  }),
);
