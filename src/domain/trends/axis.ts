import { range, sortBy } from "es-toolkit";
import { TOLERANCE } from "@/domain/numbers/fields";
import { formatLoose } from "@/domain/numbers/numberText";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { goalFigure } from "@/domain/nutrients/nutrientText";
import type { TrendPoint } from "./trends";

interface AxisLabel {
  /** In the stored unit. */
  amount: number;
  text: string;
  isGoal: boolean;
}

export interface Axis {
  top: number;
  /** From the top down. */
  labels: AxisLabel[];
}

const MOST_STEPS = 5;

function roundStep(highest: number): number {
  const least = highest / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

/**
 * The goals, and round numbers in the shown unit. `labelShare` is a label's share of the height.
 * Of two labels that would touch, a goal stays before a round number, and a newer goal before an older.
 */
export function axisFor(points: TrendPoint[], nutrient: Nutrient, labelShare: number): Axis {
  const { key, divisor } = nutrient;
  const goals = points.map((point) => point.goals[key]).reverse();
  const highest = Math.max(...goals, ...points.map(({ logged }) => logged?.total.known ?? 0));
  const step = roundStep(highest / divisor);
  const steps = Math.ceil(highest / divisor / step - TOLERANCE);
  const top = steps * step * divisor;

  const labels: AxisLabel[] = [];
  for (const label of [
    ...goals.map((amount) => ({ amount, text: goalFigure(nutrient, amount), isGoal: true })),
    ...range(steps + 1).map((count) => ({
      amount: count * step * divisor,
      text: formatLoose(count * step),
      isGoal: false,
    })),
  ]) {
    if (labels.every(({ amount }) => Math.abs(amount - label.amount) >= top * labelShare))
      labels.push(label);
  }
  return { top, labels: sortBy(labels, [({ amount }) => -amount]) };
}
