import { round } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { decimalsFor, parseNumber, toFieldText } from "@/domain/numbers/numberText";
import { plainDigits } from "@/domain/numbers/plainDigits";
import { type Nutrient, type NutrientKey, NUTRIENTS } from "./nutrientTable";
import { gapText } from "./nutrientText";
import {
  type NutrientUnit,
  sizeOf,
  unitsOf,
  unitSpelled,
  unitText,
  type WrittenOn,
} from "./nutrientUnits";

/** A nutrient field's contents. */
export interface NutrientDraft {
  text: string;
  /** The one picked. A unit typed after the number overrules it. */
  unit: NutrientUnit;
  /** Until the user types, the amount that `text` rounds, in the stored unit. */
  exact?: number;
}

const MOST_TYPED_DIGITS = 5;
/** So that 70 mmol is stored as 2,737, not a hair more. */
const SOUND_DIGITS = 14;
const LONGEST_TEXT = 60;
const NUMBER_THEN_WORDS = /^([^a-z%μ]+)([a-z%μ]\D*)$/i;
const PER_DAY = /( ?\/ ?| per | a )d(ay)?\.?$| daily$/i;
const PER_BODY_WEIGHT = /(\/|per) ?(kg|kilo|lb|pound)/i;
const SALT = /\b(of )?salt\b:?/i;

function draftIn(key: NutrientKey, exact: number, unit: NutrientUnit): NutrientDraft {
  const amount = exact / sizeOf(key, unit);
  const whole = Number(amount.toPrecision(MOST_TYPED_DIGITS));
  // An amount that somebody could have typed is shown whole; one from a conversion is rounded.
  const shown = Math.abs(amount - whole) < 1e-9 ? whole : round(amount, decimalsFor(amount));
  return { text: toFieldText(shown), unit, exact };
}

/** Opens in the unit that `nutrient` is shown in. Null is a blank field. */
export function nutrientDraft(
  { key, unit: shown }: Nutrient,
  amount: number | null,
): NutrientDraft {
  const unit = unitSpelled(shown, key, "label");
  if (!unit) throw new Error(`${key} cannot be typed in ${shown}.`);
  return amount === null ? { text: "", unit } : draftIn(key, amount, unit);
}

/** "2 g of sodium a day" is "2" and "g". */
function split(key: NutrientKey, text: string): { digits: string; words: string; isSalt: boolean } {
  const isSalt = key === "sodiumMg" && SALT.test(text);
  const substance = isSalt ? SALT : new RegExp(`\\b(of )?${NUTRIENTS[key].noun}$`, "i");
  // "Calories" is also a unit, which must overrule a picked kJ.
  const rest = plainDigits(text)
    .replace(PER_DAY, "")
    .replace(substance, key === "kcal" ? "$&" : "")
    .trim();
  const [, digits = rest, words = ""] = NUMBER_THEN_WORDS.exec(rest) ?? [];
  return { digits: digits.trim(), words, isSalt };
}

function reasonAgainst(words: string, key: NutrientKey, writtenOn: WrittenOn): string {
  if (PER_BODY_WEIGHT.test(words))
    return `“${words}” depends on body weight. Ask your clinician what it comes to for a whole day.`;
  const units = unitsOf(key, writtenOn).map((unit) => unitText(unit));
  const listed = units.join(", ").replace(/, (?!.*,)/, " or ");
  return `${NUTRIENTS[key].label} cannot be converted from “${words}”. It needs a figure that was given in ${listed}.`;
}

/** The unit in force: the one typed after the number, or else the one picked. */
export function unitOfDraft(
  key: NutrientKey,
  { text, unit: picked }: NutrientDraft,
  writtenOn: WrittenOn,
): Result<NutrientUnit> {
  if (text.trim().length > LONGEST_TEXT) return failure("That number is too long.");
  const { words, isSalt } = split(key, text);
  const unit = words ? unitSpelled(words, key, writtenOn) : picked;
  if (!unit) return failure(reasonAgainst(words, key, writtenOn));
  const isPickedSalt = picked === "g salt" && unit === "g" && !/sodium/i.test(text);
  if (!isSalt && !isPickedSalt) return success(unit);
  return unit === "g" || unit === "g salt"
    ? success("g salt")
    : failure("Salt needs its weight in grams, like “0.9 g salt”.");
}

/** The amount in the stored unit. */
export function parseNutrient(
  key: NutrientKey,
  draft: NutrientDraft,
  writtenOn: WrittenOn,
): Result<number> {
  if (draft.exact !== undefined) return success(draft.exact);
  const unit = unitOfDraft(key, draft, writtenOn);
  if (!unit.ok) return unit;
  const { digits } = split(key, draft.text);
  if (/\d\D*[a-z%]\D*\d/i.test(digits))
    return failure("That is more than one amount. Keep one number and its unit.");
  const number = parseNumber(digits);
  if (!number.ok) return number;
  return success(Number((number.value * sizeOf(key, unit.value)).toPrecision(SOUND_DIGITS)));
}

/** A stored amount is converted. A number that the user typed stays, since the unit says what it meant. */
export const inUnit = (
  key: NutrientKey,
  draft: NutrientDraft,
  unit: NutrientUnit,
): NutrientDraft =>
  draft.exact === undefined
    ? { text: split(key, draft.text).digits, unit }
    : draftIn(key, draft.exact, unit);

/** What an amount in another unit counts as: "= 2,737 mg". */
export function conversionText(
  key: NutrientKey,
  draft: NutrientDraft,
  writtenOn: WrittenOn,
): string | undefined {
  const nutrient = NUTRIENTS[key];
  const [unit, amount] = [unitOfDraft(key, draft, writtenOn), parseNutrient(key, draft, writtenOn)];
  if (!unit.ok || !amount.ok || unit.value === nutrient.unit) return undefined;
  const equals = `= ${gapText(nutrient, amount.value)}`;
  if (key !== "sodiumMg") return equals;
  const mayBeSalt = unit.value === "g" && draft.exact === undefined;
  return `${equals} of sodium${mayBeSalt ? ". If your figure is for salt, choose “g salt”." : ""}`;
}
