import { once } from "node:events";
import { createServer } from "node:http";
import { offerOnAddress } from "./phoneAccess";

// A second loopback address stands in for the local network. macOS has only the first.
const withSecondAddress = process.platform === "darwin" ? it.skip : it;

withSecondAddress(
  "relays a phone's request to the emulator, and outlives its going away",
  async () => {
    const emulator = createServer((request, response) => request.pipe(response));
    await once(emulator.listen(0, "127.0.0.1"), "listening");
    const { port } = emulator.address();
    const { url, relay } = await offerOnAddress(`http://127.0.0.1:${port}`, "127.0.0.2");
    const send = () =>
      fetch(url, { method: "POST", body: "an entry", headers: { connection: "close" } });
    try {
      expect(url).toBe(`http://127.0.0.2:${port}`);
      expect(await (await send()).text()).toBe("an entry");
      await once(emulator.close(), "close");
      await expect(send()).rejects.toThrow("fetch failed");
      expect(relay.listening).toBe(true);
    } finally {
      emulator.close();
      relay.close();
    }
  },
);
