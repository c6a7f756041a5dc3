import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shortDate } from "@/domain/diary/days";
import type { GoalStatus } from "@/domain/nutrients/goalStatus";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { goalText } from "@/domain/nutrients/nutrientText";
import { isComplete } from "@/domain/nutrients/tally";
import { axisFor } from "@/domain/trends/axis";
import type { TrendPoint } from "@/domain/trends/trends";
import { STATUS_LOOK } from "@/presentation/components/nutrients/StatusLine";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Legend } from "@/presentation/components/ui/Legend";
import { layout } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";
import { MARKS, TrendPlot } from "./TrendPlot";

interface Props {
  points: TrendPoint[];
  nutrient: Nutrient;
}

const LABEL_HEIGHT = 21;
/** The plot grows with its numbers, though less. */
const HEIGHT = { fixed: 130, inLabels: 3.5 };

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 6 },
  label: { justifyContent: "center" },
  atEnd: { flexGrow: 1, textAlign: "right" },
});

/** Explains only what the chart holds. */
function ChartKey({ points, nutrient }: Props): ReactNode {
  const logged = points.flatMap((point) => point.logged ?? []);
  const goals = points
    .map((point) => goalText(nutrient, point.goals[nutrient.key]))
    .filter((text, index, all) => text !== all[index - 1]);
  const statuses = (Object.keys(MARKS) as GoalStatus[]).filter((status) =>
    logged.some((day) => day.status === status),
  );
  return (
    <Legend
      items={compact([
        { icon: "dots-horizontal", color: "ink", text: `Goal: ${goals.join(", then ")}` },
        ...statuses.map((status) => ({
          icon: MARKS[status].icon,
          color: STATUS_LOOK[status].fill,
          text: STATUS_LOOK[status].words,
        })),
        logged.some(({ total }) => !isComplete(total)) && {
          icon: "circle-outline",
          color: "ink",
          text: "Hollow: some values not listed",
        },
      ])}
    />
  );
}

export function TrendChart({ points, nutrient }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const labelHeight = LABEL_HEIGHT * useTextScale();
  const height = HEIGHT.fixed + HEIGHT.inLabels * labelHeight;
  const axis = axisFor(points, nutrient, labelHeight / (height - labelHeight));
  const yOf = (amount: number): number =>
    labelHeight / 2 + (1 - amount / axis.top) * (height - labelHeight);
  const [firstDate] = points.map(({ day }) => shortDate(day));

  return (
    <View style={layout.tightStack}>
      <Caption style={styles.atEnd}>{`${nutrient.unit} a day`}</Caption>
      <View
        accessible
        role="img"
        aria-label={`Chart of daily ${nutrient.noun} from ${firstDate} to today. Each day is listed below.`}
        style={styles.chart}
      >
        <View
          style={[layout.fill, { height }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <TrendPlot {...{ points, axis, width, height, yOf }} nutrientKey={nutrient.key} />
          )}
        </View>
        {/* Plain text rather than the drawing's own, so that it follows the user's text size. */}
        <View testID="trend-axis">
          {axis.labels.map(({ amount, text, isGoal }, index) => {
            const above = axis.labels[index - 1];
            const start = above ? yOf(above.amount) + labelHeight : labelHeight / 2;
            return (
              <View
                key={amount}
                style={[styles.label, { minHeight: labelHeight, marginTop: yOf(amount) - start }]}
              >
                {isGoal ? <AppText type="label">{text}</AppText> : <Caption>{text}</Caption>}
              </View>
            );
          })}
        </View>
      </View>
      <View style={layout.spread}>
        <Caption>{firstDate}</Caption>
        <Caption style={styles.atEnd}>Today so far</Caption>
      </View>
      <ChartKey points={points} nutrient={nutrient} />
    </View>
  );
}
