import { foodWith } from "@testing/builders";
import { kindOf } from "./foodKind";
import { isSaltOptional } from "./homeCooked";

const kindFor = (category, name) => kindOf(foodWith({}, { category, name }));

it.each([
  ["Chicken, whole pieces", "Chicken breast, baked, skin not eaten, from raw", "chicken"],
  ["Cold cuts and cured meats", "Turkey, prepackaged or deli, luncheon meat", "coldCut"],
  ["Pork Products", "Pork, fresh, leg (ham), whole, cooked, roasted", "pork"],
  ["Pork Products", "Pork, cured, bacon, cooked, baked", "bacon"],
  ["Dairy and Egg Products", "Butter, salted", "butter"],
  ["Dairy and Egg Products", "Milk, buttermilk, fluid, whole", "milk"],
  ["Dairy and Egg Products", "Cheese, parmesan, grated", "gratingCheese"],
  ["Dairy and Egg Products", "Egg, whole, cooked, hard-boiled", "egg"],
  ["Fruits and Fruit Juices", "Peaches, canned, juice pack", "cannedFruit"],
  ["Fruits and Fruit Juices", "Nectarines, raw", "fruit"],
  ["Fruits and Fruit Juices", "Apricots, dried, sulfured, uncooked", "driedFruit"],
  ["Vegetables and Vegetable Products", "Spinach, raw", "saladLeaves"],
  ["Vegetables and Vegetable Products", "Spinach, cooked, boiled, drained", "cookedGreens"],
  ["Breakfast Cereals", "Cereals, oats, regular and quick, cooked with water", "hotCereal"],
  ["Breakfast Cereals", "Cereals ready-to-eat, granola, homemade", "coldCereal"],
  ["Yeast breads", "Bread, sour dough", "bread"],
  ["Beverages", "Beverages, carbonated, root beer", "softDrink"],
  ["Beverages", "Beverages, coffee, instant, regular, prepared with water", "coffee"],
])("reads %s: %s as %s", (category, name, kind) => {
  expect(kindFor(category, name)).toBe(kind);
});

it.each([
  ["Cereal Grains and Pasta", "Rice, white, long-grain, regular, raw, enriched"],
  ["Cereal Grains and Pasta", "Rice, white, long-grain, precooked or instant, enriched, dry"],
  ["Cereal Grains and Pasta", "Quinoa, uncooked"],
  ["Cereal Grains and Pasta", "Wheat flour, white, all-purpose"],
  ["Breakfast Cereals", "Cereals, oats, instant, fortified, plain, dry"],
  ["Legumes and Legume Products", "Lentils, raw"],
  ["Vegetables and Vegetable Products", "Potatoes, flesh and skin, raw"],
  ["Poultry Products", "Chicken, broilers or fryers, wing, meat only, raw"],
  ["Dairy and Egg Products", "Milk, dry, whole"],
  ["Coffee", "Coffee, instant, not reconstituted"],
  ["Fruits and Fruit Juices", "Orange juice, frozen concentrate, unsweetened, undiluted"],
  ["Rice mixed dishes", "Rice, white, with corn"],
  ["Chicken fillet sandwiches", "Chicken fillet sandwich, grilled"],
  ["Baby food: fruit", "Baby Toddler bananas"],
  ["", "Milk"],
])("gives %s: %s no kind", (category, name) => {
  expect(kindFor(category, name)).toBeNull();
});

it.each([
  ["Rice", "Rice, white, cooked, no added fat", true],
  ["Corn", "Corn, frozen, cooked, no added fat", true],
  ["Corn", "Corn, frozen, cooked with oil", true],
  ["Popcorn", "Popcorn, air-popped, no butter added", true],
  ["Popcorn", "Popcorn, microwave, plain", false],
  ["Broccoli", "Broccoli, cooked, from restaurant", false],
  ["Soups, broth-based", "Soup, vegetable, canned", false],
  ["Beans, peas, legumes", "Chickpeas, from canned, no added fat", false],
  ["Ready-to-eat cereal, lower sugar (=<21.2g/100g)", "Cereal, corn flakes, plain", false],
])("knows whether the salt in %s: %s was the eater's choice", (category, name, isOptional) => {
  expect(isSaltOptional({ category, name })).toBe(isOptional);
});
