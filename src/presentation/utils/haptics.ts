import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Platform } from "react-native";

const hasHaptics = Platform.OS !== "web";

export function tick(): void {
  if (hasHaptics) void impactAsync(ImpactFeedbackStyle.Light);
}

export function buzz(outcome: keyof typeof NotificationFeedbackType): void {
  if (hasHaptics) void notificationAsync(NotificationFeedbackType[outcome]);
}
