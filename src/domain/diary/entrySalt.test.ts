import { findLoggable } from "@/domain/foods/loggable";
import { entryOf, foodWith, lookupOf, mealOf } from "@testing/builders";
import { SALT, usdaDish } from "@testing/recipes";
import { entrySchema } from "./entry";
import { isWithoutSalt } from "./entrySalt";

const GRAIN = foodWith({ sodiumMg: 100 });
const RICE = usdaDish(
  [
    [GRAIN, 100],
    [SALT, 1],
  ],
  { sodiumMg: 500 },
);
const component = ({ id }, fields) => ({ foodId: id, grams: 10, fluidShare: 0, ...fields });
const [UNSALTED, IN_RICE] = [{ withoutSalt: true }, { dishId: RICE.id }];

it.each([
  ["an unsalted dish", true, [component(RICE, UNSALTED), component(GRAIN)]],
  [
    "a copied recipe less its salt",
    true,
    [component(GRAIN, IN_RICE), component(SALT, { ...IN_RICE, ...UNSALTED })],
  ],
  ["a salted dish too", false, [component(RICE, UNSALTED), component(RICE)]],
  ["salt of the user's own", false, [component(RICE, UNSALTED), component(SALT)]],
  ["no dish", false, [component(GRAIN)]],
])("an own meal with %s is logged as without salt: %s", (_, expected, components) => {
  const meal = mealOf([], { components });
  const entry = entryOf(findLoggable(lookupOf([RICE, GRAIN, SALT], [meal]), meal.id), 100);
  expect(isWithoutSalt(entrySchema.parse(entry))).toBe(expected);
});
