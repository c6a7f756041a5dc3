import { groupBy, memoize, range, sum, sumBy } from "es-toolkit";
import {
  buildBreakdown,
  isOverLimit,
  leadingNutrient,
  phosphorusPerProtein,
  sourcesBy,
} from "@/domain/breakdown/breakdown";
import { previewOf } from "@/domain/breakdown/changes";
import { wayBackSentence } from "@/domain/breakdown/changeText";
import { drinkTexts } from "@/domain/breakdown/drinks";
import { mealsForNextTime } from "@/domain/breakdown/nextTime";
import { offersFor, withoutSaltIn } from "@/domain/breakdown/otherFood";
import { causeOf, plainText } from "@/domain/breakdown/sentences";
import { isAssumedSalt, namesakeOf, rankSources, sourcesInside } from "@/domain/breakdown/sources";
import { findWayBack } from "@/domain/breakdown/wayBack";
import { workingText } from "@/domain/breakdown/working";
import { totalsOf } from "@/domain/diary/entry";
import { findLoggable } from "@/domain/foods/loggable";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { fitsDay } from "@/domain/swaps/swaps";
import { millilitre } from "@/domain/units/quantity";
import { causeText, dinnerOf, expectSum, wholeDay, withAllInside } from "@testing/breakdowns";
import { entryOf } from "@testing/builders";
import { usdaItem, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData, readSharedJson } from "@testing/usdaData";

const logged = (...rows) =>
  rows.map(([fdcId, grams, mealSlot = "dinner"]) => entryOf(usdaItem(fdcId), grams, { mealSlot }));
const asking = (breakdown, key) => ({ breakdown, key, lookup: usdaLookup() });
const withUsdaData = hasUsdaData ? describe : describe.skip;

withUsdaData("the breakdown of USDA's foods", () => {
  it("traces the worked dinner's potassium to the potato", () => {
    const dinner = dinnerOf(logged([171477, 86], [170093, 173], [169141, 62.5], [171265, 244]));
    expect(leadingNutrient(dinner)).toBe("potassiumMg");
    expect(causeText(dinner, "potassiumMg")).toMatch(/^The baked potato(es)? brought 59% of it/);
    expect(phosphorusPerProtein(dinner.totals)).toBeCloseTo(13.6, 1);
    const half = previewOf(dinner.entries, [
      { kind: "amount", source: dinner.foods[1], share: 0.5 },
    ]);
    expect(half.value.dayTotals.potassiumMg.known).toBeCloseTo(1559 - 463, 0);
  });

  it("blames the unsalted dinner's sodium on USDA's salt, not on the rice", () => {
    const dinner = dinnerOf(logged([2705956, 85], [2708408, 158], [2709852, 70]), {
      ...DEFAULT_GOALS,
      sodiumMg: 600,
    });
    expect(causeText(dinner, "sodiumMg")).toBe(
      "The salt that USDA's recipes assume brought 95% of it.",
    );
    const { sodiumMg } = previewOf(dinner.entries, withoutSaltIn(dinner.entries)).value.dayTotals;
    expect(Math.abs(sodiumMg.known - 42)).toBeLessThan(15);
    expect(
      plainText(
        wayBackSentence(findWayBack(asking(dinner, "sodiumMg")), dinner, NUTRIENTS.sodiumMg),
      ),
    ).toBe(`Without it, the day would be ${Math.round(sodiumMg.known)} of 600 mg.`);
  });

  it("names milk three times before one sandwich, and swaps it rather than shrink it", () => {
    const milks = ["breakfast", "lunch", "dinner"].map((slot) => [2705385, 244, slot]);
    const day = wholeDay(logged([2707050, 165], ...milks));
    expect(causeOf(day, "phosphorusMg").totals.phosphorusMg.known).toBeCloseTo(739, 0);
    expect(findWayBack(asking(day, "phosphorusMg"))).toMatchObject({
      isEnough: true,
      changes: [{ kind: "food" }],
    });
  });

  it("neither drops a vegetable nor brings back one that it cuts down", () => {
    const entries = [
      ["fndds-72201211", 150],
      [usdaItem(2709852).id, 200],
    ].map(([id, grams]) => entryOf(findLoggable(usdaLookup(), id), grams));
    const sentences = range(250, 950, 25).map((potassiumMg) => {
      const day = wholeDay(entries, { ...DEFAULT_GOALS, potassiumMg });
      return plainText(
        wayBackSentence(findWayBack(asking(day, "potassiumMg")), day, NUTRIENTS.potassiumMg),
      );
    });
    const odd = /(With|•) no |^(?=.*green beans instead of the broccoli).*the green beans/s;
    expect(sentences.filter((text) => odd.test(text))).toEqual([]);
  });

  it("offers another cereal for oatmeal, and not for its water", () => {
    const bowl = wholeDay([entryOf(findLoggable(usdaLookup(), "fndds-56203056"), 240)]);
    const water = sourcesInside(bowl.foods[0]).find((line) => /water/i.test(namesakeOf(line).name));
    expect(offersFor(bowl.foods[0], asking(bowl, "phosphorusMg"))).toHaveLength(1);
    expect(offersFor(water, asking(bowl, "phosphorusMg"))).toEqual([]);
  });

  it.each([2706965, 2706981, 2709383])("opens %d", (fdcId) => {
    expect(sourcesInside(dinnerOf(logged([fdcId, 100])).foods[0]).length).toBeGreaterThan(1);
  });

  it("counts gravy's water, and no more of a drink than was drunk", () => {
    const almondMilk = usdaItem(174832);
    const glass = entryOf(almondMilk, { amount: 250, unit: millilitre(almondMilk.density) });
    expect(drinkTexts(dinnerOf([glass, ...logged([2707149, 240])]), NUTRIENTS.waterMl)).toEqual([
      expect.stringContaining("250 mL drunk, 250 mL of water counted"),
      expect.stringMatching(/^Gravy.* 2\d\d mL of water counted/),
    ]);
  });
});

withUsdaData("days that people really ate", () => {
  let days;
  beforeAll(() => {
    days = readSharedJson("cases/diaries.json").map(({ lines }) =>
      lines.map(([mealSlot, code, grams]) =>
        entryOf(findLoggable(usdaLookup(), `fndds-${code}`), grams, { mealSlot }),
      ),
    );
  });

  const waysBack = memoize((goals) =>
    days.flatMap((entries) =>
      NUTRIENT_KEYS.flatMap((key) => {
        const day = wholeDay(entries, goals);
        const wayBack = findWayBack(asking(day, key));
        return wayBack ? { day, key, ...wayBack } : [];
      }),
    ),
  );

  it("name the source that a separate count finds, for every nutrient", () => {
    function largestOf(amounts) {
      const sums = Object.values(groupBy(amounts, ({ id }) => id)).map((same) => [
        same[0].name,
        sumBy(same, ({ amount }) => amount),
      ]);
      const amount = Math.max(...sums.map(([, each]) => each));
      return {
        amount,
        tied: sums.filter(([, each]) => each > amount - 1e-6).map(([name]) => name),
      };
    }
    for (const entries of days) {
      for (const key of NUTRIENT_KEYS) {
        const counted = ({ name, per100 }, id, grams, fluidShare) => ({
          id,
          name,
          amount: (per100[key] * grams * (key === "waterMl" ? fluidShare : 1)) / 100,
        });
        const food = largestOf(
          entries.map(({ refId, grams }) => {
            const listed = usdaLookup().food(refId);
            const fitsVolume = Math.min(1, 100 / (listed.density ?? 1) / listed.per100.waterMl);
            return counted(listed, refId, grams, listed.isDrink ? fitsVolume : 0);
          }),
        );
        const ingredient = largestOf(
          entries.flatMap(({ parts }) =>
            parts.map((part) => counted(part, part.foodId, part.grams, part.fluidShare)),
          ),
        );
        const expected = ingredient.amount > food.amount + 1e-6 ? ingredient : food;
        const cause = causeOf(wholeDay(entries), key);
        expect(cause?.totals[key].known ?? 0).toBeCloseTo(expected.amount, 5);
        if (cause) expect(expected.tied).toContain(namesakeOf(cause).name);
      }
    }
  });

  it("show a working that multiplies out, scaling step and all", () => {
    for (const source of days
      .slice(0, 30)
      .flatMap((entries) => withAllInside(wholeDay(entries).foods))) {
      const [, per100, grams, percent = 100] =
        /([\d.]+) mg per 100 g × ([\d.]+) g(?: × ([\d.]+)%)?/.exec(
          workingText(source, NUTRIENTS.sodiumMg).replaceAll(",", ""),
        );
      const { known } = source.totals.sodiumMg;
      expect(Math.abs((per100 * grams * percent) / 10_000 - known)).toBeLessThan(
        known * 0.0002 + 1e-9,
      );
    }
  });

  it("save with each offered swap what it says", () => {
    for (const entries of days) {
      const day = wholeDay(entries);
      for (const key of ["sodiumMg", "potassiumMg", "phosphorusMg"]) {
        const lines = ["food", "ingredient"].flatMap((view) =>
          rankSources(sourcesBy(day, view), key).slice(0, 4),
        );
        for (const { swap, change } of lines.flatMap((line) => offersFor(line, asking(day, key)))) {
          const { dayTotals } = previewOf(entries, [change]).value;
          expect(day.totals[key].known - dayTotals[key].known).toBeCloseTo(swap.saves, 3);
          expect(dayTotals.proteinG.known - day.totals.proteinG.known).toBeCloseTo(
            swap.proteinChange,
            3,
          );
        }
      }
    }
  });

  it("mostly get a way back, which takes nothing else over", () => {
    const found = waysBack(DEFAULT_GOALS);
    for (const { day, key, changes, isEnough } of found) {
      const { dayTotals } = previewOf(day.entries, changes).value;
      expect(changes.length).toBeLessThanOrEqual(3);
      expect(isOverLimit(dayTotals, DEFAULT_GOALS, key)).toBe(!isEnough);
      expect(fitsDay(day.totals, dayTotals, key, DEFAULT_GOALS)).toBe(true);
    }
    const enoughIn = (some) => sum(some.map(({ isEnough }) => Number(isEnough)));
    const shares = Object.entries(groupBy(found, ({ key }) => key)).map(
      ([key, some]) => `${NUTRIENTS[key].label} ${enoughIn(some)} of ${some.length}`,
    );
    const opening = found.filter(({ day, key }) => leadingNutrient(day) === key);
    shares.push(`shown first ${enoughIn(opening)} of ${opening.length}`);
    process.stdout.write(`A way back within three changes: ${shares.join(", ")}\n`);
    expect(enoughIn(found) / found.length).toBeGreaterThan(0.6);
  });

  it("are told of a single swap whenever any line offers one that is enough", () => {
    for (const { day, key, changes, isEnough } of waysBack(DEFAULT_GOALS)) {
      const excess = day.totals[key].known - DEFAULT_GOALS[key];
      const offers = day.foods.flatMap((line) => offersFor(line, asking(day, key)));
      if (!offers.some(({ swap }) => swap.saves >= excess)) continue;
      expect([isEnough, changes.length]).toEqual([true, 1]);
      expect(changes[0].kind === "food" || isAssumedSalt(changes[0].source)).toBe(true);
    }
  });

  it("keep four fifths of their protein where it is a goal to reach", () => {
    for (const { day, key, dayTotals } of waysBack({
      ...DEFAULT_GOALS,
      proteinG: 84,
      proteinAim: "reach",
    })) {
      expect(key).not.toBe("proteinG");
      expect(dayTotals.proteinG.known).toBeGreaterThanOrEqual(day.totals.proteinG.known * 0.8);
    }
  });

  it("give a meal saved for next time the totals of its preview", () => {
    for (const { day, changes } of waysBack(DEFAULT_GOALS)) {
      const { dayEntries } = previewOf(day.entries, changes).value;
      const saved = mealsForNextTime(day, changes, usdaLookup());
      if (!saved.ok) expect(saved.message).toContain("nothing would be left");
      for (const meal of saved.value ?? []) {
        const lookup = {
          ...usdaLookup(),
          meal: (id) => (id === "own" ? { ...meal, id } : usdaLookup().meal(id)),
        };
        const item = findLoggable(lookup, "own");
        const slot = /^\w+/.exec(meal.name)[0].toLowerCase();
        expectSum(
          [buildBreakdown(dayEntries, DEFAULT_GOALS, { kind: "meal", slot })],
          totalsOf([entryOf(item, item.serving)]),
        );
      }
    }
  });
});
