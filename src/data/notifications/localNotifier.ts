import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationPermission, Notifier } from "./notifier";

const CHANNEL_ID = "goal-alerts";

// Alerts are raised while the app is open, when the system would otherwise hide them.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

export const localNotifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async ask() {
    // Android shows its question only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Goal alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const current = await this.permission();
    return current === "unasked"
      ? permissionOf(await Notifications.requestPermissionsAsync())
      : current;
  },
  async show(title, body) {
    const trigger = Platform.OS === "android" ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
  },
};
