import { screen, waitFor } from "@testing-library/react-native";
import { now } from "@/core/clock";
import { seed, sql } from "@testing/backend";
import { foodWith } from "@testing/builders";
import { setAppState, signIn, signOut, tap } from "./user";

jest.mock("@/core/clock", () => ({ now: jest.fn(() => new Date()) }));

const setClock = (time) => now.mockImplementation(() => new Date(time));

let user;

async function expectPlaces(places) {
  const query =
    "select date || ' ' || meal_slot as place from log_entries where user_id = $1 order by 1";
  await waitFor(async () =>
    expect((await sql(query, user.id)).map(({ place }) => place)).toEqual(places),
  );
}

async function sleepUntil(time) {
  await setAppState("background");
  setClock(time);
  await setAppState("active");
}

async function logFavorite() {
  await tap("Favorites", "tab");
  await tap(/^Log .*Oatcake/);
}

beforeEach(async () => {
  setClock("2026-05-12T19:00");
  const food = foodWith({}, { name: "Oatcake" });
  user = await signIn({}, async (account) => {
    await seed(account, "foods", [food]);
    await seed(account, "favorites", [{ id: food.id, refType: "food", refId: food.id }]);
  });
  await screen.findByText(/^Last synced/);
});

afterEach(signOut);

it("logs a favorite to breakfast on waking from the night", async () => {
  await logFavorite();
  await tap("Today", "tab");
  await sleepUntil("2026-05-13T08:00");
  await logFavorite();
  expect(screen.getByText("Logs to Today · Breakfast")).toBeVisible();
  await expectPlaces(["2026-05-12 dinner", "2026-05-13 breakfast"]);
});

it("reads the clock at the tap, before yesterday's page has redrawn", async () => {
  await tap("Previous day");
  setClock("2026-05-13T08:00");
  await tap("+ Fluid");
  expect(screen.getByText("Wednesday, May 13")).toBeVisible();
  await expectPlaces(["2026-05-13 breakfast"]);
});

it("lets go of the meal that Food Search was opened for", async () => {
  await logFavorite();
  await tap("Today", "tab");
  await tap("Add to Dinner");
  await sleepUntil("2026-05-13T08:00");
  await tap(/^Log .*Oatcake/);
  await expectPlaces(["2026-05-12 dinner", "2026-05-13 breakfast"]);
});

it("keeps a chosen day through a short absence, but not through an hour's", async () => {
  await tap("Previous day");
  await sleepUntil("2026-05-12T19:30");
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await sleepUntil("2026-05-12T20:30");
  expect(screen.getByRole("heading", { name: "Today" })).toBeVisible();
});
