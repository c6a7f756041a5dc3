import { catalogItems, seed } from "@testing/backend";
import { foodWith, mealOf } from "@testing/builders";
import { expect, GREENS, GREENS_ID, seedEntries, test, WORKED_DINNER } from "./app";
import {
  fullTableText,
  lineOf,
  MILK_DAY,
  openBreakdown,
  POTATO_DAY,
  reach,
  SANDWICH,
} from "./breakdownSteps";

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
    "78% Potassium 1,559 mg Day: 441 mg left The baked potatoes brought 59% of it.",
  );
  await expect(app.id("source-row")).toHaveText([
    /^Potatoes.*926 mg/,
    /^Milk.*322 mg/,
    /^Chicken.*220 mg/,
    /^Beans.*91 mg/,
  ]);
  await app.expectWords(app.id("ratio-card"), "13.6 mg/g");
  await app.expectWords(app.id("ratio-card"), "Phosphate additives may be missing");
  await app.expectWords(app.id("fluid-card"), "237 mL drunk, 215 mL of water counted");

  const table = await fullTableText(app);
  for (const [portion, ...values] of [
    ["86 g", 142, 26.7, 64, 220, 196, 0],
    ["173 g", 161, 4.3, 17, 926, 121, 0],
    ["62.5 g", 22, 1.2, 1, 91, 18, 0],
    ["244 g", 149, 7.7, 105, 322, 205, 215],
    ["Total", 474, 39.9, 186, "1,559", 540, 215],
  ]) {
    expect(table).toContain(`${portion} ${sixValues(values)}`);
  }

  await lineOf(app, "Potatoes").click();
  await expect(app.text("535 mg per 100 g × 173 g · USDA 170093")).toBeVisible();
  await app.tap("½", "radio");
  await expect(app.text(/^463 mg less/)).toBeVisible();
});

test("the answer, the six nutrients and the top three sources fit the first screen", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, POTATO_DAY);
  await app.expectWords(
    app.id("breakdown-summary"),
    /The baked potato brought 75% of it\.\s+With white rice instead, the day would be \d{3} of 2,000 mg\./,
  );
  await expect(app.role("radio", /of goal/)).toHaveCount(6);
  await expect(app.id("source-row").nth(2)).toBeInViewport({ ratio: 1 });
  await expect(app.role("button", "Back")).toBeInViewport();

  await lineOf(app, "Potato").click();
  await expect(
    app.text(/^USDA's recipe: .*potato.*, salt 1\.\d+ g \(502 mg of sodium\)/),
  ).toBeVisible();
  await expect(app.id("swap-row").last()).toBeInViewport();
});

test("a bar opens its nutrient, where milk at three meals is one source", async ({ app, user }) => {
  await seedEntries(user, MILK_DAY);
  await app.signIn(user);
  await app.role("progressbar", "Phosphorus").click();
  await expect(app.role("radio", /^Phosphorus/)).toBeChecked();
  await app.expectWords(app.id("breakdown-summary"), "The whole milk, 3 times, brought 67% of it.");
  await app.expectWords(app.id("source-row").first(), "Milk, whole 739 mg 3 times");
  await lineOf(app, "Milk").click();
  await expect(lineOf(app, "At ")).toHaveText([/Breakfast246 mg/, /Lunch246 mg/, /Dinner246 mg/]);
  await app.tap(/^Sodium/, "radio");
  await expect(app.id("source-row")).toHaveText([/^Italian.*1,667 mg/, /^Milk/]);
});

test("a dish's view has its name, its ingredients and its meal", async ({ app, user }) => {
  await seedEntries(user, [SANDWICH]);
  await app.signIn(user);
  await app.id("entry").click();
  await app.tap("See breakdown");
  await expect(app.page.getByRole("heading", { level: 1 })).toHaveText(/^Italian sandwich/);
  await expect(app.id("source-row").filter({ hasText: /^Salami/ })).toContainText("% of dish");
  await expect(app.id("source-row").filter({ hasText: /sandwich/ })).toHaveCount(0);
  await app.tap("Add food");
  await app.pick(GREENS);
  await app.tap("Log");
  await expect(app.role("button", "Log to Lunch")).toBeVisible();
});

test("a waffle says that its weights are before cooking, and how they were scaled", async ({
  app,
  user,
}) => {
  await openBreakdown(app, user, [[2708325, 75]]);
  await lineOf(app, "Waffle").click();
  await expect(app.text(/weights before cooking: 107(\.\d)? g makes the 75 g eaten/)).toBeVisible();
  await expect(app.text(/USDA food code \d+: Waffle, plain$/)).toBeVisible();
  await app.id("source-row").nth(1).click();
  await expect(app.text(/% to match USDA's total for the dish · USDA \d+: /)).toBeVisible();
});

test("star fruit carries its caution", async ({ app, user }) => {
  await openBreakdown(app, user, [[2709228, 90]]);
  await expect(app.text(/National Kidney Foundation.*star fruit/)).toBeInViewport();
});

test("a long list never shows two nutrients at once", async ({ app, user }) => {
  const ids = [...(await catalogItems()).keys()].slice(20, 45);
  await openBreakdown(
    app,
    user,
    ids.map((fdcId) => [fdcId, 30]),
  );
  await reach(app, app.id("source-row").nth(24));
  await app.page.evaluate(() =>
    new MutationObserver(() => {
      const rows = [...document.querySelectorAll("[data-testid=source-row]")];
      window.wasMixed ||= new Set(rows.map((row) => row.textContent.includes("kcal"))).size > 1;
    }).observe(document, { subtree: true, characterData: true }),
  );
  await app.tap(/^Calories/, "radio");
  await expect(app.id("source-row")).toHaveText(Array(25).fill(/kcal/));
  expect(await app.page.evaluate(() => window.wasMixed)).toBe(false);
  const amounts = (await app.id("source-row").allInnerTexts()).map((text) =>
    Number(/(\d+) kcal/.exec(text)[1]),
  );
  expect(amounts).toEqual(amounts.toSorted((one, other) => other - one));
});

test("a meal without phosphorus reads Not listed, and with milk at least", async ({
  app,
  user,
}) => {
  await seed(user, "foods", [
    foodWith({ phosphorusMg: null, sodiumMg: 900 }, { name: "Mystery bar" }),
  ]);
  await app.signIn(user);
  await app.log("Mystery bar", 100);
  await app.tap("Dinner breakdown");
  await expect(app.role("radio", /^Sodium/)).toBeChecked();
  await app.expectWords(app.id("breakdown-summary"), "Phosphorus is not listed for Mystery bar");
  await app.tap(/^Phosphorus Not listed/, "radio");
  await app.expectWords(app.id("breakdown-summary"), "Phosphorus Not listed");
  for (const shown of [
    app.id("breakdown-summary"),
    app.role("radio", /^Phosphorus/),
    app.id("source-row"),
  ])
    await expect(shown).not.toContainText("%");

  await app.tap("Back");
  await app.log("Milk, whole", 244);
  await app.tap("Dinner breakdown");
  await app.expectWords(app.role("radio", /^Phosphorus/), "at least 246 mg at least 31% of goal");
});

test("a food without potassium is named and ranked nowhere", async ({ app, user }) => {
  await seed(user, "foods", [foodWith({ potassiumMg: null }, { name: "Mystery bar" })]);
  await seedEntries(user, [[GREENS_ID, 100]]);
  await app.signIn(user);
  await app.log("Mystery bar", 40);
  await app.expectBar(
    "Potassium",
    "at least 400 of 2,000 mg, at least 20%, some values not known, at most 1,600 mg left",
  );
  await expect(app.id("entry").last()).toHaveAccessibleName(
    /Sodium 0 milligrams. Potassium Not listed/,
  );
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
    const text = await fullTableText(app);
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
