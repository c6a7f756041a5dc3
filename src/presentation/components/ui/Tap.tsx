import { type ReactNode, useLayoutEffect, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { showError } from "@/presentation/state/errors";
import { TARGET } from "@/presentation/theme/layout";
import { tick } from "@/presentation/utils/haptics";
import { countsAsTap, touchOf } from "./TapShield";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
  /** While a returned promise is pending, the control takes no other tap. */
  onPress(): unknown;
  /** Every tap counts, however fast, as on a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: "100%" },
  dimmed: { opacity: 0.55 },
});

/** The base of every control: a role, a full-size target, a pressed look, a tick, and one action for a double tap. */
export function Tap({ onPress, isRepeatable, style, ...props }: TapProps): ReactNode {
  const control = useRef({ onPress, isBusy: false });
  useLayoutEffect(() => {
    control.current.onPress = onPress;
  });

  async function act(): Promise<void> {
    const { current } = control;
    if (current.isBusy) return;
    current.isBusy = !isRepeatable;
    tick();
    try {
      await current.onPress();
    } catch (error) {
      showError("a tap", error);
    }
    current.isBusy = false;
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      onPress={(event) => {
        const repeat = isRepeatable ? act : undefined;
        if (countsAsTap({ control, touch: touchOf(event), repeat })) void act();
      }}
      {...props}
    />
  );
}
