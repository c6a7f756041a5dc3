import { assert, property, string } from "fast-check";
import { SEEDED } from "@testing/arbitraries";
import { foodWith } from "@testing/builders";
import { FoodIndex } from "./foodIndex";
import { searchName } from "./search";
import { abbreviationNote } from "./words";

const itemOf = (item) => (item.name ? { id: item.name, ...item } : { id: item, name: item });

function indexOf(...items) {
  const index = new FoodIndex();
  for (const item of items) index.put(itemOf(item));
  return index;
}

const matches = (index, query, options) => searchName(index, query, { limit: 5, ...options });
const search = (...args) => matches(...args).foods.map(({ id }) => id);

describe("a query finds its food", () => {
  const index = indexOf(
    "Pie, cherry",
    "Cherries, raw",
    "Milk shake",
    "Milk, dry",
    "Milk, whole",
    "Milk, low fat (1%)",
    "Crepe, plain",
    "Meat loaf",
    "Potato, baked",
    "Crème brûlée",
    "Борщ",
    "Ham",
    "Layer dip",
    "Cereal",
    "Salt, table",
    "Chicken, canned, no broth",
    { name: "Soft drink, cola", aliases: "Jolt;Pepsi" },
  );

  it.each([
    ["cherry", "Cherries, raw"],
    ["fresh cherries", "Cherries, raw"],
    ["milk", "Milk, whole"],
    ["1 percent milk", "Milk, low fat (1%)"],
    ["lowfat milk", "Milk, low fat (1%)"],
    ["baked potatoes", "Potato, baked"],
    ["pot bak", "Potato, baked"],
    ["CRÊPE", "Crepe, plain"],
    ["creme brulee", "Crème brûlée"],
    ["борщ", "Борщ"],
    ["meatloaf", "Meat loaf"],
    ["jolt", "Soft drink, cola"],
    ["chicken without broth", "Chicken, canned, no broth"],
    [" (milk*), 🥛 whole!\\", "Milk, whole"],
  ])("as typed, with no note: %s", (query, name) => {
    const { foods, note } = matches(index, query);
    expect([foods[0].id, note]).toEqual([name, null]);
  });

  it.each([
    ["ptoato", "Potato, baked", "Showing “potato” for “ptoato”."],
    ["chery pie", "Pie, cherry", "Showing “cherry pie” for “chery pie”."],
    ["soda", "Soft drink, cola", "Showing “soft drink” for “soda”."],
    [
      "spud with ham",
      "Potato, baked",
      "Showing “potato” for “spud with ham”. Searched without “ham”.",
    ],
    ["gammon", "Ham", "“gammon” is not in the food list. The closest is “ham”."],
    ["cold milk", "Milk, whole", "No exact match for “cold milk”. Searched without “cold”."],
    ["acme ham", "Ham", "No exact match for “acme ham”. Searched without “acme”."],
    [
      "crepe with ham",
      "Crepe, plain",
      "No exact match for “crepe with ham”. Searched without “ham”.",
    ],
  ])("and says what it changed: %s", (query, name, expected) => {
    const { foods, note } = matches(index, query);
    expect([foods[0].id, note]).toEqual([name, expected]);
  });

  it.each(["", "🥛", ".*", "constructor", "cherry kissel", "broth", "laker", "silk", "surreal"])(
    "but %j finds nothing",
    (query) => expect(matches(index, query)).toEqual({ foods: [], note: null }),
  );

  it.each([
    "milk substitute",
    "unsalted ham",
    "ham low-sodium",
    "lite salt",
    "light salt",
    "nepro",
  ])("and never another for %j", (query) =>
    expect(matches(index, query)).toEqual({
      foods: [],
      note: `“${query}” is not in the food list. You can add it from its label.`,
    }),
  );

  it("from the start of an oversized text", () => {
    const { foods, note } = matches(index, "milk ".repeat(200_000));
    expect(foods[0].id).toBe("Milk, whole");
    expect(note).toBe("That text is long, so only its start was searched.");
  });

  it("and no text harms the next search", () => {
    const expected = search(index, "whole milk");
    assert(
      property(string({ unit: "binary", maxLength: 10_000, size: "large" }), (text) => {
        search(index, `milk ${text}`);
        expect(search(index, "whole milk")).toEqual(expected);
      }),
      SEEDED,
    );
  });
});

it.each([
  ["dishes", { foodGroup: "dish" }],
  ["baby food", { foodGroup: "niche" }],
  ["brands", { name: "Rice, ACME" }],
  ["foods that lack a nutrient", { per100: foodWith({ potassiumMg: null }).per100 }],
  ...["dry", "pickled", "sweetened", "low sodium", "no salt added", "undiluted"].map((word) => [
    `${word} ones`,
    { name: `Rice, ${word}` },
  ]),
])("puts plain foods before %s", (_, fields) => {
  expect(search(indexOf({ name: "Rice, yellow", ...fields }, "Rice, white"), "rice")[0]).toBe(
    "Rice, white",
  );
});

it("puts first the food that USDA's recipes use most", () => {
  const index = indexOf("Rice, red", { name: "Rice, white", recipeUses: 9 });
  expect(search(index, "rice")[0]).toBe("Rice, white");
});

it.each([
  ["Rice, brown", "Rice, brown"],
  ["Pudding, rice", "Rice"],
  ["Rice cake", "Rice"],
  ["Rice, fried", "Rice"],
])("with %s familiar, gives %s first", (recent, first) => {
  expect(search(indexOf("Rice", recent), "rice", { familiar: new Set([recent]) })[0]).toBe(first);
});

describe("an own food", () => {
  const indexWith = (...names) => {
    const index = indexOf("Rice", ...[..."bcdefghijklm"].map((kind) => `Rice, ${kind}`));
    index.setOwnItems(names.map(itemOf));
    return index;
  };

  it("comes first when the words name it, and second when it only holds them", () => {
    expect(search(indexWith("Sunday rice bake", "Gran's best rice"), "rice").slice(0, 3)).toEqual([
      "Gran's best rice",
      "Rice",
      "Sunday rice bake",
    ]);
  });

  it.each([
    ["nepro", "Nepro vanilla"],
    ["lite salt", "Lite salt, blue tub"],
    ["courgette", "Courgette bake"],
    ["salt", "No salt loaf"],
    ["🥛", "🥛"],
  ])("is found by %j, with no note", (query, name) => {
    expect(matches(indexWith(name), query)).toMatchObject({ foods: [{ id: name }], note: null });
  });

  it("is found under its new name only, and not once it is deleted", () => {
    const index = indexOf();
    index.setOwnItems([{ id: "own", name: "Broth" }]);
    index.setOwnItems([{ id: "own", name: "Stock" }]);
    expect([search(index, "broth"), search(index, "stock")]).toEqual([[], ["own"]]);
    index.setOwnItems([]);
    expect(search(index, "stock")).toEqual([]);
  });
});

it("spells out USDA's abbreviations", () => {
  expect(["Milk, NFS", "Egg, NS as to fat", "BEANS"].map(abbreviationNote)).toEqual([
    "NFS: not further specified",
    "NS: not specified",
    null,
  ]);
});
