import { array, assert, constantFrom, nat, pre, property, tuple } from "fast-check";
import { entrySchema, totalsOf, withQuantity } from "@/domain/diary/entry";
import { entryPortionText } from "@/domain/diary/entryAmount";
import { loggableFood } from "@/domain/foods/loggable";
import { NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { GRAM } from "@/domain/units/quantity";
import { anyDay, SEEDED } from "@testing/arbitraries";
import { wholeDay, withAllInside } from "@testing/breakdowns";
import { dishOf, entryOf, foodWith, lookupOf } from "@testing/builders";
import { sourcesBy } from "./breakdown";
import { applyChanges, previewOf, stillValid, withChange, withoutChange } from "./changes";
import { appliedText, swapNote } from "./changeText";
import { bookmarkOf, heldInPlace, linesInside, restored, topLines } from "./lines";
import { standIn, withPickedFood } from "./otherFood";
import { sourcesInside } from "./sources";
import { sourceTitle } from "./sourceText";

const food = (name, sodiumMg) => foodWith({ sodiumMg }, { name });
const stored = (entry) => entrySchema.parse(JSON.parse(JSON.stringify(entry)));
const share = (source, share) => ({ kind: "amount", source, share });
const rice = loggableFood(food("Rice", 10));
const toRice = (breakdown, source) =>
  standIn(rice, source, { breakdown, key: "sodiumMg", lookup: lookupOf([]) }).change;

function lineOf(breakdown, index) {
  const lines = withAllInside([...breakdown.foods, ...sourcesBy(breakdown, "ingredient")]);
  return lines[index % lines.length];
}

it("previews exactly what saving gives, for any changes in both views", () => {
  const anyChanges = array(tuple(nat(), constantFrom(0, 0.25, 0.5, 1.2, "swap")), { maxLength: 5 });
  assert(
    property(anyDay, anyChanges, (some, picks) => {
      const entries = [...some, { ...some[0], id: "again" }];
      const before = wholeDay(entries);
      const changes = picks
        .map(([index, how]) =>
          how === "swap"
            ? toRice(before, lineOf(before, index))
            : share(lineOf(before, index), how),
        )
        .reduce(withChange, []);
      const preview = previewOf(entries, changes);
      pre(preview.ok);
      const saved = entries
        .map(stored)
        .flatMap((newest) => applyChanges(newest, changes).value ?? []);
      expect(totalsOf(saved.map(stored))).toEqual(preview.value.dayTotals);
    }),
    SEEDED,
  );
});

it("moves the day by the share of the line that is taken away", () => {
  assert(
    property(anyDay, nat(), constantFrom(0, 0.25, 0.5, 0.75, 1.2), (entries, index, kept) => {
      const before = wholeDay(entries);
      const line = lineOf(before, index);
      const preview = previewOf(entries, [share(line, kept)]);
      pre(preview.ok);
      for (const key of NUTRIENT_KEYS) {
        expect(preview.value.dayTotals[key].known).toBeCloseTo(
          before.dayTotals[key].known - line.totals[key].known * (1 - kept),
          5,
        );
      }
    }),
    SEEDED,
  );
});

describe("changes on several lines", () => {
  const [ham, milk] = [food("Ham", 1000), food("Milk", 50)];
  const sandwich = dishOf(
    [
      [ham, 50],
      [food("Bread", 400), 50],
    ],
    { name: "Sandwich" },
  );
  const entries = [
    entryOf(sandwich, 100),
    entryOf(milk, 200),
    entryOf(milk, 200),
    entryOf(ham, 10),
  ];
  const day = wholeDay(entries);
  const [dish, milks] = day.foods;
  const [hamInDish, bread] = sourcesInside(dish);
  const after = (...changes) => previewOf(entries, changes.reduce(withChange, [])).value;
  const saved = (...changes) =>
    day.totals.sodiumMg.known - after(...changes).dayTotals.sodiumMg.known;

  it("add up", () => {
    expect(saved(share(milks, 0.5), share(bread, 0))).toBeCloseTo(100 + 200);
    expect(saved(share(bread, 0), share(dish, 0.5))).toBeCloseTo(200 + 250);
    expect(saved(toRice(day, dish), share(dish, 0.5))).toBeCloseTo(700 - 5);
  });

  it("reach an ingredient in every dish, and on its own", () => {
    expect(saved(share(sourcesBy(day, "ingredient")[0], 0))).toBeCloseTo(600);
  });

  it("let the newest win where two cannot both hold", () => {
    expect(saved(share(milks, 0.5), share(sourcesInside(milks)[0], 0))).toBeCloseTo(150);
    expect(saved(toRice(day, dish), share(hamInDish, 0))).toBeCloseTo(500);
    expect([share(hamInDish, 0), toRice(day, dish)].reduce(withChange, [])).toHaveLength(1);
    expect(withoutChange([share(milks, 0.5)], share(milks))).toEqual([]);
  });

  it("never touch an entry that was edited meanwhile", () => {
    const edited = withQuantity(entries[0], { amount: 600, unit: GRAM });
    expect(applyChanges(edited, [share(dish, 0.5)]).value).toBe(edited);
    expect(stillValid([share(dish, 0.5)], [edited])).toEqual([]);
  });

  it("are named once saved", () => {
    expect(appliedText([toRice(day, bread), share(milks, 0.25)])).toBe(
      "Dinner now has “Rice” instead of “Bread” in “Sandwich” and ¼ of “Milk”.",
    );
  });

  it("take another food in the amount that was typed", () => {
    const inquiry = { breakdown: day, key: "sodiumMg", lookup: lookupOf([]) };
    const { change } = standIn(rice, dish, inquiry, { amount: 300, unit: GRAM });
    expect(saved(change)).toBeCloseTo(700 - 30);
    expect(appliedText([change])).toBe("Dinner now has 300 g of “Rice” instead of “Sandwich”.");
    const rows = withPickedFood([standIn(rice, dish, inquiry)], [change], dish, inquiry);
    expect(rows.map(({ swap }) => swapNote(swap, NUTRIENTS.proteinG))).toEqual([
      "Same weight · Same protein",
      "300 g · Same protein",
    ]);
  });

  it("leave the open line in its place, even as another food", () => {
    const ranked = topLines(wholeDay(after(toRice(day, dish)).dayEntries), "food", "sodiumMg");
    const { lines, held } = heldInPlace(ranked, bookmarkOf(dish, 0));
    expect(lines.map(({ source }) => sourceTitle(source))).toEqual(["Rice", "Milk", "Ham"]);
    expect(held).toBe(ranked.at(-1));
  });

  it("keep a removed ingredient in view, to be restored", () => {
    const [lighter] = after(share(hamInDish, 0)).dayEntries;
    expect(entryPortionText(lighter)).toBe("50 g · adjusted");
    const inside = linesInside(wholeDay([lighter]).foods[0], "sodiumMg");
    const [line] = heldInPlace(inside, bookmarkOf(hamInDish, 0)).lines;
    expect([sourceTitle(line.source), line.isLeftOut]).toEqual(["Ham", true]);
    expect(restored(lighter, line.source).value).toMatchObject({
      grams: 100,
      snapshot: { sodiumMg: 700 },
    });
  });
});
