import { type RouteProp, useIsFocused, useRoute } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { alertTitle, WITH_PLANNED_FOOD } from "@/domain/alerts/alerts";
import { type Day, longDate } from "@/domain/diary/days";
import { goalProgress } from "@/domain/goals/goalProgress";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import type { BannerProps } from "@/presentation/components/ui/Screen";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { type BannerAlert, useAlerts } from "@/presentation/hooks/alerts/useAlerts";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useRevealNew } from "@/presentation/hooks/ui/useRevealNew";
import { type Routes, useRoutes } from "@/presentation/navigation/routes";
import { dismissAlerts } from "@/presentation/state/accountActions";
import { useShownDay, useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({ amount: { flexGrow: 1, flexBasis: "60%" } });

function AlertLine({
  alert: { date, nutrient: key, wasPlanned },
  pageDay,
  isNamed,
}: {
  alert: BannerAlert;
  pageDay: Day;
  isNamed: boolean;
}): ReactNode {
  const [navigation, today, nutrient] = [useRoutes(), useToday(), useNutrients()[key]];
  const { totals, goals, isLoaded } = useDay(date);
  const words = [
    (date !== today || date !== pageDay) && `${longDate(date, today)}:`,
    isNamed && nutrient.label,
    isLoaded && goalProgress(nutrient, totals[key], goals).amountText,
    wasPlanned && WITH_PLANNED_FOOD,
  ];
  return (
    <View style={layout.spread}>
      <Caption color="ink" style={styles.amount}>
        {words.filter(Boolean).join(" ")}
      </Caption>
      <Button
        kind="link"
        label="See why"
        aria-label={isNamed ? `See why ${nutrient.noun} is over` : "See why"}
        onPress={() =>
          navigation.push("Breakdown", { date, scope: { kind: "day" }, nutrient: key })
        }
      />
    </View>
  );
}

/** Leads the page of whichever screen is open, and brings itself into view for each new alert. */
export function AlertBanner({ reveal }: BannerProps): ReactNode {
  const [all, isFocused, shownDay] = [useAlerts(), useIsFocused(), useShownDay()];
  const { name, params } = useRoute<RouteProp<Routes>>();
  const pageDay = params && "date" in params ? params.date : shownDay;

  // A day's breakdown is the answer to the alerts that it had, which would only push that answer down.
  const [atOpening] = useState(all);
  const alerts = all.filter(
    (alert) => !(name === "Breakdown" && alert.date === pageDay && atOpening.includes(alert)),
  );

  useRevealNew(all, reveal);

  if (!isFocused || alerts.length === 0) return null;
  return (
    <Notice
      isError
      isHeadline
      isSilent
      testID="goal-alert"
      text={alertTitle(uniq(alerts.map(({ nutrient }) => NUTRIENTS[nutrient].noun)))}
      dismiss={{ label: "Dismiss alert", onPress: dismissAlerts }}
    >
      {alerts.map((alert) => (
        <AlertLine key={alert.id} alert={alert} pageDay={pageDay} isNamed={alerts.length > 1} />
      ))}
    </Notice>
  );
}
