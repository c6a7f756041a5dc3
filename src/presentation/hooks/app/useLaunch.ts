import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { watchConnection } from "@/data/network/watchConnection";
import { readPreferences } from "@/data/preferences/preferences";
import { useConnection } from "@/presentation/state/connection";
import { usePreferences } from "@/presentation/state/preferences";
import { publishSession, session } from "@/presentation/state/session";
import { FONTS } from "@/presentation/theme/typography";
import { useFailScreen } from "./useFailScreen";

async function readDevice(): Promise<void> {
  const [preferences] = await Promise.all([
    readPreferences(),
    session().account ?? session().resume(),
  ]);
  usePreferences.setState(preferences);
  publishSession();
}

/** True once the first screen can be drawn. Nothing here waits for the network. */
export function useLaunch(): boolean {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [isRead, setIsRead] = useState(false);
  const failScreen = useFailScreen();

  useEffect(() => {
    readDevice().then(() => setIsRead(true), failScreen);
    return watchConnection((isOnline) => useConnection.setState({ isOnline }));
  }, [failScreen]);

  return isRead && (hasFonts || fontError !== null);
}
