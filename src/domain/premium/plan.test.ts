import { range } from "es-toolkit";
import { maySaveCustomItem } from "./plan";

const PLANS = {
  free: { premium: false, premiumExpiresAt: null },
  premium: { premium: true, premiumExpiresAt: "2027-02-01T00:00:00Z" },
  lapsed: { premium: true, premiumExpiresAt: "2027-01-01T00:00:00Z" },
};

it.each([
  ["free", 19, "new", true],
  ["free", 20, "new", false],
  ["premium", 20, "new", true],
  ["lapsed", 25, "new", false],
  ["lapsed", 25, "item 24", true],
])("a %s user with %d items saving %s: %s", (plan, count, id, isAllowed) => {
  const items = range(count).map((index) => ({ id: `item ${index}` }));
  expect(maySaveCustomItem(id, items, PLANS[plan], new Date("2027-01-06"))).toBe(isAllowed);
});
