import { useIsFocused } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { oncePerObject } from "@/core/oncePerObject";
import { Notice } from "@/presentation/components/ui/Notice";
import type { BannerProps } from "@/presentation/components/ui/Screen";
import {
  type OverruledChange,
  useOverruledChanges,
} from "@/presentation/hooks/account/useAccountStatus";
import { useRevealNew } from "@/presentation/hooks/ui/useRevealNew";
import { acknowledgeOverruled } from "@/presentation/state/accountActions";
import { announce } from "@/presentation/utils/announce";

function sentenceOf({ kind, name }: OverruledChange): string {
  if (kind === "goals") return "Your goals were set on another phone, and those were kept.";
  return `Your change to ${name ? `“${name}”` : "a favorite"} was not kept: it was changed on another phone.`;
}

// The notice follows the user from screen to screen.
const announceOnce = oncePerObject((change: OverruledChange) => announce(sentenceOf(change)));

/** Tells of changes that gave way to another phone's. */
export function OverruledNotice({ reveal }: BannerProps): ReactNode {
  const [changes, isFocused] = [useOverruledChanges(), useIsFocused()];
  useRevealNew(changes, reveal);
  useEffect(() => changes.forEach(announceOnce), [changes]);
  if (!isFocused || changes.length === 0) return null;
  return (
    <Notice
      isError
      isSilent
      text={uniq(changes.map(sentenceOf)).join("\n")}
      dismiss={{ label: "Close notice", onPress: acknowledgeOverruled }}
    />
  );
}
