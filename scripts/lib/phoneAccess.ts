import { once } from "node:events";
import { connect, type Server } from "node:net";
import { networkInterfaces } from "node:os";
import { relayPort } from "./relay";

const VIRTUAL_INTERFACE = /^(docker|br-|veth|vbox|vmnet|utun|tun)/;
/** Expo takes only one of these. */
const EXPO_HOST_FLAG = /^(-m|--host|--lan|--localhost|--tunnel|--offline)(=|$)/;
const ANSWER_WITHIN_MS = 1000;
const EXPOSURE =
  "Its secret key is well known, so anyone on this network can read, change or delete every account in it.";

export function startOptions(args: string[]): { isForPhone: boolean; expoFlags: string[] } {
  const isForPhone = args.includes("--phone");
  const given = args.filter((arg) => arg !== "--phone");
  const hasHost = isForPhone || given.some((arg) => EXPO_HOST_FLAG.test(arg));
  return { isForPhone, expoFlags: hasHost ? given : ["--localhost", ...given] };
}

const lanAddress = (): string | undefined =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : (addresses ?? [])))
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

const portOf = (url: string): number => Number(new URL(url).port);

function answersOn(port: number, address: string): Promise<boolean> {
  const socket = connect({ port, host: address, signal: AbortSignal.timeout(ANSWER_WITHIN_MS) });
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Tried rather than assumed: not every container engine keeps to a network's loopback setting. */
export async function describeReach(emulatorUrl: string, address = lanAddress()): Promise<string> {
  return address && (await answersOn(portOf(emulatorUrl), address))
    ? `Warning: your container engine also opened the emulator on ${address}. ${EXPOSURE} ` +
        "Run `supabase stop`, and set the engine to publish ports on localhost only."
    : "The emulator is closed to the network.";
}

/** Opens the emulator's API, but not its database or inbox, until this process ends. */
export async function openToPhones(
  emulatorUrl: string,
  address = lanAddress(),
): Promise<{ url: string; warning: string; relay: Server | null }> {
  if (!address)
    throw new Error("This computer is on no network. Join the phone's Wi-Fi, then try again.");
  const port = portOf(emulatorUrl);
  const url = `http://${address}:${port}`;
  return {
    url,
    warning: `Warning: the emulator is open at ${url}, unencrypted. ${EXPOSURE} Use a network that you trust, and no real health data.`,
    relay: (await answersOn(port, address)) ? null : await relayPort(port, address),
  };
}
