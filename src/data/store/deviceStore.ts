import { union } from "es-toolkit";
import { serialQueue } from "@/core/serialQueue";
import { JsonFolder } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import type { Day } from "@/domain/diary/days";
import { ConfirmedRows } from "./confirmedRows";
import { type Change, OUTBOX, Outbox } from "./outbox";
import { PROGRESS_KEY, type SyncProgress, syncProgressSchema, NO_PROGRESS } from "./syncProgress";
import {
  type Content,
  DAILY_TABLES,
  type LocalRow,
  periodOf,
  type Row,
  ROW_SCHEMAS,
  rowsKey,
  type Table,
  TABLES,
  UNDATED,
} from "./tables";

export interface Edit {
  table: Table;
  content: Content<Table>;
  isDeletion?: boolean;
}

interface View<Name extends Table> {
  byId: ReadonlyMap<string, LocalRow<Name>>;
  live: readonly LocalRow<Name>[];
}

/** One user's data on this phone: confirmed rows overlaid by the outbox. */
export class DeviceStore {
  readonly folder: JsonFolder;
  readonly outbox: Outbox;
  readonly confirmed: ConfirmedRows;
  progress = NO_PROGRESS;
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
  }

  /** Reads the outbox, the undated tables and one day; never the history. */
  async open(day: Day): Promise<void> {
    this.progress = (await this.folder.read(PROGRESS_KEY, syncProgressSchema)) ?? this.progress;
    await Promise.all([
      this.outbox.load(),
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

  /** Several rows in one write. `plan` runs in turn, so it sees the newest version of every loaded row. */
  edit(plan: () => Edit[]): Promise<void> {
    return this.outbox.add(() => plan().map((edit) => this.stamp(edit)));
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

  /** Ends this store's use, and removes either everything or just what the server can give back. */
  async close(removing: "copy" | "everything"): Promise<void> {
    this.folder.seal();
    // The cursors go first: they must never outlive the rows they vouch for.
    await this.folder.remove([PROGRESS_KEY]);
    await this.folder.remove(await this.folder.names(removing === "copy" ? "rows/" : ""));
  }

  private async write(table: Table, content: Content<Table>, isDeletion: boolean): Promise<void> {
    await this.confirmed.load(table, [periodOf(content)]);
    await this.edit(() => [{ table, content, isDeletion }]);
  }

  private stamp({ table, content, isDeletion }: Edit): Change {
    const replaced = this.rowsById(table, periodOf(content)).get(content.id);
    // An edit has to beat the version it replaces, whatever this phone's clock says.
    const updatedAt = new Date(
      Math.max(this.now().getTime(), replaced ? Date.parse(replaced.updatedAt) + 1 : 0),
    ).toISOString();
    const stamps = { updatedAt, deletedAt: isDeletion ? updatedAt : null, rev: 0 };
    return { table, row: ROW_SCHEMAS[table].parse({ ...content, ...stamps }), failure: null };
  }

  private view<Name extends Table>(table: Name, period: string): View<Name> {
    const key = rowsKey(table, period);
    let view = this.views.get(key);
    if (!view) {
      const changes = this.outbox
        .all()
        .filter((change) => change.table === table && periodOf(change.row) === period);
      const rows = [...(this.confirmed.rows(key) ?? []), ...changes].map((version) =>
        this.withSyncState(version),
      );
      const byId = new Map(rows.map((row) => [row.id, row]));
      view = { byId, live: [...byId.values()].filter(({ deletedAt }) => deletedAt === null) };
      this.views.set(key, view);
    }
    return view as View<Name>;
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
    return this.updateProgress(({ damaged, unreadable }) => ({
      damaged: kind === "rows" && period ? union(damaged, [period]) : damaged,
      unreadable: name.startsWith(OUTBOX) ? "change" : (unreadable ?? "copy"),
    }));
  }
}
