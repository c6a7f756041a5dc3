import { useIsFocused } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { Notice } from "@/presentation/components/ui/Notice";
import type { BannerProps } from "@/presentation/components/ui/Screen";
import { type OverruledChange, useOverruledChanges } from "@/presentation/hooks/account/useAccountStatus";
import { useRevealNew } from "@/presentation/hooks/ui/useRevealNew";
import { acknowledgeOverruled } from "@/presentation/state/accountActions";

function sentenceOf({ kind, name }: OverruledChange): string {
  if (kind === "goals") return "Your goals were set on another phone, and those were kept.";
  return `Your change to ${name ? `“${name}”` : "a favorite"} was not kept: it was changed on another phone.`;
}

/** Tells of changes that gave way to another phone's. */
export function OverruledNotice({ reveal }: BannerProps): ReactNode {
  const [changes, isFocused] = [useOverruledChanges(), useIsFocused()];
  useRevealNew(changes, reveal);
  if (!isFocused || changes.length === 0) return null;
  return (
    <Notice
      isError
      text={uniq(changes.map(sentenceOf)).join("\n")}
      dismiss={{ label: "Close notice", onPress: acknowledgeOverruled }}
    />
  );
}
