import { range } from "es-toolkit";
import { assert, asyncProperty } from "fast-check";
import { ConfirmedRows } from "@/data/store/confirmedRows";
import { Outbox } from "@/data/store/outbox";
import { SEEDED } from "@testing/arbitraries";
import { sql } from "@testing/backend";
import { play } from "./simulation/play";
import { anySchedule } from "./simulation/schedule";

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 40);
/** Each lane has an account of its own, so several can wait for the server at once. */
const LANES = 10;
const everyPhoneAgrees = asyncProperty(anySchedule, play);

const change = (action, link) => ({ kind: "change", phone: 0, action, pick: 0, link });
const sync = (mishap) => ({ kind: "sync", phone: 0, mishap, at: 0, change: change("amount") });

/** The steps end well, until `spoil` takes a guard away. It gives a function that puts the guard back. */
async function expectToCatch(steps, spoil) {
  const schedule = { clockHoursOff: [0, 0], disaster: "restore", steps };
  await play(schedule);
  const mend = await spoil();
  await expect(play(schedule).finally(mend)).rejects.toHaveProperty("matcherResult.pass", false);
}

function stub(owner, method, value) {
  const spy = jest.spyOn(owner.prototype, method).mockReturnValue(value);
  return () => spy.mockRestore();
}

it(
  `loses, doubles and revives nothing in ${SCHEDULES} schedules`,
  () =>
    Promise.all(
      range(LANES).map((lane) =>
        assert(everyPhoneAgrees, {
          seed: SEEDED.seed + lane,
          numRuns: Math.ceil(SCHEDULES / LANES),
          endOnFailure: true,
        }),
      ),
    ),
  SCHEDULES * 10_000,
);

it("keeps a goal changed after a restore, though its sync is cut short and the app relaunched", () => {
  const steps = [
    ...["log", "kcal", "star"].map((action) => ({ kind: "change", action, link: "online" })),
    { kind: "disaster" },
    { kind: "change", action: "potassiumMg", link: "later" },
    { kind: "sync", mishap: "replyLost", at: 5 },
    { kind: "relaunch" },
  ];
  return play({
    clockHoursOff: [0, 0],
    disaster: "restore",
    steps: steps.map((step) => ({ phone: 0, pick: 0, ...step })),
  });
});

it("fails without the outbox's version check", () =>
  expectToCatch([change("log", "later"), sync("editDuring"), { kind: "relaunch", phone: 0 }], () =>
    stub(Outbox, "stillHolds", true),
  ));

it("fails when phones send nothing back after a restore", () =>
  expectToCatch([change("log", "online"), { kind: "disaster", phone: 0, pick: 0 }], () =>
    stub(ConfirmedRows, "withdraw"),
  ));

it("fails without the newest-wins trigger", () => {
  const setTrigger = (state) =>
    sql(`alter table public.log_entries ${state} trigger a_keep_newest`);
  return expectToCatch(
    [change("log", "later"), sync("timeout"), sync("none"), change("amount", "online")],
    () => setTrigger("disable").then(() => () => setTrigger("enable")),
  );
});
