import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { session } from "@/presentation/state/session";
import { newUser, seed } from "@testing/backend";
import { RootLayout } from "../../app/_layout";

export async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const setAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

/** Without `goals` the account is new. `fill` adds what else it holds. */
export async function signIn(goals, fill) {
  const user = await newUser();
  if (goals) await seed(user, "goals", [datedGoals("2020-01-01", { ...DEFAULT_GOALS, ...goals })]);
  await fill?.(user);
  await signInAs(user);
  return user;
}

export async function signInAs({ email, password }) {
  AppState.addEventListener.mockClear();
  render(<RootLayout />);
  await type("Email", email);
  await type("Password", password);
  await tap("Sign in");
}

export const signOut = () => act(() => session().signOut());
