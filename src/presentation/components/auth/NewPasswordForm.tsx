import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { newPasswordSchema, SHORTEST_PASSWORD } from "@/domain/account/credentials";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { useEmail } from "@/presentation/hooks/account/useAccountStatus";
import { changePassword } from "@/presentation/state/accountActions";
import { PasswordField } from "./PasswordField";

/** It asks for no current password, since an account made with a code has none. */
export function NewPasswordForm({ onSaved }: { onSaved(): void }): ReactNode {
  const email = useEmail();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: "" },
  });

  const save = handleSubmit(async ({ password }) => {
    const result = await changePassword(password);
    if (result.ok) onSaved();
    else setError("password", { message: result.message }, { shouldFocus: true });
  });

  return (
    <Card>
      <AppText>{`Choose ${SHORTEST_PASSWORD} or more characters to sign in as ${email}.`}</AppText>
      <PasswordField
        autoFocus
        control={control}
        name="password"
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={() => formState.isSubmitting || save()}
      />
      <Button label="Save password" isBusy={formState.isSubmitting} onPress={save} />
      <Caption>Other phones on this account may have to sign in again.</Caption>
    </Card>
  );
}
