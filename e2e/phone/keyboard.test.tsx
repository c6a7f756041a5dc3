import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { seed } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { signIn, signOut, tap, type } from "./user";

afterEach(signOut);

it("gives the results the room above a small phone's keyboard, until one is logged", async () => {
  await signIn({}, (user) => seed(user, "foods", [foodWith({}, { name: "Farl" })]));
  await screen.findByText(/^Last synced/);
  await tap("Add to Dinner");
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 370 } }));
  await type("Search foods", "40 g farl");
  await screen.findByText("Farl");
  expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  expect(screen.queryByRole("tab", { name: "My foods" })).toBeNull();

  await tap("Log 40 g of Farl");
  expect(await screen.findByText("Done · 1 food added")).toBeVisible();
  expect(screen.getByRole("tab", { name: "My foods" })).toBeVisible();
});
