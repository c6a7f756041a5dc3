import { useAccount } from "@/presentation/state/session";

export const useStarredIds = (): ReadonlySet<string> =>
  useAccount(({ favorites }) => favorites.starredIds());
