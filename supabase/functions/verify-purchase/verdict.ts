import type { z } from "zod";
import type { PurchaseStatus } from "../_shared/purchaseShapes.ts";
import { Refusal } from "../_shared/refusal.ts";

export interface Verdict {
  /** The same across renewals, so that a subscription stays tied to one account. */
  transactionId: string;
  status: PurchaseStatus;
  expiresAt: Date;
}

const STORE_TIMEOUT_MS = 8000;

export const unknownReceipt = (): Refusal =>
  new Refusal(400, "The store does not know this purchase of Premium.");

export function verdictOf(
  transactionId: string,
  expiresAt: Date,
  state: { isEntitled: boolean; isRefunded: boolean },
): Verdict {
  const isActive = state.isEntitled && expiresAt > new Date();
  return {
    transactionId,
    expiresAt,
    status: state.isRefunded ? "refunded" : isActive ? "active" : "expired",
  };
}

export const callStore = (url: string, init: RequestInit): Promise<Response> =>
  fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });

export async function askStore<Answer>(
  url: string,
  bearer: string,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const response = await callStore(url, { headers: { authorization: `Bearer ${bearer}` } });
  if ([400, 404, 410].includes(response.status)) throw unknownReceipt();
  if (!response.ok)
    throw new Refusal(502, "The store could not check the purchase. Try Restore later.");
  return schema.parse(await response.json());
}
