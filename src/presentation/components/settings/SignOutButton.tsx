import { type ReactNode, useState } from "react";
import { countOf } from "@/domain/numbers/numberText";
import { Button } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { sendUnsent, signOut } from "@/presentation/state/accountActions";

export function SignOutButton(): ReactNode {
  const [isPushing, setIsPushing] = useState(false);
  const [unsent, setUnsent] = useState(0);

  async function pushThenSignOut(): Promise<void> {
    setIsPushing(true);
    const count = await sendUnsent();
    setIsPushing(false);
    if (count > 0) setUnsent(count);
    else await signOut();
  }

  return (
    <>
      <Button
        kind="outlined"
        icon="logout"
        label="Sign out"
        isBusy={isPushing}
        onPress={pushThenSignOut}
      />
      {unsent > 0 && (
        <Dialog
          title={`${countOf(unsent, "change")} not synced`}
          text="Unsynced changes stay on this phone, and are sent the next time you sign in here."
          confirm={{ label: "Sign out anyway", kind: "danger", onPress: signOut }}
          onCancel={() => setUnsent(0)}
        />
      )}
    </>
  );
}
