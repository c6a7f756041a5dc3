import { memoize } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { parseNumber } from "@/domain/numbers/numberText";
import { plainDigits } from "@/domain/numbers/plainDigits";
import { convert, type Measure, measureSpelled } from "@shared/unitTable";
import { asMeant, wordsIn } from "./amountWords";
import { singular } from "./portionLabel";
import {
  MULTIPLIERS,
  NAME_AT_END,
  NAME_AT_START,
  NAME_WHEN_ALONE,
  NUMBER_WORDS,
  PORTION_WORDS,
  SIZES,
  SIZES_OF_PORTIONS_ONLY,
  STANDS_FOR_ONE,
} from "./spokenWords";

/** An amount as it was typed, before any food is chosen. */
export interface SaidAmount {
  count: Result<number>;
  measure?: Measure;
  /** "slice", "glass" */
  portion?: string;
  /** A key of `SIZES`. */
  size?: string;
  /** The rest of the text, which may name the portion too: "3 baby carrots". */
  food: string;
}

/** What was read, and the index of the word after it. */
type Read<Value> = (Value & { end: number }) | undefined;
type Amount = Omit<SaidAmount, "food">;

const LONGEST_TEXT = 200;
const MOST_WORDS_IN_AN_AMOUNT = 7;
const DIGITS = /^-?[.,]?\d[\d.,/'-]*$/;
const FRACTION = /^\d+\/\d+$/;
const ARTICLE = /^an?$/;
const HEDGE =
  /^(about|around|approx\.?|approximately|roughly|almost|nearly|maybe|like|only|just|another|under|over|~|x)$/;
const NEVER_IN_A_NAME = /^(glass|mug|handful|spoonful)$/;
const LEVEL = /^(level|scant|full|whole|sized?)$/;

const skip = (words: string[], at: number, pattern: RegExp): number =>
  pattern.test(words[at] ?? "") ? at + 1 : at;

const startsName = (words: string[], at: number): boolean =>
  NAME_AT_START.test(words.slice(at, at + 3).join(" "));

const changed = (count: Result<number>, change: (value: number) => number): Result<number> =>
  count.ok ? success(change(count.value)) : count;

/** "2", "1 1/2", "twenty five", "a". */
function plainNumberAt(words: string[], at: number): Read<Pick<Amount, "count">> {
  const [word = "", next = ""] = [words[at], words[at + 1]];
  if (DIGITS.test(word)) {
    const end =
      /^\d+$/.test(word) &&
      (FRACTION.test(next) || /^0\d\d$/.test(next)) &&
      !startsName(words, at + 1)
        ? at + 2
        : at + 1;
    return { count: parseNumber(words.slice(at, end).join(" ")), end };
  }
  const value = ARTICLE.test(word) ? 1 : NUMBER_WORDS.get(word);
  const ones = value && value >= 20 ? NUMBER_WORDS.get(next) : undefined;
  return value ? { count: success(value + (ones ?? 0)), end: at + (ones ? 2 : 1) } : undefined;
}

/** Also "half a", "three quarters of a", "a couple of". */
function numberAt(words: string[], at: number): Read<Pick<Amount, "count">> {
  let read = plainNumberAt(words, at);
  if (read && startsName(words, at)) return undefined;
  for (;;) {
    const next = read ? skip(words, read.end, ARTICLE) : at;
    const factor = MULTIPLIERS.get((words[next] ?? "").replace(/s$/, ""));
    if (!factor || startsName(words, next)) break;
    read = { count: changed(read?.count ?? success(1), (value) => value * factor), end: next + 1 };
  }
  return read && withMore(words, read);
}

/** "… and a half". */
function withMore<Value extends Pick<Amount, "count"> & { end: number }>(
  words: string[],
  read: Value,
): Value {
  const more = /^(and|&)$/.test(words[read.end] ?? "") ? numberAt(words, read.end + 1) : undefined;
  if (!more?.count.ok) return read;
  const added = more.count.value;
  return { ...read, count: changed(read.count, (value) => value + added), end: more.end };
}

function sizeAt(words: string[], at: number): Read<{ size: string }> {
  const end = words[at] === "extra" ? at + 2 : at + 1;
  const size = words.slice(at, end).join(" ");
  return SIZES.has(size) && !startsName(words, at)
    ? { size, end: skip(words, end, /^sized?$/) }
    : undefined;
}

const mayStartUnit = memoize(
  (word: string): boolean =>
    /^(fl|tea|table|pc)/.test(word) ||
    PORTION_WORDS.has(singular(word)) ||
    measureSpelled(word) !== undefined,
);

function unitAt(words: string[], at: number): Read<Pick<Amount, "measure" | "portion">> {
  const word = words[at];
  if (!word || !mayStartUnit(word) || startsName(words, at)) return undefined;
  const ofTwoWords = measureSpelled(`${word} ${words[at + 1]}`);
  if (ofTwoWords) return { measure: ofTwoWords, end: at + 2 };
  const measure = measureSpelled(word);
  if (measure) return { measure, end: at + 1 };
  const portion = /^pcs?$/.test(word) ? "piece" : word.endsWith("s") ? singular(word) : word;
  return PORTION_WORDS.has(portion) ? { portion, end: at + 1 } : undefined;
}

/** A number, a size and a unit, of which any may be missing. */
function simpleAmountAt(words: string[], start: number): Read<Amount & { hasNumber: boolean }> {
  const number = numberAt(words, start);
  const afterNumber = number
    ? skip(words, skip(words, number.end, /^(x|of|more)$/), ARTICLE)
    : start;
  const size = sizeAt(words, afterNumber);
  const unit = unitAt(words, skip(words, size?.end ?? afterNumber, LEVEL));
  const counted = { count: number?.count ?? success(1), hasNumber: number !== undefined };

  // On their own, "c" and "leaf" are more likely the start of a name.
  const standsAlone = unit?.measure
    ? (words[start]?.length ?? 0) > 1
    : STANDS_FOR_ONE.has(unit?.portion ?? "");
  if (unit && (number || size || standsAlone || words[unit.end] === "of"))
    return withMore(words, { ...counted, ...size, ...unit });
  if (size && !SIZES_OF_PORTIONS_ONLY.has(size.size)) return { ...counted, ...size };
  return number && { ...counted, end: afterNumber };
}

/** Also "two 12 oz cans", "1 can (12 oz)" and "1 lb 4 oz". */
function amountAt(words: string[], start: number): Read<Amount & { hasNumber: boolean }> {
  if (HEDGE.test(words[start] ?? "")) return amountAt(words, start + 1);
  let read = simpleAmountAt(words, start);
  if (!read) return undefined;
  const second = simpleAmountAt(words, read.end);
  if (second?.hasNumber && second.measure && second.count.ok) {
    const each = second.count.value;
    const ounces = read.measure === "lb" && second.measure === "oz" ? convert(each, "oz", "lb") : 0;
    // After any other measure, the second only restates the first: "1 cup (240 mL)".
    read = read.measure
      ? { ...read, count: changed(read.count, (value) => value + (ounces ?? 0)), end: second.end }
      : { ...second, count: changed(read.count, (value) => value * each) };
  }
  const container = read.measure && unitAt(words, read.end);
  return container?.portion && container.end < words.length
    ? { ...read, end: container.end }
    : read;
}

/** The amount, and where the food's name starts and ends. */
function locate(words: string[]): { amount: Amount; from: number; to: number } | undefined {
  const first = amountAt(words, 0);
  if (first) {
    const from = skip(words, skip(words, first.end, /^of$/), /^(an?|the)$/);
    if (from < words.length) return { amount: first, from, to: words.length };
    // In "2 ribs" the portion is the food.
    const isFood =
      first.hasNumber &&
      first.portion &&
      !STANDS_FOR_ONE.has(first.portion) &&
      first.end === words.length;
    return isFood
      ? { amount: { ...first, portion: undefined }, from: first.end - 1, to: first.end }
      : undefined;
  }
  return trailing(words, 1);
}

function trailing(words: string[], earliest: number): ReturnType<typeof locate> {
  if (NAME_AT_END.test(words.join(" "))) return undefined;
  for (
    let at = Math.max(earliest, words.length - MOST_WORDS_IN_AN_AMOUNT);
    at < words.length;
    at++
  ) {
    const amount = amountAt(words, at);
    // Without a number, the last word of "peanut butter cup" or "leg quarter" is part of the name.
    const isName =
      ARTICLE.test(words[at] ?? "") ||
      (at === words.length - 1 && /^quarter/.test(words[at] ?? ""));
    if (amount?.end !== words.length || isName) continue;
    const isVessel = amount.portion ? NEVER_IN_A_NAME.test(amount.portion) : amount.size;
    if (amount.hasNumber || isVessel) return { amount, from: 0, to: at };
  }
  return undefined;
}

/** "Coffee 8 oz with cream". Only a number with a measure is sure to be no part of the name. */
function inTheMiddle(typed: string[], words: string[]): ReturnType<typeof readAmount> | undefined {
  const at = words.findIndex((word, index) => index > 0 && DIGITS.test(word));
  const read = at > 0 ? amountAt(words, at) : undefined;
  if (!read?.measure) return undefined;
  const food = [...typed.slice(0, at), ...typed.slice(read.end)].join(" ");
  return { food, amount: { count: read.count, measure: read.measure, food } };
}

/** Splits search text into the food and the amount typed before or after it, if there is one. */
export function readAmount(text: string): { food: string; amount: SaidAmount | null } {
  const plain = text.length <= LONGEST_TEXT ? plainDigits(text) : "";
  const typed = wordsIn(plain);
  const words = asMeant(typed.map((word) => word.toLowerCase()));
  const found = NAME_WHEN_ALONE.test(plain) ? trailing(words, 2) : locate(words);
  if (!found) return inTheMiddle(typed, words) ?? { food: text, amount: null };

  // "large eggs x2" and "8 oz milk x2" have a part of the amount at each end.
  const last = found.from > 0 ? trailing(words, found.from + 1) : undefined;
  const food = typed.slice(found.from, last?.to ?? found.to).join(" ");
  const { count, measure, portion, size } = last ? joined(found.amount, last.amount) : found.amount;
  return { food, amount: { count, measure, portion, size, food } };
}

function joined(first: Amount, last: Amount): Amount {
  if (!first.count.ok) return first;
  const times = first.count.value;
  if (last.measure && (first.measure || times !== 1))
    return { count: failure("Two amounts were typed. Keep one of them.") };
  return { ...first, ...last, count: changed(last.count, (value) => value * times) };
}
