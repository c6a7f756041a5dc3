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
  ])("in %s reads %j as %d", (locale, text, value) => {
    expect(numberStyle(locale).parseNumber(text)).toEqual({ ok: true, value });
  });

  it.each([
    ["", "Enter a number"],
    ["-5", "negative"],
    ["−5", "negative"],
    ["150 g", "without letters or units"],
    ["1e3", "without letters or units"],
    ["Infinity", "without letters or units"],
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
