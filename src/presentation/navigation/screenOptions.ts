import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { dayOf } from "@/domain/diary/days";
import { ErrorBoundary } from "@/presentation/components/ui/ErrorBoundary";
import { showDay } from "@/presentation/state/calendar";
import { useRoutes } from "./routes";

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? "none" : "default",
});

function Guarded({ children }: { children: ReactNode }): ReactNode {
  const navigation = useRoutes();

  function backToToday(): void {
    showDay(dayOf(new Date()));
    navigation.popTo("Tabs", { screen: "Today" });
  }

  return <ErrorBoundary onBack={backToToday}>{children}</ErrorBoundary>;
}

/** A screen that throws takes no other with it, and offers a way back. */
export const guardedScreen = ({ children }: { children: ReactNode }): ReactElement => (
  <Guarded>{children}</Guarded>
);
