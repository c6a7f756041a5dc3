import { clamp } from "es-toolkit";
import { TOLERANCE } from "@/domain/numbers/fields";

export type GoalStatus = "within" | "near" | "over" | "toGo" | "reached";

const NEAR_SHARE = 0.9;
const PERCENT_RANGE: Record<GoalStatus, [number, number]> = {
  within: [0, 89],
  near: [90, 100],
  over: [101, Infinity],
  toGo: [0, 99],
  reached: [100, Infinity],
};

/** The one comparison with a limit, behind bars, alerts and trends. */
export function goalStatus(amount: number, goal: number): GoalStatus {
  if (amount > goal + TOLERANCE) return "over";
  return amount >= goal * NEAR_SHARE - TOLERANCE ? "near" : "within";
}

export const reachStatus = (amount: number, goal: number): GoalStatus =>
  amount >= goal - TOLERANCE ? "reached" : "toGo";

/** Rounded, but never across the edge of its status. */
export const goalPercent = (
  amount: number,
  goal: number,
  status = goalStatus(amount, goal),
): number => clamp(Math.round((amount / goal) * 100), ...PERCENT_RANGE[status]);
