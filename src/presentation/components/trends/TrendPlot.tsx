import type { ReactNode } from "react";
import Svg, { Line, Path, Rect } from "react-native-svg";
import type { GoalStatus } from "@/domain/nutrients/goalStatus";
import type { NutrientKey } from "@/domain/nutrients/nutrientTable";
import { isComplete } from "@/domain/nutrients/tally";
import type { Axis } from "@/domain/trends/axis";
import type { TrendPoint } from "@/domain/trends/trends";
import { STATUS_LOOK } from "@/presentation/components/nutrients/StatusLine";
import type { IconName } from "@/presentation/components/ui/Icon";
import { useColors } from "@/presentation/theme/theme";

interface Props {
  points: TrendPoint[];
  nutrientKey: NutrientKey;
  axis: Axis;
  width: number;
  height: number;
  yOf(amount: number): number;
}

/** Each status has its own shape, drawn around the point. */
export const MARKS: Record<GoalStatus, { icon: IconName; path: string }> = {
  within: { icon: "circle", path: "m-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0" },
  near: { icon: "triangle", path: "m0 -5l5 9h-10z" },
  over: { icon: "square", path: "m-4 -4h8v8h-8z" },
  toGo: { icon: "triangle-down", path: "m0 5l5 -9h-10z" },
  reached: { icon: "rhombus", path: "m0 -5l5 5l-5 5l-5 -5z" },
};

/** So that the first and last marks of a month are drawn whole. */
const SIDE = 4;

export function TrendPlot({ points, nutrientKey, axis, width, height, yOf }: Props): ReactNode {
  const colors = useColors();
  const step = (width - 2 * SIDE) / points.length;
  const xOf = (index: number): number => SIDE + index * step;
  const placeOf = (index: number, amount: number): string => `${xOf(index + 0.5)} ${yOf(amount)}`;
  const goalLine = points.map(
    ({ goals }, index) =>
      `${index === 0 ? "M" : "L"}${xOf(index)} ${yOf(goals[nutrientKey])}h${step}`,
  );
  // Joined to the line, an unfinished day would look like a fall.
  const totalLine = points.map(({ logged, isToday }, index) =>
    logged && !isToday
      ? `${points[index - 1]?.logged ? "L" : "M"}${placeOf(index, logged.total.known)}`
      : "",
  );

  return (
    <Svg width={width} height={height}>
      <Rect x={xOf(points.length - 1)} width={step} height={height} rx={4} fill={colors.page} />
      {axis.labels.map(
        ({ amount, isGoal }) =>
          !isGoal && (
            <Line key={amount} x2={width} y1={yOf(amount)} y2={yOf(amount)} stroke={colors.line} />
          ),
      )}
      <Line x2={width} y1={yOf(0)} y2={yOf(0)} stroke={colors.outline} />
      <Path
        testID="goal-line"
        d={goalLine.join("")}
        fill="none"
        stroke={colors.ink}
        strokeWidth={1.5}
        strokeDasharray={[6, 4]}
      />
      <Path
        testID="total-line"
        d={totalLine.join("")}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2}
      />
      {points.map(({ day, logged }, index) => {
        if (!logged) return null;
        const color = colors[STATUS_LOOK[logged.status].fill];
        return (
          <Path
            key={day}
            d={`M${placeOf(index, logged.total.known)}${MARKS[logged.status].path}`}
            stroke={color}
            strokeWidth={2}
            fill={isComplete(logged.total) ? color : colors.card}
          />
        );
      })}
    </Svg>
  );
}
