import { once, uniq } from "es-toolkit";
import type { DeviceStore, Edit } from "@/data/store/deviceStore";
import { isSameContent, type LocalRow } from "@/data/store/tables";
import type { Day } from "@/domain/diary/days";
import type { LogEntry } from "@/domain/diary/entry";

export type DiaryEntry = LocalRow<"log_entries">;

/** What the user changed in an entry. It is applied to the newest version, perhaps more than once; null deletes. */
export interface Revision extends Pick<LogEntry, "id" | "date"> {
  change(newest: LogEntry): LogEntry | null;
}

/** One stored row before and after a change. Null is absent or deleted. */
interface Step extends Pick<LogEntry, "id" | "date"> {
  before: LogEntry | null;
  after: LogEntry | null;
}

/** What one action wrote, to undo it by. Empty when it changed nothing. It follows the action when sync redoes it. */
export type DiaryChange = Step[];

const isSameEntry = (one: LogEntry | null, other: LogEntry | null): boolean =>
  one && other ? isSameContent("log_entries", one, other) : one === other;

const isSameFood = (one: LogEntry, other: LogEntry): boolean =>
  isSameEntry(one, { ...other, mealSlot: one.mealSlot });

/** Undefined when somebody has since changed what the step changed. */
function reverted({ before, after }: Step, newest: LogEntry | null): LogEntry | null | undefined {
  if (isSameEntry(newest, after)) return before;
  if (!before || !after || !newest) return undefined;
  if (isSameFood(before, after) && newest.mealSlot === after.mealSlot)
    return { ...newest, mealSlot: before.mealSlot };
  if (before.mealSlot === after.mealSlot && isSameFood(newest, after))
    return { ...before, mealSlot: newest.mealSlot };
  return undefined;
}

function editsOf({ before, after }: Step): Edit[] {
  const content = after ?? before;
  return content ? [{ table: "log_entries", content, isDeletion: !after }] : [];
}

const daysOf = (rows: { date: Day }[]): Day[] => uniq(rows.map(({ date }) => date));

export class DiaryRepository {
  constructor(
    private readonly store: DeviceStore,
    private readonly newId: () => string,
    private readonly onWritten: (days: Day[]) => void,
  ) {}

  /** Reads the days into memory. */
  load(days: Day[]): Promise<void> {
    return this.store.confirmed.load("log_entries", days);
  }

  isLoaded(day: Day): boolean {
    return this.store.isLoaded(day);
  }

  /** False while the server may hold entries of that day that this phone has never fetched. */
  hasArrived(day: Day): boolean {
    return this.store.hasArrived(day);
  }

  entriesOn(day: Day): readonly DiaryEntry[] {
    return this.store.rows("log_entries", day);
  }

  isWhole(day: Day): boolean {
    return this.hasArrived(day) && this.unreadableCount(day) === 0;
  }

  /** Entries of a loaded day that cannot be read, and so are missing from its totals. */
  unreadableCount(day: Day): number {
    return this.store.unreadable("log_entries", day).length;
  }

  async add(entries: LogEntry[]): Promise<DiaryChange> {
    const steps = entries.map((after) => ({ id: after.id, date: after.date, before: null, after }));
    await this.load(daysOf(steps));
    await this.store.put(() => steps.flatMap(editsOf));
    this.onWritten(daysOf(steps));
    return steps;
  }

  /** All or nothing. A deleted entry stays deleted, and an unchanged one is not written. */
  revise(revisions: Revision[]): Promise<DiaryChange> {
    const plans = revisions.map((revision) => {
      const copyId = once(this.newId);
      return () => this.stepsOf(revision, copyId);
    });
    return this.write(revisions, () => {
      const applied = plans.map((plan) => plan());
      return applied.includes(null) ? null : applied.flatMap((steps) => steps ?? []);
    });
  }

  /** All or nothing: false when it would overrule a later change. */
  async undo(change: DiaryChange): Promise<boolean> {
    const undone = await this.write(change, () => {
      // Last step first, so that a moved entry's copy is the row that sync checks.
      const steps = [...change].reverse().flatMap((step) => {
        const before = this.newest(step);
        const after = this.isUnreadable(step) ? undefined : reverted(step, before);
        return after === undefined ? [] : { ...step, before, after };
      });
      return steps.length === change.length ? steps : null;
    });
    return undone.length > 0;
  }

  /** Null when there is no entry left to change. */
  private stepsOf({ id, date, change }: Revision, copyId: () => string): Step[] | null {
    const before = this.newest({ id, date });
    if (!before) {
      const deleted = this.store.rowsById("log_entries", date).get(id);
      return deleted && !change(deleted) ? [] : null;
    }
    const after = change(before);
    if (!after || after.date === date)
      return isSameEntry(before, after) ? [] : [{ id, date, before, after }];
    // A stored entry's date never changes, so moving one deletes it and adds a copy.
    const copy = { ...after, id: copyId() };
    return [
      { id, date, before, after: null },
      { id: copy.id, date: copy.date, before: null, after: copy },
    ];
  }

  private newest({ id, date }: Pick<LogEntry, "id" | "date">): LogEntry | null {
    return this.entriesOn(date).find((entry) => entry.id === id) ?? null;
  }

  private isUnreadable({ id, date }: Step): boolean {
    return this.store.unreadable("log_entries", date).some((row) => row.id === id);
  }

  private async write(rows: { date: Day }[], plan: () => Step[] | null): Promise<DiaryChange> {
    const change: DiaryChange = [];
    await this.load(daysOf(rows));
    await this.store.edit(() => {
      const steps = plan();
      change.splice(0, change.length, ...(steps ?? []));
      return steps && steps.flatMap(editsOf);
    });
    if (change.length > 0) this.onWritten(daysOf(change));
    return change;
  }
}
