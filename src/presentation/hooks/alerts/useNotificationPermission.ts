import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { localNotifier } from "@/data/notifications/localNotifier";
import type { NotificationPermission } from "@/data/notifications/notifier";
import { logError, showError } from "@/presentation/state/errors";

export function useNotificationPermission(): {
  permission?: NotificationPermission;
  ask(): Promise<void>;
} {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const check = (): void =>
      void localNotifier
        .permission()
        .then(setPermission, (error) => logError("reading the notification permission", error));
    check();
    // The user may be coming back from the phone's settings.
    const focus = AppState.addEventListener("change", check);
    return () => focus.remove();
  }, []);
  return {
    permission,
    ask: () =>
      localNotifier.ask().then(setPermission, (error) => showError("asking to notify", error)),
  };
}
