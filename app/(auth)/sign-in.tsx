import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import {
  type Credentials,
  credentialsSchema,
  type SignInMethod,
} from "@/domain/account/credentials";
import { Masthead } from "@/presentation/components/auth/Masthead";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { FormField } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { useSignIn } from "@/presentation/hooks/auth/useSignIn";
import type { AuthRoutes } from "@/presentation/navigation/routes";
import { useSession } from "@/presentation/state/session";

const ENDINGS = {
  signedOut: "You were signed out. Sign in again to send any changes that are waiting.",
  deleted: "The account and its data were deleted.",
};

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, "SignIn">): ReactNode {
  const endedBy = useSession((state) => state.endedBy);
  const [isNew, setIsNew] = useState(false);
  const [showsPassword, setShowsPassword] = useState(false);
  const { control, getValues, setError, clearErrors } = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
  });
  const { send, error, busyWith } = useSignIn((email) => navigation.navigate("Code", { email }));
  const mainMethod = isNew ? "signUp" : "password";

  // Each button has its own rules for the same two fields.
  function submit(method: SignInMethod): void {
    clearErrors();
    const credentials = credentialsSchema(method).safeParse(getValues());
    if (credentials.success) void send({ method, ...credentials.data });
    for (const { path, message } of credentials.error?.issues ?? [])
      setError(path[0] as keyof Credentials, { message });
  }

  return (
    <Screen>
      <Masthead title={isNew ? "New account" : "Welcome"} />
      {endedBy && <Notice text={ENDINGS[endedBy]} />}
      <Card>
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          secureTextEntry={!showsPassword}
          autoComplete={isNew ? "new-password" : "current-password"}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submit(mainMethod)}
        />
        <SwitchRow label="Show what I type" isOn={showsPassword} onChange={setShowsPassword} />
        {error ? <Notice isError text={error} /> : null}
        <Button
          label={isNew ? "Create account" : "Sign in"}
          isBusy={busyWith === mainMethod}
          onPress={() => submit(mainMethod)}
        />
        <Button
          kind="outlined"
          label="Send me a one-time code"
          isBusy={busyWith === "code"}
          onPress={() => submit("code")}
        />
        <Button
          kind="link"
          label={isNew ? "I already have an account" : "New here? Sign up"}
          onPress={() => setIsNew(!isNew)}
        />
      </Card>
    </Screen>
  );
}
