import { DEFAULT_GOALS, goalsOn } from "@/domain/goals/goals";
import { newUser } from "@testing/backend";
import { Phone } from "@testing/phone";

const DAY_MS = 86_400_000;
let a, b;

beforeEach(async () => {
  const user = await newUser();
  [a, b] = await Promise.all([Phone.of(user), Phone.of(user)]);
  a.time += 60_000;
});

const save = (phone, goals) => phone.account.goals.change(goals).then(() => phone.sync());

async function expectOnBoth(goals) {
  for (const phone of [a, b]) {
    await phone.sync();
    expect(goalsOn(phone.account.goals.history(), "2027-02-01")).toEqual({
      ...DEFAULT_GOALS,
      ...goals,
    });
    expect([phone.store.outbox.all(), phone.errors]).toEqual([[], []]);
  }
}

it.each([-1, 0, 1])("keeps the other's potassium when fluid changes %d days off", async (days) => {
  await save(b, {});
  await a.sync();
  await save(b, { potassiumMg: 1500 });
  a.time += days * DAY_MS;
  await save(a, { waterMl: 1000 });
  await expectOnBoth({ potassiumMg: 1500, waterMl: 1000 });
});

describe("two phones on onboarding", () => {
  it.each([{}, DEFAULT_GOALS])(
    "keep the saved goals against placeholders",
    async (placeholders) => {
      await save(b, { potassiumMg: 1200 });
      expect(a.account.account.isNew()).toBe(true);
      await save(a, placeholders);
      await expectOnBoth({ potassiumMg: 1200 });
      expect(a.account.account.overruledChanges()).toMatchObject([{ kind: "goals" }]);
    },
  );

  it.each([0, 1])("keep them against placeholders saved offline %d days later", async (days) => {
    await save(b, { potassiumMg: 1200 });
    a.time += days * DAY_MS;
    await a.whileOffline(() => a.account.goals.change({}));
    await a.whileOffline(() => a.account.goals.change({ waterMl: 1000 }));
    await a.whileOffline(() => a.relaunch());
    await expectOnBoth({ potassiumMg: 1200, waterMl: 1000 });
  });

  it("let goals typed offline replace later placeholders, but no later goal", async () => {
    await b.whileOffline(() => b.account.goals.change({ potassiumMg: 1200, sodiumMg: 1800 }));
    await save(a, { sodiumMg: 1500 });
    await b.sync();
    await expectOnBoth({ potassiumMg: 1200, sodiumMg: 1500 });
  });

  it("keep what each typed when both save at once", async () => {
    await Promise.all([save(a, { waterMl: 1000 }), save(b, { potassiumMg: 1200 })]);
    await expectOnBoth({ potassiumMg: 1200, waterMl: 1000 });
  });
});
