import type { Placement } from "@/domain/diary/entry";
import type { Helping } from "@/domain/diary/recents";
import { absorbSecondTap } from "@/presentation/components/ui/TapShield";
import { useSingleTap } from "@/presentation/hooks/ui/useSingleTap";
import { returnToToday } from "@/presentation/navigation/returnToToday";
import { useRoutes } from "@/presentation/navigation/routes";
import { showDay } from "@/presentation/state/calendar";
import { logHelping } from "@/presentation/state/diaryActions";
import { publishSession } from "@/presentation/state/session";

/** Logs once, then shows that day on Today. */
export function useLogAndReturn(
  onSettled?: () => void,
): (helping: Helping, placement: Placement) => void {
  const navigation = useRoutes();
  return useSingleTap(async (helping, placement) => {
    const isLogged = await logHelping(helping, placement);
    onSettled?.();
    if (!isLogged) return;
    absorbSecondTap();
    showDay(placement.date);
    returnToToday(navigation);
    // Today comes back with the new totals already on it.
    publishSession();
  });
}
