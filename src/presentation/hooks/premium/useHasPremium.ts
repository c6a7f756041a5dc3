import { now } from "@/core/clock";
import { hasPremium } from "@/domain/premium/plan";
import { useAccount } from "@/presentation/state/session";

export const useHasPremium = (): boolean =>
  useAccount(({ account }) => hasPremium(account.plan(), now()));
