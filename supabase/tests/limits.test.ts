import { range } from "es-toolkit";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { millilitre } from "@/domain/units/quantity";
import { columnsFor, grantPremium, newUser, seed } from "@testing/backend";
import { dishOf, entryOf, foodWith, mealOf, SOME_DAY } from "@testing/builders";

const food = foodWith({ sodiumMg: 38_758 });
let writes = 0;

/** The server's reason for refusing, or "taken". */
async function write(user, table, content) {
  const row = columnsFor(user.id, table, {
    ...content,
    updatedAt: new Date(Date.now() + ++writes),
  });
  return (await user.client.from(table).upsert(row)).error?.message ?? "taken";
}

describe("validation", () => {
  let user;
  beforeAll(async () => {
    user = await newUser();
    await grantPremium(user.id);
  });

  const goal = (key) => (value) => [
    "goals",
    datedGoals(SOME_DAY, { ...DEFAULT_GOALS, [key]: value }),
  ];
  const mineral = (key) => (value) => [
    "foods",
    foodWith({ [key]: (value * 100) / 30 }, { servingG: 30 }),
  ];
  const grams = (amount) => ["log_entries", entryOf(food, amount)];
  const millilitres = (amount) => [
    "log_entries",
    entryOf(food, { amount, unit: millilitre(1.05) }),
  ];
  const servings = (amount) => [
    "log_entries",
    entryOf(food, { amount, unit: { kind: "serving", label: "1 slice", grams: 50 } }),
  ];
  const name = (length) => ["foods", foodWith({}, { name: "🍅".repeat(length) })];
  const components = (count) => ["meals", mealOf(range(count).map(() => [food, 1]))];

  it.each([
    ...NUTRIENT_KEYS.flatMap((key) => [
      [`a ${key} goal`, 0.1, 0, goal(key), "goal_in_range"],
      [`a ${key} goal`, 10_000, 10_000.1, goal(key), "goal_in_range"],
    ]),
    ...["sodiumMg", "potassiumMg", "phosphorusMg"].map((key) => [
      `${key} a serving`,
      50_000,
      50_000.1,
      mineral(key),
      "food_minerals_per_serving",
    ]),
    ["a nutrient", 0, -0.1, mineral("kcal"), "food_nutrients_valid"],
    ["grams", 0.1, 0.09, grams, "entry_quantity_in_range"],
    ["grams", 0.4, 0, grams, "entry_"],
    ["grams", 5000, 5000.1, grams, "entry_quantity_in_range"],
    ["millilitres", 1, 0.9, millilitres, "entry_quantity_in_range"],
    ["millilitres", 5000, 5001, millilitres, "entry_quantity_in_range"],
    ["servings", 100, 101, servings, "entry_quantity_in_range"],
    ["a name's length", 1, 0, name, "food_name_length"],
    ["a name's length", 80, 81, name, "food_name_length"],
    ["components", 1, 0, components, "meal_components_valid"],
    ["components", 100, 101, components, "meal_components_valid"],
  ])("of %s takes %d and refuses %d", async (_, taken, refused, build, cause) => {
    expect(await write(user, ...build(taken))).toBe("taken");
    expect(await write(user, ...build(refused))).toContain(cause);
  });

  it("lets a part of an entry weigh under 0.1 g", async () => {
    expect(
      await write(
        user,
        "log_entries",
        entryOf(
          dishOf([
            [food, 0.1],
            [food, 500],
          ]),
          1,
        ),
      ),
    ).toBe("taken");
  });

  it("keeps names unique per user, ignoring case and outer spaces, until one is deleted", async () => {
    const [first, second] = [foodWith({}, { name: "Soup" }), foodWith({}, { name: " sOUP " })];
    await write(user, "foods", first);
    expect(await write(user, "foods", second)).toContain("food_name_unique");
    expect(await write(await newUser(), "foods", foodWith({}, { name: "Soup" }))).toBe("taken");
    await write(user, "foods", { ...first, deletedAt: new Date() });
    expect(await write(user, "foods", second)).toBe("taken");
  });

  it("keeps an entry on its date", async () => {
    const entry = entryOf(food, 1);
    await write(user, "log_entries", entry);
    expect(await write(user, "log_entries", { ...entry, date: "2027-01-07" })).toContain(
      "entry_date_fixed",
    );
  });
});

describe("the free limit", () => {
  async function userWithFoods(count) {
    const [user, foods] = [await newUser(), range(count).map(() => foodWith({}))];
    await seed(user, "foods", foods);
    return [user, foods];
  }

  it("counts foods and meals together, but not deleted ones", async () => {
    const [user, [first]] = await userWithFoods(19);
    expect(await write(user, "meals", mealOf([[first, 1]]))).toBe("taken");
    expect(await write(user, "foods", foodWith({}))).toContain("free_limit");
    await write(user, "foods", { ...first, deletedAt: new Date() });
    expect(await write(user, "foods", foodWith({}))).toBe("taken");
    expect(await write(user, "foods", first)).toContain("free_limit");
  });

  it("leaves existing items editable after Premium lapses", async () => {
    const [user, [first]] = await userWithFoods(20);
    await grantPremium(user.id);
    expect(await write(user, "foods", foodWith({}))).toBe("taken");
    await grantPremium(user.id, "-1 second");
    expect(await write(user, "foods", foodWith({}))).toContain("free_limit");
    expect(await write(user, "foods", { ...first, name: "Renamed" })).toBe("taken");
  });

  it("lets only one of two racing saves be the twentieth, in each of 50 races", async () => {
    const [user] = await userWithFoods(19);
    for (let race = 0; race < 50; race++) {
      const rivals = [
        ["foods", foodWith({})],
        ["meals", mealOf([[food, 1]])],
      ];
      const results = await Promise.all(rivals.map((rival) => write(user, ...rival)));
      expect(results.filter((result) => result === "taken")).toHaveLength(1);
      const [table, winner] = rivals[results.indexOf("taken")];
      await write(user, table, { ...winner, deletedAt: new Date() });
    }
  });
});
