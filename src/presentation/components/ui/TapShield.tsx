import { debounce } from "es-toolkit";
import type { ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

interface Touch {
  x: number;
  y: number;
  timeStamp: number;
}

interface LastTap {
  control: object;
  /** Null for a keyboard or a screen reader. */
  touch: Touch | null;
  /** Set for a control on which every tap counts. */
  repeat?(): void;
}

const DOUBLE_TAP_MS = 400;
/** How far from the first tap an unsteady finger lands its second. */
const REACH = 32;

const styles = StyleSheet.create({
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
  clip: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "box-none" },
});

const useShield = create<{ last?: LastTap; isRaised: boolean }>(() => ({ isRaised: false }));

const lowerSoon = debounce(() => useShield.setState({ isRaised: false }), DOUBLE_TAP_MS);

export function touchOf(event?: GestureResponderEvent): Touch | null {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return event && (x || y) ? { x, y, timeStamp: event.timeStamp } : null;
}

const isNear = (one: Touch, other: Touch): boolean =>
  Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y)) < REACH;

/** False for the second half of a double tap. A tap that counts raises the shield under the finger. */
export function countsAsTap(tap: LastTap): boolean {
  const { last, isRaised } = useShield.getState();
  const isSameControl = tap.control === last?.control;
  // By the touches' own times: a busy phone can deliver one before the shield is drawn, or after it has gone.
  const isSecond =
    tap.touch && last?.touch
      ? isNear(tap.touch, last.touch) &&
        Math.abs(tap.touch.timeStamp - last.touch.timeStamp) < DOUBLE_TAP_MS
      : isSameControl && isRaised;
  if (isSecond && !(isSameControl && tap.repeat)) return false;
  useShield.setState({ last: tap, isRaised: true });
  lowerSoon();
  return true;
}

/** Covers the spot just tapped, so that a second tap cannot land on whatever has come there. Every window ends with one. */
export function TapShield(): ReactNode {
  const { last, isRaised } = useShield();
  if (!isRaised || !last?.touch) return null;
  const { touch, repeat } = last;

  function release(event: GestureResponderEvent): void {
    const second = touchOf(event);
    lowerSoon();
    if (second && isNear(second, touch)) repeat?.();
  }

  return (
    <View style={styles.clip}>
      <View
        style={[styles.shield, { left: touch.x - REACH, top: touch.y - REACH }]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={lowerSoon.cancel}
        onResponderRelease={release}
        onResponderTerminate={() => lowerSoon()}
      />
    </View>
  );
}
