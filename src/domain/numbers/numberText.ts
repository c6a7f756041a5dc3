import { memoize } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { asFluid, convert, isVolume, measureSpelled } from "@shared/unitTable";
import { plainDigits } from "./plainDigits";

const LONGEST_INPUT = 40;
const FIELD_DECIMALS = 4;
const WORDS_AFTER = /^([^a-z]+?) ?([a-z][a-z. ]*)$/i;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Parts that sum to 1,666.5 can come to a hair under it, and must round as the whole does. */
const PAST_FLOAT_ERROR = 1 + 1e-11;

interface NumberStyle {
  /** For reading: grouped, with exactly this many decimals. */
  formatFixed(value: number, decimals: number): string;
  /** For reading: grouped, with only the decimals an amount of food needs. */
  formatLoose(value: number): string;
  /** For checking a sum by hand: five significant digits. */
  formatPrecise(value: number): string;
  /** For a field: ungrouped, so that it parses back to the same number. */
  toFieldText(value: number): string;
  /** `unit` is the field's own. It may follow the number, as may any unit that converts to it. */
  parseNumber(typed: string, unit?: string): Result<number>;
}

/** The decimals that an amount of food needs. */
export const decimalsFor = (amount: number): number => (amount < 0.1 ? 4 : amount < 10 ? 2 : 1);

function reasonAgainst(text: string): string {
  if (text.startsWith("-")) return "The number cannot be negative.";
  if (/[^\d\s.,/'’-]/.test(text)) return "Type the number in digits, like 150 or 1.5.";
  return `“${text}” is not one number. Type it like 150, 1.5 or 1 1/2.`;
}

/** "8 fl oz" as its number and the words after it, if any. */
export function splitNumber(typed: string): { digits: string; words: string } {
  const text = plainDigits(typed);
  const [, digits = text, words = ""] = WORDS_AFTER.exec(text) ?? [];
  return { digits, words };
}

function converted(value: number, words: string, unit = ""): Result<number> {
  const [from, to] = [measureSpelled(words), measureSpelled(unit)];
  if (!to) return failure("Type only the number, without letters or units.");
  const amount = from && convert(value, isVolume(to) ? asFluid(from) : from, to);
  return amount === undefined
    ? failure(`“${words}” cannot be used here. Type the amount in ${to}.`)
    : success(amount);
}

export function numberStyle(locale?: string): NumberStyle {
  const formatter = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { numberingSystem: "latn", ...options });
  const fixed = memoize((decimals: number) =>
    formatter({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  const loose = memoize((decimals: number) => formatter({ maximumFractionDigits: decimals }));
  const field = formatter({ useGrouping: false, maximumFractionDigits: FIELD_DECIMALS });
  const precise = formatter({ maximumSignificantDigits: 5 });
  // Hermes on iOS ignores `numberingSystem`, so what it writes may be in the locale's own digits.
  const groupingSign = /\D/.exec(plainDigits(fixed(0).format(1_000_000)))?.[0];

  function parseDigits(digits: string): Result<number> {
    const text = digits.replace(/ ?([.,/]) ?/g, "$1");
    if (text === "") return failure("Enter a number.");

    const [, whole = 0, above, below] = FRACTION.exec(text) ?? [];
    if (below) {
      return Number(below) === 0
        ? failure("A fraction cannot be over 0.")
        : success(Number(whole) + Number(above) / Number(below));
    }

    const [, thousands, sign, decimals = ""] = GROUPED.exec(text) ?? [];
    // "1.200" could be either; the locale decides. "1,200.5" and "1 200" can only be thousands.
    if (thousands && (sign === groupingSign || !DECIMAL.test(text))) {
      return success(Number(`${thousands.replace(/\D/g, "")}.${decimals}`));
    }
    return DECIMAL.test(text)
      ? success(Number(text.replace(",", ".")))
      : failure(reasonAgainst(text));
  }

  function parseNumber(typed: string, unit?: string): Result<number> {
    if (typed.trim().length > LONGEST_INPUT) return failure("That number is too long.");
    const { digits, words } = splitNumber(plainDigits(typed, groupingSign === "." ? "," : "."));
    const number = parseDigits(digits);
    return number.ok && words ? converted(number.value, words, unit) : number;
  }

  return {
    formatFixed: (value, decimals) => fixed(decimals).format(value * PAST_FLOAT_ERROR),
    formatLoose: (value) => loose(decimalsFor(value)).format(value),
    formatPrecise: (value) => precise.format(value),
    toFieldText: (value) => field.format(value),
    parseNumber,
  };
}

export const { formatFixed, formatLoose, formatPrecise, toFieldText, parseNumber } = numberStyle();

export const countOf = (count: number, noun: string): string =>
  `${formatFixed(count, 0)} ${noun}${count === 1 ? "" : "s"}`;

const KITCHEN_FRACTIONS = Object.entries({
  " 1/16": 1 / 16,
  "⅛": 1 / 8,
  "¼": 1 / 4,
  "⅓": 1 / 3,
  "½": 1 / 2,
  "⅔": 2 / 3,
  "¾": 3 / 4,
});

/** "1½" where a kitchen has that fraction, else "1.4". */
export function formatFraction(value: number): string {
  const whole = Math.floor(value);
  const [sign] = KITCHEN_FRACTIONS.find(([, part]) => Math.abs(value - whole - part) < 0.001) ?? [];
  return sign ? `${whole > 0 ? formatLoose(whole) : ""}${sign}`.trim() : formatLoose(value);
}
