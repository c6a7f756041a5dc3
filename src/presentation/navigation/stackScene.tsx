import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

export const SCENE_OPTIONS: NativeStackNavigationOptions = {};

/** A phone's stack keeps a covered screen laid out by itself. */
export const StackScene = ({ children }: { children: ReactNode }): ReactNode => children;
