import { clamp } from "es-toolkit";
import { TOLERANCE } from "@/domain/numbers/fields";

export type GoalStatus = "within" | "near" | "over";

const NEAR_SHARE = 0.9;
const PERCENT_RANGE: Record<GoalStatus, [number, number]> = {
  within: [0, 89],
  near: [90, 100],
  over: [101, Infinity],
};

/** The one comparison behind bars, alerts and trends. */
export function goalStatus(amount: number, goal: number): GoalStatus {
  if (amount > goal + TOLERANCE) return "over";
  return amount >= goal * NEAR_SHARE - TOLERANCE ? "near" : "within";
}

/** Rounded, but never across the edge of its status. */
export const goalPercent = (amount: number, goal: number): number =>
  clamp(Math.round((amount / goal) * 100), ...PERCENT_RANGE[goalStatus(amount, goal)]);
