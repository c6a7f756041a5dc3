import { omit } from "es-toolkit";
import {
  array,
  assert,
  boolean,
  constantFrom,
  double,
  nat,
  option,
  property,
  record,
} from "fast-check";
import { NUTRIENT_KEYS, perNutrient } from "@/domain/nutrients/nutrientTable";
import { unitsOf } from "@/domain/nutrients/nutrientUnits";
import { GRAM, unitOf } from "@/domain/units/quantity";
import { SEEDED } from "@testing/arbitraries";
import { foodWith, lookupOf, mealOf } from "@testing/builders";

/** The forms as a phone set to this locale loads them. */
function formsIn(locale) {
  jest.resetModules();
  jest.doMock("@/domain/numbers/numberText", () => {
    const actual = jest.requireActual("@/domain/numbers/numberText");
    return { ...actual, ...actual.numberStyle(locale) };
  });
  return {
    ...jest.requireMock("@/domain/numbers/numberText"),
    ...jest.requireActual("@/domain/nutrients/nutrientDraft"),
    ...jest.requireActual("./customFoodDraft"),
    ...jest.requireActual("./customFoodForm"),
    ...jest.requireActual("./mealForm"),
  };
}

const between = (min, max) => double({ min, max, noNaN: true });
const maybe = (value) => option(value, { nil: undefined, freq: 2 });
const anyName = constantFrom("Stew", "Mom’s  stew", "\u200b", "🍅".repeat(80));

// As any release may have stored them, on a phone of any locale: unrounded, and not always possible.
const anyFood = record({
  name: anyName,
  per100: record(perNutrient(() => option(between(0.00001, 900)))),
  servingG: between(1, 5000),
  servingLabel: constantFrom("1,5 g", "1,000 mL", "1 serving (1⅓ oz, 37.8 g)"),
  servingUnit: constantFrom("g", "mL"),
  isDrink: boolean(),
}).map((food) =>
  foodWith({}, { ...food, density: food.isDrink || food.servingUnit === "mL" ? 1 : null }),
);

const ingredient = foodWith({ waterMl: 80 });
const lookup = lookupOf([ingredient]);
const anyComponent = record({
  grams: between(2, 400),
  fluidShare: constantFrom(0, 0.479709, 1),
  unit: maybe(constantFrom(unitOf("oz"), unitOf("mL", 1.0356), unitOf("cup", 0.61))),
  withoutSalt: maybe(constantFrom(true)),
  isPlainFluid: maybe(constantFrom(true)),
  dishId: maybe(constantFrom("fndds-1")),
  addedGrams: maybe(between(0.1, 2)),
}).map((component) => ({ ...component, foodId: ingredient.id }));
const cup = { servingLabel: "1 cup", portions: [{ label: "1 cup", grams: 245 }] };
const anyMeal = record({
  name: anyName,
  components: array(anyComponent, { minLength: 1, maxLength: 5 }),
  servings: between(1, 8),
  isDrink: boolean(),
  density: option(between(0.5, 1.3)),
  served: constantFrom({}, { servingG: 301.123456 }, { servingG: 245, ...cup }),
}).map(({ served, ...meal }) => mealOf([], { ...meal, ...served }));

describe.each(["en-US", "de-DE", "fr-FR", "de-CH", "ar-EG"])("in %s", (locale) => {
  const forms = formsIn(locale);
  const check = (...args) => assert(property(...args), { ...SEEDED, numRuns: 100 });
  const text = forms.toFieldText(12.125);

  it("writes the locale's decimal mark", () =>
    expect(forms.foodDraftOf(foodWith({}, { servingG: 1.5 })).serving.text).toBe(
      /DE|FR/.test(locale) ? "1,5" : "1.5",
    ));

  it("a food changes only where its form was changed", () =>
    check(anyFood, constantFrom(...NUTRIENT_KEYS), nat(), (food, key, pick) => {
      const draft = forms.foodDraftOf(food);
      const saved = (fields) =>
        forms.customFoodSchema(food.id, [food]).parse({ ...draft, ...fields });
      const changed = (change) => saved(forms.withChange(draft, change, food));
      const inOtherUnits = perNutrient((each) => {
        const units = unitsOf(each, "label");
        return forms.inUnit(each, draft[each], units[pick % units.length]);
      });
      const expectOnly = (after, fields, nutrient?) => {
        expect(omit(after, [...fields, "per100"])).toEqual(omit(food, [...fields, "per100"]));
        expect(omit(after.per100, [nutrient])).toEqual(omit(food.per100, [nutrient]));
      };

      expect(saved({})).toEqual(food);
      expect(saved(inOtherUnits)).toEqual(food);
      expect(saved({ name: "Other" })).toEqual({ ...food, name: "Other" });
      expect(saved({ [key]: { text: "0", unit: draft[key].unit } })).toEqual({
        ...food,
        per100: { ...food.per100, [key]: 0 },
      });
      const resized = changed({ serving: { text, unit: draft.serving.unit } });
      expect(resized.servingG).toBe(12.125 * draft.serving.unit.grams);
      expectOnly(resized, ["servingG", "servingLabel"]);
      expectOnly(
        changed({ isDrink: !food.isDrink }),
        ["isDrink", "density"],
        food.isDrink ? undefined : "waterMl",
      );
    }));

  it("a meal changes only where its form was changed", () =>
    check(anyMeal, (meal) => {
      const draft = forms.mealDraftOf(meal, lookup);
      const saved = (fields) =>
        forms.mealFormSchema(meal.id, meal, [meal]).parse({ ...draft, ...fields });
      const expectOnly = (after, field) => {
        const fields = [field, "servingG", "servingLabel"];
        expect(omit(after, fields)).toEqual(omit(meal, fields));
      };

      expect(saved({})).toEqual(meal);
      expect(saved({ name: "Other" })).toEqual({ ...meal, name: "Other" });
      const [first, ...rest] = draft.components;
      const refilled = saved({
        components: [{ ...first, quantity: { text, unit: GRAM } }, ...rest],
      });
      expectOnly(refilled, "components");
      const [changed, ...others] = refilled.components;
      expect(others).toEqual(meal.components.slice(1));
      expect(omit(changed, ["addedGrams"])).toEqual({
        ...omit(meal.components[0], ["unit", "addedGrams"]),
        ...(first.opened.isPlainFluid && { unit: GRAM }),
        grams: 12.125,
      });
      const reshared = saved({ servings: text });
      expectOnly(reshared, "servings");
      expect(reshared.servingG * 12.125).toBeCloseTo(meal.servingG * meal.servings);
    }));
});
