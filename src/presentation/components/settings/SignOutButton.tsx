import { delay } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { countOf } from "@/domain/numbers/numberText";
import { Button } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { trySaving } from "@/presentation/state/message";
import { currentAccount, session, syncNow } from "@/presentation/state/session";

const LONGEST_WAIT_FOR_PUSH_MS = 4000;

const signOut = (): Promise<boolean> => trySaving(session().signOut());

export function SignOutButton(): ReactNode {
  const [isPushing, setIsPushing] = useState(false);
  const [unsent, setUnsent] = useState(0);

  async function pushThenSignOut(): Promise<void> {
    const countUnsent = (): number => currentAccount().store.outbox.madeByUser().length;
    setIsPushing(true);
    if (countUnsent() > 0) await Promise.race([syncNow(), delay(LONGEST_WAIT_FOR_PUSH_MS)]);
    setIsPushing(false);
    if (countUnsent() > 0) setUnsent(countUnsent());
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
