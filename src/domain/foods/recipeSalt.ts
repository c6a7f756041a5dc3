import { omit, partition, sumBy } from "es-toolkit";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { gramsOf, type Quantity } from "@/domain/units/quantity";
import { SALT_ID } from "@shared/foodShapes";
import { type Makeup, MOST_PARTS, type Part, partsTotals, scaleMakeup } from "./part";

/** The salt that USDA's recipes assume, as opposed to salt that the user added. */
export interface RecipeSalt {
  grams: number;
  sodiumMg: number;
  isLeftOut: boolean;
}

const TABLE_SALT = {
  name: "Salt, table",
  foodId: SALT_ID,
  fdcId: 173468,
  source: "usda",
  density: null,
} as const;

export const isUsdaDishId = (id: string | null): id is string => id?.startsWith("fndds-") ?? false;

/** `refId` is what the part was logged in, which decides for early entries, whose parts have no ids. */
export const isRecipeSalt = (part: Part, refId: string | null): boolean =>
  part.foodId === undefined
    ? part.fdcId === TABLE_SALT.fdcId && isUsdaDishId(refId)
    : part.foodId === SALT_ID && part.dishId !== undefined;

/** A dish as two parts that sum to it. The first keeps the dish's name and weight. */
export function splitSalt(dish: Part, salt: Part): [rest: Part, salt: Part] {
  const share = salt.grams / dish.grams;
  // USDA's rounding can leave a dish with a little less sodium than its salt.
  const inSalt = perNutrient((key) =>
    Math.min(salt.per100[key] ?? 0, (dish.per100[key] ?? 0) / share),
  );
  const per100 = perNutrient((key) => {
    const whole = dish.per100[key];
    return whole === null ? null : Math.max(0, whole - inSalt[key] * share);
  });
  return [
    { ...dish, per100, listed: dish.listed ?? dish.per100, dishId: dish.foodId, saltShare: share },
    { ...salt, per100: inSalt, fluidShare: dish.fluidShare },
  ];
}

/** The salt that `splitSalt` took from this part, if any, at the part's present weight. */
export function saltSplitFrom({ saltShare, listed, per100, grams, dishId }: Part): Part[] {
  if (!saltShare || !listed) return [];
  const inSalt = perNutrient((key) => ((listed[key] ?? 0) - (per100[key] ?? 0)) / saltShare);
  return [{ ...TABLE_SALT, dishId, grams: grams * saltShare, per100: inSalt, fluidShare: 0 }];
}

/** A dish inside something else stays closed, except for its salt. */
export function closedDish(dish: Part, salt: Part | undefined, isWithoutSalt: boolean): Makeup {
  if (!salt) return { parts: [dish], leftOut: [] };
  const [rest, itsSalt] = splitSalt(dish, salt);
  return isWithoutSalt
    ? { parts: [omit(rest, ["saltShare"])], leftOut: [itsSalt] }
    : { parts: [rest, itsSalt], leftOut: [] };
}

/** Adds up the salt of several recipes as one last part. */
export function withOneSalt(parts: Part[], refId: string | null): Part[] {
  const [salts, others] = partition(parts, (part) => isRecipeSalt(part, refId));
  const [first, second] = salts;
  if (!first || !second) return parts;
  const [grams, totals] = [sumBy(salts, (salt) => salt.grams), partsTotals(salts)];
  const per100 = perNutrient((key) => (totals[key].known * 100) / grams);
  return [...others, { ...first, grams, per100, fluidShare: per100.waterMl > 0 ? 1 : 0 }];
}

export function saltIn({ parts, leftOut }: Makeup, refId: string | null): RecipeSalt | null {
  const counted = parts.find((part) => isRecipeSalt(part, refId));
  const salt = counted ?? leftOut.find((part) => isRecipeSalt(part, refId));
  if (!salt) return null;
  return { grams: salt.grams, sodiumMg: partsTotals([salt]).sodiumMg.known, isLeftOut: !counted };
}

export function withSaltMoved(makeup: Makeup, refId: string | null, isLeftOut: boolean): Makeup {
  const [from, to] = isLeftOut ? [makeup.parts, makeup.leftOut] : [makeup.leftOut, makeup.parts];
  const [salts, staying] = partition(from, (part) => isRecipeSalt(part, refId));
  if (salts.length === 0) return makeup;
  const joined = withOneSalt([...to, ...salts], refId);
  const [parts, leftOut] = isLeftOut ? [staying, joined] : [joined, staying];
  return parts.length > 0 && parts.length <= MOST_PARTS ? { parts, leftOut } : makeup;
}

export const recipeSaltOf = (
  item: Makeup & { id: string; partsWeightG: number },
  quantity: Quantity,
): RecipeSalt | null => saltIn(scaleMakeup(item, gramsOf(quantity) / item.partsWeightG), item.id);

/** False puts the salt back. */
export const madeWithoutSalt = <Item extends Makeup & { id: string }>(
  item: Item,
  isWithout = true,
): Item => ({ ...item, ...withSaltMoved(item, item.id, isWithout) });
