import { REQUEST_TIMEOUT_MS } from "@/data/supabase/connection";
import type { Phone } from "./phone";

interface Traffic {
  requests: number;
  timeouts: number;
  /** Both ways, with addresses and headers, uncompressed. */
  bytes: number;
}

const bytesOf = (...pieces: unknown[]): number => Buffer.byteLength(pieces.join("\r\n"));

/** Nothing really waits: the phone's clock moves on by the time that each request's bytes would take. */
export function putOnLink(phone: Phone, kilobitsPerSecond: number): Traffic {
  const traffic = { requests: 0, timeouts: 0, bytes: 0 };
  phone.network = async (send, url, init) => {
    let msLeft = REQUEST_TIMEOUT_MS;
    const carry = (bytes: number): void => {
      const ms = Math.ceil((bytes * 8) / kilobitsPerSecond);
      phone.time += Math.min(ms, msLeft);
      msLeft -= ms;
      traffic.bytes += bytes;
      if (msLeft >= 0) return;
      traffic.timeouts += 1;
      throw new DOMException("Aborted", "AbortError");
    };
    traffic.requests += 1;
    carry(bytesOf(url, ...new Headers(init?.headers), init?.body));
    const response = await send();
    carry(bytesOf(...response.headers, await response.clone().text()));
    return response;
  };
  return traffic;
}

/** As the app does, which tries again after every sync that fails. Gives the number of syncs. */
export async function syncUntilDone(phone: Phone, mostSyncs: number): Promise<number> {
  for (let syncs = 1; syncs <= mostSyncs; syncs++) {
    await phone.sync();
    if (phone.account.sync.outcome === "synced") return syncs;
  }
  return Infinity;
}
