import { pick, sumBy } from "es-toolkit";
import { TOLERANCE } from "@/domain/numbers/fields";
import { readLabel } from "@/domain/units/portionLabel";
import type { Portion } from "@shared/foodShapes";
import type { Meal, MealComponent } from "./food";

/** By what factor a serving's weight can change and it is still "1 cup", or still "1 sandwich". */
const LEEWAY = { measured: 1.03, counted: 1.6 };

export type Pot = Pick<Meal, "components" | "servings">;
type Serving = Pick<Meal, "servingG" | "servingLabel" | "portions">;

/** It was weighed before a USDA dish was cooked. Early copies show that only by the water that boils off. */
export const isCooked = ({ dishId, fluidShare }: MealComponent): boolean =>
  dishId !== undefined || !Number.isInteger(fluidShare);

export const recipeGrams = ({ grams, addedGrams = 0 }: MealComponent): number => grams - addedGrams;

const rawWeight = ({ components }: Pot): number => sumBy(components, ({ grams }) => grams);

export const servingOf = (meal: Pot & Serving): Portion => ({
  label: meal.servingLabel ?? "1 serving",
  grams: meal.servingG ?? rawWeight(meal) / meal.servings,
});

/** Cooking changes the weight of the dish's own ingredients, and not of what is added to it. */
function eatenWeight(pot: Pot, origin: Meal): number {
  const lost = rawWeight(origin) - servingOf(origin).grams * origin.servings;
  const weightOf = ({ components }: Pot, isCounted: typeof isCooked): number =>
    sumBy(components.filter(isCounted), recipeGrams);
  const wasThere = ({ foodId }: MealComponent): boolean =>
    origin.components.some((component) => component.foodId === foodId);
  const losesWeight = [isCooked, wasThere].find((test) => weightOf(origin, test) > Math.abs(lost));
  const scale = losesWeight
    ? weightOf(pot, losesWeight) / weightOf(origin, losesWeight)
    : rawWeight(pot) / rawWeight(origin);
  return rawWeight(pot) - lost * scale;
}

const isMeasured = ({ label }: Portion): boolean => readLabel(label).measure !== undefined;

/** How a meal is served once it holds `pot`. A cup keeps its weight, while a sandwich weighs what is in it. */
export function servingAfter(pot: Pot, origin?: Meal): Serving {
  if (!origin?.servingG) return { servingG: null, servingLabel: null, portions: [] };
  const servingG = eatenWeight(pot, origin) / pot.servings;
  if (Math.abs(servingG - origin.servingG) < TOLERANCE)
    return pick(origin, ["servingG", "servingLabel", "portions"]);

  const { portions } = origin;
  const [usual] = portions;
  const unnamed = { servingG, servingLabel: null, portions };
  if (!usual) return unnamed;
  const growth = servingG / usual.grams;
  if (Math.max(growth, 1 / growth) > LEEWAY[isMeasured(usual) ? "measured" : "counted"])
    return unnamed;
  return {
    servingG,
    servingLabel: usual.label,
    portions: portions.map((each) =>
      isMeasured(usual) || isMeasured(each) ? each : { ...each, grams: each.grams * growth },
    ),
  };
}
