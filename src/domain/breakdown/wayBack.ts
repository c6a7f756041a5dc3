import { minBy, sumBy } from "es-toolkit";
import { isToReach } from "@/domain/goals/goals";
import { spokenName } from "@/domain/names/spokenName";
import { TOLERANCE } from "@/domain/numbers/fields";
import { NUTRIENT_KEYS, type PerNutrient, perNutrient } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { LEAST_SHARE_KEPT } from "@/domain/swaps/swapRules";
import { fitsDay } from "@/domain/swaps/swaps";
import { buildBreakdown, isOverLimit } from "./breakdown";
import { type Change, previewOf, withChange } from "./changes";
import type { Inquiry } from "./otherFood";
import { effectOf, remediesFor, type Remedy, saltRemedy } from "./remedies";
import { entriesOf, namesakeOf } from "./sources";

/** The fewest changes that bring the day within its goal or, where three are too few, the three that come closest. */
export interface WayBack {
  changes: Change[];
  dayTotals: Totals;
  isEnough: boolean;
}

interface Step extends Remedy {
  effect: PerNutrient<number>;
  saves: number;
  entryIds: string[];
  /** Of the food that it cuts down or replaces. */
  name: string;
}

/** The changes that a search starts from, the day with them, and what could follow: largest saving first. */
interface Start {
  changes: Change[];
  dayTotals: Totals;
  steps: Step[];
}

interface Route {
  start: Start;
  steps: Step[];
}

const MOST_CHANGES = 3;

function startFrom(changes: Change[], remedies: Remedy[], { breakdown, key }: Inquiry): Start[] {
  const preview = previewOf(breakdown.dayEntries, changes);
  if (!preview.ok) return [];
  const steps = remedies.flatMap((remedy): Step[] => {
    const effect = effectOf(remedy.change, changes);
    if (!effect || effect[key] >= -TOLERANCE) return [];
    const entryIds = entriesOf(remedy.change.source).map(({ id }) => id);
    const name = spokenName(namesakeOf(remedy.change.source));
    return [{ ...remedy, effect, saves: -effect[key], entryIds, name }];
  });
  steps.sort((one, other) => other.saves - one.saves);
  return [{ changes, dayTotals: preview.value.dayTotals, steps }];
}

const totalsAfter = ({ start: { dayTotals }, steps }: Route): Totals =>
  perNutrient((key) => ({
    ...dayTotals[key],
    known: dayTotals[key].known + sumBy(steps, ({ effect }) => effect[key]),
  }));

/** Swaps that each fit the day can still take another mineral over together. */
function obeysRules(route: Route, { breakdown: { dayTotals, goals }, key }: Inquiry): boolean {
  const after = totalsAfter(route);
  const keepsEnough = NUTRIENT_KEYS.every(
    (each) =>
      !isToReach(goals, each) || after[each].known >= dayTotals[each].known * LEAST_SHARE_KEPT,
  );
  return keepsEnough && fitsDay(dayTotals, after, key, goals);
}

/** "Half the green beans, and green beans instead of the broccoli" contradicts itself. */
const bringsBack = ({ change }: Step, other: Step): boolean =>
  change.kind === "food" &&
  change.words.endsWith(other.name) &&
  (other.change.kind === "amount" || other.change.words !== change.words);

/** Steps on different entries add up exactly, so a route is judged without applying it. */
const isApart = (step: Step, taken: Step[]): boolean =>
  !taken.some(
    (other) =>
      other.entryIds.some((id) => step.entryIds.includes(id)) ||
      bringsBack(step, other) ||
      bringsBack(other, step),
  );

const effortOf = ({ steps }: Route): number => sumBy(steps, ({ effort }) => effort);

/** The easiest route of exactly `count` changes that is enough. */
function easiestRoute(start: Start, count: number, inquiry: Inquiry): Route[] {
  const { breakdown, key } = inquiry;
  let easiest: Route[] = [];
  let leastEffort = Infinity;

  function extend(taken: Step[], from: number, excess: number, effort: number): void {
    const left = count - start.changes.length - taken.length;
    if (left === 0) {
      const route = { start, steps: taken };
      if (excess <= TOLERANCE && obeysRules(route, inquiry))
        [easiest, leastEffort] = [[route], effort];
      return;
    }
    for (let index = from; index < start.steps.length; index++) {
      const step = start.steps[index] as Step;
      if (step.saves * left < excess - TOLERANCE) return;
      if (effort + step.effort < leastEffort && isApart(step, taken))
        extend([...taken, step], index + 1, excess - step.saves, effort + step.effort);
    }
  }

  extend([], 0, start.dayTotals[key].known - breakdown.goals[key], 0);
  return easiest;
}

/** The largest savings that go together. Going without a food is not asked where it would not even be enough. */
function closestRoute(start: Start, inquiry: Inquiry): Route {
  const steps: Step[] = [];
  for (const step of start.steps) {
    if (start.changes.length + steps.length === MOST_CHANGES) break;
    const goesWithout = step.change.kind === "amount" && step.change.share === 0;
    if (
      !goesWithout &&
      isApart(step, steps) &&
      obeysRules({ start, steps: [...steps, step] }, inquiry)
    )
      steps.push(step);
  }
  return { start, steps };
}

function bestRoute(starts: Start[], inquiry: Inquiry): Route | undefined {
  for (let count = 1; count <= MOST_CHANGES; count++) {
    const routes = starts.flatMap((start) => easiestRoute(start, count, inquiry));
    if (routes.length > 0) return minBy(routes, effortOf);
  }
  return minBy(
    starts.map((start) => closestRoute(start, inquiry)),
    (route) => totalsAfter(route)[inquiry.key].known,
  );
}

/** Changes only what is in scope. Null when the day is not over, or not all here. */
export function findWayBack(inquiry: Inquiry): WayBack | null {
  const { dayEntries, dayTotals, goals, isWhole } = inquiry.breakdown;
  if (!isWhole || !isOverLimit(dayTotals, goals, inquiry.key)) return null;

  // Leaving out salt alters what every other change saves, so it gets a search of its own.
  const [remedies, unsalted] = [remediesFor(inquiry), saltRemedy(inquiry)];
  const starts = (unsalted.length > 0 ? [unsalted, []] : [[]]).flatMap((changes) =>
    startFrom(changes, remedies, inquiry),
  );
  const route = bestRoute(starts, inquiry);
  const changes =
    route?.steps.map(({ change }) => change).reduce(withChange, route.start.changes) ?? [];
  const preview = previewOf(dayEntries, changes);
  if (!preview.ok) return { changes: [], dayTotals, isEnough: false };
  const after = preview.value.dayTotals;
  return { changes, dayTotals: after, isEnough: !isOverLimit(after, goals, inquiry.key) };
}

/** Reaches into the day's other meals only where that is enough and this one is not. */
export function nearestWayBack(inquiry: Inquiry): WayBack | null {
  const { entries, dayEntries, goals } = inquiry.breakdown;
  const own = findWayBack(inquiry);
  if (!own || own.isEnough || entries.length === dayEntries.length) return own;
  const breakdown = buildBreakdown(dayEntries, goals, { kind: "day" });
  const wider = findWayBack({ ...inquiry, breakdown });
  return wider?.isEnough ? wider : own;
}
