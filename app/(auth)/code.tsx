import { zodResolver } from "@hookform/resolvers/zod";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { codeSchema } from "@/domain/account/credentials";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { FormField } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useSignIn } from "@/presentation/hooks/auth/useSignIn";
import type { AuthRoutes } from "@/presentation/navigation/routes";

export function CodeScreen({ route }: NativeStackScreenProps<AuthRoutes, "Code">): ReactNode {
  const { email } = route.params;
  const [wasResent, setWasResent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: "" },
  });
  const { send, error, busyWith } = useSignIn(() => setWasResent(true));
  const verify = handleSubmit(({ code }) => send({ method: "verify", email, code }));

  return (
    <Screen header={<BackBar title="Check your email" />}>
      <Card>
        <AppText aria-live="polite">{`We sent a ${wasResent ? "new code" : "code"} to ${email}.`}</AppText>
        <FormField
          autoFocus
          control={control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={() => verify()}
        />
        {error ? <Notice isError text={error} /> : null}
        <Button label="Verify" isBusy={busyWith === "verify"} onPress={verify} />
        <Button
          kind="link"
          label="Send again"
          isBusy={busyWith === "code"}
          onPress={() => send({ method: "code", email, password: "" })}
        />
      </Card>
    </Screen>
  );
}
