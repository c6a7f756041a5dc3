import { connect, createServer, type Server } from "node:net";
import { networkInterfaces } from "node:os";
import { pipeline } from "node:stream";

const VIRTUAL_INTERFACE = /^(docker|br-|veth|vbox|vmnet|utun|tun)/;

export function lanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : (addresses ?? [])))
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

/** Offers a loopback service on the address that a phone can reach. */
export async function offerOnAddress(
  loopbackUrl: string,
  address: string,
): Promise<{ url: string; relay: Server }> {
  const { hostname, port, protocol } = new URL(loopbackUrl);
  const relay = createServer((phone) =>
    pipeline(phone, connect(Number(port), hostname), phone, () => phone.destroy()),
  );
  await new Promise<void>((resolve, reject) => {
    // A taken port means that the emulator listens on every address already.
    relay.once("error", (error: NodeJS.ErrnoException) =>
      error.code === "EADDRINUSE" ? resolve() : reject(error),
    );
    relay.listen(Number(port), address, resolve);
  });
  return { url: `${protocol}//${address}:${port}`, relay };
}
