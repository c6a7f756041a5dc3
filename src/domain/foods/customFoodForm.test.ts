import { mapValues } from "es-toolkit";
import { parseNutrient } from "@/domain/nutrients/nutrientDraft";
import { unitName } from "@/domain/units/foodUnits";
import { entryOf, foodWith } from "@testing/builders";
import { blankFoodDraft, foodDraftOf, withChange } from "./customFoodDraft";
import { customFoodSchema, foodPreview } from "./customFoodForm";
import { doubtIn } from "./labelChecks";
import { loggableFood } from "./loggable";
import { typedServing } from "./ownServing";

/** Fills the form in, field by field, as the screen does. */
const filled = (fields, saved?) =>
  Object.entries(fields).reduce(
    (draft, [name, text]) => {
      if (name === "name") return { ...draft, name: text };
      if (name === "isDrink") return withChange(draft, { isDrink: text }, saved);
      if (name === "per") return withChange(draft, { labelAmount: { text } }, saved);
      return name === "serving"
        ? withChange(draft, { serving: typedServing(text, draft.serving, draft.isDrink) }, saved)
        : { ...draft, [name]: { text, unit: draft[name].unit } };
    },
    saved ? foodDraftOf(saved) : blankFoodDraft("Crackers"),
  );
const newDraft = (fields) => filled({ serving: "30", ...fields });
const save = (fields) => customFoodSchema("id", []).parse(newDraft(fields));
const edit = (food, fields, others = []) =>
  customFoodSchema(food.id, [food, ...others]).safeParse(filled(fields, food));
const messagesOf = ({ error }) =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
const errorsOf = (fields) => messagesOf(customFoodSchema("id", []).safeParse(newDraft(fields)));

describe("the label calculator", () => {
  it.each([
    [{ sodiumMg: "120", serving: "30" }, 400],
    [{ sodiumMg: "90", serving: "45" }, 200],
    [{ sodiumMg: "120", serving: "45", per: "30" }, 400],
    [{ sodiumMg: "0" }, 0],
    [{ sodiumMg: " " }, null],
  ])("stores %j as %p per 100 g", (fields, per100) =>
    expect(save(fields).per100.sodiumMg).toBe(per100),
  );

  it.each([
    ["sodiumMg", "salt 0.9 g", 360],
    ["sodiumMg", "0,9g salt", 360],
    ["kcal", "420 kJ", 100],
    ["phosphorusMg", "10%", 125],
    ["potassiumMg", "6% DV", 282],
    ["sodiumMg", "480mg", 480],
  ])("reads %s written as %j", (key, text, value) =>
    expect(save({ serving: "100", [key]: text }).per100[key]).toBeCloseTo(value, 0),
  );

  it.each([
    [{ serving: "1 oz" }, 28.3495, "1 serving (1 oz, 28.3 g)", false],
    [{ serving: "8 fl. oz" }, 236.588, "1 serving (8 fl oz, 236.6 mL)", true],
    [{ isDrink: true, serving: "12 oz" }, 354.882, "1 serving (12 fl oz, 354.9 mL)", true],
    [{ serving: "33cl" }, 330, "1 serving (330 mL)", true],
    [{ isDrink: false, serving: "15 mL" }, 15, "1 serving (15 mL)", false],
  ])("takes the serving %j", (fields, grams, name, isDrink) => {
    const draft = filled(fields);
    const food = customFoodSchema("id", []).parse(draft);
    expect(food).toMatchObject({ servingG: expect.closeTo(grams), isDrink });
    expect(unitName(loggableFood(food).serving.unit)).toBe(name);
    expect(foodDraftOf(food).serving.unit).toEqual(draft.serving.unit);
  });

  it("does not guess what a cup of a solid weighs", () =>
    expect(errorsOf({ serving: "1 cup" }).serving).toContain("cannot be measured in “cup”"));

  it("keeps the values per 100 g when only the serving changes", () => {
    const food = save({ per: "100", sodiumMg: "400" });
    expect(edit(food, { serving: "60" }).data).toEqual({
      ...food,
      servingG: 60,
      servingLabel: "60 g",
    });
    expect(foodPreview(filled({ serving: "60" }, food), food).perServing.sodiumMg.known).toBe(240);
  });
});

describe("a figure under mg that looks like grams", () => {
  it("is asked about, with every way to read it", () => {
    const draft = newDraft({ sodiumMg: "0.9" });
    const { question, inGrams, asTyped } = doubtIn(draft);
    expect(question).toBe("Did you mean 0.9 g of salt?");
    const answers = [...inGrams, asTyped].map((reading) => reading.draft);
    expect(answers.map((each) => parseNutrient("sodiumMg", each, "label").value)).toEqual([
      360, 900, 0.9,
    ]);
    for (const sodiumMg of answers) expect(doubtIn({ ...draft, sodiumMg })).toBeUndefined();
  });

  it.each([
    [{ sodiumMg: "2" }, "sodiumMg"],
    [{ sodiumMg: "16.9", per: "100" }, "sodiumMg"],
    [{ potassiumMg: "0.4" }, "potassiumMg"],
    [{ sodiumMg: "0.9 mg" }, undefined],
    [{ sodiumMg: "0", potassiumMg: "3" }, undefined],
    [{ sodiumMg: "5" }, undefined],
    [{ sodiumMg: "62.5" }, undefined],
  ])("in %j is %s", (fields, key) => expect(doubtIn(newDraft(fields))?.key).toBe(key));

  it("is left alone once it is stored", () =>
    expect(doubtIn(foodDraftOf(foodWith({ sodiumMg: 0.9 })))).toBeUndefined());
});

describe("fluid", () => {
  it.each([
    [{ serving: "240 mL" }, 240],
    [{ serving: "240 mL", waterMl: "240", isDrink: false }, 0],
    [{ serving: "240 mL", per: "100" }, 240],
    [{ serving: "240 mL", waterMl: "90", per: "100" }, 216],
    [{ serving: "8 fl oz", waterMl: "240" }, 236.588],
  ])("is previewed as it is logged for %j", (fields, millilitres) => {
    const food = save({ ...fields, sodiumMg: "860" });
    const { perServing } = foodPreview(newDraft({ ...fields, sodiumMg: "860" }));
    expect(perServing.waterMl.known).toBeCloseTo(millilitres);
    expect(entryOf(food, food.servingG).snapshot).toMatchObject(
      mapValues(perServing, ({ known, coverage }) =>
        coverage === "none" ? null : expect.closeTo(known),
      ),
    );
  });

  it.each([null, 0])("stored as %p becomes the volume when the food becomes a drink", (waterMl) =>
    expect(edit(foodWith({ waterMl }), { isDrink: true }).data.per100.waterMl).toBe(100),
  );

  it("is taken back with a unit that was chosen by mistake", () => {
    const poured = newDraft({ serving: "30 mL" });
    const serving = typedServing("30 g", poured.serving, true);
    expect(withChange(poured, { serving })).toEqual(newDraft({ serving: "30 g" }));
  });
});

describe("limits", () => {
  it.each(["sodiumMg", "potassiumMg", "phosphorusMg"])("hold %s to 50,000 mg a serving", (key) => {
    const refusal = { [key]: expect.stringContaining("50,000 mg or less per serving") };
    expect(errorsOf({ serving: "100", [key]: "50000.1" })).toEqual(refusal);
    const atTheLimit = save({ serving: "100", [key]: "50,000" });
    expect(messagesOf(edit(atTheLimit, { serving: "101" }))).toEqual(refusal);
  });

  it.each([
    ["proteinG", "300", "300 g of protein is more than the food weighs (30 g)"],
    ["sodiumMg", "480 g", "50,000 mg or less"],
    ["potassiumMg", "31,000", "more than the food weighs"],
    ["kcal", "420", "more than 30 g of pure fat has"],
    ["waterMl", "240", "more than 30 g can hold"],
  ])("refuse %s of %s in 30 g", (key, text, cause) =>
    expect(errorsOf({ [key]: text })).toEqual({ [key]: expect.stringContaining(cause) }),
  );

  it.each([
    ["salt substitute", { serving: "1.4", per: "100", potassiumMg: "52,400" }],
    ["salt", { serving: "1.4", sodiumMg: "590" }],
    ["oil, rounded up", { serving: "14", kcal: "130" }],
    ["gelatin, rounded up", { serving: "7", proteinG: "7" }],
  ])("let %s through", (_, fields) => expect(errorsOf(fields)).toEqual({}));

  it.each(["\u200b", "Mom’s"])("spare what is stored already, named %j", (name) => {
    const food = foodWith({ proteinG: 1000, kcal: 5000 }, { name });
    const twin = foodWith({}, { name: "Mom's" });
    expect(edit(food, {}, [twin]).data).toEqual(food);
    expect(edit(food, { name: "Bar" }, [twin]).data).toEqual({ ...food, name: "Bar" });
    expect(Object.keys(messagesOf(edit(food, { proteinG: "499" }, [twin])))).toEqual(["proteinG"]);
  });

  it("report every bad field at once, and only those", () => {
    expect(Object.keys(errorsOf({ name: "", serving: "0", kcal: "-1", sodiumMg: "10" }))).toEqual([
      "name",
      "serving",
      "kcal",
    ]);
  });
});
