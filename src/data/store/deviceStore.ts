import { union } from "es-toolkit";
import { serialQueue } from "@/core/serialQueue";
import { JsonFolder } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import type { Day } from "@/domain/diary/days";
import { ConfirmedRows } from "./confirmedRows";
import { FreshEdits, type Replay } from "./freshEdits";
import { type Change, OUTBOX, Outbox } from "./outbox";
import { OverruledChanges } from "./overruledChanges";
import { isReadable, isUnreadable, periodOfStored, type UnreadableRow } from "./storedRows";
import { PROGRESS_KEY, type SyncProgress, syncProgressSchema, NO_PROGRESS } from "./syncProgress";
import {
  type Content,
  contentOf,
  DAILY_TABLES,
  type LocalRow,
  periodOf,
  type Row,
  rowsKey,
  type Table,
  TABLES,
  timeOf,
  UNDATED,
} from "./tables";

export interface Edit extends Pick<Change, "table" | "isProvisional"> {
  content: Content<Table>;
  isDeletion?: boolean;
}

/** Reads the store and gives the rows to write, or null when the edit no longer applies. */
type Plan = () => Edit[] | null;

interface View<Name extends Table> {
  byId: ReadonlyMap<string, LocalRow<Name>>;
  live: readonly LocalRow<Name>[];
}

/** One user's data on this phone: confirmed rows overlaid by the outbox. */
export class DeviceStore {
  readonly folder: JsonFolder;
  readonly outbox: Outbox;
  readonly confirmed: ConfirmedRows;
  readonly fresh: FreshEdits;
  readonly overruled: OverruledChanges;
  progress = NO_PROGRESS;
  /** While a plan runs, the unsent changes that it is to see in place of the outbox. */
  private unsentForPlan: Change[] | null = null;
  // Unchanged lists and rows keep their identity, so that screens redraw only what changed.
  private readonly views = new Map<string, View<Table>>();
  private readonly localRows = new WeakMap<Row | Change, LocalRow<Table>>();
  private readonly progressTurn = serialQueue();

  constructor(
    storage: KeyValueStorage,
    userId: string,
    private readonly now: () => Date,
    private readonly onChange: () => void,
  ) {
    this.folder = new JsonFolder(storage, `user/${userId}`, (name) => this.noteUnreadable(name));
    this.confirmed = new ConfirmedRows(this.folder, (keys) => this.redraw(keys));
    this.outbox = new Outbox(this.folder, (changes) =>
      this.redraw(changes.map(({ table, row }) => rowsKey(table, periodOf(row)))),
    );
    this.overruled = new OverruledChanges(this.folder, onChange);
    this.fresh = new FreshEdits(this.outbox, this.confirmed, this.overruled);
  }

  /** Reads the outbox, the undated tables and one day; never the history. */
  async open(day: Day): Promise<void> {
    this.progress = (await this.folder.read(PROGRESS_KEY, syncProgressSchema)) ?? this.progress;
    await Promise.all([
      this.outbox.load(),
      this.overruled.load(),
      ...TABLES.map((table) =>
        this.confirmed.load(table, [DAILY_TABLES.includes(table) ? day : UNDATED]),
      ),
    ]);
  }

  /** Whether a day's entries have been read into memory. */
  isLoaded(day: Day): boolean {
    return this.confirmed.rows(rowsKey("log_entries", day)) !== undefined;
  }

  /** Whether this phone has had the server's rows for a day, or for the undated tables. */
  hasArrived(period: string): boolean {
    const { hasHistory, fetched, damaged } = this.progress;
    return (hasHistory || fetched.includes(period)) && !damaged.includes(period);
  }

  rows<Name extends Table>(table: Name, period: string = UNDATED): View<Name>["live"] {
    return this.view(table, period).live;
  }

  /** Deleted rows too. */
  rowsById<Name extends Table>(table: Name, period: string = UNDATED): View<Name>["byId"] {
    return this.view(table, period).byId;
  }

  /** Rows that are not deleted, and of which this phone has no later version that it can read. */
  unreadable(table: Table, period: string = UNDATED): UnreadableRow[] {
    const confirmed = this.confirmed.rows(rowsKey(table, period)) ?? [];
    return [...confirmed.filter(isUnreadable), ...this.outbox.unreadable(table)].filter(
      (row) =>
        periodOfStored(row) === period &&
        !row.unreadable.deletedAt &&
        timeOf(row) >= timeOf(this.rowsById(table, period).get(row.id)),
    );
  }

  /**
   * Changes rows in one write. `plan` sees the newest version of every loaded row, and runs again
   * when the sync that follows finds that another phone has changed them.
   */
  edit(plan: Plan): Promise<void> {
    return this.fresh.add(this.replayOf(plan, this.now().getTime()));
  }

  /** Gives a provisional change from an earlier launch its plan back. */
  resume(change: Change, plan: Plan): void {
    this.fresh.resume(change, this.replayOf(plan, timeOf(change.row)));
  }

  /** Writes rows that depend on no stored version, such as new ones. `plan` runs once, in turn. */
  put(plan: Plan): Promise<void> {
    return this.outbox.rewrite(() => {
      const put = (plan() ?? []).map((edit) => this.stamp(edit, this.now().getTime()));
      if (put.some((change) => this.fresh.hasWritten(change))) this.fresh.giveUp();
      return { put };
    });
  }

  /** Saved once this resolves; rejects when storage refuses the write. */
  save<Name extends Table>(table: Name, content: Content<Name>): Promise<void> {
    return this.write(table, content, false);
  }

  remove<Name extends Table>(table: Name, content: Content<Name>): Promise<void> {
    return this.write(table, content, true);
  }

  updateProgress(change: (progress: SyncProgress) => Partial<SyncProgress>): Promise<void> {
    return this.progressTurn(async () => {
      const progress = { ...this.progress, ...change(this.progress) };
      await this.folder.write({ [PROGRESS_KEY]: progress });
      this.progress = progress;
      this.onChange();
    });
  }

  private async write(table: Table, content: Content<Table>, isDeletion: boolean): Promise<void> {
    await this.confirmed.load(table, [periodOf(content)]);
    await this.put(() => [{ table, content, isDeletion }]);
  }

  private replayOf(plan: Plan, madeAt: number): Replay {
    return (unsent) => {
      this.unsentForPlan = unsent;
      try {
        return plan()?.map((edit) => this.stamp(edit, madeAt)) ?? null;
      } finally {
        this.unsentForPlan = null;
      }
    };
  }

  private stamp({ table, content, isDeletion, isProvisional }: Edit, madeAt: number): Change {
    const replaced =
      this.rowsById(table, periodOf(content)).get(content.id) ??
      this.confirmed.versionOf(table, content);
    // An edit has to beat the version it replaces, whatever this phone's clock says.
    const updatedAt = new Date(Math.max(madeAt, timeOf(replaced) + 1)).toISOString();
    const stamps = { updatedAt, deletedAt: isDeletion ? updatedAt : null, rev: 0 };
    const row = { ...contentOf(table, content), ...stamps };
    return { table, row, failure: null, ...(isProvisional && { isProvisional }) };
  }

  private view<Name extends Table>(table: Name, period: string): View<Name> {
    if (this.unsentForPlan) return this.overlay(table, period, this.unsentForPlan) as View<Name>;
    const key = rowsKey(table, period);
    const view = this.views.get(key) ?? this.overlay(table, period, this.outbox.all());
    this.views.set(key, view);
    return view as View<Name>;
  }

  private overlay(table: Table, period: string, unsent: Change[]): View<Table> {
    const rows = [
      ...(this.confirmed.rows(rowsKey(table, period)) ?? []).filter(isReadable),
      ...unsent.filter((change) => change.table === table && periodOf(change.row) === period),
    ].map((version) => this.withSyncState(version));
    const byId = new Map(rows.map((row) => [row.id, row]));
    return { byId, live: [...byId.values()].filter(({ deletedAt }) => deletedAt === null) };
  }

  private withSyncState(version: Row | Change): LocalRow<Table> {
    const row: LocalRow<Table> =
      this.localRows.get(version) ??
      ("row" in version
        ? {
            ...version.row,
            syncState: version.failure ? "failed" : "pending",
            failure: version.failure,
          }
        : { ...version, syncState: "synced", failure: null });
    this.localRows.set(version, row);
    return row;
  }

  private redraw(keys: string[]): void {
    for (const key of keys) this.views.delete(key);
    if (keys.length > 0) this.onChange();
  }

  private noteUnreadable(name: string): Promise<void> {
    const [kind, , period] = name.split("/");
    const note = ({ damaged, unreadable }: SyncProgress): Partial<SyncProgress> => ({
      damaged: kind === "rows" && period ? union(damaged, [period]) : damaged,
      unreadable: name.startsWith(OUTBOX) ? "change" : (unreadable ?? "copy"),
    });
    return this.updateProgress(note).catch((error) => {
      // A full disk must not keep it from the user.
      this.progress = { ...this.progress, ...note(this.progress) };
      throw error;
    });
  }
}
