import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { claimStorage } from "@/core/storage/deviceStorage";
import { watchConnection } from "@/data/network/watchConnection";
import { useConnection } from "@/presentation/state/connection";
import { session } from "@/presentation/state/session";
import { FONTS } from "@/presentation/theme/typography";

type Launch = "reading" | "inAnotherTab" | "ready";

/** Ready once the first screen can be drawn. Nothing here waits for the network. */
export function useLaunch(): Launch {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [launch, setLaunch] = useState<Launch>("reading");
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    claimStorage(() => setLaunch("inAnotherTab"))
      .then(async () => session().account ?? session().resume())
      .then(() => setLaunch("ready"), showBoundary);
    return watchConnection((isOnline) => useConnection.setState({ isOnline }));
  }, [showBoundary]);
  return hasFonts || fontError !== null ? launch : "reading";
}
