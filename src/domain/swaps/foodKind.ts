import { memoize } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import type { Food } from "@/domain/foods/food";
import type { Kind } from "./kinds";
import {
  BAKED,
  CEREALS,
  COLD_CUTS,
  CONDIMENTS,
  DAIRY,
  DRINKS,
  EGGS,
  FRUIT,
  GRAINS,
  LEGUMES_AND_NUTS,
  MEAT,
  type NameRules,
  otherwise,
  SEAFOOD,
  SNACKS,
  SWEETS,
  VEGETABLES,
} from "./nameRules";

/** USDA's survey categories are narrow and mostly decide alone. Its reference ones, in title case, are broad. */
const RULES_BY_CATEGORY: [category: RegExp, rules: NameRules][] = [
  [/dishes|sandwiches|^Baby/i, []],
  [/^(Beef|Ground beef|Pork|Lamb|Liver|Chicken|Turkey|Poultry)/, MEAT],
  [/^(Cold cuts|Bacon|Frankfurters|Sausages)/, COLD_CUTS],
  [/^(Fish|Shellfish|Finfish)/, SEAFOOD],
  [/^Eggs/, EGGS],
  [/^Dairy and Egg/, [[/^egg,.*cooked/, "egg"], [/^eggs?\b|supplement/, null], ...DAIRY]],
  [/^(Milk|Flavored milk|Plant-based|Cheese|Cottage|Yogurt|Cream)/, DAIRY],
  [/^Beans/, [[/papad|franks/, null], [/wasabi|soy nuts/, "nuts"], otherwise("beans")]],
  [/^Nuts and seeds/, [...LEGUMES_AND_NUTS, otherwise("nuts")]],
  [/^(Legumes|Nut and Seed|Soy and meat)/, LEGUMES_AND_NUTS],
  [
    /^(Rice|Pasta, noodles)/,
    [
      [/congee/, "hotCereal"],
      [/rice noodles/, "riceNoodles"],
      [/pasta|noodle/, "pasta"],
      otherwise("grain"),
    ],
  ],
  [/^Cereal Grains/, GRAINS],
  [/^Ready-to-eat cereal/, [otherwise("coldCereal")]],
  [/^(Oatmeal|Grits)/, [otherwise("hotCereal")]],
  [/^Breakfast Cereals/, CEREALS],
  [/^(Baked Products|Yeast breads|Rolls|Bagels|Tortillas|Biscuits)/, BAKED],
  [/^Pancakes/, [[/dosa|chinese/, null], otherwise("pancake")]],
  [/^(Cakes|Doughnuts)/, [...BAKED, otherwise("cake")]],
  [/^Cookies/, [[/dough/, null], otherwise("cookie")]],
  [/^(Crackers|Saltine)/, [[/crouton|paper|noodles/, null], otherwise("cracker")]],
  [/^(Snacks|Potato chips|Tortilla, corn|Popcorn|Pretzels|Cereal bars|Nutrition bars)/, SNACKS],
  [/^Candy/, [[/cough|chewing|sprinkles/, null], otherwise("candy")]],
  [/^(Ice cream|Gelatins)/, [[/gelatin|yokan/, "pudding"], otherwise("frozenDessert")]],
  [/^Pudding/, [otherwise("pudding")]],
  [/^(Sweets|Sugars|Jams)/, SWEETS],
  [/^Dried fruits/, [otherwise("driedFruit")]],
  [/ juice$/, [otherwise("juice")]],
  [
    /^(Fruits and|Apples|Bananas|Grapes|Peaches|Strawberries|Blueberries|Citrus|Melons|Other fruits|Pears|Pineapple|Mango)/,
    FRUIT,
  ],
  [/^(Mashed potatoes|White potatoes)/, [[/lefse|stuffed/, null], otherwise("potato")]],
  [
    /^(Vegetables|Other .*vegetables|Fried vegetables|Tomatoes|Carrots|Broccoli|Spinach|Lettuce|String beans|Cabbage|Corn)/,
    VEGETABLES,
  ],
  [/^French fries/, [otherwise("friedPotato")]],
  [/^Olives/, [[/relish|ginger|tapenade|hot/, null], otherwise("pickle")]],
  [/^Coffee/, [otherwise("coffee")]],
  [/^Tea/, [otherwise("tea")]],
  [/^(Diet|Other diet)/, [otherwise("dietDrink")]],
  [/^(Soft drinks|Sport)/, [otherwise("softDrink")]],
  [/^Fruit drinks/, [[/diet|^(wine|beer)/, "dietDrink"], otherwise("fruitDrink")]],
  [/ water$/, [otherwise("water")]],
  [/^Beer/, [otherwise("beer")]],
  [/^Wine/, [otherwise("wine")]],
  [/^Beverages/, DRINKS],
  [/^Soups, Sauces/, [[/^soup/, null], ...CONDIMENTS]],
  [
    /condiments$|^(Fats and Oils|Butter|Margarine|Mayonnaise|Salad dressings|Pasta sauces|Dips)/,
    CONDIMENTS,
  ],
];

const UNREADY =
  /^(?!.*dried).*uncooked|\b(unprepared|unbaked|undiluted|unpopped|not reconstituted|as purchased)\b/;
const DRY_OR_CONCENTRATED =
  /powder(?!ed sugar)|dehydrated|\bdry mix|, mix\b|(cocoa|muffin) mix|(?<!from )concentrate|\b(coffee|tea)\b.*instant/;
const MADE_UP = /\b(prepared|reconstituted|diluted|made with|from dry mix|stewed)\b/;

const isReadyToEat = (name: string): boolean =>
  !UNREADY.test(name) && (!DRY_OR_CONCENTRATED.test(name) || MADE_UP.test(name));

const rulesFor = memoize(
  (category: string): NameRules =>
    RULES_BY_CATEGORY.find(([pattern]) => pattern.test(category))?.[1] ?? [],
);

const classify = oncePerObject((food: Food): { kind: Kind | null } => {
  const name = food.name.toLowerCase();
  const rules = isReadyToEat(name) ? rulesFor(food.category) : [];
  return { kind: rules.find(([pattern]) => pattern.test(name))?.[1] ?? null };
});

/** Null for mixed dishes, own foods, seasonings and whatever is still to be cooked or made up. */
export const kindOf = (food: Food): Kind | null => classify(food).kind;
