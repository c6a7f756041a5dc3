import { GRAM } from "@/domain/units/quantity";
import { foodWith, mealOf, lookupOf } from "@testing/builders";
import { BLANK_MEAL, mealDraftOf, mealFormSchema, newComponent, runningTotals } from "./mealForm";

const solid = foodWith({ potassiumMg: 400, waterMl: 70 });
const drink = foodWith({ waterMl: 90 }, { isDrink: true, density: 1 });
const typed = (food, text, isDrinkMeal = false) => ({
  ...newComponent(food, isDrinkMeal),
  quantity: { text, unit: GRAM },
});
const draftWith = (fields) => ({
  ...BLANK_MEAL,
  name: "Stew",
  components: [typed(solid, "100")],
  ...fields,
});

it.each([
  [{ components: [] }, "at least 1 food"],
  [{ components: Array(101).fill(typed(solid, "1")) }, "at most 100 foods"],
  [{ components: [typed(solid, "0.09")] }, "between 0.1 and 5,000 g"],
  [{ servings: "0" }, "between 0.1 and 100"],
  [{ servings: "101" }, "between 0.1 and 100"],
  [{ name: "" }, "Enter a name"],
])("names the cause in case %#", (fields, cause) => {
  expect(mealFormSchema("id").safeParse(draftWith(fields)).error.issues[0].message).toContain(
    cause,
  );
});

it("totals the whole meal and one serving", () => {
  expect(
    runningTotals(
      draftWith({ servings: "4", components: [typed(solid, "1,000"), typed(drink, "200")] }),
    ),
  ).toMatchObject({
    whole: { potassiumMg: { known: 4000 }, waterMl: { known: 180 } },
    perServing: { potassiumMg: { known: 1000 }, waterMl: { known: 45 } },
  });
});

it("counts the water of solids in a soup", () => {
  expect(
    runningTotals(draftWith({ components: [typed(solid, "100", true)] })).whole.waterMl.known,
  ).toBe(70);
});

it("shows no total while a quantity cannot be read", () => {
  expect(
    runningTotals(draftWith({ components: [typed(solid, "100"), typed(drink, "a cup")] })),
  ).toBeNull();
});

it("copies a ready-made meal with its fluid shares, its pinches and its cooked weight", () => {
  const components = [
    { foodId: solid.id, grams: 0.0312345, fluidShare: 0.8 },
    { foodId: drink.id, grams: 300, fluidShare: 0.8 },
  ];
  const soup = mealOf([], { isPreset: true, isDrink: true, servingG: 245, components });
  expect(
    mealFormSchema("copy", soup).parse(mealDraftOf(soup, lookupOf([solid, drink]))),
  ).toMatchObject({
    isPreset: false,
    components,
    servingG: expect.closeTo(245),
  });
});
