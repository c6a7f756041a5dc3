import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { MAIN_INSTANCE, startEmulator } from "./emulator";

jest.mock("node:child_process");

const NETWORK = "supabase_network_kidney-nutrient-tracker";
const STATUS = {
  API_URL: "http://127.0.0.1:54321",
  DB_URL: "postgresql://postgres:postgres@127.0.0.1:54322/postgres",
  MAILPIT_URL: "http://127.0.0.1:54324",
  PUBLISHABLE_KEY: "sb_publishable_example",
};

/** Stands in for the official CLI and Docker. Gives the commands that changed something. */
async function startWithNetworkOn(address) {
  const changes = [];
  jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
  spawnSync.mockImplementation((program, args) => {
    const answers = { "--help": "--network-id", status: JSON.stringify(STATUS), inspect: address };
    const stdout = answers[args[0]] ?? answers[args[1]];
    if (stdout === undefined) changes.push([program, ...args].join(" "));
    return { status: 0, stdout: stdout ?? "" };
  });
  expect(await startEmulator()).toMatchObject({ url: STATUS.API_URL, mail: STATUS.MAILPIT_URL });
  return changes;
}

it("moves Docker's stack to a network that publishes on loopback, keeping its data", async () =>
  expect(await startWithNetworkOn("")).toEqual([
    `supabase stop --network-id ${NETWORK}`,
    `docker network create --opt com.docker.network.bridge.host_binding_ipv4=127.0.0.1 ${NETWORK}`,
    `supabase start --network-id ${NETWORK}`,
  ]));

it("leaves a stack on that network running", async () =>
  expect(await startWithNetworkOn("127.0.0.1")).toEqual([
    `supabase start --network-id ${NETWORK}`,
  ]));

it("agrees with config.toml, which has no section that CLI v3 refuses", () => {
  const config = readFileSync("supabase/config.toml", "utf8");
  expect(config).toContain(`project_id = "${MAIN_INSTANCE.projectId}"`);
  expect(config).not.toContain("[inbucket]");
});
