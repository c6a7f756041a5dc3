import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import type { DraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import { Dialog } from "./Dialog";

/** Asks before any way of leaving the screen would lose what was typed. */
export function DiscardQuestion({
  hasChanges,
  guard,
}: {
  hasChanges: boolean;
  guard: DraftGuard;
}): ReactNode {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    guard.hasLeft() ? navigation.dispatch(action) : setDeparture(action),
  );

  return (
    departure && (
      <Dialog
        title="Discard your changes?"
        text="What you typed has not been saved."
        confirm={{
          label: "Discard",
          kind: "danger",
          onPress: () => navigation.dispatch(departure),
        }}
        cancelLabel="Keep editing"
        onCancel={() => setDeparture(null)}
      />
    )
  );
}
