import { useCallback, useEffect, useState } from "react";
import { deviceStorage } from "@/core/storage/deviceStorage";
import type { Product } from "@/data/billing/billing";
import { localBilling } from "@/data/billing/localBilling";
import { currentAccount, session } from "@/presentation/state/session";
import type { PurchaseStatus, Receipt } from "@shared/purchaseShapes";

interface Upgrade {
  product: Product | undefined;
  isTestStore: boolean;
  isBusy: boolean;
  problem: string | null;
  buy(): void;
  restore(): void;
}

const PROBLEMS: Record<PurchaseStatus, string | null> = {
  active: null,
  expired: "That subscription has ended.",
  refunded: "That purchase was refunded.",
};

/** Null as soon as one receipt grants Premium. */
async function problemWith(receipts: Receipt[]): Promise<string | null> {
  let problem: string | null = "The store has no purchase to restore.";
  for (const receipt of receipts) {
    const result = await session().verifyPurchase(receipt);
    problem = result.ok ? PROBLEMS[result.value.status] : result.message;
    if (!problem) break;
  }
  return problem;
}

export function useUpgrade(): Upgrade {
  const [billing] = useState(() => localBilling(deviceStorage, currentAccount().identity.id));
  const [product, setProduct] = useState<Product>();
  const [state, setState] = useState<Pick<Upgrade, "isBusy" | "problem">>({
    isBusy: false,
    problem: null,
  });
  const finish = useCallback((problem: string | null) => setState({ isBusy: false, problem }), []);

  useEffect(() => {
    billing.getProducts().then(
      ([first]) => setProduct(first),
      (error: Error) => finish(error.message),
    );
    return billing.onPurchase((event) => {
      if (event.kind === "purchased") void problemWith([event.receipt]).then(finish);
      else finish(event.kind === "failed" ? event.message : null);
    });
  }, [billing, finish]);

  function start(work: () => Promise<void>): void {
    setState({ isBusy: true, problem: null });
    work().catch((error: Error) => finish(error.message));
  }

  return {
    ...state,
    product,
    isTestStore: billing.isTestStore,
    buy: () => product && start(() => billing.buy(product.id)),
    restore: () => start(() => billing.restore().then(problemWith).then(finish)),
  };
}
