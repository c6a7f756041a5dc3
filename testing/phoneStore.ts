import type { Billing, Product, PurchaseEvent } from "@/data/billing/billing";
import type { Receipt } from "@shared/purchaseShapes";

/** The store on a test's phone. It sells the receipt that the test puts on sale. */
export class PhoneStore implements Billing {
  readonly isTestStore = true;
  onSale: Receipt | null = null;
  owned: Receipt[] = [];
  readonly acknowledged = new Set<string>();
  private listener: ((event: PurchaseEvent) => void) | null = null;

  async getProducts(): Promise<Product[]> {
    return [];
  }

  async buy(): Promise<void> {
    if (!this.onSale) throw new Error("Nothing is on sale.");
    this.owned = [this.onSale];
    this.listener?.({ kind: "purchased", receipt: this.onSale });
  }

  async restore(): Promise<Receipt[]> {
    return this.owned;
  }

  async acknowledge({ token }: Receipt): Promise<void> {
    this.acknowledged.add(token);
  }

  onPurchase(listener: (event: PurchaseEvent) => void): () => void {
    this.listener = listener;
    return () => (this.listener = null);
  }
}
