import type { Notifier } from "./notifier";

/** expo-notifications cannot show one in a browser, where the banner is the only alert. */
export const localNotifier: Notifier = {
  permission: async () => "unavailable",
  ask: async () => "unavailable",
  show: async () => undefined,
};
