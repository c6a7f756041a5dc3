import { assert, asyncProperty, check } from "fast-check";
import { Outbox } from "@/data/store/outbox";
import { SEEDED } from "@testing/arbitraries";
import { sql } from "@testing/backend";
import { play } from "./simulation/play";
import { anySchedule } from "./simulation/schedule";

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 40);
const everyPhoneAgrees = asyncProperty(anySchedule, play);

async function expectDisagreement() {
  const { errorInstance } = await check(everyPhoneAgrees, { ...SEEDED, endOnFailure: true });
  expect(errorInstance).toHaveProperty("matcherResult.pass", false);
}

it(
  `loses, doubles and revives nothing in ${SCHEDULES} schedules`,
  () => assert(everyPhoneAgrees, { ...SEEDED, numRuns: SCHEDULES }),
  SCHEDULES * 10_000,
);

it("fails without the outbox's version check", async () => {
  const versionCheck = jest.spyOn(Outbox.prototype, "stillHolds").mockReturnValue(true);
  await expectDisagreement().finally(() => versionCheck.mockRestore());
});

it("fails without the newest-wins trigger", async () => {
  const setTrigger = (state) =>
    sql(`alter table public.log_entries ${state} trigger a_keep_newest`);
  await setTrigger("disable");
  await expectDisagreement().finally(() => setTrigger("enable"));
});
