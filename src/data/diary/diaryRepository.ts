import { isEqual, pick, uniq } from "es-toolkit";
import type { DeviceStore, Edit } from "@/data/store/deviceStore";
import type { LocalRow } from "@/data/store/tables";
import type { Day } from "@/domain/diary/days";
import type { LogEntry } from "@/domain/diary/entry";

export type DiaryEntry = LocalRow<"log_entries">;

/** What the user changed in an entry. It is applied to the newest version; null deletes. */
export interface Revision extends Pick<LogEntry, "id" | "date"> {
  change(newest: LogEntry): LogEntry | null;
}

/** One stored row before and after a change. Null is absent or deleted. */
interface Step extends Pick<LogEntry, "id" | "date"> {
  before: LogEntry | null;
  after: LogEntry | null;
}

/** What one action wrote, to undo it by. Empty when it changed nothing. */
export type DiaryChange = Step[];

const EATEN = ["name", "amount", "unit", "unitLabel", "unitGrams", "snapshot"] as const;

const isSameFood = (one: LogEntry, other: LogEntry): boolean =>
  isEqual(pick(one, EATEN), pick(other, EATEN));

const isSameEntry = (one: LogEntry | null, other: LogEntry | null): boolean =>
  one && other ? isSameFood(one, other) && one.mealSlot === other.mealSlot : one === other;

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

  add(entries: LogEntry[]): Promise<DiaryChange> {
    return this.write(entries, () =>
      entries.map((after) => ({ id: after.id, date: after.date, before: null, after })),
    );
  }

  /** A deleted entry stays deleted, and an unchanged one is not written. */
  revise(revisions: Revision[]): Promise<DiaryChange> {
    return this.write(revisions, () =>
      revisions.flatMap(({ id, date, change }): Step[] => {
        const before = this.newest({ id, date });
        const after = before && change(before);
        if (!after || after.date === date)
          return isSameEntry(before, after) ? [] : [{ id, date, before, after }];
        // A stored entry's date never changes, so moving one deletes it and adds a copy.
        const copy = { ...after, id: this.newId() };
        return [
          { id, date, before, after: null },
          { id: copy.id, date: copy.date, before: null, after: copy },
        ];
      }),
    );
  }

  /** All or nothing: false when it would overrule a later change. */
  async undo(change: DiaryChange): Promise<boolean> {
    const undone = await this.write(change, () => {
      const steps = change.flatMap((step) => {
        const before = this.newest(step);
        const after = reverted(step, before);
        return after === undefined ? [] : { ...step, before, after };
      });
      return steps.length === change.length ? steps : [];
    });
    return undone.length === change.length;
  }

  private newest({ id, date }: Pick<LogEntry, "id" | "date">): LogEntry | null {
    return this.entriesOn(date).find((entry) => entry.id === id) ?? null;
  }

  private async write(rows: { date: Day }[], plan: () => Step[]): Promise<DiaryChange> {
    let steps: Step[] = [];
    await this.load(uniq(rows.map(({ date }) => date)));
    await this.store.edit(() => (steps = plan()).flatMap(editsOf));
    if (steps.length > 0) this.onWritten(uniq(steps.map(({ date }) => date)));
    return steps;
  }
}
