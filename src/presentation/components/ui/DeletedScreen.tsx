import type { ReactNode } from "react";
import { EmptyCard } from "./EmptyCard";
import { Screen } from "./Screen";

export const DeletedScreen = ({ header, noun }: { header: ReactNode; noun: string }): ReactNode => (
  <Screen header={header}>
    <EmptyCard
      icon="trash-can-outline"
      title={`This ${noun} was deleted`}
      hint="Go back to pick another."
    />
  </Screen>
);
