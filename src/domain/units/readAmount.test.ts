import { array, assert, constantFrom, property } from "fast-check";
import { SEEDED } from "@testing/arbitraries";
import { readAmount } from "./readAmount";

function reading(text) {
  const { food, amount } = readAmount(text);
  const { count, size, measure, portion } = amount;
  return `${[Number(count.value.toFixed(2)), size, measure, portion].filter(Boolean).join(" ")}: ${food}`;
}

it.each([
  ["3 oz chicken breast", "3 oz: chicken breast"],
  ["chicken 3oz", "3 oz: chicken"],
  ["Rice, ½ Cup", "0.5 cup: Rice"],
  ["rice (1 cup)", "1 cup: rice"],
  ["1½ cups rice", "1.5 cup: rice"],
  ["1 1 / 2 tbsp butter", "1.5 tbsp: butter"],
  ["1 T butter", "1 tbsp: butter"],
  ["1 t bone steak", "1: t bone steak"],
  ["1,5 l water", "1.5 L: water"],
  ["1 000 ml water", "1000 mL: water"],
  ["8 fl. oz. of water", "8 fl oz: water"],
  ["٢\u00a0eggs ", "2: eggs"],
  ["eggs x2", "2: eggs"],
  ["2× eggs", "2: eggs"],
  ["large eggs x 2", "2 large: eggs"],
  ["a couple of eggs", "2: eggs"],
  ["half a dozen eggs", "6: eggs"],
  ["twenty-five grapes", "25: grapes"],
  ["half an avocado", "0.5: avocado"],
  ["half a cup of rice", "0.5 cup: rice"],
  ["two and a half cups milk", "2.5 cup: milk"],
  ["a cup and a half of rice", "1.5 cup: rice"],
  ["three quarters of a cup of milk", "0.75 cup: milk"],
  ["quarter pound of ham", "0.25 lb: ham"],
  ["teaspoon sugar", "1 tsp: sugar"],
  ["a glass of milk", "1 glass: milk"],
  ["2 extra-large eggs", "2 extra large: eggs"],
  ["large banana", "1 large: banana"],
  ["toast 2 thick slices", "2 thick slice: toast"],
  ["3 leaves lettuce", "3 leaf: lettuce"],
  ["two 12 oz cans of cola", "24 oz: cola"],
  ["1 can (12 oz) cola", "12 oz: cola"],
  ["1 cup (240 mL) milk", "1 cup: milk"],
  ["1 lb 4 oz beef", "1.25 lb: beef"],
  ["2 ribs", "2: ribs"],
  ["for ounces of chicken", "4 oz: chicken"],
  ["to eggs", "2: eggs"],
  ["one point five cups of rice", "1.5 cup: rice"],
  ["2 tablespons hummus", "2 tbsp: hummus"],
  ["2 cupps rice", "2 cup: rice"],
  ["a hand full of nuts", "1 handful: nuts"],
  ["only half a muffin", "0.5: muffin"],
  ["just under a cup of milk", "1 cup: milk"],
  ["double vodka", "2: vodka"],
  ["milk small glass", "1 small glass: milk"],
  ["coffee 8 oz with cream", "8 oz: coffee with cream"],
  ["8 oz fillet steak", "8 oz: fillet steak"],
  ["1 cup 2% milk", "1 cup: 2% milk"],
  ["7 up 12 oz", "12 oz: 7 up"],
  ["2 tbsp half and half", "2 tbsp: half and half"],
  ["1 slice pound cake", "1 slice: pound cake"],
  ["2 quarter pounders", "2: quarter pounders"],
  ["4 oz 80/20 beef", "4 oz: 80/20 beef"],
  ["1 cup noodles", "1 cup: noodles"],
  ["2 peanut butter cups", "2: peanut butter cups"],
])("reads %j as %s", (text, expected) => {
  expect(reading(text)).toBe(expected);
});

it.each(
  `2% milk; 2 % milk; 2 percent milk; milk 2; 100% juice; 7 up; 7up; v8; v 8; half and half; half & half;
  coffee with half and half; three bean salad; 12 grain bread; pound cake; cup noodles; quarter pounder;
  80/20 beef; beef 80/20; 1000 island; 3 musketeers; 6 inch sub; leaf lettuce; glass noodles; big mac;
  fillet of beef; side salad; little gem; double cream; over easy eggs; burrito bowl;
  medium grain rice; fish sticks; ice cubes; peanut butter cup; chicken leg quarter; vitamin c; 3 oz; `.split(
    /;\s+/,
  ),
)("leaves %j whole", (text) => {
  expect(readAmount(text)).toEqual({ food: text, amount: null });
});

it.each([
  ["2-3 eggs", "not one number"],
  ["2 or 3 eggs", "not one number"],
  ["-1 eggs", "negative"],
  ["1/0 cup eggs", "over 0"],
  ["2 eggs 100 g", "Two amounts"],
])("finds the food in %j and says what is wrong with the amount", (text, cause) => {
  const { food, amount } = readAmount(text);
  expect([food, amount.count.message]).toEqual(["eggs", expect.stringContaining(cause)]);
});

it("always leaves a food, and a finite count or a reason", () => {
  const word = constantFrom(
    ..."a and half of x 2 1/2 1,5 - ( oz fl cup slice extra large rice".split(" "),
  );
  assert(
    property(array(word, { minLength: 1 }), (words) => {
      const { food, amount } = readAmount(words.join(" "));
      expect(food).not.toBe("");
      if (amount?.count.ok) expect(Number.isFinite(amount.count.value)).toBe(true);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
