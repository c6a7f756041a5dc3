import { spawnSync } from "node:child_process";
import { BlockList, type Server } from "node:net";
import { relayPort } from "./relay";

/** How containers reach this computer under Docker Engine on Linux. */
export interface Bridge {
  /** What `host.docker.internal` stands for. */
  gateway: string;
  /** Where the project's containers call from, such as 172.18.0.0/16. */
  subnet: string;
}

const PUBLISHES_ON = "com.docker.network.bridge.host_binding_ipv4";
const LOOPBACK = "127.0.0.1";

/** Empty on a failure: the Supabase CLI says best that Docker is down, and it also runs on Podman. */
function dockerNetwork(...args: string[]): string {
  const { status, stdout } = spawnSync("docker", ["network", ...args], { encoding: "utf8" });
  return status === 0 ? stdout.trim() : "";
}

const inspect = (network: string, field: string): string =>
  dockerNetwork("inspect", network, "--format", `{{${field}}}`);

/** The name that the CLI would choose, so that a `supabase db reset` by hand stays on it too. */
export const networkOf = (projectId: string): string => `supabase_network_${projectId}`;

export const hasLoopbackNetwork = (projectId: string): boolean =>
  inspect(networkOf(projectId), `index .Options "${PUBLISHES_ON}"`) === LOOPBACK;

/** Supabase's documented way to keep the stack's ports off the local network. */
export const createLoopbackNetwork = (projectId: string): void =>
  void dockerNetwork("create", "--opt", `${PUBLISHES_ON}=${LOOPBACK}`, networkOf(projectId));

export function bridgeOf(projectId: string): Bridge | undefined {
  const gateway = inspect("bridge", "(index .IPAM.Config 0).Gateway");
  const subnet = inspect(networkOf(projectId), "(index .IPAM.Config 0).Subnet");
  return gateway && subnet ? { gateway, subnet } : undefined;
}

/** Lets the project's containers, and nobody else, call a loopback port. */
export async function offerOnBridge(
  port: number,
  { gateway, subnet }: Bridge,
): Promise<Server | null> {
  const [start = "", prefix] = subnet.split("/");
  const containers = new BlockList();
  containers.addSubnet(start, Number(prefix));
  return relayPort(port, gateway, (caller) => containers.check(caller)).catch(
    (error: NodeJS.ErrnoException) => {
      // Docker Desktop's bridge is in a virtual machine, which forwards to loopback by itself.
      if (error.code === "EADDRNOTAVAIL") return null;
      throw error;
    },
  );
}
