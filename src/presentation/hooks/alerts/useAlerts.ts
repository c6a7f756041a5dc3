import { useFocusEffect } from "@react-navigation/native";
import { difference } from "es-toolkit";
import { type RefObject, useCallback, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import type { AlertSent } from "@/domain/alerts/alerts";
import { currentAccount, useAccount } from "@/presentation/state/session";

const useAlerts = (): AlertSent[] => useAccount(({ alerts }) => alerts.banner);

/** The alerts raised since this screen came to the front. */
export function useNewAlerts(): AlertSent[] {
  const alerts = useAlerts();
  const [earlier, setEarlier] = useState(alerts);
  useFocusEffect(useCallback(() => setEarlier(currentAccount().alerts.banner), []));
  return difference(alerts, earlier);
}

/** For a page that starts with the banner: scrolls up to each new alert. */
export function useAlertsInView(scrollRef: RefObject<ScrollView | null>): AlertSent[] {
  const alerts = useAlerts();
  const seen = useRef(alerts);
  useFocusEffect(
    useCallback(() => {
      if (difference(alerts, seen.current).length > 0)
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      seen.current = alerts;
    }, [alerts, scrollRef]),
  );
  return alerts;
}
