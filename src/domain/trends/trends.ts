import type { Day } from "@/domain/diary/days";
import { entryTotals, type LogEntry } from "@/domain/diary/entry";
import { type DatedGoals, goalsOn } from "@/domain/goals/goals";
import { type GoalStatus, goalStatus } from "@/domain/nutrients/goalStatus";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { sumTallies, type Tally } from "@/domain/nutrients/tally";

/** Both end today, so planned days stay out. */
export const PERIOD_DAYS = { Week: 7, Month: 30 };

export type Period = keyof typeof PERIOD_DAYS;

export interface TrendPoint {
  day: Day;
  goal: number;
  /** Null for a day with nothing logged: a gap, not a zero. */
  logged: { total: Tally; status: GoalStatus } | null;
}

interface Trend {
  points: TrendPoint[];
  average: Tally | null;
  daysOver: number;
  daysLogged: number;
}

export function buildTrend(
  days: { day: Day; entries: readonly LogEntry[] }[],
  goalHistory: readonly DatedGoals[],
  key: NutrientKey,
): Trend {
  const points = days.map(({ day, entries }): TrendPoint => {
    const goal = goalsOn(goalHistory, day)[key];
    const total = sumTallies(entries.map((entry) => entryTotals(entry)[key]));
    return {
      day,
      goal,
      logged: entries.length > 0 ? { total, status: goalStatus(total.known, goal) } : null,
    };
  });
  const logged = points.flatMap((point) => point.logged ?? []);
  const sum = sumTallies(logged.map(({ total }) => total));
  return {
    points,
    average: logged.length > 0 ? { ...sum, known: sum.known / logged.length } : null,
    daysOver: logged.filter(({ status }) => status === "over").length,
    daysLogged: logged.length,
  };
}
