import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Day, dayTitle } from "@/domain/diary/days";
import { goalProgress } from "@/domain/goals/goalProgress";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import type { TrendPoint } from "@/domain/trends/trends";
import { StatusLine } from "@/presentation/components/nutrients/StatusLine";
import { AppText } from "@/presentation/components/ui/AppText";
import { Card, useSurfaces } from "@/presentation/components/ui/Card";
import { Icon } from "@/presentation/components/ui/Icon";
import { Tap } from "@/presentation/components/ui/Tap";
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useRoutes } from "@/presentation/navigation/routes";
import { layout } from "@/presentation/theme/layout";

interface Props {
  points: TrendPoint[];
  nutrient: Nutrient;
  today: Day;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  day: { ...layout.row, paddingBottom: 10 },
});

/** The logged days, newest first. Each opens its breakdown. */
export function TrendDays({ points, nutrient, today }: Props): ReactNode {
  const [navigation, surfaces] = [useRoutes(), useSurfaces()];
  return (
    <Card title="Day by day" testID="trend-days" style={styles.card}>
      <View>
        {[...points].reverse().map(({ day, goals, isToday, logged }) => {
          if (!logged) return null;
          const { status, amountText, statusText } = goalProgress(nutrient, logged.total, goals);
          const title = dayTitle(day, today) + (isToday ? " so far" : "");
          const figures = `${amountText}, ${statusText.toLowerCase()}`;
          return (
            <Tap
              key={day}
              aria-label={`${title}: ${figures}`}
              accessibilityHint="Shows where it came from"
              style={[surfaces.ruled, styles.day]}
              onPress={() =>
                navigation.navigate("Breakdown", {
                  date: day,
                  scope: { kind: "day" },
                  nutrient: nutrient.key,
                })
              }
            >
              <View style={layout.fill}>
                <AppText type="label">{title}</AppText>
                <StatusLine status={status} text={unitsKept(figures)} />
              </View>
              <Icon name="chevron-right" color="softInk" />
            </Tap>
          );
        })}
      </View>
    </Card>
  );
}
