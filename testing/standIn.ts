import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { offerToFunctions } from "../scripts/lib/testEmulator";

export type Answer = [status: number, body: unknown];

/** Answers the functions in JSON, on loopback. Gives the function that stops it. */
export async function serveStandIn(
  port: number,
  answer: (request: IncomingMessage, body: string) => Answer | Promise<Answer>,
): Promise<() => Promise<void>> {
  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request, await text(request));
    response
      .writeHead(status, { "content-type": "application/json", connection: "close" })
      .end(JSON.stringify(body));
  }).listen(port, "127.0.0.1");
  await once(server, "listening");
  const relay = await offerToFunctions(port);
  return async () => {
    relay?.close();
    await once(server.close(), "close");
  };
}
