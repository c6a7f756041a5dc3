import { useMemo } from "react";
import { daysEnding } from "@/domain/diary/days";
import { type Helping, RECENT_WINDOW_DAYS, recentHelpings } from "@/domain/diary/recents";
import type { Pantry } from "@/domain/foods/loggable";
import { useDays } from "@/presentation/hooks/diary/useDiary";
import { useToday } from "@/presentation/state/calendar";

export function useRecents(pantry: Pantry): Helping[] {
  const today = useToday();
  const { entriesByDay } = useDays(useMemo(() => daysEnding(today, RECENT_WINDOW_DAYS), [today]));
  return useMemo(() => recentHelpings(entriesByDay.flat(), pantry), [entriesByDay, pantry]);
}
