import { zodResolver } from "@hookform/resolvers/zod";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { codeSchema } from "@/domain/account/credentials";
import { Announcement } from "@/presentation/components/ui/Announcement";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { FormField } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useSignIn } from "@/presentation/hooks/auth/useSignIn";
import type { AuthRoutes } from "@/presentation/navigation/routes";

export function CodeScreen({ route }: NativeStackScreenProps<AuthRoutes, "Code">): ReactNode {
  const { email, kind } = route.params;
  const [resends, setResends] = useState(0);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: "" },
  });
  const { send, error, clearError, stateOf } = useSignIn();
  const verify = handleSubmit(({ code }) => send({ method: "verify", kind, email, code }));
  const sent = resends > 0 ? "a new code" : "a code";
  // Auth does not say whether it knows an address that asks for a new password.
  const whatWasSent =
    kind === "recovery"
      ? `If ${email} has an account, we sent it ${sent}. Enter it to choose a new password.`
      : `We sent ${sent} to ${email}.`;

  async function sendAgain(): Promise<void> {
    if (!(await send({ method: kind, email }))) return;
    setResends(resends + 1);
    reset();
  }

  return (
    <Screen header={<BackBar title="Check your email" />}>
      <Card>
        <AppText>{whatWasSent}</AppText>
        <Announcement key={resends} text={whatWasSent} />
        <FormField
          autoFocus
          control={control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          onChange={clearError}
          onSubmitEditing={() => verify()}
        />
        {error ? <Notice isError text={error} /> : null}
        <Button label="Verify" {...stateOf("verify")} onPress={verify} />
        <Caption>Nothing came? Look in your spam folder, or go back and check the address.</Caption>
        <Button kind="link" label="Send again" {...stateOf(kind)} onPress={sendAgain} />
      </Card>
    </Screen>
  );
}
