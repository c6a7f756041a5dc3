import { distinctNamer } from "@/domain/names/distinctNames";
import { shownName } from "@/domain/names/shownName";
import { everydayName } from "@/domain/names/spokenName";
import { holdsStarFruit } from "@/domain/names/starFruit";
import { usdaFoods } from "@testing/usdaCatalog";
import { hasUsdaData } from "@testing/usdaData";

const distinctNames = (items) => [...items.keys()].map(distinctNamer(items));

(hasUsdaData ? describe : describe.skip)("the names of all USDA's foods", () => {
  it("show no filing word and no stray comma", () => {
    const filing = /\bNFS\b|NS as to|^Beverages,|Food Distribution|as ingredient|, ,|^\W|,$/;
    expect(
      usdaFoods()
        .map(shownName)
        .filter((name) => filing.test(name)),
    ).toEqual([]);
  });

  it("keep the words that change a food's minerals or water", () => {
    const telling =
      /\b(salt|(un)?salted|sodium|potassium|phosphate|additives|solution|canned|dried|dry|powder|condensed|undiluted|drained|(skin|peel) not eaten)\b/gi;
    const wordsOf = (name) => String(name.toLowerCase().match(telling)?.sort());
    expect(
      usdaFoods()
        .filter((food) => wordsOf(shownName(food)) !== wordsOf(food.name))
        .map(({ name }) => name),
    ).toEqual([]);
  });

  it("differ in words, even in one list of them all", () => {
    const names = distinctNames(usdaFoods().map((food) => ({ ...food, isOwn: false })));
    expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(usdaFoods().length);
    expect(names.filter((name) => /\(version \d+\)/.test(name))).toEqual([]);
  });

  it("can be said in a few words, nine times in ten", () => {
    expect(usdaFoods().filter(everydayName).length / usdaFoods().length).toBeGreaterThan(0.9);
  });

  it("give the caution to star fruit alone", () => {
    expect(
      usdaFoods()
        .filter(holdsStarFruit)
        .map(({ fdcId }) => fdcId),
    ).toEqual([2709228, 171715]);
  });
});
