import type { ReactNode } from "react";
import { View } from "react-native";
import type { Day } from "@/domain/diary/days";
import { goalImpact } from "@/domain/goals/goalProgress";
import { NUTRIENT_KEYS } from "@/domain/nutrients/nutrientTable";
import type { Totals } from "@/domain/nutrients/tally";
import { Amount } from "@/presentation/components/nutrients/Amount";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { MissingEntriesNotice } from "@/presentation/components/sync/MissingEntriesNotice";
import { AppText } from "@/presentation/components/ui/AppText";
import { Card } from "@/presentation/components/ui/Card";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { layout } from "@/presentation/theme/layout";

/** An amount's six nutrients, each against what the day has left. */
export function ImpactCard({
  title,
  amounts,
  date,
}: {
  title: string;
  amounts: Totals;
  date: Day;
}): ReactNode {
  const nutrients = useNutrients();
  const { totals: eaten, goals } = useDay(date);
  return (
    <Card title={title} testID="impact-table">
      <MissingEntriesNotice days={[date]} />
      {NUTRIENT_KEYS.map((key) => (
        <View key={key} accessible>
          <View style={layout.spread}>
            <AppText type="label">{nutrients[key].label}</AppText>
            <Amount nutrient={nutrients[key]} tally={amounts[key]} type="heading" />
          </View>
          <StatusLine {...goalImpact(nutrients[key], amounts[key], eaten[key], goals)} />
        </View>
      ))}
    </Card>
  );
}
