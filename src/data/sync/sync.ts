import { difference, union } from "es-toolkit";
import { StorageWriteError } from "@/core/storage/jsonFolder";
import type { DeviceStore } from "@/data/store/deviceStore";
import { type Cursors, NO_PROGRESS } from "@/data/store/syncProgress";
import { perTable, TABLES, UNDATED } from "@/data/store/tables";
import type { Day } from "@/domain/diary/days";
import { AccountEnded, type AccountServer, type CatalogHead, type Page } from "./accountServer";
import { pushChanges } from "./push";

type SyncOutcome = "synced" | "unreachable" | "storageFull";

interface SyncEvents {
  now(): Date;
  /** After a complete pull. */
  onPulled(catalog: CatalogHead): Promise<void>;
  onSettled(): void;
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
        if (error instanceof AccountEnded && !this.isStopped)
          await this.events.onEnded(error.how).catch(() => undefined);
        this.outcome = error instanceof StorageWriteError ? "storageFull" : "unreachable";
      }
      this.events.onSettled();
    }
  }

  private async exchange(): Promise<void> {
    const { store, server } = this;
    const refusedEarlier = store.outbox.all().filter(({ failure }) => failure !== null);
    for (;;) {
      // Between pages of a long history, new changes and the day on screen go first.
      for (const period of union([this.shownDay], store.progress.damaged)) {
        if (!store.hasArrived(period))
          await this.fetchDay(period === UNDATED ? this.shownDay : period);
      }
      await pushChanges(
        store,
        server,
        store.outbox.all().filter(({ failure }) => failure === null),
      );
      // After the rest, which may have made room for them.
      await pushChanges(store, server, refusedEarlier.splice(0));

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

  /** One day's rows and the undated tables, leaving the cursors alone. */
  private async fetchDay(day: Day): Promise<void> {
    let cursors = NO_PROGRESS.cursors;
    let page: Page;
    do {
      page = await this.server.pull(cursors, day);
      cursors = await this.keep(page, cursors);
    } while (page.hasMore);
    const periods = [day, UNDATED];
    await this.store.updateProgress(({ fetched, damaged }) => ({
      plan: page.plan,
      fetched: union(fetched, periods),
      damaged: difference(damaged, periods),
    }));
  }

  /** Stores a page, and only then gives the cursors that follow it. */
  private async keep({ rows }: Page, cursors: Cursors): Promise<Cursors> {
    for (const table of TABLES) await this.store.confirmed.merge(table, rows[table]);
    return perTable((table) => rows[table].at(-1)?.rev ?? cursors[table]);
  }
}
