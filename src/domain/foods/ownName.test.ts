import { freeName } from "./freeName";
import { parseOwnName } from "./ownName";

const stew = { id: "stew", name: "Mom's beef stew", deletedAt: null };
const parse = (name, own = [stew]) => parseOwnName(name, "new", own, "food");

it.each(["\u200b", "\u200d \u2060", "\u3164", "\u2800", "\u00ad", "\ufe0f", "\u202e"])(
  "refuses invisible name %#",
  (name) => expect(parse(name).message).toContain("only invisible characters"),
);

it.each([
  "Mom’s beef stew",
  "MOM`S BEEF STEW",
  "Mom´s beef stew",
  "Moms beefstew",
  "“Mom's” beef stew",
  "Mom's\u200b beef stew",
  "Ｍom's beef stew",
])("takes %j for a name that is there already", (name) =>
  expect(parse(name).message).toMatch(/named “Mom's beef stew”.*capitals, quotes or spaces/),
);

it("frees the name of what was deleted", () =>
  expect(parse(stew.name, [{ ...stew, deletedAt: "2027-01-01" }]).ok).toBe(true));

it("tidies spacing, and keeps the joiners that scripts and emoji need", () => {
  expect(parse(" Oat\u00a0 \tmilk\n").value).toBe("Oat milk");
  expect(parse("👩\u200d🍳").value).toBe("👩\u200d🍳");
});

it("holds a name to 1 to 80 characters", () => {
  expect(parse("🍅".repeat(80)).ok).toBe(true);
  expect(parse("a".repeat(81)).message).toContain("at most 80");
  expect(parse(" \u0000").message).toBe("Enter a name.");
});

it("shortens a name between words", () =>
  expect(freeName("Chicken, ".repeat(12), [])).toBe(`${"Chicken, ".repeat(8)}Chicken…`));
