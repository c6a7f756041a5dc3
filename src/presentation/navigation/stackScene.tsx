import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

// A phone's stack keeps covered screens laid out, and uncovers them, by itself.

export const SCENE_OPTIONS: NativeStackNavigationOptions = {};

export const uncoverRoot = (close: () => void): void => close();

export const StackScene = ({ children }: { isRoot: boolean; children: ReactNode }): ReactNode =>
  children;

export const SheetScene = ({ children }: { isSettled: boolean; children: ReactNode }): ReactNode =>
  children;
