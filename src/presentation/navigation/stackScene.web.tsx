import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { CSSProperties, ReactNode } from "react";
import { useColors } from "@/presentation/theme/theme";

/** Leaves the hiding to StackScene. The library's `display: none` throws a covered screen's layout away. */
export const SCENE_OPTIONS: NativeStackNavigationOptions = { presentation: "transparentModal" };

const SCENE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  contain: "strict",
};

/** A covered screen cannot be seen, focused or read aloud, but stays laid out, as on a phone. */
export function StackScene({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? "visible" : "hidden";
  return (
    <div style={{ ...SCENE, contentVisibility, background: useColors().page }}>{children}</div>
  );
}
