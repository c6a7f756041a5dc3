import { Refusal } from "../_shared/refusal.ts";
import { unknownReceipt, type Verdict, verdictOf } from "./verdict.ts";

/** The local store's token is "<uuid>.<expiry in milliseconds>". */
const LOCAL_TOKEN = /^([0-9a-f-]{36})\.(\d{13})$/;

export function verifyLocally(token: string): Verdict {
  if (!["true", "1"].includes(Deno.env.get("ALLOW_LOCAL_PURCHASES") ?? "")) {
    throw new Refusal(403, "This server does not accept purchases from the test store.");
  }
  const [, transactionId, expiry] = LOCAL_TOKEN.exec(token) ?? [];
  if (!transactionId) throw unknownReceipt();
  return verdictOf(transactionId, new Date(Number(expiry)), {
    isEntitled: true,
    isRefunded: false,
  });
}
