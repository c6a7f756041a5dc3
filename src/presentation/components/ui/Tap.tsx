import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { TARGET } from "@/presentation/theme/layout";
import { tick } from "@/presentation/utils/haptics";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: "100%" },
  dimmed: { opacity: 0.55 },
});

/** The base of every control: a role, a full-size target, a pressed look and a tick. */
export function Tap({ onPress, style, ...props }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      onPress={() => {
        tick();
        onPress();
      }}
      {...props}
    />
  );
}
