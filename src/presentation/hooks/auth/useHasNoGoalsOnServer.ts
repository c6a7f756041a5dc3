import { UNDATED } from "@/data/store/tables";
import { useAccount } from "@/presentation/state/session";

/** Onboarding waits for this, so that a second phone cannot overwrite a prescription. */
export const useHasNoGoalsOnServer = (): boolean =>
  useAccount(
    ({ store, sync }) =>
      sync.hasHeardFromServer && store.hasArrived(UNDATED) && store.rows("goals").length === 0,
  );
