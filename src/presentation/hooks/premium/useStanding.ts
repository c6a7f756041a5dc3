import type { Standing } from "@/domain/premium/standing";
import { useAccount } from "@/presentation/state/session";

export const useStanding = (): Standing => useAccount(({ premium }) => premium.standing());
