import type { ReactNode } from "react";
import { NewPasswordForm } from "@/presentation/components/auth/NewPasswordForm";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import type { ScreenProps } from "@/presentation/navigation/routes";

export const ChangePasswordScreen = ({ navigation }: ScreenProps<"ChangePassword">): ReactNode => (
  <Screen header={<BackBar title="Change password" />}>
    <NewPasswordForm onSaved={() => navigation.isFocused() && navigation.goBack()} />
  </Screen>
);
