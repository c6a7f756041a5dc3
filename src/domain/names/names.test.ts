import { distinctNamer } from "./distinctNames";
import { shownName } from "./shownName";
import { definiteName, everydayName, spokenName } from "./spokenName";
import { holdsStarFruit } from "./starFruit";

const distinctNames = (items) => [...items.keys()].map(distinctNamer(items));

const usda = (name) => ({ name, source: "usda" });

describe("the name on screen", () => {
  it.each([
    ["Milk, NFS", "Milk"],
    ["Rice, white, cooked, NS as to fat", "Rice, white, cooked"],
    ["Chicken, NS as to part and cooking method, skin not eaten", "Chicken, skin not eaten"],
    [
      "Pork bacon, NS as to fresh, smoked or cured, reduced sodium, cooked",
      "Pork bacon, reduced sodium, cooked",
    ],
    ["Beverages, coffee, instant, regular, powder", "Coffee, instant, regular, powder"],
    [
      "Apples, raw, with skin (Includes foods for USDA's Food Distribution Program)",
      "Apples, raw, with skin",
    ],
    ["Wheat bread as ingredient in sandwiches", "Wheat bread"],
    [
      "Chicken, broilers or fryers, thigh, meat only, cooked, roasted",
      "Chicken, thigh, meat only, roasted",
    ],
    [
      "Tomato products, canned, puree, without salt added",
      "Tomato puree, canned, without salt added",
    ],
    [
      "Crustaceans, shrimp, mixed species, raw (may contain additives to retain moisture)",
      "Shrimp, raw (may contain additives to retain moisture)",
    ],
    ["Alcoholic beverage, rice (sake)", "Sake (rice wine)"],
  ])("of “%s” is “%s”", (description, shown) => expect(shownName(usda(description))).toBe(shown));

  it("is shortened for USDA's foods, parts and entries, and never for the user's own", () => {
    const name = "Beverages, tea, NFS";
    const ownId = "abcdefab-1234-4234-8234-123456789012";
    const shown = (whose) => shownName({ name, ...whose });
    expect([{ source: "usda" }, { isOwn: false }, { refId: "sr-14355" }].map(shown)).toEqual([
      "Tea",
      "Tea",
      "Tea",
    ]);
    expect([{ source: "custom" }, { isOwn: true }, { refId: ownId }].map(shown)).toEqual([
      name,
      name,
      name,
    ]);
  });
});

describe("the name in a sentence", () => {
  it.each([
    ["Salt, table", "salt"],
    ["Fish, stick", "fish sticks"],
    ["Cereal, O's, plain", "cereal"],
    ["Soup, New England clam chowder", "New England clam chowder"],
    ["Whopper Jr (Burger King)", "Whopper Jr"],
    [
      "Tofu and vegetables excluding carrots, broccoli, and dark-green leafy; no potatoes, with soy-based sauce",
      "tofu and vegetables",
    ],
    ["Potato, baked, peel eaten", "baked potato"],
    ["Milk, whole, 3.25% milkfat, with added vitamin D", "whole milk"],
    ["Rice, white, cooked, no added fat", "white rice"],
    ["Rice, white, with soy-based sauce, no added fat", "white rice with soy-based sauce"],
    ["Beans, snap, green, cooked, boiled, drained, without salt", "green beans"],
    ["Egg, whole, fried with oil", "fried egg"],
    ["Soup, broth", "broth"],
    ["Soup, chicken noodle", "chicken noodle soup"],
    ["Pancakes, plain", "pancakes"],
    ["Pancakes, plain, dry mix, incomplete (includes buttermilk)", "pancake mix"],
    ["Yogurt, Greek, nonfat milk, plain", "Greek yogurt"],
    ["Chicken, meatless", "meatless chicken"],
    ["Tuna salad, made with Italian dressing", "tuna salad"],
    ["Cheese, mozzarella, low moisture, part-skim", "mozzarella cheese"],
    ["Cheese, NFS", "cheese"],
    ["Fast food, biscuit", "biscuit"],
    ["Restaurant, Chinese, fried rice, without meat", "fried rice"],
    ["School Lunch, pizza, cheese topping, thin crust", "cheese pizza"],
    ["Cereals, QUAKER, corn grits, instant, plain, dry", "instant corn grits"],
    ["Pork, cured, ham, boneless, regular (approximately 11% fat), roasted", "roasted ham"],
    ["Beef, cured, dried", "dried beef"],
    ["Fish, tuna, light, canned in water, drained solids", "canned tuna"],
    ["Fish, cooked, as ingredient", "fish"],
    ["Tomato products, canned, sauce", "canned tomato sauce"],
    ["Egg, white, raw, fresh", "egg white"],
    ["Chicken, liver, all classes, cooked, simmered", "chicken liver"],
    ["Salad dressing, ranch dressing, regular", "ranch dressing"],
  ])("for “%s” is “%s”", (description, said) => {
    expect(spokenName(usda(description))).toBe(said);
    expect(definiteName(usda(description))).toBe(`the ${said}`);
  });

  it.each([
    "Beef, potatoes, and vegetables; no sauce",
    "Stewed, seasoned, ground beef and pork, Mexican style",
    "Swedish meatballs with cream or white sauce",
    "McDONALD'S, BIG MAC",
  ])("quotes “%s”, which no short name fits", (description) => {
    expect(everydayName(usda(description))).toBeNull();
    expect(definiteName(usda(description))).toBe(`“${description}”`);
  });

  it("quotes what the user named", () => {
    expect(definiteName({ name: "My usual", isOwn: true })).toBe("“My usual”");
  });
});

describe("a list of results", () => {
  const listed = (id, name) => ({ id, name, isOwn: false });

  it("tells namesakes apart in plain words", () => {
    expect(
      distinctNames([
        listed("fndds-1", "Rice, cooked"),
        listed("fndds-2", "Rice, cooked, NFS"),
        listed("fndds-3", "Rice, cooked, NS as to fat"),
        listed("sr-4", "Rice, Cooked"),
        listed("foundation-5", "Rice, cooked"),
        listed("foundation-6", "Rice, cooked"),
      ]),
    ).toEqual([
      "Rice, cooked",
      "Rice, cooked (any kind)",
      "Rice, cooked (fat not specified)",
      "Rice, Cooked (USDA's 2018 figures)",
      "Rice, cooked (USDA's newer lab figures)",
      "Rice, cooked (version 2)",
    ]);
  });

  it("leaves the plain name to the user's own food, wherever it stands", () => {
    const own = { id: "own", name: "milk", isOwn: true };
    expect(distinctNames([listed("fndds-1", "Milk, NFS"), own])).toEqual([
      "Milk (any kind)",
      "milk",
    ]);
  });
});

it.each([
  [{ name: "Starfruit, raw" }, true],
  [{ name: "Carambola, (starfruit), raw" }, true],
  [{ name: "Mom's STAR-FRUIT juice" }, true],
  [{ name: "Fruit bowl", parts: [{ name: "Apple, raw" }, { name: "star fruits" }] }, true],
  [{ name: "Custard apple", parts: [{ name: "Rockstar fruit punch" }] }, false],
])("finds star fruit in %j: %p", (food, holds) => expect(holdsStarFruit(food)).toBe(holds));
