import { difference, sumBy, union } from "es-toolkit";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { StoredRow } from "@/data/store/storedRows";
import { type Cursors, NO_PROGRESS } from "@/data/store/syncProgress";
import { perTable, TABLES, UNDATED } from "@/data/store/tables";
import { Pace } from "@/data/supabase/pace";
import type { Day } from "@/domain/diary/days";
import type { AccountServer, Page } from "./accountServer";
import { keepRows, resendAfter } from "./restore";

const MOST_ROWS = 1000;

export interface PullEvents {
  now(): Date;
  /** Entries have been stored, and the cursors have not yet moved past them. */
  onEntries(entries: StoredRow[]): Promise<void>;
}

const cursorsAfter = ({ rows }: Page, cursors: Cursors): Cursors =>
  perTable((table) => rows[table].at(-1)?.rev ?? cursors[table]);

/** Brings the server's rows into the store. */
export class Pull {
  private readonly pace: Pace;

  constructor(
    private readonly store: DeviceStore,
    private readonly server: AccountServer,
    private readonly events: PullEvents,
  ) {
    this.pace = new Pace(MOST_ROWS, events.now);
  }

  /** Stores a page, and only then moves the cursors past it. */
  async nextPage(): Promise<Page> {
    const { cursors } = this.store.progress;
    const page = await this.page(cursors);
    const completion = {
      hasHistory: true,
      fetched: [],
      lastSyncedAt: this.events.now().toISOString(),
    };
    await this.store.updateProgress(({ seen }) => ({
      cursors: cursorsAfter(page, cursors),
      // The server has just had them all, so from now on the latest speaks for the others.
      seen: [Math.max(...seen)],
      plan: page.plan,
      ...(!page.hasMore && completion),
    }));
    return page;
  }

  /** What changed on one day and in the undated tables, leaving the stored cursors alone. */
  async changesOn(day: Day, cursors = this.store.progress.cursors): Promise<Page> {
    const page = await this.page(cursors, day);
    return page.hasMore ? this.changesOn(day, cursorsAfter(page, cursors)) : page;
  }

  async wholeDay(day: Day): Promise<void> {
    const page = await this.changesOn(day, NO_PROGRESS.cursors);
    const periods = [day, UNDATED];
    await this.store.updateProgress(({ fetched, damaged }) => ({
      plan: page.plan,
      fetched: union(fetched, periods),
      damaged: difference(damaged, periods),
    }));
  }

  private async page(cursors: Cursors, onlyDay?: Day): Promise<Page> {
    const { store, server } = this;
    const page = await this.pace.move(
      (size) => server.pull({ cursors, seen: store.progress.seen, size, onlyDay }),
      ({ rows }) => sumBy(TABLES, (table) => rows[table].length),
    );
    if (page.lostAfter !== null) await resendAfter(store, page.lostAfter);
    for (const table of TABLES) {
      await keepRows(store, table, page.rows[table]);
      await store.overruled.checkArrivals(table, page.rows[table]);
    }
    await this.events.onEntries(page.rows.log_entries);
    return page;
  }
}
