import { type ReactNode, useState } from "react";
import type { CatalogStatus } from "@/data/catalog/catalog";
import { countOf } from "@/domain/numbers/numberText";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import { useSyncStatus } from "@/presentation/hooks/account/useAccountStatus";
import { useHasUnreadableItems } from "@/presentation/hooks/foods/useOwnFoods";
import { useCatalogStatus } from "@/presentation/state/catalog";
import { useConnection } from "@/presentation/state/connection";
import { syncNow } from "@/presentation/state/session";

const ACTIVITY_AFTER_SYNC = {
  synced: "downloading",
  unreachable: "interrupted",
  storageFull: "noSpace",
  bug: "failed",
} as const;

function statusText(
  { activity, extent, foodCount }: CatalogStatus,
  isOnline: boolean,
): string | null {
  const soFar = `${countOf(foodCount, "food")} so far`;
  if (activity === "opening") return `Opening the food list: ${soFar}.`;
  if (activity === "downloading") return `Downloading the food list: ${soFar}.`;
  if (activity === "noSpace")
    return `This phone has no room for the whole food list: ${soFar}. Free some space to load the rest.`;
  if (activity === "failed")
    return `A fault in the app stopped the food list from loading: ${soFar}.`;
  if (activity === "interrupted")
    return `The food list is not complete: ${soFar}. ${isOnline ? "The server did not send the rest." : "The rest loads when you are connected."}`;
  if (extent === "starter")
    return `Only the starter list of ${countOf(foodCount, "food")} is loaded.`;
  return extent === "partial" ? `The server has only part of the food list: ${soFar}.` : null;
}

/** Until a sync has brought word of the list, its download stands as that sync does. */
function useStatus(): CatalogStatus {
  const [status, { outcome }] = [useCatalogStatus(), useSyncStatus()];
  if (status.extent || status.activity !== "ready") return status;
  return { ...status, activity: ACTIVITY_AFTER_SYNC[outcome ?? "synced"] };
}

function RetryButton(): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  function retry(): void {
    setIsBusy(true);
    void syncNow().then(() => setIsBusy(false));
  }
  return <Button kind="link" label="Retry" isBusy={isBusy} onPress={retry} />;
}

export function CatalogNotices(): ReactNode {
  const { isOnline } = useConnection();
  const status = useStatus();
  const text = statusText(status, isOnline);
  const mayRetry = isOnline && ["interrupted", "noSpace", "failed"].includes(status.activity);
  // Its count changes too often to be read aloud.
  const isLoading = ["opening", "downloading"].includes(status.activity);
  return (
    <>
      {useHasUnreadableItems() && (
        <Notice text="Some of your own foods or meals could not be read by this version of the app, and are not listed." />
      )}
      {!isOnline && (
        <Notice icon="cloud-off-outline" text="Offline. Searching the foods saved on this phone." />
      )}
      {text ? (
        <Notice isSilent={isLoading} text={text} actions={mayRetry && <RetryButton />} />
      ) : null}
    </>
  );
}
