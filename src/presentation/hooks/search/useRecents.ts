import { useMemo } from "react";
import { daysEnding } from "@/domain/diary/days";
import { type FoodAmount, RECENT_WINDOW_DAYS, recentFoods } from "@/domain/diary/recents";
import type { FoodLookup } from "@/domain/foods/loggable";
import { useDays } from "@/presentation/hooks/diary/useDiary";
import { useToday } from "@/presentation/state/calendar";

export function useRecents(lookup: FoodLookup): FoodAmount[] {
  const today = useToday();
  const { entriesByDay } = useDays(useMemo(() => daysEnding(today, RECENT_WINDOW_DAYS), [today]));
  return useMemo(() => recentFoods(entriesByDay.flat(), lookup), [entriesByDay, lookup]);
}
