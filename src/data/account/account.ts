import type { SupabaseClient } from "@supabase/supabase-js";
import { uniq } from "es-toolkit";
import { StorageWriteError } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { AlertTracker, type Crossing } from "@/data/alerts/alertTracker";
import type { Identity } from "@/data/auth/signIn";
import { DiaryRepository } from "@/data/diary/diaryRepository";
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
  onChange(): void;
  /** The user changed something, which is now ready to send. */
  onEdited(): void;
  /** A bug, as against a fault of the network or the disk. */
  onError(during: string, error: unknown): void;
  onCrossed(crossing: Crossing): void;
  onCatalogHead(head: CatalogHead): void;
}

/** All that screens may read and change. */
export interface Repositories {
  diary: DiaryRepository;
  goals: GoalsRepository;
  ownFoods: OwnFoodsRepository;
  favorites: FavoritesRepository;
  account: AccountRepository;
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
  const alerts = new AlertTracker(store, host);
  const sync = new Sync(store, new AccountServer(client, identity.id), today, {
    now: host.now,
    onEnded,
    onSettled: host.onChange,
    async onPulled(catalog) {
      host.onCatalogHead(catalog);
      for (const day of uniq(alerts.banner.map(({ date }) => date)))
        await alerts.review(day, { mayRaise: false });
      await alerts.review(dayOf(host.now()));
    },
  });
  const account = new AccountRepository(store, sync, host.onChange);

  // Behind the screen. A banner is up before it is written, and the next review repeats a failed write.
  const onWritten = (days: Day[] = []): void =>
    void Promise.all(days.map((day) => alerts.review(day)))
      .catch((error) => error instanceof StorageWriteError || host.onError("alerts", error))
      .then(host.onEdited);

  await store.open(today);
  await Promise.all([alerts.open(), account.open()]);
  return {
    identity,
    store,
    sync,
    alerts,
    account,
    diary: new DiaryRepository(store, host.newId, onWritten),
    goals: new GoalsRepository(store, host.now, onWritten),
    ownFoods: new OwnFoodsRepository(store, host.now, onWritten),
    favorites: new FavoritesRepository(store, onWritten),
  };
}
