import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useNotificationPermission } from "@/presentation/hooks/alerts/useNotificationPermission";
import { changePreferences } from "@/presentation/state/accountActions";
import { SettingGroup, SettingRow } from "./SettingRows";

export function AlertSettings(): ReactNode {
  const { notifies } = usePreferences();
  const { permission, ask } = useNotificationPermission();

  function setNotifies(isOn: boolean): void {
    void changePreferences({ notifies: isOn });
    if (isOn) void ask();
  }

  return (
    <SettingGroup title="Alerts">
      <SettingRow
        icon="bell-outline"
        head={<SwitchRow label="Notifications" isOn={notifies} onChange={setNotifies} />}
      >
        <Caption>
          Going over a goal always shows a banner in the app.
          {permission === "unavailable" && " In a browser there is no notification besides it."}
        </Caption>
        {notifies && permission === "unasked" && (
          <Button kind="outlined" label="Allow notifications" onPress={ask} />
        )}
        {notifies && permission === "denied" && (
          <Notice
            icon="bell-off-outline"
            text="Your phone blocks notifications from this app. Open its settings, tap Notifications and allow them."
          >
            <Button
              kind="link"
              label="Open phone settings"
              onPress={() => Linking.openSettings()}
            />
          </Notice>
        )}
      </SettingRow>
    </SettingGroup>
  );
}
