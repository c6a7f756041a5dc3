import { difference } from "es-toolkit";
import { set } from "es-toolkit/compat";
import { array, assert, asyncProperty, constantFrom } from "fast-check";
import { Client } from "pg";
import { z } from "zod";
import { ROW_SCHEMAS, TABLES } from "@/data/store/tables";
import { alertFor } from "@/domain/alerts/alerts";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { GRAM } from "@/domain/units/quantity";
import { fromColumns } from "@shared/columns";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { columnsFor, newUser, seed } from "@testing/backend";
import { entryOf, foodWith, mealOf, SOME_DAY } from "@testing/builders";
import { testEmulator } from "../../scripts/lib/testEmulator";

const portions = [{ label: "1 cup", grams: 240 }];
const food = foodWith({ sodiumMg: 40 }, { portions, density: 1.03, isDrink: true });
const [entry, meal] = [entryOf(food, 100), mealOf([[food, 100]], { portions, servingG: 100 })];
const inDish = { dishId: "fndds-1", withoutSalt: true };
const part = { ...entry.parts[0], ...inDish, listed: food.per100, saltShare: 0.01 };
const component = {
  ...meal.components[0],
  ...inDish,
  unit: GRAM,
  isPlainFluid: false,
  addedGrams: 5,
};
const STAMPS = {
  updatedAt: entry.createdAt,
  deletedAt: null,
  rev: 0,
  catalogVersion: 0,
  fastStamps: null,
};

const REAL_ROWS = {
  goals: datedGoals(SOME_DAY, DEFAULT_GOALS),
  foods: food,
  meals: { ...meal, components: [component] },
  // In mL and without grams, no check ties its figures together.
  log_entries: { ...entry, unit: "mL", grams: null, parts: [part], leftOut: [part] },
  favorites: { id: food.id, refType: "food", refId: food.id },
  alerts_sent: alertFor(SOME_DAY, "kcal"),
};

/** As JSON text, since JavaScript has no such numbers. An @ stands for the value that was there. */
const ODD_VALUES = [
  undefined,
  ...`null true 0 -1 0.5 2 1e308 1e400 5e-324 1e-400 "" "label" "7" "NaN" "infinity" "-infinity" "10000-01-01"
    "0044-03-15BC" [] {} [null] [{}] [@] {"extra":@}`.split(/\s+/),
];

const placesIn = (value) =>
  Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, inner]) => [
    { path: [key], was: JSON.stringify(inner) },
    ...placesIn(inner).map(({ path, was }) => ({ path: [key, ...path], was })),
  ]);

function mutated(row, mutations) {
  const copy = JSON.parse(JSON.stringify(row));
  mutations.forEach(({ path, json }, index) => set(copy, path, json && `mutation ${index}`));
  return JSON.stringify(copy).replace(/"mutation (\d)"/g, (_, index) => mutations[index].json);
}

let user, database;

beforeAll(async () => {
  [user, database] = [await newUser(), new Client(testEmulator().databaseUrl)];
  await database.connect();
  await database.query(`set request.jwt.claim.sub = '${user.id}'; set role authenticated`);
});
afterAll(() => database.end());

/** Writes as the data API does for the user, and takes it back. Gives the row as a pull would, unless it is refused. */
async function stored(table, json) {
  const replies = await database
    .query(
      `begin; insert into public.${table} as kept
      select * from json_populate_record(null::public.${table}, ${database.escapeLiteral(json)})
      returning to_jsonb(kept) as row; rollback`,
    )
    .catch(async ({ code }) => {
      await database.query("rollback");
      expect(code).toMatch(/^(22|23|42501)/);
    });
  return replies && fromColumns(replies[1].rows[0].row);
}

describe.each(TABLES)("in %s", (table) => {
  const real = { ...REAL_ROWS[table], ...STAMPS };

  it("the row to mutate has every field that the app reads", () => {
    const fields = placesIn(z.toJSONSchema(ROW_SCHEMAS[table]))
      .filter(({ path }) => path.at(-2) === "properties")
      .map(({ path }) => path.filter((_, index) => path[index - 1] === "properties").join("."));
    const present = placesIn(real).map(({ path }) => path.join(".").replace(".0", ""));
    // Only USDA's foods have a recipe.
    expect(difference(fields, [...present, "recipe.foodId", "recipe.grams"])).toEqual([]);
  });

  it("the app can read any row that the database accepts", async () => {
    const row = columnsFor(user.id, table, real);
    const mutations = placesIn(row).flatMap(({ path, was }) =>
      ODD_VALUES.map((odd) => ({ path, json: odd?.replace("@", was) })),
    );
    const examples = mutations.map((mutation) => [[mutation]]);
    const numRuns = examples.length + SEEDED.numRuns;
    let accepted = 0;
    await assert(
      asyncProperty(
        array(constantFrom(...mutations), { minLength: 2, maxLength: 3 }),
        async (some) => {
          const pulled = await stored(table, mutated(row, some));
          if (!pulled) return;
          accepted += 1;
          expect(Date.parse(ROW_SCHEMAS[table].parse(pulled).updatedAt)).not.toBeNaN();
        },
      ),
      { ...SEEDED, numRuns, examples },
    );
    expect(accepted / numRuns).toBeGreaterThan(0.1);
    expect(accepted / numRuns).toBeLessThan(0.5);
  });
});

it("accepts the entries that the app makes", () =>
  assert(
    asyncProperty(anyDay, (entries) => seed(user, "log_entries", entries)),
    { ...SEEDED, numRuns: 30 },
  ));
