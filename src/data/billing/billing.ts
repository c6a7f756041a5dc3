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
  restore(): Promise<Receipt[]>;
  /** Returns the function that stops listening. */
  onPurchase(listener: (event: PurchaseEvent) => void): () => void;
}
