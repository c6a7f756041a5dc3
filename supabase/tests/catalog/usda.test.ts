import { keyBy, omit, pick, sum } from "es-toolkit";
import { foodSchema, mealSchema } from "@/domain/foods/food";
import { catalogItems, catalogRows, newUser } from "@testing/backend";
import { entryOf } from "@testing/builders";
import { OFFLINE, ONLINE, Phone } from "@testing/phone";
import { missedQueries } from "@testing/relevance";
import { SEARCH_CASES } from "@testing/searchCases";
import { usdaFoods, usdaLookup } from "@testing/usdaCatalog";
import {
  hasUsdaData,
  readSharedJson,
  readUsdaRecords,
  refreshFromUsdaData,
} from "@testing/usdaData";
import { startTestEmulator } from "../../../scripts/lib/testEmulator";
import { catalogOn, namesFor } from "./cachedCatalog";

function usdaValuesOf({ foodNutrients }) {
  const values = Object.fromEntries(
    foodNutrients.map(({ nutrientNumber, value }) => [nutrientNumber, value]),
  );
  const [proteinG, sodiumMg, potassiumMg, phosphorusMg, waterMl] = [203, 307, 306, 305, 255].map(
    (number) => values[number] ?? null,
  );
  return {
    kcal: values[208] ?? values[958] ?? values[957] ?? null,
    proteinG,
    sodiumMg,
    potassiumMg,
    phosphorusMg,
    waterMl,
  };
}

const wholeCatalog = async () => [...(await catalogRows("foods")), ...(await catalogRows("meals"))];

(hasUsdaData ? describe : describe.skip)("the full USDA data", () => {
  let starter, stopped, foods, items;

  beforeAll(async () => {
    await startTestEmulator();
    starter = await wholeCatalog();
    const { message } = await refreshFromUsdaData("--limit", "12").catch((error) => error);
    stopped = {
      message,
      rows: await wholeCatalog(),
      catalog: await catalogOn(await Phone.of(await newUser())),
    };
    await refreshFromUsdaData("--flaky", "7");
    foods = keyBy(await catalogRows("foods"), ({ fdcId }) => fdcId);
    items = await catalogItems();
  }, 900_000);

  it("stays unpublished when the rate limit interrupts a refresh", () => {
    expect(stopped.message).toMatch(/rate limit.*resumes/);
    expect(stopped.catalog.status).toMatchObject({ activity: "ready", extent: "starter" });
    expect(stopped.rows).toEqual(starter);
  });

  it("is stored value for value, with null for what is missing", () => {
    const records = readUsdaRecords();
    expect(Object.keys(foods)).toHaveLength(records.length);
    expect(records.length).toBeGreaterThan(13_500);
    for (const record of records) {
      expect(pick(foods[record.fdcId], ["name", "per100"])).toEqual({
        name: record.description.trim(),
        per100: usdaValuesOf(record),
      });
    }
  });

  it("leaves every row of the starter list as it was", async () => {
    expect((await wholeCatalog()).filter(({ catalogVersion }) => catalogVersion === 1)).toEqual(
      starter,
    );
  });

  it(
    "changes nothing on a rerun",
    async () => expect(await refreshFromUsdaData()).toContain(" 0 changed"),
    600_000,
  );

  it("has the expected drinks, servings and household portions", () => {
    for (const { grams, potassiumMg, ...facts } of readSharedJson("cases/foods.json")) {
      expect(foods[facts.fdcId]).toMatchObject(facts);
      if (grams)
        expect(
          Math.abs(entryOf(items.get(facts.fdcId), grams).snapshot.potassiumMg - potassiumMg),
        ).toBeLessThanOrEqual(1);
    }
  });

  it("has the recipes and meals that the importer's rules give", async () => {
    expect(foodSchema.array().parse(usdaFoods().map(({ fdcId }) => foods[fdcId]))).toEqual(
      usdaFoods(),
    );
    const meals = mealSchema.array().parse(await catalogRows("meals"));
    expect(meals.length).toBeGreaterThan(1000);
    expect(meals).toEqual(meals.map(({ id }) => usdaLookup().meal(id)));
  });

  it("gives meals whose components come within 5% of USDA's figures even unscaled", async () => {
    for (const { fdcId, components, servingG } of await catalogRows("meals")) {
      expect(components.length).toBeGreaterThanOrEqual(2);
      for (const [key, official] of Object.entries(omit(foods[fdcId].per100, ["waterMl"]))) {
        const amount =
          sum(
            components.map(({ foodId, grams }) => usdaLookup().food(foodId).per100[key] * grams),
          ) / servingG;
        expect(Math.abs(amount - official)).toBeLessThanOrEqual(official * 0.05 + 1e-9);
      }
    }
  });

  it.each([
    [2709149, 215],
    [2708304, 0],
    [2708383, 0],
  ])("counts in a serving of meal %d a fluid of %d mL", (fdcId, fluid) => {
    const meal = items.get(fdcId);
    expect([meal.refType, Math.round(entryOf(meal, meal.serving).snapshot.waterMl)]).toEqual([
      "meal",
      fluid,
    ]);
  });

  describe("on a phone", () => {
    let phone, broken, catalog;

    beforeAll(async () => {
      phone = await Phone.of(await newUser());
      phone.network = (send) => (phone.disk.has("v1/catalog/foods/15") ? OFFLINE() : send());
      broken = await catalogOn(phone);
      phone.network = ONLINE;
      await catalogOn(phone);
      phone.network = OFFLINE;
      catalog = await catalogOn(phone);
    });

    it("can be searched after a broken download", () => {
      expect(broken.status.activity).toBe("interrupted");
      expect(broken.status.foodCount).toBeLessThan(2500);
      expect(namesFor(broken, "whole milk")).toContain("Milk, whole");
    });

    it("opens offline equal to the server's", async () => {
      for (const [table, schema] of [
        ["foods", foodSchema],
        ["meals", mealSchema],
      ]) {
        for (const row of await catalogRows(table))
          expect(catalog[table].get(row.id)).toEqual(schema.parse(row));
      }
    });

    it("takes under 3 MB, with no key over 1 MB", () => {
      const sizes = [...phone.disk]
        .filter(([key]) => key.startsWith("v1/catalog/"))
        .map(([, text]) => Buffer.byteLength(text));
      expect(sum(sizes)).toBeLessThan(3e6);
      expect(Math.max(...sizes)).toBeLessThan(1e6);
    });

    it.each(Object.keys(SEARCH_CASES))(
      "has the wanted food in the first three for 95%% of the %s queries",
      (set) => {
        const cases = SEARCH_CASES[set];
        const missed = missedQueries(cases, (query) => namesFor(catalog, query));
        expect(missed.slice(Math.floor(cases.length * 0.05))).toEqual([]);
      },
    );

    it("finds every food by its full name", () => {
      expect(
        Object.values(foods)
          .map(({ name }) => name)
          .filter((name) => !namesFor(catalog, name).slice(0, 5).includes(name)),
      ).toEqual([]);
    });
  });
});
