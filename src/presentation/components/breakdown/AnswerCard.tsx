import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { causeSentence, plainText, unknownsSentence } from "@/domain/breakdown/sentences";
import { goalProgress } from "@/domain/goals/goalProgress";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { STATUS_LOOK, StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { Announcement } from "@/presentation/components/ui/Announcement";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";
import { GoalRing } from "./GoalRing";
import { SentenceText } from "./SentenceText";

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 10, gap: 6 },
  figures: { columnGap: 14 },
});

/** `children` follow the cause: what would have worked instead. */
export function AnswerCard({
  breakdown,
  nutrient,
  children,
}: Explained & { children: ReactNode }): ReactNode {
  const { scope, entries, totals, dayTotals, goals } = breakdown;
  const total = totals[nutrient.key];
  const day = goalProgress(nutrient, dayTotals[nutrient.key], goals);
  const slot = scope.kind === "day" ? undefined : entries[0]?.mealSlot;
  const cause = causeSentence(breakdown, nutrient);
  const unknowns = unknownsSentence(breakdown);
  return (
    <Card testID="breakdown-summary" style={styles.card}>
      <View style={[layout.wrap, styles.figures]}>
        <GoalRing
          nutrient={nutrient}
          tally={total}
          goals={goals}
          color={slot ?? STATUS_LOOK[day.status].fill}
        />
        <View style={layout.shrink}>
          <AppText color="softInk">{nutrient.label}</AppText>
          <Amount nutrient={nutrient} tally={total} type="title" />
          <StatusLine status={day.status} text={unitsKept(`Day: ${day.balanceText}`)} />
        </View>
      </View>
      <SentenceText sentence={cause} />
      <Announcement
        text={`${nutrient.label} for the day: ${day.balanceText}. ${plainText(cause)}`}
      />
      {children}
      {unknowns ? (
        <View style={layout.row}>
          <Icon name="help-circle-outline" color="amber" size={20} />
          <Caption color="ink" style={layout.fill}>
            {unknowns}
          </Caption>
        </View>
      ) : null}
    </Card>
  );
}
