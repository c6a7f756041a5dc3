import { useMemo } from "react";
import type { Day } from "@/domain/diary/days";
import { type DatedGoals, type Goals, goalsOn } from "@/domain/goals/goals";
import { useAccount } from "@/presentation/state/session";

export const useHasGoals = (): boolean => useAccount(({ goals }) => goals.areSet());

export const useGoalHistory = (): readonly DatedGoals[] =>
  useAccount(({ goals }) => goals.history());

export function useGoals(day: Day): Goals {
  const history = useGoalHistory();
  return useMemo(() => goalsOn(history, day), [history, day]);
}

/** True when the goals in force may be ones that cannot be read. */
export const useAreGoalsInDoubt = (day: Day): boolean =>
  useAccount(({ goals }) => goals.areInDoubt(day));
