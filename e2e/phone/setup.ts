import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import WebSocketClient from "ws";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id) => ({ id })),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

// The preset's networking is a stub; Node's own reaches the emulator.
const { fetch, Headers, Response, AbortController } = jest
  .requireActual("node:vm")
  .runInThisContext("globalThis");
for (const [name, value] of Object.entries({
  fetch,
  Headers,
  Response,
  AbortController,
  WebSocket: WebSocketClient,
})) {
  Object.defineProperty(globalThis, name, { value });
}

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
