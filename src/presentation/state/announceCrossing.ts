import { AccessibilityInfo } from "react-native";
import type { Crossing } from "@/data/alerts/alertTracker";
import { localNotifier } from "@/data/notifications/localNotifier";
import { alertTitle } from "@/domain/alerts/alerts";
import { dayOf, longDate } from "@/domain/diary/days";
import { NUTRIENTS_SHOWN_IN } from "@/domain/nutrients/nutrientTable";
import { progressText } from "@/domain/nutrients/nutrientText";
import { buzz } from "@/presentation/utils/haptics";
import { usePreferences } from "./preferences";

/** Everything an alert does besides its banner. */
export async function announceCrossing({ day, nutrients, totals, goals }: Crossing): Promise<void> {
  const { mineralUnit, notifies } = usePreferences.getState();
  const crossed = nutrients.map((key) => NUTRIENTS_SHOWN_IN[mineralUnit][key]);
  const today = dayOf(new Date());
  const title = alertTitle(crossed.map(({ noun }) => noun));
  const amounts = crossed.map(
    (nutrient) =>
      `${nutrient.label}: ${progressText(nutrient, totals[nutrient.key], goals[nutrient.key])}`,
  );
  const body = [...(day === today ? [] : [longDate(day, today)]), ...amounts].join(". ");

  buzz("Warning");
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  // Permission is asked here, with the first banner on screen to show what it is for.
  if (notifies && (await localNotifier.ask()) === "granted") await localNotifier.show(title, body);
}
