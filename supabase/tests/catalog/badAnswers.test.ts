import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { range } from "es-toolkit";
import { catalogRows, newUser, sql } from "@testing/backend";
import { refreshFromRelease, serveRelease } from "@testing/usdaStandIn";
import { appSettings } from "../../../scripts/lib/settings";
import {
  startTestEmulator,
  TEST_REFRESH_SECRET,
  testEmulator,
} from "../../../scripts/lib/testEmulator";

const many = (first, count, fields) =>
  range(first, first + count).map((code) => ({ code, ...fields }));

const RELEASE = [
  ...many(1, 100, { dataType: "SR Legacy" }),
  ...many(201, 10, { dataType: "Foundation" }),
  ...many(301, 10, { wweia: 3002, recipe: { 1: 50, 201: 50 }, name: "Stew" }),
  ...many(401, 10, { wweia: 7002, name: "Juice" }),
].map((food) => ({ name: `Kind${food.code}`, ...food }));

let user;

async function seenByPhones() {
  const pull = user.client.rpc("pull_changes", { account: user.id, cursors: {} });
  const { catalog } = (await pull.throwOnError()).data;
  return { ...catalog, rows: [await catalogRows("foods"), await catalogRows("meals")] };
}

async function expectStopped(reason, release, tamper) {
  const before = await seenByPhones();
  const { message } = await refreshFromRelease(release, { tamper }).catch((error) => error);
  expect(message).toContain("published nothing");
  expect(message).toContain(reason);
  expect(await seenByPhones()).toEqual(before);
}

const spoiling =
  (dataType, change) =>
  ([status, page]) => [
    status,
    page.foods?.[0]?.dataType === dataType
      ? { ...page, foods: page.foods.map((food) => ({ ...food, ...change(food) })) }
      : page,
  ];

const withNutrient =
  (number, value) =>
  ({ foodNutrients }) => ({
    foodNutrients: foodNutrients.map((row) =>
      row.nutrientNumber === number ? { ...row, value } : row,
    ),
  });

beforeAll(async () => {
  await startTestEmulator();
  user = await newUser();
});

describe("a first run", () => {
  it("does not call a short answer whole, over the starter list or over nothing", async () => {
    await expectStopped("SR Legacy: 100 foods came, of about 7,793.", RELEASE);
    await sql("delete from public.meals; delete from public.foods");
    await expectStopped("SR Legacy: 100 foods came, of about 7,793.", RELEASE);
    expect(await seenByPhones()).toMatchObject({ extent: "starter" });
  });

  it("stops when all the foods of a type come, but too few of their values", async () => {
    const foundation = many(1001, 340, { dataType: "Foundation" });
    const halfZeroed = foundation.map((food) => ({ ...food, potassiumMg: food.code % 2 }));
    await expectStopped("Foundation: 180 foods came with their potassium", [
      ...RELEASE,
      ...halfZeroed,
    ]);
  });
});

describe("a later run", () => {
  beforeAll(() => refreshFromRelease(RELEASE, { acceptsShrink: true }));

  it.each([
    ["calories", "208", undefined],
    ["protein", "203", 0],
    ["sodium", "307", -1],
    ["potassium", "306", 0],
    ["phosphorus", "305", null],
    ["water", "255", undefined],
  ])("stops when the very last page loses its %s", (name, number, value) =>
    expectStopped(
      `Foundation: 10 of 10 foods would lose their ${name}.`,
      RELEASE,
      spoiling("Foundation", withNutrient(number, value)),
    ),
  );

  it.each([
    ["foodNutrients", "page 1 of 1 gives no calories, no protein"],
    ["foodMeasures", "20 of 20 foods would lose their portions"],
    ["finalFoodInputFoods", "10 of 10 foods would lose their recipe"],
    ["foodAttributeTypes", "10 of 10 foods would lose their ready-made meal"],
    ["foodCode", "20 of 20 foods would go"],
    ["description", 'cannot be read at "foods.0.description"'],
  ])("stops when USDA omits %s", (field, reason) =>
    expectStopped(
      reason,
      RELEASE,
      spoiling("Survey (FNDDS)", () => ({ [field]: undefined })),
    ),
  );

  it("stops when drinks would no longer count as fluid", () =>
    expectStopped(
      "10 of 10 foods would lose their counted fluid",
      RELEASE.map((food) =>
        food.name === "Juice" ? { ...food, name: "Fruit", wweia: 6002 } : food,
      ),
    ));

  it("stops at a short last page without a nutrient, however small its share", () =>
    expectStopped("SR Legacy: page 6 of 6 gives no potassium.", [
      ...RELEASE,
      ...many(1001, 900, { dataType: "SR Legacy" }),
      ...many(2001, 20, { dataType: "SR Legacy", potassiumMg: 0 }),
    ]));

  it("stops at a value that the database would refuse", () =>
    expectStopped("cannot be stored", RELEASE, spoiling("Foundation", withNutrient("306", 1e16))));

  it("starts afresh after a stop, and succeeds once USDA is well", async () => {
    await expectStopped("would lose", RELEASE, spoiling("Foundation", withNutrient("306", 0)));
    expect(await refreshFromRelease(RELEASE)).toContain(
      "130 foods, 10 ready-made meals, 0 changed",
    );
  });

  it("drops 3% of a type's foods unasked, and more only with --accept-shrink", async () => {
    const without = (count) => RELEASE.filter(({ code }) => code <= 100 - count || code > 100);
    await expectStopped("SR Legacy: 4 of 100 foods would go.", without(4));
    expect(await refreshFromRelease(without(3))).toContain("127 foods");

    const env = {
      ...process.env,
      ...appSettings(testEmulator()),
      CATALOG_REFRESH_SECRET: TEST_REFRESH_SECRET,
    };
    const stop = await serveRelease(without(50));
    const command = ["scripts/refreshCatalog.ts", "--accept-shrink"];
    const { stdout } = await promisify(execFile)("tsx", command, { env }).finally(stop);
    expect(stdout).toMatch(/Accepted. SR Legacy: 47 of 97 foods would go.*: 80 foods/s);
    expect(await refreshFromRelease(without(50))).toContain(" 0 changed");
  });
});
