import { difference, intersection, union, uniq } from "es-toolkit";
import { StorageWriteError } from "@/core/storage/jsonFolder";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import type { StoredRow } from "@/data/store/storedRows";
import { type Cursors, NO_PROGRESS } from "@/data/store/syncProgress";
import { perTable, TABLES, UNDATED } from "@/data/store/tables";
import { isNetworkFault } from "@/data/supabase/networkFault";
import { type Day, dayOf } from "@/domain/diary/days";
import { AccountEnded, type AccountServer, type CatalogHead, type Page } from "./accountServer";
import { pushChanges, pushFreshEdit } from "./push";

type SyncOutcome = "synced" | "unreachable" | "storageFull" | "bug";

interface SyncEvents {
  now(): Date;
  /** Fresh edits now stand on the server's version of these days, and nothing has been sent yet. */
  onRedone(days: Day[]): Promise<void>;
  /** Entries have been stored, and the cursors have not yet moved past them. */
  onEntries(entries: StoredRow[]): Promise<void>;
  /** After a complete pull. */
  onPulled(catalog: CatalogHead): Promise<void>;
  onSettled(): void;
  onError(during: string, error: unknown): void;
  onEnded(how: AccountEnded["how"]): Promise<void>;
}

/** The one routine that keeps every user table in step with the server. */
export class Sync {
  /** How the last run since launch ended. */
  outcome: SyncOutcome | null = null;
  /** The server has answered since launch, so what is absent here was absent there. */
  hasHeardFromServer = false;
  private running: Promise<void> | null = null;
  private isWantedAgain = false;
  private isStopped = false;

  constructor(
    private readonly store: DeviceStore,
    private readonly server: AccountServer,
    /** Fetched ahead of the history. */
    public shownDay: Day,
    private readonly events: SyncEvents,
  ) {}

  /** Never rejects. A call during a run adds one more run, and resolves after that. */
  run(): Promise<void> {
    this.isWantedAgain = true;
    this.running ??= this.runWhileWanted().finally(() => (this.running = null));
    return this.running;
  }

  stop(): void {
    this.isStopped = true;
  }

  private async runWhileWanted(): Promise<void> {
    while (this.isWantedAgain && !this.isStopped) {
      this.isWantedAgain = false;
      try {
        await this.exchange();
        this.outcome = "synced";
      } catch (error) {
        this.store.fresh.giveUp();
        if (error instanceof AccountEnded && !this.isStopped)
          await this.events.onEnded(error.how).catch((cause) => this.diagnose(cause));
        this.outcome = this.diagnose(error);
      }
      this.events.onSettled();
    }
  }

  private diagnose(error: unknown): SyncOutcome {
    if (error instanceof StorageWriteError) return "storageFull";
    if (error instanceof AccountEnded || isNetworkFault(error)) return "unreachable";
    this.events.onError("sync", error);
    return "bug";
  }

  private async exchange(): Promise<void> {
    const { store, server } = this;
    let refusedEarlier = store.outbox.all().filter(({ failure }) => failure !== null);
    for (;;) {
      // Between pages of a long history, new changes and the day on screen go first.
      for (const period of union([this.shownDay], store.progress.damaged)) {
        if (!store.hasArrived(period))
          await this.fetchDay(period === UNDATED ? this.shownDay : period);
      }
      await this.push(refusedEarlier);
      refusedEarlier = [];

      const page = await server.pull(store.progress.cursors);
      const cursors = await this.keep(page, store.progress.cursors);
      const completion = {
        hasHistory: true,
        fetched: [],
        lastSyncedAt: this.events.now().toISOString(),
      };
      await store.updateProgress(() => ({
        cursors,
        plan: page.plan,
        ...(!page.hasMore && completion),
      }));
      if (page.hasMore) continue;

      this.hasHeardFromServer = true;
      await this.events.onPulled(page.catalog);
      if (store.outbox.all().every(({ failure }) => failure !== null)) return;
    }
  }

  private async push(refusedEarlier: Change[]): Promise<void> {
    const { store, server, events } = this;
    let editsLeft = store.fresh.all().length;
    const days = uniq(
      store.fresh.periods().map((period) => (period === UNDATED ? dayOf(events.now()) : period)),
    );
    for (const day of days) await this.pullDay(day, store.progress.cursors);
    await store.fresh.redo();
    await events.onRedone(days);

    const waiting = (): Change[] =>
      store.outbox.all().filter((change) => !store.fresh.hasWritten(change));
    await pushChanges(
      store,
      server,
      waiting().filter(({ failure }) => failure === null),
    );
    while (editsLeft > 0 && (await pushFreshEdit(store, server))) editsLeft -= 1;
    // After the rest, which may have made room for them.
    await pushChanges(store, server, intersection(waiting(), refusedEarlier));
  }

  /** One day's rows and the undated tables from these cursors on, leaving the stored cursors alone. */
  private async pullDay(day: Day, cursors: Cursors): Promise<Page> {
    const page = await this.server.pull(cursors, day);
    const next = await this.keep(page, cursors);
    return page.hasMore ? this.pullDay(day, next) : page;
  }

  private async fetchDay(day: Day): Promise<void> {
    const page = await this.pullDay(day, NO_PROGRESS.cursors);
    const periods = [day, UNDATED];
    await this.store.updateProgress(({ fetched, damaged }) => ({
      plan: page.plan,
      fetched: union(fetched, periods),
      damaged: difference(damaged, periods),
    }));
  }

  /** Stores a page, and only then gives the cursors that follow it. */
  private async keep({ rows }: Page, cursors: Cursors): Promise<Cursors> {
    for (const table of TABLES) {
      await this.store.confirmed.merge(table, rows[table]);
      await this.store.overruled.checkArrivals(table, rows[table]);
    }
    await this.events.onEntries(rows.log_entries);
    return perTable((table) => rows[table].at(-1)?.rev ?? cursors[table]);
  }
}
