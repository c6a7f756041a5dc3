import type { Receipt } from "@shared/purchaseShapes";

export interface Product {
  id: string;
  /** As the store words it, with currency and period. */
  price: string;
}

export type PurchaseEvent =
  | { kind: "purchased"; receipt: Receipt }
  | { kind: "failed"; message: string }
  | { kind: "cancelled" };

/** What the app needs from a store. A purchase ends through the listener, as it does with Apple and Google. */
export interface Billing {
  isTestStore: boolean;
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<void>;
  /** What the store account owns. It also runs behind the screens, so it must show no prompt. */
  restore(): Promise<Receipt[]>;
  /**
   * Finishes the transaction, once the server has recorded it; a repeated call must do no harm.
   * Apple replays an unfinished purchase at every launch, and Google refunds one after three days.
   */
  acknowledge(receipt: Receipt): Promise<void>;
  /** Returns the function that stops listening. */
  onPurchase(listener: (event: PurchaseEvent) => void): () => void;
}
