import type { SupabaseClient } from "@supabase/supabase-js";
import { ignoreFullDisk } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { AlertTracker, type Crossing } from "@/data/alerts/alertTracker";
import type { Identity } from "@/data/auth/signIn";
import type { Billing } from "@/data/billing/billing";
import { PremiumRepository } from "@/data/billing/premiumRepository";
import { DiaryRepository } from "@/data/diary/diaryRepository";
import { LastAmounts } from "@/data/diary/lastAmounts";
import { FavoritesRepository } from "@/data/foods/favoritesRepository";
import { OwnFoodsRepository } from "@/data/foods/ownFoodsRepository";
import { GoalsRepository } from "@/data/goals/goalsRepository";
import { DeviceStore } from "@/data/store/deviceStore";
import { type AccountEnded, AccountServer, type CatalogHead } from "@/data/sync/accountServer";
import { Sync } from "@/data/sync/sync";
import { type Day, dayOf } from "@/domain/diary/days";
import { AccountRepository } from "./accountRepository";

/** What the data layer needs from the phone it runs on, and what it tells it. */
export interface Host {
  storage: KeyValueStorage;
  now(): Date;
  newId(): string;
  billingFor(userId: string): Billing;
  onChange(): void;
  /** The user changed something, which is now ready to send. */
  onEdited(): void;
  /** A bug, as against a fault of the network or the disk. */
  onError(during: string, error: unknown): void;
  onCrossed(crossing: Crossing): void;
  /** Resolves when the catalog has caught up, or has stopped trying. */
  onCatalogHead(head: CatalogHead): Promise<void>;
}

/** All that screens may read and change. */
export interface Repositories {
  diary: DiaryRepository;
  lastAmounts: LastAmounts;
  goals: GoalsRepository;
  ownFoods: OwnFoodsRepository;
  favorites: FavoritesRepository;
  account: AccountRepository;
  premium: PremiumRepository;
  alerts: AlertTracker;
}

/** The signed-in user on this phone. */
export interface Account extends Repositories {
  identity: Identity;
  store: DeviceStore;
  sync: Sync;
}

/** Touches only storage, never the network. */
export async function openAccount(
  identity: Identity,
  client: SupabaseClient,
  host: Host,
  onEnded: (how: AccountEnded["how"]) => Promise<void>,
): Promise<Account> {
  const today = dayOf(host.now());
  const store = new DeviceStore(host.storage, identity.id, host.now, host.onChange);
  const reviewAlerts = async (days: Day[]): Promise<void> =>
    void (await Promise.all(days.map((day) => alerts.review(day))));
  // Behind the screen. A banner is up before it is written, and the next review repeats a failed write.
  const onWritten = (days: Day[] = []): void =>
    void reviewAlerts(days)
      .catch(ignoreFullDisk)
      .catch((error) => host.onError("alerts", error))
      .then(host.onEdited);

  const goals = new GoalsRepository(store, host.now, onWritten);
  const alerts = new AlertTracker(store, goals, host);
  const lastAmounts = new LastAmounts(store.folder, host.onChange);
  const sync = new Sync(store, new AccountServer(client, identity.id), today, {
    now: host.now,
    onEnded,
    onSettled: host.onChange,
    onError: host.onError,
    onRedone: reviewAlerts,
    onEntries: (entries) => lastAmounts.note(entries),
    onCatalogHead: host.onCatalogHead,
    onPulled() {
      void premium.review();
      return alerts.reviewAfterPull();
    },
  });
  const account = new AccountRepository(store, sync, goals, host.onChange);
  const premium = new PremiumRepository(host.billingFor(identity.id), client, store, sync, host);

  await store.open(today);
  goals.open();
  await Promise.all([alerts.open(), account.open(), premium.open()]);
  return {
    identity,
    store,
    sync,
    alerts,
    account,
    premium,
    diary: new DiaryRepository(store, host.newId, onWritten),
    lastAmounts,
    goals,
    ownFoods: new OwnFoodsRepository(store, host.now, onWritten),
    favorites: new FavoritesRepository(store, onWritten),
  };
}
