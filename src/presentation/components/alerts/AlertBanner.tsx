import { type RouteProp, useIsFocused, useRoute } from "@react-navigation/native";
import { groupBy, uniq } from "es-toolkit";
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
import { unitsKept } from "@/presentation/components/ui/unitsKept";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { type BannerAlert, useAlerts } from "@/presentation/hooks/alerts/useAlerts";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useRevealNew } from "@/presentation/hooks/ui/useRevealNew";
import { type Routes, useRoutes } from "@/presentation/navigation/routes";
import { dismissAlerts } from "@/presentation/state/accountActions";
import { useShownDay, useToday } from "@/presentation/state/calendar";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({ amounts: { flexGrow: 1, flexBasis: "60%", paddingBottom: 8 } });

interface Wording {
  pageDay: Day;
  /** The title does not say which nutrient a line is about. */
  isNamed: boolean;
}

function AlertLine({
  alert: { date, nutrient: key, wasPlanned },
  pageDay,
  isNamed,
}: Wording & { alert: BannerAlert }): ReactNode {
  const [today, nutrient] = [useToday(), useNutrients()[key]];
  const { totals, goals, isLoaded } = useDay(date);
  const words = [
    (date !== today || date !== pageDay) && `${longDate(date, today)}:`,
    isNamed && nutrient.label,
    isLoaded && goalProgress(nutrient, totals[key], goals).amountText,
    wasPlanned && WITH_PLANNED_FOOD,
  ];
  return <Caption color="ink">{unitsKept(words.filter(Boolean).join(" "))}</Caption>;
}

/** One link serves a day's alerts: a link each would push the page out of view. */
function DayAlerts({
  date,
  alerts,
  ...wording
}: Wording & { date: Day; alerts: BannerAlert[] }): ReactNode {
  const [navigation, today] = [useRoutes(), useToday()];
  const nutrient = alerts.length === 1 ? alerts[0]?.nutrient : undefined;
  return (
    <View style={layout.spread}>
      <View style={styles.amounts}>
        {alerts.map((alert) => (
          <AlertLine key={alert.id} alert={alert} {...wording} />
        ))}
      </View>
      <Button
        kind="link"
        label="See why"
        aria-label={date === today ? "See why" : `See why, ${longDate(date, today)}`}
        onPress={() => navigation.push("Breakdown", { date, scope: { kind: "day" }, nutrient })}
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
      {Object.entries(groupBy(alerts, ({ date }) => date)).map(([date, ofDay]) => (
        <DayAlerts
          key={date}
          date={date}
          alerts={ofDay}
          pageDay={pageDay}
          isNamed={alerts.length > 1}
        />
      ))}
    </Notice>
  );
}
