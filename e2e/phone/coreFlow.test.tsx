import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AccessibilityInfo, Linking, Modal, Platform } from "react-native";
import { dayOf } from "@/domain/diary/days";
import { rowsOf, seed } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { setAppState, signIn, signOut, tap, type } from "./user";

const resume = () => setAppState("active");

const heard = (words) =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls
    .map(([text]) => text)
    .filter((text) => words.test(text));

function answerPermissionWith(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync
    .mockReset()
    .mockImplementation(() =>
      Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false })(),
    );
}

beforeEach(() => {
  Notifications.scheduleNotificationAsync.mockClear();
  answerPermissionWith(true);
});

afterEach(signOut);

it("takes a new user from goals to a notification, asking permission at the first alert", async () => {
  const user = await signIn();
  await tap("Save");
  await tap("Add to Dinner");
  await type("Search foods", "mustard greens fat added");
  fireEvent.press(await screen.findByText(/^Mustard greens/));
  await tap("g", "radio");
  await type("Quantity", "525");
  await tap("Log");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
  await tap("Log to Dinner");

  await screen.findByRole("button", { name: /^Potassium: 2,100 of 2,000 mg, 105%, over goal/ });
  expect(await screen.findByTestId("goal-alert")).toHaveTextContent(/Potassium is over your goal/);
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          content: { title: "Potassium is over your goal", body: "Potassium: 2,100 of 2,000 mg" },
          trigger: Platform.OS === "android" ? { channelId: "goal-alerts" } : null,
        },
      ],
    ]),
  );

  const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channelsBefore = Notifications.setNotificationChannelAsync.mock.invocationCallOrder.filter(
    (made) => made < asked,
  );
  expect(channelsBefore).toHaveLength(Platform.OS === "android" ? 1 : 0);

  await tap("See why");
  expect(await screen.findByTestId("breakdown-summary")).toHaveTextContent(
    /105%Potassium.*brought all of it/,
  );
  await waitFor(async () => expect(await rowsOf("log_entries", user.id)).toHaveLength(1));

  await waitFor(() => expect(heard(/brought all of it/)).toHaveLength(1));
  expect(heard(/is over your goal/)).toEqual([
    "Potassium is over your goal. Potassium: 2,100 of 2,000 mg",
  ]);
});

it("shows a notification while the app is in front", async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it("keeps the banner when permission is denied, and Settings says how to allow it", async () => {
  answerPermissionWith(false);
  await signIn({ waterMl: 200 });
  await tap("+ Fluid");
  await screen.findByTestId("goal-alert");
  await tap("Settings", "tab");
  await tap("Open phone settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await resume();
  expect(screen.queryByText(/blocks notifications/)).toBeNull();
});

it("fetches another phone's entry on resume, and alerts for it", async () => {
  const user = await signIn({});
  await screen.findByText(/^Last synced/);
  await seed(user, "log_entries", [
    entryOf(foodWith({ sodiumMg: 2500 }), 100, { date: dayOf(new Date()) }),
  ]);
  await resume();
  expect(await screen.findByTestId("goal-alert")).toHaveTextContent(/Sodium is over/);
});

it("sends no notification once they are switched off", async () => {
  await signIn({ waterMl: 200 });
  await tap("Settings", "tab");
  await tap("Notifications", "switch");
  await tap("Today", "tab");
  await tap("+ Fluid");
  await screen.findByTestId("goal-alert");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
