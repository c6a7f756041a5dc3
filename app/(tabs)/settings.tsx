import type { ReactNode } from "react";
import { AccountSettings } from "@/presentation/components/settings/AccountSettings";
import { AlertSettings } from "@/presentation/components/settings/AlertSettings";
import { DeleteAccountButton } from "@/presentation/components/settings/DeleteAccountButton";
import { GoalSettings } from "@/presentation/components/settings/GoalSettings";
import { SignOutButton } from "@/presentation/components/settings/SignOutButton";
import { UnitSettings } from "@/presentation/components/settings/UnitSettings";
import { Caption } from "@/presentation/components/ui/AppText";
import { Screen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";

export const SettingsTab = (): ReactNode => (
  <Screen header={<TitleBar title="Settings" />}>
    <GoalSettings />
    <AlertSettings />
    <UnitSettings />
    <AccountSettings />
    <SignOutButton />
    <DeleteAccountButton />
    <Caption>
      Food data: U.S. Department of Agriculture (USDA), Agricultural Research Service, FoodData
      Central. This app states amounts and gives no medical advice.
    </Caption>
  </Screen>
);
