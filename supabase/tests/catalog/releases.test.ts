import { readFileSync } from "node:fs";
import { range } from "es-toolkit";
import { FoodIndex } from "@/domain/search/foodIndex";
import { catalogRows, newUser, sql } from "@testing/backend";
import { entryOf, mealOf } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { refreshFromRelease } from "@testing/usdaStandIn";
import { updateStarterList } from "../../../scripts/lib/starterSeed";
import { startTestEmulator, testEmulator } from "../../../scripts/lib/testEmulator";
import { catalogOn, itemIn, namesFor } from "./cachedCatalog";

const BEANS = { code: 1, name: "Beans", dataType: "SR Legacy" };
const RICE = { code: 2, name: "Rice", dataType: "Foundation" };
const STEW = { code: 3, name: "Stew", wweia: 3002, recipe: { 1: 50, 2: 50 } };
const QUINCE = { code: 4, name: "Quince" };
const PLUM = { code: 5, name: "Plum" };
const RELEASE = [BEANS, RICE, STEW, QUINCE, PLUM];

const shownFoods = async () =>
  (await catalogRows("foods")).filter(({ deletedAt }) => !deletedAt).map(({ name }) => name);

beforeAll(() => startTestEmulator());

describe("the cache on a phone", () => {
  it.each(range(9))("is whole after a kill %d writes into its download", async (writes) => {
    const phone = await Phone.of(await newUser());
    let left = writes;
    const killed = await catalogOn(phone, () => {
      if (left-- <= 0) throw new Error("The app was killed.");
    });
    expect(killed.status.activity).toBe("noSpace");
    const { status, meals } = await catalogOn(phone);
    expect(status).toEqual({
      activity: "ready",
      extent: "starter",
      foodCount: (await shownFoods()).length,
    });
    expect(meals.size).toBe((await catalogRows("meals")).length);
  });

  it("fetches an unreadable chunk again", async () => {
    const phone = await Phone.of(await newUser());
    const { foods } = await catalogOn(phone);
    phone.disk.set("v1/catalog/foods/0", "{");
    expect((await catalogOn(phone)).foods.ids().sort()).toEqual(foods.ids().sort());
  });

  it("stays searchable offline from format 1, and then gets the recipes", async () => {
    const phone = await Phone.of(await newUser());
    await phone.sync();
    const stored = JSON.parse(readFileSync("supabase/tests/fixtures/device-store-v1.json", "utf8"));
    for (const key of Object.keys(stored).filter((name) => name.startsWith("v1/catalog/")))
      phone.disk.set(key, stored[key]);
    // The earlier release had already fetched every row, and dropped the fields it did not know.
    const mark = { ...JSON.parse(stored["v1/catalog/foods"]), rev: phone.catalogHead.foods };
    phone.disk.set("v1/catalog/foods", JSON.stringify(mark));

    phone.network = OFFLINE;
    const offline = await catalogOn(phone);
    const dish = offline.foods.get(offline.meals.ids()[0]);
    expect(dish).toMatchObject({ recipe: null, category: "" });
    expect(namesFor(offline, dish.name)).toContain(dish.name);
    const { parts, snapshot } = entryOf(itemIn(offline, dish.id), 100);
    expect(parts.length).toBeGreaterThan(1);
    expect(snapshot.sodiumMg).toBeCloseTo(dish.per100.sodiumMg, 9);

    phone.network = ONLINE;
    await catalogOn(phone);
    phone.network = OFFLINE;
    const upgraded = await catalogOn(phone);
    expect(upgraded.status.activity).toBe("ready");
    expect(upgraded.foods.get(dish.id).recipe.length).toBeGreaterThan(1);
  });

  it("passes over a row that it cannot read, and asks for it again at the next launch", async () => {
    const [phone, onError] = [await Phone.of(await newUser()), jest.fn()];
    const [{ id, portions }] = await catalogRows("foods");
    const setPortions = (value) =>
      sql(`set session_replication_role = replica;
        update public.foods set portions = $$${JSON.stringify(value)}$$ where id = '${id}'`);
    await setPortions([{}]);
    const { status } = await catalogOn(phone, undefined, onError);
    await setPortions(portions);
    expect(status).toMatchObject({ activity: "ready", foodCount: (await shownFoods()).length - 1 });
    expect(onError).toHaveBeenCalledTimes(1);
    expect((await catalogOn(phone)).foods.get(id)).toMatchObject({ portions });
  });

  it("logs a bug, and does not blame the network for it", async () => {
    const [phone, onError, bug] = [
      await Phone.of(await newUser()),
      jest.fn(),
      new TypeError("bug"),
    ];
    const put = jest.spyOn(FoodIndex.prototype, "put").mockImplementation(() => {
      throw bug;
    });
    const { status } = await catalogOn(phone, undefined, onError);
    put.mockRestore();
    expect(status.activity).toBe("failed");
    expect(onError.mock.calls).toEqual([["loading the catalog", bug]]);
  });
});

describe("the starter list", () => {
  const update = () => updateStarterList(testEmulator().databaseUrl);
  const recipes = async () => (await catalogRows("foods")).map(({ id, recipe }) => [id, recipe]);

  it("replaces an earlier release's, once", async () => {
    const wanted = await recipes();
    await sql(
      "delete from public.foods where id like 'sr-%'; update public.foods set recipe = null",
    );
    await update();
    expect(await recipes()).toEqual(wanted);
    const rows = await catalogRows("foods");
    await update();
    expect(await catalogRows("foods")).toEqual(rows);
  });

  it("leaves a refreshed catalog alone", async () => {
    await refreshFromRelease(RELEASE, { acceptsShrink: true });
    const before = [await catalogRows("foods"), await catalogRows("meals")];
    await update();
    expect([await catalogRows("foods"), await catalogRows("meals")]).toEqual(before);
  });
});

describe("a new release", () => {
  beforeEach(() => refreshFromRelease(RELEASE));

  it("rewrites only what changed, under a higher version", async () => {
    const before = await catalogRows("foods");
    expect(
      await refreshFromRelease([BEANS, RICE, STEW, QUINCE, { ...PLUM, potassiumMg: 157 }]),
    ).toContain("5 foods, 1 ready-made meals, 1 changed");
    const changed = (await catalogRows("foods")).filter(
      ({ rev }, index) => rev !== before[index].rev,
    );
    expect(changed).toMatchObject([{ name: "Plum", per100: { potassiumMg: 157 } }]);
    expect(changed[0].catalogVersion).toBeGreaterThan(
      Math.max(...before.map(({ catalogVersion }) => catalogVersion)),
    );
  });

  it("hides a dropped food only after a complete run", async () => {
    const shorter = RELEASE.filter((food) => food !== QUINCE);
    await expect(
      refreshFromRelease(shorter, { tamper: (answer, call) => (call > 3 ? [429, {}] : answer) }),
    ).rejects.toThrow("rate limit");
    expect(await shownFoods()).toContain("Quince");
    await refreshFromRelease(shorter);
    expect(await shownFoods()).not.toContain("Quince");
  });

  it("hides nothing that unstable paging skipped", async () => {
    await refreshFromRelease(RELEASE, {
      tamper: ([status, page], call) => [
        status,
        call === 1 ? { ...page, foods: [page.foods[0], page.foods[0]] } : page,
      ],
    });
    expect(await shownFoods()).toHaveLength(5);
  });

  it.each([
    [200, {}],
    [404, {}],
  ])("keeps portions when USDA answers %d without them", async (...spoiled) => {
    expect(
      await refreshFromRelease(RELEASE, {
        tamper: (answer) => (Array.isArray(answer[1]) ? spoiled : answer),
      }),
    ).toContain(" 0 changed");
  });

  it("keeps favorites, own meals and past days through new ids, new values and dropped foods", async () => {
    const phone = await Phone.of(await newUser());
    const old = await catalogOn(phone);
    const stew = itemIn(old, "fndds-3");
    const [logged, ownMeal] = [entryOf(stew, 100), mealOf([[old.foods.get("fndds-4"), 100]])];
    await phone.log(logged);
    await phone.store.save("favorites", { id: stew.id, refType: "meal", refId: stew.id });

    await refreshFromRelease(
      [BEANS, RICE, PLUM, { ...STEW, potassiumMg: 300 }].map((food) => ({
        ...food,
        fdcId: food.code + 900,
      })),
    );
    const catalog = await catalogOn(phone);
    const [{ refId }] = phone.store.rows("favorites");
    expect(itemIn(catalog, refId)).toMatchObject({
      refType: "food",
      fdcId: 903,
      parts: [{ per100: { potassiumMg: 300 } }],
    });
    expect(itemIn(catalog, ownMeal.id, ownMeal).parts).toMatchObject([
      { name: "Quince", per100: { potassiumMg: 100 } },
    ]);
    expect(await phone.entries()).toMatchObject([
      { parts: logged.parts, refType: "meal", snapshot: { potassiumMg: 100 } },
    ]);
    expect([namesFor(catalog, "quince"), namesFor(catalog, "stew")]).toEqual([[], ["Stew"]]);
  });
});
