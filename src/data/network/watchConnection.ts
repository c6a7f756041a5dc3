import { addEventListener, configure } from "@react-native-community/netinfo";

// NetInfo would otherwise call a third party's server to test reachability.
configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener: (isOnline: boolean) => void): (() => void) =>
  addEventListener(({ isConnected }) => listener(isConnected !== false));
