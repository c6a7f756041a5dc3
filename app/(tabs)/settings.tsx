import type { ReactNode } from "react";
import type { MineralUnit } from "@/domain/nutrients/nutrientTable";
import { DeleteAccountButton } from "@/presentation/components/settings/DeleteAccountButton";
import { GoalsCard } from "@/presentation/components/settings/GoalsCard";
import { NotificationsCard } from "@/presentation/components/settings/NotificationsCard";
import { SignOutButton } from "@/presentation/components/settings/SignOutButton";
import { AppText, Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Choices } from "@/presentation/components/ui/Choices";
import { Screen } from "@/presentation/components/ui/Screen";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useEmail } from "@/presentation/hooks/account/useAccountStatus";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useHasPremium } from "@/presentation/hooks/premium/useHasPremium";
import { useRoutes } from "@/presentation/navigation/routes";
import { changePreferences } from "@/presentation/state/accountActions";

const MINERAL_UNITS: MineralUnit[] = ["mg", "g"];

export function SettingsTab(): ReactNode {
  const navigation = useRoutes();
  const { mineralUnit } = usePreferences();
  const hasPremium = useHasPremium();
  const email = useEmail();

  return (
    <Screen header={<TitleBar title="Settings" />}>
      <GoalsCard />
      <NotificationsCard />
      <Card title="Units">
        <Caption>
          How sodium, potassium and phosphorus are shown. You always type them in mg.
        </Caption>
        <Choices
          label="Show minerals in"
          options={MINERAL_UNITS}
          value={mineralUnit}
          onChange={(unit) => changePreferences({ mineralUnit: unit })}
        />
      </Card>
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
