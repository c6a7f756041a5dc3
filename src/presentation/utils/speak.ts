import { AccessibilityInfo } from "react-native";

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

/** Queued, or on iOS an alert would cut off the message that came with it. */
export const speak = (text: string): void =>
  announceForAccessibilityWithOptions(text, { queue: true });
