import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import {
  codeSentBy,
  type Credentials,
  credentialsSchema,
  type SignInMethod,
} from "@/domain/account/credentials";
import { EndingNotice } from "@/presentation/components/auth/EndingNotice";
import { Masthead } from "@/presentation/components/auth/Masthead";
import { PasswordField } from "@/presentation/components/auth/PasswordField";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { FormField } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { useSignIn } from "@/presentation/hooks/auth/useSignIn";
import type { AuthRoutes } from "@/presentation/navigation/routes";

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, "SignIn">): ReactNode {
  const [isNew, setIsNew] = useState(false);
  const { control, getValues, setError, clearErrors } = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
  });
  const { send, error, clearError, isBusy, stateOf } = useSignIn();
  const mainMethod = isNew ? "signUp" : "password";

  /** The server's error, and one field's or both. */
  function forgetErrors(field?: keyof Credentials): void {
    clearError();
    clearErrors(field);
  }

  function switchForm(): void {
    forgetErrors();
    setIsNew(!isNew);
  }

  // Each button has its own rules for the same two fields.
  async function submit(method: SignInMethod): Promise<void> {
    forgetErrors();
    const typed = credentialsSchema(method).safeParse(getValues());
    typed.error?.issues.forEach(({ path, message }, index) =>
      setError(path[0] as keyof Credentials, { message }, { shouldFocus: index === 0 }),
    );
    if (typed.success && (await send({ method, ...typed.data })))
      navigation.navigate("Code", { email: typed.data.email, kind: codeSentBy(method) });
  }

  return (
    <Screen>
      <Masthead title={isNew ? "New account" : "Welcome"} />
      <EndingNotice />
      <Card>
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChange={() => forgetErrors("email")}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete={isNew ? "new-password" : "current-password"}
          onChange={() => forgetErrors("password")}
          onSubmitEditing={() => submit(mainMethod)}
        />
        {error ? <Notice isError text={error} /> : null}
        <Button
          label={isNew ? "Create account" : "Sign in"}
          {...stateOf(mainMethod)}
          onPress={() => submit(mainMethod)}
        />
        {!isNew && (
          <Button
            kind="link"
            label="Forgot password?"
            // Named by its text, so that only the field is labelled as a password.
            aria-label={undefined}
            {...stateOf("recovery")}
            onPress={() => submit("recovery")}
          />
        )}
        <Button
          kind="outlined"
          label="Send me a one-time code"
          {...stateOf("code")}
          onPress={() => submit("code")}
        />
        <Button
          kind="link"
          label={isNew ? "I already have an account" : "New here? Sign up"}
          disabled={isBusy}
          onPress={switchForm}
        />
      </Card>
    </Screen>
  );
}
