import { type LogEntry, quantityOf } from "@/domain/diary/entry";
import { partsTotals } from "@/domain/foods/part";
import { isToReach } from "@/domain/goals/goals";
import { isComplete } from "@/domain/nutrients/tally";
import { kindOf } from "@/domain/swaps/foodKind";
import { GROUPS } from "@/domain/swaps/kinds";
import type { Eaten, OtherFood, SwapSetting } from "@/domain/swaps/swaps";
import { gramsOf } from "@/domain/units/quantity";

const SLACK = 1e-6;

export const wholeEntry = (entry: LogEntry): Eaten => ({
  foodId: entry.refId,
  grams: gramsOf(quantityOf(entry)),
  parts: entry.parts,
});

export const ingredientsOf = ({ parts, refId }: LogEntry): Eaten[] =>
  parts.map((part) => ({
    foodId: part.foodId ?? null,
    grams: part.grams,
    parts: [part],
    dishId: refId,
  }));

/** The rules of docs/swaps.md, stated apart from the code that follows them. */
export function rulesBrokenBy(
  swap: OtherFood,
  eaten: Eaten,
  { key, day, goals, lookup }: SwapSetting,
): string[] {
  const [before, after] = [partsTotals(eaten.parts), partsTotals(swap.parts)];
  const [food, standIn] = [lookup.food(eaten.foodId ?? ""), lookup.food(swap.item.id)];
  if (!food || !standIn) return ["both are in the catalog"];
  const kinds = [kindOf(food), kindOf(standIn)];
  const weightRatio =
    food.isDrink && standIn.isDrink && food.density && standIn.density
      ? standIn.density / food.density
      : 1;
  const rules = {
    "same group": Object.values(GROUPS).some((group) =>
      kinds.every((kind) => kind && kind in group),
    ),
    "equal weight or volume": Math.abs(gramsOf(swap.quantity) - eaten.grams * weightRatio) < SLACK,
    "lists all six": Object.values(after).every(isComplete),
    "a quarter less": after[key].known <= before[key].known * 0.75 + SLACK,
    "saves what matters": before[key].known - after[key].known >= goals[key] * 0.03 - SLACK,
    "states its saving":
      Math.abs(before[key].known - after[key].known - (swap.saves ?? NaN)) < SLACK,
    "takes nothing else over": (
      ["sodiumMg", "potassiumMg", "phosphorusMg", "waterMl"] as const
    ).every((other) => {
      const room =
        day[other].known > goals[other] ? goals[other] * 0.01 : goals[other] - day[other].known;
      return after[other].known - before[other].known <= room + SLACK;
    }),
    "keeps protein":
      !isToReach(goals, "proteinG") || after.proteinG.known >= before.proteinG.known * 0.8 - SLACK,
    "not star fruit": !/star ?fruit|carambola/i.test(standIn.name),
    "no potassium for sodium":
      !/sodium|no salt added/.test(standIn.name) ||
      after.potassiumMg.known <= before.potassiumMg.known + SLACK,
  };
  return Object.entries(rules).flatMap(([rule, holds]) =>
    holds ? [] : `${food.name} to ${swap.name}: ${rule}`,
  );
}
