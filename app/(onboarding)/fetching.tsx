import type { ReactNode } from "react";
import { SignOutButton } from "@/presentation/components/settings/SignOutButton";
import { UnreadableNotice } from "@/presentation/components/sync/StorageNotices";
import { SyncLine } from "@/presentation/components/sync/SyncLine";
import { Button } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { syncNow } from "@/presentation/state/session";

export function FetchingScreen(): ReactNode {
  return (
    <Screen header={<TitleBar title="One moment" />}>
      <UnreadableNotice />
      <EmptyCard
        icon="cloud-download-outline"
        title="Fetching your goals"
        hint="This step needs a connection."
      >
        <SyncLine />
        <Button kind="outlined" label="Try again" onPress={syncNow} />
        <SignOutButton />
      </EmptyCard>
    </Screen>
  );
}
