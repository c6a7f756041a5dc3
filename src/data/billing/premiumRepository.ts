import type { SupabaseClient } from "@supabase/supabase-js";
import { differenceInDays } from "date-fns/differenceInDays";
import { min } from "date-fns/min";
import { noop, unionBy } from "es-toolkit";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { serialQueue } from "@/core/serialQueue";
import { ignoreFullDisk } from "@/core/storage/jsonFolder";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Sync } from "@/data/sync/sync";
import {
  isCheckDue,
  type Standing,
  standingOf,
  type Subscription,
} from "@/domain/premium/standing";
import { type Receipt, receiptSchema } from "@shared/purchaseShapes";
import type { Billing, Product, PurchaseEvent } from "./billing";
import { recordedReceipts, verifyReceipt } from "./purchaseServer";

const PREMIUM = "premium";
const UNKNOWN_TO_STORE = 400;
/** A test receipt that this server never takes, another account's, and one never paid for. */
const FINAL_REFUSALS = [403, 409, 410];
const ENDINGS = {
  expired: "That subscription has ended.",
  refunded: "That purchase was refunded.",
};

const keptSchema = z.object({
  unchecked: z.object({ receipt: receiptSchema, since: z.string() }).nullable(),
  /** The server forgets the date once Premium has ended. */
  endsAt: z.string().nullable(),
});

/** Succeeds when a receipt grants Premium. A failure that may pass is worth another try. */
type Check = Result & { mayPass?: boolean };

interface PremiumHost {
  now(): Date;
  onChange(): void;
  onError(during: string, error: unknown): void;
}

/** What the store rejects with is meant for the user. */
const fromStore = <Value>(call: Promise<Value>): Promise<Result<Value>> =>
  call.then(success, (error: Error) => failure(error.message));

/** Buys Premium, and keeps the server's record in step with the store, which tells the server nothing itself. */
export class PremiumRepository {
  readonly isTestStore: boolean;
  private kept: z.infer<typeof keptSchema> = { unchecked: null, endsAt: null };
  private checkedAt: Date | null = null;
  private reviewing: Promise<void> | null = null;
  private stopListening: (() => void) | null = null;
  private onBought: (result: Result) => void = noop;
  private readonly inTurn = serialQueue();

  constructor(
    private readonly billing: Billing,
    private readonly client: SupabaseClient,
    private readonly store: DeviceStore,
    private readonly sync: Sync,
    private readonly host: PremiumHost,
  ) {
    this.isTestStore = billing.isTestStore;
  }

  /** A purchase can end on any screen, or at a later launch. */
  async open(): Promise<void> {
    this.kept = (await this.store.folder.read(PREMIUM, keptSchema)) ?? this.kept;
    this.stopListening = this.billing.onPurchase(
      (event) => void this.take(event).then(this.onBought),
    );
  }

  close(): void {
    this.stopListening?.();
    this.stopListening = null;
  }

  standing(): Standing {
    return standingOf(this.subscription(), this.host.now());
  }

  products(): Promise<Result<Product[]>> {
    return fromStore(this.billing.getProducts());
  }

  /** Fails only with something to tell the user; `standing` says how far the purchase got. */
  async buy(productId: string): Promise<Result> {
    const ending = new Promise<Result>((resolve) => (this.onBought = resolve));
    const start = await fromStore(this.billing.buy(productId));
    return start.ok ? ending : start;
  }

  restore(): Promise<Result> {
    return this.inTurn(async () => {
      const owned = await fromStore(this.billing.restore());
      if (!owned.ok) return owned;
      const check = await this.checkAll(owned.value);
      if (check.mayPass && owned.value[0]) await this.keepUnchecked(owned.value[0]);
      return check;
    });
  }

  /** Sends whatever is due. Runs after each sync, and never rejects. */
  review(): Promise<void> {
    return (this.reviewing ??= this.inTurn(() => this.sendDue())
      .catch((error) => this.host.onError("checking Premium", error))
      .finally(() => (this.reviewing = null)));
  }

  private async sendDue(): Promise<void> {
    const { endsAt } = this.subscription();
    if (endsAt !== this.kept.endsAt) await this.keep({ endsAt });
    if (this.kept.unchecked) await this.sendUnchecked();
    else if (isCheckDue(this.subscription(), this.host.now()))
      await this.checkAll(await this.billing.restore().catch(() => []));
  }

  private async take(event: PurchaseEvent): Promise<Result> {
    if (event.kind === "failed") return failure(event.message);
    if (event.kind === "cancelled") return success(undefined);
    const check = await this.inTurn(async () => {
      await this.keepUnchecked(event.receipt);
      return this.sendUnchecked();
    }).catch((error) => this.host.onError("checking Premium", error));
    return check && !check.mayPass ? check : success(undefined);
  }

  private async sendUnchecked(): Promise<Check> {
    if (!this.kept.unchecked) return success(undefined);
    const { receipt, since } = this.kept.unchecked;
    const check = await this.check(receipt, differenceInDays(this.host.now(), since) < 1);
    if (!check.mayPass) await this.keep({ unchecked: null });
    return check;
  }

  /** The store's receipts and the server's, until one grants Premium or cannot be checked. */
  private async checkAll(owned: Receipt[]): Promise<Check> {
    const recorded = await recordedReceipts(this.client);
    if (!recorded.ok) return { ...recorded, mayPass: true };
    let check: Check = failure("The store has no purchase to restore.");
    for (const receipt of unionBy(owned, recorded.value, ({ token }) => token)) {
      check = await this.check(receipt);
      if (check.ok || check.mayPass) return check;
    }
    this.checkedAt = this.host.now();
    this.host.onChange();
    return check;
  }

  private async check(receipt: Receipt, isFresh = false): Promise<Check> {
    // The next user's session must not claim it.
    if (!this.stopListening) return { ...failure("You were signed out."), mayPass: true };
    const result = await verifyReceipt(this.client, receipt);
    if (!result.ok) {
      const { refusedWith = 0 } = result;
      // A store's API can be slow to list a new purchase.
      const mayPass =
        refusedWith === UNKNOWN_TO_STORE ? isFresh : !FINAL_REFUSALS.includes(refusedWith);
      return { ...failure(result.message), mayPass };
    }

    const { status, expiresAt } = result.value;
    if (status === "active") await this.unlockUntil(expiresAt);
    const acknowledged = await fromStore(this.billing.acknowledge(receipt));
    if (!acknowledged.ok) return { ...acknowledged, mayPass: true };
    await this.sync.run();
    return status === "active" ? success(undefined) : failure(ENDINGS[status]);
  }

  /** At once, in case the sync that follows fails. */
  private async unlockUntil(premiumExpiresAt: string): Promise<void> {
    this.checkedAt = this.host.now();
    const plan = { premium: true, premiumExpiresAt };
    await this.store.updateProgress(() => ({ plan })).catch(ignoreFullDisk);
  }

  private subscription(): Subscription {
    const { plan } = this.store.progress;
    const { unchecked, endsAt } = this.kept;
    // A refund ends Premium ahead of its date.
    const endedAt = endsAt && min([endsAt, this.host.now()]).toISOString();
    return {
      plan,
      endsAt: plan.premium ? plan.premiumExpiresAt : endedAt,
      hasUncheckedReceipt: unchecked !== null,
      checkedAt: this.checkedAt,
    };
  }

  private keepUnchecked(receipt: Receipt): Promise<void> {
    return this.keep({ unchecked: { receipt, since: this.host.now().toISOString() } });
  }

  private async keep(change: Partial<typeof this.kept>): Promise<void> {
    this.kept = { ...this.kept, ...change };
    this.host.onChange();
    await this.store.folder.write({ [PREMIUM]: this.kept }).catch(ignoreFullDisk);
  }
}
