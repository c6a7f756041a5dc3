import { type ReactNode, useState } from "react";
import { countOf } from "@/domain/numbers/numberText";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button, type ButtonProps } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { prepareSignOut, signOut, type SignOutRisks } from "@/presentation/state/accountActions";

export function SignOutButton({
  label = "Sign out",
  kind = "outlined",
}: Partial<Pick<ButtonProps, "label" | "kind">>): ReactNode {
  const [isPushing, setIsPushing] = useState(false);
  const [risks, setRisks] = useState<SignOutRisks | null>(null);

  async function pushThenSignOut(): Promise<void> {
    setIsPushing(true);
    const found = await prepareSignOut();
    setIsPushing(false);
    if (found) setRisks(found);
    else await signOut();
  }

  return (
    <>
      <Button
        kind={kind}
        icon="logout"
        label={label}
        isBusy={isPushing}
        onPress={pushThenSignOut}
      />
      {risks && (
        <Dialog
          title={
            risks.unsentCount > 0
              ? `${countOf(risks.unsentCount, "change")} not synced`
              : "Sign out while offline?"
          }
          confirm={{ label: "Sign out anyway", kind: "danger", onPress: signOut }}
          onCancel={() => setRisks(null)}
        >
          {risks.isOffline && (
            <AppText>
              You cannot sign in again, or log anything, until you are connected. Until then your
              diary stays on this phone, out of sight.
            </AppText>
          )}
          {risks.unsentCount > 0 && (
            <AppText>
              Unsynced changes stay on this phone, and are sent the next time you sign in here.
            </AppText>
          )}
        </Dialog>
      )}
    </>
  );
}
