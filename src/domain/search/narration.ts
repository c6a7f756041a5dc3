import { compact } from "es-toolkit";

const LONGEST_TEXT = 200;
const MEAL = "breakfast|brunch|lunch|dinner|supper|dessert|snack|bed|bedtime|dialysis|pills|meds";
const WHEN = [
  `(?:for|at|with|before|after|during) (?:(?:a|my|his|her) )?(?:${MEAL})`,
  "for (?:tea|pudding)",
  "(?:this|in the) (?:morning|afternoon|evening)",
  "today|tonight|yesterday|last night",
  "at \\d[\\d:.]* ?[ap]m",
].join("|");
/** On its own before a unit, "ate" is how dictation writes "eight". */
const WHO_ATE =
  "(?:[a-z']+ ){0,3}(?:had|drank|eaten|finished)|(?:[a-z']+ ){1,3}ate|ate(?! ounces| oz)";

const OPENING = new RegExp(
  `^(?:(?:${WHEN})[,:]? |(?:${MEAL})(?::| -) )?(?:(?:${WHO_ATE}) )?(?=\\S)`,
  "i",
);
const ENDING = new RegExp(`(?: (?:${WHEN}))+\\.?$`, "i");

/** Parts "2 eggs" from "I had" and "for lunch". */
export function withoutNarration(text: string): { told: string; asides: string[] } {
  if (text.length > LONGEST_TEXT) return { told: text, asides: [] };
  const opening = OPENING.exec(text)?.[0] ?? "";
  const rest = text.slice(opening.length);
  const ending = ENDING.exec(rest)?.[0] ?? "";
  return {
    told: rest.slice(0, rest.length - ending.length),
    asides: compact([opening, ending].map((aside) => aside.trim().replace(/[.,:]$/, ""))),
  };
}
