import type { SupabaseClient } from "@supabase/supabase-js";
import { uniq } from "es-toolkit";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import { AlertTracker, type Crossing } from "@/data/alerts/alertTracker";
import type { Identity } from "@/data/auth/signIn";
import { DeviceStore } from "@/data/store/deviceStore";
import { type AccountEnded, AccountServer, type CatalogHead } from "@/data/sync/accountServer";
import { Sync } from "@/data/sync/sync";
import { dayOf } from "@/domain/diary/days";

/** What the data layer needs from the phone it runs on, and what it tells it. */
export interface Host {
  storage: KeyValueStorage;
  now(): Date;
  onChange(): void;
  onCrossed(crossing: Crossing): void;
  onCatalogHead(head: CatalogHead): void;
}

/** The signed-in user on this phone. */
export interface Account {
  identity: Identity;
  store: DeviceStore;
  sync: Sync;
  alerts: AlertTracker;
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
  await store.open(today);
  await alerts.open();
  return { identity, store, sync, alerts };
}
