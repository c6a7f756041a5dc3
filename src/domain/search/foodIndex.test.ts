import { assert, property, string } from "fast-check";
import { SEEDED } from "@testing/arbitraries";
import { foodWith } from "@testing/builders";
import { FoodIndex } from "./foodIndex";
import { abbreviationNote } from "./words";

function indexOf(...items) {
  const index = new FoodIndex();
  for (const item of items)
    index.put(item.name ? { id: item.name, ...item } : { id: item, name: item });
  return index;
}

const search = (index, query, options) => index.search(query, { limit: 5, ...options });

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
    { name: "Soft drink, cola", aliases: "Coke;Pepsi" },
  );

  it.each([
    ["cherry", "Cherries, raw"],
    ["milk", "Milk, whole"],
    ["2 glasses of milk", "Milk, whole"],
    ["1 percent milk", "Milk, low fat (1%)"],
    ["baked potatoes", "Potato, baked"],
    ["pot bak", "Potato, baked"],
    ["ptoato", "Potato, baked"],
    ["chery pie", "Pie, cherry"],
    ["CRÊPE", "Crepe, plain"],
    ["creme brulee", "Crème brûlée"],
    ["борщ", "Борщ"],
    ["meatloaf", "Meat loaf"],
    ["coke", "Soft drink, cola"],
    ["soda", "Soft drink, cola"],
    [" (milk*), 🥛 whole!\\", "Milk, whole"],
    ["milk ".repeat(2000), "Milk, whole"],
  ])("in case %#", (query, name) => expect(search(index, query)[0]).toBe(name));

  it.each(["", "🥛", ".*", "constructor", "milk substitute"])("but %j finds nothing", (query) => {
    expect(search(index, query)).toEqual([]);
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
  ["dry mixes", { name: "Rice, dry" }],
  ["foods that lack a nutrient", { per100: foodWith({ potassiumMg: null }).per100 }],
])("puts plain foods before %s", (_, fields) => {
  expect(search(indexOf({ name: "Rice, yellow", ...fields }, "Rice, white"), "rice")[0]).toBe(
    "Rice, white",
  );
});

it("puts the user's own, starred and recent foods first", () => {
  const familiar = new Set(["Pudding, rice, dry mix"]);
  expect(search(indexOf("Rice", ...familiar), "rice", { familiar })).toEqual([...familiar, "Rice"]);
});

it("finds an own food under its new name only, and not once it is deleted", () => {
  const index = indexOf();
  index.setOwnItems([{ id: "own", name: "Broth" }]);
  index.setOwnItems([{ id: "own", name: "Stock" }]);
  expect([search(index, "broth"), search(index, "stock")]).toEqual([[], ["own"]]);
  index.setOwnItems([]);
  expect(search(index, "stock")).toEqual([]);
});

it("spells out USDA's abbreviations", () => {
  expect(["Milk, NFS", "Egg, NS as to fat", "BEANS"].map(abbreviationNote)).toEqual([
    "NFS: not further specified",
    "NS: not specified",
    null,
  ]);
});
