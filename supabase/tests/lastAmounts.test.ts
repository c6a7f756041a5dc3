import { newUser, seed } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { Phone } from "@testing/phone";

const [tea, pie] = [foodWith({}), foodWith({})];

async function amountsOn({ account: { lastAmounts } }) {
  await lastAmounts.load();
  return lastAmounts.list.map(({ foodId, quantity }) => [foodId, quantity.amount]);
}

it("knows each food's last amount from years back without reading a day, until that entry is deleted", async () => {
  const user = await newUser();
  const entries = [
    entryOf(tea, 100, { date: "2023-03-01" }),
    entryOf(tea, 180, { date: "2024-03-01" }),
    entryOf(pie, 70, { date: "2025-03-01" }),
  ];
  await seed(user, "log_entries", entries);
  const phone = await Phone.of(user);
  await phone.relaunch();

  const reads = jest.spyOn(phone.disk, "get");
  expect(await amountsOn(phone)).toEqual([
    [pie.id, 70],
    [tea.id, 180],
  ]);
  expect(reads.mock.calls.flat().filter((key) => key.includes("log_entries"))).toEqual([]);

  await phone.revise(entries[0], 999);
  await phone.revise(entries[1], 200);
  await phone.revise(entries[2], null);
  await phone.sync();
  expect(await amountsOn(phone)).toEqual([[tea.id, 200]]);
});
