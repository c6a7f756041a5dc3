import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { type CSSProperties, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { AccountUpdates, publishSession, useSession } from "@/presentation/state/session";
import { useColors } from "@/presentation/theme/theme";
import { afterPaint } from "@/presentation/utils/afterPaint";

/** Leaves the hiding to StackScene. The library's `display: none` throws a covered screen's layout away. */
export const SCENE_OPTIONS: NativeStackNavigationOptions = { presentation: "transparentModal" };

const SCENE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  contain: "strict",
};

const useHasSheet = create(() => false);
/** True for the frame in which the screens above the root are out of sight but not yet closed. */
const useIsUncovering = create(() => false);

const untilUncovering = (redraw: () => void): (() => void) =>
  useSession.subscribe(() => useIsUncovering.getState() || redraw());

/** Shows the root at once, and only then spends time on closing the screens above it. */
export function uncoverRoot(close: () => void): void {
  useIsUncovering.setState(true);
  afterPaint(() => {
    close();
    useIsUncovering.setState(false);
    // A screen with unsaved changes stays open, and has to catch up.
    publishSession();
  });
}

/** A covered screen cannot be seen, focused or read aloud, but stays laid out, as on a phone. */
export function StackScene({
  isRoot,
  children,
}: {
  isRoot: boolean;
  children: ReactNode;
}): ReactNode {
  const [isFocused, hasSheet, isUncovering] = [useIsFocused(), useHasSheet(), useIsUncovering()];
  const isPainted = isFocused || (isRoot && (hasSheet || isUncovering));
  const style: CSSProperties = {
    ...SCENE,
    background: useColors().page,
    contentVisibility: isPainted ? "visible" : "hidden",
    opacity: isUncovering && !isRoot ? 0 : 1,
  };
  return (
    <div style={style}>
      {isRoot ? children : <AccountUpdates value={untilUncovering}>{children}</AccountUpdates>}
    </div>
  );
}

/** While a sheet holds the focus and waits for a choice, the root is painted beneath its screen. */
export function SheetScene({
  isSettled,
  children,
}: {
  isSettled: boolean;
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    useHasSheet.setState(isSettled);
    return () => useHasSheet.setState(false);
  }, [isSettled]);
  return <div style={{ ...SCENE, opacity: useIsUncovering() ? 0 : 1 }}>{children}</div>;
}
