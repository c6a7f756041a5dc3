import { randomUUID } from "node:crypto";
import { once } from "es-toolkit";
import { buildBreakdown } from "@/domain/breakdown/breakdown";
import { mealsForNextTime } from "@/domain/breakdown/nextTime";
import { sourcesInside } from "@/domain/breakdown/sources";
import { newFluidEntry } from "@/domain/diary/entry";
import { componentsOf, TAP_WATER_ID } from "@/domain/diary/entryComponents";
import { newComponent } from "@/domain/foods/componentDraft";
import { findLoggable } from "@/domain/foods/loggable";
import { mealDraftOf, mealFormSchema, runningTotals } from "@/domain/foods/mealForm";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { DEFAULT_GOALS } from "@/domain/goals/goals";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { GRAM } from "@/domain/units/quantity";
import { entryOf } from "@testing/builders";
import { usdaFoods, usdaLookup } from "@testing/usdaCatalog";
import { hasUsdaData } from "@testing/usdaData";

const readyMade = once(() => usdaFoods().flatMap(({ id }) => usdaLookup().meal(id) ?? []));
const soups = () => readyMade().filter(({ isDrink }) => isDrink);
const draftOf = (meal, own?) => mealDraftOf(meal, usdaLookup(), own);
const saved = (meal, draft = draftOf(meal), own = []) =>
  mealFormSchema(meal.isPreset ? randomUUID() : meal.id, meal, own).parse(draft);
const itemOf = (meal) =>
  findLoggable(
    { ...usdaLookup(), meal: (id) => (id === meal.id ? meal : usdaLookup().meal(id)) },
    meal.id,
  );
const logged = (meal) => entryOf(itemOf(meal), itemOf(meal).serving);
const weighing = (component, grams) => ({
  ...component,
  quantity: { text: `${grams}`, unit: GRAM },
});

(hasUsdaData ? describe : describe.skip)("every ready-made meal", () => {
  it("can be copied twice under the name that is offered", () => {
    expect(readyMade().length).toBeGreaterThan(500);
    for (const meal of readyMade()) {
      const own = [saved(meal)];
      expect(saved(meal, draftOf(meal, own), own).name).toMatch(/ \(2\)$/);
    }
  });

  it("keeps its portions and figures in a copy, which reopens unchanged", () => {
    for (const meal of readyMade()) {
      const copy = saved(meal);
      const { serving, units } = itemOf(meal);
      expect(itemOf(copy)).toMatchObject({ serving, units });
      const [original, copied] = [logged(meal).snapshot, logged(copy).snapshot];
      const { perServing } = runningTotals(draftOf(meal), usdaLookup(), meal);
      const gaps = NUTRIENT_KEYS.flatMap((key) =>
        [copied[key], perServing[key].known].map((value) => Math.abs(value - original[key])),
      );
      expect([meal.name, Math.max(...gaps)]).toEqual([meal.name, expect.closeTo(0, 1)]);
      expect(saved(copy)).toEqual(copy);
    }
  });

  describe.each([
    [
      "as a food of its own",
      (all) => [
        ...all,
        weighing(newComponent(usdaLookup().food(TAP_WATER_ID), true, usdaLookup()), 250),
      ],
    ],
    [
      "to the recipe's water",
      (all) => {
        const water = all.find(({ food }) => /water, tap/i.test(food.name));
        return (
          water &&
          all.map((each) => (each === water ? weighing(each, each.opened.grams + 250) : each))
        );
      },
    ],
  ])("that is a soup, with 250 g of water added %s", (_, add) => {
    const thinned = once(() =>
      soups().flatMap((meal) => {
        const components = add(draftOf(meal).components);
        return components ? { meal, copy: saved(meal, { ...draftOf(meal), components }) } : [];
      }),
    );

    it("counts 250 mL more, weighs 250 g more, and still has its cup", () => {
      expect(thinned().length).toBeGreaterThan(20);
      for (const { meal, copy } of thinned()) {
        expect(logged(copy).snapshot.waterMl - logged(meal).snapshot.waterMl).toBeCloseTo(250, 0);
        expect(copy.servingG).toBeCloseTo(meal.servingG + 250);
        expect(itemOf(copy).units).toContainEqual(itemOf(meal).serving.unit);
        expect(saved(copy)).toEqual(copy);
      }
    });

    it("keeps that water when it is logged and saved for next time", () => {
      for (const { copy } of thinned()) {
        const again = { ...copy, components: componentsOf(logged(copy), usdaLookup()) };
        expect(logged(again).snapshot.waterMl).toBeCloseTo(logged(copy).snapshot.waterMl, 0);
      }
    });
  });

  it("reopens unchanged after “Save for next time”, unsalted and with a glass of water", () => {
    for (const dish of readyMade().filter(({ isDrink }, index) => isDrink || index % 10 === 0)) {
      const entry = entryOf(madeWithoutSalt(itemOf(dish)), itemOf(dish).serving);
      const entries = [entry, newFluidEntry({ ...entry, id: randomUUID() })];
      for (const scope of [{ kind: "day" }, { kind: "dish", entryId: entry.id }]) {
        const breakdown = buildBreakdown(entries, DEFAULT_GOALS, scope);
        const [food] = breakdown.foods;
        for (const source of [food, ...sourcesInside(food).slice(0, 1)]) {
          const change = { kind: "amount", source, share: 0.5 };
          const [made] = mealsForNextTime(breakdown, [change], usdaLookup()).value;
          const meal = { ...made, id: randomUUID(), name: "Next time" };
          expect(saved(meal)).toEqual(meal);
        }
      }
    }
  });
});
