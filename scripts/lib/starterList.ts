import { uniq } from "es-toolkit";
import { TAP_WATER_ID } from "@/domain/diary/entryComponents";
import { EVERYDAY_FOOD_IDS } from "@/domain/swaps/everydayFoods";

const PLAIN_FOODS = [
  "sr-5064", // Chicken, broilers or fryers, breast, meat only, cooked, roasted
  "sr-11674", // Potatoes, baked, flesh and skin, without salt
  "sr-11053", // Beans, snap, green, cooked, boiled, drained, without salt
  "sr-1077", // Milk, whole, 3.25% milkfat, with added vitamin D
  "fndds-24120110", // Chicken breast, NS as to cooking method, skin eaten
  "fndds-24122131", // Chicken breast, baked, broiled, or roasted, skin not eaten, from raw
  "fndds-24123120", // Chicken breast, stewed, skin not eaten
  "fndds-56205008", // Rice, white, cooked, no added fat
  "fndds-75205021", // Green beans, fresh, cooked, no added fat
  "fndds-71508001", // Potato, baked, peel eaten
  "fndds-71100100", // Potato, baked, NFS
  "fndds-51101010", // Bread, white, toasted
  "fndds-21101000", // Beef, steak, NFS
  "fndds-22101000", // Pork, chop, NS as to fat eaten
  "fndds-24201000", // Turkey, NFS
  "fndds-26109120", // Fish, cod, baked or broiled
  "sr-7943", // Turkey, breast, smoked, lemon pepper flavor, 97% fat-free
  "fndds-41101990", // Black beans, NFS
  "fndds-41304970", // Lentils, NFS
  "fndds-63109010", // Cantaloupe, raw
  "fndds-63109700", // Starfruit, raw
  "sr-9060", // Carambola, (starfruit), raw
  "fndds-71501000", // Potato, mashed, NFS
  "fndds-72122221", // Mustard greens, fresh, cooked, fat added
  "fndds-72201100", // Broccoli, raw
  "fndds-75107000", // Cauliflower, raw
  "fndds-75109000", // Celery, raw
  "fndds-75111000", // Cucumber, raw
  "fndds-75115000", // Mushrooms, raw
  "fndds-75122200", // Peppers, sweet, red, raw
  "fndds-75202011", // Asparagus, fresh, cooked, no added fat
  "sr-1117", // Yogurt, plain, low fat
  "sr-16236", // SILK Vanilla, soymilk
  "sr-14091", // Beverages, almond milk, unsweetened, shelf stable
  "fndds-28520010", // Gravy, NFS
  "fndds-64105400", // Cranberry juice, 100%, not a blend
  "fndds-64100200", // Cranberry juice blend, 100% juice
  "fndds-51000300", // Roll, hard, NS as to major flour
  "fndds-83106000", // Italian dressing, made with vinegar and oil
  "fndds-11100000", // Milk, NFS
  "sr-9040", // Bananas, raw
  "sr-2047", // Salt, table
];

const DISHES = [
  "fndds-14640100", // Grilled cheese sandwich, NFS
  "fndds-27111406", // Chili with meat and beans
  "fndds-27214100", // Meat loaf made with beef
  "fndds-27311410", // Stew, beef
  "fndds-27415170", // Kung Pao beef
  "fndds-27450060", // Tuna salad, made with mayonnaise
  "fndds-27510155", // Cheeseburger, NFS
  "fndds-27520220", // Ham sandwich on white, with cheese
  "fndds-27540010", // Turkey sandwich on white
  "fndds-27560610", // Italian sandwich on white
  "fndds-32130020", // Egg omelet or scrambled egg, made with butter
  "fndds-55101000", // Pancakes, plain
  "fndds-55201000", // Waffle, plain
  "fndds-56203066", // Oatmeal, regular or quick, made with milk, no added fat
  "fndds-58106210", // Pizza, cheese, from restaurant or fast food, NS as to type of crust
  "fndds-58106540", // Pizza with pepperoni, from restaurant or fast food, NS as to type of crust
  "fndds-58145110", // Macaroni or noodles with cheese
  "fndds-58403040", // Soup, chicken noodle
  "fndds-75141000", // Coleslaw
];

/** What a first run can search, besides these foods' ingredients. */
export const STARTER_FOOD_IDS = uniq([
  ...EVERYDAY_FOOD_IDS,
  TAP_WATER_ID,
  ...PLAIN_FOODS,
  ...DISHES,
]);
