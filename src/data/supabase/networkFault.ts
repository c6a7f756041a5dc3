import { FunctionsError, isAuthError, PostgrestError } from "@supabase/supabase-js";

/** No answer came, or one that only says to try again later. */
export class ServerNotReached extends Error {}

/** The server understood and found the request or its own code wrong. 42501 is a lapsed session. */
const MISTAKE_CODES = /^(22|42(?!501)|P0|PGRST[12])/;

/** Whether a request made through `connect` failed on the link or at a server that is down. */
export const isNetworkFault = (error: unknown): boolean =>
  error instanceof ServerNotReached ||
  error instanceof FunctionsError ||
  isAuthError(error) ||
  (error instanceof PostgrestError && !MISTAKE_CODES.test(error.code ?? ""));
