import { now } from "@/core/clock";
import type { Preferences } from "@/data/account/preferences";
import type { Crossing } from "@/data/alerts/alertTracker";
import { localNotifier } from "@/data/notifications/localNotifier";
import { alertTitle, WITH_PLANNED_FOOD } from "@/domain/alerts/alerts";
import { dayOf, longDate } from "@/domain/diary/days";
import { goalProgress } from "@/domain/goals/goalProgress";
import { nutrientsShownIn } from "@/domain/nutrients/nutrientTable";
import { announce } from "@/presentation/utils/announce";
import { buzz } from "@/presentation/utils/haptics";

/** Everything an alert does besides its banner. */
export async function announceCrossing(
  { day, nutrients, totals, goals, wasPlanned }: Crossing,
  { notifies, ...units }: Preferences,
): Promise<void> {
  const crossed = nutrients.map((key) => nutrientsShownIn(units)[key]);
  const today = dayOf(now());
  const title = alertTitle(crossed.map(({ noun }) => noun));
  const amounts = crossed.map(
    (nutrient) =>
      `${nutrient.label}: ${goalProgress(nutrient, totals[nutrient.key], goals).amountText}`,
  );
  const body =
    [...(day === today ? [] : [longDate(day, today)]), ...amounts].join(". ") +
    (wasPlanned ? ` ${WITH_PLANNED_FOOD}` : "");

  buzz("Warning");
  announce(`${title}. ${body}`);
  // Permission is asked here, with the first banner on screen to show what it is for.
  if (notifies && (await localNotifier.ask()) === "granted") await localNotifier.show(title, body);
}
