import { type ReactNode, useEffect, useState } from "react";
import { AppState, Linking } from "react-native";
import { localNotifier } from "@/data/notifications/localNotifier";
import type { NotificationPermission } from "@/data/notifications/notifier";
import { Caption } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { Notice } from "@/presentation/components/ui/Notice";
import { SwitchRow } from "@/presentation/components/ui/SwitchRow";
import { changePreferences, usePreferences } from "@/presentation/state/preferences";

export function NotificationsCard(): ReactNode {
  const { notifies } = usePreferences();
  const [permission, setPermission] = useState<NotificationPermission>();
  const ask = (): void => void localNotifier.ask().then(setPermission);

  useEffect(() => {
    const check = (): void => void localNotifier.permission().then(setPermission);
    check();
    // The user may be coming back from the phone's settings.
    const focus = AppState.addEventListener("change", check);
    return () => focus.remove();
  }, []);

  function setNotifies(isOn: boolean): void {
    void changePreferences({ notifies: isOn });
    if (isOn) ask();
  }

  return (
    <Card title="Alerts">
      <SwitchRow label="Notifications" isOn={notifies} onChange={setNotifies} />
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
          <Button kind="link" label="Open phone settings" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Card>
  );
}
