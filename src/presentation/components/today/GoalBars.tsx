import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Day } from "@/domain/diary/days";
import { goalProgress } from "@/domain/goals/goalProgress";
import type { Goals } from "@/domain/goals/goals";
import { type Nutrient, NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import { goalText } from "@/domain/nutrients/nutrientText";
import type { Tally } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { STATUS_LOOK, StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { MissingEntriesNotice } from "@/presentation/components/sync/MissingEntriesNotice";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Bar } from "@/presentation/components/ui/Bar";
import { useSurfaces } from "@/presentation/components/ui/Card";
import { useCellStyle } from "@/presentation/components/ui/Grid";
import { Notice } from "@/presentation/components/ui/Notice";
import { Tap } from "@/presentation/components/ui/Tap";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useAreGoalsInDoubt } from "@/presentation/hooks/goals/useGoals";
import { useRoutes } from "@/presentation/navigation/routes";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({
  bar: { ...layout.spread, rowGap: 4 },
  amount: { width: "100%" },
});

interface RowProps extends Tally {
  date: Day;
  nutrient: Nutrient;
  goals: Goals;
}

const GoalRow = memo(function GoalRow({ date, nutrient, goals, ...tally }: RowProps): ReactNode {
  const navigation = useRoutes();
  const progress = goalProgress(nutrient, tally, goals);
  const { status, spoken } = progress;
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
        aria-valuenow={Math.min(100, progress.percent)}
        aria-valuetext={spoken}
        style={styles.bar}
      >
        <AppText type="label">{nutrient.label}</AppText>
        <Caption>{progress.percentText}</Caption>
        <Amount
          style={styles.amount}
          nutrient={nutrient}
          tally={tally}
          type="heading"
          suffix={`/ ${goalText(nutrient, goals[nutrient.key])}`}
        />
        <Bar share={progress.share} color={STATUS_LOOK[status].fill} />
        <StatusLine
          status={status}
          text={(status === "near" ? "Near: " : "") + progress.balanceText}
        />
      </View>
    </Tap>
  );
});

export function GoalBars({ date }: { date: Day }): ReactNode {
  const nutrients = useNutrients();
  const { totals, goals, isLoaded } = useDay(date);
  return (
    <>
      <MissingEntriesNotice days={[date]} />
      {useAreGoalsInDoubt(date) && (
        <Notice isError text="Your latest goals could not be read. Check them in Settings." />
      )}
      {isLoaded && (
        <View style={layout.grid}>
          {NUTRIENT_KEYS.map((key) => (
            <GoalRow
              key={key}
              date={date}
              nutrient={nutrients[key]}
              goals={goals}
              {...totals[key]}
            />
          ))}
        </View>
      )}
    </>
  );
}
