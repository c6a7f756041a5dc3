import { isEqual, noop, union, uniq } from "es-toolkit";
import { StorageWriteError } from "@/core/storage/jsonFolder";
import type { DeviceStore } from "@/data/store/deviceStore";
import { type Table, UNDATED } from "@/data/store/tables";
import { isNetworkFault } from "@/data/supabase/networkFault";
import { type Day, dayOf } from "@/domain/diary/days";
import { AccountEnded, type AccountServer, type CatalogHead, type Page } from "./accountServer";
import { Pull, type PullEvents } from "./pull";
import { Push } from "./push";

type SyncOutcome = "synced" | "unreachable" | "storageFull" | "bug";

/** Their rows compete for names and for the free plan's room. */
const OWN_ITEMS: Table[] = ["foods", "meals"];
/** A complete pull can leave more to send, such as an alert. What the server keeps turning down waits for the next run. */
const MOST_FURTHER_ROUNDS = 4;

interface SyncEvents extends PullEvents {
  /** Fresh edits now stand on the server's version of these days, and nothing has been sent yet. */
  onRedone(days: Day[]): Promise<void>;
  /** Resolves when the catalog has caught up, or has stopped trying. */
  onCatalogHead(head: CatalogHead): Promise<void>;
  /** After a complete pull. */
  onPulled(): Promise<void>;
  onSettled(): void;
  onError(during: string, error: unknown): void;
  onEnded(how: AccountEnded["how"]): Promise<void>;
}

/** The one routine that keeps every user table in step with the server. */
export class Sync {
  /** How the last exchange with the server since launch went. */
  outcome: SyncOutcome | null = null;
  /** The server has answered since launch, so what is absent here was absent there. */
  hasHeardFromServer = false;
  private readonly pull: Pull;
  private readonly push: Push;
  private running: Promise<void> | null = null;
  private isWantedAgain = false;
  private isStopped = false;
  private wake: () => void = noop;

  constructor(
    private readonly store: DeviceStore,
    server: AccountServer,
    /** Fetched ahead of the history. */
    public shownDay: Day,
    private readonly events: SyncEvents,
  ) {
    this.pull = new Pull(store, server, events);
    this.push = new Push(store, server, events.now);
  }

  /** Never rejects. A call during a run adds one more round, and resolves after that. */
  run(): Promise<void> {
    this.isWantedAgain = true;
    this.wake();
    this.running ??= this.runWhileWanted().finally(() => (this.running = null));
    return this.running;
  }

  /** The next run sends what the server has refused, too. */
  retryRefused(): void {
    this.push.retryRefused();
  }

  stop(): void {
    this.isStopped = true;
    this.wake();
  }

  private async runWhileWanted(): Promise<void> {
    while (this.isWantedAgain && !this.isStopped) {
      try {
        await this.exchange();
      } catch (error) {
        this.store.fresh.giveUp();
        if (error instanceof AccountEnded && !this.isStopped)
          await this.events.onEnded(error.how).catch((cause) => this.diagnose(cause));
        this.outcome = this.diagnose(error);
        // The next answer is a reconnection.
        if (this.outcome === "unreachable") this.retryRefused();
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

  /** Rounds of the shown day, a push and a page, so that a long history holds up nothing new. */
  private async exchange(): Promise<void> {
    const { store, events } = this;
    let pushed: SyncOutcome = "synced";
    let roundsLeft = MOST_FURTHER_ROUNDS;
    while (!this.isStopped) {
      const wasAsked = this.isWantedAgain;
      this.isWantedAgain = false;
      if (wasAsked && !store.progress.hasHistory && store.hasArrived(this.shownDay))
        await this.pull.changesOn(this.shownDay);
      await this.fetchMissingDays();
      if (wasAsked || pushed === "synced") pushed = await this.tryToPush();

      const page = await this.pullPage();
      const catalogUpdate = events.onCatalogHead(page.catalog);
      this.outcome = pushed;
      if (!page.hasMore) {
        this.hasHeardFromServer = true;
        await events.onPulled();
        if (pushed !== "synced" || this.push.due().length === 0 || roundsLeft-- === 0) return;
      } else if (!store.progress.hasHistory && !this.isWantedAgain) {
        // A new phone needs foods to log more than it needs its past.
        events.onSettled();
        await Promise.race([catalogUpdate, new Promise<void>((wake) => (this.wake = wake))]);
      }
    }
  }

  private async fetchMissingDays(): Promise<void> {
    for (const period of union([this.shownDay], this.store.progress.damaged)) {
      if (!this.store.hasArrived(period))
        await this.pull.wholeDay(period === UNDATED ? this.shownDay : period);
    }
  }

  /** A failed push is an outcome and not an error, so that the pull goes ahead. */
  private async tryToPush(): Promise<SyncOutcome> {
    const { store, events } = this;
    const editCount = store.fresh.all().length;
    const days = uniq(
      store.fresh.periods().map((period) => (period === UNDATED ? dayOf(events.now()) : period)),
    );
    for (const day of days) await this.pull.changesOn(day);
    await store.fresh.redo();
    await events.onRedone(days);
    try {
      await this.push.send(editCount);
      return "synced";
    } catch (error) {
      if (error instanceof AccountEnded) throw error;
      store.fresh.giveUp();
      return this.diagnose(error);
    }
  }

  private async pullPage(): Promise<Page> {
    const { plan } = this.store.progress;
    const page = await this.pull.nextPage();
    this.push.putUnansweredLast();
    if (!isEqual(plan, page.plan) || OWN_ITEMS.some((table) => page.rows[table].length > 0))
      this.push.retryRefused(OWN_ITEMS);
    return page;
  }
}
