import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { shortDate } from "@/domain/diary/days";
import type { GoalStatus } from "@/domain/nutrients/goalStatus";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { amountText } from "@/domain/nutrients/nutrientText";
import { isComplete } from "@/domain/nutrients/tally";
import type { TrendPoint } from "@/domain/trends/trends";
import { STATUS_LOOK } from "@/presentation/components/nutrients/StatusLine";
import { Caption } from "@/presentation/components/ui/AppText";
import { Legend } from "@/presentation/components/ui/Legend";
import { layout } from "@/presentation/theme/layout";
import { useColors } from "@/presentation/theme/theme";

const WIDTH = 320;
const HEIGHT = 190;
const MARGIN = 8;
/** Each status has its own shape, drawn around the point. */
const MARKS: Record<GoalStatus, { icon: "circle" | "triangle" | "square"; path: string }> = {
  within: { icon: "circle", path: "m-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0" },
  near: { icon: "triangle", path: "m0 -5l5 9h-10z" },
  over: { icon: "square", path: "m-4 -4h8v8h-8z" },
};

const styles = StyleSheet.create({ plot: { aspectRatio: WIDTH / HEIGHT } });

export function TrendChart({
  points,
  nutrient,
}: {
  points: TrendPoint[];
  nutrient: Nutrient;
}): ReactNode {
  const colors = useColors();
  const highest = Math.max(
    ...points.flatMap(({ goal, logged }) => [goal, logged?.total.known ?? 0]),
  );
  const step = WIDTH / points.length;
  const yOf = (amount: number): number =>
    HEIGHT - MARGIN - (amount / highest) * (HEIGHT - 2 * MARGIN);
  const placeOf = (index: number, amount: number): string =>
    `${(index + 0.5) * step} ${yOf(amount)}`;
  const goalLine = points.map(
    ({ goal }, index) => `${index === 0 ? "M" : "L"}${index * step} ${yOf(goal)}h${step}`,
  );
  const totalLine = points.map(({ logged }, index) =>
    logged ? `${points[index - 1]?.logged ? "L" : "M"}${placeOf(index, logged.total.known)}` : "",
  );
  const dates = points.map(({ day }) => shortDate(day));

  return (
    <View style={layout.tightStack}>
      <Caption>{`Scale: 0 to ${amountText(nutrient, highest)}`}</Caption>
      <View
        accessible
        role="img"
        aria-label={`Chart of daily ${nutrient.noun} from ${dates[0]} to ${dates.at(-1)}. Each day is listed below.`}
        style={styles.plot}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[0, highest / 2, highest].map((amount) => (
            <Line
              key={amount}
              x2={WIDTH}
              y1={yOf(amount)}
              y2={yOf(amount)}
              stroke={amount === 0 ? colors.outline : colors.line}
            />
          ))}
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
      </View>
      <View style={layout.spread}>
        <Caption>{dates[0]}</Caption>
        <Caption>{dates.at(-1)}</Caption>
      </View>
      <Legend
        items={[
          { icon: "dots-horizontal", color: "ink", text: "Goal" },
          ...(["within", "near", "over"] as const).map((status) => ({
            icon: MARKS[status].icon,
            color: STATUS_LOOK[status].fill,
            text: STATUS_LOOK[status].words,
          })),
          { icon: "circle-outline", color: "ink", text: "Hollow: some values not listed" },
        ]}
      />
    </View>
  );
}
