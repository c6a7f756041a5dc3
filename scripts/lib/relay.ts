import { once } from "node:events";
import { connect, createServer, type Server } from "node:net";
import { pipeline } from "node:stream";

/** Offers a loopback port on one more of this computer's addresses, to the callers that it admits. */
export async function relayPort(
  port: number,
  address: string,
  admits: (caller: string) => boolean = () => true,
): Promise<Server> {
  const relay = createServer((caller) => {
    if (admits(caller.remoteAddress ?? ""))
      pipeline(caller, connect(port, "127.0.0.1"), caller, () => caller.destroy());
    else caller.destroy();
  });
  await once(relay.listen(port, address), "listening");
  return relay;
}
