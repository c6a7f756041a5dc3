import { AlertTracker } from "@/data/alerts/alertTracker";
import { useAccount } from "@/presentation/state/session";

export type BannerAlert = AlertTracker["banner"][number];

/** The alerts that have not been dismissed. */
export const useAlerts = (): BannerAlert[] => useAccount(({ alerts }) => alerts.banner);
