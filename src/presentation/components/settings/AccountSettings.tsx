import type { ReactNode } from "react";
import { useEmail } from "@/presentation/hooks/account/useAccountStatus";
import { useStanding } from "@/presentation/hooks/premium/useStanding";
import { useRoutes } from "@/presentation/navigation/routes";
import { LinkRow, RowText, SettingGroup, SettingRow } from "./SettingRows";

export function AccountSettings(): ReactNode {
  const [navigation, email, { stage, note }] = [useRoutes(), useEmail(), useStanding()];
  return (
    <SettingGroup title="Account">
      <SettingRow icon="account-outline" head={<RowText label="Signed in as" value={email} />} />
      <LinkRow
        icon="diamond-outline"
        label={stage === "free" || stage === "ended" ? "Upgrade to Premium" : "Your Premium"}
        value={note}
        onPress={() => navigation.navigate("Upgrade")}
      />
      <LinkRow
        icon="lock-outline"
        label="Change password"
        onPress={() => navigation.navigate("ChangePassword")}
      />
    </SettingGroup>
  );
}
