import type { ReactNode } from "react";
import { momentText } from "@/domain/diary/days";
import { countOf } from "@/domain/numbers/numberText";
import { Caption } from "@/presentation/components/ui/AppText";
import { useSyncStatus } from "@/presentation/hooks/account/useAccountStatus";
import { useToday } from "@/presentation/state/calendar";
import { useConnection } from "@/presentation/state/connection";
import { layout } from "@/presentation/theme/layout";

const TROUBLE = {
  synced: null,
  unreachable: "Server not reached",
  bug: "Sync stopped on a fault in the app",
  storageFull: "This phone's storage is full",
};

export function SyncLine(): ReactNode {
  const today = useToday();
  const { isOnline } = useConnection();
  const { lastSyncedAt, unsentCount: waiting, outcome } = useSyncStatus();
  const facts = [
    isOnline ? outcome && TROUBLE[outcome] : "No connection",
    lastSyncedAt
      ? `Last synced ${momentText(new Date(lastSyncedAt), today)}`
      : "Still fetching your history",
    waiting > 0 && `${countOf(waiting, "change")} waiting`,
  ];
  return (
    <Caption testID="sync-line" style={layout.centered}>
      {facts.filter(Boolean).join(" · ")}
    </Caption>
  );
}
