import { delay } from "es-toolkit";
import { oncePerObject } from "@/core/oncePerObject";
import { serialQueue } from "@/core/serialQueue";
import type { GoalsRepository } from "@/data/goals/goalsRepository";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Change } from "@/data/store/outbox";
import type { OverruledChange } from "@/data/store/overruledChanges";
import type { SyncProgress } from "@/data/store/syncProgress";
import { UNDATED } from "@/data/store/tables";
import type { Sync } from "@/data/sync/sync";
import type { Day } from "@/domain/diary/days";
import { DEFAULT_PREFERENCES, type Preferences, preferencesSchema } from "./preferences";

const PREFERENCES = "preferences";
const LONGEST_WAIT_FOR_PUSH_MS = 4000;

export interface SyncStatus {
  lastSyncedAt: string | null;
  unsentCount: number;
  outcome: Sync["outcome"];
}

/** A change that the server would not take. */
export interface RefusedChange {
  id: string;
  name: string | null;
  reason: string;
  /** What to open to mend it. */
  item: { kind: "entry"; date: Day } | { kind: "food" | "meal" } | null;
}

function itemOf({ row }: Change): RefusedChange["item"] {
  if (!("name" in row) || row.deletedAt) return null;
  if ("date" in row) return { kind: "entry", date: row.date };
  return { kind: "components" in row ? "meal" : "food" };
}

const refusedChangeOf = oncePerObject((change: Change): RefusedChange => ({
  id: change.row.id,
  name: "name" in change.row ? change.row.name : null,
  reason: change.failure ?? "",
  item: itemOf(change),
}));

/** The account itself: its plan, its preferences on this phone, and how its sync stands. */
export class AccountRepository {
  preferences = DEFAULT_PREFERENCES;
  private readonly inTurn = serialQueue();

  constructor(
    private readonly store: DeviceStore,
    private readonly sync: Sync,
    private readonly goals: GoalsRepository,
    private readonly onChange: () => void,
  ) {}

  async open(): Promise<void> {
    this.preferences =
      (await this.store.folder.read(PREFERENCES, preferencesSchema)) ?? DEFAULT_PREFERENCES;
  }

  changePreferences(change: Partial<Preferences>): Promise<void> {
    return this.inTurn(async () => {
      const preferences = { ...this.preferences, ...change };
      await this.store.folder.write({ [PREFERENCES]: preferences });
      this.preferences = preferences;
      this.onChange();
    });
  }

  plan(): SyncProgress["plan"] {
    return this.store.progress.plan;
  }

  /** The server has said so since launch, so onboarding cannot overwrite a prescription. */
  isNew(): boolean {
    const { store, sync, goals } = this;
    return sync.hasHeardFromServer && store.hasArrived(UNDATED) && !goals.areSet();
  }

  syncNow(): Promise<void> {
    return this.sync.run();
  }

  /** Refused changes get another try too. */
  syncAfterReconnecting(): Promise<void> {
    this.sync.retryRefused();
    return this.sync.run();
  }

  /** A phone without the whole history fetches this day first. */
  putFirst(day: Day): void {
    this.sync.shownDay = day;
    if (!this.store.hasArrived(day)) void this.sync.run();
  }

  syncStatus(): SyncStatus {
    return {
      lastSyncedAt: this.store.progress.lastSyncedAt,
      unsentCount: this.store.outbox.madeByUser().length,
      outcome: this.sync.outcome,
    };
  }

  /** Gives unsent changes, and any that the server has lost, a moment to go out. Counts those that did not. */
  async sendUnsent(): Promise<number> {
    await Promise.race([this.sync.run(), delay(LONGEST_WAIT_FOR_PUSH_MS)]);
    return this.syncStatus().unsentCount;
  }

  refusedChanges(): RefusedChange[] {
    return this.store.outbox
      .madeByUser()
      .filter(({ failure }) => failure)
      .map(refusedChangeOf);
  }

  /** Changes made here that gave way to another phone's, until the user has been told. */
  overruledChanges(): readonly OverruledChange[] {
    return this.store.overruled.list;
  }

  acknowledgeOverruled(): Promise<void> {
    return this.store.overruled.acknowledge();
  }

  /** What the user has yet to be told could not be read. */
  unreadable(): SyncProgress["unreadable"] {
    return this.store.progress.unreadable;
  }

  acknowledgeUnreadable(): Promise<void> {
    return this.store.updateProgress(() => ({ unreadable: null }));
  }
}
