import type { ReactNode } from "react";
import { NewPasswordForm } from "@/presentation/components/auth/NewPasswordForm";
import { Button } from "@/presentation/components/ui/Button";
import { Screen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { stopChoosingPassword } from "@/presentation/state/accountActions";

export const NewPasswordScreen = (): ReactNode => (
  <Screen header={<TitleBar eyebrow="You are signed in" title="Choose a password" />}>
    <NewPasswordForm onSaved={stopChoosingPassword} />
    <Button kind="link" label="Not now" onPress={stopChoosingPassword} />
  </Screen>
);
