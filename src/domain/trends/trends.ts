import type { Day } from "@/domain/diary/days";
import { type LogEntry, totalsOf } from "@/domain/diary/entry";
import {
  type DatedGoals,
  type Goals,
  goalsOn,
  isToReach,
  statusAgainst,
} from "@/domain/goals/goals";
import type { GoalStatus } from "@/domain/nutrients/goalStatus";
import { isMineral, NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import {
  asLowerBound,
  isComplete,
  sumTallies,
  type Tally,
  type Totals,
} from "@/domain/nutrients/tally";

/** Both end today, so planned days stay out. */
export const PERIOD_DAYS = { Week: 7, Month: 30 };

export type Period = keyof typeof PERIOD_DAYS;

export interface TrendPoint {
  day: Day;
  goals: Goals;
  /** Its total is only what was logged so far. */
  isToday: boolean;
  /** Null for a day that says nothing about this nutrient: a gap, not a zero. */
  logged: { total: Tally; status: GoalStatus } | null;
}

interface Trend {
  points: TrendPoint[];
  /** Of the finished days. */
  average: Tally | null;
  /** Each is null where the goal was never of its kind. Today counts as soon as it has passed its goal. */
  daysOver: number | null;
  daysReached: number | null;
  daysLogged: number;
}

/** Tap and bottled water hold less than this of each mineral. */
const TRACE_MG_PER_ML = 0.1;

const isOnlyWater = (totals: Totals): boolean =>
  totals.waterMl.known > 0 &&
  NUTRIENT_KEYS.filter((key) => key !== "waterMl").every(
    (key) =>
      isComplete(totals[key]) &&
      totals[key].known <= (isMineral(key) ? totals.waterMl.known * TRACE_MG_PER_ML : 0),
  );

/** The last of the days is today. */
export function buildTrend(
  days: { day: Day; entries: readonly LogEntry[]; isWhole: boolean }[],
  goalHistory: readonly DatedGoals[],
  key: NutrientKey,
): Trend {
  const points = days.map(({ day, entries, isWhole }, index): TrendPoint => {
    const [goals, totals] = [goalsOn(goalHistory, day), totalsOf(entries)];
    const isGap = entries.length === 0 || (key !== "waterMl" && isOnlyWater(totals));
    const total = (isWhole ? totals : asLowerBound(totals))[key];
    return {
      day,
      goals,
      isToday: index === days.length - 1,
      logged: isGap ? null : { total, status: statusAgainst(goals, key, total.known) },
    };
  });
  const finished = points.flatMap(({ logged, isToday }) =>
    logged && !isToday ? logged.total : [],
  );
  const sum = sumTallies(finished);
  const aims = points
    .filter(({ logged, isToday }) => logged || isToday)
    .map(({ goals }) => isToReach(goals, key));
  const count = (status: GoalStatus): number =>
    points.filter(({ logged }) => logged?.status === status).length;
  return {
    points,
    average: finished.length > 0 ? { ...sum, known: sum.known / finished.length } : null,
    daysOver: aims.includes(false) ? count("over") : null,
    daysReached: aims.includes(true) ? count("reached") : null,
    daysLogged: points.filter(({ logged }) => logged).length,
  };
}
