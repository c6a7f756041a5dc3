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

/** Null where ours cannot be made, as is reported of Expo Go. The library then uses its own. */
async function openChannel(): Promise<Notifications.ChannelAwareTriggerInput | null> {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Goal alerts",
    importance: Notifications.AndroidImportance.HIGH,
  }).then(
    () => ({ channelId: CHANNEL_ID }),
    () => null,
  );
}

export const localNotifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async ask() {
    const current = await this.permission();
    if (current !== "unasked") return current;
    // Android shows its question only once a channel exists.
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show(title, body) {
    const trigger = await openChannel();
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
  },
};
