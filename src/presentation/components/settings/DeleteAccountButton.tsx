import { type ReactNode, useState } from "react";
import { Button } from "@/presentation/components/ui/Button";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { Notice } from "@/presentation/components/ui/Notice";
import { deleteAccount } from "@/presentation/state/accountActions";

export function DeleteAccountButton(): ReactNode {
  const [question, setQuestion] = useState<{ isBusy?: boolean; error?: string } | null>(null);

  async function confirm(): Promise<void> {
    setQuestion({ isBusy: true });
    const result = await deleteAccount();
    if (!result.ok) setQuestion({ error: result.message });
  }

  return (
    <>
      <Button
        kind="danger"
        icon="trash-can-outline"
        label="Delete account"
        onPress={() => setQuestion({})}
      />
      {question && (
        <Dialog
          title="Delete your account?"
          text="This erases your goals, diary, foods and meals for every phone, and cannot be undone. A Premium subscription has to be cancelled separately, in the store where you bought it."
          confirm={{
            label: "Delete everything",
            kind: "danger",
            isBusy: question.isBusy,
            onPress: confirm,
          }}
          onCancel={() => setQuestion(null)}
        >
          {question.isBusy && (
            <Notice text="Deleting your account. This can no longer be stopped." />
          )}
          {question.error ? <Notice isError text={question.error} /> : null}
        </Dialog>
      )}
    </>
  );
}
