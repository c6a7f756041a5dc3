import { assert, property } from "fast-check";
import { hundredths, SEEDED } from "@testing/arbitraries";
import { foodWith } from "@testing/builders";
import { blankFoodDraft, customFoodSchema, foodDraftOf, prefilledFluid } from "./customFoodForm";

const draftWith = (fields) => ({ ...blankFoodDraft("Crackers"), servingSize: "30", ...fields });
const save = (fields, ownFoods = []) =>
  customFoodSchema("id", ownFoods).safeParse(draftWith(fields));
const resave = (food) => save(foodDraftOf(food), [food]).data;
const errorsOf = (...args) =>
  Object.fromEntries(
    save(...args).error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );

describe("the label calculator", () => {
  it.each([
    [{ sodiumMg: "120", servingSize: "30" }, 400],
    [{ sodiumMg: "90", servingSize: "45" }, 200],
    [{ sodiumMg: "120", servingSize: "45", labelAmount: "30" }, 400],
    [{ sodiumMg: "0" }, 0],
    [{ sodiumMg: " " }, null],
  ])("stores %j as %p per 100 g", (fields, per100) =>
    expect(save(fields).data.per100.sodiumMg).toBe(per100),
  );

  it("keeps a drink's millilitres through three saves", () => {
    const drink = save({
      isDrink: true,
      servingUnit: "mL",
      servingSize: "200",
      waterMl: "200",
    }).data;
    expect(drink).toMatchObject({ servingLabel: "200 mL", per100: { waterMl: 100 } });
    expect(resave(resave(resave(drink)))).toEqual(drink);
  });

  it("changes nothing when an untouched form is saved", () => {
    assert(
      property(
        hundredths(1, 400),
        hundredths(10, 400),
        hundredths(0, 900),
        (serving, label, value) => {
          const food = save({
            servingSize: `${serving}`,
            labelAmount: `${label}`,
            sodiumMg: `${value}`,
          }).data;
          expect(resave(food)).toEqual(food);
        },
      ),
      SEEDED,
    );
  });

  it("prefills a drink's fluid with its volume until the user types one", () => {
    const drink = draftWith({ isDrink: true });
    expect(prefilledFluid(draftWith({}), drink)).toBe("30");
    for (const [waterMl, after] of [
      ["30", "250"],
      ["27", "27"],
    ]) {
      expect(prefilledFluid({ ...drink, waterMl }, { ...drink, waterMl, servingSize: "250" })).toBe(
        after,
      );
    }
  });
});

describe("limits", () => {
  it.each(["sodiumMg", "potassiumMg", "phosphorusMg"])("hold %s to 50,000 mg a serving", (key) => {
    expect(errorsOf({ [key]: "50,000" })).toEqual({});
    expect(errorsOf({ [key]: "50000.1" })).toEqual({
      [key]: expect.stringContaining("50,000 mg or less per serving"),
    });
  });

  it("let a salt substitute through", () => {
    expect(
      save({ servingSize: "1.4", labelAmount: "100", potassiumMg: "52,400" }).data.per100
        .potassiumMg,
    ).toBe(52_400);
  });

  it("hold a name to 1 to 80 characters", () => {
    expect(errorsOf({ name: "🍅".repeat(80) })).toEqual({});
    expect(errorsOf({ name: "a".repeat(81) }).name).toContain("at most 80");
    expect(errorsOf({ name: " \u0000" }).name).toBe("Enter a name.");
  });

  it("keep names unique, ignoring case and outer spaces, until one is deleted", () => {
    const taken = foodWith({}, { name: "Crackers" });
    expect(errorsOf({ name: " crackers " }, [taken]).name).toContain("already have");
    expect(errorsOf({}, [{ ...taken, deletedAt: "2027-01-01" }])).toEqual({});
  });

  it("report every bad field at once, and only those", () => {
    expect(
      Object.keys(errorsOf({ name: "", servingSize: "0", kcal: "-1", sodiumMg: "10" })),
    ).toEqual(["name", "servingSize", "kcal"]);
  });
});
