import { union } from "es-toolkit";
import { serialQueue } from "@/core/serialQueue";
import { JsonFolder } from "@/core/storage/jsonFolder";
import type { KeyValueStorage } from "@/core/storage/keyValue";
import type { Day } from "@/domain/diary/days";
import { LEDGER, type Ledger, ledgerSchema, NEW_LEDGER } from "./ledger";
import { type Change, OUTBOX, Outbox } from "./outbox";
import { Shelves } from "./shelves";
import {
  type Content,
  DAILY_TABLES,
  type Held,
  periodOf,
  type Row,
  ROW_SCHEMAS,
  shelfName,
  type Table,
  TABLES,
  UNDATED,
} from "./tables";

interface View<Name extends Table> {
  byId: ReadonlyMap<string, Held<Name>>;
  live: readonly Held<Name>[];
}

/** One user's data on this phone: confirmed rows overlaid by the outbox. */
export class DeviceStore {
  readonly folder: JsonFolder;
  readonly outbox: Outbox;
  readonly shelves: Shelves;
  ledger = NEW_LEDGER;
  // Unchanged shelves and rows keep their identity, so that screens redraw only what changed.
  private readonly views = new Map<string, View<Table>>();
  private readonly held = new WeakMap<Row | Change, Held<Table>>();
  private readonly ledgerTurn = serialQueue();

  constructor(
    storage: KeyValueStorage,
    userId: string,
    private readonly now: () => Date,
    private readonly onChange: () => void,
  ) {
    this.folder = new JsonFolder(storage, `user/${userId}`, (name) => this.noteUnreadable(name));
    this.shelves = new Shelves(this.folder, (shelves) => this.redraw(shelves));
    this.outbox = new Outbox(this.folder, (changes) =>
      this.redraw(changes.map(({ table, row }) => shelfName(table, periodOf(row)))),
    );
  }

  /** Reads the outbox, the undated tables and one day; never the history. */
  async open(day: Day): Promise<void> {
    this.ledger = (await this.folder.read(LEDGER, ledgerSchema)) ?? this.ledger;
    await Promise.all([
      this.outbox.load(),
      ...TABLES.map((table) =>
        this.shelves.load(table, [DAILY_TABLES.includes(table) ? day : UNDATED]),
      ),
    ]);
  }

  /** Whether a day's entries have been read into memory. */
  isLoaded(day: Day): boolean {
    return this.shelves.rows(shelfName("log_entries", day)) !== undefined;
  }

  /** Whether this phone has had the server's rows for a day, or for the undated tables. */
  hasArrived(period: string): boolean {
    const { hasHistory, fetched, damaged } = this.ledger;
    return (hasHistory || fetched.includes(period)) && !damaged.includes(period);
  }

  rows<Name extends Table>(table: Name, period: string = UNDATED): View<Name>["live"] {
    return this.view(table, period).live;
  }

  /** Deleted rows too. */
  rowsById<Name extends Table>(table: Name, period: string = UNDATED): View<Name>["byId"] {
    return this.view(table, period).byId;
  }

  /** Saved once this resolves; rejects when storage refuses the write. */
  save<Name extends Table>(table: Name, content: Content<Name>): Promise<void> {
    return this.write(table, content, false);
  }

  remove<Name extends Table>(table: Name, content: Content<Name>): Promise<void> {
    return this.write(table, content, true);
  }

  updateLedger(change: (ledger: Ledger) => Partial<Ledger>): Promise<void> {
    return this.ledgerTurn(async () => {
      const ledger = { ...this.ledger, ...change(this.ledger) };
      await this.folder.write({ [LEDGER]: ledger });
      this.ledger = ledger;
      this.onChange();
    });
  }

  /** Ends this store's use, and removes either everything or just what the server can give back. */
  async close(removing: "copy" | "everything"): Promise<void> {
    this.folder.seal();
    // The cursors go first: they must never outlive the rows they vouch for.
    await this.folder.remove([LEDGER]);
    await this.folder.remove(await this.folder.names(removing === "copy" ? "rows/" : ""));
  }

  private async write(table: Table, content: Content<Table>, isDeletion: boolean): Promise<void> {
    const period = periodOf(content);
    await this.shelves.load(table, [period]);
    await this.outbox.add(table, () => {
      const replaced = this.rowsById(table, period).get(content.id);
      // An edit has to beat the version it replaces, whatever this phone's clock says.
      const updatedAt = new Date(
        Math.max(this.now().getTime(), replaced ? Date.parse(replaced.updatedAt) + 1 : 0),
      ).toISOString();
      return ROW_SCHEMAS[table].parse({
        ...content,
        updatedAt,
        deletedAt: isDeletion ? updatedAt : null,
        rev: 0,
      });
    });
  }

  private view<Name extends Table>(table: Name, period: string): View<Name> {
    const shelf = shelfName(table, period);
    let view = this.views.get(shelf);
    if (!view) {
      const changes = this.outbox
        .all()
        .filter((change) => change.table === table && periodOf(change.row) === period);
      const rows = [...(this.shelves.rows(shelf) ?? []), ...changes].map((version) =>
        this.hold(version),
      );
      const byId = new Map(rows.map((row) => [row.id, row]));
      view = { byId, live: [...byId.values()].filter(({ deletedAt }) => deletedAt === null) };
      this.views.set(shelf, view);
    }
    return view as View<Name>;
  }

  private hold(version: Row | Change): Held<Table> {
    const held: Held<Table> =
      this.held.get(version) ??
      ("row" in version
        ? {
            ...version.row,
            syncState: version.failure ? "failed" : "pending",
            failure: version.failure,
          }
        : { ...version, syncState: "synced", failure: null });
    this.held.set(version, held);
    return held;
  }

  private redraw(shelves: string[]): void {
    for (const shelf of shelves) this.views.delete(shelf);
    if (shelves.length > 0) this.onChange();
  }

  private noteUnreadable(name: string): Promise<void> {
    const [kind, , period] = name.split("/");
    return this.updateLedger(({ damaged, unreadable }) => ({
      damaged: kind === "rows" && period ? union(damaged, [period]) : damaged,
      unreadable: name.startsWith(OUTBOX) ? "change" : (unreadable ?? "copy"),
    }));
  }
}
