import { goalPercent, type GoalStatus, goalStatus } from "@/domain/nutrients/goalStatus";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import {
  atLeast,
  balanceText,
  goalPercentText,
  NOT_LISTED,
  progressText,
  statusText,
} from "@/domain/nutrients/nutrientText";
import { isComplete, type Tally } from "@/domain/nutrients/tally";
import type { Goals } from "./goals";

/** How an amount stands against its goal, in figures and in words. */
export interface GoalProgress {
  status: GoalStatus;
  /** 1 at the goal. */
  share: number;
  percent: number;
  /** "30%", "at least 30%", or "Not listed" where nothing is known. */
  percentText: string;
  /** "600 of 2,000 mg" */
  amountText: string;
  /** "1,400 mg left" */
  balanceText: string;
  /** "within goal" */
  statusText: string;
  /** All of it, for a screen reader. */
  spoken: string;
}

export function goalProgress(nutrient: Nutrient, tally: Tally, goals: Goals): GoalProgress {
  const goal = goals[nutrient.key];
  const isUnknown = !isComplete(tally) && tally.known === 0;
  const texts = {
    amountText: progressText(nutrient, tally, goal),
    percentText: isUnknown ? NOT_LISTED : atLeast(tally) + goalPercentText(tally.known, goal),
    statusText: statusText(tally, goal),
    balanceText: balanceText(nutrient, tally, goal),
  };
  return {
    status: goalStatus(tally.known, goal),
    share: tally.known / goal,
    percent: goalPercent(tally.known, goal),
    ...texts,
    spoken: Object.values(texts).join(", "),
  };
}
