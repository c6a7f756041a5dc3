import { debounce } from "es-toolkit";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Day } from "@/domain/diary/days";
import { trySaving } from "./message";
import { currentAccount, syncNow } from "./session";

/** Lets the screen repaint first, and sends a burst of taps together. */
const SYNC_DELAY_MS = 250;

export const syncSoon = debounce(() => void syncNow(), SYNC_DELAY_MS);

export function reviewAlerts(day: Day): void {
  // The banner is up before anything is written, and the next review repeats a failed write.
  currentAccount().alerts.review(day).then(syncSoon, syncSoon);
}

/** Writes a change to the phone, then checks alerts and syncs behind the screen. False if it was not saved. */
export async function commit(
  change: (store: DeviceStore) => Promise<unknown>,
  affectedDay?: Day,
): Promise<boolean> {
  if (!(await trySaving(change(currentAccount().store)))) return false;
  if (affectedDay) reviewAlerts(affectedDay);
  else syncSoon();
  return true;
}
