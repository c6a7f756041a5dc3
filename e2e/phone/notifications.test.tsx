import { act, renderHook, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { localNotifier } from "@/data/notifications/localNotifier";
import { useNotificationPermission } from "@/presentation/hooks/alerts/useNotificationPermission";
import { dismissMessage, useMessage } from "@/presentation/state/message";

const UNASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const GRANTED = { granted: true, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.setNotificationChannelAsync.mockResolvedValue({});
  Notifications.getPermissionsAsync.mockResolvedValue(UNASKED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

it.each([
  ["granted", GRANTED],
  ["denied", DENIED],
])("does not ask again once permission is %s", async (permission, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await localNotifier.ask()).toBe(permission);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("still asks and notifies when the channel cannot be made", async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error("Call was rejected"));
  expect(await localNotifier.ask()).toBe("granted");
  await localNotifier.show("Title", "Body");
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ content: { title: "Title", body: "Body" }, trigger: null }],
  ]);
});

it("makes the channel on an Android that never had to ask", async () => {
  await localNotifier.show("Title", "Body");
  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === "android" ? ["goal-alerts"] : [],
  );
});

it("notices on waking that permission was taken away", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  const { result } = renderHook(useNotificationPermission);
  await waitFor(() => expect(result.current.permission).toBe("granted"));
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  const [[, onChange]] = AppState.addEventListener.mock.calls;
  await act(async () => onChange("active"));
  expect(result.current.permission).toBe("denied");
});

it("tells the user when the question itself fails", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  Notifications.requestPermissionsAsync.mockRejectedValue(new Error("Call was rejected"));
  const { result } = renderHook(useNotificationPermission);
  await act(result.current.ask);
  expect(useMessage.getState().message).toMatchObject({ isError: true });
  dismissMessage();
});
