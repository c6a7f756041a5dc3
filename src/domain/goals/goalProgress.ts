import { round, uniq } from "es-toolkit";
import { formatFixed } from "@/domain/numbers/numberText";
import { goalPercent, type GoalStatus } from "@/domain/nutrients/goalStatus";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import {
  atLeast,
  balanceText,
  gapText,
  NOT_LISTED,
  progressText,
  remainingShareText,
} from "@/domain/nutrients/nutrientText";
import { isComplete, sumTallies, type Tally } from "@/domain/nutrients/tally";
import { type Goals, isToReach, statusAgainst } from "./goals";

/** How an amount stands against its goal, in figures and in words. */
interface GoalProgress {
  status: GoalStatus;
  /** 1 at the goal. */
  share: number;
  percent: number;
  /** "30%", "at least 30%", or "Not listed" where nothing is known. */
  percentText: string;
  /** "600 of 2,000 mg" */
  amountText: string;
  /** "1,400 mg left", "55 g to go", "Reached" */
  balanceText: string;
  /** "within goal" */
  statusText: string;
  /** All of it, for a screen reader. */
  spoken: string;
}

const STATUS_WORDS: Record<GoalStatus, string> = {
  within: "within goal",
  near: "near goal",
  over: "over goal",
  toGo: "short of goal",
  reached: "Reached",
};

/** An incomplete sum can prove that a day has passed its goal, but never that it is below it. */
const statusText = (status: GoalStatus, tally: Tally): string =>
  (status === "within" || status === "toGo") && !isComplete(tally)
    ? "some values not known"
    : STATUS_WORDS[status];

function toGoText(nutrient: Nutrient, tally: Tally, goals: Goals): string {
  if (statusAgainst(goals, nutrient.key, tally.known) === "reached") return STATUS_WORDS.reached;
  const gap = goals[nutrient.key] - tally.known;
  // Like the goal itself: 55 g, not 55.0 g.
  const decimals = Number.isInteger(round(gap, nutrient.decimals)) ? 0 : nutrient.decimals;
  return `${isComplete(tally) ? "" : "at most "}${gapText({ ...nutrient, decimals }, gap)} to go`;
}

export function goalProgress(nutrient: Nutrient, tally: Tally, goals: Goals): GoalProgress {
  const goal = goals[nutrient.key];
  const status = statusAgainst(goals, nutrient.key, tally.known);
  const percent = goalPercent(tally.known, goal, status);
  const isUnknown = !isComplete(tally) && tally.known === 0;
  const texts = {
    amountText: progressText(nutrient, tally, goal),
    percentText: isUnknown ? NOT_LISTED : `${atLeast(tally)}${formatFixed(percent, 0)}%`,
    statusText: statusText(status, tally),
    balanceText: isToReach(goals, nutrient.key)
      ? toGoText(nutrient, tally, goals)
      : balanceText(nutrient, tally, goal),
  };
  return {
    status,
    share: tally.known / goal,
    percent,
    ...texts,
    spoken: uniq(Object.values(texts)).join(", "),
  };
}

/** Where an amount would leave the day: its share of what is left of a limit, or what would still be to go. */
export function goalImpact(
  nutrient: Nutrient,
  amount: Tally,
  eaten: Tally,
  goals: Goals,
): { status: GoalStatus; text: string } {
  const { key } = nutrient;
  const status = statusAgainst(goals, key, eaten.known + amount.known);
  if (status === "reached") {
    const wasReached = statusAgainst(goals, key, eaten.known) === "reached";
    return { status, text: `Reached ${wasReached ? "already" : "with this"}` };
  }
  if (status === "toGo")
    return { status, text: `${toGoText(nutrient, sumTallies([eaten, amount]), goals)} after this` };
  return { status, text: remainingShareText(amount, eaten, goals[key]) };
}
