import { failure, success } from "@/core/result";
import { findLoggable, loggableFood } from "@/domain/foods/loggable";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { GRAM } from "@/domain/units/quantity";
import { SALT_ID } from "@shared/foodShapes";
import { dishOf, entryOf, foodWith, lookupOf, mealOf, SOME_DAY } from "@testing/builders";
import { shiftDay } from "./days";
import { foodRows } from "./foodChoices";
import { Recents, repeated } from "./recents";

const DINNER = { date: SOME_DAY, mealSlot: "dinner" };
const AGAIN = { ...DINNER, id: "again", createdAt: "2027-01-06T18:00:00.000Z" };
const [beans, rice, tea, pie] = ["Beans", "Rice", "Tea", "Pie"].map((name) =>
  foodWith({ potassiumMg: 400 }, { name, id: name }),
);

const ago = (days, mealSlot = "dinner") => ({ date: shiftDay(SOME_DAY, -days), mealSlot });
const waterAt = (place) => ({ ...entryOf(tea, 250, place), refType: "fluid", refId: null });

function choiceOf(item, entries, said) {
  const recents = new Recents(entries);
  return foodRows([{ ...item, open: () => ({ item, said }) }], (id) =>
    recents.lastQuantity(id),
  )[0].choice();
}

describe("the amount offered", () => {
  const item = loggableFood(beans);
  const entries = [entryOf(beans, 100), entryOf(beans, 30)];

  it("is the one typed, or else the last one, or else a serving", () => {
    const typed = { amount: 7, unit: GRAM };
    expect([
      choiceOf(item, entries, success(typed)),
      choiceOf(item, entries),
      choiceOf(item, []),
    ]).toMatchObject([
      { basis: "typed", quantity: typed },
      { basis: "last", quantity: { amount: 30 } },
      { basis: "serving", quantity: item.serving },
    ]);
  });

  it("comes with the reason when it is not the one typed", () => {
    for (const history of [entries, []])
      expect(choiceOf(item, history, failure("No cup.")).amountNote).toBe("No cup.");
  });

  it("is today's serving of a recipe that has changed", () => {
    const before = dishOf([[beans, 100]]);
    const now = findLoggable(
      lookupOf([beans], [mealOf([[beans, 150]], { id: before.id })]),
      before.id,
    );
    const { quantity } = choiceOf(now, [entryOf(before, before.serving)]);
    expect(entryOf(now, quantity).snapshot.potassiumMg).toBe(600);
  });
});

describe("with nothing typed", () => {
  const lastDinner = [entryOf(rice, 1, ago(2)), entryOf(beans, 1, ago(2)), waterAt(ago(2))];
  const history = [
    ...lastDinner,
    entryOf(pie, 1, ago(5)),
    waterAt(ago(1)),
    entryOf(tea, 1, ago(0, "lunch")),
  ];

  it("lists that meal's last foods first, and holds still while they are logged", () => {
    for (const logged of [[], [entryOf(tea, 1), entryOf(beans, 1)]])
      expect(new Recents([...history, ...logged]).idsFor(DINNER)).toEqual([
        "Rice",
        "Beans",
        "Pie",
        "Tea",
      ]);
  });

  it("offers the whole of its last occurrence, passing over one of only water", () => {
    expect(new Recents(history).toRepeat(DINNER)).toEqual(lastDinner);
    expect(new Recents(history).toRepeat(ago(9))).toMatchObject([{ name: "Pie" }]);
    expect(new Recents(history).toRepeat(ago(0, "breakfast"))).toEqual([]);
  });

  it("stops offering it once the meal holds all of its foods", () => {
    const begun = [...history, entryOf(rice, 5)];
    expect(new Recents(begun).toRepeat(DINNER)).toEqual(lastDinner);
    expect(new Recents([...begun, entryOf(beans, 5)]).toRepeat(DINNER)).toEqual([]);
  });

  it("leaves out a deleted food", () => {
    const lookup = lookupOf([rice, { ...beans, deletedAt: AGAIN.createdAt }]);
    expect(["Rice", "Beans"].map((id) => new Recents(history).food(id, lookup)?.id)).toEqual([
      "Rice",
      undefined,
    ]);
  });
});

describe("a repeated entry", () => {
  const entry = entryOf(beans, 50, ago(1, "lunch"));
  const corrected = lookupOf([{ ...beans, per100: { ...beans.per100, potassiumMg: 800 } }]);

  it("takes the food's values of today", () => {
    expect(repeated(entry, AGAIN, corrected)).toMatchObject({
      ...AGAIN,
      grams: 50,
      snapshot: { potassiumMg: 400 },
    });
  });

  it("is a copy where it was adjusted or its food is gone", () => {
    const adjusted = { ...entry, adjusted: true };
    expect(repeated({ ...adjusted, rev: 9 }, AGAIN, corrected)).toEqual({ ...adjusted, ...AGAIN });
    expect(repeated(entry, AGAIN, lookupOf([]))).toEqual({ ...entry, ...AGAIN });
  });

  it("stays without its salt, as does the recent food", () => {
    const salt = foodWith({ sodiumMg: 38_000 }, { id: SALT_ID, source: "usda" });
    const recipe = [
      { foodId: rice.id, grams: 99 },
      { foodId: SALT_ID, grams: 1 },
    ];
    const dish = foodWith(
      { sodiumMg: 380, potassiumMg: 396 },
      { id: "fndds-1", source: "usda", recipe },
    );
    const lookup = lookupOf([rice, salt, dish]);
    const unsalted = entryOf(madeWithoutSalt(findLoggable(lookup, dish.id)), 100);
    expect(repeated(unsalted, AGAIN, lookup).snapshot).toMatchObject({
      sodiumMg: 0,
      potassiumMg: expect.closeTo(396),
    });
    expect(choiceOf(new Recents([unsalted]).food(dish.id, lookup), []).withoutSalt).toBe(true);
  });
});
