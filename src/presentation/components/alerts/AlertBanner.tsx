import { uniq } from "es-toolkit";
import { memo, type ReactNode, type RefObject } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import { type AlertSent, alertTitle } from "@/domain/alerts/alerts";
import { longDate } from "@/domain/diary/days";
import { NUTRIENTS } from "@/domain/nutrients/nutrientTable";
import { progressText } from "@/domain/nutrients/nutrientText";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import { Pinned } from "@/presentation/components/ui/Pinned";
import { useAlertsInView, useNewAlerts } from "@/presentation/hooks/alerts/useAlerts";
import { useDay } from "@/presentation/hooks/diary/useDiary";
import { useRoutes } from "@/presentation/navigation/routes";
import { useToday } from "@/presentation/state/calendar";
import { trySaving } from "@/presentation/state/message";
import { useNutrients } from "@/presentation/state/preferences";
import { currentAccount } from "@/presentation/state/session";
import { layout } from "@/presentation/theme/layout";

const styles = StyleSheet.create({ amount: { flexGrow: 1, flexBasis: "60%" } });

interface LineProps {
  alert: AlertSent;
  isNamed: boolean;
}

function AlertAmount({ alert: { date, nutrient: key }, isNamed }: LineProps): ReactNode {
  const today = useToday();
  const nutrient = useNutrients()[key];
  const { totals, goals, isLoaded } = useDay(date);
  const words = [
    date !== today && `${longDate(date, today)}:`,
    isNamed && nutrient.label,
    isLoaded && progressText(nutrient, totals[key], goals[key]),
  ];
  return (
    <Caption color="ink" style={styles.amount}>
      {words.filter(Boolean).join(" ")}
    </Caption>
  );
}

function AlertLine({ alert, isNamed }: LineProps): ReactNode {
  const navigation = useRoutes();
  const { date, nutrient } = alert;
  return (
    <View style={layout.spread}>
      <AlertAmount alert={alert} isNamed={isNamed} />
      <Button
        kind="link"
        label="See why"
        aria-label={isNamed ? `See why ${NUTRIENTS[nutrient].noun} is over` : "See why"}
        onPress={() => navigation.push("Breakdown", { date, scope: { kind: "day" }, nutrient })}
      />
    </View>
  );
}

const AlertBanner = memo(function AlertBanner({ alerts }: { alerts: AlertSent[] }): ReactNode {
  if (alerts.length === 0) return null;
  return (
    <Notice
      isError
      isHeadline
      testID="goal-alert"
      text={alertTitle(uniq(alerts.map(({ nutrient }) => NUTRIENTS[nutrient].noun)))}
      dismiss={{
        label: "Dismiss alert",
        onPress: () => void trySaving(currentAccount().alerts.dismiss()),
      }}
    >
      {alerts.map((alert) => (
        <AlertLine key={alert.id} alert={alert} isNamed={alerts.length > 1} />
      ))}
    </Notice>
  );
});

/** For Today, whose page starts with every alert. */
export function LeadingAlertBanner({
  scrollRef,
}: {
  scrollRef: RefObject<ScrollView | null>;
}): ReactNode {
  return <AlertBanner alerts={useAlertsInView(scrollRef)} />;
}

/** For screens other than Today: pins the alerts raised while this screen is in front. */
export function NewAlertBanner(): ReactNode {
  const alerts = useNewAlerts();
  return (
    alerts.length > 0 && (
      <Pinned>
        <AlertBanner alerts={alerts} />
      </Pinned>
    )
  );
}
