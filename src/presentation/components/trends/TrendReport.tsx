import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { daysEnding } from "@/domain/diary/days";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { buildTrend, type Period, PERIOD_DAYS } from "@/domain/trends/trends";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { MissingEntriesNotice } from "@/presentation/components/sync/MissingEntriesNotice";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { useDays, useWholeDays } from "@/presentation/hooks/diary/useDiary";
import { useGoalHistory } from "@/presentation/hooks/goals/useGoals";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";
import { TrendChart } from "./TrendChart";
import { TrendDays } from "./TrendDays";

const Figure = ({ label, children }: { label: string; children: ReactNode }): ReactNode => (
  <View accessible style={layout.spread}>
    <AppText>{label}</AppText>
    {children}
  </View>
);

const Count = ({ label, days }: { label: string; days: number | null }): ReactNode =>
  days !== null && (
    <Figure label={label}>
      <AppText type="heading">{days}</AppText>
    </Figure>
  );

export function TrendReport({
  period,
  nutrient,
}: {
  period: Period;
  nutrient: Nutrient;
}): ReactNode {
  const today = useToday();
  const days = useMemo(() => daysEnding(today, PERIOD_DAYS[period]), [today, period]);
  const { entriesByDay, isLoaded, isWhole } = useDays(days);
  const wholeDays = useWholeDays(days);
  const goalHistory = useGoalHistory();
  if (!isLoaded) return null;

  const diary = days.map((day, index) => ({
    day,
    entries: entriesByDay[index] ?? [],
    isWhole: wholeDays.includes(day),
  }));
  const { points, average, daysOver, daysReached, daysLogged } = buildTrend(
    diary,
    goalHistory,
    nutrient.key,
  );
  if (daysLogged === 0) {
    return isWhole ? (
      <EmptyCard
        icon="chart-line"
        title="No days logged"
        hint="Log food on Today and each day's total shows here."
      />
    ) : (
      <MissingEntriesNotice days={days} />
    );
  }
  return (
    <>
      <MissingEntriesNotice days={days} />
      <Card title={`${nutrient.label}, last ${days.length} days`} testID="trend-summary">
        <View style={layout.tightStack}>
          <Figure label="Daily average">
            {average ? (
              <Amount nutrient={nutrient} tally={average} type="heading" />
            ) : (
              <Caption>No finished day yet</Caption>
            )}
          </Figure>
          <Count label="Days over goal" days={daysOver} />
          <Count label="Days reached" days={daysReached} />
          <Count label="Days logged" days={daysLogged} />
          {average && points.at(-1)?.logged && <Caption>The average leaves out today.</Caption>}
        </View>
        <TrendChart points={points} nutrient={nutrient} />
      </Card>
      <TrendDays points={points} nutrient={nutrient} today={today} />
    </>
  );
}
