import type { ReactNode } from "react";

import { DeleteAccountButton } from "@/presentation/components/settings/DeleteAccountButton";
import { GlassCard } from "@/presentation/components/settings/GlassCard";
import { GoalsCard } from "@/presentation/components/settings/GoalsCard";
import { NotificationsCard } from "@/presentation/components/settings/NotificationsCard";
import { SignOutButton } from "@/presentation/components/settings/SignOutButton";
import { UnitsCard } from "@/presentation/components/settings/UnitsCard";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Screen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useEmail } from "@/presentation/hooks/account/useAccountStatus";
import { useHasPremium } from "@/presentation/hooks/premium/useHasPremium";
import { useRoutes } from "@/presentation/navigation/routes";

export function SettingsTab(): ReactNode {
  const navigation = useRoutes();
  const hasPremium = useHasPremium();
  const email = useEmail();

  return (
    <Screen header={<TitleBar title="Settings" />}>
      <GoalsCard />
      <NotificationsCard />
      <UnitsCard />
      <GlassCard />
      <Card title="Account">
        <AppText>{email}</AppText>
        <Button
          kind="outlined"
          icon="diamond-outline"
          label={hasPremium ? "Your Premium" : "Upgrade to Premium"}
          onPress={() => navigation.navigate("Upgrade")}
        />
        <SignOutButton />
        <DeleteAccountButton />
      </Card>
      <Caption>
        Food data: U.S. Department of Agriculture (USDA), Agricultural Research Service, FoodData
        Central. This app states amounts and gives no medical advice.
      </Caption>
    </Screen>
  );
}
