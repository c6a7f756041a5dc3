import { create } from "zustand";
import { now } from "@/core/clock";
import { type Day, dayOf } from "@/domain/diary/days";
import type { Placement } from "@/domain/diary/entry";
import { type MealSlot, slotAt } from "@/domain/diary/mealSlots";
import { dismissMessage } from "./message";

interface Calendar {
  today: Day;
  slotByClock: MealSlot;
  /** What the user picked in place of the clock's day and meal. */
  chosenDay: Day | null;
  chosenSlot: MealSlot | null;
}

const NO_CHOICE = { chosenDay: null, chosenSlot: null };

function readClock(): Pick<Calendar, "today" | "slotByClock"> {
  const moment = now();
  return { today: dayOf(moment), slotByClock: slotAt(moment) };
}

const useCalendar = create<Calendar>(() => ({ ...readClock(), ...NO_CHOICE }));

const shownDayOf = ({ chosenDay, today }: Calendar): Day => chosenDay ?? today;
const slotOf = ({ chosenSlot, slotByClock }: Calendar): MealSlot => chosenSlot ?? slotByClock;

export const useToday = (): Day => useCalendar(({ today }) => today);

/** The day that Today shows, which is also the day to log to. */
export const useShownDay = (): Day => useCalendar(shownDayOf);

/** For drawing. An action asks `placementNow`. */
export const usePlacement = (): Placement => ({
  date: useShownDay(),
  mealSlot: useCalendar(slotOf),
});

// A message is about the day that it was shown on.
useCalendar.subscribe((calendar, before) => {
  if (shownDayOf(calendar) !== shownDayOf(before)) dismissMessage();
});

export function followClock(): void {
  const [{ today, slotByClock }, clock] = [useCalendar.getState(), readClock()];
  if (clock.today !== today) useCalendar.setState({ ...clock, ...NO_CHOICE });
  else if (clock.slotByClock !== slotByClock) useCalendar.setState(clock);
}

/** Reads the clock afresh: the app may have slept since it last drew. */
export function placementNow(): Placement {
  followClock();
  const calendar = useCalendar.getState();
  return { date: shownDayOf(calendar), mealSlot: slotOf(calendar) };
}

export function chooseDay(day: Day): void {
  followClock();
  useCalendar.setState({ chosenDay: day });
}

/** Null leaves the meal to the clock. */
export function chooseSlot(slot: MealSlot | null): void {
  followClock();
  useCalendar.setState({ chosenSlot: slot });
}

export const returnToNow = (): void => useCalendar.setState({ ...readClock(), ...NO_CHOICE });
