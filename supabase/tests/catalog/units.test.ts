import { groupBy, median, sortBy, uniqBy } from "es-toolkit";
import { loggableFood } from "@/domain/foods/loggable";
import { impliedQuantity, quantityFor } from "@/domain/foods/saidQuantity";
import { amountPhrase } from "@/domain/units/amountPhrase";
import { unitName } from "@/domain/units/foodUnits";
import { gramsOf, portionText, quantityText } from "@/domain/units/quantity";
import { draftOf, parseQuantity, withUnit } from "@/domain/units/quantityDraft";
import { readAmount } from "@/domain/units/readAmount";
import { entryOf } from "@testing/builders";
import { usdaFoods, usdaItem, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData, readSharedJson } from "@testing/usdaData";

const WATER = 2710707;

(hasUsdaData ? describe : describe.skip)("amounts of USDA's foods", () => {
  let items;
  beforeAll(() => {
    items = usdaFoods().map(loggableFood);
  });

  it.each([
    [2707154, "2 eggs", "2 eggs · 100 g"],
    [2707154, "2 large eggs", "2 eggs · 100 g"],
    [2705956, "3 oz chicken breast", "3 oz · 85 g"],
    [2705956, "2 chicken breasts", "2 medium breasts · 240 g"],
    [2705855, "4 oz hamburger patty", "4 oz · 113.4 g"],
    [2710154, "1 tablespoon butter", "1 tbsp · 14 g"],
    [2710154, "2 tsp butter", "2 tsp · 9.33 g"],
    [2710258, "teaspoon sugar", "1 tsp · 4.2 g"],
    [2710375, "6 oz coffee", "6 fl oz · 180 g"],
    [2710375, "a large cup of coffee", "1 large · 600 g"],
    [2705385, "a glass of milk", "8 fl oz · 244 g"],
    [2710541, "a can of cola", "1 can · 372 g"],
    [2709187, "2 orange juices", "2 glasses · 496 g"],
    [2707599, "2 slices white toast", "2 slices · 50 g"],
    [2707995, "1 slice apple pie", "1 slice · 150 g"],
    [2708614, "2 slices of pizza", "2 pieces · 238 g"],
    [2709789, "1 leaf lettuce", "1 leaf · 8 g"],
    [173944, "large banana", "1 large · 136 g"],
    [2709719, "2 tomatoes", "2 whole · 250 g"],
    [2709719, "5 cherry tomatoes", "5 cherry tomatoes · 85 g"],
    [2709223, "half an avocado", "½ fruit · 75 g"],
    [2707485, "10 almonds", "10 nuts · 12 g"],
    [2707485, "a handful of almonds", "1 handful · 28.3 g"],
    [2708408, "a bowl of rice", "1½ cups, cooked · 237 g"],
    [173468, "a pinch of salt", "1/16 tsp · 0.38 g"],
    [WATER, "1/2 cup crushed ice", "½ cup of ice · 55 g"],
    [WATER, "3 ice cubes", "3 ice cubes · 60 g"],
    [WATER, "1 cup ice water", "1 cup · 240 g"],
    [2709224, "large banana", "No weight is listed for the large size of this food."],
    [2708408, "10 rice", "No weight is listed for one piece of this food."],
    [2708408, "a glass of rice", "No weight is listed for one glass of this food."],
    [2707657, "1 cup bun", "No weight is listed for one cup of this food."],
    [2707154, "200 eggs", "That is 10,000 g. The amount must be between 0.1 and 5,000 g."],
  ])("of %d, %j is %s", (fdcId, text, expected) => {
    const { value, message } = quantityFor(usdaItem(fdcId), readAmount(text).amount);
    expect(message ?? portionText(value)).toBe(expected);
  });

  it.each([
    ["8 ounces of water", 237],
    ["1,5 l water", 1500],
  ])("count %j as %d mL", (text, fluid) => {
    const water = usdaItem(WATER);
    const { snapshot } = entryOf(water, quantityFor(water, readAmount(text).amount).value);
    expect(Math.round(snapshot.waterMl)).toBe(fluid);
  });

  it("take ice chips as a cup of ice, and ice water as water", () => {
    expect(portionText(impliedQuantity(usdaItem(WATER), "ice chips"))).toBe("1 cup of ice · 110 g");
    expect(impliedQuantity(usdaItem(WATER), "ice water")).toBeUndefined();
  });

  it.each([
    [2709524, "1 large", 400],
    [WATER, "1 bottle", 507],
    [WATER, "1 cup ice", 110],
  ])("of %d, a tap on %j gives %d g", (fdcId, name, grams) => {
    const { serving, units } = usdaItem(fdcId);
    const unit = units.find((each) => unitName(each).startsWith(name));
    expect(gramsOf(parseQuantity(withUnit(draftOf(serving), unit)).value)).toBe(grams);
  });

  it("come in g and oz, in cups and spoons where USDA gives a volume, and fluids in fl oz", () => {
    const lacking = usdaFoods().filter(({ density, portions }, index) => {
      const names = items[index].units.map(unitName);
      const hasVolume = portions.some(({ label }) =>
        /^[\d.]+ (cup|tbsp|tsp|\w+spoon|fl oz)s?\b/.test(label),
      );
      return ![
        /^g$/,
        /^oz$/,
        ...(density ? [/^fl oz$/, /^mL$/] : []),
        ...(density || hasVolume
          ? [/^1 cup/, /^(1 )?(tbsp|tablespoon)/i, /^(1 )?(tsp|teaspoon)/]
          : []),
      ].every((unit) => names.some((name) => unit.test(name)));
    });
    expect(lacking.map(({ name }) => name)).toEqual([]);
  });

  it("never count miniatures or outsizes that were not asked for", () => {
    const odd = /^1 (mini(?!ature\/small)|bite|baby|tiny|cocktail(?! \()|spoon|jumbo|extra|fun)/;
    const counted = items.filter((item) => {
      const size = odd.exec(quantityFor(item, readAmount("2 of these").amount).value?.unit.label);
      return size && !new RegExp(`${size[1]}|slider`, "i").test(item.name);
    });
    expect(counted.map(({ name }) => name)).toEqual([]);
  });

  it("open on the weight of their serving", () => {
    const off = usdaFoods().filter(
      ({ servingG }, index) => Math.abs(gramsOf(items[index].serving) / servingG - 1) > 0.021,
    );
    expect(off).toEqual([]);
  });

  it("read as English in every portion", () => {
    const offered = items.flatMap((item) => item.units.map((unit) => ({ item, unit })));
    const texts = uniqBy(offered, ({ unit }) => unit.label).flatMap(({ item, unit }) =>
      [0.5, 1, 2].flatMap((amount) => [
        quantityText({ amount, unit }),
        amountPhrase({ amount, unit }, item).replace(/“.*/, "it"),
      ]),
    );
    const clumsy =
      /×|NFS|NS as|NLEA|uideline|^\S+ [\d.]+ |^[^½012]|\b(?!lau)(\w+) \1\b|  |,$|^[½1] (cup|slice|piece)s|^2 (cup|slice|piece)\b(?!\/)/;
    expect(texts.filter((text) => clumsy.test(text))).toEqual([]);
  });

  it.each([
    [2709186, "1 glass of orange juice"],
    [2707145, "¼ cup of beef gravy"],
    [2709852, "½ cup of green beans"],
    [2708304, "2 medium pancakes"],
    [2709789, "1 cup of lettuce"],
    [169230, "1 tsp of garlic"],
    [169967, "½ cup of broccoli"],
    [169593, "1 tbsp of cocoa powder"],
  ])("of %d default to %s", (fdcId, phrase) => {
    const item = usdaItem(fdcId);
    expect(amountPhrase(item.serving, item)).toBe(phrase);
  });

  it("default to between half and twice what people ate, for three in four common foods", () => {
    const lines = readSharedJson("cases/diaries.json").flatMap((day) => day.lines);
    const common = sortBy(Object.entries(groupBy(lines, ([, code]) => code)), [
      ([, eaten]) => -eaten.length,
    ]).slice(0, 300);
    const near = common.filter(([code, eaten]) => {
      const ratio =
        usdaLookup().food(`fndds-${code}`).servingG / median(eaten.map(([, , grams]) => grams));
      return ratio >= 0.5 && ratio <= 2;
    });
    expect(near.length).toBeGreaterThanOrEqual(225);
  });
});
