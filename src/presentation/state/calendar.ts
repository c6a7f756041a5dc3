import { create } from "zustand";
import { type Day, dayOf } from "@/domain/diary/days";
import { session } from "./session";

export const useCalendar = create<{ today: Day; shownDay: Day }>(() => {
  const today = dayOf(new Date());
  return { today, shownDay: today };
});

export const useToday = (): Day => useCalendar(({ today }) => today);

export const shownDay = (): Day => useCalendar.getState().shownDay;

export function showDay(day: Day): void {
  if (day !== shownDay()) useCalendar.setState({ shownDay: day });
  const { account } = session();
  if (!account) return;
  account.sync.shownDay = day;
  if (!account.store.hasArrived(day)) void account.sync.run();
}

/** A user who is on today moves with it, at midnight or into another time zone. */
export function followClock(): void {
  const { today } = useCalendar.getState();
  const now = dayOf(new Date());
  if (now === today) return;
  useCalendar.setState({ today: now });
  if (shownDay() === today) showDay(now);
}
