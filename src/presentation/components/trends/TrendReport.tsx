import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { daysEnding, dayTitle } from "@/domain/diary/days";
import { goalProgress } from "@/domain/goals/goalProgress";
import { goalsOn } from "@/domain/goals/goals";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { buildTrend, type Period, PERIOD_DAYS } from "@/domain/trends/trends";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { MissingEntriesNotice } from "@/presentation/components/sync/MissingEntriesNotice";
import { AppText } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { useDays } from "@/presentation/hooks/diary/useDiary";
import { useGoalHistory } from "@/presentation/hooks/goals/useGoals";
import { useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";
import { TrendChart } from "./TrendChart";

const Figure = ({ label, children }: { label: string; children: ReactNode }): ReactNode => (
  <View accessible style={layout.spread}>
    <AppText>{label}</AppText>
    {children}
  </View>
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
  const goalHistory = useGoalHistory();
  if (!isLoaded) return null;

  const diary = days.map((day, index) => ({ day, entries: entriesByDay[index] ?? [] }));
  const { points, average, daysOver, daysLogged } = buildTrend(diary, goalHistory, nutrient.key);
  if (!average) {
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
            <Amount nutrient={nutrient} tally={average} type="heading" />
          </Figure>
          <Figure label="Days over goal">
            <AppText type="heading">{daysOver}</AppText>
          </Figure>
          <Figure label="Days logged">
            <AppText type="heading">{daysLogged}</AppText>
          </Figure>
        </View>
        <TrendChart points={points} nutrient={nutrient} />
      </Card>
      <Card title="Day by day" testID="trend-days">
        {[...points].reverse().map(({ day, logged }) => {
          if (!logged) return null;
          const progress = goalProgress(nutrient, logged.total, goalsOn(goalHistory, day));
          return (
            <View key={day} accessible style={layout.spread}>
              <AppText type="label">{dayTitle(day, today)}</AppText>
              <StatusLine
                status={progress.status}
                text={`${progress.amountText}, ${progress.statusText}`}
              />
            </View>
          );
        })}
      </Card>
    </>
  );
}
