import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { summarySentence, unknownsSentence } from "@/domain/breakdown/sentences";
import { goalStatus } from "@/domain/nutrients/goalStatus";
import { atLeast, balanceText, goalPercentText } from "@/domain/nutrients/nutrientText";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { STATUS_LOOK, StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { Notice } from "@/presentation/components/ui/Notice";
import { layout } from "@/presentation/theme/layout";
import type { Explained } from "./explained";
import { GoalRing } from "./GoalRing";
import { SentenceText } from "./SentenceText";

const styles = StyleSheet.create({ figures: { columnGap: 16 } });

export function AnswerCard({ breakdown, nutrient }: Explained): ReactNode {
  const { scope, sources } = breakdown;
  const [total, day, goal] = [
    breakdown.totals[nutrient.key],
    breakdown.dayTotals[nutrient.key],
    breakdown.goals[nutrient.key],
  ];
  const percent = goalPercentText(total.known, goal);
  const dayStatus = goalStatus(day.known, goal);
  const slot = scope.kind === "day" ? undefined : sources[0]?.entry.mealSlot;
  const unknowns = unknownsSentence(sources, nutrient);
  return (
    <Card testID="breakdown-summary">
      <View style={[layout.wrap, styles.figures]}>
        <GoalRing
          share={total.known / goal}
          text={percent}
          spoken={`${atLeast(total)}${percent} of your ${nutrient.noun} goal`}
          color={slot ?? STATUS_LOOK[dayStatus].fill}
        />
        <View style={layout.shrink}>
          <AppText color="softInk">{nutrient.label}</AppText>
          <Amount nutrient={nutrient} tally={total} type="figure" />
          <StatusLine status={dayStatus} text={`Day: ${balanceText(nutrient, day, goal)}`} />
        </View>
      </View>
      <SentenceText aria-live="polite" sentence={summarySentence(breakdown, nutrient)} />
      {unknowns ? <Notice icon="help-circle-outline" text={unknowns} /> : null}
    </Card>
  );
}
