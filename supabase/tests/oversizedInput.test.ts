import { keyBy, omit, range } from "es-toolkit";
import { contentOf } from "@/data/store/tables";
import { withQuantity } from "@/domain/diary/entry";
import { MOST_PARTS } from "@/domain/foods/part";
import { perNutrient } from "@/domain/nutrients/nutrientTable";
import { GRAM } from "@/domain/units/quantity";
import { columnsFor, newUser, ownerColumn, rowsOf, sql } from "@testing/backend";
import { entryOf, foodWith } from "@testing/builders";
import { plant } from "@testing/laterRelease";
import { Phone } from "@testing/phone";
import { migrateTestDatabase, startTestEmulator } from "../../scripts/lib/testEmulator";
import { userWithEverything } from "./fullAccount";

const LAST_RELEASED_MIGRATION = 20270106233400;
const TOO_LARGE = "It is larger than 300 KB.";
const TOO_LONG = "It holds a text of more than 500 characters.";
const UNREADABLE = "It holds a value that the app could not read.";

const text = (length) => "x".repeat(length);
const nested = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));

function entryWith(fields, partFields = {}) {
  const entry = entryOf(foodWith({ potassiumMg: 400 }), 100);
  return { ...entry, parts: [{ ...entry.parts[0], ...partFields }], ...fields };
}

let user;
let writes = 0;

const insertFavorites = (count) => `insert into public.favorites (user_id, id, ref_type, ref_id)
  select '${user.id}', id, 'food', id from generate_series(1, ${count}) as id`;

/** The server's reason for refusing, or "taken". */
async function write(table, contents) {
  const updatedAt = new Date(Date.now() + ++writes);
  const rows = contents.map((content) => columnsFor(user.id, table, { ...content, updatedAt }));
  return (await user.client.from(table).upsert(rows)).error?.message ?? "taken";
}

describe("a user's input", () => {
  beforeAll(async () => (user = await newUser()));

  it.each([
    ["a 10 MB part name", entryWith({}, { name: text(10e6) }), TOO_LARGE],
    ["3 MB in its unit's label", entryWith({ unitLabel: text(3e6) }), TOO_LARGE],
    ["many short texts", entryWith({}, { notes: Array(700).fill(text(450)) }), TOO_LARGE],
    ["501 characters in a part name", entryWith({}, { name: text(501) }), TOO_LONG],
    [
      "JSON 2,000 deep",
      entryWith({}, { notes: nested(2000) }),
      "Its data is nested more than 8 levels deep.",
    ],
    ["the date infinity", entryWith({ date: "infinity" }), UNREADABLE],
    ["the density NaN", entryWith({ density: "NaN" }), UNREADABLE],
  ])("is refused as an entry with %s", async (_, entry, reason) => {
    expect(await write("log_entries", [entry])).toBe(reason);
    expect(await rowsOf("log_entries", user.id)).toEqual([]);
  });

  it("is taken as the largest entry that the app can make, which cannot then be swollen", async () => {
    const long = 1 / 7e5;
    const per100 = perNutrient(() => long);
    const entry = entryWith(
      { name: "🍅".repeat(500) },
      {
        ...{
          name: `${"🍅".repeat(80)} (deleted)`,
          dishId: "foundation-fdc2710000",
          fdcId: 2710000,
        },
        ...{ per100, listed: per100, withoutSalt: false },
        ...{ grams: long, fluidShare: long, density: long, saltShare: long },
      },
    );
    const parts = Array(MOST_PARTS).fill(entry.parts[0]);
    expect(await write("log_entries", [{ ...entry, parts, leftOut: parts }])).toBe("taken");
    expect(await write("log_entries", [{ ...entry, unitLabel: text(501) }])).toBe(TOO_LONG);
  });

  // Sent straight to the database, because the light emulator stalls on a request this long.
  it("is refused as 100,000 favorites", async () => {
    await expect(
      sql(
        `set request.jwt.claim.sub = '${user.id}'; set role authenticated; ${insertFavorites(100_000)}`,
      ),
    ).rejects.toThrow("One request can write at most 5,000 rows.");
    expect(await rowsOf("favorites", user.id)).toEqual([]);
  });

  it.each(["delete-account", "refresh-catalog", "verify-purchase"])(
    "is refused as a large request to %s",
    async (name) => {
      const { response } = await user.client.functions.invoke(name, {
        body: { token: text(20_000) },
      });
      expect([response.status, await response.json()]).toEqual([
        413,
        { message: "The request is larger than 16 KB." },
      ]);
    },
  );

  it("stays on the phone when refused, with a plain sentence, and the rest syncs", async () => {
    const phone = await Phone.of(await newUser());
    const [refused, fine] = [entryWith({ unitLabel: text(501) }), entryWith({})];
    await phone.account.diary.add([refused, fine]);
    await phone.sync();
    expect(keyBy(await phone.entries(), ({ id }) => id)).toMatchObject({
      [refused.id]: { syncState: "failed", failure: `The server refused it: ${TOO_LONG}` },
      [fine.id]: { syncState: "synced" },
    });
  });
});

describe("a full account", () => {
  beforeAll(async () => (user = await userWithEverything()));

  it.each([
    ["goals", 20_000],
    ["foods", 20_000],
    ["meals", 20_000],
    ["favorites", 20_000],
    ["alerts_sent", 100_000],
    ["log_entries", 500_000],
  ])(
    "holds of %s %d rows, deleted ones included, and can still change them",
    async (table, most) => {
      const { data: first } = await user.client
        .from(table)
        .select()
        .eq(ownerColumn(table), user.id)
        .single();
      const [last, extra] = range(2).map(() => {
        const { id, name } = foodWith({});
        return { ...first, id, ...(first.name && { name }) };
      });
      await sql(
        "update private.row_counts set stored = stored + $1 where user_id = $2 and table_name = $3",
        most - 2,
        user.id,
        table,
      );
      expect(await write(table, [first, last])).toBe("taken");
      expect(await write(table, [{ ...last, deletedAt: new Date() }])).toBe("taken");
      expect(await write(table, [extra])).toContain(
        `An account can hold at most ${most.toLocaleString("en-US")} `,
      );
      await sql(`delete from public.${table} where id = $1`, last.id);
      expect(await write(table, [extra])).toBe("taken");
    },
  );
});

describe("a database from before the limits", () => {
  const long = entryWith({ unitLabel: text(1e6) }, { name: text(1e6), notes: nested(2000) });
  const [endless, notANumber] = [entryWith({ date: "infinity" }), entryWith({ density: "NaN" })];

  beforeAll(async () => {
    await startTestEmulator(LAST_RELEASED_MIGRATION);
    user = await newUser();
    await plant(
      user,
      "log_entries",
      [long, endless, notANumber].map((entry) => omit(entry, ["leftOut"])),
    );
    await sql(insertFavorites(20_001));
    migrateTestDatabase();
  });
  afterAll(() => startTestEmulator());

  it("lets an oversized entry be edited and deleted, but not grow", async () => {
    const edited = withQuantity(contentOf("log_entries", long), { amount: 33.3, unit: GRAM });
    expect(await write("log_entries", [edited])).toBe("taken");
    expect(await write("log_entries", [{ ...edited, refId: text(501) }])).toBe(TOO_LONG);
    expect(await write("log_entries", [{ ...edited, density: "NaN" }])).toBe(UNREADABLE);
    expect(await write("log_entries", [{ ...edited, deletedAt: new Date() }])).toBe("taken");
  });

  it("lets an unreadable entry be mended or deleted", async () => {
    const changed = [
      { ...endless, deletedAt: new Date() },
      { ...notANumber, density: 1 },
    ];
    expect(await write("log_entries", changed)).toBe("taken");
  });

  it("lets an account with too many rows change them, add none, and be deleted", async () => {
    const favorite = { id: "1", refType: "food", refId: "1" };
    expect(await write("favorites", [{ ...favorite, deletedAt: new Date() }])).toBe("taken");
    expect(await write("favorites", [{ ...favorite, id: "new" }])).toBe(
      "An account can hold at most 20,000 favorites, counting deleted ones.",
    );
    expect((await user.client.functions.invoke("delete-account")).data).toEqual({ deleted: true });
    expect(await sql("table private.row_counts")).toEqual([]);
  });
});
