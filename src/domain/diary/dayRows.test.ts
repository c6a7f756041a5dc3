import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { entryOf, foodWith } from "@testing/builders";
import { dayRows } from "./dayRows";
import { totalsOf } from "./entry";
import { columnsTitle, shortShareText, spokenSubtotal } from "./subtotal";

const eaten = (mealSlot, values) => entryOf(foodWith(values), 100, { mealSlot });
const rowsOf = (entries, fits = () => true) =>
  dayRows({ entries, totals: totalsOf(entries) }, fits);
const subtotalsOf = (...entries) => rowsOf(entries).flatMap(({ subtotal }) => subtotal ?? []);

it("takes a whole meal out of columns when its total is too wide, and no other meal", () => {
  const rows = rowsOf(
    ["lunch", "dinner", "dinner"].map((slot) => eaten(slot, { sodiumMg: 6000 })),
    ({ sodiumMg }) => sodiumMg.known < 10_000,
  );
  expect(rows.filter(({ hasColumns }) => hasColumns)).toMatchObject([
    { slot: "lunch" },
    { entry: { mealSlot: "lunch" } },
    { subtotal: { slot: "lunch" } },
  ]);
});

it("gives each meal its share of the day", () => {
  const [lunch, dinner] = subtotalsOf(
    eaten("lunch", { kcal: 100 }),
    eaten("dinner", { kcal: 300 }),
  );
  expect([lunch, dinner].map((meal) => shortShareText(meal, "kcal"))).toEqual(["25%", "75%"]);
  expect(columnsTitle(lunch)).toBe("Lunch total, and share of the day");
  expect(spokenSubtotal(lunch, NUTRIENTS)).toMatch(
    /^Lunch total. Calories 100 kilocalories, 25% of day\./,
  );
});

it("never gives an unknown total, or its share, as zero", () => {
  const [lunch, dinner] = subtotalsOf(
    eaten("lunch", { potassiumMg: null }),
    eaten("dinner", { potassiumMg: null }),
    eaten("dinner", { potassiumMg: 400 }),
  );
  expect(spokenSubtotal(lunch, NUTRIENTS)).toContain(
    "Sodium 0 milligrams, 0% of day. Potassium Not listed, share not known",
  );
  expect(shortShareText(lunch, "potassiumMg")).toBe("–");
  expect(spokenSubtotal(dinner, NUTRIENTS)).toContain(
    "Potassium at least 400 milligrams, 100% of day's known total",
  );
  expect(columnsTitle(dinner)).toBe("Dinner total, and share of the day's known total");
});
