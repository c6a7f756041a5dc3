import { randomUUID } from "node:crypto";
import {
  ALL_TABLES,
  anonymousClient,
  catalogRows,
  newUser,
  ownerColumn,
  rowsOf,
  sql,
} from "@testing/backend";
import { userWithEverything } from "./fullAccount";

const LATER = "2099-01-01T00:00:00Z";
const EDITS = { users: { premium: true }, purchases: { status: "active" } };

let owner, callers;

beforeAll(async () => {
  owner = await userWithEverything();
  callers = {
    "another user": await newUser(),
    "an anonymous caller": { client: anonymousClient() },
  };
});

/** Tries to change, overwrite, take over, copy and delete a row. */
async function tryEveryWrite({ client, id }, table, row) {
  const edit = EDITS[table] ?? { deleted_at: LATER, updated_at: LATER };
  const key = table === "purchases" ? "transaction_id" : "id";
  await client.from(table).update(edit).eq(key, row[key]);
  await client.from(table).upsert({ ...row, ...edit });
  await client.from(table).upsert({ ...row, ...edit, [ownerColumn(table)]: id });
  await client.from(table).insert({ ...row, [key]: randomUUID(), ...edit });
  await client.from(table).delete().eq(key, row[key]);
}

describe.each(["another user", "an anonymous caller"])("%s", (who) => {
  it.each(ALL_TABLES)("can neither read nor write a user's %s", async (table) => {
    const before = await rowsOf(table, owner.id);
    const readAs = async ({ client }) =>
      (await client.from(table).select().eq(ownerColumn(table), owner.id)).data ?? [];
    expect(await readAs(owner)).toHaveLength(1);
    expect(await readAs(callers[who])).toEqual([]);
    await tryEveryWrite(callers[who], table, (await readAs(owner))[0]);
    expect(await rowsOf(table, owner.id)).toEqual(before);
  });

  it("pulls nothing of a user's", async () => {
    const { data } = await callers[who].client.rpc("pull_changes", {
      account: owner.id,
      cursors: {},
    });
    expect([Object.values(data?.rows ?? {}).flat(), data?.plan ?? null]).toEqual([[], null]);
  });

  it("cannot refresh the catalog", async () => {
    for (const headers of [{}, { "x-refresh-secret": "a guess" }]) {
      const { error } = await callers[who].client.functions.invoke("refresh-catalog", { headers });
      expect(error.context.status).toBe(401);
    }
  });
});

it.each(["users", "purchases"])("a user cannot write their own row of %s", async (table) => {
  const before = await rowsOf(table, owner.id);
  await tryEveryWrite(owner, table, before[0]);
  expect(await rowsOf(table, owner.id)).toEqual(before);
});

it.each(["foods", "meals"])(
  "everyone reads the catalog's %s, and no user changes them",
  async (table) => {
    const before = await catalogRows(table);
    const { data } = await anonymousClient().from(table).select();
    expect(data).toHaveLength(before.length);
    await tryEveryWrite(owner, table, data[0]);
    expect(await catalogRows(table)).toEqual(before);
  },
);

it("secures every table, and lets users call only the pull and the check for a restore", async () => {
  expect(
    await sql(
      "select tablename from pg_tables where schemaname in ('public', 'private') and not rowsecurity",
    ),
  ).toEqual([]);
  const callable = await sql(`
    select proname, role from pg_proc, unnest(array['anon', 'authenticated']) role
    where pronamespace = 'public'::regnamespace and has_function_privilege(role, oid, 'execute')
      and not exists (select from pg_depend where objid = oid and deptype = 'e')
    order by proname, role`);
  expect(callable).toEqual([
    { proname: "has_lost_changes", role: "anon" },
    { proname: "has_lost_changes", role: "authenticated" },
    { proname: "pull_changes", role: "authenticated" },
  ]);
});
