import { array, constant, constantFrom, nat, oneof, record } from "fast-check";

const phone = nat(2);

const change = record({
  kind: constant("change"),
  phone,
  action: constantFrom(
    "log",
    "log",
    "amount",
    "amount",
    "name",
    "delete",
    "star",
    "unstar",
    "potassiumMg",
    "kcal",
  ),
  pick: nat(5),
  /** What the sync that follows it meets. With "later", the schedule's next sync is that one. */
  link: constantFrom("online", "offline", "later"),
});

/** The mishap strikes the request, or for a kill the storage write, numbered `at`. */
const sync = record({
  kind: constant("sync"),
  phone,
  mishap: constantFrom(
    "none",
    "none",
    "none",
    "replyLost",
    "timeout",
    429,
    500,
    503,
    "editDuring",
    "editDuring",
    "kill",
    "kill",
  ),
  at: nat(5),
  change,
});

const other = record({
  kind: constantFrom(
    "signal",
    "relaunch",
    "lateDelivery",
    "correctClock",
    "unreadableRow",
    "slowLink",
    "backlog",
    "backup",
    "disaster",
    "disaster",
  ),
  phone,
  pick: nat(5),
});

export const anySchedule = record({
  clockHoursOff: array(constantFrom(0, 0, 0, -24, 2, 5 * 365 * 24), { minLength: 2, maxLength: 3 }),
  /** Never both: a row that the server and its only phone have lost is gone. */
  disaster: constantFrom("restore", "restore", "damagedRow"),
  steps: array(
    oneof(
      { arbitrary: change, weight: 7 },
      { arbitrary: sync, weight: 5 },
      { arbitrary: other, weight: 5 },
    ),
    {
      minLength: 10,
      maxLength: 40,
      size: "max",
    },
  ),
});
