import type { ReactNode } from "react";
import type { Day } from "@/domain/diary/days";
import { Notice } from "@/presentation/components/ui/Notice";
import { useMissingEntries } from "@/presentation/hooks/diary/useDiary";

/** Why the totals of these days read "at least", if entries may be missing from them. */
export function MissingEntriesNotice({ days }: { days: Day[] }): ReactNode {
  const { unreadableCount, hasArrived } = useMissingEntries(days);
  if (unreadableCount > 0) {
    return (
      <Notice
        isError
        text={`${unreadableCount === 1 ? "One entry" : `${unreadableCount} entries`} could not be read by this version of the app, so totals could be higher.`}
      />
    );
  }
  return (
    !hasArrived && (
      <Notice
        icon="cloud-download-outline"
        text="Some entries may not have reached this phone yet, so totals could be higher. They load when you are online."
      />
    )
  );
}
