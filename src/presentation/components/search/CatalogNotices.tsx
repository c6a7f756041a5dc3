import type { ReactNode } from "react";
import type { CatalogStatus } from "@/data/catalog/catalog";
import { countOf } from "@/domain/numbers/numberText";
import { Notice } from "@/presentation/components/ui/Notice";
import { useHasUnreadableItems } from "@/presentation/hooks/foods/useOwnFoods";
import { useCatalogStatus } from "@/presentation/state/catalog";
import { useConnection } from "@/presentation/state/connection";

function statusText({ activity, extent, foodCount }: CatalogStatus): string | null {
  const soFar = `${countOf(foodCount, "food")} so far`;
  if (activity === "opening") return `Opening the food list: ${soFar}.`;
  if (activity === "downloading") return `Downloading the food list: ${soFar}.`;
  if (activity === "noSpace")
    return `This phone has no room for the whole food list: ${soFar}. Free some space to load the rest.`;
  if (activity === "failed")
    return `A fault in the app stopped the food list from loading: ${soFar}.`;
  if (activity === "interrupted" || !extent)
    return `The food list is not complete: ${soFar}. The rest loads when you are connected.`;
  if (extent === "starter")
    return `Only the starter list of ${countOf(foodCount, "food")} is loaded.`;
  return extent === "partial" ? `The server has only part of the food list: ${soFar}.` : null;
}

export function CatalogNotices(): ReactNode {
  const { isOnline } = useConnection();
  const text = useCatalogStatus(statusText);
  return (
    <>
      {useHasUnreadableItems() && (
        <Notice text="Some of your own foods or meals could not be read by this version of the app, and are not listed." />
      )}
      {!isOnline && (
        <Notice icon="cloud-off-outline" text="Offline. Searching the foods saved on this phone." />
      )}
      {text ? <Notice text={text} /> : null}
    </>
  );
}
