import { catalogItems, seed } from "@testing/backend";
import { foodWith, mealOf } from "@testing/builders";
import { expect, GREENS, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";

const openRow = (app, name) => app.role("button", new RegExp(`^${name}`)).click();
const sixValues = ([kcal, protein, sodium, potassium, phosphorus, fluid]) =>
  `Calories ${kcal} kcal Protein ${protein} g Sodium ${sodium} mg Potassium ${potassium} mg Phosphorus ${phosphorus} mg Fluid ${fluid} mL`;

test("a dinner of four foods reads right figure for figure, one tap from Today and offline", async ({
  app,
  user,
}) => {
  await seedEntries(user, WORKED_DINNER);
  await app.signIn(user);
  await app.setOffline(true);
  await app.expectTaps(1, () => app.tap("Dinner breakdown"));
  await app.expectWords(
    app.id("breakdown-summary"),
    "Dinner used 78% of your potassium goal. The largest source, at 59%, was Potatoes, baked",
  );
  await expect(app.id("source-row")).toHaveText([
    /^Potatoes.*926 mg/,
    /^Milk.*322 mg/,
    /^Chicken.*220 mg/,
    /^Beans.*91 mg/,
  ]);
  await app.expectWords(app.id("ratio-card"), "13.6 mg/g");
  await app.expectWords(app.id("fluid-card"), "237 mL drunk, 215 mL of water counted");

  await app.tap("All foods, all nutrients");
  for (const [portion, ...values] of [
    ["86 g", 142, 26.7, 64, 220, 196, 0],
    ["173 g", 161, 4.3, 17, 926, 121, 0],
    ["62.5 g", 22, 1.2, 1, 91, 18, 0],
    ["244 g", 149, 7.7, 105, 322, 205, 215],
    ["Total", 474, 39.9, 186, "1,559", 540, 215],
  ]) {
    await app.expectWords(app.id("full-table"), `${portion} ${sixValues(values)}`);
  }

  await openRow(app, "Potatoes");
  await expect(app.text("535 mg per 100 g × 173 g · USDA 170093")).toBeVisible();
  await app.tap("½", "radio");
  await expect(app.text(/^463 mg less/)).toBeVisible();
});

test("an alert leads to the amount that would have kept the day under, with Undo", async ({
  app,
  user,
}) => {
  await seedEntries(user, [...WORKED_DINNER, [GREENS_ID, 150, { mealSlot: "lunch" }]]);
  await app.signIn(user);
  await app.tap("See why");
  await app.expectWords(app.id("breakdown-summary"), "This day used 108% of your potassium goal");
  await openRow(app, "Potatoes");
  await expect(
    app.text("Up to 143 g would have kept the day within your potassium goal."),
  ).toBeVisible();
  await app.tap("Other", "radio");
  await app.fill({ "Amount in g": 143 });
  await app.expectWords(app.id("preview-table"), "Dinner 1,399 mg Day 1,999 mg");
  await app.tap("Change entry to 143 g");
  await app.tap("Back");
  await app.expectBar("Potassium", "1,999 of 2,000 mg");
  await expect(app.id("goal-alert")).toHaveCount(0);
  await app.tap("Undo");
  await app.expectWords(app.id("goal-alert"), "2,159 of 2,000 mg");
});

test("a ready-made soup opens into ingredients, and its salt can be left out", async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.tap("Add to Dinner");
  await app.fill({ "Search foods": "chicken noodle soup" });
  await expect(app.id("result-name")).toHaveText(["Soup, chicken noodle"]);
  await app.id("result-name").click();
  await app.expectWords(app.id("ingredients"), "Salt, table");
  await app.logShown();
  await app.expectBar("Fluid", "215 of");
  await app.id("entry").click();
  await app.tap("See breakdown");
  await app.expectWords(app.id("breakdown-summary"), "The salt in the chicken noodle soup");
  await expect(
    app.text(/^248\.\d+ mg per 100 g × 245 g · Sum of \d+ ingredients · USDA food code 58403040$/),
  ).toBeVisible();
  await openRow(app, "Salt");
  await app.role("radio", "None").first().click();
  await app.tap("Remove this ingredient");
  await app.tap("Back");
  await app.tap("Save");
  await app.expectWords(app.id("entry"), "adjusted");
  await app.expectBar("Sodium", "43 of");
});

test("a bar opens its nutrient, and another nutrient brings its sources into view", async ({
  app,
  user,
}) => {
  await seedEntries(user, WORKED_DINNER);
  await app.signIn(user);
  await app.role("progressbar", "Protein").click();
  await expect(app.role("radio", /^Protein/)).toBeChecked();
  await app.tap(/^Sodium/, "radio");
  await expect(app.role("heading", "Where the sodium came from")).toBeInViewport();
  await expect(app.id("source-row").first()).toContainText("Milk");
  await expect(app.id("source-row").last()).toBeInViewport();
});

test("a long list never shows two nutrients at once, and its last line can be changed", async ({
  app,
  user,
}) => {
  const ids = [...(await catalogItems()).keys()].slice(20, 45);
  await seedEntries(user, [...ids.map((fdcId) => [fdcId, 30]), [GREENS_ID, 0.4]]);
  await app.signIn(user);
  await app.tap("Dinner breakdown");
  await expect(app.id("source-row")).toHaveCount(26);
  await app.page.evaluate(() =>
    new MutationObserver(() => {
      const rows = [...document.querySelectorAll("[data-testid=source-row]")].filter((row) =>
        row.checkVisibility(),
      );
      window.wasMixed ||= new Set(rows.map((row) => row.textContent.includes("kcal"))).size > 1;
    }).observe(document, { subtree: true, characterData: true }),
  );
  await app.tap(/^Calories/, "radio");
  await expect(app.id("source-row")).toHaveText(Array(26).fill(/kcal/));
  expect(await app.page.evaluate(() => window.wasMixed)).toBe(false);
  const amounts = (await app.id("source-row").allInnerTexts()).map((text) =>
    Number(/(\d+) kcal/.exec(text)[1]),
  );
  expect(amounts).toEqual(amounts.toSorted((one, other) => other - one));

  await openRow(app, "Mustard greens");
  await app.tap("None", "radio");
  await app.tap("Remove this entry");
  await expect(app.id("source-row")).toHaveCount(25);
  await expect(app.text(GREENS)).toHaveCount(0);
});

test("a food without potassium is named and ranked nowhere", async ({ app, user }) => {
  await seed(user, "foods", [foodWith({ potassiumMg: null }, { name: "Mystery bar" })]);
  await seedEntries(user, [[GREENS_ID, 100]]);
  await app.signIn(user);
  await app.log("Mystery bar", 40);
  await app.expectBar(
    "Potassium",
    "at least 400 of 2,000 mg, 20%, some values not known, at most 1,600 mg left",
  );
  await app.expectWords(app.id("entry").last(), "Sodium 0 mg · Potassium Not listed");
  await app.tap("Dinner breakdown");
  await app.expectWords(app.id("breakdown-summary"), "at least 400 mg");
  await app.expectWords(app.id("breakdown-summary"), "Potassium is not listed for Mystery bar");
  await app.expectWords(app.id("source-row").last(), "Mystery bar Not listed");
});

test("a breakdown outlives a change to its recipe and the deletion of its food", async ({
  app,
  user,
}) => {
  const foods = ["Barley", "Stock"].map((name) => foodWith({ potassiumMg: 400 }, { name }));
  await seed(user, "foods", foods);
  await seed(user, "meals", [
    mealOf(
      [
        [foods[0], 100],
        [foods[1], 50],
      ],
      { name: "Pottage" },
    ),
  ]);
  await app.signIn(user);
  await app.log("Pottage", 2, "1 serving");

  async function fullTable() {
    await app.tap("Dinner breakdown");
    await app.tap("All foods, all nutrients");
    const text = await app.id("full-table").innerText();
    await app.tap("Add food");
    return text;
  }

  const before = await fullTable();
  expect(before).toContain("1,200 mg");
  await app.pick("Barley");
  for (const button of ["Edit food", "Delete", "Delete food"]) await app.tap(button);
  await app.pick("Pottage");
  await app.tap("Edit meal");
  await expect(app.text("Barley (deleted)")).toBeVisible();
  await app.expectWords(app.id("running-totals"), "Potassium 600 mg");
  await app.pick(GREENS);
  await app.tap("Save");
  await app.expectWords(app.id("ingredients"), GREENS);
  await app.tap("Back");
  await app.tap("Back");
  await app.tap("Back");
  expect(await fullTable()).toBe(before);
});
