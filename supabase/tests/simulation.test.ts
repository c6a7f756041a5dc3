import { range } from "es-toolkit";
import { assert, asyncProperty, check } from "fast-check";
import { Outbox } from "@/data/store/outbox";
import { SEEDED } from "@testing/arbitraries";
import { sql } from "@testing/backend";
import { play } from "./simulation/play";
import { anySchedule } from "./simulation/schedule";

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 40);
/** Each schedule has an account of its own, so several can wait for the server at once. */
const LANES = 4;
const everyPhoneAgrees = asyncProperty(anySchedule, play);

async function expectDisagreement() {
  const { errorInstance } = await check(everyPhoneAgrees, { ...SEEDED, endOnFailure: true });
  expect(errorInstance).toHaveProperty("matcherResult.pass", false);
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
