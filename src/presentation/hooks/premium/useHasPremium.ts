import { hasPremium } from "@/domain/premium/plan";
import { useAccount } from "@/presentation/state/session";

export const useHasPremium = (): boolean =>
  useAccount(({ store }) => hasPremium(store.progress.plan, new Date()));
