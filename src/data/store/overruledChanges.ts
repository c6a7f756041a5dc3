import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { serialQueue } from "@/core/serialQueue";
import type { JsonFolder } from "@/core/storage/jsonFolder";
import { daySchema } from "@/domain/diary/days";
import { type Change, keyOf } from "./outbox";
import { changedFields } from "./sameValues";
import { isReadable, type StoredRow } from "./storedRows";
import { contentOf, isSameContent, type Row, type Table, timeOf } from "./tables";

const OVERRULED = "overruled";
/** A clock that is less than this ahead is as good as right. */
const FAST_CLOCK_MS = 60_000;
const KINDS = {
  log_entries: "entry",
  foods: "food",
  meals: "meal",
  goals: "goals",
  favorites: "favorite",
} as const;

const overruledSchema = z.object({
  id: z.string(),
  kind: z.enum(KINDS),
  name: z.string().nullable(),
  date: daySchema.nullable(),
});

/** A change made on this phone that gave way to another phone's. */
export type OverruledChange = z.infer<typeof overruledSchema>;

type Version = Pick<Change, "table" | "row" | "isResent">;

/** False when the version that won says the same, or the one that lost was only sent back. */
export function wasOverruledBy(
  winner: StoredRow | undefined,
  { table, row, isResent }: Version,
): boolean {
  if (!winner || isResent) return false;
  if (!isReadable(winner)) return true;
  if (winner.deletedAt || row.deletedAt) return !winner.deletedAt || !row.deletedAt;
  return !isSameContent(table, winner, row);
}

const isFromFastClock = (row: Row): boolean =>
  Date.parse(row.fastStamps?.[0] ?? "") - timeOf(row) > FAST_CLOCK_MS;

function noticeOf({ table, row }: Version): OverruledChange[] {
  if (table === "alerts_sent") return [];
  const [name, date] = ["name" in row ? row.name : null, "date" in row ? row.date : null];
  return [{ id: row.id, kind: KINDS[table], name, date }];
}

/** What the user has yet to be told was not kept. */
export class OverruledChanges {
  list: readonly OverruledChange[] = [];
  private readonly watched = new Map<string, { row: Row; fields: object }>();
  private readonly inTurn = serialQueue();

  constructor(
    private readonly folder: JsonFolder,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    this.list = (await this.folder.read(OVERRULED, z.array(overruledSchema))) ?? [];
  }

  async add(lost: Version[]): Promise<void> {
    const notices = lost.flatMap(noticeOf);
    if (notices.length > 0)
      await this.store(uniqBy([...this.list, ...notices], ({ kind, id }) => kind + id));
  }

  acknowledge(): Promise<void> {
    return this.store([]);
  }

  /** An edit that the server took can still lose to an earlier one that arrives from a fast clock. */
  watch({ table, row }: Version, before: StoredRow | undefined): void {
    const base = before && isReadable(before) ? contentOf(table, before) : {};
    const fields = { ...changedFields(base, contentOf(table, row)), deletedAt: row.deletedAt };
    this.watched.set(keyOf({ table, row }), { row, fields });
  }

  /** This phone is replacing its own edits. */
  unwatch(versions: Version[]): void {
    for (const version of versions) this.watched.delete(keyOf(version));
  }

  /** Takes pulled rows, and notes the watched edits that they undo. */
  checkArrivals(table: Table, rows: StoredRow[]): Promise<void> {
    const lost = rows.filter(isReadable).flatMap((arrived) => {
      const key = keyOf({ table, row: arrived });
      const edit = this.watched.get(key);
      if (!edit || arrived.rev <= edit.row.rev) return [];
      this.watched.delete(key);
      const isUndone = wasOverruledBy(arrived, { table, row: { ...arrived, ...edit.fields } });
      return isUndone && isFromFastClock(arrived) ? { table, row: edit.row } : [];
    });
    return this.add(lost);
  }

  /** Shown before it is stored, so that a full disk cannot keep it from the user. */
  private store(list: OverruledChange[]): Promise<void> {
    this.list = list;
    this.onChange();
    return this.inTurn(() => this.folder.write({ [OVERRULED]: list }));
  }
}
