import { Refusal } from "./refusal.ts";

const LARGEST_BODY_KB = 16;
const LONGEST_WAIT_MS = 10_000;

/** The same request with its body already received. Reading stops as soon as it is too large or too slow. */
export async function withBoundedBody(request: Request): Promise<Request> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let bytes = 0;
  const collector = new WritableStream<Uint8Array<ArrayBuffer>>({
    write(chunk) {
      bytes += chunk.length;
      if (bytes > LARGEST_BODY_KB * 1000)
        throw new Refusal(413, `The request is larger than ${LARGEST_BODY_KB} KB.`);
      chunks.push(chunk);
    },
  });
  const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
  await request.body?.pipeTo(collector, { signal }).catch((error: unknown) => {
    throw signal.aborted ? new Refusal(408, "The request took too long to arrive.") : error;
  });
  const { url, method, headers } = request;
  return new Request(url, { method, headers, body: new Blob(chunks) });
}
