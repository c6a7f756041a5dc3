import { memoize } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";

const LONGEST_INPUT = 40;
const FIELD_DECIMALS = 4;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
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
  parseNumber(typed: string): Result<number>;
}

/** The decimals that an amount of food needs. */
export const decimalsFor = (amount: number): number => (amount < 0.1 ? 4 : amount < 10 ? 2 : 1);

function reasonAgainst(text: string): string {
  if (/^[-−–]/.test(text)) return "The number cannot be negative.";
  if (/[^\d\s.,/'’-]/.test(text)) return "Type only the number, without letters or units.";
  return `“${text}” is not one number. Type it like 150, 1.5 or 1 1/2.`;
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
  const groupingSign = /\D/.exec(fixed(0).format(1_000_000))?.[0];

  function parseNumber(typed: string): Result<number> {
    if (typed.trim().length > LONGEST_INPUT) return failure("That number is too long.");
    const text = typed
      .replace(VULGAR_FRACTION, " $&")
      .normalize("NFKC")
      .replace(/[\u200b-\u200f]/g, "")
      .replace("⁄", "/")
      .replace(/\s+/g, " ")
      .replace(/ ?([.,/]) ?/g, "$1")
      .trim();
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
