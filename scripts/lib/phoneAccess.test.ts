import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import { offerOnBridge } from "./dockerNetwork";
import { describeReach, openToPhones, startOptions } from "./phoneAccess";

it.each([
  [[], false, ["--localhost"]],
  [["--web", "--port", "9000"], false, ["--localhost", "--web", "--port", "9000"]],
  [["--phone", "--clear"], true, ["--clear"]],
  [["--tunnel"], false, ["--tunnel"]],
  [["--host=localhost"], false, ["--host=localhost"]],
])("reads npm start -- %j", (args, isForPhone, expoFlags) =>
  expect(startOptions(args)).toEqual({ isForPhone, expoFlags }),
);

// Further loopback addresses stand in for other networks. macOS has only the first.
(process.platform === "darwin" ? describe.skip : describe)("a service on loopback", () => {
  const OUTER = "127.0.0.2";
  let service, port, url, relay;

  async function sendFrom(localAddress) {
    const call = request({ host: OUTER, port, localAddress, method: "POST", agent: false });
    const [response] = await once(call.end("an entry"), "response");
    return text(response);
  }

  beforeEach(async () => {
    service = createServer((incoming, response) => incoming.pipe(response));
    await once(service.listen(0, "127.0.0.1"), "listening");
    ({ port } = service.address());
    url = `http://127.0.0.1:${port}`;
  });

  afterEach(() => [service, relay].forEach((server) => server?.close()));

  it("is closed until opened to phones, which comes with a warning", async () => {
    expect(await describeReach(url, OUTER)).toBe("The emulator is closed to the network.");
    const opened = await openToPhones(url, OUTER);
    ({ relay } = opened);
    expect(opened.url).toBe(`http://${OUTER}:${port}`);
    expect(opened.warning).toMatch(/anyone on this network can read, change or delete/);
    expect(await sendFrom("127.0.0.3")).toBe("an entry");
  });

  it("is not called closed when something else opened it", async () => {
    ({ relay } = await openToPhones(url, OUTER));
    expect(await describeReach(url, OUTER)).toMatch(/^Warning: .*supabase stop/);
    expect((await openToPhones(url, OUTER)).relay).toBeNull();
  });

  it("can go away without ending its relay", async () => {
    ({ relay } = await openToPhones(url, OUTER));
    await once(service.close(), "close");
    await expect(sendFrom("127.0.0.3")).rejects.toMatchObject({ code: "ECONNRESET" });
    expect(relay.listening).toBe(true);
  });

  it("answers on Docker's bridge to the project's containers only", async () => {
    relay = await offerOnBridge(port, { gateway: OUTER, subnet: "127.18.0.0/16" });
    expect(await sendFrom("127.18.0.5")).toBe("an entry");
    await expect(sendFrom("127.19.0.5")).rejects.toMatchObject({ code: "ECONNRESET" });
  });
});
