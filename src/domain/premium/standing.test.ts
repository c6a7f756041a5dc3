import { addHours } from "date-fns";
import { isCheckDue, standingOf } from "./standing";

const endsAt = "2027-03-10T17:00:00Z";
const at = (hoursAfterEnd) => (hoursAfterEnd === null ? null : addHours(endsAt, hoursAfterEnd));
const subscription = (checked, changes) => ({
  plan: { premium: true, premiumExpiresAt: endsAt },
  endsAt,
  hasUncheckedReceipt: false,
  checkedAt: at(checked),
  ...changes,
});
const NEVER_BOUGHT = { plan: { premium: false, premiumExpiresAt: null }, endsAt: null };

it.each([
  [-1, null, {}, "active", "Active until March 10, 2027."],
  [1, -1, {}, "renewing", "Premium ran until March 10, 2027. A renewal is not confirmed yet."],
  [2, 1, {}, "ended", "Premium ended on March 10, 2027."],
  [2, 1, { hasUncheckedReceipt: true }, "confirming", "Your purchase is not confirmed yet."],
  [0, null, NEVER_BOUGHT, "free", null],
])(
  "%d hours after the end, last checked at %s, with %j: %s",
  (hours, checked, changes, stage, note) =>
    expect(standingOf(subscription(checked, changes), at(hours))).toEqual({ stage, note }),
);

it.each([
  [-300, null, true],
  [-300, -323, false],
  [-300, -324, true],
  [-5, -5.5, false],
  [-5, -6, true],
  [0.1, -0.1, true],
  [0.2, 0.1, false],
  [59 * 24, null, true],
  [61 * 24, null, false],
])("%d hours after the end, last checked at %s, a check is due: %s", (hours, checked, isDue) =>
  expect(isCheckDue(subscription(checked), at(hours))).toBe(isDue),
);

it("never checks an account that has not had Premium", () =>
  expect(isCheckDue(subscription(null, NEVER_BOUGHT), at(0))).toBe(false));
