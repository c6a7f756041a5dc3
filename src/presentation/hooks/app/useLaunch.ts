import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { watchConnection } from "@/data/network/watchConnection";
import { useConnection } from "@/presentation/state/connection";
import { session } from "@/presentation/state/session";
import { FONTS } from "@/presentation/theme/typography";

/** True once the first screen can be drawn. Nothing here waits for the network. */
export function useLaunch(): boolean {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [isRead, setIsRead] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const resume = async (): Promise<unknown> => session().account ?? session().resume();
    resume().then(() => setIsRead(true), showBoundary);
    return watchConnection((isOnline) => useConnection.setState({ isOnline }));
  }, [showBoundary]);
  return isRead && (hasFonts || fontError !== null);
}
