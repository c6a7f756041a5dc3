import { constantFrom, integer, sample, tuple } from "fast-check";
import { shiftDay } from "@/domain/diary/days";
import { newFluidEntry, quantityOf } from "@/domain/diary/entry";
import { unitsOfEntry } from "@/domain/diary/entryAmount";
import { realEdits, withEdits } from "@/domain/diary/entryEdits";
import { loggableFood } from "@/domain/foods/loggable";
import { FLUID_UNITS, gramsOf, unitOf } from "@/domain/units/quantity";
import { draftOf, parseQuantity, withText } from "@/domain/units/quantityDraft";
import { SEEDED } from "@testing/arbitraries";
import { newUser } from "@testing/backend";
import { entryOf, foodWith, SOME_DAY } from "@testing/builders";
import { Phone } from "@testing/phone";

const FL_OZ = 29.5735;
const WEIGHTS = { g: 1, kg: 1000, oz: 28.3495, lb: 453.592 };
const volumes = (density) =>
  Object.entries({
    mL: 1,
    l: 1000,
    "fl oz": FL_OZ,
    cups: 8 * FL_OZ,
    tbsp: FL_OZ / 2,
    tsp: FL_OZ / 6,
  }).map(([word, mL]) => [word, mL * density]);

const itemWith = (fields) => loggableFood(foodWith({ potassiumMg: 400 }, fields));
const solid = itemWith({
  portions: [
    { label: "0.5 cup", grams: 62.5 },
    { label: "3 slices", grams: 70 },
  ],
});
const drink = itemWith({ isDrink: true, density: 1.0482 });

/** Each is a food, or none for plain fluid, a unit as typed, and what one of it weighs. */
const WAYS = [
  ...[...Object.entries(WEIGHTS), ...volumes(125 / 8 / FL_OZ), ["slices", 70 / 3]].map((way) => [
    solid,
    ...way,
  ]),
  ...[...volumes(1.0482), ["g", 1], ["oz", 1.0482 * FL_OZ]].map((way) => [drink, ...way]),
  ...volumes(1).map((way) => [undefined, ...way]),
];

it("keeps any amount in any unit through logging, syncing, reopening and saving", async () => {
  const typings = sample(
    tuple(constantFrom(...WAYS), integer({ min: 1, max: 400 }), constantFrom(1, 3, 8, 100, 1000)),
    { ...SEEDED, numRuns: 400 },
  );
  const logged = typings.flatMap(([[item, word, gramsEach], above, below]) => {
    const units = item?.units ?? FLUID_UNITS;
    const text = `${below < 100 ? `${above}/${below}` : above / below} ${word}`;
    const { value: quantity, message } = parseQuantity(
      withText({ text: "", unit: units[0] }, text, units),
    );
    if (message) {
      expect(message).toContain("must be between");
      return [];
    }
    const entry = item ? entryOf(item, quantity) : newFluidEntry(entryOf(solid, 1), quantity);
    return [{ entry, item, text, quantity, grams: (above / below) * gramsEach }];
  });
  expect(logged.length).toBeGreaterThan(typings.length / 2);

  const user = await newUser();
  const phone = await Phone.of(user);
  await phone.account.diary.add(logged.map(({ entry }) => entry));
  await phone.sync();
  const other = await Phone.of(user);
  const arrived = new Map((await other.entries()).map((entry) => [entry.id, entry]));

  const saves = logged.flatMap(({ entry: { id, date }, item, text, quantity, grams }) => {
    const entry = arrived.get(id);
    expect(quantityOf(entry)).toEqual(quantity);
    expect(entry.grams ?? entry.fluidMl).toBeCloseTo(grams, 6);
    expect(item ? entry.snapshot.potassiumMg / 4 : entry.snapshot.waterMl).toBeCloseTo(grams, 6);
    const opened = draftOf(quantityOf(entry));
    const retyped = parseQuantity(withText(opened, text, unitsOfEntry(entry, item)));
    expect(gramsOf(retyped.value)).toBeCloseTo(grams, 6);
    const edits = realEdits(entry, { quantity: parseQuantity(opened).value });
    return { id, date, change: (newest) => withEdits(newest, edits) };
  });
  expect(await other.account.diary.revise(saves)).toEqual([]);
});

it("moves an edited entry to another day on both phones", async () => {
  const user = await newUser();
  const [phone, other] = [await Phone.of(user), await Phone.of(user)];
  const entry = entryOf(solid, 100);
  const date = shiftDay(SOME_DAY, -1);
  await phone.log(entry);
  await phone.sync();
  await other.sync();
  const edits = realEdits(entry, { date, quantity: { amount: 2, unit: unitOf("oz") } });
  await phone.account.diary.revise([{ ...entry, change: (newest) => withEdits(newest, edits) }]);
  await phone.sync();
  await other.sync();
  expect(await other.entries()).toEqual([]);
  expect(await other.entries(date)).toMatchObject([{ grams: 56.699, unitLabel: "1 oz" }]);
});
