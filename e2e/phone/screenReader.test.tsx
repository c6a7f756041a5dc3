import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";
import { SearchNote } from "@/presentation/components/search/SearchNote";
import { Button } from "@/presentation/components/ui/Button";
import { Field } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { Stepper } from "@/presentation/components/ui/Stepper";
import { dismissMessage, showMessage } from "@/presentation/state/message";

const Stack = createNativeStackNavigator();

function Page({ children }) {
  const navigation = useNavigation();
  return (
    <Screen>
      {children}
      <Text onPress={() => navigation.navigate("Second")}>Forward</Text>
      <Text onPress={navigation.goBack}>Back</Text>
    </Screen>
  );
}

const TwoScreens = ({ children }) => (
  <NavigationContainer>
    <Stack.Navigator>
      <Stack.Screen name="First">{() => <Page>{children}</Page>}</Stack.Screen>
      <Stack.Screen name="Second" component={Page} />
    </Stack.Navigator>
  </NavigationContainer>
);

const show = (content) => render(content, { wrapper: TwoScreens });
const press = (text) => act(async () => fireEvent.press(screen.getByText(text)));

/** What was said since the last look. */
async function heard() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls
    .splice(0)
    .map(([text, { queue }]) => (queue ? text : `cutting in: ${text}`));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(dismissMessage));

it("says a field's error with its label, once for each try", async () => {
  const form = (error) => (
    <>
      <Field label="Sodium" error={error} />
      <Button label="Save" onPress={() => undefined} />
    </>
  );
  show(form());
  expect(await heard()).toEqual([]);
  for (let tries = 0; tries < 2; tries++) {
    screen.rerender(form("Enter a number."));
    await press("Save");
    expect(await heard()).toEqual(["Sodium: Enter a number."]);
  }
});

it("says the search note that typing settles on", async () => {
  show(<SearchNote note="Showing “ban”." />);
  screen.rerender(<SearchNote note="Showing “banana”." />);
  expect(await heard()).toEqual(["Showing “banana”."]);
  screen.rerender(<SearchNote note="Showing “banana”." />);
  expect(await heard()).toEqual([]);
});

it("says a stepper's text only when it changes", async () => {
  show(<Stepper unit="day" text="May 12" />);
  expect(await heard()).toEqual([]);
  for (const text of ["May 11", "May 12"]) {
    screen.rerender(<Stepper unit="day" text={text} />);
    expect(await heard()).toEqual([text]);
  }
});

it("holds a covered screen's notice until it is in front, and does not repeat it", async () => {
  show(<Text />);
  await press("Forward");
  screen.rerender(<Notice text="Planning" />);
  expect(await heard()).toEqual([]);
  await press("Back");
  expect(await heard()).toEqual(["Planning"]);
  await press("Forward");
  await press("Back");
  expect(await heard()).toEqual([]);
});

it("says a failure once, though a form and the message bar both show it", async () => {
  show(<Notice isError text="Not saved." />);
  act(() => showMessage({ text: "Not saved.", isError: true }));
  expect(await heard()).toEqual(["Not saved."]);
  await press("Forward");
  expect(screen.getByText("Not saved.")).toBeVisible();
  expect(await heard()).toEqual([]);
});
