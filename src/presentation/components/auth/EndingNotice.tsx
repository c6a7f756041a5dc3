import type { ReactNode } from "react";
import { countOf } from "@/domain/numbers/numberText";
import { Notice } from "@/presentation/components/ui/Notice";
import { useSession } from "@/presentation/state/session";

const ENDINGS = {
  signedOut: "You were signed out. Sign in again to send any changes that are waiting.",
  deleted: "The account and its data were deleted.",
  likelyDeleted:
    "The account was most likely deleted, as you asked. If you can still sign in, delete it again.",
  gone: "Your account no longer exists on the server. It may have been deleted on another phone. Its data was removed from this one.",
};

/** Why the user is no longer signed in, unless they simply signed out. */
export function EndingNotice(): ReactNode {
  const { endedBy, discardedCount } = useSession();
  if (!endedBy) return null;
  const isGone = endedBy === "gone";
  const loss =
    isGone && discardedCount > 0
      ? ` That includes ${countOf(discardedCount, "change")} that had not synced.`
      : "";
  return <Notice isError={isGone} text={ENDINGS[endedBy] + loss} />;
}
