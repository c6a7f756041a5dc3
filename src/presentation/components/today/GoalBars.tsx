import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Day } from "@/domain/diary/days";
import { goalPercent, goalStatus } from "@/domain/nutrients/goalStatus";
import { type Nutrient, NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import {
  balanceText,
  goalPercentText,
  goalText,
  progressText,
  statusText,
} from "@/domain/nutrients/nutrientText";
import type { Tally } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { STATUS_LOOK, StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { NotArrivedNotice } from "@/presentation/components/sync/StorageNotices";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Bar } from "@/presentation/components/ui/Bar";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { Tap } from "@/presentation/components/ui/Tap";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useRoutes } from "@/presentation/navigation/routes";
import { useNutrients } from "@/presentation/state/preferences";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  bar: { ...layout.spread, rowGap: 4 },
  amount: { width: "100%" },
});

const GoalBar = memo(function GoalBar({
  date,
  nutrient,
  goal,
  ...tally
}: Tally & { date: Day; nutrient: Nutrient; goal: number }): ReactNode {
  const navigation = useRoutes();
  const status = goalStatus(tally.known, goal);
  const percent = goalPercentText(tally.known, goal);
  const balance = balanceText(nutrient, tally, goal);
  const spoken = `${progressText(nutrient, tally, goal)}, ${percent}, ${statusText(tally, goal)}, ${balance}`;
  return (
    <Tap
      aria-label={`${nutrient.label}: ${spoken}`}
      accessibilityHint="Shows where it came from"
      style={[useSurfaces().smallCard, useCellStyle({ columns: 2, cellWidth: 134 })]}
      onPress={() =>
        navigation.navigate("Breakdown", { date, scope: { kind: "day" }, nutrient: nutrient.key })
      }
    >
      <View
        role="progressbar"
        aria-label={nutrient.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.min(100, goalPercent(tally.known, goal))}
        aria-valuetext={spoken}
        style={styles.bar}
      >
        <AppText type="label">{nutrient.label}</AppText>
        <Caption>{percent}</Caption>
        <Amount
          style={styles.amount}
          nutrient={nutrient}
          tally={tally}
          type="heading"
          suffix={`/ ${goalText(nutrient, goal)}`}
        />
        <Bar share={tally.known / goal} color={STATUS_LOOK[status].fill} />
        <StatusLine status={status} text={status === "near" ? `Near: ${balance}` : balance} />
      </View>
    </Tap>
  );
});

export function GoalBars({ date }: { date: Day }): ReactNode {
  const nutrients = useNutrients();
  const { totals, goals, isLoaded, hasArrived } = useDay(date);
  return (
    <>
      {!hasArrived && <NotArrivedNotice />}
      {isLoaded && (
        <View style={layout.grid}>
          {NUTRIENT_KEYS.map((key) => (
            <GoalBar
              key={key}
              date={date}
              nutrient={nutrients[key]}
              goal={goals[key]}
              known={totals[key].known}
              coverage={hasArrived ? totals[key].coverage : "partial"}
            />
          ))}
        </View>
      )}
    </>
  );
}
