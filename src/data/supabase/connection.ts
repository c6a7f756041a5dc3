import {
  createClient,
  type SupabaseClient,
  type SupabaseClientOptions,
  type SupportedStorage,
} from "@supabase/supabase-js";
import { throwAsFullDisk } from "@/core/storage/jsonFolder";
import { ServerNotReached } from "./networkFault";

export const SESSION_KEY = "v1/session";
export const REQUEST_TIMEOUT_MS = 10_000;

export interface ConnectionOptions {
  url: string;
  key: string;
  sessionStorage: SupportedStorage;
  fetch: typeof fetch;
  realtime?: SupabaseClientOptions<"public">["realtime"];
}

function guarded(send: typeof fetch): typeof fetch {
  return async (input, init) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await send(input, { ...init, signal: timeout.signal });
      // The SDK signs out on most refused refreshes. Only a 400 means that the session is really over.
      if (
        !response.ok &&
        response.status !== 400 &&
        String(input).includes("grant_type=refresh_token")
      ) {
        throw new Error(`The session refresh was answered ${response.status}.`);
      }
      // Read here, so that the timeout also covers a reply that stalls halfway.
      const { status, statusText, headers } = response;
      const body = await response.text();
      if (/^\s*</.test(body)) throw new Error("A proxy or a Wi-Fi sign-in page answered.");
      return new Response(body || null, { status, statusText, headers });
    } catch (cause) {
      throw new ServerNotReached(String(cause));
    } finally {
      clearTimeout(timer);
    }
  };
}

const reportingFullDisk = (storage: SupportedStorage): SupportedStorage => ({
  getItem: (key) => storage.getItem(key),
  setItem: (key, value) => Promise.resolve(storage.setItem(key, value)).catch(throwAsFullDisk),
  removeItem: (key) => Promise.resolve(storage.removeItem(key)).catch(throwAsFullDisk),
});

export const connect = ({
  url,
  key,
  sessionStorage,
  fetch,
  realtime,
}: ConnectionOptions): SupabaseClient =>
  createClient(url, key, {
    // Every sync asks for the session, which refreshes it when due, so no timer has to.
    auth: {
      storage: reportingFullDisk(sessionStorage),
      storageKey: SESSION_KEY,
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
    global: { fetch: guarded(fetch) },
    realtime,
  });
