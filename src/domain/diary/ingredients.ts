import { omit, sumBy } from "es-toolkit";
import { failure, type Result, success } from "@/core/result";
import { ingredientParts, type Loggable } from "@/domain/foods/loggable";
import { type Makeup, MOST_PARTS, type Part, partsTotals } from "@/domain/foods/part";
import { isRecipeSalt, isUsdaDishId, saltSplitFrom, withOneSalt } from "@/domain/foods/recipeSalt";
import { TOLERANCE } from "@/domain/numbers/fields";
import { type Quantity, withinLimits } from "@/domain/units/quantity";
import { leftOutParts, type LogEntry, measured, quantityOf } from "./entry";
import { entrySalt } from "./entrySalt";

interface PartChange {
  /** Its place in the entry's parts before any of the changes. */
  index: number;
  /** Zero removes it. */
  grams: number;
  replacement?: Loggable;
}

const weightOf = (parts: Part[], { refId }: LogEntry): number =>
  sumBy(parts, (part) => (isRecipeSalt(part, refId) ? 0 : part.grams));

/** A sandwich without its bread is still one sandwich, but a lighter one. */
function quantityFor(entry: LogEntry, parts: Part[]): Quantity {
  const { amount, unit } = quantityOf(entry);
  const factor = weightOf(parts, entry) / weightOf(entry.parts, entry);
  if (!Number.isFinite(factor) || Math.abs(factor - 1) < TOLERANCE) return { amount, unit };
  return unit.kind === "serving"
    ? { amount, unit: { ...unit, grams: unit.grams * factor } }
    : { amount: amount * factor, unit };
}

const broughtSodium = (parts: Part[]): number =>
  partsTotals(parts.flatMap(saltSplitFrom)).sodiumMg.known;

/** Half the rice in a meal is half the rice's salt too. */
function withSaltFollowing(entry: LogEntry, makeup: Makeup): Makeup {
  const gained = broughtSodium(makeup.parts) - broughtSodium(entry.parts);
  const salt = [...makeup.parts, ...makeup.leftOut].find((part) => isRecipeSalt(part, entry.refId));
  if (!salt?.per100.sodiumMg || gained === 0) return makeup;
  const grams = salt.grams + (gained * 100) / salt.per100.sodiumMg;
  const resized = (parts: Part[]): Part[] =>
    parts.flatMap((part) => (part !== salt ? part : grams > TOLERANCE ? { ...salt, grams } : []));
  return { parts: resized(makeup.parts), leftOut: resized(makeup.leftOut) };
}

function remade(
  entry: LogEntry,
  { parts, leftOut }: Makeup,
  isAdjusted: boolean,
): Result<LogEntry> {
  const makeup = {
    parts: withOneSalt(parts, entry.refId),
    leftOut: withOneSalt(leftOut, entry.refId),
  };
  if (makeup.parts.length > MOST_PARTS)
    return failure(`A dish can have at most ${MOST_PARTS} ingredients.`);
  const quantity = withinLimits(quantityFor(entry, makeup.parts));
  if (!quantity.ok) return failure(`That changes the dish's weight too far. ${quantity.message}`);
  const adjusted = entry.adjusted || isAdjusted;
  return success(measured({ ...entry, adjusted }, quantity.value, makeup));
}

/** In a soup everything's water counts, and in a cooked dish nothing's, not even the milk's. */
export function standingIn(
  entry: Pick<LogEntry, "refId" | "density">,
  replaced: Part,
  parts: Part[],
): Part[] {
  const isCookedIn =
    isUsdaDishId(entry.refId) || (replaced.dishId ?? replaced.foodId) !== replaced.foodId;
  const isInSoup = entry.density !== null && replaced.fluidShare > 0;
  if (!isCookedIn && !isInSoup) return parts;
  return parts.map((part) => ({ ...part, fluidShare: replaced.fluidShare }));
}

/** Resizes, removes or replaces ingredients, keeping what goes. Null means that no food is left. */
export function changeParts(entry: LogEntry, changes: PartChange[]): Result<LogEntry | null> {
  const isSalt = (part: Part): boolean => isRecipeSalt(part, entry.refId);
  const hasSalt = entry.parts.some(isSalt);
  const kept: Part[] = [];
  const added: Part[] = [];
  const leftOut = leftOutParts(entry);
  let isAdjusted = false;
  entry.parts.forEach((part, index) => {
    const { grams = part.grams, replacement } = changes.find((each) => each.index === index) ?? {};
    if (grams > 0 && !replacement) kept.push({ ...part, grams });
    else leftOut.push(hasSalt ? part : omit(part, ["saltShare"]));
    if (grams > 0 && replacement)
      added.push(...standingIn(entry, part, ingredientParts(replacement, grams)));
    isAdjusted ||= grams === 0 ? !isSalt(part) : grams !== part.grams || Boolean(replacement);
  });
  const rest = withSaltFollowing(entry, { parts: kept, leftOut });
  const parts = [...rest.parts, ...added];
  return parts.every(isSalt) ? success(null) : remade(entry, { ...rest, parts }, isAdjusted);
}

/** Puts back one of `leftOutParts(entry)`. */
export function restorePart(entry: LogEntry, leftOutIndex: number): Result<LogEntry> {
  const leftOut = leftOutParts(entry);
  const restored = leftOut.splice(leftOutIndex, 1);
  const parts = [...entry.parts, ...restored];
  (entrySalt(entry)?.isLeftOut ? leftOut : parts).push(...restored.flatMap(saltSplitFrom));
  return remade(entry, { parts, leftOut }, false);
}
