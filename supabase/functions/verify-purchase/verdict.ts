import type { PurchaseStatus } from "../_shared/purchaseShapes.ts";
import { Refusal } from "../_shared/refusal.ts";

export interface Verdict {
  /** The same across renewals, so that a subscription stays tied to one account. */
  transactionId: string;
  status: PurchaseStatus;
  expiresAt: Date;
  /** Set where the store waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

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
