import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { DOUBLE_TAP_MS } from "@/presentation/hooks/ui/useSingleTap";

const useIsRaised = create(() => false);

/** Keeps the second half of a double tap from landing on the screen that the first half opened. */
export function absorbSecondTap(): void {
  useIsRaised.setState(true);
  setTimeout(() => useIsRaised.setState(false), DOUBLE_TAP_MS);
}

export const TapShield = (): ReactNode =>
  useIsRaised() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
