import { omit, pick } from "es-toolkit";
import { entryWithoutSalt } from "@/domain/diary/entrySalt";
import { madeWithoutSalt } from "@/domain/foods/recipeSalt";
import { catalogItems, columnsFor, newUser, seed } from "@testing/backend";
import { entryOf } from "@testing/builders";
import { Phone } from "@testing/phone";

const WHITE_RICE = 2708408;
const FIRST_PART_FIELDS = ["name", "per100", "fluidShare", "density", "source", "fdcId"];

const unsaltedRice = async () =>
  entryOf(madeWithoutSalt((await catalogItems()).get(WHITE_RICE)), 79);

it("keeps left-out salt through an edit on the first release", async () => {
  const [user, entry] = [await newUser(), await unsaltedRice()];
  const phone = await Phone.of(user);
  await phone.log(entry);
  await phone.sync();

  const parts = entry.parts.map((part) => ({
    ...pick(part, FIRST_PART_FIELDS),
    grams: part.grams * 2,
  }));
  await seed(user, "log_entries", [
    { ...omit(entry, ["leftOut"]), amount: 158, grams: 158, parts },
  ]);
  await phone.sync();
  const [edited] = await phone.entries();
  expect(entryWithoutSalt(edited, false).snapshot.sodiumMg).toBeCloseTo(387.1);
});

it("refuses something left out that is not a part", async () => {
  const user = await newUser();
  const row = columnsFor(user.id, "log_entries", { ...(await unsaltedRice()), leftOut: [{}] });
  const { error } = await user.client.from("log_entries").insert(row);
  expect(error.message).toContain("the app could not read");
});
