import { expect, seedEntries, test } from "./app";
import { inEveryLook } from "./looks";

/** USDA 2708408: a cup has 387 mg of sodium, 386 of it from the recipe's salt. */
const RICE = "Rice, white, cooked, no added fat";
const RICE_ID = 2708408;
const SWITCH = "Made without salt";
const INCLUDES_SALT = "Includes cooking salt: 386 mg of sodium";

const cardOf = (app, name) => app.role("button", new RegExp(`^${name}`));

test("salt is counted and shown until it is left out, which then holds wherever the food is offered", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.fill({ "Search foods": "white rice" });
  await app.expectWords(cardOf(app, RICE), INCLUDES_SALT);
  await cardOf(app, RICE).click();
  await expect(app.role("switch", SWITCH)).not.toBeChecked();
  await app.expectWords(app.id("recipe-salt"), "1 g of cooking salt (386 mg of sodium)");
  await app.expectWords(app.id("impact-table"), "Sodium 387 mg");

  await app.tap(SWITCH, "switch");
  await app.expectWords(app.id("impact-table"), "Sodium 2 mg");
  await app.expectWords(app.id("ingredient-row").last(), "Salt, table Left out");
  await app.tap("Add to favorites");
  await app.logShown();
  await app.expectBar("Sodium", "2 of");
  await app.expectWords(app.id("entry"), "without salt");

  await app.page.reload();
  await app.tap("Add to Dinner");
  await app.expectWords(cardOf(app, RICE), /Made without salt\s+Sodium\s+2\smg/);
  await app.tap(/^Log .* of Rice/);
  await app.tap("Done");
  await app.expectBar("Sodium", "3 of");
  await app.tab("Favorites");
  await app.tap(/^Log .* of Rice/);
  await app.tab("Today");
  await app.expectBar("Sodium", "5 of");

  await app.openFood(RICE);
  await app.tap(SWITCH, "switch");
  await app.logShown();
  await app.expectBar("Sodium", "392 of");
});

test("Edit Entry leaves the salt out and puts it back, and Undo also forgets the choice", async ({
  app,
  user,
}) => {
  await seedEntries(user, [[RICE_ID, 158]]);
  await app.signIn(user);

  async function flipSwitch(sodium) {
    await app.id("entry").click();
    await app.tap(SWITCH, "switch");
    await app.tap("Save");
    await app.expectBar("Sodium", `${sodium} of`);
  }
  async function expectOffered(words) {
    await app.tap("Add to Dinner");
    await app.expectWords(cardOf(app, RICE), words);
    await app.tap("Back");
  }

  await flipSwitch(2);
  await app.tap("Undo");
  await app.expectBar("Sodium", "387 of");
  await expectOffered(INCLUDES_SALT);
  await flipSwitch(2);
  await expectOffered(SWITCH);
  await flipSwitch(387);
  await expectOffered(INCLUDES_SALT);

  await app.id("entry").click();
  await app.tap(SWITCH, "switch");
  await app.tap("Back");
  await app.tap("Discard");
  await expectOffered(INCLUDES_SALT);
});

test("a meal keeps a food without its salt, on a second phone too", async ({
  app,
  secondPhone,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.tap("Create custom meal");
  await app.fill({ Name: "Rice bowl, NFS" });
  await app.pick(RICE);
  await app.expectWords(app.id("running-totals"), "387 mg");
  await app.tap(SWITCH, "switch");
  await app.expectWords(app.id("running-totals"), "Sodium 2 mg");
  await app.tap("Save");
  await app.logShown();
  await app.expectBar("Sodium", "2 of");
  await app.expectSynced();
  await app.openFood(RICE);
  await expect(app.role("switch", SWITCH)).toBeChecked();

  await secondPhone.signIn(user);
  await secondPhone.openFood("Rice bowl, NFS");
  await secondPhone.expectWords(secondPhone.id("impact-table"), "Sodium 2 mg");
  await secondPhone.tap("Edit meal");
  await expect(secondPhone.role("switch", SWITCH)).toBeChecked();
});

test("a copy of a ready-made meal starts with the figures on screen", async ({ app, user }) => {
  const sodiumShown = async () =>
    /Sodium\s+[\d,]+/.exec(await app.id("impact-table").innerText())[0];
  await app.signIn(user);
  await app.openFood("Soup, chicken noodle");
  const salted = await sodiumShown();
  await app.tap(SWITCH, "switch");
  await expect.poll(sodiumShown).not.toBe(salted);
  const unsalted = await sodiumShown();

  await app.tap("Copy and edit");
  await app.expectWords(app.id("running-totals"), unsalted);
  await app.tap(SWITCH, "switch");
  await app.expectWords(app.id("running-totals"), salted);
});

inEveryLook((check) =>
  test("the salt and the star fruit caution can be read", async ({ app, user }) => {
    const centre = (testId) =>
      app
        .id(testId)
        .first()
        .evaluate((element) => element.scrollIntoView({ block: "center" }));
    await app.signIn(user);
    await app.tap("Add to Dinner");
    await app.fill({ "Search foods": "starfruit" });
    await centre("star-fruit-caution");
    await check(app, "star-fruit");
    await app.fill({ "Search foods": "chicken breast" });
    await app
      .text(/^Includes/)
      .first()
      .scrollIntoViewIfNeeded();
    await check(app, "salt-search");
    await cardOf(app, "Chicken breast, baked").click();
    await app.tap(SWITCH, "switch");
    await check(app, "salt-detail");
    await centre("ingredient-row");
    await check(app, "salt-ingredients");
    await app.logShown();
    await app.id("entry").click();
    await app.tap(SWITCH, "switch");
    await check(app, "salt-entry");
    await app.tap("See breakdown");
    await check(app, "salt-save-first");
    await app.tap("Keep editing");
    await app.tap("Save");
    await app.tap("Add to Dinner");
    await app.tap("Create custom meal");
    await app.pick(RICE);
    await centre("recipe-salt");
    await check(app, "salt-builder");
  }),
);
