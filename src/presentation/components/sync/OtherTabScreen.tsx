import type { ReactNode } from "react";
import { CenteredPage } from "@/presentation/components/ui/CenteredPage";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";

export function OtherTabScreen(): ReactNode {
  return (
    <CenteredPage>
      <EmptyCard
        icon="tab"
        title="Your diary is open in another tab"
        hint="Use that tab, or close it and the diary opens here."
      />
    </CenteredPage>
  );
}
