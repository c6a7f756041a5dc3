import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  freezeOnBlur: true,
  animation: useReducedMotion() ? "none" : "default",
});
