import { useEffect, useState } from "react";
import { failure, type Result } from "@/core/result";
import type { Product } from "@/data/billing/billing";
import type { Standing } from "@/domain/premium/standing";
import { explainError } from "@/presentation/state/errors";
import { useAccount } from "@/presentation/state/session";
import { useStanding } from "./useStanding";

interface Upgrade extends Standing {
  product: Product | undefined;
  isTestStore: boolean;
  busyWith: "buy" | "restore" | null;
  problem: string | null;
  buy(): unknown;
  restore(): unknown;
}

export function useUpgrade(): Upgrade {
  const premium = useAccount((account) => account.premium);
  const standing = useStanding();
  const [products, setProducts] = useState<Result<Product[]>>();
  const [busyWith, setBusyWith] = useState<Upgrade["busyWith"]>(null);
  const [last, setLast] = useState<{ result: Result; stage: Standing["stage"] }>();
  useEffect(() => void premium.products().then(setProducts), [premium]);

  async function run(action: Upgrade["busyWith"], work: Promise<Result>): Promise<void> {
    setBusyWith(action);
    setLast(undefined);
    const result = await work.catch((error) => failure(explainError("checking Premium", error)));
    setLast({ result, stage: premium.standing().stage });
    setBusyWith(null);
  }

  const product = products?.ok ? products.value[0] : undefined;
  // A failure is out of date once a check behind the screen has moved things on.
  const latest = last?.stage === standing.stage ? last.result : products;
  return {
    ...standing,
    product,
    isTestStore: premium.isTestStore,
    busyWith,
    problem: latest?.ok === false ? latest.message : null,
    buy: () => product && run("buy", premium.buy(product.id)),
    restore: () => run("restore", premium.restore()),
  };
}
