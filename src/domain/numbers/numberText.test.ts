import { assert, constantFrom, property, string } from "fast-check";
import { hundredths, SEEDED } from "@testing/arbitraries";
import { numberStyle } from "./numberText";

describe("parseNumber", () => {
  it.each([
    ["en-US", "1.5", 1.5],
    ["en-US", "1,5", 1.5],
    ["en-US", "1 1/2", 1.5],
    ["en-US", "1-1/2", 1.5],
    ["en-US", "1½", 1.5],
    ["en-US", "3 / 4", 0.75],
    ["en-US", ".5", 0.5],
    ["en-US", "5.", 5],
    ["en-US", " 150\u00a0\n", 150],
    ["en-US", "1 . 5", 1.5],
    ["en-US", "１５０", 150],
    ["en-US", "007", 7],
    ["en-US", "1,200", 1200],
    ["en-US", "1.200", 1.2],
    ["en-US", "0,200", 0.2],
    ["en-US", "1,20", 1.2],
    ["en-US", "1,2000", 1.2],
    ["en-US", "1,200.5", 1200.5],
    ["en-US", "1 200", 1200],
    ["de-DE", "1.200", 1200],
    ["de-DE", "1,200", 1.2],
    ["de-DE", "0.200", 0.2],
    ["de-DE", "52.5", 52.5],
    ["de-DE", "1.200,5", 1200.5],
    ["fr-FR", "1\u202f200,5", 1200.5],
    ["de-CH", "1’200", 1200],
    ["ar-EG", "١٥٠", 150],
    ["ar-EG", "\u061c١٬٢٠٠٫٥", 1200.5],
    ["de-DE", "١٫٢٠٠", 1.2],
    ["fa-IR", "۱ ۱/۲", 1.5],
    ["hi-IN", "२.५", 2.5],
    ["bn-BD", "১,২০০", 1200],
    ["my-MM", "၂၅", 25],
  ])("in %s reads %j as %d", (locale, text, value) => {
    expect(numberStyle(locale).parseNumber(text)).toEqual({ ok: true, value });
  });

  it.each([
    ["", "Enter a number"],
    ["-5", "negative"],
    ["−5", "negative"],
    ["150 g", "without letters or units"],
    ["1e3", "in digits"],
    ["Infinity", "in digits"],
    ["1/0", "over 0"],
    ["1.2.3", "not one number"],
    ["1 5", "not one number"],
    ["2-3", "not one number"],
    ["9".repeat(10_000), "too long"],
  ])("names the cause in case %#", (text, cause) => {
    expect(numberStyle("en-US").parseNumber(text)).toEqual({
      ok: false,
      message: expect.stringContaining(cause),
    });
  });

  it.each([
    ["2,000mg", "mg", { value: 2000 }],
    ["2.3 g", "mg", { value: 2300 }],
    ["1½ Litres", "mL", { value: 1500 }],
    ["10 oz.", "mL", { value: 295.735 }],
    ["1800 calories", "kcal", { value: 1800 }],
    ["2 cups", "mg", { message: "“cups” cannot be used here. Type the amount in mg." }],
  ])("reads %j in a field of %s", (text, unit, expected) => {
    expect(numberStyle("en-US").parseNumber(text, unit)).toMatchObject(expected);
  });

  it("reads back whatever it writes, in any locale", () => {
    const styles = ["en-US", "de-DE", "fr-FR", "es-ES", "hi-IN", "ar-EG"].map(numberStyle);
    assert(
      property(constantFrom(...styles), hundredths(0, 10_000), (style, value) => {
        expect(style.parseNumber(style.toFieldText(value)).value).toBe(value);
        expect(style.parseNumber(style.formatFixed(value, 2)).value).toBe(value);
      }),
      SEEDED,
    );
  });

  it("gives a finite number or a message for any typing", () => {
    const { parseNumber } = numberStyle("en-US");
    assert(
      property(string({ unit: constantFrom(..."0019.,/ -e½'") }), (text) => {
        const { value, message } = parseNumber(text);
        expect(message ? message.length > 0 : value >= 0 && value < Infinity).toBe(true);
      }),
      { ...SEEDED, numRuns: 5000 },
    );
  });
});
