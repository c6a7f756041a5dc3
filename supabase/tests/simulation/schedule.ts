import { array, constant, constantFrom, integer, nat, oneof, record } from "fast-check";

const phone = nat(2);

const change = record({
  kind: constant("change"),
  phone,
  action: constantFrom("log", "edit", "edit", "delete", "star", "unstar", "goals"),
  pick: nat(5),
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

const other = record({ kind: constantFrom("signal", "relaunch", "lateDelivery"), phone });

export const anySchedule = record({
  clockDaysOff: array(integer({ min: -1, max: 1 }), { minLength: 2, maxLength: 3 }),
  steps: array(oneof({ arbitrary: change, weight: 5 }, { arbitrary: sync, weight: 5 }, other), {
    minLength: 10,
    maxLength: 40,
    size: "max",
  }),
});
